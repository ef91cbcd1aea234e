import { DAY_MS, HOUR_MS, MINUTE_MS } from '@airport/domain/time';

import { providerUsage } from '../src/database/schema';
import { recordObservation } from '../src/notifications/record-observation';
import type { PushMessage } from '../src/providers/provider-types';
import { buildFlight, buildLeg, buildSubscription } from './support/builders';
import { createNotificationHarness, database } from './support/notification-harness';

const DELAY = { estimated: '2027-01-10T18:12:00.000Z' };

it('sends a message that opens the flight', async () => {
  const { subscribe, changeFlight, getMessages } = createNotificationHarness();
  await subscribe();

  await changeFlight(DELAY);

  expect(getMessages()).toEqual([
    {
      to: 'ExponentPushToken[phone-1]',
      title: 'AA 943 is delayed',
      body: 'AA 943 from Miami now lands at 2:12 PM, 42 min late',
      data: { flightId: 'AA943-MIA-STT-2027-01-10' },
      channelId: 'flights',
      ttl: 7200,
      priority: 'high',
      sound: 'default',
    },
  ]);
});

it("uses the subscription's codeshare number and clock format", async () => {
  const { subscribe, changeFlight, getMessages, fetchBoard } = createNotificationHarness();
  fetchBoard.mockResolvedValue([buildFlight({ codeshares: ['BA5001'] })]);
  await subscribe({ flightNumber: 'BA5001', use24h: true });

  await changeFlight({ ...DELAY, codeshares: ['BA5001'] });

  expect(getMessages()).toMatchObject([
    {
      body: 'BA 5001 from Miami now lands at 14:12, 42 min late',
      data: { flightId: 'BA5001-MIA-STT-2027-01-10' },
    },
  ]);
});

it('reads a flight that is missing from the board through lookup', async () => {
  const { subscribe, runWorkers, getMessages, fetchBoard, fetchLegs } = createNotificationHarness();
  await subscribe();
  fetchBoard.mockResolvedValue([]);
  fetchLegs.mockResolvedValue([buildLeg({ status: 'landed' })]);

  await runWorkers(MINUTE_MS);

  expect(getMessages()).toMatchObject([{ title: 'AA 943 has landed' }]);
});

it('sends nothing during a provider outage', async () => {
  const { subscribe, runWorkers, getMessages, fetchBoard } = createNotificationHarness();
  await subscribe();
  fetchBoard.mockRejectedValue(new Error('Outage'));

  await runWorkers(HOUR_MS);

  expect(getMessages()).toEqual([]);
});

describe('observations', () => {
  async function recordLandings(fetchedAts: string[], elapsedMs: number): Promise<PushMessage[]> {
    const { subscribe, runWorkers, getMessages, context, clock } = createNotificationHarness();
    await subscribe();
    clock.advanceTime(elapsedMs);
    const leg = buildLeg({ status: 'landed' });
    await Promise.all(
      fetchedAts.map((fetchedAt) =>
        recordObservation(context, leg.id, { leg, fetchedAt, isOnBoard: true, expiresAtMs: Infinity }),
      ),
    );
    await runWorkers();
    return getMessages();
  }

  it('announces a change once when it is recorded concurrently', async () => {
    expect(await recordLandings(Array<string>(5).fill('2027-01-10T17:01:00Z'), MINUTE_MS)).toHaveLength(1);
  });

  it('ignores data that is 10 minutes old', async () => {
    expect(await recordLandings(['2027-01-10T17:01:00Z'], 11 * MINUTE_MS)).toEqual([]);
  });

  it('ignores data that is older than the last observation', async () => {
    expect(await recordLandings(['2027-01-10T16:59:00Z'], 0)).toEqual([]);
  });

  it('keeps a change unannounced when its job cannot be stored', async () => {
    const { subscribe, changeFlight, getMessages, context } = createNotificationHarness();
    await subscribe();
    const leg = buildLeg({ status: 'landed' });
    jest.spyOn(context.jobQueue, 'insert').mockRejectedValueOnce(new Error('Insert failed'));
    await expect(
      recordObservation(context, leg.id, {
        leg,
        fetchedAt: '2027-01-10T17:00:00Z',
        isOnBoard: true,
        expiresAtMs: 0,
      }),
    ).rejects.toThrow('Insert failed');

    await changeFlight({ status: 'landed' });

    expect(getMessages()).toMatchObject([{ title: 'AA 943 has landed' }]);
  });
});

describe('quota', () => {
  it('fetches nothing after the last subscription is deleted', async () => {
    const { subscribe, runWorkers, context, fetchBoard } = createNotificationHarness();
    await subscribe();
    await context.services.subscriptions.deleteSubscription(
      'ExponentPushToken[phone-1]',
      buildSubscription(),
    );

    await runWorkers(HOUR_MS);

    expect(fetchBoard).toHaveBeenCalledTimes(1);
  });

  it('fetches nothing after the landing', async () => {
    const { subscribe, changeFlight, runWorkers, fetchBoard } = createNotificationHarness();
    await subscribe();
    await changeFlight({ status: 'landed' });

    await runWorkers(HOUR_MS);

    expect(fetchBoard).toHaveBeenCalledTimes(2);
  });

  it('retries a failed lookup every 5 minutes', async () => {
    const { subscribe, runWorkers, fetchLegs } = createNotificationHarness();
    fetchLegs.mockRejectedValue(new Error('Outage'));
    await subscribe({ flightNumber: 'AA10', originCode: 'LAX', destinationCode: 'JFK' });

    for (let index = 0; index < 10; index += 1) await runWorkers(MINUTE_MS);

    expect(fetchLegs).toHaveBeenCalledTimes(3);
  });

  it('spends 2 general requests in 100 days on a flight that is 6 months ahead', async () => {
    const { subscribe, runWorkers, fetchLegs } = createNotificationHarness();
    await subscribe({ departureDate: '2027-07-10' });

    for (let index = 0; index < 10; index += 1) await runWorkers(10 * DAY_MS);

    expect(fetchLegs).toHaveBeenCalledTimes(2);
    expect(await database.selectDistinct({ share: providerUsage.share }).from(providerUsage)).toEqual([
      { share: 'general' },
    ]);
  });
});
