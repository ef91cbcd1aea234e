export type ApiErrorKind =
  'network' | 'timeout' | 'invalidResponse' | 'invalidRequest' | 'notFound' | 'rateLimited' | 'unavailable';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The `error.code` of the server's response, if it sent one. */
  readonly code?: string;

  constructor(kind: ApiErrorKind, message: string, code?: string) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.code = code;
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}
