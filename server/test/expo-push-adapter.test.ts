import { createLogger } from '../src/logger';
import { createExpoPushProvider } from '../src/providers/expo/expo-push-provider';
import type { PushMessage } from '../src/providers/provider-types';
import { buildPushMessage } from './support/builders';
import { respondWithJson, setUpProviderServer } from './support/provider-server';
import { createAdapters } from './support/test-adapters';

const upstream = setUpProviderServer();

function buildFailure(errorCode: string): object {
  return { status: 'error', message: 'ExponentPushToken[phone-1] failed', details: { error: errorCode } };
}

it.each([
  [
    { status: 'ok', id: 'ticket-1' },
    { status: 'accepted', id: 'ticket-1' },
  ],
  [buildFailure('DeviceNotRegistered'), { status: 'unregistered' }],
  [buildFailure('MessageRateExceeded'), { status: 'retryable' }],
  [buildFailure('InvalidCredentials'), { status: 'rejected' }],
])('reads the ticket %j', async (ticket, expectedTicket) => {
  upstream.respond = respondWithJson({ data: [ticket] });

  expect(await createAdapters(upstream).push.sendMessages([buildPushMessage()])).toEqual([expectedTicket]);
});

it("delivers a batch that holds another project's token", async () => {
  const details = { '@us/app': ['own-1', 'own-2'], '@other/app': ['foreign'] };
  upstream.respond = (response, request) => {
    const tokens = (request.body as PushMessage[]).map(({ to }) => to);
    const respond =
      tokens.length === 3
        ? respondWithJson({ errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }] }, 400)
        : respondWithJson(
            { data: tokens.map((token) => ({ status: 'ok', id: token })) },
            tokens.includes('foreign') ? 403 : 200,
          );
    respond(response, request);
  };

  expect(
    await createAdapters(upstream).push.sendMessages(['own-1', 'foreign', 'own-2'].map(buildPushMessage)),
  ).toEqual([
    { status: 'accepted', id: 'own-1' },
    { status: 'rejected' },
    { status: 'accepted', id: 'own-2' },
  ]);
});

it('returns the tickets whose receipt is DeviceNotRegistered', async () => {
  upstream.respond = respondWithJson({
    data: {
      first: { status: 'ok' },
      second: buildFailure('DeviceNotRegistered'),
      third: buildFailure('ExpoError'),
    },
  });

  expect(
    await createAdapters(upstream).push.fetchUnregisteredTicketIds(['first', 'second', 'third']),
  ).toEqual(['second']);
});

it("logs a failure's code without its token", async () => {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  upstream.respond = respondWithJson({ data: [buildFailure('InvalidCredentials')] });

  await createExpoPushProvider({ baseUrl: upstream.baseUrl, logger }).sendMessages([buildPushMessage()]);

  expect(logLines.join()).toContain('InvalidCredentials');
  expect(logLines.join()).not.toContain('phone-1');
});
