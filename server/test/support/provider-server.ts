import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface RecordedRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  /** Parsed JSON; undefined without a body. */
  body: unknown;
}

export type Responder = (response: ServerResponse, request: RecordedRequest) => void;

export interface ProviderServer {
  baseUrl: string;
  requests: RecordedRequest[];
  respond: Responder;
}

export function respondWithJson(body: unknown, statusCode = 200): Responder {
  return (response) =>
    response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export function respondWithStatus(statusCode: number, headers: Record<string, string> = {}): Responder {
  return (response) => response.writeHead(statusCode, headers).end();
}

/** Runs a loopback HTTP server for the calling test file. A test sets `respond` and reads `requests`. */
export function setUpProviderServer(): ProviderServer {
  const providerServer: ProviderServer = { baseUrl: '', requests: [], respond: respondWithStatus(500) };
  const httpServer = createServer((request, response) => {
    void text(request).then((bodyText) => {
      const recordedRequest: RecordedRequest = {
        url: new URL(request.url ?? '', providerServer.baseUrl),
        headers: request.headers,
        body: bodyText ? JSON.parse(bodyText) : undefined,
      };
      providerServer.requests.push(recordedRequest);
      providerServer.respond(response, recordedRequest);
    });
  });

  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    providerServer.baseUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  });
  beforeEach(() => {
    providerServer.requests = [];
    providerServer.respond = respondWithStatus(500);
  });
  afterAll(() => {
    httpServer.closeAllConnections();
    httpServer.close();
  });
  return providerServer;
}
