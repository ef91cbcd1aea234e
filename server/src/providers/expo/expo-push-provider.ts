import { z } from 'zod';

import { optionalField } from '../optional-field';
import { type ClientOptions, createProviderClient } from '../provider-client';
import { ProviderError } from '../provider-error';
import type { PushFailure, PushMessage, PushProvider, PushTicket } from '../provider-types';

const PROVIDER_NAME = 'expo-push';

// No schema here reads `message`, because it can contain a push token.
const errorCodeSchema = z.string().regex(/^\w+$/);

const failureSchema = z.object({
  status: z.literal('error'),
  details: optionalField(z.object({ error: errorCodeSchema })),
});

const sendResponseSchema = z.union([
  z.object({
    data: z.array(z.union([z.object({ status: z.literal('ok'), id: z.string() }), failureSchema])),
  }),
  z.object({
    errors: z.array(
      z.object({
        code: errorCodeSchema,
        /** For `PUSH_TOO_MANY_EXPERIENCE_IDS`: the tokens of each project. */
        details: optionalField(z.record(z.string(), z.array(z.string()))),
      }),
    ),
  }),
]);

const receiptResponseSchema = z.object({
  data: z.record(z.string(), z.union([z.object({ status: z.literal('ok') }), failureSchema])),
});

function isPermanentError(error: unknown): boolean {
  const statusCode = error instanceof ProviderError ? (error.statusCode ?? 0) : 0;
  return statusCode >= 400 && statusCode < 500 && statusCode !== 429;
}

export function createExpoPushProvider(options: ClientOptions & { accessToken?: string }): PushProvider {
  const { accessToken, logger } = options;
  const client = createProviderClient(
    PROVIDER_NAME,
    options,
    accessToken ? { authorization: `Bearer ${accessToken}` } : {},
  );

  function classifyFailure({ details }: z.infer<typeof failureSchema>): PushFailure {
    if (details?.error === 'DeviceNotRegistered') return 'unregistered';
    logger.warn({ provider: PROVIDER_NAME, errorCode: details?.error }, 'Push message failed');
    return details?.error === 'MessageRateExceeded' ? 'retryable' : 'rejected';
  }

  /** A failure of one project's request must not repeat or discard the messages of another. */
  async function sendPerProject(messages: PushMessage[], tokenGroups: string[][]): Promise<PushTicket[]> {
    const ticketsByMessage = new Map<PushMessage, PushTicket | undefined>();
    const groupRequests = tokenGroups.map(async (tokens) => {
      const group = messages.filter(({ to }) => tokens.includes(to));
      // A group that is not smaller than its batch would recurse without end.
      if (group.length === 0 || group.length === messages.length) return;
      const tickets = await sendMessages(group).catch((error: unknown) => {
        logger.warn({ err: error, provider: PROVIDER_NAME }, 'Push request for one project failed');
        return group.map((): PushTicket => ({ status: isPermanentError(error) ? 'rejected' : 'retryable' }));
      });
      group.forEach((message, index) => ticketsByMessage.set(message, tickets[index]));
    });
    await Promise.all(groupRequests);
    return messages.map((message) => ticketsByMessage.get(message) ?? { status: 'retryable' });
  }

  async function sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    const response = await client.requestJson({
      path: '/--/api/v2/push/send',
      body: messages,
      schema: sendResponseSchema,
      acceptedErrorStatus: 400,
    });
    if ('errors' in response) {
      const [error] = response.errors;
      // Subscribing is anonymous, and one token from another Expo project fails the whole request.
      if (error?.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && error.details) {
        return sendPerProject(messages, Object.values(error.details));
      }
      throw new ProviderError(`${PROVIDER_NAME} refused the request (code=${error?.code})`);
    }
    if (response.data.length !== messages.length) {
      throw new ProviderError(
        `${PROVIDER_NAME} sent ${response.data.length} tickets for ${messages.length} messages`,
      );
    }
    return response.data.map((ticket) =>
      ticket.status === 'ok' ? { status: 'accepted', id: ticket.id } : { status: classifyFailure(ticket) },
    );
  }

  return {
    sendMessages,

    async fetchUnregisteredTicketIds(ticketIds) {
      const { data: receipts } = await client.requestJson({
        path: '/--/api/v2/push/getReceipts',
        body: { ids: ticketIds },
        schema: receiptResponseSchema,
      });
      return Object.entries(receipts)
        .filter(([, receipt]) => receipt.status === 'error' && classifyFailure(receipt) === 'unregistered')
        .map(([ticketId]) => ticketId);
    },
  };
}
