type Fields = Record<string, unknown>;

interface RowOverrides extends Fields {
  departure?: Fields;
  arrival?: Fields;
}

const MIAMI = { iata: 'MIA', name: 'Miami Intl', timeZone: 'America/New_York' };

/** Returns a feed time for `HH:mm` UTC on 2027-01-10. */
export function buildTime(utcTime: string): Fields {
  return { utc: `2027-01-10 ${utcTime}Z`, local: `2027-01-10 ${utcTime}+00:00` };
}

function buildRow(departure: Fields, arrival: Fields, overrides: RowOverrides): Fields {
  return {
    number: 'AA 778',
    status: 'Expected',
    codeshareStatus: 'IsOperator',
    isCargo: false,
    airline: { name: 'American', iata: 'AA' },
    ...overrides,
    departure: { quality: ['Basic'], ...departure, ...overrides.departure },
    arrival: { quality: ['Basic'], ...arrival, ...overrides.arrival },
  };
}

/** AA 778, leaving Miami at 15:00 UTC and due at 17:40. */
export function buildArrivalRow(overrides: RowOverrides = {}): Fields {
  return buildRow(
    { airport: MIAMI, scheduledTime: buildTime('15:00') },
    { scheduledTime: buildTime('17:40') },
    overrides,
  );
}

/** AA 778, leaving at 16:30 UTC and due in Miami at 19:40. */
export function buildDepartureRow(overrides: RowOverrides = {}): Fields {
  return buildRow(
    { scheduledTime: buildTime('16:30') },
    { airport: MIAMI, scheduledTime: buildTime('19:40') },
    overrides,
  );
}

/** AA 778 from Miami to Boston, as the lookup endpoint returns it. */
export function buildLegRow(overrides: RowOverrides = {}): Fields {
  return buildArrivalRow({ ...overrides, arrival: { airport: { iata: 'BOS' }, ...overrides.arrival } });
}
