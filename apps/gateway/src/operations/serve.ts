import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { FastifyBaseLogger } from 'fastify';
import { AggregatorRegistry, collectDefaultMetrics } from 'prom-client';
import { createCloudApi } from '../alerts/cloud-api';
import { openDatabase } from '../db/database';
import { createGateway } from '../gateway';
import type { Settings } from '../settings';
import { blame } from './command';

const browserApp = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

/** Past Node's default of 511, a crowd's connections are dropped and tried again only seconds later. */
const backlog = 4096;

/** One serving process, with the real clock and the real adapters. It stops when it is signalled. */
export async function serve(settings: Settings, log: FastifyBaseLogger): Promise<void> {
  const database = openDatabase(
    settings.DATABASE_URL,
    Math.max(2, Math.floor(settings.DATABASE_CONNECTIONS / settings.PROCESSES)),
  );
  const { app, context } = await createGateway({
    settings,
    database,
    log,
    clock: { nowMs: Date.now },
    whatsapp: createCloudApi(settings),
    browserApp: existsSync(browserApp) ? browserApp : undefined,
  });

  const { registry } = context.metrics;
  collectDefaultMetrics({ register: registry });
  AggregatorRegistry.setRegistries(registry);
  // Constructing one is what makes this process answer the primary's requests for metrics.
  new AggregatorRegistry();

  await app.listen({ host: settings.HOST, port: settings.PORT, backlog }).catch(blame('HOST and PORT'));

  // A terminal signals every process, and then the primary signals this one again.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  // A connection that was busy when closing began is kept alive afterwards, and would hold the server open.
  setInterval(() => app.server.closeIdleConnections(), 100);
  await app.close();
  await database.close();
  process.exit(0);
}
