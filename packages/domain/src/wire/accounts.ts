import * as z from 'zod';
import { text } from '../model/fields';
import { limits } from '../model/limits';
import { employeeSchema, timestamp } from '../model/records';
import { normalizeEmployeeCode } from '../rules/digits';

export const companySchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  tileUrl: z.string().describe('Where the browser app gets map tiles.'),
  tileAttribution: z.string(),
});
export type Company = z.infer<typeof companySchema>;

export const employeeCodeSchema = text(limits.idChars).overwrite(normalizeEmployeeCode).min(1);
const typedPassword = z.string().min(1).max(limits.passwordMaxChars);
export const newPasswordSchema = z.string().min(limits.passwordMinChars).max(limits.passwordMaxChars);

export const loginRequestSchema = z.object({
  employeeCode: employeeCodeSchema,
  password: typedPassword,
  model: text(limits.nameChars).default(''),
});

export const loginReplySchema = z.object({
  token: z.string(),
  employee: employeeSchema,
  company: companySchema,
});
export type LoginReply = z.infer<typeof loginReplySchema>;

export const passwordChangeSchema = z.object({
  currentPassword: typedPassword,
  newPassword: newPasswordSchema,
});

export const languageChangeSchema = employeeSchema.pick({ language: true });

export const deviceSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  employeeCode: z.string(),
  model: z.string(),
  status: z.enum(['bound', 'blocked']),
  boundAt: timestamp,
  lastSeenAt: timestamp,
  unsentCount: z.int().describe('As the device last reported it in `X-Unsent`.'),
});
export type Device = z.infer<typeof deviceSchema>;

export const devicesReplySchema = z.object({ devices: z.array(deviceSchema) });
