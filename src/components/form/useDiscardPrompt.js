import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../Confirmation';

/**
 * Asks before the screen closes while `hasUnsavedEdits`, however it is closed.
 *
 * @returns {(action: () => Promise<void>) => Promise<void>} Runs an action, such as saving, that
 *   may close the screen without the question.
 */
export function useDiscardPrompt(hasUnsavedEdits) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isPromptSuppressedRef = useRef(false);

  useEffect(() => {
    // A question that opens while iOS is undoing a back swipe can freeze the app.
    navigation.setOptions({ gestureEnabled: !hasUnsavedEdits });
  }, [navigation, hasUnsavedEdits]);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const canClose =
      isPromptSuppressedRef.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return async function runWithoutPrompt(action) {
    isPromptSuppressedRef.current = true;
    try {
      await action();
    } finally {
      isPromptSuppressedRef.current = false;
    }
  };
}
