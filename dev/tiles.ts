import { createServer } from 'node:http';
import sharp from 'sharp';
import { listen, type Listening } from './listen';
import { drawTile } from './pictures/tile';

/** Stands in for a tile service. Its address is the template that MAP_TILE_URL takes. */
export async function startTiles(): Promise<Listening> {
  const server = createServer(({ url = '' }, response) => {
    const [x = 0, y = 0] = url.split('/').slice(-2).map(Number);
    // A real service sends pixels, which cost a browser far less than a drawing does.
    sharp(Buffer.from(drawTile(x, y)))
      .png()
      .toBuffer()
      .then(
        (tile) => response.writeHead(200, { 'content-type': 'image/png' }).end(tile),
        () => response.writeHead(404).end(),
      );
  });
  const { url, stop } = await listen(server);
  return { url: `${url}/{z}/{x}/{y}`, stop };
}
