import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { setFormValues } from '../../components/form/setFormValues';
import { TextField } from '../../components/form/TextField';
import { WallTimeField } from '../../components/form/WallTimeField';
import { suggestLocations } from '../../domain/travelSuggestions.js';
import { spacing } from '../../theme';
import { TimeZoneChips } from './TimeZoneChips';

/** One end of a leg: where, when, and on which clocks. `end` is `depart` or `arrive`. */
export function LegEndFields({ end, locations, pickerDefault, onPick }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const values = useWatch();
  const [textName, otherTextName] =
    end === 'depart' ? ['fromText', 'toText'] : ['toText', 'fromText'];
  const timeZoneName = `${end}Tz`;
  const suggestions = suggestLocations(locations, {
    query: values[textName],
    otherEndText: values[otherTextName],
  });

  return (
    <View style={styles.end}>
      <View style={suggestions.length === 0 && styles.withoutSuggestions}>
        <TextField
          name={textName}
          label={t(`travel.${end}.location`)}
          placeholder={t(`travel.placeholder.${values.mode}`)}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {suggestions.length > 0 && (
          <ChipRow>
            {suggestions.map(({ text, timeZone }) => (
              <Chip
                key={text}
                label={text}
                aria-label={`${t(`travel.${end}.location`)} ${text}`}
                onPress={() => setFormValues(form, { [textName]: text, [timeZoneName]: timeZone })}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <WallTimeField
        name={end}
        timeZone={values[timeZoneName]}
        dateLabel={t(`travel.${end}.date`)}
        timeLabel={t(`travel.${end}.time`)}
        pickerDefault={pickerDefault}
        onPick={onPick}
      />
      <TimeZoneChips
        end={end}
        values={values}
        locations={locations}
        locationText={values[textName]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  end: { gap: spacing.xs },
  withoutSuggestions: { paddingBottom: spacing.sm },
});
