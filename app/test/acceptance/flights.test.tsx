import { screen } from '@testing-library/react-native';

import { buildFlight } from '../../../domain/test/builders';
import { buildBoard } from '../fakes/fake-api-client';
import { getRowLabels, openFirstFlight, pullToRefresh, renderBoard } from '../flights/board-actions';
import { pressElement } from '../render-app';

it('check 7, board refresh: pull to refresh lists 3 departures sorted by scheduled time', async () => {
  const { apiClient } = await renderBoard([]);
  await pressElement('Departures');
  apiClient.flights.getBoard.mockResolvedValue(
    buildBoard([
      buildFlight({ direction: 'dep', number: 'AA3', scheduled: '2027-01-10T21:00:00Z' }),
      buildFlight({ direction: 'dep', number: 'AA1', scheduled: '2027-01-10T18:00:00Z' }),
      buildFlight({ direction: 'dep', number: 'AA2', scheduled: '2027-01-10T19:30:00Z' }),
    ]),
  );

  await pullToRefresh();

  expect(getRowLabels()).toEqual([
    'American Airlines AA 1 to Miami, 2:00 PM AST, On time',
    'American Airlines AA 2 to Miami, 3:30 PM AST, On time',
    'American Airlines AA 3 to Miami, 5:00 PM AST, On time',
  ]);
});

it('check 8, no live position: the map centers on the airport and shows "No live position"', async () => {
  await renderBoard([buildFlight({ status: 'departed' })]);
  await openFirstFlight();

  await pressElement('Track');

  expect(screen.getByText('No live position')).toBeOnTheScreen();
  expect(screen.getByTestId('map').props.camera.center).toEqual({ lat: 18.337306, lon: -64.973333 });
});
