import LogOut from 'lucide-react-native/icons/log-out';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { BackHeader } from '../components/ScreenHeader';
import { MissingTeamScreen } from '../components/team/MissingTeamScreen';
import { useTeamExit } from '../components/team/useTeamExit';
import { isLastManager } from '../domain/members.js';
import { useTeam } from '../hooks/useTeam';
import { useTeamEvents } from '../hooks/useTeamEvents';
import { openWorkspace } from '../navigation/openWorkspace';
import { useColors } from '../theme';
import { TeamHero } from './TeamSettings/TeamHero';

/** Params: `teamId`. */
export function TeamSettingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { teamId } = route.params;
  const teamDetail = useTeam(teamId).data;
  const events = useTeamEvents(teamId);
  const { pendingName, errorMessage, leaveTeam, deleteTeam } = useTeamExit();
  const header = <BackHeader title={t('teams.settings.title')} />;

  if (teamDetail === null && !pendingName) {
    return <MissingTeamScreen reason="removed" />;
  }
  if (!teamDetail || !events) {
    return <Screen header={header} />;
  }
  if (teamDetail.membership.role !== 'manager') {
    return <MissingTeamScreen reason="demoted" />;
  }

  const { team, membership, memberships, vehicles } = teamDetail;
  const counts = {
    memberCount: memberships.filter(member => member.status === 'active').length,
    eventCount: events.length,
    vehicleCount: vehicles.length,
  };
  const summary = [
    t('teams.crewCount', { count: counts.memberCount }),
    t('teams.eventCount', { count: counts.eventCount }),
    t('teams.vehicleCount', { count: counts.vehicleCount }),
  ].join(' · ');
  const getRequestProps = name => ({
    color: 'danger',
    title: t(`teams.${name}.action`),
    isDisabled: Boolean(pendingName),
    trailing: pendingName === name && <ActivityIndicator aria-hidden color={colors.danger} />,
  });

  return (
    <Screen header={header}>
      <TeamHero teamDetail={teamDetail} summary={summary} />
      <ListGroup>
        <ListRow
          icon={Palette}
          title={t('teams.editor.title')}
          onPress={() => navigation.navigate('TeamEditor', { teamId })}
        />
      </ListGroup>
      {errorMessage && <Notice role="alert" tone="warning" message={errorMessage} />}
      <ListGroup>
        {isLastManager(membership, memberships) ? (
          <ListRow
            icon={LogOut}
            title={t('teams.settings.appointFirst')}
            subtitle={t('teams.settings.lastManager')}
            onPress={() => openWorkspace(navigation, { teamId, tab: 'crew' })}
          />
        ) : (
          <ListRow icon={LogOut} {...getRequestProps('leave')} onPress={() => leaveTeam(team)} />
        )}
        <ListRow
          icon={Trash}
          {...getRequestProps('delete')}
          onPress={() => deleteTeam({ team, ...counts })}
        />
      </ListGroup>
    </Screen>
  );
}
