import {
  createGateway,
  createLog,
  migrate,
  openDatabase,
  readSettings,
  settingsSchema,
  type GatewayParts,
} from '@emt/gateway';
import { sql } from 'kysely';
import { createWhatsAppStandIn } from '../../dev/whatsapp';
import { connect } from './api';
import { createEnvironment, type Environment } from './environment';

interface Options extends Partial<Omit<GatewayParts, 'settings' | 'database'>> {
  variables?: Record<string, string>;
  /** Shares a database and a volume, which then outlive this gateway. */
  environment?: Environment;
}

/** The real gateway, in this process, on a free port and a database of its own. */
export async function startGateway({ variables, environment: shared, ...parts }: Options = {}) {
  const environment = shared ?? (await createEnvironment());
  const settings = readSettings(settingsSchema, { ...environment.variables, ...variables });
  await migrate(settings.DATABASE_URL);
  const database = openDatabase(settings.DATABASE_URL, 5);
  const clock = parts.clock ?? { nowMs: Date.now };
  const whatsapp = createWhatsAppStandIn(clock);
  const defaults = { whatsapp, log: createLog('error'), sendsInBackground: !parts.clock };
  const gateway = await createGateway({ settings, database, ...defaults, ...parts, clock });
  const url = await gateway.app.listen({ host: settings.HOST, port: settings.PORT });
  return {
    ...gateway,
    ...connect(url, clock),
    environment,
    /** The stand-in that this gateway sends to, unless it was handed another. */
    whatsapp,
    /** Sends every alert that is due. With a clock handed in, none goes otherwise unless `sendsInBackground`. */
    sendAlerts: gateway.context.alerts.sendDue,
    /** Rows, with their columns in camelCase. */
    query: async (text: string) =>
      (await database.run((db) => sql.raw<Record<string, unknown>>(text).execute(db))).rows,
    async stop() {
      const closed = gateway.app.close();
      gateway.app.server.closeAllConnections();
      await closed;
      await database.close();
      if (!shared) await environment.remove();
    },
  };
}

export type TestGateway = Awaited<ReturnType<typeof startGateway>>;
