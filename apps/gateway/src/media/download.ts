import { refuse } from '@emt/domain';
import type { FastifyReply } from 'fastify';
import type { Expression, SqlBool } from 'kysely';
import * as z from 'zod';
import type { Queries } from '../db/database';
import { uuidParams } from '../http/params';
import { shrinkPhoto } from './inspect';
import { storageKey, type Volume } from './volume';

const thumbnailEdgePx = 480;

export const downloadSchema = {
  summary: 'A photo or video, whole or by Range',
  produces: ['image/jpeg', 'video/mp4'],
  params: uuidParams,
  querystring: z.object({ size: z.literal('thumbnail').optional().describe('Shrinks a photo to 480 px.') }),
};

interface Download {
  database: Queries;
  params: z.infer<typeof downloadSchema.params>;
  query: z.infer<typeof downloadSchema.querystring>;
}

/** Sends a whole, recorded file, if its row of `tasks` meets `allowed`. */
export async function sendMedia(
  volume: Volume,
  { database, params, query }: Download,
  reply: FastifyReply,
  allowed: Expression<SqlBool>,
): Promise<FastifyReply> {
  const item = await database.run((db) =>
    db
      .selectFrom('media')
      .innerJoin('tasks', 'tasks.id', 'media.taskId')
      .select(['media.id', 'taskId', 'phase', 'kind'])
      .where('media.id', '=', params.id)
      .where('uploadState', '=', 'done')
      .where(allowed)
      .executeTakeFirst(),
  );
  if (!item || !(await volume.holds(item))) return reply.refuse(refuse('not_found'));
  if (query.size && item.kind === 'photo')
    return reply.type('image/jpeg').send(await shrinkPhoto(volume.pathOf(item), thumbnailEdgePx));
  return reply.sendFile(storageKey(item));
}
