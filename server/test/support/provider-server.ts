import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Responder = (response: ServerResponse) => void;

export interface ProviderServer {
  baseUrl: string;
  requests: { url: URL; headers: IncomingHttpHeaders }[];
  respond: Responder;
}

export function respondWithJson(body: unknown): Responder {
  return (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export function respondWithStatus(statusCode: number, headers: Record<string, string> = {}): Responder {
  return (response) => response.writeHead(statusCode, headers).end();
}

/** Runs a loopback HTTP server for the calling test file. A test sets `respond` and reads `requests`. */
export function setUpProviderServer(): ProviderServer {
  const providerServer: ProviderServer = { baseUrl: '', requests: [], respond: respondWithStatus(500) };
  const httpServer = createServer((request, response) => {
    providerServer.requests.push({
      url: new URL(request.url ?? '', providerServer.baseUrl),
      headers: request.headers,
    });
    providerServer.respond(response);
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
