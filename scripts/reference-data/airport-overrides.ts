/** Corrections to the airport tables, by IATA code. */

/**
 * No source has passenger counts, so these airports rank first, in this order: St. Thomas, its non-stop
 * destinations, then the main airports of the region and the world.
 */
export const TOP_RANKED_CODES = `
  STT ATL DFW ORD JFK MIA MCO CLT EWR IAH BOS MSP PHL BWI IAD TPA BNA SJU STX SXM SDQ EIS SKB SBH AXA DOM NEV
  LAX DEN LHR DXB HND IST CDG AMS DEL PVG CAN SIN ICN FRA MAD PEK LAS SFO SEA PHX BKK BCN HKG KUL CGK BOM DOH
  FCO YYZ MEX BOG GRU LGW MUC SYD MNL TPE NRT DTW FLL LGA SLC DCA SAN DUB LIS ZRH VIE CPH MAN MEL CUN YVR YUL
  ORY MXP ATH BER OSL ARN BRU LIM SCL PTY EZE GIG JNB CAI AKL KIX MDW HNL AUS PDX DAL STL RDU HOU SJC MSY
  PUJ NAS MBJ KIN AUA BGI ANU POS UVF CUR SJO HAV
`
  .trim()
  .split(/\s+/);

/** The place that a traveler would name, where the sources give a suburb, a capital or a metropolitan area. */
export const CITIES: Record<string, string> = {
  ACA: 'Acapulco',
  ANU: 'Antigua',
  AUA: 'Aruba',
  AXA: 'Anguilla',
  BAH: 'Bahrain',
  BDA: 'Bermuda',
  BDL: 'Hartford',
  BGI: 'Barbados',
  BJV: 'Bodrum',
  BJX: 'León',
  BON: 'Bonaire',
  BSL: 'Basel',
  BTV: 'Burlington',
  BWI: 'Baltimore',
  CGN: 'Cologne',
  CKG: 'Chongqing',
  CPX: 'Culebra',
  CUR: 'Curaçao',
  CVG: 'Cincinnati',
  DCA: 'Washington',
  DCF: 'Dominica',
  DFW: 'Dallas',
  DJJ: 'Jayapura',
  DOM: 'Dominica',
  DXB: 'Dubai',
  EIS: 'Tortola',
  EUX: 'St. Eustatius',
  EWR: 'Newark',
  FLL: 'Fort Lauderdale',
  FOC: 'Fuzhou',
  FRA: 'Frankfurt',
  GCM: 'Grand Cayman',
  GND: 'Grenada',
  GUA: 'Guatemala City',
  HER: 'Heraklion',
  IAD: 'Washington',
  JFK: 'New York',
  LGA: 'New York',
  MNI: 'Montserrat',
  MRU: 'Mauritius',
  MSP: 'Minneapolis',
  NEV: 'Nevis',
  NRR: 'Ceiba',
  PBI: 'West Palm Beach',
  PLS: 'Providenciales',
  POS: 'Port of Spain',
  PVD: 'Providence',
  RDU: 'Raleigh-Durham',
  RUN: 'Réunion',
  SAB: 'Saba',
  SBH: 'St. Barts',
  SFG: 'St. Martin',
  SIG: 'San Juan',
  SJU: 'San Juan',
  SKB: 'St. Kitts',
  SLU: 'St. Lucia',
  SPB: 'St. Thomas',
  SSB: 'St. Croix',
  STT: 'St. Thomas',
  STX: 'St. Croix',
  SVD: 'St. Vincent',
  SXM: 'St. Maarten',
  TFN: 'Tenerife',
  TFS: 'Tenerife',
  UVF: 'St. Lucia',
  VIJ: 'Virgin Gorda',
  VQS: 'Vieques',
};
