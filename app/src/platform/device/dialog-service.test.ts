import { Alert } from 'react-native';

import { dialogService } from './dialog-service';

const alert = jest.spyOn(Alert, 'alert').mockImplementation();

function openConfirmation() {
  const result = dialogService.requestConfirmation({
    title: 'Delete trip?',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  const [, , buttons = [], options] = alert.mock.lastCall ?? [];
  return { result, buttons, options };
}

it('shows Cancel before a destructive confirm button', () => {
  expect(openConfirmation().buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Delete', style: 'destructive' },
  ]);
});

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press on %s to %s', async (label, expectedResult) => {
  const { result, buttons } = openConfirmation();

  buttons.find(({ text }) => text === label)?.onPress?.();

  expect(await result).toBe(expectedResult);
});

it('resolves to false when the dialog is dismissed', async () => {
  const { result, options } = openConfirmation();

  options?.onDismiss?.();

  expect(await result).toBe(false);
});

it('shows an alert with its title and message', () => {
  dialogService.showAlert('Backup restored', '2 trips');

  expect(alert).toHaveBeenLastCalledWith('Backup restored', '2 trips');
});
