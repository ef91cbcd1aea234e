/**
 * The system pickers exchange instants, and the app wall-clock strings. A date is noon in the device's zone,
 * which no DST transition skips. A time is shown in UTC, in which every time exists.
 */
import type { DateTimePickerProps } from '../../platform-components';

type PickerMode = DateTimePickerProps['mode'];

interface NativePickerOptions {
  mode: PickerMode;
  value: Date;
  minimumDate?: Date;
  timeZoneName?: string;
}

export function getNativePickerOptions(
  mode: PickerMode,
  value: string,
  minimumDate?: string,
): NativePickerOptions {
  if (mode === 'time') {
    return { mode, value: new Date(`2000-01-01T${value}:00Z`), timeZoneName: 'UTC' };
  }
  return {
    mode,
    value: new Date(`${value}T12:00:00`),
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined,
  };
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  if (mode === 'time') {
    return date.toISOString().slice(11, 16);
  }
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}
