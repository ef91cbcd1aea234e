import { createFakeDevice } from '../fakes/fake-device';
import { getPlaceLabels, renderExplore } from '../guide/explore-actions';
import { advanceTime, pressElement } from '../render-app';

it('check 9, location denied: places are listed without distances', async () => {
  const device = await createFakeDevice();
  const { location } = device.services;
  location.requestPermission.mockImplementation(async () => {
    location.getPermission.mockResolvedValue('denied');
    return false;
  });
  await renderExplore({ device });

  await pressElement('Use location');
  await advanceTime(50);

  expect(getPlaceLabels()).toHaveLength(13);
  expect(getPlaceLabels().filter((label) => /\d (mi|km)$/.test(label))).toEqual([]);
  expect(location.getCoordinates).not.toHaveBeenCalled();
});
