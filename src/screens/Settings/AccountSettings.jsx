import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/Confirmation';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/showErrorToast';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function AccountSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { signOut } = useAuthActions();
  const unsentCount = useSyncStatus(status => status.waitingCount + status.failedCount);

  const handleSignOut = async () => {
    const wording =
      unsentCount > 0
        ? {
            message: t('settings.signOut.unsent', { count: unsentCount }),
            confirmLabel: t('settings.signOut.confirmUnsent'),
            isDestructive: true,
          }
        : { message: t('settings.signOut.message'), confirmLabel: t('settings.signOut.action') };
    if (await confirm({ title: t('settings.signOut.title'), ...wording })) {
      await signOut().catch(showErrorToast);
    }
  };

  return (
    <ListGroup label={t('settings.account.heading')}>
      <ListRow
        icon={KeyRound}
        title={t('settings.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        isAction
        icon={LogOut}
        title={t('settings.signOut.action')}
        onPress={handleSignOut}
      />
      <ListRow
        icon={Trash}
        color="danger"
        title={t('settings.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
