import type { GeoJSON } from 'geojson';
import { useEffect, useState } from 'react';

const LAND_URL = '/map/land.json';

export type LandState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; polygons: GeoJSON };

async function fetchLand(): Promise<LandState> {
  try {
    const response = await fetch(LAND_URL);
    return response.ok
      ? { status: 'loaded', polygons: (await response.json()) as GeoJSON }
      : { status: 'failed' };
  } catch {
    return { status: 'failed' };
  }
}

export function useLand(): LandState {
  const [land, setLand] = useState<LandState>({ status: 'loading' });

  useEffect(() => {
    void fetchLand().then(setLand);
  }, []);

  return land;
}
