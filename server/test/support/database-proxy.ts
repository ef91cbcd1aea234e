import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { Client } from 'pg';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Closes every connection, and closes new ones until `restore`. */
  cut(): void;
  /** Closes each connection when it next sends data, until `restore`. */
  cutOnNextQuery(): void;
  /** Keeps connections open and discards their data, until `restore`. */
  discardData(): void;
  restore(): void;
}

/** Runs a loopback TCP proxy in front of PostgreSQL for the calling test file. */
export function setUpDatabaseProxy(databaseUrl: string): DatabaseProxy {
  const { host, port, user = '', password, database } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clientSockets = new Set<Socket>();
  let mode: 'forward' | 'close' | 'discard' = 'forward';

  const tcpServer = createServer({ noDelay: true }, (clientSocket) => {
    const databaseSocket = connect(target);
    clientSockets.add(clientSocket);
    function closeSockets(): void {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      databaseSocket.destroy();
    }
    for (const socket of [clientSocket, databaseSocket])
      socket.on('error', closeSockets).on('close', closeSockets);
    databaseSocket.pipe(clientSocket);
    clientSocket.on('data', (chunk) => {
      if (mode === 'forward') databaseSocket.write(chunk);
      if (mode === 'close') closeSockets();
    });
  });

  const proxy: DatabaseProxy = {
    databaseUrl: '',
    cut() {
      mode = 'close';
      for (const socket of clientSockets) socket.destroy();
    },
    cutOnNextQuery: () => (mode = 'close'),
    discardData: () => (mode = 'discard'),
    restore: () => (mode = 'forward'),
  };

  beforeAll(async () => {
    await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
    const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
    proxy.databaseUrl = `postgresql://${credentials}@127.0.0.1:${(tcpServer.address() as AddressInfo).port}/${database}`;
  });
  beforeEach(() => void proxy.restore());
  afterAll(() => void tcpServer.close());
  return proxy;
}
