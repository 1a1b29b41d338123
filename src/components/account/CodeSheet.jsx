import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { typography } from '../../theme';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';
import { ModalSheet } from '../Sheet';
import { Text } from '../Text';

/**
 * Asks for a mailed code. `accountForm` is a result of `useAccountForm` with a `code` value, and
 * `children` are its further fields.
 */
export function CodeSheet({
  accountForm,
  message,
  submitLabel,
  onResend,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { form, errorNotice, catchSubmitError, submitButtonProps } = accountForm;
  const [wasResent, setWasResent] = useState(false);

  const handleResend = () =>
    catchSubmitError(async () => {
      setWasResent(false);
      await onResend();
      form.resetField('code');
      setWasResent(true);
    });

  const footer = (
    <>
      {errorNotice}
      <Button label={submitLabel} {...submitButtonProps} />
      <Button variant="link" label={t('auth.code.resend')} onPress={handleResend} />
    </>
  );

  return (
    <FormProvider {...form}>
      <ModalSheet title={t('auth.code.title')} footer={footer} {...sheetProps}>
        <Text color="textMuted">{message}</Text>
        {wasResent && (
          <Notice role="status" tone="success" icon={MailCheck} message={t('auth.code.resent')} />
        )}
        <TextField
          autoFocus
          name="code"
          label={t('auth.code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.code}
        />
        {children}
      </ModalSheet>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: typography.heading.fontSize, letterSpacing: 8, textAlign: 'center' },
});
