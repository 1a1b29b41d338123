import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { changePasswordRequestSchema } from '../api/generated/schemas.js';
import { CurrentPasswordField, NewPasswordField } from '../components/account/CredentialFields';
import { EditorSheet } from '../components/form/EditorSheet';
import { useEditorForm } from '../components/form/useEditorForm';
import { Notice } from '../components/Notice';
import { showToast } from '../components/Toast';
import { useAuthActions } from '../hooks/useAuthActions';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { changePassword } = useAuthActions();
  const form = useEditorForm({
    schema: changePasswordRequestSchema,
    mode: 'onTouched',
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const handleSave = async values => {
    await changePassword(values);
    showToast({ message: t('settings.password.changed') });
  };

  return (
    <EditorSheet
      form={form}
      title={t('settings.password.title')}
      fieldByErrorCode={{ INVALID_PASSWORD: 'currentPassword' }}
      onSave={handleSave}
    >
      <CurrentPasswordField name="currentPassword" label={t('settings.password.current')} />
      <NewPasswordField returnKeyType="done" />
      <Notice icon={Smartphone} message={t('settings.password.notice')} />
    </EditorSheet>
  );
}
