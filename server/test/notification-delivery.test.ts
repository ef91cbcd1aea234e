import { HOUR_MS, MINUTE_MS } from '@airport/domain/time';

import { subscriptions } from '../src/database/schema';
import { createNotificationHarness, database } from './support/notification-harness';

const DELAY = { estimated: '2027-01-10T18:12:00.000Z' };

describe('retries', () => {
  it('retries a failed request', async () => {
    const { subscribe, changeFlight, runDeferredJobs, getMessages, push } = createNotificationHarness();
    await subscribe();
    push.sendMessages.mockRejectedValueOnce(new Error('HTTP 503'));
    await expect(changeFlight(DELAY)).rejects.toThrow('HTTP 503');

    await runDeferredJobs();

    expect(getMessages()).toHaveLength(2);
  });

  it('does not retry a message that a later one has replaced', async () => {
    const { subscribe, changeFlight, runDeferredJobs, getMessages, push } = createNotificationHarness();
    await subscribe();
    push.sendMessages.mockResolvedValueOnce([{ status: 'retryable' }]);
    await changeFlight(DELAY);
    await changeFlight({ status: 'landed' });

    await runDeferredJobs();

    expect(getMessages().map(({ title }) => title)).toEqual(['AA 943 is delayed', 'AA 943 has landed']);
  });

  it('resends only the message whose ticket failed temporarily', async () => {
    const { subscribe, changeFlight, runDeferredJobs, getMessages, push } = createNotificationHarness();
    await subscribe();
    await subscribe({ pushToken: 'ExponentPushToken[phone-2]' });
    push.sendMessages.mockResolvedValueOnce([
      { status: 'accepted', id: 'ticket-0' },
      { status: 'retryable' },
    ]);
    await changeFlight(DELAY);

    await runDeferredJobs();

    expect(getMessages().slice(2)).toEqual([getMessages()[1]]);
  });
});

describe('push tokens', () => {
  it('deletes every subscription of a token whose ticket is unregistered', async () => {
    const { subscribe, changeFlight, push } = createNotificationHarness();
    await subscribe();
    await subscribe({ departureDate: '2027-07-10' });
    push.sendMessages.mockResolvedValue([{ status: 'unregistered' }]);

    await changeFlight(DELAY);

    expect(await database.$count(subscriptions)).toBe(0);
  });

  it('deletes a token whose receipt is unregistered', async () => {
    const { subscribe, changeFlight, runDeferredJobs, push } = createNotificationHarness();
    await subscribe();
    await changeFlight(DELAY);
    push.fetchUnregisteredTicketIds.mockResolvedValue(['ticket-0']);

    await runDeferredJobs();

    expect(await database.$count(subscriptions)).toBe(0);
  });

  it.each([
    [24 * HOUR_MS, 1],
    [24.5 * HOUR_MS, 0],
  ])(
    '%d ms after 17:00, has %d subscriptions to a flight that landed at 17:30',
    async (elapsedMs, expectedCount) => {
      const { subscribe, changeFlight, runWorkers } = createNotificationHarness();
      await subscribe();
      await changeFlight({ status: 'landed' });

      await runWorkers(elapsedMs - MINUTE_MS);

      expect(await database.$count(subscriptions)).toBe(expectedCount);
    },
  );

  it('stores no token in a job', async () => {
    const { subscribe, changeFlight, push } = createNotificationHarness();
    await subscribe();
    push.sendMessages.mockRejectedValue(new Error('Refused ExponentPushToken[phone-1]'));
    await changeFlight(DELAY).catch(() => undefined);

    const { rows } = await database.$client.query('select * from pgboss.job');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain('phone-1');
  });
});
