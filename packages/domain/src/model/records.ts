import * as z from 'zod';
import { labelSchema } from './fields';
import { itemKinds, languages, roles, taskStatuses, visitTypes } from './vocabulary';

// The records that the ERP owns, as the gateway hands them out.

/** An instant that the gateway has already checked and put in UTC. */
export const timestamp = z.string().meta({ format: 'date-time' });

export const employeeSchema = z.object({
  id: z.string(),
  employeeCode: z.string(),
  name: z.string(),
  role: z.enum(roles),
  supervisorId: z.string().nullable(),
  language: z.enum(languages),
  active: z.boolean(),
});
export type Employee = z.infer<typeof employeeSchema>;

/** One site of a customer. */
export const clientSchema = z.object({
  id: z.string(),
  name: z.string(),
  whatsappNumber: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  contractNo: z.string(),
  language: z.enum(languages).nullable(),
});
export type ClientSite = z.infer<typeof clientSchema>;

export const elevatorSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  qrCode: z.string(),
  label: z.string(),
  model: z.string(),
});
export type Elevator = z.infer<typeof elevatorSchema>;

export const checklistItemSchema = z.object({
  key: z.string(),
  label: labelSchema,
  kind: z.enum(itemKinds),
  required: z.boolean(),
  unit: z.string().optional(),
  min: z.number().optional().describe('The least that is physically possible. Less is refused.'),
  max: z.number().optional(),
  okMin: z.number().optional().describe('The least that is healthy. Less is saved and becomes a finding.'),
  okMax: z.number().optional(),
  okValue: z.boolean().optional().describe('The healthy yes/no answer. The other becomes a finding.'),
  options: z.array(z.string()).optional(),
  optionLabels: z.record(z.string(), labelSchema).optional(),
  section: labelSchema
    .optional()
    .describe('A heading, such as "Machine room", shared by neighbouring items.'),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const checklistTemplateSchema = z.object({
  id: z.string(),
  version: z.int(),
  items: z.array(checklistItemSchema),
});
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;

export const taskSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  elevatorIds: z.array(z.string()),
  assigneeId: z.string(),
  visitType: z.enum(visitTypes),
  scheduledAt: timestamp,
  reportedAt: timestamp.nullable(),
  status: z.enum(taskStatuses),
  cancelled: z.boolean(),
  checklistTemplateId: z.string(),
  notes: z.string(),
  createdAt: timestamp,
  updatedAt: timestamp,
  version: z.int(),
});
export type Task = z.infer<typeof taskSchema>;
