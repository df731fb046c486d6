import * as z from 'zod';
import { labelSchema } from './fields';
import { timestamp } from './records';
import {
  alertStates,
  components,
  holdReasons,
  mediaKinds,
  mediaPhases,
  milestoneKinds,
  positionFlags,
  returnReasons,
  scanResults,
  severities,
  taskStatuses,
} from './vocabulary';

// The records that people add to a task.

const authored = z.object({
  taskId: z.string(),
  by: z.string().describe('The id of the employee who recorded it.'),
  late: z.boolean().describe('It arrived while the report was frozen, so it is kept beside the report.'),
});
const identified = authored.extend({ id: z.string() });
const measure = z.number().nullable();

export const visitSchema = identified.extend({
  templateVersion: z.int(),
  arriveAt: timestamp,
  arriveLat: measure,
  arriveLng: measure,
  arriveAccuracyM: measure,
  distanceFromSiteM: measure.describe('At arrival.'),
  arriveFlags: z.array(z.enum(positionFlags)),
  departAt: timestamp.nullable(),
  departLat: measure,
  departLng: measure,
  departAccuracyM: measure,
  departDistanceM: measure,
  departFlags: z.array(z.enum(positionFlags)),
  departLate: z.boolean(),
  flaggedOffsite: z.boolean(),
  clockSkewS: z.number().describe("How far the phone's clock was ahead of the gateway's."),
  flaggedClock: z.boolean(),
});
export type Visit = z.infer<typeof visitSchema>;

export const scanSchema = identified.extend({
  elevatorId: z.string().nullable(),
  rawCode: z.string(),
  result: z.enum(scanResults),
  scannedAt: timestamp,
});
export type Scan = z.infer<typeof scanSchema>;

const answerValueSchema = z.union([z.string(), z.number(), z.boolean()]);
export type AnswerValue = z.infer<typeof answerValueSchema>;

export const answerSchema = authored.extend({
  elevatorId: z.string(),
  itemKey: z.string(),
  value: answerValueSchema,
  answeredAt: timestamp,
});
export type Answer = z.infer<typeof answerSchema>;

export const mediaItemSchema = identified.extend({
  phase: z.enum(mediaPhases),
  kind: z.enum(mediaKinds),
  sizeBytes: z.int(),
  durationS: measure,
  capturedAt: timestamp,
  lat: measure,
  lng: measure,
  elevatorId: z.string().nullable(),
  findingId: z.string().nullable(),
  uploadState: z.enum(['queued', 'done']).describe('Whether the gateway holds the whole file.'),
  remoteKey: z.string().nullable(),
  sha256: z.string().nullable(),
  fileLate: z.boolean().describe('The file arrived after approval, so the sealed report goes without it.'),
  reused: z.boolean().describe('The same file had already been sent for another task.'),
});
export type MediaItem = z.infer<typeof mediaItemSchema>;

export const workNoteSchema = authored.extend({ text: z.string(), at: timestamp });

export const statusChangeSchema = identified.omit({ late: true }).extend({
  from: z.enum(taskStatuses),
  to: z.enum(taskStatuses),
  note: z.string(),
  returnReason: z.enum(returnReasons).nullable(),
  at: timestamp,
  alertState: z.enum(alertStates),
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const findingSchema = identified.extend({
  elevatorId: z.string(),
  severity: z.enum(severities),
  component: z.enum(components).nullable().describe('Set when a technician raised the finding.'),
  answer: z
    .object({
      itemKey: z.string(),
      label: labelSchema,
      unit: z.string().nullable(),
      value: answerValueSchema,
    })
    .nullable()
    .describe('Set when an unhealthy checklist answer caused the finding.'),
  note: z.string(),
  partNeeded: z.string(),
  at: timestamp,
});
export type Finding = z.infer<typeof findingSchema>;

/** Carries a copy of the finding, which usually belongs to an earlier task. */
export const repairSchema = identified.extend({ finding: findingSchema, at: timestamp });

export const serviceStateSchema = identified.extend({
  elevatorId: z.string(),
  outOfService: z.boolean(),
  at: timestamp,
});

/** "Cannot continue". */
export const holdSchema = identified.extend({
  reason: z.enum(holdReasons),
  note: z.string(),
  at: timestamp,
  clearedAt: timestamp.nullable(),
});
export type Hold = z.infer<typeof holdSchema>;

export const milestoneSchema = identified.extend({ kind: z.enum(milestoneKinds), at: timestamp });

export const partSchema = identified.extend({
  name: z.string(),
  number: z.string(),
  quantity: z.number(),
  elevatorId: z.string().nullable(),
  at: timestamp,
});
export type Part = z.infer<typeof partSchema>;

export const signatureSchema = identified.extend({
  name: z.string(),
  strokes: z.array(z.array(z.number())).describe('Each stroke is x, y, x, y… in a box of 600 × 300.'),
  at: timestamp,
});
export type Signature = z.infer<typeof signatureSchema>;
