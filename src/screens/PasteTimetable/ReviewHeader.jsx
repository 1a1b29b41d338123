import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { useConfirm } from '../../components/Confirmation';
import { Notice } from '../../components/Notice';
import { SearchInput } from '../../components/SearchInput';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { listDates } from '../../domain/calendarDate.js';
import { formatDate } from '../../domain/dateFormat.js';
import { getRowStatus } from '../../domain/timetableReview.js';
import { spacing } from '../../theme';

/** Asks for the day of the rows that the text gives none. */
export function DayQuestion({ event, review }) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  const handleSelect = async date => {
    const canReset =
      !review.hasCorrections ||
      (await confirm({
        title: t('timetable.review.changeDayTitle'),
        message: t('timetable.review.changeDayMessage'),
        confirmLabel: t('timetable.review.changeDayConfirm', {
          day: formatDate(date, 'weekdayDay'),
        }),
      }));
    if (canReset) {
      review.readText(review.text, date);
    }
  };

  return (
    <View style={styles.group}>
      <Notice
        icon={CalendarDays}
        title={t('timetable.review.whichDay')}
        message={t('timetable.review.whichDayMessage')}
      />
      <ChipRow>
        {listDates(event.startDate, event.endDate).map(date => (
          <Chip
            key={date}
            role="radio"
            label={formatDate(date, 'weekdayDay')}
            isSelected={date === review.defaultDate}
            onPress={() => handleSelect(date)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** The filter, and under it what the rows that pass it amount to. */
export function ReviewFilter({ review, shownRows }) {
  const { t } = useTranslation();
  const tickedRows = shownRows.filter(row => row.isTicked);
  const isAllTicked = tickedRows.length === shownRows.length;
  const countStatus = status => tickedRows.filter(row => getRowStatus(row) === status).length;
  const summary = [
    ['new', countStatus('new')],
    ['changed', countStatus('changed')],
    ['unchanged', countStatus('unchanged')],
    ['leftOut', review.rows.length - tickedRows.length],
  ]
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`timetable.review.summary.${name}`, { count }))
    .join(' · ');
  useAnnouncement(summary);

  return (
    <View>
      <SearchInput
        label={t('timetable.review.filter')}
        value={review.query}
        onChangeText={review.setQuery}
      />
      <View style={styles.summaryRow}>
        <Text variant="caption" color="textMuted" style={styles.summary}>
          {summary}
        </Text>
        <Button
          variant="link"
          label={t(isAllTicked ? 'timetable.review.untickAll' : 'timetable.review.tickAll')}
          isDisabled={shownRows.length === 0}
          onPress={() => review.setRowsTicked(shownRows, !isAllTicked)}
          style={styles.link}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  summaryRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1 },
  link: { paddingHorizontal: 0 },
});
