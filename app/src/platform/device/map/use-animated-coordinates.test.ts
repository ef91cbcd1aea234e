import type { Coordinates } from '@airport/domain/geography';
import { act, renderHook } from '@testing-library/react-native';

import { useAnimatedCoordinates } from './use-animated-coordinates';

function getCoordinatesAfter(elapsedMs: number, start: Coordinates, target: Coordinates): Coordinates {
  const { result, rerender } = renderHook(
    (coordinates: Coordinates) => useAnimatedCoordinates(coordinates, 1000),
    {
      initialProps: start,
    },
  );
  rerender(target);
  act(() => jest.advanceTimersByTime(elapsedMs));
  return result.current;
}

beforeEach(() => jest.useFakeTimers());

it('is at the midpoint after half the duration', () => {
  expect(getCoordinatesAfter(500, { lat: 18, lon: -65 }, { lat: 20, lon: -65 }).lat).toBeCloseTo(19, 1);
});

it('ends exactly on the target', () => {
  expect(getCoordinatesAfter(1100, { lat: 18, lon: -65 }, { lat: 20, lon: -66 })).toEqual({
    lat: 20,
    lon: -66,
  });
});

it('crosses the antimeridian by the shorter arc', () => {
  expect(getCoordinatesAfter(500, { lat: 0, lon: 179 }, { lat: 0, lon: -179 }).lon).toBeCloseTo(180, 1);
});
