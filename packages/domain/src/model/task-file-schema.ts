import * as z from 'zod';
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
  visitSchema,
  workNoteSchema,
} from './evidence';
import { clientSchema, elevatorSchema, taskSchema, timestamp } from './records';
import { visitTypes } from './vocabulary';

/** Each list is in the order in which its records first reached the gateway. */
const collectionsSchema = z.object({
  visits: z.array(visitSchema),
  scans: z.array(scanSchema),
  answers: z.array(answerSchema),
  media: z.array(mediaItemSchema),
  workNotes: z.array(workNoteSchema),
  statusChanges: z.array(statusChangeSchema),
  findings: z.array(findingSchema),
  repairs: z.array(repairSchema),
  serviceStates: z.array(serviceStateSchema),
  holds: z.array(holdSchema),
  milestones: z.array(milestoneSchema),
  parts: z.array(partSchema),
  signatures: z.array(signatureSchema),
});
export type Collection = keyof z.infer<typeof collectionsSchema>;
export type Rows = { [C in Collection]: z.infer<typeof collectionsSchema>[C][number] };
export const collections: readonly Collection[] = collectionsSchema.keyof().options;

const pastVisitSchema = z.object({
  taskId: z.string(),
  elevatorId: z.string(),
  at: timestamp,
  visitType: z.enum(visitTypes),
  technicianName: z.string(),
  workNote: z.string(),
  outOfService: z.boolean(),
  parts: z.array(partSchema.pick({ name: true, number: true, quantity: true })),
  readings: z.array(z.object({ itemKey: z.string(), unit: z.string().nullable(), value: z.number() })),
});
export type PastVisit = z.infer<typeof pastVisitSchema>;

const elevatorHistorySchema = z.object({
  elevatorId: z.string(),
  visits: z.array(pastVisitSchema).describe('The last five submitted in other tasks, newest first.'),
  openFindings: z
    .array(findingSchema)
    .describe('Found in other tasks, and neither repaired nor superseded there.'),
});

const emergencyTimesSchema = z.object({
  reportedAt: timestamp,
  acknowledgedAt: timestamp.nullable(),
  arrivedAt: timestamp.nullable(),
  releasedAt: timestamp.nullable(),
  restoredAt: timestamp.nullable(),
});
export type EmergencyTimes = z.infer<typeof emergencyTimesSchema>;

/** Records are told apart by id, since a phone's clock cannot say which came before a call. */
const callOutSchema = z.object({
  beganAt: timestamp.nullable().describe('Null if the emergency is as old as the task.'),
  idsBeforeEmergency: z.array(z.string()).describe('Visits and milestones that are no part of its times.'),
  idsBeforeCall: z.array(z.string()).describe('Visits and milestones that do not acknowledge the last call.'),
});

/** What a report says that the ERP or another task could otherwise change after submission. */
const reportSubjectSchema = z.object({
  client: clientSchema.pick({ name: true, address: true, contractNo: true }),
  elevators: z.array(
    elevatorSchema.pick({ id: true, label: true, model: true }).extend({
      inTask: z.boolean().describe('False if it is only mentioned for a finding, a repair or its state.'),
      outOfService: z.boolean(),
    }),
  ),
  stillOpen: z.array(findingSchema).describe("What other tasks found on this task's elevators."),
  visitType: z.enum(visitTypes),
  scheduledAt: timestamp,
  emergency: emergencyTimesSchema.nullable(),
  templateVersion: z.int(),
  technicianName: z.string(),
});
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

export const taskFileSchema = taskSchema.extend({
  client: clientSchema,
  elevators: z
    .array(elevatorSchema.extend({ formerQrCodes: z.array(z.string()) }))
    .describe(
      "All of the client's elevators, with the codes that each has given up since the task was pushed.",
    ),
  templateVersion: z.int(),
  formerAssigneeIds: z.array(z.string()),
  people: z
    .array(z.object({ id: z.string(), name: z.string() }))
    .describe('Everyone whom the file mentions.'),
  ...collectionsSchema.shape,
  history: z.array(elevatorHistorySchema).describe('Empty once the task is completed.'),
  outOfServiceIds: z
    .array(z.string())
    .describe("The client's elevators whose latest state, in any task, is stopped. Empty once completed."),
  callOut: callOutSchema.nullable().describe('Set when an edit of the task calls its assignee out.'),
  frozen: reportSubjectSchema.nullable().describe('Set by a submission and cleared by a return.'),
  fingerprint: z.string().nullable().describe("The sealed report's SHA-256, once approved."),
});
