import { refuse, uploadReplySchema, limits } from '@emt/domain';
import * as z from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { uuidParams } from '../http/params';
import { readableBy } from '../tasks/scope';
import { downloadSchema, sendMedia } from './download';
import { upload } from './upload';

export function mediaRoutes(app: App, context: Pick<Context, 'volume' | 'clock'>): void {
  void app.register((bytes: App, _options, ready) => {
    bytes.removeAllContentTypeParsers();
    bytes.addContentTypeParser('*', (_request, _body, done) => done(null));
    bytes.post(
      '/media',
      {
        decompress: false,
        schema: {
          summary: "Send a media record's file, whole or in pieces",
          consumes: ['application/octet-stream'],
          querystring: uuidParams.extend({ offset: z.coerce.number().int().nonnegative().default(0) }),
          response: { 200: uploadReplySchema },
        },
      },
      async ({ database, caller, query, raw, headers }, reply) => {
        if (Number(headers['content-length']) > limits.videoBytes) {
          return reply.header('connection', 'close').refuse(refuse('file_too_large'));
        }
        try {
          const outcome = await upload(context, database, {
            ...query,
            employeeId: caller.employee.id,
            body: raw,
          });
          return outcome.ok ? outcome.value : await reply.refuse(outcome);
        } catch (error) {
          // A phone that loses its signal is no fault of the gateway's, and is not there to hear the reply.
          if (error !== raw.errored) throw error;
          return await reply.refuse(refuse('invalid', 'The upload was cut short.'));
        } finally {
          // A sender may not read the reply until it has sent everything.
          raw.resume();
        }
      },
    );
    ready();
  });

  app.get('/media/:id', { schema: downloadSchema }, (request, reply) =>
    sendMedia(context.volume, request, reply, readableBy(request.caller.employee)),
  );
}
