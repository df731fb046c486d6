import {
  answerSchema,
  findingSchema,
  holdSchema,
  mediaItemSchema,
  milestoneSchema,
  partSchema,
  repairSchema,
  scanSchema,
  serviceStateSchema,
  signatureSchema,
  statusChangeSchema,
  timestamp,
  visitSchema,
  workNoteSchema,
} from '@emt/domain';
import * as z from 'zod';

const about = <const Kind extends string, Record extends z.ZodType>(record: Record, ...kinds: Kind[]) =>
  z.object({
    id: z.int().describe('Rises through the feed. It needs 64 bits.'),
    kind: z.enum(kinds),
    taskId: z.string(),
    at: timestamp.describe(
      "When it happened by the phone's clock, or for removals and late arrivals, by the gateway's.",
    ),
    record,
  });

const { from, to } = statusChangeSchema.shape;

const eventSchema = z
  .discriminatedUnion('kind', [
    about(statusChangeSchema.omit({ alertState: true }), 'status_changed').extend({
      from,
      to,
      fingerprint: z.string().nullable().describe("On approval, the sealed report's SHA-256."),
    }),
    about(visitSchema, 'checked_in', 'checked_out'),
    about(findingSchema, 'finding_raised', 'finding_changed', 'finding_withdrawn'),
    about(repairSchema, 'finding_fixed', 'finding_reopened'),
    about(serviceStateSchema, 'out_of_service', 'back_in_service'),
    about(holdSchema, 'hold_placed', 'hold_cleared'),
    about(milestoneSchema, 'emergency_milestone'),
    about(partSchema, 'part_added', 'part_removed'),
    about(signatureSchema.omit({ strokes: true }), 'signature_added', 'signature_removed'),
    about(z.union([scanSchema, answerSchema, mediaItemSchema, workNoteSchema]), 'late_evidence').extend({
      collection: z.enum(['scans', 'answers', 'media', 'workNotes']).describe('Its list in the task file.'),
    }),
    about(mediaItemSchema.pick({ id: true, by: true, sha256: true }), 'late_file'),
  ])
  .meta({ id: 'Event' });
export type FeedEvent = z.infer<typeof eventSchema>;

type WithoutId<Each> = Each extends unknown ? Omit<Each, 'id'> : never;
export type UnnumberedEvent = WithoutId<FeedEvent>;

export const feedPageSchema = z.object({
  events: z.array(eventSchema),
  next: z.string().describe('Pass it as `after`, until a page holds no events.'),
  epoch: z.string().describe('Changes when the database is restored from a backup.'),
  restored: z
    .boolean()
    .describe(
      'A restore lies between `after` and `next`. Push every record again, and expect repeated events.',
    ),
});
export type FeedPage = z.infer<typeof feedPageSchema>;
