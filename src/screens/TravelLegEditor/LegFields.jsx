import Moon from 'lucide-react-native/icons/moon';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ICON_BY_TRAVEL_MODE } from '../../components/entityIcons';
import { ChoiceField } from '../../components/form/ChoiceField';
import { setFormValues } from '../../components/form/setFormValues';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatDuration } from '../../domain/dateFormat.js';
import {
  estimateArrival,
  getAdjustedArrivalDate,
  getDurationMinutes,
  getOvernightArrivalDate,
  MAX_NOTE_LENGTH,
  TRAVEL_MODES,
} from '../../domain/forms/travelLegForm.js';
import { listKnownLocations } from '../../domain/travelSuggestions.js';
import { createStyleHook, spacing } from '../../theme';
import { LegEndFields } from './LegEndFields';

/**
 * The fields of every leg; `children` follow the mode. The ends of `knownLegs` and the venue of
 * `parent` are offered as locations. Empty date pickers open on `date`.
 */
export function LegFields({ knownLegs, parent, date, children }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const values = useWatch();
  const knownLocations = useMemo(() => listKnownLocations(knownLegs), [knownLegs]);
  const destinations = useMemo(
    () =>
      parent?.venueName
        ? [{ text: parent.venueName, timeZone: parent.venueTz }, ...knownLocations]
        : knownLocations,
    [parent, knownLocations],
  );
  const overnightDate = getOvernightArrivalDate(values);
  const modeOptions = TRAVEL_MODES.map(mode => ({
    value: mode,
    label: t(`common.travelMode.${mode}`),
    icon: ICON_BY_TRAVEL_MODE[mode],
  }));

  const adjustArrivalDate = (part, previousDate) => {
    if (part === 'date') {
      setFormValues(form, { arriveDate: getAdjustedArrivalDate(form.getValues(), previousDate) });
    }
  };

  return (
    <>
      <ChoiceField name="mode" label={t('travel.mode')} options={modeOptions} />
      {children}
      <LegEndFields
        end="depart"
        locations={knownLocations}
        pickerDefault={{ date }}
        onPick={adjustArrivalDate}
      />
      <DurationDivider mode={values.mode} minuteCount={getDurationMinutes(values)} />
      <LegEndFields end="arrive" locations={destinations} pickerDefault={estimateArrival(values)} />
      {overnightDate && (
        <Button
          isCompact
          variant="secondary"
          icon={Moon}
          label={t('travel.nextDay')}
          onPress={() => setFormValues(form, { arriveDate: overnightDate })}
        />
      )}
      <TextField
        isOptional
        name="bookingRef"
        label={t('travel.bookingRef')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        isOptional
        multiline
        name="note"
        label={t('travel.note')}
        placeholder={t('travel.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </>
  );
}

/** Separates the two ends, and shows the duration once both have a time. */
function DurationDivider({ mode, minuteCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasDuration = minuteCount !== null && minuteCount >= 0;
  const durationText =
    hasDuration && t('travel.duration', { duration: formatDuration(minuteCount) });
  useAnnouncement(durationText);
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Icon
        source={ICON_BY_TRAVEL_MODE[mode]}
        color={hasDuration ? 'accent' : 'textMuted'}
        size={18}
      />
      {hasDuration && (
        <Text variant="captionStrong" color="accent" style={styles.duration}>
          {durationText}
        </Text>
      )}
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  duration: { flexShrink: 1 },
}));
