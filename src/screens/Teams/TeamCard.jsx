import { useTranslation } from 'react-i18next';
import { TeamAvatar } from '../../components/Avatar';
import { Badge, QueuedBadge } from '../../components/Badge';
import { CardRow } from '../../components/CardRow';

/** A team of `useTeams`, with the next of its events that the user can see. */
export function TeamCard({ team, nextEvent, onPress }) {
  const { t } = useTranslation();
  const { role, jobTitle } = team.membership;
  const isManager = role === 'manager';
  const details = [
    isManager
      ? t('teams.crewCount', { count: team.memberCount })
      : jobTitle || t('teams.role.crew'),
    nextEvent && t('teams.nextEvent', { name: nextEvent.name }),
  ];

  return (
    <CardRow
      leading={<TeamAvatar team={team} />}
      title={team.name}
      subtitle={details.filter(Boolean).join(' · ')}
      badges={[
        isManager && <Badge key="role" tone="accent" label={t('teams.role.manager')} />,
        team.isQueued && <QueuedBadge key="queued" />,
      ]}
      onPress={onPress}
    />
  );
}
