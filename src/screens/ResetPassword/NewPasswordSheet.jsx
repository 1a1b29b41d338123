import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeSheet } from '../../components/account/CodeSheet';
import { NewPasswordField } from '../../components/account/CredentialFields';
import { useAccountForm } from '../../components/account/useAccountForm';
import { useModalDismissal } from '../../components/useModalDismissal';
import { newPasswordFormSchema } from '../../domain/forms/accountForms.js';
import { useAuthActions } from '../../hooks/useAuthActions';

/** Sets a new password with the code that was mailed to `email`, and signs in with it. */
export function NewPasswordSheet({ email, onSignedIn, onClose }) {
  const { t } = useTranslation();
  const { confirmPasswordReset, requestPasswordReset, signIn } = useAuthActions();
  const { modalProps, runAfterDismissal } = useModalDismissal();
  // A code works once, so a retry after a failed sign-in must not confirm it again.
  const savedPasswordRef = useRef(null);
  const accountForm = useAccountForm({
    schema: newPasswordFormSchema,
    defaultValues: { code: '', newPassword: '' },
    fieldByErrorCode: { INVALID_CODE: 'code' },
    onSubmit: async ({ code, newPassword }) => {
      if (savedPasswordRef.current !== newPassword) {
        await confirmPasswordReset({ email, code, newPassword });
        savedPasswordRef.current = newPassword;
      }
      await signIn({ email, password: newPassword });
      runAfterDismissal(() => {
        onClose();
        onSignedIn();
      });
    },
  });

  return (
    <CodeSheet
      {...modalProps}
      accountForm={accountForm}
      message={t('auth.code.sentIfKnown', { email })}
      submitLabel={t('auth.reset.submit')}
      onResend={() => requestPasswordReset({ email })}
      onClose={onClose}
    >
      <NewPasswordField {...accountForm.lastFieldProps} />
    </CodeSheet>
  );
}
