import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';

import { writeJsonFile } from './json-files';

const START_YEAR = 2020;
const END_YEAR = 2040;

export function generateTimeZones(): void {
  // Every alias is passed as a zone. Passing the original links yields links to links, which moment does not resolve.
  const zones = moment.tz.names().map((name) => ({ ...(moment.tz.zone(name) as moment.MomentZone), name }));
  const bundle = { version: moment.tz.dataVersion, zones, links: [], countries: [] };
  const packedBundle = moment.tz.filterLinkPack(bundle, START_YEAR, END_YEAR);
  writeJsonFile('domain/src/time/time-zones.json', JSON.stringify(packedBundle));
}
