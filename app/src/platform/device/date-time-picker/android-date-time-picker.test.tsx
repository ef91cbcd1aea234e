import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../../platform-components';
import { AndroidDateTimePicker } from './android-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderPicker(mode: 'date' | 'time', value: string): DateTimePickerProps {
  const props = { mode, value, title: 'Pickup', use24h: true, onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<AndroidDateTimePicker {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

it('shows a time in UTC, so that DST cannot shift it', () => {
  renderPicker('time', '02:30');

  expect(openDialog.mock.lastCall?.[0]).toMatchObject({
    value: new Date('2000-01-01T02:30:00Z'),
    timeZoneName: 'UTC',
    is24Hour: true,
  });
});

it("confirms the date in the device's zone", () => {
  const { onConfirm } = renderPicker('date', '2027-01-10');

  openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date(2027, 2, 14, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-14');
});

it('cancels when the dialog is dismissed', () => {
  const { onCancel } = renderPicker('date', '2027-01-10');

  openDialog.mock.lastCall?.[0].onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when a callback changes', () => {
  const props = renderPicker('date', '2027-01-10');

  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
