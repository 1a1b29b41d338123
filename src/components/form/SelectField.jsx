import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ListGroup } from '../ListGroup';
import { CheckRow } from '../ListRow';
import { ModalSheet } from '../Sheet';
import { PickerField } from './PickerField';

/**
 * Binds the form value `name` to one of `options`, chosen in a sheet.
 *
 * @param {{ options: { value: string | null, label: string, detail?: string }[] }} props
 */
export function SelectField({ name, options, onPick, ...pickerProps }) {
  const { field, fieldState } = useController({ name });
  const [isPicking, setIsPicking] = useState(false);

  const handleSelect = value => {
    setIsPicking(false);
    field.onChange(value);
    onPick?.(value);
  };

  return (
    <>
      <PickerField
        valueText={options.find(option => option.value === field.value)?.label}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
        {...pickerProps}
      />
      {isPicking && (
        <ModalSheet title={pickerProps.label} onClose={() => setIsPicking(false)}>
          <ListGroup>
            {options.map(option => (
              <CheckRow
                key={String(option.value)}
                role="radio"
                title={option.label}
                subtitle={option.detail}
                isChecked={option.value === field.value}
                onPress={() => handleSelect(option.value)}
              />
            ))}
          </ListGroup>
        </ModalSheet>
      )}
    </>
  );
}
