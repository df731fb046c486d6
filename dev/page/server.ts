import Fastify from 'fastify';
import * as z from 'zod';
import { accounts, sites, type Person } from '../demo/company';
import { trappedPassenger } from '../demo/schedule';
import type { Demo } from '../run/demo';
import type { DevSettings } from '../run/settings';
import { bundlePage } from './bundle';
import { whatsAppModes, type PageState } from './state';

interface PageParts {
  ports: DevSettings['ports'];
  demo: () => Demo;
  startAfresh: () => Promise<void>;
}

const inboxLength = 200;

function personIn(body: unknown): Person {
  const { employeeId } = z.object({ employeeId: z.string() }).parse(body);
  const person = accounts.find(({ id }) => id === employeeId);
  if (!person) throw new Error('There is no such demo account.');
  return person;
}

/** Serves the dev page and does what its buttons ask. Gives its address. */
export async function startPage({ ports, demo, startAfresh }: PageParts): Promise<string> {
  const app = Fastify();
  const files = await bundlePage();
  let startingAfresh: Promise<void> | undefined;

  // Any site that is open in the same browser could otherwise press these buttons.
  app.addHook('onRequest', async ({ method, headers }, reply) => {
    if (method === 'POST' && headers['sec-fetch-site'] !== 'same-origin') return reply.code(403).send();
  });

  app.get('/', (_request, reply) => reply.type('text/html').send(files.get('index.html')));
  app.get('/page.js', (_request, reply) => reply.type('text/javascript').send(files.get('page.js')));
  app.get('/page.css', (_request, reply) => reply.type('text/css').send(files.get('page.css')));

  app.get('/state', (): PageState => {
    const { id, meta } = demo();
    const newest = meta.inbox().slice(-inboxLength).reverse();
    const messages = newest.map(({ id, to, language, text, atMs, pdf }) => ({
      id,
      to,
      language,
      text,
      atMs,
      pdfName: pdf?.filename,
    }));
    return { demoId: id, ports, whatsApp: meta.mode(), messages };
  });

  app.get<{ Params: { id: string } }>('/messages/:id/:filename', ({ params }, reply) => {
    const pdf = demo()
      .meta.inbox()
      .find(({ id }) => id === params.id)?.pdf;
    return pdf ? reply.type('application/pdf').send(pdf.bytes) : reply.code(404).send();
  });

  app.post('/whatsapp', ({ body }, reply) => {
    demo().meta.setMode(z.object({ mode: z.enum(whatsAppModes) }).parse(body).mode);
    return reply.send();
  });
  app.post('/release', ({ body }) => demo().erp.release(personIn(body)));
  app.post('/emergency', ({ body }) =>
    demo().erp.assign(trappedPassenger(sites.olaya, personIn(body), Date.now())),
  );
  app.post('/afresh', () => (startingAfresh ??= startAfresh().finally(() => (startingAfresh = undefined))));

  return app.listen({ host: '127.0.0.1', port: ports.page });
}
