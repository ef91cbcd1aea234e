/** An error whose `code` and `message` are safe to send to a client. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly retryAfterMs: number | undefined;

  constructor(statusCode: number, code: string, message: string, retryAfterMs?: number) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export class RateLimitError extends HttpError {
  constructor(message: string, retryAfterMs: number) {
    super(429, 'rate_limited', message, retryAfterMs);
  }
}

/** The feed has no key, so a retry cannot succeed. */
export class NotConfiguredError extends HttpError {
  constructor(feedName: string) {
    super(503, 'provider_not_configured', `No provider is configured (feed=${feedName})`);
  }
}

/** The provider failed or is paused. */
export class UnavailableError extends HttpError {
  constructor(message: string, retryAfterMs?: number) {
    super(503, 'provider_unavailable', message, retryAfterMs);
  }
}

/** The caller's share of the daily quota is spent, or cannot be counted. Another share may still succeed. */
export class QuotaError extends UnavailableError {}
