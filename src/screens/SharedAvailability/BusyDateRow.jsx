import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, QueuedBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DatedRow } from '../../components/DatedRow';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { compareByStartDate, countDays } from '../../domain/calendarDate.js';
import { formatDate, formatDateRange, formatUnbreakableDate } from '../../domain/dateFormat.js';
import { spacing } from '../../theme';

function createSection(name, ranges) {
  const rows = ranges.map(range => ({ key: `${name}:${range.startDate}`, section: name, range }));
  return rows.length > 0 ? [{ key: name, section: name }, ...rows] : [];
}

/** The result of `getBusyDates` as headings and ranges. A queued range has its `change`. */
export function listBusyDateRows(busyDates, { today, isPastShown }) {
  const { sharedRanges, addedRanges, removedRanges } = busyDates;
  const queuedRanges = [
    ...addedRanges.map(range => ({ ...range, change: 'added' })),
    ...removedRanges.map(range => ({ ...range, change: 'removed' })),
  ];
  const upcomingRanges = sharedRanges.filter(range => range.endDate >= today);
  const pastRanges = sharedRanges.filter(range => isPastShown && range.endDate < today);
  return [
    ...createSection('queued', queuedRanges.sort(compareByStartDate)),
    ...createSection('upcoming', upcomingRanges),
    ...createSection('past', pastRanges.reverse()),
  ];
}

function formatRangeWithYear(range) {
  const { startDate, endDate } = range;
  const year = formatDate(endDate, 'year');
  return formatDate(startDate, 'year') === year
    ? `${formatDateRange(range)}\u00a0${year}`
    : [startDate, endDate].map(date => formatUnbreakableDate(date, 'dayMonthYear')).join(' – ');
}

export function BusyDateRow({ row: { section, range } }) {
  const { t } = useTranslation();

  if (!range) {
    return <SectionHeading title={t(`planner.shared.section.${section}`)} style={styles.heading} />;
  }
  return (
    <DatedRow date={range.startDate} isMuted={section !== 'upcoming'}>
      <Card accessible style={styles.card}>
        <ListRow
          title={formatRangeWithYear(range)}
          subtitle={
            range.change
              ? t(`planner.shared.change.${range.change}`)
              : t('common.dayCount', { count: countDays(range) })
          }
          badge={range.change ? <QueuedBadge /> : <Badge label={t('planner.shared.busy')} />}
        />
      </Card>
    </DatedRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.edge, paddingBottom: spacing.sm },
  card: { paddingVertical: 0 },
});
