import * as z from 'zod';
import { erpId, instant, latitude, longitude, text, uuid } from '../model/fields';
import { limits, signatureBox } from '../model/limits';
import {
  components,
  holdReasons,
  mediaKinds,
  mediaPhases,
  milestoneKinds,
  returnReasons,
  severities,
  taskStatuses,
} from '../model/vocabulary';
import { refuseInvalid, type Outcome } from './errors';

const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);
const note = text(limits.noteChars);
const name = text(limits.nameChars).trim();
const accuracy = z.number().nonnegative();

function kind<const Entity extends string, const Op extends string, Payload extends z.ZodRawShape>(
  entity: Entity,
  op: Op,
  payload: Payload,
  entityId: z.ZodType<string, string> = uuid,
) {
  return z.object({
    id: uuid,
    v: z.literal(1),
    entity: z.literal(entity),
    entityId,
    op: z.literal(op),
    payload: z.object({ taskId: erpId, ...payload }),
    createdAt: instant,
    resent: z.boolean().optional().describe('Acknowledged before a restore from backup. It alerts nobody.'),
  });
}

/** Answers and work notes are identified by their payload, so any `entityId` will do. */
const anyId = text(4 * limits.idChars);
const answerKey = { elevatorId: erpId, itemKey: erpId };

/** The app's form checks a part by these too. */
export const partFields = {
  name: name.min(1),
  number: name.default(''),
  quantity: z.number().positive().max(1_000_000),
  elevatorId: orNull(erpId),
};

const upserts = z.discriminatedUnion('entity', [
  kind('visit', 'upsert', {
    checklistTemplateId: erpId.optional().describe('The template that `templateVersion` belongs to.'),
    templateVersion: z.int32(),
    arriveAt: instant,
    arriveLat: orNull(latitude),
    arriveLng: orNull(longitude),
    arriveAccuracyM: orNull(accuracy),
    arriveMocked: z.boolean().nullish(),
    departAt: orNull(instant),
    departLat: orNull(latitude),
    departLng: orNull(longitude),
    departAccuracyM: orNull(accuracy),
    departMocked: z.boolean().nullish(),
    clockWentBack: z
      .boolean()
      .optional()
      .describe("At check-out the phone's clock stood before the check-in."),
  }),
  kind('scan', 'upsert', { rawCode: text(limits.scannedCodeChars), scannedAt: instant }),
  kind(
    'answer',
    'upsert',
    { ...answerKey, value: z.union([z.boolean(), z.number(), note]), answeredAt: instant },
    anyId,
  ),
  kind('media', 'upsert', {
    phase: z.enum(mediaPhases),
    kind: z.enum(mediaKinds),
    sizeBytes: z.int().nonnegative(),
    capturedAt: instant,
    durationS: orNull(z.number().nonnegative()),
    lat: orNull(latitude),
    lng: orNull(longitude),
    elevatorId: orNull(erpId),
    findingId: orNull(uuid),
  }),
  kind('workNote', 'upsert', { text: note, at: instant }, anyId),
  kind('statusChange', 'upsert', {
    from: z.enum(taskStatuses),
    to: z.enum(taskStatuses),
    note: note.default(''),
    at: instant,
    after: uuid.nullable().describe('The `entityId` of the last status change that the author saw.'),
    returnReason: orNull(z.enum(returnReasons)),
    withoutMissingFiles: z
      .boolean()
      .optional()
      .describe('The supervisor approves although some files never came.'),
  }),
  kind('finding', 'upsert', {
    elevatorId: erpId,
    component: z.enum(components),
    severity: z.enum(severities),
    note: note.default(''),
    partNeeded: name.default(''),
    at: instant,
  }),
  kind('repair', 'upsert', { findingId: uuid, at: instant }),
  kind('serviceState', 'upsert', { elevatorId: erpId, outOfService: z.boolean(), at: instant }),
  kind('hold', 'upsert', { reason: z.enum(holdReasons), note: note.default(''), at: instant }),
  kind('milestone', 'upsert', { kind: z.enum(milestoneKinds), at: instant }),
  kind('part', 'upsert', { ...partFields, at: instant }),
  kind('signature', 'upsert', {
    name: name.min(1),
    strokes: z
      .array(
        z
          .array(z.int().min(0).max(signatureBox.width))
          .min(2)
          .refine((stroke) => stroke.length % 2 === 0, 'A stroke is made of x, y pairs'),
      )
      .min(1)
      .refine((strokes) => strokes.flat().length <= 2 * limits.signaturePoints, 'Too many points'),
    at: instant,
  }),
]);

const deletes = z.discriminatedUnion('entity', [
  kind('answer', 'delete', answerKey, anyId),
  kind('media', 'delete', {}),
  kind('finding', 'delete', {}),
  kind('repair', 'delete', {}),
  kind('part', 'delete', {}),
  kind('signature', 'delete', {}),
]);

/** One thing that a person did, as the outbox carries it. */
export const entrySchema = z.discriminatedUnion('op', [upserts, deletes]);
export type Entry = z.infer<typeof entrySchema>;
export type Entity = Entry['entity'];
export type Upsert<E extends Entity> = Extract<Entry, { op: 'upsert'; entity: E }>;
export type Delete = Extract<Entry, { op: 'delete' }>;

/** An entry before its defaults are filled in. */
type EntryInput = z.input<typeof entrySchema>;
export type PayloadInput<E extends Entity> = Extract<EntryInput, { op: 'upsert'; entity: E }>['payload'];

export const entryKinds: readonly Pick<Entry, 'entity' | 'op'>[] = [
  ...upserts.options,
  ...deletes.options,
].map(({ shape }) => ({ entity: shape.entity.value, op: shape.op.value }));

/** Where code may be generated at run time, `schema` can be a compiled `entrySchema`. */
export function parseEntry(raw: unknown, schema = entrySchema): Outcome<Entry> {
  const parsed = schema.safeParse(raw);
  return parsed.success ? { ok: true, value: parsed.data } : refuseInvalid(parsed.error);
}
