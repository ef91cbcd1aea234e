import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import type { MapViewProps } from '../../platform-components';
import { MapLibreMapView } from './maplibre-map-view';

const mockEaseTo = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  function Camera({ ref }: { ref: React.Ref<unknown> }): null {
    useImperativeHandle(ref, () => ({ easeTo: mockEaseTo }));
    return null;
  }
  return { Camera, Map: 'Map', Marker: 'Marker', GeoJSONSource: 'GeoJSONSource', Layer: 'Layer' };
});

function renderMap(overrides: Partial<MapViewProps> = {}): MapViewProps {
  const props: MapViewProps = {
    camera: { center: { lat: 18, lon: -65 }, zoom: 7 },
    cameraTransitionDurationMs: 600,
    insets: { top: 100, bottom: 280 },
    detailLevel: 'minimal',
    colorScheme: 'light',
    markers: [{ id: 'aircraft', coordinates: { lat: 19, lon: -66 }, content: <Text>Aircraft</Text> }],
    lines: [],
    isInteractive: true,
    onLoad: jest.fn(),
    onLoadError: jest.fn(),
    onUserGesture: jest.fn(),
    ...overrides,
  };
  render(<MapLibreMapView {...props} />);
  return props;
}

function emitMapEvent(eventName: string, nativeEvent: object | null = null): void {
  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockEaseTo.mockClear();
});

it.each([
  ['minimal', 'light', 'https://tiles.openfreemap.org/styles/positron'],
  ['detailed', 'light', 'https://tiles.openfreemap.org/styles/liberty'],
  ['minimal', 'dark', 'https://tiles.openfreemap.org/styles/dark'],
] as const)('selects the %s %s style', (detailLevel, colorScheme, expectedUrl) => {
  renderMap({ detailLevel, colorScheme });

  expect(screen.getByTestId('map')).toHaveProp('mapStyle', expectedUrl);
});

it('positions the attribution above the bottom inset', () => {
  renderMap();

  expect(screen.getByTestId('map')).toHaveProp('attributionPosition', { bottom: 288, right: 8 });
});

it('centers the camera inside the insets, longitude first', () => {
  renderMap();

  emitMapEvent('didFinishLoadingStyle');

  expect(mockEaseTo.mock.calls).toEqual([
    [{ center: [-65, 18], zoom: 7, padding: { top: 100, bottom: 280 }, duration: 600 }],
  ]);
});

it('moves back to an unchanged camera that follows null', () => {
  const props = renderMap();
  emitMapEvent('didFinishLoadingStyle');

  screen.rerender(<MapLibreMapView {...props} camera={null} />);
  screen.rerender(<MapLibreMapView {...props} />);

  expect(mockEaseTo).toHaveBeenCalledTimes(2);
});

it('calls onLoad when the basemap has loaded', () => {
  const { onLoad } = renderMap();

  emitMapEvent('didFinishLoadingMap');

  expect(onLoad).toHaveBeenCalledTimes(1);
});

it('keeps the markers on a local style after a failure', () => {
  renderMap();

  emitMapEvent('didFailLoadingMap');

  expect(screen.getByTestId('map')).toHaveProp('mapStyle', expect.objectContaining({ sources: {} }));
  expect(screen.getByText('Aircraft')).toBeOnTheScreen();
});

it('does not call onLoad for the local style', () => {
  const { onLoad } = renderMap();

  emitMapEvent('didFailLoadingMap');
  emitMapEvent('didFinishLoadingMap');

  expect(onLoad).not.toHaveBeenCalled();
});

it('calls onLoadError after the 20 s load timeout', () => {
  const { onLoadError } = renderMap();

  act(() => jest.advanceTimersByTime(20_000));

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

it('calls onZoomChange when a camera movement ends', () => {
  const { onZoomChange } = renderMap({ onZoomChange: jest.fn() });

  emitMapEvent('regionDidChange', { zoom: 14 });

  expect(onZoomChange).toHaveBeenCalledWith(14);
});

it('calls onUserGesture when the user pans', () => {
  const { onUserGesture } = renderMap();

  emitMapEvent('regionWillChange', { userInteraction: true, animated: false });

  expect(onUserGesture).toHaveBeenCalledTimes(1);
});

it("does not call onUserGesture for the app's own camera animation", () => {
  const { onUserGesture } = renderMap();

  emitMapEvent('regionWillChange', { userInteraction: Platform.OS === 'android', animated: true });

  expect(onUserGesture).not.toHaveBeenCalled();
});
