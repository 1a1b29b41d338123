import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listWallTimeInstants, resolveWallTime } from '../../domain/forms/wallTime.js';
import { formatOffset } from '../../domain/time.js';
import { spacing } from '../../theme';
import { Chip, ChipRow } from '../Chip';
import { Text } from '../Text';
import { DateField, TimeField } from './DateTimeFields';
import { FieldRow } from './FieldFrame';

/**
 * A date and a time on the clocks of `timeZone`, bound to the form values that
 * domain/forms/wallTime.js describes. A repeated time offers both of its occurrences.
 *
 * @param {object} props
 * @param {{ date?: string, time?: string }} [props.pickerDefault] Where an empty picker opens.
 * @param {(part: 'date' | 'time', previousValue: string) => void} [props.onPick]
 */
export function WallTimeField({ name, timeZone, dateLabel, timeLabel, pickerDefault, onPick }) {
  const { t } = useTranslation();
  const values = useWatch();
  const { field: instantField } = useController({ name: `${name}Instant` });
  const instants = listWallTimeInstants(values, name, timeZone);

  return (
    <View style={styles.container}>
      <FieldRow>
        <DateField
          name={`${name}Date`}
          label={dateLabel}
          dateStyle="weekdayDayMonth"
          pickerDefault={pickerDefault?.date}
          onPick={(date, previousDate) => onPick?.('date', previousDate)}
        />
        <TimeField
          name={`${name}Time`}
          label={timeLabel}
          pickerDefault={pickerDefault?.time}
          onPick={(time, previousTime) => onPick?.('time', previousTime)}
        />
      </FieldRow>
      {instants?.length === 2 && (
        <View role="radiogroup" aria-label={timeLabel}>
          <Text variant="caption" color="textMuted">
            {t('event.wallTime.repeated', { time: values[`${name}Time`] })}
          </Text>
          <ChipRow>
            {instants.map((instant, instantIndex) => (
              <Chip
                key={instant}
                role="radio"
                label={t(instantIndex === 0 ? 'event.wallTime.first' : 'event.wallTime.second', {
                  offset: formatOffset(instant, timeZone),
                })}
                isSelected={instant === resolveWallTime(values, name, timeZone)}
                onPress={() => instantField.onChange(instant)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
