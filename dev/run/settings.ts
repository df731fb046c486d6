import { readSettings } from '@emt/gateway';
import * as z from 'zod';

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number({ error: 'must be a whole number from 1024 to 65532' })
    .int()
    .min(1024)
    .max(65_532)
    .default(4000),
});

export interface DevSettings {
  /** Where the gateway listens. Everything else stays on loopback. */
  host: string;
  /** Fixed, because a browser keeps a phone's storage under its origin. */
  ports: Record<'gateway' | 'page' | 'technician' | 'supervisor', number>;
  gatewayUrl: string;
}

export function readDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  const { HOST: host, PORT: port } = readSettings(schema, environment);
  const reachableHost = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host.replace(/.*:.*/, '[$&]');
  return {
    host,
    ports: { gateway: port, page: port + 1, technician: port + 2, supervisor: port + 3 },
    gatewayUrl: `http://${reachableHost}:${port}`,
  };
}
