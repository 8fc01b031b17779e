import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { onTestFinished } from 'vitest';

const HOST = '127.0.0.1';

/** Forwards a free loopback port to `target`. `stop` drops and refuses connections until `start`. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();

  function stop() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  onTestFinished(stop);
  return {
    address: `${HOST}:${port}`,
    stop,
    start: () => once(server.listen(port, HOST), 'listening'),
  };
}

/** `url` reaches the database of `databaseUrl` through the proxy. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return { ...proxy, url: `postgres://${credentials}@${proxy.address}/${database}` };
}
