import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupByJobTitle } from '../../domain/eventCrew.js';
import { spacing } from '../../theme';
import { Chip, ChipRow } from '../Chip';
import { setFormValues } from '../form/setFormValues';
import { TextField } from '../form/TextField';

const MAX_SUGGESTION_COUNT = 10;

/** Binds the form value `jobTitle`, and offers the team's titles before the usual ones. */
export function JobTitleField({ memberships }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const usualTitles = t('workspace.member.usualJobTitles', { returnObjects: true });
  const suggestions = groupByJobTitle([
    ...memberships,
    ...usualTitles.map(jobTitle => ({ jobTitle })),
  ]).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.field}>
      <TextField
        isOptional
        name="jobTitle"
        label={t('workspace.member.jobTitle')}
        returnKeyType="done"
      />
      <ChipRow>
        {suggestions.map(({ label }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => setFormValues(form, { jobTitle: label })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
