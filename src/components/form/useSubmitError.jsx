import { useState } from 'react';
import { getErrorMessage } from '../../i18n/messages';
import { Notice } from '../Notice';

/**
 * Shows what a form's action throws: under the field that `fieldByErrorCode` names for the error's
 * code, or else in `errorNotice`, an element to place above the submit button.
 */
export function useSubmitError(form, fieldByErrorCode = {}) {
  const [errorMessage, setErrorMessage] = useState(null);

  async function catchSubmitError(action) {
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      const message = getErrorMessage(error);
      if (error.code in fieldByErrorCode) {
        form.setError(fieldByErrorCode[error.code], { message });
      } else {
        setErrorMessage(message);
      }
    }
  }

  const errorNotice = errorMessage && <Notice role="alert" tone="danger" message={errorMessage} />;
  return { errorNotice, catchSubmitError };
}
