import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

/** A relay between a gateway and PostgreSQL, whose connections a test can cut, refuse or freeze. */
export async function openDatabaseLink(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'up' | 'down' | 'frozen' = 'up';

  function relay(from: Socket, to: Socket) {
    sockets.add(from.setNoDelay());
    from.on('data', (chunk) => state === 'up' && to.write(chunk));
    from.on('error', () => undefined);
    from.on('close', () => {
      sockets.delete(from);
      to.destroy();
    });
  }

  const server = createServer((near) => {
    if (state === 'down') return near.destroy();
    const far = connect(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
    relay(near, far);
    relay(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const cut = () => sockets.forEach((socket) => socket.destroy());
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgresql://${login}@127.0.0.1:${(server.address() as AddressInfo).port}/${database}`,
    cut,
    set(next: typeof state) {
      if (next !== 'frozen') cut();
      state = next;
    },
    close() {
      cut();
      server.close();
    },
  };
}
