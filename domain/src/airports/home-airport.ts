export const HOME_AIRPORT = {
  code: 'STT',
  icao: 'TIST',
  name: 'Cyril E. King Airport',
  city: 'St. Thomas',
  region: 'USVI',
  lat: 18.337306,
  lon: -64.973333,
  tz: 'America/St_Thomas',
} as const;
