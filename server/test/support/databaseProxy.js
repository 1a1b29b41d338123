import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Forwards TCP connections to the test database. `stop()` and `start()` do to its clients what a
 * PostgreSQL restart does, without affecting other users of the same cluster.
 */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const proxyServer = net.createServer(socket => {
    sockets.add(socket);
    const upstream = net.connect(target.port || DEFAULT_POSTGRES_PORT, target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const listen = port => once(proxyServer.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = proxyServer.address();

  return {
    url: Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port }).href,
    start: () => listen(port),
    stop() {
      proxyServer.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
