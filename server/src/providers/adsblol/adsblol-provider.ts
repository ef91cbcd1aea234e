import type { Position } from '@airport/domain/flights';
import { coordinatesSchema } from '@airport/domain/geography';
import { SECOND_MS } from '@airport/domain/time';
import { z } from 'zod';

import { METERS_PER_SECOND_PER_KNOT } from '../knots';
import { optionalField } from '../optional-field';
import { type AdapterOptions, createProviderClient } from '../provider-client';
import type { PositionProvider } from '../provider-types';

const PROVIDER_NAME = 'adsblol';
const METERS_PER_FOOT = 0.3048;
/** The `dbFlags` bits for PIA (4) and LADD (8): the owner has opted out of public tracking. */
const PRIVACY_FLAGS = 4 | 8;

const numberSchema = optionalField(z.number());
const fixSchema = coordinatesSchema.extend({ seen_pos: z.number().nonnegative() });

const aircraftSchema = z.looseObject({
  hex: z.string(),
  flight: optionalField(z.string().trim().toUpperCase()),
  lastPosition: optionalField(fixSchema),
  alt_baro: optionalField(z.union([z.number(), z.literal('ground')])),
  gs: numberSchema,
  track: numberSchema,
  true_heading: numberSchema,
  calc_track: numberSchema,
  dbFlags: z.number().nullish(),
});

const responseSchema = z.object({ ac: z.array(z.unknown()), now: z.number() });

type Aircraft = z.infer<typeof aircraftSchema>;

function removeLeadingZeros(callsign: string): string {
  return callsign.replace(/^([A-Z]{3})0+(?=\d)/, '$1');
}

/** Some airlines pad numbers under 100 to three digits: AF 7 transmits AFR007. */
function getCallsignVariants(callsign: string): string[] {
  const [, prefix, digits] = /^([A-Z]{3})(\d{1,2})$/.exec(removeLeadingZeros(callsign)) ?? [];
  return digits ? [callsign, `${prefix}${digits}`, `${prefix}${digits.padStart(3, '0')}`] : [callsign];
}

/** Pressure altitude can be negative near sea level. */
function getAltitudeM({ alt_baro: altitudeFeet }: Aircraft): number | undefined {
  if (altitudeFeet === undefined) return undefined;
  return altitudeFeet === 'ground' ? 0 : Math.max(0, Math.round(altitudeFeet * METERS_PER_FOOT));
}

function convertToPosition(
  aircraft: Aircraft,
  callsign: string,
  responseTimeMs: number,
): Position | undefined {
  const fix = fixSchema.safeParse(aircraft).data ?? aircraft.lastPosition;
  if (!fix || ((aircraft.dbFlags ?? 0) & PRIVACY_FLAGS) !== 0) return undefined;
  return {
    callsign,
    lat: fix.lat,
    lon: fix.lon,
    altitudeM: getAltitudeM(aircraft),
    speedMs: aircraft.gs === undefined ? undefined : Math.round(aircraft.gs * METERS_PER_SECOND_PER_KNOT),
    headingDeg: aircraft.track ?? aircraft.true_heading ?? aircraft.calc_track,
    time: Math.round(responseTimeMs - fix.seen_pos * SECOND_MS),
  };
}

export function createAdsbLolProvider(options: AdapterOptions & { apiKey?: string }): PositionProvider {
  const client = createProviderClient(
    PROVIDER_NAME,
    options,
    options.apiKey ? { 'x-api-key': options.apiKey } : {},
  );

  return {
    name: PROVIDER_NAME,
    dailyQuota: options.dailyQuota,

    async fetchPositions(callsigns) {
      const variants = [...new Set(callsigns.flatMap(getCallsignVariants))];
      const response = await client.requestJson({
        path: `/v2/callsign/${variants.map(encodeURIComponent).join(',')}`,
        schema: responseSchema,
      });
      const aircraftRows = client.parseRows(response.ac, aircraftSchema);

      return callsigns.flatMap((callsign) => {
        const positions = aircraftRows
          .filter(({ flight = '' }) => removeLeadingZeros(flight) === removeLeadingZeros(callsign))
          .flatMap((aircraft) => convertToPosition(aircraft, callsign, response.now) ?? []);
        return positions.sort((first, second) => second.time - first.time).slice(0, 1);
      });
    },
  };
}
