import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signUpRequestSchema } from '../api/generated/schemas.js';
import { EmailField, NewPasswordField } from '../components/account/CredentialFields';
import { useAccountForm } from '../components/account/useAccountForm';
import { VerifyEmailSheet } from '../components/account/VerifyEmailSheet';
import { Button } from '../components/Button';
import { TextField } from '../components/form/TextField';
import { TimeZoneField } from '../components/form/TimeZoneField';
import { Screen } from '../components/Screen';
import { BackHeader, PageTitle } from '../components/ScreenHeader';
import { useAuthActions } from '../hooks/useAuthActions';
import { useServices } from '../hooks/useServices';

/** Params: `email`, as far as it was typed on the sign-in screen. */
export function SignUpScreen({ route }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { signUp } = useAuthActions();
  const [credentials, setCredentials] = useState(null);
  const { form, errorNotice, submitButtonProps, lastFieldProps } = useAccountForm({
    schema: signUpRequestSchema,
    defaultValues: {
      displayName: '',
      email: route.params.email,
      password: '',
      homeTz: clock.getTimeZone(),
    },
    onSubmit: async values => {
      await signUp(values);
      setCredentials(values);
    },
  });

  const footer = (
    <>
      {errorNotice}
      <Button label={t('auth.signUp.submit')} {...submitButtonProps} />
    </>
  );

  return (
    <Screen header={<BackHeader />} footer={footer}>
      <PageTitle title={t('auth.signUp.title')} subtitle={t('auth.signUp.intro')} />
      <FormProvider {...form}>
        <TextField
          name="displayName"
          label={t('auth.signUp.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField />
        <NewPasswordField name="password" label={t('auth.password')} {...lastFieldProps} />
        <TimeZoneField name="homeTz" label={t('auth.signUp.homeTz')} />
      </FormProvider>
      {credentials && (
        <VerifyEmailSheet
          credentials={credentials}
          message={t('auth.code.sentIfNew', { email: credentials.email })}
          onClose={() => setCredentials(null)}
        />
      )}
    </Screen>
  );
}
