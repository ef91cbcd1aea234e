import moment from 'moment-timezone';

/** Includes old names. */
export const ALL_ZONES = moment.tz.names();

/** The zones of tzdb's zone.tab and zone1970.tab, which are the current names. */
export const CURRENT_ZONES = [
  ...new Set(moment.tz.countries().flatMap((countryCode) => moment.tz.zonesForCountry(countryCode))),
].sort();

/** CLDR gives a zone and its old names one id. Unlike tzdb's links, it keeps St. Thomas apart from Puerto Rico. */
function getCldrId(timeZone: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    // The zone is newer than Node's ICU data.
    return undefined;
  }
}

const currentZonesByCldrId = new Map(CURRENT_ZONES.map((zone) => [getCldrId(zone) ?? zone, zone]));

/** Returns "Asia/Kolkata" for "Asia/Calcutta", and undefined for a zone that has no location, such as "UTC". */
export function findCurrentZone(timeZone: string): string | undefined {
  if (CURRENT_ZONES.includes(timeZone)) return timeZone;
  return currentZonesByCldrId.get(getCldrId(timeZone) ?? timeZone);
}

export function findZoneCountryCode(timeZone: string): string | undefined {
  return moment.tz.zone(timeZone)?.countries()[0];
}

/** Returns "New York" for "America/New_York". */
export function getZoneLocationName(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}
