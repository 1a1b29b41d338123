import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getUtcNoon } from '../../domain/calendarDate.js';
import { formatOffset, getZoneCity } from '../../domain/time.js';
import { useServices } from '../../hooks/useServices';
import { PickerField } from './PickerField';
import { TimeZonePicker } from './TimeZonePicker';

/** Binds the form value `name`, an IANA zone or `''`. Offsets are those on `date`, or today's. */
export function TimeZoneField({ name, date, ...pickerProps }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { field, fieldState } = useController({ name });
  const [isPicking, setIsPicking] = useState(false);
  const instant = date ? getUtcNoon(date) : clock.getNow();
  const valueText =
    field.value &&
    t('common.timeZone.value', {
      city: getZoneCity(field.value),
      offset: formatOffset(instant, field.value),
    });

  const handleSelect = timeZone => {
    setIsPicking(false);
    field.onChange(timeZone);
  };

  return (
    <>
      <PickerField
        icon={Globe}
        valueText={valueText}
        placeholder={t('common.timeZone.choose')}
        requiredMessage={t('validation.timeZoneRequired')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
        {...pickerProps}
      />
      {isPicking && (
        <TimeZonePicker
          title={pickerProps.label}
          value={field.value}
          instant={instant}
          onSelect={handleSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
