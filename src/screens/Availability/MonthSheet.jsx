import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModalSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { addMonths, getMonth, getMonthRange, getOverlap } from '../../domain/calendarDate.js';
import { formatDate } from '../../domain/dateFormat.js';
import { createStyleHook, radii, spacing, useIsLargeText } from '../../theme';

const MONTHS_PER_YEAR = 12;

/** The months of `range`, which covers two whole years, each with its number of `events`. */
export function MonthSheet({ range, events, selectedDate, onSelect, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const years = [range.startDate, range.endDate].map(date => date.slice(0, 4));

  const renderMonth = month => {
    const monthRange = getMonthRange(month);
    const count = events.filter(event => getOverlap(event, monthRange)).length;
    const isSelected = month === getMonth(selectedDate);
    return (
      <Touchable
        key={month}
        accessibilityHint={formatDate(month, 'monthYear')}
        onPress={() => onSelect(monthRange.startDate)}
        style={[styles.month, isLargeText && styles.wideMonth, isSelected && styles.selected]}
      >
        <Text variant="rowTitle" color={isSelected ? 'textInverse' : 'text'}>
          {formatDate(month, 'shortMonth')}
        </Text>
        {count > 0 && (
          <Text variant="badge" color={isSelected ? 'textInverse' : 'textMuted'}>
            {t('teams.eventCount', { count })}
          </Text>
        )}
      </Touchable>
    );
  };

  return (
    <ModalSheet title={t('availability.monthTitle')} onClose={onClose}>
      {years.map(year => (
        <View key={year} style={styles.year}>
          <Text role="heading" variant="label" color="textMuted">
            {year}
          </Text>
          <View style={styles.months}>
            {Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
              renderMonth(addMonths(`${year}-01`, monthIndex)),
            )}
          </View>
        </View>
      ))}
    </ModalSheet>
  );
}

const useStyles = createStyleHook(colors => ({
  year: { gap: spacing.sm },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  month: {
    flexGrow: 1,
    flexBasis: '22%',
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  wideMonth: { flexBasis: '30%' },
  selected: { backgroundColor: colors.text },
}));
