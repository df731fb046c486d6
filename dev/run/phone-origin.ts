import { createServer } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyServer } from 'httpxy';
import { listen, type Listening } from '../listen';

interface Surroundings {
  gatewayUrl: string;
  bundlerUrl: string;
  pagePort: number;
  demoId: () => string;
}

const yearS = 365 * 24 * 60 * 60;

/** One phone's origin, and so its own storage: the app from the bundler, and the gateway under /gateway. */
export function startPhoneOrigin(
  port: number,
  { gatewayUrl, bundlerUrl, pagePort, demoId }: Surroundings,
): Promise<Listening> {
  const proxy = createProxyServer();

  const server = createServer((request, response) => {
    const [, gatewayPath] = /^\/gateway(\/.*)/.exec(request.url ?? '') ?? [];
    if (request.url === '/') {
      // A phone that outlived its demo would take the new one for a restored backup, and send its old work again.
      const cookie = `demo-${port}=${demoId()}`;
      if (!request.headers.cookie?.includes(cookie)) response.setHeader('clear-site-data', '"storage"');
      response.setHeader('set-cookie', `${cookie}; Max-Age=${yearS}; HttpOnly`);
      response.setHeader(
        'content-security-policy',
        `frame-ancestors 127.0.0.1:${pagePort} localhost:${pagePort}`,
      );
    }
    request.url = gatewayPath ?? request.url;
    proxy
      .web(request, response, { target: gatewayPath ? gatewayUrl : bundlerUrl })
      .catch(() => response.destroy());
  });

  server.on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, { target: bundlerUrl }, head).catch(() => socket.destroy());
  });
  return listen(server, port);
}
