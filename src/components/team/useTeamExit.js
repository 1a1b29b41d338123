import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTeamActions } from '../../hooks/useTeamActions';
import { useConfirm } from '../Confirmation';
import { showToast } from '../Toast';
import { useTeamRequest } from './useTeamRequest';

/** Leaving and deleting a team: each asks first and, once done, returns to the list of teams. */
export function useTeamExit() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const teamActions = useTeamActions();
  const { pendingName, errorMessage, sendRequest } = useTeamRequest();

  async function exitTeam(name, request, { team, ...messageValues }) {
    const teamName = team.name;
    const isConfirmed = await confirm({
      title: t(`teams.${name}.title`, { teamName }),
      message: t(`teams.${name}.message`, messageValues),
      confirmLabel: t(`teams.${name}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    sendRequest(name, async () => {
      await request(team.id);
      showToast({ message: t(`teams.${name}.done`, { teamName }) });
      const params = { screen: 'TeamList', pop: true };
      navigation.navigate('Tabs', { screen: 'Teams', params }, { pop: true });
    });
  }

  return {
    pendingName,
    errorMessage,
    leaveTeam: team => exitTeam('leave', teamActions.leaveTeam, { team }),
    deleteTeam: ({ team, eventCount, vehicleCount, memberCount }) =>
      exitTeam('delete', teamActions.deleteTeam, {
        team,
        events: t('teams.eventCount', { count: eventCount }),
        vehicles: t('teams.vehicleCount', { count: vehicleCount }),
        members: t('teams.members.count', { count: memberCount }),
      }),
  };
}
