import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { ModalSheet } from '../components/Sheet';
import { useColors, useScheme } from '../theme';
import { PICKER_TIME_ZONE, formatPickerValue, parsePickerValue } from './pickerValue';

// The iOS picker takes its 24-hour clock, Gregorian calendar and Monday start from a locale only.
const PICKER_LOCALE = 'en_GB';

/** iOS has no picker dialog, so a sheet holds the inline picker and confirms its selection. */
export function IosDateTimePicker({ mode, value, title, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, value));

  const handleConfirm = () => onConfirm(formatPickerValue(mode, selectedDate));

  return (
    <ModalSheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={t('common.done')} onPress={handleConfirm} />
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        timeZoneName={PICKER_TIME_ZONE}
        locale={PICKER_LOCALE}
        themeVariant={scheme === 'light' ? 'light' : 'dark'}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
