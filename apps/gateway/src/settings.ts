import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { languages, type Company } from '@emt/domain';
import { getCountries } from 'libphonenumber-js';
import * as z from 'zod';

const required = z.string({ error: 'is not set' });
const secret = required.min(32, 'must be 32 characters or more');
const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const settingsSchema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must begin with postgresql://'),
  DATABASE_CONNECTIONS: whole(2, 1000).default(24),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535).default(4000),
  PROCESSES: whole(1, 256).default(Math.min(availableParallelism(), 2)),
  TRUSTED_PROXIES: z.string().optional(),
  REQUESTS_PER_MINUTE: whole(1, 1e9).default(30_000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: whole(1, 65_535).optional(),
  JWT_SECRET: secret,
  ERP_API_KEY: secret,
  MEDIA_DIR: required.transform((path) => resolve(path)),
  COMPANY_NAME: required,
  COMPANY_TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a time zone such as Asia/Riyadh')
    .default('Asia/Riyadh'),
  COMPANY_LANGUAGE: z.string().toLowerCase().pipe(z.enum(languages)).default('ar'),
  COMPANY_COUNTRY: z
    .string()
    .toUpperCase()
    .pipe(z.enum(getCountries(), 'must be a two-letter country code such as SA'))
    .default('SA'),
  MAP_TILE_URL: httpUrl.default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  MAP_ATTRIBUTION: z.string().default('© OpenStreetMap contributors'),
  MANAGEMENT_WHATSAPP: required
    .transform((list) => [...new Set(list.replace(/[\s-]/g, '').split(',').filter(Boolean))])
    .pipe(
      z
        .array(z.e164('must be E.164 numbers such as +966500000000, separated by commas'))
        .min(1, 'is not set'),
    ),
  WHATSAPP_TOKEN: required,
  WHATSAPP_PHONE_NUMBER_ID: required,
  WHATSAPP_APP_SECRET: required,
  WHATSAPP_VERIFY_TOKEN: required,
  WHATSAPP_BASE_URL: httpUrl.default('https://graph.facebook.com/v26.0'),
});
export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Throws a `SettingsError` that names every setting at fault. A blank variable counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()] as const] : [],
  );
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new SettingsError(
    parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
  );
}

export const companyOf = (settings: Settings): Company => ({
  name: settings.COMPANY_NAME,
  timeZone: settings.COMPANY_TIME_ZONE,
  tileUrl: settings.MAP_TILE_URL,
  tileAttribution: settings.MAP_ATTRIBUTION,
});
