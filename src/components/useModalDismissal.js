import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * For a `ModalSheet` whose result navigates or opens another sheet. iOS runs one view controller
 * transition at a time, and one that starts during the modal's dismissal can freeze the app.
 *
 * @returns {{ modalProps: object, runAfterDismissal: (action: () => void) => void }} `modalProps`
 *   go to the `ModalSheet`, and `action` must unmount it.
 */
export function useModalDismissal() {
  const [pendingAction, setPendingAction] = useState(null);

  const handleDismiss = () => {
    setPendingAction(null);
    pendingAction?.();
  };

  return {
    modalProps: { isVisible: pendingAction === null, onDismiss: handleDismiss },
    // Only iOS calls `onDismiss`.
    runAfterDismissal: action =>
      Platform.OS === 'ios' ? setPendingAction(() => action) : action(),
  };
}
