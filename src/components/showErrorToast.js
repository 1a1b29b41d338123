import { getErrorMessage } from '../i18n/messages';
import { showToast } from './Toast';

/** Tells the user that an action outside a form has failed. */
export function showErrorToast(error) {
  showToast({ isError: true, message: getErrorMessage(error) });
}
