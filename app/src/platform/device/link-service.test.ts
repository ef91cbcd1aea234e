import { Linking } from 'react-native';

import { linkService } from './link-service';

it('passes the URL to the system', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await linkService.openUrl('tel:+13405550100');

  expect(openUrl).toHaveBeenCalledWith('tel:+13405550100');
});

it('rejects when no app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));

  await expect(linkService.openUrl('tel:+13405550100')).rejects.toThrow('Unable to open URL');
});

it('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await linkService.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
