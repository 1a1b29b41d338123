import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Text } from '../Text';

// A save to the phone's database ends sooner, and so does not flash a spinner.
const SPINNER_DELAY_MS = 250;

function useIsSpinnerShown(isSubmitting) {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isSubmitting) {
      return undefined;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isSubmitting]);
  return isSubmitting && hasDelayElapsed;
}

/** The Save buttons of an `EditorSheet`. `secondaryButton` is `{ label, onPress }`. */
export function EditorFooter({ saveLabel, onSave, secondaryButton }) {
  const { t } = useTranslation();
  const { errors, isSubmitting, isSubmitted } = useFormState();
  const isSpinnerShown = useIsSpinnerShown(isSubmitting);
  const hasFieldError = Object.keys(errors).length > 0;
  // The field that disables Save may be scrolled out of view. The summary takes the second button's
  // height, so that the footer leaves room for the fields above the keyboard.
  const isErrorSummaryShown = isSubmitted && hasFieldError;

  return (
    <>
      {isErrorSummaryShown && (
        <Text variant="captionStrong" color="danger" style={styles.errorSummary}>
          {t('validation.summary')}
        </Text>
      )}
      <Button
        label={saveLabel ?? t('common.save')}
        isDisabled={hasFieldError}
        isLoading={isSpinnerShown}
        onPress={onSave}
      />
      {secondaryButton && !isErrorSummaryShown && (
        <Button variant="link" isDisabled={hasFieldError || isSpinnerShown} {...secondaryButton} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  errorSummary: { textAlign: 'center' },
});
