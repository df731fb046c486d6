import { readSettings } from '@emt/gateway';
import * as z from 'zod';

const schema = z.object({
  // Some shells export the computer's name as HOST, which must not open the demo to the network.
  HOST: z.ipv4().catch('127.0.0.1'),
  PORT: z.coerce
    .number({ error: 'must be a whole number from 1024 to 65532' })
    .int()
    .min(1024)
    .max(65_532)
    .default(4000),
});

export const everyAddress = '0.0.0.0';

export interface DevSettings {
  /** Where the gateway listens. Everything else stays on loopback. */
  host: string;
  /** Fixed, because a browser keeps a phone's storage under its origin. */
  ports: Record<'gateway' | 'page' | 'technician' | 'supervisor', number>;
  gatewayUrl: string;
}

export function readDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  const { HOST: host, PORT: port } = readSettings(schema, environment);
  return {
    host,
    ports: { gateway: port, page: port + 1, technician: port + 2, supervisor: port + 3 },
    gatewayUrl: `http://${host === everyAddress ? '127.0.0.1' : host}:${port}`,
  };
}
