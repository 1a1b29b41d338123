import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { TitleHeader } from '../components/ScreenHeader';
import { SectionHeading } from '../components/SectionHeading';
import { SyncBanner } from '../components/SyncBanner';
import { SyncRefreshControl } from '../components/SyncRefreshControl';
import { InviteCard } from '../components/team/InviteCard';
import { useEvents } from '../hooks/useEvents';
import { useInvites } from '../hooks/useInvites';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useTeams } from '../hooks/useTeams';
import { useToday } from '../hooks/useToday';
import { spacing } from '../theme';
import { TeamCard } from './Teams/TeamCard';

export function TeamsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const teams = useTeams().data;
  const invites = useInvites().data;
  const events = useEvents().data;
  const isFirstSyncPending = useSyncStatus(status => status.isFirstSyncPending);
  const header = <TitleHeader title={t('common.tabs.teams')} />;

  const findNextEvent = team =>
    events?.find(
      event => event.teamId === team.id && event.status !== 'cancelled' && event.endDate >= today,
    );
  const openTeam = ({ id, membership }) =>
    navigation.navigate(membership.role === 'manager' ? 'Workspace' : 'Team', { teamId: id });
  const openJoinTeam = () => navigation.navigate('JoinTeam');

  if (!teams || !invites) {
    return <Screen header={header} />;
  }

  const createButton = (
    <Button
      variant="secondary"
      icon={Plus}
      label={t('teams.create')}
      onPress={() => navigation.navigate('TeamEditor')}
    />
  );
  const emptyKey = isFirstSyncPending ? 'notLoaded' : 'empty';

  return (
    <Screen header={header} refreshControl={<SyncRefreshControl />}>
      <SyncBanner />
      {invites.map(invite => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      {teams.length > 0 && (
        <View style={styles.group}>
          <SectionHeading title={t('teams.yourTeams')} />
          {teams.map(team => (
            <TeamCard
              key={team.id}
              team={team}
              nextEvent={findNextEvent(team)}
              onPress={() => openTeam(team)}
            />
          ))}
        </View>
      )}
      {teams.length + invites.length > 0 ? (
        <View style={styles.group}>
          {createButton}
          <Button variant="link" label={t('teams.join.title')} onPress={openJoinTeam} />
        </View>
      ) : (
        <EmptyState title={t(`teams.${emptyKey}.title`)} message={t(`teams.${emptyKey}.message`)}>
          <Button label={t('teams.join.title')} onPress={openJoinTeam} />
          {createButton}
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
