import { screen } from '@testing-library/react-native';

import { advanceTime, pressElement, setAppState } from '../render-app';
import { dropRow, runAccessibilityAction } from '../row-actions';
import { getClockLabels, renderWorldClock, searchForCity } from './clock-actions';

const LONDON_LABEL = 'London, 5:12 PM, Today, 4 hours ahead';
const SYDNEY_LABEL = 'Sydney, 4:12 AM, Tomorrow, 15 hours ahead';

describe('adding', () => {
  it('adds a city from the search', async () => {
    await renderWorldClock([]);
    await searchForCity('kathm');

    await pressElement('Kathmandu');

    expect(getClockLabels()).toEqual(['Kathmandu, 10:57 PM, Today, 9 hours 45 minutes ahead']);
  });

  it('refuses a city that is already saved', async () => {
    const { services } = await renderWorldClock(['Tokyo']);
    await searchForCity('tokyo');

    await pressElement('Added');

    expect(services.dialogs.showAlert).toHaveBeenCalledWith('Tokyo is already in your list');
  });

  it('refuses the device city when the device reports an old zone alias', async () => {
    const { services } = await renderWorldClock([], 'Asia/Calcutta');
    await searchForCity('kolkata');

    await pressElement('Kolkata');

    expect(services.dialogs.showAlert).toHaveBeenCalledWith('Kolkata is already shown as your time');
  });

  it('adds St. Thomas with one press when the device is elsewhere', async () => {
    await renderWorldClock([], 'America/New_York');

    await pressElement('Add St. Thomas');

    expect(getClockLabels()).toEqual(['St. Thomas, 1:12 PM, Today, 1 hour ahead']);
  });

  it('does not offer St. Thomas when it is the device city', async () => {
    await renderWorldClock([]);

    expect(screen.queryByText('Add St. Thomas')).not.toBeOnTheScreen();
  });
});

describe('time', () => {
  it('updates on the minute', async () => {
    await renderWorldClock(['London']);

    await advanceTime(60_000);

    expect(getClockLabels()).toEqual(['London, 5:13 PM, Today, 4 hours ahead']);
  });

  it('applies a DST change that happened in the background', async () => {
    await renderWorldClock(['London']);
    await setAppState('background');
    jest.setSystemTime(Date.parse('2027-03-29T12:00:00Z'));

    await setAppState('active');

    expect(getClockLabels()).toEqual(['London, 1:00 PM, Today, 5 hours ahead']);
  });

  it('applies a device zone change that happened in the background', async () => {
    const { services } = await renderWorldClock(['London']);
    await setAppState('background');
    const { getDeviceLocale } = services.locale;
    getDeviceLocale.mockReturnValue({ ...getDeviceLocale(), timeZone: 'Asia/Tokyo' });

    await setAppState('active');
    await advanceTime(50);

    expect(getClockLabels()).toEqual(['London, 5:12 PM, Yesterday, 9 hours behind']);
  });
});

describe('rows', () => {
  it('keeps a dragged order after a restart', async () => {
    const { restartApp } = await renderWorldClock(['London', 'Sydney']);

    dropRow(1, 0);
    await advanceTime(50);
    await restartApp();
    await pressElement('World clock');

    expect(getClockLabels()).toEqual([SYDNEY_LABEL, LONDON_LABEL]);
  });

  it('restores a deleted city at its index', async () => {
    await renderWorldClock(['London', 'Sydney']);
    await runAccessibilityAction(LONDON_LABEL, 'Delete');

    await pressElement('Undo');

    expect(getClockLabels()).toEqual([LONDON_LABEL, SYDNEY_LABEL]);
  });

  it('shows the regions of two cities with one name', async () => {
    await renderWorldClock(['Portland Oregon', 'Portland Maine']);

    expect(screen.getByText('Maine, United States')).toBeOnTheScreen();
  });
});
