import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type LevelWithSilent, type Logger, pino, stdSerializers } from 'pino';

export type { Logger };

/** A drizzle error repeats the query's parameters, which can be secret, so only its cause is logged. */
function serializeError(error: Error): object {
  const loggedError = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(loggedError instanceof Error)) return { message: String(loggedError) };
  const { type, message, stack } = stdSerializers.err(loggedError);
  return { type, message, stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
