import { useTranslation } from 'react-i18next';
import { formatMemberNames } from '../../components/crew/formatMemberNames';
import { ICON_BY_ITEM_ENTITY } from '../../components/entityIcons';
import { TimedCard } from '../../components/TimedCard';
import { formatDuration } from '../../domain/dateFormat.js';
import { getMinutesBetween } from '../../domain/time.js';
import { formatTabTime } from '../../domain/timeline.js';
import { getItemTitle } from '../../i18n/rowTitles';

/** A `TimelineItem` on the tab of `date`, in track time. `crewIds` are the event's crew. */
export function ItemCard({ item, date, eventDetail, crewIds, onPress }) {
  const { t } = useTranslation();
  const { event, team, memberships } = eventDetail;
  const timeOptions = { timeZone: event.venueTz, tabDate: date };
  const assigneeIds = item.assigneeIds ?? [];
  const duration = item.endsAt && formatDuration(getMinutesBetween(item.startsAt, item.endsAt));
  const assignees = formatMemberNames(memberships, assigneeIds) || t('event.crew.whole');
  const absentNames = formatMemberNames(
    memberships,
    assigneeIds.filter(id => !crewIds.has(id)),
  );

  return (
    <TimedCard
      startText={formatTabTime(item.startsAt, timeOptions)}
      endText={item.endsAt && formatTabTime(item.endsAt, timeOptions)}
      icon={ICON_BY_ITEM_ENTITY[item.entity]}
      title={getItemTitle(item)}
      details={[
        [!item.isTimeConfirmed && t('event.item.timeTbc'), item.location, duration]
          .filter(Boolean)
          .join(' · '),
        team && item.entity === 'scheduleItem' && !item.needsAssignee && assignees,
        item.note,
      ]}
      warning={
        item.needsAssignee
          ? t('event.item.needsAssignee')
          : absentNames && t('event.crew.absent', { names: absentNames })
      }
      isQueued={item.isQueued}
      onPress={onPress}
    />
  );
}
