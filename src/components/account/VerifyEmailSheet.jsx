import { useTranslation } from 'react-i18next';
import { verifyFormSchema } from '../../domain/forms/accountForms.js';
import { useAuthActions } from '../../hooks/useAuthActions';
import { CodeSheet } from './CodeSheet';
import { useAccountForm } from './useAccountForm';

/** Verifies the address of `credentials`, `{ email, password }`, which signs the user in. */
export function VerifyEmailSheet({ credentials: { email, password }, message, onClose }) {
  const { t } = useTranslation();
  const { verifyEmail, resendCode } = useAuthActions();
  const accountForm = useAccountForm({
    schema: verifyFormSchema,
    defaultValues: { code: '' },
    fieldByErrorCode: { INVALID_CODE: 'code' },
    onSubmit: ({ code }) => verifyEmail({ email, password, code }),
  });

  return (
    <CodeSheet
      accountForm={accountForm}
      message={message}
      submitLabel={t('auth.code.submit')}
      onResend={() => resendCode({ email })}
      onClose={onClose}
    />
  );
}
