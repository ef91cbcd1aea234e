/** A failed provider request. Its message is for the log and never reaches a client. */
export class ProviderError extends Error {
  readonly statusCode: number | undefined;
  /** The response's `Retry-After` header: seconds, or an HTTP date. */
  readonly retryAfter: string | undefined;

  constructor(message: string, details: { statusCode?: number; retryAfter?: string; cause?: unknown } = {}) {
    super(message, { cause: details.cause });
    this.statusCode = details.statusCode;
    this.retryAfter = details.retryAfter;
  }
}
