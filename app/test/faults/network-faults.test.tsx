import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@airport/domain/time';
import { act, screen } from '@testing-library/react-native';

import { buildFlight } from '../../../domain/test/builders';
import * as toast from '../../src/components/toast';
import { createFakeDevice } from '../fakes/fake-device';
import { getRowLabels, pullToRefresh, renderBoard } from '../flights/board-actions';
import { advanceTime, DEFAULT_NOW, openTab, renderApp } from '../render-app';
import { createBoardResponse, createStubServer } from './stub-server';

const PORTAL_RESPONSE = { body: '<!doctype html><title>Sign in to Wi-Fi</title>' };
const NETWORK_ERROR = new TypeError('Network request failed');

async function renderStubbedBoard(response = createBoardResponse([buildFlight()])) {
  const { apiClient, respond } = createStubServer(response);
  return { respond, ...(await renderBoard([], { apiClient })) };
}

afterEach(() => jest.restoreAllMocks());

describe('a captive portal', () => {
  it('does not replace the cached board', async () => {
    const { respond, restartApp } = await renderStubbedBoard();
    respond.mockResolvedValue(PORTAL_RESPONSE);
    await pullToRefresh();

    await restartApp();
    await openTab('Flights');

    expect(getRowLabels()).toEqual([expect.stringContaining('AA 943')]);
  });

  it('is reported as a failure, not as an empty board', async () => {
    await renderStubbedBoard(PORTAL_RESPONSE);

    expect(screen.getByText('Couldn’t load flights')).toBeOnTheScreen();
  });
});

describe('a flapping connection', () => {
  it('causes at most one request per 5 s', async () => {
    const { respond, setOnline } = await renderStubbedBoard();
    await advanceTime(15 * SECOND_MS);
    respond.mockClear().mockRejectedValue(NETWORK_ERROR);

    for (let cycleIndex = 0; cycleIndex < 20; cycleIndex++) {
      await setOnline(false);
      await advanceTime(450);
      await setOnline(true);
      await advanceTime(450);
    }

    expect(respond.mock.calls.length).toBeLessThanOrEqual(5);
  });

  it('refreshes within 5 s of the last reconnect', async () => {
    const { apiClient, respond } = createStubServer(createBoardResponse([buildFlight()]));
    const { setOnline } = await renderBoard([], {
      apiClient,
      device: await createFakeDevice({ isOnline: false }),
    });
    respond.mockRejectedValueOnce(NETWORK_ERROR);
    await setOnline(true);
    await setOnline(false);
    await setOnline(true);

    await advanceTime(5 * SECOND_MS);
    await advanceTime(50);

    expect(getRowLabels()).toHaveLength(1);
  });

  it('shows one toast when failures and successes alternate within a minute', async () => {
    const showToast = jest.spyOn(toast, 'showToast');
    const { respond } = await renderStubbedBoard();

    for (let cycleIndex = 0; cycleIndex < 3; cycleIndex++) {
      respond.mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValueOnce(NETWORK_ERROR);
      await act(async () => void screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh());
      await advanceTime(MINUTE_MS / 6);
      await pullToRefresh();
    }

    expect(showToast).toHaveBeenCalledTimes(1);
  });
});

describe('a device clock that is an hour wrong', () => {
  it.each([-HOUR_MS, HOUR_MS])('is corrected on Home when it differs by %d ms', async (errorMs) => {
    const { apiClient } = createStubServer(createBoardResponse([buildFlight()]));

    await renderApp({ apiClient, now: new Date(Date.parse(DEFAULT_NOW) + errorMs).toISOString() });

    expect(screen.getByLabelText('Local time 1:12 PM AST')).toBeOnTheScreen();
  });
});

describe('a newer server', () => {
  it('can add fields', async () => {
    await renderStubbedBoard(createBoardResponse([{ ...buildFlight(), runway: '10' }], { notices: [] }));

    expect(getRowLabels()).toEqual(['American Airlines AA 943 from Miami, 1:30 PM AST, On time']);
  });

  it('can send an unknown status, which is not shown as "On time"', async () => {
    await renderStubbedBoard(createBoardResponse([{ ...buildFlight(), status: 'returnedToGate' }]));

    expect(getRowLabels()).toEqual(['American Airlines AA 943 from Miami, 1:30 PM AST, Scheduled']);
  });
});
