import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeamActions } from '../../hooks/useTeamActions';
import { spacing, useIsLargeText } from '../../theme';
import { Button } from '../Button';
import { useConfirm } from '../Confirmation';
import { HeroPanel } from '../HeroPanel';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { useTeamRequest } from './useTeamRequest';

export function InviteCard({ invite, onAccepted }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isLargeText = useIsLargeText();
  const { acceptInvite, declineInvite } = useTeamActions();
  const { pendingName, errorMessage, sendRequest } = useTeamRequest();
  const { teamName, jobTitle, role } = invite;
  const offer = t(`teams.invite.${jobTitle ? 'offerWithTitle' : 'offer'}.${role}`, { jobTitle });
  const buttonStyle = !isLargeText && styles.button;

  const handleAccept = () =>
    sendRequest('accept', async () => {
      await acceptInvite(invite.id);
      showToast({ message: t('teams.invite.accepted', { teamName }) });
      onAccepted?.();
    });

  const handleDecline = async () => {
    const isConfirmed = await confirm({
      title: t('teams.invite.declineTitle', { teamName }),
      message: t('teams.invite.declineMessage'),
      confirmLabel: t('teams.invite.declineConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      sendRequest('decline', () => declineInvite(invite.id));
    }
  };

  return (
    <HeroPanel teamColour={invite.teamColour} style={styles.panel}>
      <View style={styles.eyebrow}>
        <Icon source={Mail} size={14} />
        <Text variant="label">{t('teams.invite.label')}</Text>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {teamName}
        </Text>
        <Text color="textMuted">{t('teams.invite.message', { offer })}</Text>
      </View>
      {errorMessage && <Notice role="alert" tone="warning" message={errorMessage} />}
      <View style={[styles.actions, !isLargeText && styles.actionRow]}>
        <Button
          isCompact
          variant="secondary"
          label={t('teams.invite.decline')}
          isLoading={pendingName === 'decline'}
          isDisabled={pendingName === 'accept'}
          onPress={handleDecline}
          style={buttonStyle}
        />
        <Button
          isCompact
          label={t('teams.invite.accept')}
          isLoading={pendingName === 'accept'}
          isDisabled={pendingName === 'decline'}
          onPress={handleAccept}
          style={buttonStyle}
        />
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { gap: spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
  actionRow: { flexDirection: 'row' },
  button: { flex: 1 },
});
