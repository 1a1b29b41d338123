import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../domain/forms/accountForms.js';
import { PasswordField, TextField } from '../form/TextField';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function CurrentPasswordField(fieldProps) {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="password"
      label={t('auth.password')}
      autoComplete="current-password"
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="newPassword"
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
