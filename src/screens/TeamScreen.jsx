import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { BackHeader } from '../components/ScreenHeader';
import { MemberList } from '../components/team/MemberList';
import { MissingTeamScreen } from '../components/team/MissingTeamScreen';
import { useTeamExit } from '../components/team/useTeamExit';
import { TeamLabel } from '../components/TeamDot';
import { useTeam } from '../hooks/useTeam';
import { openWorkspace } from '../navigation/openWorkspace';
import { spacing } from '../theme';

/** A crew member's read-only view of a team. Params: `teamId`. */
export function TeamScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const teamDetail = useTeam(teamId).data;
  const { pendingName, errorMessage, leaveTeam } = useTeamExit();

  if (teamDetail === null && !pendingName) {
    return <MissingTeamScreen reason="removed" />;
  }
  if (!teamDetail) {
    return <Screen header={<BackHeader />} />;
  }

  const { team, membership } = teamDetail;
  const eyebrow = (
    <TeamLabel colour={team.colour} label={t('teams.view.label')} color="textMuted" />
  );

  const listHeader = (
    <View style={styles.listHeader}>
      {membership.role === 'manager' && (
        <Notice
          icon={ShieldCheck}
          title={t('teams.view.promoted')}
          onPress={() => openWorkspace(navigation, { teamId })}
        />
      )}
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          title={t('planner.shared.title')}
          subtitle={t('teams.view.sharedAvailabilityHint')}
          onPress={() => navigation.navigate('SharedAvailability')}
        />
      </ListGroup>
    </View>
  );

  const footer = (
    <>
      {errorMessage && <Notice role="alert" tone="warning" message={errorMessage} />}
      <Button
        variant="dangerLink"
        icon={LogOut}
        label={t('teams.leave.action')}
        isLoading={Boolean(pendingName)}
        onPress={() => leaveTeam(team)}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<BackHeader eyebrow={eyebrow} title={team.name} />}
      footer={footer}
    >
      <MemberList teamDetail={teamDetail} header={listHeader} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingVertical: spacing.xs },
});
