import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';

import { PICKER_TIME_ZONE, formatPickerValue, parsePickerValue } from './pickerValue';

const MONDAY = 1;

/** Shows the system's date or time dialog while mounted. The dialogs have no title. */
export function AndroidDateTimePicker({ mode, value, onConfirm, onCancel }) {
  // Opening the dialog again resets the user's selection, so new props must not reopen it.
  const [initialValue] = useState(value);
  const handlersRef = useRef(null);
  useEffect(() => {
    handlersRef.current = { onConfirm, onCancel };
  });

  useEffect(() => {
    let isOpen = true;
    // dismiss() also triggers onDismiss, which is then not the user's cancellation.
    const handleCancel = () => isOpen && handlersRef.current.onCancel();

    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, initialValue),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handlersRef.current.onConfirm(formatPickerValue(mode, date)),
      onDismiss: handleCancel,
      onError: handleCancel,
    });

    return () => {
      isOpen = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialValue]);

  return null;
}
