import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback TCP proxy that simulates outages without touching the PostgreSQL server. */
export interface DatabaseProxy {
  databaseUrl: string;
  /** Closes every connection and refuses new ones, like a stopped server. */
  refuseConnections(): Promise<void>;
  /** Keeps connections open and relays nothing, like a network partition. */
  suspendTraffic(): void;
  /** Relays new connections again. Suspended ones stay silent, as they do after a failover. */
  restoreService(): Promise<void>;
}

export async function startDatabaseProxy(targetUrl: string): Promise<DatabaseProxy> {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isSuspended = false;

  function trackSocket(socket: Socket): void {
    sockets.add(socket);
    socket.setNoDelay();
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (isSuspended) return;
    const upstream = connect(Number(target.port || 5432), target.hostname);
    trackSocket(upstream);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: proxyUrl.toString(),
    refuseConnections() {
      for (const socket of sockets) socket.destroy();
      return new Promise((resolve) => server.close(() => resolve()));
    },
    suspendTraffic() {
      isSuspended = true;
      for (const socket of sockets) socket.unpipe();
    },
    async restoreService() {
      isSuspended = false;
      if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
