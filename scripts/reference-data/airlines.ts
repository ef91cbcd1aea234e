import { EXCLUDED_CODES, ICAO_CODES, NAMES, SHORT_NAMES } from './airline-overrides';
import { readPackageJson, serializeRows, writeJsonFile } from './json-files';

interface SourceAirline {
  /** A trailing `*` marks a code that IATA may assign to a second airline in another region. */
  iata: string;
  icao: string;
  name: string;
}

const TRADE_NAME_SEPARATOR = /\b(?:d\/b\/a\/?|t\/a|dba)\s+/i;
const LEGAL_PREFIX_PATTERN =
  /^(?:(?:Open |Closed )?Joint Stock (?:Aviation )?Company|Limited Liability Company|[COP]?JSC|LLC|P\.?T\.?|M\/S|OOO|UAB|CA|SC)\s+/;
const LEGAL_SUFFIX_PATTERN = new RegExp(
  '[\\s,]+(?:Inc|Ltd|Ltda|Ltd/Ltee|Limited|L\\.?L\\.?C|Co|Corp|Corporation|Company|Joint|Stock|Liability|Public|' +
    'Private|Pvt|Pty|SOC|P\\.?L\\.?C|[COP]?JSC|GmbH|AG|AB|A[./]?S|ApS|Oyj?|OÜ|OU|S[./]?A|S\\.?A\\.?[SCU]|S\\.?L|' +
    'S\\.L\\.U|S\\.?p\\.?A|S\\.?r\\.?[lo]|C\\.A|N\\.?V|B\\.V|L\\.?P|PT|de C\\.V|Sdn|Bhd|d\\.o\\.o|Kft|SIA|G\\.S\\.C|' +
    'Sp|z\\.o\\.o|hf)\\.?$',
  'i',
);

function getEverydayName(legalName: string): string {
  let name = (legalName.split(TRADE_NAME_SEPARATOR).at(-1) ?? legalName)
    .replace(/\s*\([^)]*\)|[")]/g, '')
    .replace(LEGAL_PREFIX_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
  while (LEGAL_SUFFIX_PATTERN.test(name)) name = name.replace(LEGAL_SUFFIX_PATTERN, '');
  return name;
}

function selectAirline(iata: string, candidates: SourceAirline[]): { icao: string; name: string } {
  const primaryCandidates = candidates.filter((candidate) => !candidate.iata.endsWith('*'));
  const preferredCandidates = primaryCandidates.length > 0 ? primaryCandidates : candidates;
  const icaoCodes = [...new Set(preferredCandidates.map((candidate) => candidate.icao))];
  const icao = ICAO_CODES[iata] ?? (icaoCodes.length === 1 ? icaoCodes[0] : undefined);
  if (!icao) throw new Error(`Unresolved duplicate airline (iata=${iata}, icao=${icaoCodes.join('|')})`);

  const sourceAirline = candidates.find((candidate) => candidate.icao === icao) ?? preferredCandidates[0];
  const name = NAMES[iata] ?? (sourceAirline && getEverydayName(sourceAirline.name));
  if (!name) throw new Error(`Airline has no name (iata=${iata})`);
  return { icao, name };
}

export function generateAirlines(): void {
  const sourceAirlines = readPackageJson<SourceAirline[]>('aircodes/data/airlines.json').filter(
    (airline) => /^[A-Z0-9]{2}\*?$/.test(airline.iata) && /^[A-Z]{3}$/.test(airline.icao),
  );
  const iataCodes = new Set([
    ...sourceAirlines.map(({ iata }) => iata.slice(0, 2)),
    ...Object.keys(ICAO_CODES),
  ]);

  const airlines = [...iataCodes]
    .filter((iata) => !EXCLUDED_CODES.has(iata))
    .sort()
    .map((iata) => {
      const candidates = sourceAirlines.filter((airline) => airline.iata.startsWith(iata));
      return { iata, ...selectAirline(iata, candidates), shortName: SHORT_NAMES[iata] };
    });

  const duplicate = airlines.find(
    (airline) => airline !== airlines.find(({ icao }) => icao === airline.icao),
  );
  if (duplicate) throw new Error(`ICAO code belongs to more than one airline (icao=${duplicate.icao})`);

  writeJsonFile('domain/src/airlines/airlines.json', serializeRows(airlines));
}
