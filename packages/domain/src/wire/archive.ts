import * as z from 'zod';
import { checklistTemplateSchema, taskSchema } from '../model/records';
import { taskFileSchema } from '../model/task-file-schema';

// Completed tasks that have left the phone are read online.

const archivedTaskSchema = taskSchema
  .pick({ id: true, visitType: true, scheduledAt: true })
  .extend({ clientName: z.string(), assigneeName: z.string() });
export type ArchivedTask = z.infer<typeof archivedTaskSchema>;

export const archivePageSchema = z.object({
  tasks: z.array(archivedTaskSchema),
  next: z.string().nullable().describe('Pass it as `after` for the next page.'),
});
export type ArchivePage = z.infer<typeof archivePageSchema>;

export const taskReplySchema = z.object({
  task: taskFileSchema,
  templates: z.array(checklistTemplateSchema),
});
