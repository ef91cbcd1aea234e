import { randomUUID } from 'node:crypto';

import type { PushProvider } from '@airport/server/providers/provider-types';

/** Prints each message instead of sending it. */
export function createFakePushProvider(): PushProvider {
  return {
    async sendMessages(messages) {
      for (const { title, body } of messages) console.log(`Push notification: ${title} | ${body}`);
      return messages.map(() => ({ status: 'accepted', id: randomUUID() }));
    },
    fetchUnregisteredTicketIds: async () => [],
  };
}
