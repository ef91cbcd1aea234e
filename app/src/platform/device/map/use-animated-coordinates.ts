import type { Coordinates } from '@airport/domain/geography';
import { useEffect, useRef, useState } from 'react';

/** Returns coordinates that move linearly to each new target over `durationMs`. */
export function useAnimatedCoordinates({ lat, lon }: Coordinates, durationMs: number): Coordinates {
  const [coordinates, setCoordinates] = useState({ lat, lon });
  const latestCoordinatesRef = useRef(coordinates);

  useEffect(() => {
    const start = latestCoordinatesRef.current;
    if (start.lat === lat && start.lon === lon) {
      return undefined;
    }
    const startMs = performance.now();
    // Takes the short way across the antimeridian.
    const lonDelta = ((lon - start.lon + 540) % 360) - 180;

    function renderFrame(): void {
      const progress = durationMs > 0 ? (performance.now() - startMs) / durationMs : 1;
      latestCoordinatesRef.current =
        progress < 1
          ? { lat: start.lat + (lat - start.lat) * progress, lon: start.lon + lonDelta * progress }
          : { lat, lon };
      setCoordinates(latestCoordinatesRef.current);
      if (progress < 1) {
        frameId = requestAnimationFrame(renderFrame);
      }
    }

    let frameId = requestAnimationFrame(renderFrame);
    return () => cancelAnimationFrame(frameId);
  }, [lat, lon, durationMs]);

  return durationMs > 0 ? coordinates : { lat, lon };
}
