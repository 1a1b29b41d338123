import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { showErrorToast } from '../components/showErrorToast';
import { InviteCard } from '../components/team/InviteCard';
import { useTeamRequest } from '../components/team/useTeamRequest';
import { Text } from '../components/Text';
import { useAuthState } from '../hooks/useAuthState';
import { useInvites } from '../hooks/useInvites';
import { useServices } from '../hooks/useServices';
import { useSyncNow } from '../hooks/useSyncNow';
import { spacing } from '../theme';

/** A sheet with the user's pending invites, or the address at which a team can invite them. */
export function JoinTeamScreen({ navigation }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { email } = useAuthState().user;
  const invites = useInvites().data ?? [];
  const syncNow = useSyncNow();
  const { pendingName, completedName, errorMessage, sendRequest } = useTeamRequest();
  const sheetProps = { title: t('teams.join.title'), onClose: () => navigation.goBack() };

  const handleAccepted = () => {
    if (invites.length === 1 && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const handleShare = () =>
    sharing
      .shareText({
        title: t('teams.join.shareTitle'),
        message: t('teams.join.shareMessage', { email }),
      })
      .catch(showErrorToast);

  const handleCheck = () =>
    sendRequest('check', async () => {
      const { error } = await syncNow();
      if (error) {
        throw error;
      }
    });

  if (invites.length > 0) {
    return (
      <Sheet {...sheetProps}>
        {invites.map(invite => (
          <InviteCard key={invite.id} invite={invite} onAccepted={handleAccepted} />
        ))}
      </Sheet>
    );
  }

  const footer = (
    <>
      {errorMessage && <Notice role="alert" tone="warning" message={errorMessage} />}
      {completedName === 'check' && (
        <Text role="status" variant="caption" color="textMuted" style={styles.status}>
          {t('teams.join.noInvite')}
        </Text>
      )}
      <Button icon={Share} label={t('teams.join.share')} onPress={handleShare} />
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('teams.join.check')}
        isLoading={pendingName === 'check'}
        onPress={handleCheck}
      />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="textMuted">{t('teams.join.message')}</Text>
      <Card style={styles.address}>
        <Text variant="label" color="textMuted">
          {t('teams.join.addressLabel')}
        </Text>
        <Text selectable variant="subheading">
          {email}
        </Text>
      </Card>
      <Notice icon={Lock} message={t('teams.join.privacy')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  address: { gap: spacing.xs },
  status: { textAlign: 'center' },
});
