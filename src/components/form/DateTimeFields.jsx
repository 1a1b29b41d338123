import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { formatDate } from '../../domain/dateFormat.js';
import { getLocalDate } from '../../domain/time.js';
import { useServices } from '../../hooks/useServices';
import { PickerField } from './PickerField';

const DEFAULT_PICKER_TIME = '09:00';
// On a narrower screen, a date in half a row fits on one line only without its icon.
const MIN_ICON_SCREEN_WIDTH = 375;

/**
 * Binds the form value `name`, a `YYYY-MM-DD` string or `''`. While it is empty the picker opens on
 * `pickerDefault`, or today. `dateStyle` is a style of `formatDate`.
 */
export function DateField({ dateStyle = 'full', pickerDefault, ...fieldProps }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { width } = useWindowDimensions();
  return (
    <NativePickerField
      mode="date"
      icon={width >= MIN_ICON_SCREEN_WIDTH ? CalendarDays : null}
      placeholder={t('common.chooseDate')}
      requiredMessage={t('validation.dateRequired')}
      pickerDefault={pickerDefault || getLocalDate(clock.getNow(), clock.getTimeZone())}
      formatValue={date => formatDate(date, dateStyle)}
      {...fieldProps}
    />
  );
}

/** Binds the form value `name`, an `HH:mm` wall time or `''`. */
export function TimeField({ pickerDefault, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <NativePickerField
      mode="time"
      icon={Clock}
      placeholder={t('common.chooseTime')}
      requiredMessage={t('validation.timeRequired')}
      pickerDefault={pickerDefault || DEFAULT_PICKER_TIME}
      formatValue={time => time}
      {...fieldProps}
    />
  );
}

/** `onPick(value, previousValue)` lets the editor adjust the fields that depend on this one. */
function NativePickerField({ name, mode, pickerDefault, formatValue, onPick, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ name });
  const [isPicking, setIsPicking] = useState(false);

  const handleConfirm = value => {
    setIsPicking(false);
    field.onChange(value);
    onPick?.(value, field.value);
  };

  return (
    <>
      <PickerField
        valueText={field.value && formatValue(field.value)}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
        {...pickerProps}
      />
      {isPicking && (
        <DateTimePicker
          mode={mode}
          title={pickerProps.label}
          value={field.value || pickerDefault}
          onConfirm={handleConfirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
