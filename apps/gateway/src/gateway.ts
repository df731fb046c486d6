import { createCalendar } from '@emt/domain';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyBaseLogger } from 'fastify';
import { requireSession, requireSupervisor } from './accounts/require-session';
import { accountRoutes, signInRoute } from './accounts/routes';
import { createTokens } from './accounts/tokens';
import { createAlerts } from './alerts/alerts';
import { deliveryRoutes } from './alerts/routes';
import { webhookRoutes } from './alerts/webhook';
import type { WhatsApp } from './alerts/whatsapp';
import type { Clock, Context } from './context';
import type { Database } from './db/database';
import { deviceRoutes } from './devices/routes';
import { requireErpKey } from './erp/require-key';
import { erpRoutes } from './erp/routes';
import { createApp, type App } from './http/app';
import { serveBrowserApp } from './http/browser-app';
import { addGuards } from './http/guards';
import { mediaRoutes } from './media/routes';
import { openVolume } from './media/volume';
import { healthRoutes } from './operations/health';
import { tidyHourly } from './operations/housekeeping';
import { createMetrics } from './operations/metrics';
import { observeRequests } from './operations/observe';
import { serveReference } from './reference/reference';
import { createReports } from './reports/reports';
import { erpPdfRoutes, reportRoute, sitePaperRoutes } from './reports/routes';
import { companyOf, type Settings } from './settings';
import { syncRoutes } from './sync/routes';
import { taskRoutes } from './tasks/routes';
import { createTemplates } from './tasks/templates';

export interface GatewayParts {
  settings: Settings;
  /** Already migrated. Whoever opened it closes it, after the gateway. */
  database: Database;
  clock: Clock;
  whatsapp: WhatsApp;
  log: FastifyBaseLogger;
  /** The folder of the built browser app, if it is to be served. */
  browserApp?: string;
  /** Whether alerts go out by themselves, as they do by default. If not, `context.alerts.sendDue` sends them. */
  sendsInBackground?: boolean;
}

export interface Gateway {
  /** `listen` starts it, and `close` stops it once the requests under way are answered. */
  app: App;
  context: Context;
}

export async function createGateway({
  settings,
  database,
  clock,
  whatsapp,
  log,
  browserApp,
  sendsInBackground = true,
}: GatewayParts): Promise<Gateway> {
  const core = {
    settings,
    database,
    clock,
    log,
    company: companyOf(settings),
    calendar: createCalendar(settings.COMPANY_TIME_ZONE),
    templates: createTemplates(),
    tokens: createTokens(settings.JWT_SECRET),
    volume: await openVolume(settings.MEDIA_DIR),
    metrics: createMetrics(),
  };
  const reports = createReports(core);
  const context: Context = { ...core, reports, alerts: createAlerts({ ...core, reports, whatsapp }) };

  const app = createApp(settings, database, log);
  // Closing hooks run last to first, so the press outlives whatever may still be printing.
  app.addHook('onClose', context.reports.close);
  observeRequests(app, context.metrics);
  await addGuards(app, context);
  await app.register(compress, { encodings: ['br', 'gzip'], requestEncodings: ['gzip'] });
  await app.register(fastifyStatic, { root: settings.MEDIA_DIR, serve: false, cacheControl: false });
  if (browserApp) await serveBrowserApp(app, browserApp);

  await serveReference(app);
  healthRoutes(app);
  signInRoute(app, context);
  await app.register((meta: App, _options, ready) => {
    webhookRoutes(meta, context);
    ready();
  });

  await app.register(async (employees: App) => {
    requireSession(employees, context);
    accountRoutes(employees, context);
    syncRoutes(employees, context);
    mediaRoutes(employees, context);
    taskRoutes(employees, context);
    reportRoute(employees, context);

    await employees.register((supervisors: App, _options, ready) => {
      requireSupervisor(supervisors);
      deviceRoutes(supervisors, context);
      deliveryRoutes(supervisors, context);
      sitePaperRoutes(supervisors, context);
      ready();
    });
  });

  await app.register((erp: App, _options, ready) => {
    requireErpKey(erp, context);
    erpRoutes(erp, context);
    erpPdfRoutes(erp, context);
    ready();
  });

  if (sendsInBackground) app.addHook('onListen', context.alerts.start);
  app.addHook('onClose', context.alerts.stop);
  app.addHook('onClose', tidyHourly(context));
  return { app, context };
}
