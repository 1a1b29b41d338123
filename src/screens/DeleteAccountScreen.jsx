import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deleteAccountRequestSchema } from '../api/generated/schemas.js';
import { CurrentPasswordField } from '../components/account/CredentialFields';
import { useAccountForm } from '../components/account/useAccountForm';
import { Button } from '../components/Button';
import { useConfirm } from '../components/Confirmation';
import { ExplanationRow } from '../components/ExplanationRow';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { BackHeader } from '../components/ScreenHeader';
import { showToast } from '../components/Toast';
import { useAuthActions } from '../hooks/useAuthActions';
import { openWorkspace } from '../navigation/openWorkspace';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { deleteAccount } = useAuthActions();
  const [soleManagedTeams, setSoleManagedTeams] = useState([]);

  const handleDelete = async values => {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.title'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteAccount(values);
      showToast({ message: t('settings.deletion.done') });
    } catch (error) {
      if (error.code !== 'LAST_MANAGER') {
        throw error;
      }
      setSoleManagedTeams(error.details);
    }
  };

  const { form, errorNotice, submitButtonProps } = useAccountForm({
    schema: deleteAccountRequestSchema,
    defaultValues: { password: '' },
    fieldByErrorCode: { INVALID_PASSWORD: 'password' },
    onSubmit: handleDelete,
  });
  const header = <BackHeader title={t('settings.deletion.title')} />;

  if (soleManagedTeams.length > 0) {
    return (
      <Screen header={header}>
        <Notice
          role="alert"
          tone="warning"
          title={t('settings.deletion.soleManagerTitle')}
          message={t('settings.deletion.soleManagerMessage')}
        />
        <ListGroup>
          {soleManagedTeams.map(team => (
            <ListRow
              key={team.id}
              icon={Users}
              title={team.name}
              onPress={() => openWorkspace(navigation, { teamId: team.id, tab: 'crew' })}
            />
          ))}
        </ListGroup>
      </Screen>
    );
  }

  const footer = (
    <>
      {errorNotice}
      <Button variant="danger" label={t('settings.deletion.submit')} {...submitButtonProps} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ListGroup>
        <ExplanationRow
          icon={LogOut}
          title={t('settings.deletion.now')}
          text={t('settings.deletion.nowText')}
        />
        <ExplanationRow
          icon={Trash}
          title={t('settings.deletion.later')}
          text={t('settings.deletion.laterText')}
        />
      </ListGroup>
      <FormProvider {...form}>
        <CurrentPasswordField returnKeyType="done" />
      </FormProvider>
    </Screen>
  );
}
