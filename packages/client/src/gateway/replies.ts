import {
  entryResultSchema,
  errorSchema,
  knownOnly,
  missingSchema,
  notificationSchema,
  outboxReplySchema,
  removalSchema,
  syncReplySchema,
  type ErrorBody,
  type OutboxReply,
  type SyncReply,
} from '@emt/domain';
import * as z from 'zod';

// Replies as a phone reads them. The gateway may be newer, and one word that the phone lacks must not stop its queue.

const { code, reason } = errorSchema.shape;
const cause = {
  code: code.catch('invalid'),
  reason: reason.nullable().catch(null),
  missing: knownOnly(missingSchema),
};
const withReason = <Body extends z.infer<z.ZodObject<typeof cause>>>(body: Body) => ({
  ...body,
  reason: body.reason ?? body.code,
});

export const errorReply: z.ZodType<ErrorBody> = errorSchema.extend(cause).transform(withReason);

const [accepted, refused] = entryResultSchema.options;

export const outboxReply: z.ZodType<OutboxReply> = outboxReplySchema.extend({
  results: z.array(accepted.or(refused.extend(cause).transform(withReason))),
});

export const syncReply: z.ZodType<SyncReply> = syncReplySchema.extend({
  removed: z.array(removalSchema.extend({ reason: removalSchema.shape.reason.catch('out_of_scope') })),
  notifications: knownOnly(notificationSchema),
});
