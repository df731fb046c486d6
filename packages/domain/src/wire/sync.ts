import * as z from 'zod';
import { checklistTemplateSchema, employeeSchema, timestamp } from '../model/records';
import { taskFileSchema } from '../model/task-file-schema';
import { companySchema } from './accounts';
import { refusalSchema } from './errors';

const epoch = z.string().describe('Changes when the gateway is restored from a backup.');

export const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(['task_assigned', 'task_returned']),
  taskId: z.string(),
  at: timestamp,
});
export type TaskNotification = z.infer<typeof notificationSchema>;

export const removalSchema = z.object({
  id: z.string(),
  reason: z.enum(['reassigned', 'cancelled', 'out_of_scope']),
});
export type Removal = z.infer<typeof removalSchema>;

export const syncReplySchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  reset: z
    .boolean()
    .describe('The cursor was absent or unknown: this page and those that follow hold everything.'),
  epoch,
  tasks: z.array(taskFileSchema),
  removed: z.array(removalSchema),
  templates: z
    .array(checklistTemplateSchema)
    .describe('The versions that these tasks need and the cursor lacks.'),
  notifications: z
    .array(notificationSchema)
    .describe("The caller's standing notification for each of these tasks."),
  profile: z
    .object({ employee: employeeSchema, company: companySchema })
    .optional()
    .describe('Sent when it changed.'),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const entryResultSchema = z.discriminatedUnion('ok', [
  z.object({ id: z.string(), ok: z.literal(true) }),
  refusalSchema.extend({ id: z.string().nullable().describe('Null when the entry had no id.') }),
]);
export type EntryResult = z.infer<typeof entryResultSchema>;

export const outboxReplySchema = z.object({ results: z.array(entryResultSchema), epoch });
export type OutboxReply = z.infer<typeof outboxReplySchema>;

export const uploadReplySchema = z.object({ received: z.int(), done: z.boolean() });
export type UploadReply = z.infer<typeof uploadReplySchema>;
