import type { Flight } from '@airport/domain/flights';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildFlight } from '../../../domain/test/builders';
import { createFakeApiClient } from '../fakes/fake-api-client';
import { pressElement, renderApp } from '../render-app';

const IMMINENT_FLIGHT = buildFlight({ direction: 'dep', number: 'AA1', scheduled: '2027-01-10T17:40:00Z' });
const AFTERNOON_FLIGHT = buildFlight({ direction: 'dep', number: 'AA2', scheduled: '2027-01-10T20:30:00Z' });
const MORNING_FLIGHT = buildFlight({
  direction: 'dep',
  number: 'DL3',
  otherCity: 'Atlanta',
  otherCode: 'ATL',
  departureDate: '2027-01-11',
  scheduled: '2027-01-11T10:30:00Z',
});

async function renderNextFlight(flights: Flight[], now?: string) {
  const app = await renderApp({ apiClient: createFakeApiClient({ flights }), now });
  await pressElement('Next flight');
  return app;
}

function selectDestination(name: string) {
  fireEvent.press(screen.getByRole('button', { name, selected: false }));
}

it('features the first flight that can be caught, with seats not confirmed', async () => {
  await renderNextFlight([IMMINENT_FLIGHT, AFTERNOON_FLIGHT]);

  expect(screen.getByTestId('next-flight-hero')).toHaveTextContent(
    /Leaves in 3 h 18 min.*AA 2 · Seats not confirmed$/,
  );
});

it('marks a flight that is too close to catch', async () => {
  await renderNextFlight([IMMINENT_FLIGHT, AFTERNOON_FLIGHT]);

  expect(screen.getByLabelText('Miami, 1:40 PM, AA 1, Too close')).toBeOnTheScreen();
});

it('gives the airport’s advice for a mainland flight within 3 hours', async () => {
  await renderNextFlight([AFTERNOON_FLIGHT], '2027-01-10T18:00:00Z');

  expect(screen.getByText(/advises arriving 3 hours early/)).toBeOnTheScreen();
});

it('lists a flight 17 hours ahead under Tomorrow', async () => {
  await renderNextFlight([AFTERNOON_FLIGHT, MORNING_FLIGHT]);

  expect(screen.getByText('Tomorrow · Mon, Jan 11')).toBeOnTheScreen();
  expect(screen.getByLabelText('Atlanta, 6:30 AM, DL 3')).toBeOnTheScreen();
});

it('says when the first flight leaves if none is left tonight', async () => {
  await renderNextFlight([AFTERNOON_FLIGHT, MORNING_FLIGHT], '2027-01-11T01:00:00Z');

  expect(
    screen.getByText('No more flights to catch tonight. The first leaves tomorrow at 6:30 AM.'),
  ).toBeOnTheScreen();
});

it('filters by destination', async () => {
  await renderNextFlight([MORNING_FLIGHT, AFTERNOON_FLIGHT]);

  selectDestination('Atlanta');

  expect(screen.getByTestId('next-flight-hero')).toHaveTextContent(/DL 3/);
  expect(screen.queryByTestId('next-flight-row')).toBeNull();
});

it('opens the booking link of the pressed flight', async () => {
  const { services } = await renderNextFlight([AFTERNOON_FLIGHT, MORNING_FLIGHT]);

  await pressElement('Book DL 3 to Atlanta');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'http://127.0.0.1:9/fares/book?flightNumber=DL3&originCode=STT&destinationCode=ATL&departureDate=2027-01-11',
  );
});

it('opens Deals with the filtered destination', async () => {
  await renderNextFlight([MORNING_FLIGHT]);
  selectDestination('Atlanta');

  await pressElement('Search later dates');

  expect(screen.getByText('ATL · Atlanta')).toBeOnTheScreen();
});

it('explains an empty timetable', async () => {
  await renderNextFlight([]);

  expect(screen.getByText('No flights to catch')).toBeOnTheScreen();
});
