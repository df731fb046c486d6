import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

export interface Listening {
  url: string;
  stop: () => Promise<void>;
}

export const loopbackUrl = (port: number): string => `http://127.0.0.1:${port}`;

/** Opens a server on loopback, on any free port unless one is given. Stopping it cuts WebSockets too. */
export async function listen(server: Server, port = 0): Promise<Listening> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: loopbackUrl((server.address() as AddressInfo).port),
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
