import type { MetaReply } from '@emt/gateway/alerts/whatsapp';
import Fastify, { type FastifyReply } from 'fastify';
import { metaCodes } from './rules';
import type { WhatsAppStandIn } from './stand-in';

const maxDocumentBytes = 100 * 1024 * 1024;

function answer(reply: FastifyReply, outcome: MetaReply, success: (id: string) => object): FastifyReply {
  return outcome.ok ? reply.send(success(outcome.id)) : refuse(reply, outcome.code);
}

function refuse(reply: FastifyReply, code: number | null): FastifyReply {
  if (code === null) return reply.code(502).type('text/html').send('<h1>Bad Gateway</h1>');
  const details = 'The stand-in refused this request.';
  return reply
    .code(code === metaCodes.badToken ? 401 : code === metaCodes.somethingWentWrong ? 500 : 400)
    .send({ error: { code, message: `(#${code}) ${details}`, error_data: { details } } });
}

/** Puts a stand-in behind the Cloud API's routes, on a free loopback port. `url` is the `WHATSAPP_BASE_URL`. */
export async function serveWhatsApp(
  standIn: WhatsAppStandIn,
  account: { WHATSAPP_TOKEN: string; WHATSAPP_PHONE_NUMBER_ID: string },
): Promise<{ url: string; close: () => Promise<void> }> {
  const app = Fastify({ bodyLimit: maxDocumentBytes, forceCloseConnections: true });
  const sender = `/${account.WHATSAPP_PHONE_NUMBER_ID}`;

  app.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  app.addHook('onRequest', async ({ headers }, reply) => {
    if (headers.authorization !== `Bearer ${account.WHATSAPP_TOKEN}`)
      return refuse(reply, metaCodes.badToken);
  });
  app.setNotFoundHandler((_request, reply) => refuse(reply, metaCodes.invalidParameter));
  app.setErrorHandler((_error, _request, reply) => refuse(reply, metaCodes.invalidParameter));

  app.post(`${sender}/messages`, async ({ body }, reply) =>
    answer(reply, await standIn.send(body), (id) => ({ messaging_product: 'whatsapp', messages: [{ id }] })),
  );

  app.post<{ Body: Buffer<ArrayBuffer> }>(`${sender}/media`, async ({ body, headers }, reply) => {
    const form = await new Response(body, {
      headers: { 'content-type': headers['content-type'] ?? '' },
    }).formData();
    const file = form.get('file');
    if (
      form.get('messaging_product') !== 'whatsapp' ||
      !(file instanceof File) ||
      file.type !== 'application/pdf'
    )
      return refuse(reply, metaCodes.invalidParameter);
    const pdf = { filename: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    return answer(reply, await standIn.upload(pdf), (id) => ({ id }));
  });

  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
