import { useSaveChanges } from '../hooks/useSaveChanges';
import { useServices } from '../hooks/useServices';
import { showErrorToast } from './showErrorToast';

/**
 * Saves from a button or a tick outside an editor, where a toast has to report the failure.
 *
 * @returns {(changes: object[]) => Promise<boolean>} Resolves to whether `changes` were saved.
 */
export function useImmediateSave() {
  const saveChanges = useSaveChanges();
  const { haptics } = useServices();

  return async function saveImmediately(changes) {
    try {
      await saveChanges(changes);
      haptics.notifySuccess();
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
