import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { BackHeader } from '../components/ScreenHeader';
import { SegmentedTabs } from '../components/SegmentedTabs';
import { SyncBanner } from '../components/SyncBanner';
import { MissingTeamScreen } from '../components/team/MissingTeamScreen';
import { TeamLabel } from '../components/TeamDot';
import { useTeam } from '../hooks/useTeam';
import { AvailabilityTab } from './Availability/AvailabilityTab';
import { CrewTab } from './Workspace/CrewTab';
import { EventsTab } from './Workspace/EventsTab';
import { useCrewSchedule } from './Workspace/useCrewSchedule';
import { VehiclesTab } from './Workspace/VehiclesTab';

const TABS = {
  events: { Content: EventsTab, addIcon: Plus, addRouteName: 'EventEditor' },
  crew: { Content: CrewTab, addIcon: UserPlus, addRouteName: 'InviteEditor' },
  vehicles: { Content: VehiclesTab, addIcon: Plus, addRouteName: 'VehicleEditor' },
  availability: { Content: AvailabilityTab, addRouteName: 'InviteEditor' },
};

/** A manager's view of a team. Params: `teamId`, and `tab`, a key of `TABS`. */
export function WorkspaceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { teamId, tab = 'events' } = route.params;
  const teamDetail = useTeam(teamId).data;
  const schedule = useCrewSchedule(teamId, teamDetail?.memberships);

  if (teamDetail === undefined) {
    return <Screen header={<BackHeader />} />;
  }
  if (teamDetail?.membership.role !== 'manager') {
    return <MissingTeamScreen reason={teamDetail ? 'demoted' : 'removed'} />;
  }

  const { team } = teamDetail;
  const { Content, addIcon, addRouteName } = TABS[tab];
  const handleAdd = () => navigation.navigate(addRouteName, { teamId });

  const header = (
    <>
      <BackHeader
        eyebrow={<TeamLabel colour={team.colour} label={t('workspace.label')} color="textMuted" />}
        title={team.name}
      >
        {addIcon && (
          <IconButton
            variant="primary"
            icon={addIcon}
            label={t(`workspace.${tab}.add`)}
            onPress={handleAdd}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label={t('teams.settings.title')}
          onPress={() => navigation.navigate('TeamSettings', { teamId })}
        />
      </BackHeader>
      <SegmentedTabs
        tabs={Object.keys(TABS).map(value => ({ value, label: t(`workspace.tabs.${value}`) }))}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
      <SyncBanner />
    </>
  );

  return (
    <Screen isScrollable={false} header={header}>
      {schedule && (
        <Content key={teamId} teamDetail={teamDetail} schedule={schedule} onAdd={handleAdd} />
      )}
    </Screen>
  );
}
