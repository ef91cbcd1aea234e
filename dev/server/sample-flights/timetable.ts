/** Flight numbers and routes at St. Thomas follow real ones. Times, gates and registrations are invented. */

export interface SampleDetails {
  model: string;
  registration?: string;
  gate?: string;
  codeshares?: string[];
  /** Negative when early. */
  delayMinutes?: number;
  disruption?: 'cancelled' | 'possiblyCancelled' | 'diverted';
  hasNoLiveData?: boolean;
  hasNoPosition?: boolean;
}

/** `offsetMinutes` is the scheduled time at St. Thomas, relative to the server's start. It repeats daily. */
export type HomeRow = [
  flightNumber: string,
  otherCode: string,
  offsetMinutes: number,
  details: SampleDetails,
];

/** `departureTime` is local to the origin. */
type ElsewhereRow = [
  flightNumber: string,
  originCode: string,
  destinationCode: string,
  departureTime: string,
  details: SampleDetails,
];

const A319 = 'Airbus A319';
const A320 = 'Airbus A320';
const A321 = 'Airbus A321';
const B737 = 'Boeing 737-800';
const B757 = 'Boeing 757-200';
const MAX8 = 'Boeing 737 MAX 8';
const E135 = 'Embraer ERJ 135';
const E190 = 'Embraer 190';
export const CESSNA = 'Cessna 402';

export const ARRIVALS: HomeRow[] = [
  ['B6936', 'SJU', -105, { model: A320, registration: 'N584JB', gate: '8', delayMinutes: -3 }],
  ['AA778', 'MIA', -70, { model: MAX8, registration: 'N324RA', gate: '4', delayMinutes: 4 }],
  ['DO920', 'SDQ', -50, { model: E190, registration: 'HI1081', disruption: 'diverted' }],
  [
    'DL1850',
    'ATL',
    -20,
    { model: B757, registration: 'N683DA', gate: '2', delayMinutes: -6, codeshares: ['KL5850'] },
  ],
  ['UA1328', 'IAD', 10, { model: B737, registration: 'N76515', gate: '6' }],
  [
    'AA943',
    'MIA',
    20,
    { model: B737, registration: 'N935NN', gate: '3', delayMinutes: 42, codeshares: ['BA4943'] },
  ],
  ['9K8651', 'STX', 40, { model: CESSNA, hasNoLiveData: true }],
  ['WN1094', 'MCO', 50, { model: MAX8, registration: 'N8712L', gate: '7' }],
  ['AA585', 'PHL', 70, { model: A319, disruption: 'cancelled' }],
  ['DL1930', 'JFK', 85, { model: B737, registration: 'N3746H', gate: '2', hasNoPosition: true }],
  ['AA3200', 'CLT', 105, { model: A319, registration: 'N742PS', gate: '4', delayMinutes: -9 }],
  ['UA1529', 'EWR', 130, { model: MAX8, registration: 'N27253', gate: '6', codeshares: ['AC3529'] }],
  ['AA3170', 'ORD', 165, { model: MAX8, registration: 'N338RS', gate: '5' }],
  ['LF3223', 'DOM', 210, { model: E135, registration: 'N16501', gate: '10', delayMinutes: 35 }],
  ['B61036', 'SJU', 275, { model: A320, registration: 'N603JB', gate: '8' }],
  ['DL1889', 'ATL', 350, { model: B757, registration: 'N6704Z', gate: '2' }],
  ['9K564', 'STX', 420, { model: CESSNA, hasNoLiveData: true }],
  ['AA2298', 'MIA', 505, { model: MAX8, registration: 'N316SE', gate: '3' }],
  ['SY785', 'MSP', 575, { model: B737, registration: 'N831SY', gate: '9' }],
  ['UA1908', 'IAH', 735, { model: B737, registration: 'N14230', gate: '6', delayMinutes: 55 }],
  ['WN1060', 'BWI', 800, { model: MAX8, registration: 'N8805L', gate: '7' }],
  ['DL2470', 'BOS', 870, { model: B737, disruption: 'cancelled' }],
  ['AA831', 'MIA', 945, { model: MAX8, registration: 'N303RG', gate: '3' }],
  ['SY787', 'MSP', 1010, { model: B737, registration: 'N820SY', disruption: 'diverted' }],
  ['9K8751', 'STX', 1070, { model: CESSNA, hasNoLiveData: true }],
  ['DL1899', 'ATL', 1130, { model: B757, registration: 'N6711M', gate: '2', delayMinutes: 25 }],
  ['UA2176', 'ORD', 1200, { model: MAX8, registration: 'N47280', gate: '6' }],
  ['AA2684', 'CLT', 1275, { model: A319, registration: 'N755US', gate: '5' }],
];

export const DEPARTURES: HomeRow[] = [
  ['AA2684', 'CLT', -100, { model: A319, registration: 'N755US', gate: '5', delayMinutes: 6 }],
  [
    'MX2029',
    'TPA',
    -80,
    { model: 'Airbus A220-300', registration: 'N218BZ', gate: '9', disruption: 'diverted' },
  ],
  ['B6435', 'SJU', -55, { model: A320, registration: 'N584JB', gate: '8' }],
  ['AA778', 'MIA', -10, { model: MAX8, registration: 'N324RA', gate: '4', delayMinutes: 3 }],
  ['9K8621', 'STX', 15, { model: CESSNA, hasNoLiveData: true }],
  ['DL1950', 'ATL', 30, { model: B757, registration: 'N683DA', gate: '2', codeshares: ['KL5950', 'VS4950'] }],
  ['AA1186', 'DFW', 45, { model: A321, registration: 'N402AN', gate: '5', delayMinutes: 50 }],
  ['UA1329', 'IAD', 65, { model: B737, registration: 'N76515', gate: '6' }],
  // Its aircraft arrives as AA943, too late for this time, and the airline has not announced a delay.
  ['AA1554', 'MIA', 70, { model: B737, registration: 'N935NN', gate: '3' }],
  ['WN1294', 'MCO', 110, { model: MAX8, registration: 'N8712L', gate: '7' }],
  ['AA1764', 'PHL', 125, { model: A319, disruption: 'cancelled' }],
  ['DL1883', 'JFK', 145, { model: B737, registration: 'N3746H' }],
  ['AA3200', 'CLT', 165, { model: A319, registration: 'N742PS', gate: '4' }],
  ['UA1530', 'EWR', 190, { model: MAX8, registration: 'N27253', gate: '6' }],
  ['DO921', 'SDQ', 205, { model: E190, gate: '11', disruption: 'possiblyCancelled' }],
  ['AA3170', 'ORD', 230, { model: MAX8, registration: 'N338RS', gate: '5' }],
  ['B61135', 'SJU', 330, { model: A320, registration: 'N603JB', gate: '8' }],
  ['DL2121', 'ATL', 415, { model: B757, registration: 'N6704Z', gate: '2' }],
  ['LF3224', 'DOM', 470, { model: E135, registration: 'N16501', gate: '10' }],
  ['AA2298', 'MIA', 565, { model: MAX8, registration: 'N316SE', gate: '3' }],
  ['9K564', 'STX', 580, { model: CESSNA, hasNoLiveData: true }],
  ['SY782', 'MSP', 730, { model: B737, registration: 'N831SY', gate: '9', disruption: 'diverted' }],
  ['UA2208', 'IAH', 795, { model: B737, registration: 'N14230', gate: '6', delayMinutes: 45 }],
  ['WN1061', 'BWI', 860, { model: MAX8, registration: 'N8805L', gate: '7' }],
  ['DL2123', 'ATL', 935, { model: B737, disruption: 'cancelled' }],
  ['AA506', 'CLT', 1010, { model: MAX8, registration: 'N303RG', gate: '3' }],
  ['SY788', 'SJU', 1100, { model: B737, gate: '9' }],
  ['DL1899', 'ATL', 1195, { model: B757, registration: 'N6711M', gate: '2', delayMinutes: 20 }],
  ['UA2365', 'ORD', 1260, { model: MAX8, registration: 'N47280', gate: '6' }],
];

/** Only a lookup finds these: two overnight flights, a daytime one, and one with three legs. */
export const FLIGHTS_ELSEWHERE: ElsewhereRow[] = [
  ['AA10', 'LAX', 'JFK', '23:40', { model: A321, registration: 'N102NN', gate: '42' }],
  ['DL1', 'JFK', 'LHR', '20:15', { model: 'Airbus A330-900', gate: 'B32', codeshares: ['VS4001'] }],
  ['BA181', 'LHR', 'JFK', '12:30', { model: 'Boeing 777-300ER', registration: 'G-STBC', gate: 'B36' }],
  ['AS65', 'SEA', 'KTN', '07:20', { model: B737, registration: 'N612AS', gate: 'C9' }],
  ['AS65', 'KTN', 'JNU', '09:15', { model: B737, registration: 'N612AS', gate: '1' }],
  ['AS65', 'JNU', 'ANC', '11:10', { model: B737, registration: 'N612AS', gate: '3' }],
];
