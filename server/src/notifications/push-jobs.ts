import type { FlightLeg } from '@airport/domain/flights';
import { FLIGHT_CHANNEL_ID } from '@airport/domain/subscriptions';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@airport/domain/time';
import { eq, inArray } from 'drizzle-orm';
import type PgBoss from 'pg-boss';

import { subscriptions, watchedFlights } from '../database/schema';
import type { PushMessage, PushTicket } from '../providers/provider-types';
import { type AnnouncedState, announcedStateSchema } from './announced-state';
import { describeChange } from './describe-change';
import { type Detection, type FlightChange, isChangeSuperseded } from './detect-changes';
import { QUEUE_NAMES } from './job-queue';
import type { NotificationContext } from './notification-context';
import { deletePushTokens } from './subscription-store';

/** The limit of one Expo request. */
const MAX_BATCH_SIZE = 100;
const RECEIPT_DELAY_SECONDS = 15 * 60;
const RESEND_DELAY_SECONDS = 30;

/** It holds no push token. Tokens are read when it runs, so a deleted subscription gets nothing. */
export interface PushJob {
  leg: FlightLeg;
  change: FlightChange;
  stateAfterChange: AnnouncedState;
  subscriptionIds: string[];
  expiresAtMs: number;
}

export interface ReceiptJob {
  subscriptionIdsByTicketId: Record<string, string>;
}

type Subscriber = typeof subscriptions.$inferSelect;

/** A cancellation or a new schedule still matters to a phone that was off overnight. */
function getMessageTtlMs({ kind }: FlightChange): number {
  return kind === 'cancelled' || kind === 'schedule' ? DAY_MS : 2 * HOUR_MS;
}

/** Returns one job per change and batch of subscribers. */
export function createPushJobs(
  leg: FlightLeg,
  { changes, state }: Detection,
  subscriptionIds: string[],
  nowMs: number,
): PgBoss.JobInsert<PushJob>[] {
  const batches = Array.from(
    { length: Math.ceil(subscriptionIds.length / MAX_BATCH_SIZE) },
    (_value, index) => subscriptionIds.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
  return changes.flatMap((change) =>
    batches.map((batch) => ({
      name: QUEUE_NAMES.sendPush,
      data: {
        leg,
        change,
        stateAfterChange: state,
        subscriptionIds: batch,
        expiresAtMs: nowMs + getMessageTtlMs(change),
      },
    })),
  );
}

function createMessage(
  { leg, change, expiresAtMs }: PushJob,
  { pushToken, use24h, flightId }: Subscriber,
  nowMs: number,
): PushMessage {
  return {
    to: pushToken,
    ...describeChange(change, leg, { use24h, nowMs }),
    data: { flightId },
    channelId: FLIGHT_CHANNEL_ID,
    ttl: Math.ceil((expiresAtMs - nowMs) / SECOND_MS),
    priority: 'high',
    sound: 'default',
  };
}

async function isJobOutdated({ database, clock }: NotificationContext, job: PushJob): Promise<boolean> {
  if (job.expiresAtMs <= clock.getNowMs()) return true;
  const [flight] = await database.select().from(watchedFlights).where(eq(watchedFlights.id, job.leg.id));
  const currentState = announcedStateSchema.safeParse(flight?.announcedState).data;
  return currentState !== undefined && isChangeSuperseded(job.change, job.stateAfterChange, currentState);
}

async function handleTickets(
  { database, jobQueue }: NotificationContext,
  job: PushJob,
  subscribers: Subscriber[],
  tickets: PushTicket[],
): Promise<void> {
  const unregisteredIds: string[] = [];
  const retryableIds: string[] = [];
  const subscriptionIdsByTicketId: Record<string, string> = {};
  for (const [index, { id }] of subscribers.entries()) {
    const ticket = tickets[index];
    if (ticket?.status === 'accepted') subscriptionIdsByTicketId[ticket.id] = id;
    if (ticket?.status === 'unregistered') unregisteredIds.push(id);
    if (ticket?.status === 'retryable') retryableIds.push(id);
  }

  if (retryableIds.length > 0) {
    const retryJob: PushJob = { ...job, subscriptionIds: retryableIds };
    await jobQueue.send(QUEUE_NAMES.sendPush, retryJob, { startAfter: RESEND_DELAY_SECONDS });
  }
  if (Object.keys(subscriptionIdsByTicketId).length > 0) {
    const receiptJob: ReceiptJob = { subscriptionIdsByTicketId };
    await jobQueue.send(QUEUE_NAMES.readReceipts, receiptJob, { startAfter: RECEIPT_DELAY_SECONDS });
  }
  await deletePushTokens(database, unregisteredIds);
}

export async function sendPushBatch(context: NotificationContext, job: PushJob): Promise<void> {
  const { database, providers, clock } = context;
  if (await isJobOutdated(context, job)) return;
  const subscribers = await database
    .select()
    .from(subscriptions)
    .where(inArray(subscriptions.id, job.subscriptionIds));
  if (subscribers.length === 0) return;

  const messages = subscribers.map((subscriber) => createMessage(job, subscriber, clock.getNowMs()));
  await handleTickets(context, job, subscribers, await providers.push.sendMessages(messages));
}

export async function readReceipts(
  { database, providers }: NotificationContext,
  jobs: ReceiptJob[],
): Promise<void> {
  const subscriptionIds = new Map(jobs.flatMap((job) => Object.entries(job.subscriptionIdsByTicketId)));
  const ticketIds = await providers.push.fetchUnregisteredTicketIds([...subscriptionIds.keys()]);
  await deletePushTokens(
    database,
    ticketIds.flatMap((ticketId) => subscriptionIds.get(ticketId) ?? []),
  );
}
