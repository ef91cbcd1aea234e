import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/fake-device';
import { pressElement } from '../render-app';
import { renderTool } from './tool-actions';

const EXPECTED_URLS_BY_LABEL = {
  'Call 911 for any emergency': 'tel:911',
  'Police, call 911': 'tel:911',
  'Fire, call 911': 'tel:911',
  'Ambulance, call 911': 'tel:911',
  'Coast Guard, call (787) 289-2041': 'tel:+17872892041',
  'If 911 doesn’t connect, call (340) 776-9110': 'tel:+13407769110',
  'Poison Help, call (800) 222-1222': 'tel:+18002221222',
};

it('lists exactly the verified numbers, and dials each, while offline', async () => {
  const { services } = await renderTool('Emergency', { device: await createFakeDevice({ isOnline: false }) });
  const urlsByLabel: Record<string, string> = {};

  for (const button of screen.getAllByLabelText(/\bcall [\d(]/i)) {
    const label = String(button.props.accessibilityLabel);
    await pressElement(label);
    urlsByLabel[label] = services.links.openUrl.mock.lastCall[0];
  }

  expect(urlsByLabel).toEqual(EXPECTED_URLS_BY_LABEL);
});

it('shows the number to copy when the device cannot dial', async () => {
  const { services } = await renderTool('Emergency');
  services.links.openUrl.mockRejectedValue(new Error('No handler for scheme "tel"'));

  await pressElement('Poison Help');

  expect(services.dialogs.requestConfirmation.mock.lastCall[0].message).toContain('(800) 222-1222');
  expect(services.sharing.copyText).toHaveBeenCalledWith('(800) 222-1222');
});

it('opens a text message to 911', async () => {
  const { services } = await renderTool('Emergency');

  await pressElement('Can’t talk? Text 911');

  expect(services.links.openUrl).toHaveBeenCalledWith('sms:911');
});

it('has no ad', async () => {
  await renderTool('Emergency');

  expect(screen.queryByTestId('ad-slot')).toBeNull();
});
