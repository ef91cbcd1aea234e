import { parseBackup, readBackup } from '../../src/features/settings/backup-file';
import backupV1 from './backup-v1.json';

const { format: _format, version: _version, exportedAt, ...tables } = backupV1;
/** The fixture has no `rotation`, which is read as null. */
const data = { ...tables, flightSegments: tables.flightSegments.map((row) => ({ ...row, rotation: null })) };
const BACKUP_TEXT = JSON.stringify(backupV1, null, 2);

function serializeChangedBackup(changes: object) {
  return JSON.stringify({ ...backupV1, ...changes });
}

function createRowCopies(row: object | undefined, rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => ({ ...row, id: `copy-${index}` }));
}

it.each([
  ['a version 1 file', BACKUP_TEXT],
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
])('reads %s', (_title, text) => {
  expect(parseBackup(text)).toEqual({ isValid: true, exportedAt, data });
});

it.each([
  ['an empty file', ' \n', 'The file is empty'],
  ['other JSON', '{"version":1,"trips":[]}', 'isn’t a backup from this app'],
  ['an image', '\ufffdPNG\0', 'isn’t a backup from this app'],
  ['UTF-16', [...BACKUP_TEXT].join('\0'), 'another text encoding'],
  ['Windows-1252', BACKUP_TEXT.replace('ã', '\ufffd'), 'another text encoding'],
  ['a truncated file', BACKUP_TEXT.slice(0, 500), 'it’s cut off'],
])('rejects %s', (_title, text, expectedCause) => {
  expect(parseBackup(text)).toEqual({ isValid: false, message: expect.stringContaining(expectedCause) });
});

it.each([
  ['from a newer version of the app', { version: 2, trips: 'changed' }],
  ['“hotelStays” is missing or not valid', { hotelStays: undefined }],
  ['“settings.use24h” is missing or not valid', { settings: { use24h: 'yes' } }],
  ['“endDate” of trip number 1', { trips: [{ ...data.trips[0], endDate: '2027-05-31' }] }],
  [
    '“checkInUrl” of flight number 1',
    { flightSegments: [{ ...data.flightSegments[0], checkInUrl: 'javascript:1' }] },
  ],
  ['“tz” of city number 1', { clockCities: [{ ...data.clockCities[0], tz: 'Mars/Base' }] }],
  [
    '“startDate” of trip number 1 isn’t in ISO 8601',
    { trips: [{ ...data.trips[0], startDate: '01/06/2027' }] },
  ],
  ['trip number 2 appears twice', { trips: [...data.trips, ...data.trips] }],
  ['flight number 1 belongs to a trip that isn’t in it', { trips: [] }],
  ['packing item number 1 belongs to a list that isn’t in it', { packingLists: [] }],
  ['number 301 is over the limit of 300 items', { packingItems: createRowCopies(data.packingItems[0], 301) }],
  ['number 21 is over the limit of 20 cities', { clockCities: createRowCopies(data.clockCities[0], 21) }],
])('rejects with the cause: %s', (expectedCause, changes) => {
  const result = parseBackup(serializeChangedBackup(changes));

  expect(result).toEqual({ isValid: false, message: expect.stringContaining(expectedCause) });
});

it('accepts 300 items in a list and 20 cities', () => {
  const packingItems = createRowCopies(data.packingItems[0], 300);
  const clockCities = createRowCopies(data.clockCities[0], 20);

  expect(parseBackup(serializeChangedBackup({ packingItems, clockCities })).isValid).toBe(true);
});

it('rejects a file over 10 MB without reading it', async () => {
  const readText = jest.fn();

  const result = await readBackup({ sizeBytes: 10 * 1024 * 1024 + 1, readText });

  expect(result).toEqual({ isValid: false, message: expect.stringContaining('larger than 10 MB') });
  expect(readText).not.toHaveBeenCalled();
});
