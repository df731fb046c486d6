import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { drawTile } from '../../../dev/pictures/tile';

/** Serves map tiles from loopback. */
export async function startTiles() {
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'content-type': 'image/svg+xml', connection: 'close' }).end(drawTile());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.svg`,
    stop: () => once(server.close(), 'close'),
  };
}
