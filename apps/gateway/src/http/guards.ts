import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import helmet from 'helmet';
import type { Context } from '../context';
import type { App } from './app';

export const bearerOf = (request: Pick<FastifyRequest, 'headers'>): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** The policy lets the browser app load nothing from a third party but map tiles. */
export async function addGuards(
  app: App,
  { settings, tokens }: Pick<Context, 'settings' | 'tokens'>,
): Promise<void> {
  const tiles = new URL(settings.MAP_TILE_URL).origin.replace('{s}', '*');
  // Not through @fastify/helmet, which builds the policy anew for every request.
  const forPages = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', tiles],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // OpenStreetMap refuses tile requests that carry no Referer.
    referrerPolicy: { policy: 'strict-origin' },
  });
  const [noSniff, httpsOnly] = [helmet.noSniff(), helmet.hsts()];
  app.addHook('onRequest', ({ raw: request }, { raw: reply }, done) => {
    // No page is asked for with a bearer token, and a page's policies would be most of the bytes of every poll.
    if (bearerOf(request) === '') forPages(request, reply, () => done());
    else noSniff(request, reply, () => httpsOnly(request, reply, done));
  });

  // Counted by session, since a whole depot shares one address.
  await app.register(rateLimit, {
    global: false,
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    cache: 50_000,
    keyGenerator: async (request) => (await tokens.read(bearerOf(request)))?.sessionId ?? request.ip,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  // As the application's own hook it runs before authentication, so a flood never reaches the database.
  app.addHook('onRequest', app.rateLimit());
}
