import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { normalizeSearchText } from '../../domain/text.js';
import { Chip, ChipRow } from '../Chip';
import { setFormValues } from '../form/setFormValues';
import { TextField } from '../form/TextField';

const MAX_SUGGESTION_COUNT = 10;

/** A `TextField` with a chip for each of `suggestions` that completes what has been typed. */
export function SuggestingTextField({ name, suggestions, ...fieldProps }) {
  const form = useFormContext();
  const value = useWatch({ name });
  const searchText = normalizeSearchText(value);
  const completions = [...new Set(suggestions)]
    .filter(text => text !== '' && text !== value && normalizeSearchText(text).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View>
      <TextField name={name} {...fieldProps} />
      {completions.length > 0 && (
        <ChipRow>
          {completions.map(text => (
            <Chip key={text} label={text} onPress={() => setFormValues(form, { [name]: text })} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
