import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { loginRequestSchema } from '../api/generated/schemas.js';
import { CurrentPasswordField } from '../components/account/CredentialFields';
import { useAccountForm } from '../components/account/useAccountForm';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useAuthActions } from '../hooks/useAuthActions';
import { useAuthState } from '../hooks/useAuthState';

/** Asks for the password after the server has refused the refresh token. */
export function ReauthenticateScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useAuthState().user ?? {};
  const { signIn } = useAuthActions();
  const { form, errorNotice, submitButtonProps, lastFieldProps } = useAccountForm({
    schema: loginRequestSchema,
    defaultValues: { email, password: '' },
    fieldByErrorCode: { INVALID_CREDENTIALS: 'password' },
    onSubmit: async credentials => {
      await signIn(credentials);
      navigation.goBack();
    },
  });

  const footer = (
    <>
      {errorNotice}
      <Button label={t('auth.signIn')} {...submitButtonProps} />
      <Button
        variant="link"
        label={t('auth.forgotPassword')}
        onPress={() => navigation.replace('ResetPassword', { email })}
      />
    </>
  );

  return (
    <Sheet
      eyebrow={email}
      title={t('auth.reauthenticate.title')}
      footer={footer}
      onClose={() => navigation.goBack()}
    >
      <Text color="textMuted">{t('auth.reauthenticate.intro')}</Text>
      <FormProvider {...form}>
        <CurrentPasswordField {...lastFieldProps} />
      </FormProvider>
    </Sheet>
  );
}
