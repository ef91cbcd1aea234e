import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeDevice } from '../fakes/fake-device';
import { HangingMapView } from '../fakes/fake-platform-components';
import { advanceTime, pressElement } from '../render-app';
import { getPlaceLabels, openPlace, renderExplore, searchExplore } from './explore-actions';

describe('the map and the list', () => {
  it('show the places of the selected category', async () => {
    await renderExplore();

    await pressElement('Shopping');

    expect(getPlaceLabels()).toHaveLength(9);
    expect(screen.getByTestId('map-marker-mongoose-junction')).toBeOnTheScreen();
  });

  it('split a cluster when it is pressed', async () => {
    await renderExplore();
    await pressElement('History');

    fireEvent.press(screen.getByTestId('map-marker-cluster-blackbeards-castle'));

    expect(screen.getByTestId('map-marker-bluebeards-castle')).toBeOnTheScreen();
  });

  it('split the clusters when the user zooms in', async () => {
    await renderExplore();
    await pressElement('History');

    fireEvent(screen.getByTestId('map'), 'userGesture');
    fireEvent(screen.getByTestId('map'), 'zoomChange', 17);

    expect(screen.getAllByTestId(/^map-marker-/)).toHaveLength(11);
  });

  it('select the row of a pressed marker', async () => {
    await renderExplore();

    fireEvent.press(screen.getByTestId('map-marker-hull-bay'));

    expect(screen.getByLabelText(/^Hull Bay,/)).toBeSelected();
  });

  it('center on the marker of a row, also after the user moved the map', async () => {
    await renderExplore();
    fireEvent(screen.getByTestId('map'), 'userGesture');

    await pressElement('Show Trunk Bay on the map');

    expect(screen.getByTestId('map').props.camera.center).toEqual({ lat: 18.3527, lon: -64.7685 });
  });

  it('show "Offline" and keep the places', async () => {
    await renderExplore({ device: await createFakeDevice({ isOnline: false }) });

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(getPlaceLabels()).toHaveLength(13);
  });

  it('show "Map unavailable" and keep the markers when the map does not load', async () => {
    await renderExplore({ components: { MapView: HangingMapView } });

    await advanceTime(10_000);

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.getByTestId('map-marker-magens-bay')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('finds a place outside the selected category', async () => {
    await renderExplore();

    await searchExplore(' annaberg ');

    expect(getPlaceLabels()).toEqual(['Annaberg Sugar Plantation, Ruins of a sugar mill, St. John, by boat']);
  });

  it('finds a topic', async () => {
    await renderExplore();
    await searchExplore('tipping');

    await pressElement('Money and tipping');

    expect(screen.getByLabelText('Usual tip: 15 to 20%')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderExplore();

    await searchExplore('ski lift');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('a place', () => {
  it('opens a route to its coordinates in the maps app', async () => {
    const { services } = await renderExplore();
    await openPlace('Magens Bay');

    await pressElement('Directions');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=18.3612,-64.9241',
        android: 'https://www.google.com/maps/dir/?api=1&destination=18.3612%2C-64.9241',
      }),
    );
  });

  it.each([
    ['Trunk Bay', 'You’ll need a ferry'],
    ['Hassel Island', 'You’ll need a boat'],
    ['Hassel Island', 'Show in Maps'],
    ['Main Street', /Monday to Saturday, 9:00 AM to 5:00 PM/],
  ])('%s shows "%s"', async (name, expectedText) => {
    await renderExplore();

    await openPlace(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the taxi calculator with its destination', async () => {
    await renderExplore();
    await openPlace('Magens Bay');

    await pressElement('Taxi from the airport');

    expect(screen.getByLabelText('Total $18. Fares $18, Bags $0, Night $0')).toBeOnTheScreen();
  });
});

it('opens a topic from Island tips', async () => {
  await renderExplore();
  await pressElement(/^(Island tips|Tips)$/);

  await pressElement('Reef-safe sunscreen');

  expect(screen.getByText('Oxybenzone')).toBeOnTheScreen();
});
