import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildFlight, buildLeg } from '../../../domain/test/builders';
import { buildBoard, createFakeApiClient, SERVER_ERROR } from '../fakes/fake-api-client';
import { createFakeDevice } from '../fakes/fake-device';
import { advanceTime, confirmPicker, DEFAULT_NOW, openTab, pressElement, setAppState } from '../render-app';
import { getRowLabels, renderBoard, searchBoard } from './board-actions';

const MINUTE_MS = 60_000;
const ATLANTA_FLIGHT = buildFlight({
  number: 'DL1850',
  airline: 'Delta Air Lines',
  otherCity: 'Atlanta',
  otherCode: 'ATL',
});

describe('rows', () => {
  it('marks a scheduled flight as delayed when its estimate is over 15 minutes late', async () => {
    await renderBoard([buildFlight({ estimated: '2027-01-10T18:12:00Z' })]);

    expect(getRowLabels()).toEqual([
      'American Airlines AA 943 from Miami, 2:12 PM AST (was 1:30 PM), Delayed 42 min',
    ]);
  });

  it('lists a flight scheduled over 2 hours ago that has not landed', async () => {
    const flight = buildFlight({ scheduled: '2027-01-10T16:30:00Z', estimated: '2027-01-10T19:40:00Z' });

    await renderBoard([flight], { now: '2027-01-10T19:00:00Z' });

    expect(screen.getByText('Delayed 3 h 10 min')).toBeOnTheScreen();
  });

  it('shows airport time in the 24-hour format of a device in another zone', async () => {
    const device = await createFakeDevice({ locale: { timeZone: 'Asia/Tokyo', uses24hClock: true } });

    await renderBoard([buildFlight()], { device });

    expect(getRowLabels()).toEqual(['American Airlines AA 943 from Miami, 13:30 AST, On time']);
  });

  it('lists a 06:30 flight under "Tomorrow" at 22:00', async () => {
    await renderBoard([buildFlight({ scheduled: '2027-01-11T10:30:00Z' })], { now: '2027-01-11T02:00:00Z' });

    expect(screen.getByText('Tomorrow · Mon, Jan 11')).toBeOnTheScreen();
  });

  it('puts the "now" marker after landed flights and before a delayed one', async () => {
    await renderBoard([
      buildFlight({ scheduled: '2027-01-10T16:00:00Z', estimated: '2027-01-10T18:00:00Z' }),
      { ...ATLANTA_FLIGHT, status: 'landed', scheduled: '2027-01-10T16:30:00Z' },
    ]);

    const labels = screen.getAllByText(/^(Landed|Now ·|Delayed)/).map((element) => element.props.children);
    expect(labels).toEqual(['Landed', 'Now · 1:12 PM', 'Delayed 2 h']);
  });

  it('explains an empty window', async () => {
    await renderBoard([]);

    expect(screen.getByText('No arrivals right now')).toBeOnTheScreen();
  });
});

describe('scroll position', () => {
  afterEach(() => jest.restoreAllMocks());

  async function renderScrollingBoard() {
    await renderBoard([buildFlight()]);
    return jest.spyOn(FlatList.prototype, 'scrollToOffset').mockImplementation();
  }

  function setPastFlightsHeight(height: number) {
    fireEvent(screen.getByTestId('past-flights'), 'layout', { nativeEvent: { layout: { height } } });
  }

  it('opens one row above the "now" marker', async () => {
    const scrollToOffset = await renderScrollingBoard();

    setPastFlightsHeight(360);

    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 288, animated: false });
  });

  it('stays where the user has dragged it', async () => {
    const scrollToOffset = await renderScrollingBoard();
    fireEvent(screen.getByTestId('board-list'), 'scrollBeginDrag');

    setPastFlightsHeight(360);

    expect(scrollToOffset).not.toHaveBeenCalled();
  });
});

describe('search', () => {
  it.each(['aa 0943', 'AAL943', 'ba1543', ' MIAMI '])('finds the Miami flight by %p', async (searchText) => {
    await renderBoard([buildFlight({ codeshares: ['BA1543'] }), ATLANTA_FLIGHT]);

    searchBoard(searchText);

    expect(getRowLabels()).toEqual([expect.stringContaining('AA 943')]);
  });

  it('offers the other direction when the match is there', async () => {
    await renderBoard([buildFlight({ direction: 'dep' }), ATLANTA_FLIGHT]);
    searchBoard('miami');

    await pressElement('Show departures');

    expect(getRowLabels()).toEqual([expect.stringContaining('AA 943 to Miami')]);
  });

  it('looks up a number without a match on the return key', async () => {
    await renderBoard([ATLANTA_FLIGHT]);
    searchBoard('aa 943');

    fireEvent(screen.getByLabelText('Flight number or city'), 'submitEditing');

    expect(await screen.findByText('No flight that day')).toBeOnTheScreen();
  });

  it('looks up a number that is not on the board for the chosen date', async () => {
    const { apiClient } = await renderBoard([ATLANTA_FLIGHT]);
    searchBoard('aa 943');
    await pressElement('Look up AA 943');
    apiClient.flights.lookUpFlight.mockResolvedValue({ legs: [buildLeg()], fetchedAt: DEFAULT_NOW });

    await pressElement('Other date');
    await confirmPicker('2027-02-01');

    expect(apiClient.flights.lookUpFlight).toHaveBeenLastCalledWith({
      flightNumber: 'AA943',
      departureDate: '2027-02-01',
    });
    expect(screen.getByText('MIA to St. Thomas')).toBeOnTheScreen();
  });
});

describe('polling', () => {
  it('refreshes every 60 s while visible', async () => {
    const { apiClient } = await renderBoard([buildFlight()]);
    apiClient.flights.getBoard.mockClear();

    await advanceTime(3 * MINUTE_MS + 1000);

    expect(apiClient.flights.getBoard).toHaveBeenCalledTimes(3);
  });

  it('makes no request on another tab, and one on return', async () => {
    const { apiClient } = await renderBoard([buildFlight()]);
    await openTab('Explore');
    apiClient.flights.getBoard.mockClear();

    await advanceTime(3 * MINUTE_MS);
    expect(apiClient.flights.getBoard).not.toHaveBeenCalled();

    await openTab('Flights');
    expect(apiClient.flights.getBoard).toHaveBeenCalledTimes(1);
  });

  it('makes no request in the background, and one on return', async () => {
    const { apiClient } = await renderBoard([buildFlight()]);
    await setAppState('background');
    apiClient.flights.getBoard.mockClear();

    await advanceTime(10 * MINUTE_MS);
    expect(apiClient.flights.getBoard).not.toHaveBeenCalled();

    await setAppState('active');
    expect(apiClient.flights.getBoard).toHaveBeenCalledTimes(1);
  });
});

describe('old data and failures', () => {
  it('shows the age of server data that is 20 minutes old', async () => {
    const apiClient = createFakeApiClient();
    apiClient.flights.getBoard.mockResolvedValue(buildBoard([buildFlight()], '2027-01-10T16:52:00Z'));

    await renderBoard([], { apiClient });

    expect(screen.getByText('Showing flights from 20 min ago. Times may have changed.')).toBeOnTheScreen();
  });

  it('shows the cached board with its age and no "On time" after two days offline', async () => {
    const { setOnline, restartApp } = await renderBoard([buildFlight()]);
    await setOnline(false);
    jest.setSystemTime(Date.parse('2027-01-12T18:00:00Z'));

    await restartApp();
    await openTab('Flights');

    expect(screen.getByText('Offline. Showing flights from 2 days ago.')).toBeOnTheScreen();
    expect(getRowLabels()).toEqual(['American Airlines AA 943 from Miami, 1:30 PM AST, Scheduled']);
  });

  it('says that it is offline when nothing is cached', async () => {
    await renderBoard([], { device: await createFakeDevice({ isOnline: false }) });

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('loads the board on Retry after a failure with nothing cached', async () => {
    const apiClient = createFakeApiClient();
    apiClient.flights.getBoard.mockRejectedValue(SERVER_ERROR);
    await renderBoard([], { apiClient });
    apiClient.flights.getBoard.mockResolvedValue(buildBoard([buildFlight()]));

    await pressElement('Retry');

    expect(getRowLabels()).toHaveLength(1);
  });

  it('keeps the flights visible when a refresh fails', async () => {
    const { apiClient } = await renderBoard([buildFlight()]);
    apiClient.flights.getBoard.mockRejectedValue(SERVER_ERROR);

    await advanceTime(2 * MINUTE_MS + 1000);

    expect(screen.getByText('Can’t update. Showing flights from 1 min ago.')).toBeOnTheScreen();
    expect(getRowLabels()).toHaveLength(1);
  });

  it('shows the toast once per outage', async () => {
    const { apiClient } = await renderBoard([buildFlight()]);
    apiClient.flights.getBoard.mockRejectedValue(SERVER_ERROR);

    await advanceTime(MINUTE_MS + 1000);
    expect(screen.getByText('Couldn’t update flights')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS / 2);
    await advanceTime(MINUTE_MS / 2);
    expect(screen.queryByText('Couldn’t update flights')).not.toBeOnTheScreen();
  });
});
