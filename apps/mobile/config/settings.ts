import * as z from 'zod';

const schema = z
  .object({
    APP_VARIANT: z.enum(['production', 'development']).default('production'),
    APP_ID: z
      .string()
      .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'Write it like com.yourcompany.technician')
      .default('com.example.elevatortech'),
    GATEWAY_URL: z
      .url({ protocol: /^https?$/, error: 'Write it like https://gateway.example.com' })
      .transform((url) => url.replace(/\/+$/, ''))
      .optional(),
    GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
    GOOGLE_MAPS_IOS_KEY: z.string().optional(),
    EAS_PROJECT_ID: z.string().optional(),
  })
  .refine(
    ({ APP_VARIANT, GATEWAY_URL }) => APP_VARIANT === 'development' || !/^http:/i.test(GATEWAY_URL ?? ''),
    {
      path: ['GATEWAY_URL'],
      error: 'It must begin with https:// unless APP_VARIANT is development',
    },
  );

export type Settings = z.infer<typeof schema>;

/** The settings of a phone build. The browser build needs none, and an empty one counts as absent. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) throw new Error(`A build setting is wrong:\n${z.prettifyError(result.error)}`);
  return result.data;
}
