import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { loginRequestSchema } from '../api/generated/schemas.js';
import { CurrentPasswordField, EmailField } from '../components/account/CredentialFields';
import { useAccountForm } from '../components/account/useAccountForm';
import { VerifyEmailSheet } from '../components/account/VerifyEmailSheet';
import { Button } from '../components/Button';
import { ContentScrollView } from '../components/ContentScrollView';
import { useLightStatusBar } from '../components/statusBar';
import { useBottomInset } from '../components/useBottomInset';
import { useAuthActions } from '../hooks/useAuthActions';
import { spacing } from '../theme';
import { BrandHero } from './SignIn/BrandHero';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  useLightStatusBar();
  const bottomInset = useBottomInset();
  const { signIn } = useAuthActions();
  const [unverifiedCredentials, setUnverifiedCredentials] = useState(null);
  const { form, errorNotice, submitButtonProps, lastFieldProps } = useAccountForm({
    schema: loginRequestSchema,
    defaultValues: { email: '', password: '' },
    fieldByErrorCode: { INVALID_CREDENTIALS: 'password' },
    onSubmit: credentials =>
      signIn(credentials).catch(error => {
        if (error.code === 'EMAIL_NOT_VERIFIED') {
          setUnverifiedCredentials(credentials);
        }
        throw error;
      }),
  });

  const openWithEmail = routeName =>
    navigation.navigate(routeName, { email: form.getValues('email') });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ContentScrollView isFullHeight bounces={false} bottomInset={bottomInset}>
        <BrandHero />
        <FormProvider {...form}>
          <EmailField />
          <CurrentPasswordField {...lastFieldProps} />
        </FormProvider>
        {errorNotice}
        <View style={styles.actions}>
          <Button label={t('auth.signIn')} {...submitButtonProps} />
          <Button
            variant="link"
            label={t('auth.forgotPassword')}
            onPress={() => openWithEmail('ResetPassword')}
          />
          <Button
            variant="secondary"
            label={t('auth.createFreeAccount')}
            onPress={() => openWithEmail('SignUp')}
          />
        </View>
      </ContentScrollView>
      {unverifiedCredentials && (
        <VerifyEmailSheet
          credentials={unverifiedCredentials}
          message={t('auth.code.unverified', { email: unverifiedCredentials.email })}
          onClose={() => setUnverifiedCredentials(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: { gap: spacing.sm },
});
