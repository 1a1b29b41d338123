import { formatDate } from '../../domain/dateFormat.js';
import { pickChangedFields } from '../../domain/rowChanges.js';
import { getLocalDate } from '../../domain/time.js';
import { formatTabTime } from '../../domain/timeline.js';
import { getRowStatus } from '../../domain/timetableReview.js';
import { i18n } from '../../i18n/i18n';

/** `09:00–10:00`, or `22:00–02:00 +1`. */
export function formatSessionTimes({ startsAt, endsAt }, timeZone) {
  const tabDate = getLocalDate(startsAt, timeZone);
  return [startsAt, endsAt].map(instant => formatTabTime(instant, { timeZone, tabDate })).join('–');
}

export function formatSessionDayAndTimes(session, timeZone) {
  const day = formatDate(getLocalDate(session.startsAt, timeZone), 'weekdayDay');
  return `${day}, ${formatSessionTimes(session, timeZone)}`;
}

function listDifferences({ fields, stored }, timeZone) {
  const changed = pickChangedFields(fields, stored);
  const isOtherDay =
    getLocalDate(fields.startsAt, timeZone) !== getLocalDate(stored.startsAt, timeZone);
  const formatTimes = isOtherDay ? formatSessionDayAndTimes : formatSessionTimes;
  const previousValues = [
    (changed.startsAt || changed.endsAt) && formatTimes(stored, timeZone),
    changed.title && stored.title,
    changed.kind && i18n.t(`common.sessionKind.${stored.kind}`),
    changed.isTimeConfirmed && i18n.t('weekend.tbc'),
  ];
  return [
    ...previousValues.filter(Boolean).map(value => i18n.t('weekend.changes.was', { value })),
    changed.isTimeConfirmed === false && i18n.t('weekend.changes.nowTbc'),
    'location' in changed && i18n.t('weekend.changes.newLocation'),
    'note' in changed && i18n.t('timetable.review.newNote'),
  ].filter(Boolean);
}

/** @returns {{ label: string, tone: string }[]} What saving the row changes, and what to check. */
export function listRowBadges(row, timeZone, isRevision) {
  const status = getRowStatus(row);
  const differences = status === 'changed' ? listDifferences(row, timeZone) : [];
  const isNewTbc = !row.fields.isTimeConfirmed && !row.stored?.isTimeConfirmed;
  return [
    isRevision &&
      status === 'new' && { tone: 'success', label: i18n.t('weekend.changes.kind.added') },
    ...differences.map(label => ({ tone: 'warning', label })),
    isNewTbc && { tone: 'neutral', label: i18n.t('weekend.tbc') },
    ...row.remarks.map(remark => ({
      tone: remark === 'endProposed' ? 'neutral' : 'warning',
      label: i18n.t(`timetable.remark.${remark}`),
    })),
  ].filter(Boolean);
}
