import { errorResponseSchema } from '@airport/domain/api';
import type { z } from 'zod';

import { ApiError, type ApiErrorKind } from './api-error';

const DEFAULT_TIMEOUT_MS = 10_000;

interface ApiRequest<Body> {
  path: string;
  method?: 'GET' | 'PUT' | 'DELETE';
  query?: Record<string, string | number | undefined>;
  body?: object;
  /** Validates the response. A response without a body is validated as undefined. */
  schema: z.ZodType<Body>;
  timeoutMs?: number;
  /** Receives the headers of a valid response. */
  onHeaders?: (headers: Headers) => void;
}

export type SendRequest = <Body>(request: ApiRequest<Body>) => Promise<Body>;

export function createUrl(baseUrl: string, path: string, query: ApiRequest<unknown>['query'] = {}): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.append(name, String(value));
  }
  const queryString = parameters.toString();
  return `${baseUrl.replace(/\/+$/, '')}${path}${queryString && `?${queryString}`}`;
}

function getErrorKind(status: number): ApiErrorKind {
  if (status === 404) return 'notFound';
  if (status === 429) return 'rateLimited';
  return status < 500 ? 'invalidRequest' : 'unavailable';
}

function parseResponse<Body>({ path, schema }: ApiRequest<Body>, status: number, text: string): Body {
  try {
    const json: unknown = status === 204 ? undefined : JSON.parse(text);
    if (status < 300) return schema.parse(json);
    const { error } = errorResponseSchema.parse(json);
    throw new ApiError(getErrorKind(status), `${error.message} (path=${path}, status=${status})`, error.code);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // A captive portal or a proxy answers with HTML, under any status.
    throw new ApiError(
      'invalidResponse',
      `Response does not match its schema (path=${path}, status=${status})`,
    );
  }
}

export function createHttpClient(baseUrl: string): SendRequest {
  return async function sendRequest(request) {
    const { path, method = 'GET', query, body, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    let response: Response;
    let text: string;
    try {
      response = await fetch(createUrl(baseUrl, path, query), {
        method,
        headers: body && { 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        signal: abortController.signal,
      });
      text = await response.text();
    } catch (error) {
      throw abortController.signal.aborted
        ? new ApiError('timeout', `Request timed out after ${timeoutMs} ms (path=${path})`)
        : new ApiError('network', `Request failed (path=${path}): ${String(error)}`);
    } finally {
      clearTimeout(timer);
    }
    const responseBody = parseResponse(request, response.status, text);
    request.onHeaders?.(response.headers);
    return responseBody;
  };
}
