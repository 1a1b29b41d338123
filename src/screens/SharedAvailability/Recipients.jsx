import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SyncBanner } from '../../components/SyncBanner';
import { TeamDot } from '../../components/TeamDot';
import { useTeams } from '../../hooks/useTeams';
import { spacing } from '../../theme';

/** Explains what is shared, and lists the teams that receive it. */
export function Recipients({ isFirstSyncPending }) {
  const { t } = useTranslation();
  const { data: teams } = useTeams();

  return (
    <View style={styles.container}>
      <SyncBanner />
      <Notice
        icon={ShieldCheck}
        title={t('planner.shared.introTitle')}
        message={t('planner.shared.intro')}
      />
      {isFirstSyncPending && (
        <Notice tone="warning" icon={CloudOff} message={t('planner.shared.notLoaded')} />
      )}
      {teams?.length > 0 && (
        <ListGroup label={t('planner.shared.teams')}>
          {teams.map(team => (
            <ListRow key={team.id} leading={<TeamDot colour={team.colour} />} title={team.name} />
          ))}
        </ListGroup>
      )}
      {teams?.length === 0 && !isFirstSyncPending && (
        <ListGroup>
          <ListRow
            icon={Users}
            title={t('planner.shared.noTeamsTitle')}
            subtitle={t('planner.shared.noTeams')}
          />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingTop: spacing.xs },
});
