import { useTranslation } from 'react-i18next';
import { TimedCard } from '../../components/TimedCard';
import { formatDuration } from '../../domain/dateFormat.js';
import { getMinutesBetween } from '../../domain/time.js';
import { formatTabTime } from '../../domain/timeline.js';
import { formatAbsentCrew, formatMemberNames } from '../../i18n/memberNames';
import { getItemTitle } from '../../i18n/rowTitles';

/** A `TimelineItem` on the tab of `date`, with its times in `timeZone`. */
export function ItemCard({ item, date, timeZone, eventDetail, onPress }) {
  const { t } = useTranslation();
  const { team, memberships } = eventDetail;
  const timeOptions = { timeZone, tabDate: date };
  const assigneeIds = item.assigneeIds ?? [];
  const duration = item.endsAt && formatDuration(getMinutesBetween(item.startsAt, item.endsAt));
  const assignees = formatMemberNames(memberships, assigneeIds) || t('event.crew.whole');

  return (
    <TimedCard
      startText={formatTabTime(item.startsAt, timeOptions)}
      endText={item.endsAt && formatTabTime(item.endsAt, timeOptions)}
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
          ? t('weekend.item.unassigned')
          : formatAbsentCrew(eventDetail, assigneeIds)
      }
      isQueued={item.isQueued}
      onPress={onPress}
    />
  );
}
