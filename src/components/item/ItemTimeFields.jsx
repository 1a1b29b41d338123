import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isDateInRange } from '../../domain/calendarDate.js';
import { formatDateRange, formatDuration } from '../../domain/dateFormat.js';
import {
  getDurationMinutes,
  getEndDateForTime,
  getEndValues,
} from '../../domain/forms/itemDefaults.js';
import { getWallTimeValues } from '../../domain/forms/wallTime.js';
import { spacing } from '../../theme';
import { Chip, ChipRow } from '../Chip';
import { setFormValues } from '../form/setFormValues';
import { WallTimeField } from '../form/WallTimeField';
import { Text } from '../Text';

const DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480, 720, 1440];

/** The start of an item and, except for a meal, its end. Moving the start keeps the length. */
export function ItemTimeFields({ entity, event, timeZone }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const values = useWatch();
  const hasEnd = values.endTime !== '';
  const durationMinutes = getDurationMinutes(values, timeZone);

  const setDuration = minuteCount =>
    setFormValues(form, getEndValues(form.getValues(), minuteCount, timeZone));

  const handleStartPick = () => {
    // `durationMinutes` is from the render before the pick.
    if (durationMinutes > 0) {
      setDuration(durationMinutes);
    }
  };

  const handleEndPick = (part, previousValue) => {
    if (part === 'time') {
      setFormValues(form, {
        endDate: getEndDateForTime(form.getValues(), previousValue, timeZone),
      });
    }
  };

  return (
    <>
      <View style={styles.group}>
        <WallTimeField
          name="start"
          timeZone={timeZone}
          dateLabel={t(entity === 'meal' ? 'event.item.date' : 'common.startDate')}
          timeLabel={t(entity === 'meal' ? 'event.item.time' : 'event.item.startTime')}
          onPick={handleStartPick}
        />
        {!isDateInRange(values.startDate, event) && (
          <Text variant="captionStrong" color="warning">
            {t('event.item.outsideEvent', { dates: formatDateRange(event) })}
          </Text>
        )}
      </View>
      {entity !== 'meal' && (
        <View style={styles.group}>
          {hasEnd && (
            <WallTimeField
              name="end"
              timeZone={timeZone}
              dateLabel={t('common.endDate')}
              timeLabel={t('event.item.endTime')}
              onPick={handleEndPick}
            />
          )}
          <View role="radiogroup" aria-label={t('event.item.duration')}>
            <ChipRow>
              {entity === 'scheduleItem' && (
                <Chip
                  role="radio"
                  label={t('event.item.noEnd')}
                  isSelected={!hasEnd}
                  onPress={() => setFormValues(form, getWallTimeValues('end', null, timeZone))}
                />
              )}
              {DURATIONS_MINUTES.map(minuteCount => (
                <Chip
                  key={minuteCount}
                  role="radio"
                  label={formatDuration(minuteCount)}
                  isSelected={minuteCount === durationMinutes}
                  onPress={() => setDuration(minuteCount)}
                />
              ))}
            </ChipRow>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
});
