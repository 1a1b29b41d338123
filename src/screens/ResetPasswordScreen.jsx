import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { codeRequestSchema } from '../api/generated/schemas.js';
import { EmailField } from '../components/account/CredentialFields';
import { useAccountForm } from '../components/account/useAccountForm';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { BackHeader, PageTitle } from '../components/ScreenHeader';
import { useAuthActions } from '../hooks/useAuthActions';
import { useAuthState } from '../hooks/useAuthState';
import { NewPasswordSheet } from './ResetPassword/NewPasswordSheet';

/** Reached from the sign-in screen, and from "Sign in again" while signed in. Params: `email`. */
export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { requestPasswordReset } = useAuthActions();
  const isSignedIn = useAuthState().status === 'signedIn';
  const [requestedEmail, setRequestedEmail] = useState(null);
  const { form, errorNotice, submitButtonProps, lastFieldProps } = useAccountForm({
    schema: codeRequestSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await requestPasswordReset({ email });
      setRequestedEmail(email);
    },
  });

  // A first sign-in replaces the whole navigator, and with it this screen.
  const handleSignedIn = () => isSignedIn && navigation.goBack();

  return (
    <Screen header={<BackHeader />}>
      <PageTitle title={t('auth.reset.title')} subtitle={t('auth.reset.intro')} />
      <FormProvider {...form}>
        <EmailField readOnly={isSignedIn} {...lastFieldProps} />
      </FormProvider>
      {errorNotice}
      <Button label={t('auth.reset.sendCode')} {...submitButtonProps} />
      {requestedEmail && (
        <NewPasswordSheet
          email={requestedEmail}
          onSignedIn={handleSignedIn}
          onClose={() => setRequestedEmail(null)}
        />
      )}
    </Screen>
  );
}
