import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { TimeZonePicker } from '../../components/form/TimeZonePicker';
import { getUtcNoon } from '../../domain/calendarDate.js';
import { resolveWallTime } from '../../domain/forms/wallTime.js';
import { formatOffset, getZoneCity } from '../../domain/time.js';
import { suggestTimeZone } from '../../domain/travelSuggestions.js';
import { useToday } from '../../hooks/useToday';

/** Shows and changes the zone of one `end`, and offers the zone that `locationText` implies. */
export function TimeZoneChips({ end, values, locations, locationText }) {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController({ name: `${end}Tz` });
  const [isPicking, setIsPicking] = useState(false);
  const timeZone = field.value;
  const instant =
    resolveWallTime(values, end, timeZone) ?? getUtcNoon(values[`${end}Date`] || today);
  const suggestedZone = useMemo(
    () => suggestTimeZone(locationText, { locations, timeZone, instant }),
    [locationText, locations, timeZone, instant],
  );
  const label = t(`travel.${end}.timeZone`);
  const value = t('weekend.leg.zone', {
    city: getZoneCity(timeZone),
    offset: formatOffset(instant, timeZone),
  });

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPicking(true);
  };

  const handleSelect = pickedZone => {
    setIsPicking(false);
    field.onChange(pickedZone);
  };

  return (
    <View style={styles.row}>
      <Chip
        icon={Globe}
        label={value}
        aria-label={t('common.fieldValue', { label, value })}
        onPress={openPicker}
      />
      {suggestedZone && (
        <Button
          variant="link"
          label={t('travel.useTimeZone', { city: getZoneCity(suggestedZone) })}
          onPress={() => field.onChange(suggestedZone)}
        />
      )}
      {isPicking && (
        <TimeZonePicker
          title={label}
          value={timeZone}
          instant={instant}
          onSelect={handleSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
