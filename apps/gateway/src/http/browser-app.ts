import fastifyStatic from '@fastify/static';
import type { App } from './app';

/** Expo puts a hash of the content in these files' names. */
const hashed = /[.-][0-9a-f]{32}\./;

export async function serveBrowserApp(app: App, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    decorateReply: false,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header('cache-control', hashed.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
