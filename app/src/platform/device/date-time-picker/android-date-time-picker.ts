import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../platform-components';
import { formatPickerValue, getNativePickerOptions } from './picker-value';

/** Uses the imperative API, because the library's component resets the dialog whenever a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, use24h } = props;
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(formatPickerValue(mode, date)));
  const cancelPicker = useEffectEvent(() => props.onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getNativePickerOptions(mode, value, minimumDate),
      is24Hour: use24h,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, minimumDate, use24h]);

  return null;
}
