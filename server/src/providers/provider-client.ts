import { z } from 'zod';

import type { Logger } from '../logger';
import { ProviderError } from './provider-error';

const DEFAULT_TIMEOUT_MS = 8000;
const MAX_BODY_BYTES = 4 * 1024 * 1024;
const PRODUCT_TOKEN = 'AirportFlightInfo/1.0';

/** What every HTTP adapter is configured with. */
export interface ClientOptions {
  baseUrl: string;
  logger: Logger;
  /** A URL or an email address at which a provider can reach the operator. */
  contact?: string;
  timeoutMs?: number;
}

export interface AdapterOptions extends ClientOptions {
  dailyQuota: number;
}

interface ProviderRequest<Body> {
  /** Starts with a slash. Pass each variable segment through `encodeURIComponent`. */
  path: string;
  query?: Record<string, string>;
  /** Sent as JSON, with POST. */
  body?: unknown;
  /** Validates the response. A 204 response is validated as `undefined`. */
  schema: z.ZodType<Body>;
  /** An error status whose body is validated and returned like that of a success. */
  acceptedErrorStatus?: number;
}

export interface ProviderClient {
  requestJson<Body>(request: ProviderRequest<Body>): Promise<Body>;
  /** Logs and skips invalid rows. Throws when all are invalid, so a changed format is not an empty result. */
  parseRows<Row>(rows: unknown[], rowSchema: z.ZodType<Row>): Row[];
}

async function readText(response: Response, path: string): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) {
      throw new ProviderError(`Response body exceeds ${MAX_BODY_BYTES} bytes (path=${path})`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString('utf8');
}

/** Errors name the path only: headers hold keys, and a query or a response body can repeat them. */
export function createProviderClient(
  name: string,
  { baseUrl, logger, contact, timeoutMs = DEFAULT_TIMEOUT_MS }: ClientOptions,
  headers: Record<string, string> = {},
): ProviderClient {
  // adsb.lol answers 403 to a generic User-Agent such as Node's default.
  const userAgent = `${PRODUCT_TOKEN} (${contact ? `+${contact}` : 'St. Thomas airport app'})`;

  async function fetchJson({
    path,
    query,
    body,
    acceptedErrorStatus,
  }: ProviderRequest<unknown>): Promise<unknown> {
    const url = new URL(baseUrl.replace(/\/$/, '') + path);
    url.search = new URLSearchParams(query).toString();
    const response = await fetch(url, {
      method: body === undefined ? 'GET' : 'POST',
      headers: {
        accept: 'application/json',
        'user-agent': userAgent,
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
      // Following a redirect would forward the key to another host.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok && response.status !== acceptedErrorStatus) {
      await response.body?.cancel();
      throw new ProviderError(`${name} responded with HTTP ${response.status} (path=${path})`, {
        statusCode: response.status,
        retryAfter: response.headers.get('retry-after') ?? undefined,
      });
    }
    return response.status === 204 ? undefined : JSON.parse(await readText(response, path));
  }

  function convertError(error: unknown, path: string): ProviderError {
    if (error instanceof ProviderError) return error;
    if (error instanceof SyntaxError) return new ProviderError(`${name} sent invalid JSON (path=${path})`);
    if (error instanceof DOMException && error.name === 'TimeoutError') {
      return new ProviderError(`${name} request timed out after ${timeoutMs} ms (path=${path})`);
    }
    return new ProviderError(`${name} request failed (path=${path})`, { cause: error });
  }

  return {
    async requestJson(request) {
      const json = await fetchJson(request).catch((error: unknown) => {
        throw convertError(error, request.path);
      });
      const result = request.schema.safeParse(json);
      if (result.success) return result.data;
      throw new ProviderError(
        `${name} sent an unexpected shape (path=${request.path}): ${z.prettifyError(result.error)}`,
      );
    },

    parseRows(rows, rowSchema) {
      const validRows = rows.flatMap((row, rowIndex) => {
        const result = rowSchema.safeParse(row);
        if (result.success) return [result.data];
        logger.warn(
          { provider: name, rowIndex, problem: z.prettifyError(result.error) },
          'Skipped an invalid row',
        );
        return [];
      });
      if (rows.length > 0 && validRows.length === 0) {
        throw new ProviderError(`${name} sent no valid row (rowCount=${rows.length})`);
      }
      return validRows;
    },
  };
}
