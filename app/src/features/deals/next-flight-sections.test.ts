import { buildFlight } from '../../../../domain/test/builders';
import { listDestinations } from './next-flight-sections';

function listNames(...routes: [otherCode: string, otherCity: string][]) {
  const flights = routes.map(([otherCode, otherCity]) =>
    buildFlight({ direction: 'dep', otherCode, otherCity }),
  );
  return listDestinations(flights).map((destination) => destination.name);
}

it('lists the destination with the most flights first', () => {
  expect(listNames(['ATL', 'Atlanta'], ['MIA', 'Miami'], ['MIA', 'Miami'])).toEqual(['Miami', 'Atlanta']);
});

it('adds the code to two airports of one city', () => {
  expect(listNames(['JFK', 'New York'], ['LGA', 'New York'])).toEqual(['New York JFK', 'New York LGA']);
});
