import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { getOverlap } from '../../domain/calendarDate.js';
import { isAttendedEvent } from '../../domain/conflicts.js';
import { useEvents } from '../../hooks/useEvents';
import { getVenueAndDates } from '../../i18n/rowTitles';

const MAX_NAME_COUNT = 3;

/** Names the user's events that share a date with `dateRange`. It never prevents saving. */
export function ConflictNotice({ dateRange }) {
  const { t } = useTranslation();
  const { data: allEvents = [] } = useEvents();
  const events = allEvents.filter(event => isAttendedEvent(event) && getOverlap(event, dateRange));

  if (events.length === 0) {
    return null;
  }
  const names = events.slice(0, MAX_NAME_COUNT).map(event => event.name);
  return (
    <Notice
      role="status"
      tone="warning"
      title={t('block.overlapTitle', { count: events.length, name: names[0] })}
      message={t('block.overlapMessage', {
        context: events.length > names.length ? 'truncated' : undefined,
        detail: events.length === 1 ? getVenueAndDates(events[0]) : names.join(', '),
      })}
    />
  );
}
