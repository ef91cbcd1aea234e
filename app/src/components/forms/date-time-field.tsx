import { convertToLocalDate, formatClockTime, formatDate } from '@airport/domain/time';
import { type ReactElement, useState } from 'react';

import { useSettings } from '../../database/use-settings';
import { useNowMs } from '../../hooks/use-now-ms';
import { usePlatformComponents } from '../../platform/platform-context';
import { useDeviceLocale } from '../../platform/use-device-locale';
import { PickerField } from './picker-field';

interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`; empty when nothing is chosen. */
  value: string;
  /** Where the picker opens while `value` is empty. Defaults to today, or noon. */
  initialValue?: string;
  minimumDate?: string;
  placeholder?: string;
  hasError?: boolean;
  onChange: (value: string) => void;
}

export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const {
    mode,
    label,
    value,
    initialValue,
    minimumDate,
    placeholder = `Choose ${mode}`,
    hasError,
    onChange,
  } = props;
  const { DateTimePicker } = usePlatformComponents();
  const { use24h } = useSettings();
  const todayDate = convertToLocalDate(useNowMs(), useDeviceLocale().timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatValue(): string {
    if (mode === 'time') return formatClockTime(`${todayDate}T${value}`, use24h);
    return formatDate(
      value,
      value.slice(0, 4) === todayDate.slice(0, 4) ? 'weekdayMonthDay' : 'monthDayYear',
    );
  }

  function confirmValue(newValue: string): void {
    setIsPickerOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={value ? formatValue() : undefined}
        placeholder={placeholder}
        hasError={hasError}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value || initialValue || (mode === 'date' ? todayDate : '12:00')}
          minimumDate={minimumDate}
          use24h={use24h}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
