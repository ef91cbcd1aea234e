import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../../platform-components';
import { IosDateTimePicker } from './ios-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

function renderPicker(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  const props: DateTimePickerProps = {
    mode: 'time',
    value: '09:00',
    title: 'Pickup',
    use24h: false,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<IosDateTimePicker {...props} />);
  return props;
}

it('confirms the changed time on Done', () => {
  const { onConfirm } = renderPicker();

  fireEvent(screen.getByTestId('date-time-input'), 'valueChange', {}, new Date('2000-01-01T17:45:00Z'));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('17:45');
});

it('confirms minimumDate when the initial date precedes it', () => {
  const { onConfirm } = renderPicker({ mode: 'date', value: '2027-01-05', minimumDate: '2027-01-10' });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-10');
});

it('cancels on Cancel', () => {
  const { onCancel } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
