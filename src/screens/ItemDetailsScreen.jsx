import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { DetailRow, DetailSheet } from '../components/DetailSheet';
import { ListGroup } from '../components/ListGroup';
import { MissingSheet } from '../components/MissingContent';
import { formatDate, formatDuration } from '../domain/dateFormat.js';
import { formatOffset, getMinutesBetween, getZoneCity } from '../domain/time.js';
import { buildTimeline, formatTabTime } from '../domain/timeline.js';
import { useDisplayZone } from '../hooks/useDisplayZone';
import { useEventRow } from '../hooks/useEventRow';
import { i18n } from '../i18n/i18n';
import { formatMemberNames } from '../i18n/memberNames';
import { getItemTitle } from '../i18n/rowTitles';

function describeAssignees(item, memberships) {
  if (item.assigneeIds.length === 0) {
    return i18n.t(item.needsAssignee ? 'weekend.item.unassigned' : 'event.crew.whole');
  }
  // Crew do not receive the memberships of people who are only invited.
  return (
    formatMemberNames(memberships, item.assigneeIds, Infinity) ||
    i18n.t('weekend.item.invitedMember')
  );
}

/** A session, schedule item or meal in full. Params: `eventId`, `itemId`. */
export function ItemDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { eventId, itemId } = route.params;
  const { detail, row: item } = useEventRow(eventId, eventDetail =>
    buildTimeline(eventDetail).find(({ id }) => id === itemId),
  );

  if (!item) {
    return item === null ? <MissingSheet /> : null;
  }

  const footer = detail.canEdit && (
    <>
      <Button
        icon={Timer}
        label={t('timetable.shift.title')}
        onPress={() => navigation.replace('ShiftItems', { eventId, itemId })}
      />
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.replace('ItemEditor', { eventId, itemId, entity: item.entity })}
      />
    </>
  );

  return (
    <DetailSheet
      eyebrow={t(`weekend.item.entity.${item.entity}`)}
      title={getItemTitle(item)}
      footer={footer}
    >
      <ListGroup>
        <TimeRow item={item} venueTz={detail.event.venueTz} />
        {Boolean(item.location) && (
          <DetailRow label={t('weekend.item.where')} value={item.location} />
        )}
        {item.entity === 'scheduleItem' && detail.team && (
          <DetailRow
            label={t('weekend.item.who')}
            value={describeAssignees(item, detail.memberships)}
          />
        )}
        {Boolean(item.note) && <DetailRow label={t('weekend.item.note')} value={item.note} />}
      </ListGroup>
    </DetailSheet>
  );
}

function TimeRow({ item, venueTz }) {
  const { t } = useTranslation();
  const { timeZone, isHomeTime } = useDisplayZone(venueTz);
  const day = formatDate(item.startDate, 'weekdayDayMonth');

  if (!item.isTimeConfirmed) {
    return <DetailRow label={t('weekend.item.when')} value={day} hint={t('weekend.tbcDetail')} />;
  }
  const times = [item.startsAt, item.endsAt]
    .filter(Boolean)
    .map(instant => formatTabTime(instant, { timeZone, tabDate: item.startDate }));
  const zoneText = t(isHomeTime ? 'weekend.homeTime' : 'weekend.trackTime', {
    city: getZoneCity(timeZone),
    offset: formatOffset(item.startsAt, timeZone),
  });
  const duration = item.endsAt && formatDuration(getMinutesBetween(item.startsAt, item.endsAt));
  return (
    <DetailRow
      label={t('weekend.item.when')}
      value={`${day}, ${times.join(' – ')}`}
      hint={[duration, zoneText].filter(Boolean).join(' · ')}
    />
  );
}
