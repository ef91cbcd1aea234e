import type { Clock } from './clock';
import type { Database } from './database/connect-database';
import type { Logger } from './logger';
import type { JobQueue } from './notifications/job-queue';
import type { Providers } from './providers/provider-types';

export interface ServerSettings {
  /** Whether `X-Forwarded-For` is trusted, or the comma-separated proxy addresses to trust it from. */
  trustProxy: boolean | string;
  /** The address at which phones reach this server. Without it, links use each request's own origin. */
  publicUrl?: string;
  /** How many distinct flights between other airports can be subscribed to, per departure date. */
  offBoardFlightsPerDay: number;
  rateLimitPerMinute: number;
  cacheMissLimitPerMinute: number;
  cacheMissLimitPerDay: number;
  boardTtlMs: number;
  /** How long a request waits for a refresh before it gets the last good value. */
  refreshWaitMs?: number;
  /** The shortest interval between position requests when a new callsign is waiting. */
  positionBatchIntervalMs?: number;
}

export interface ServerDependencies {
  database: Database;
  /** Without it, the instance stores subscriptions and leaves their notifications to other instances. */
  jobQueue?: JobQueue;
  providers: Providers;
  settings: ServerSettings;
  clock: Clock;
  logger: Logger;
}
