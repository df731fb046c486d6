import type { Calendar, Company } from '@emt/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Tokens } from './accounts/tokens';
import type { Alerts } from './alerts/alerts';
import type { Database } from './db/database';
import type { Volume } from './media/volume';
import type { Metrics } from './operations/metrics';
import type { Reports } from './reports/reports';
import type { Settings } from './settings';
import type { Templates } from './tasks/templates';

/** Every rule takes its time from here, never from the database. */
export interface Clock {
  nowMs: () => number;
}

/** What one gateway is made of. Each function picks the parts that it needs. */
export interface Context {
  settings: Settings;
  company: Company;
  calendar: Calendar;
  clock: Clock;
  /** For work outside a request. A route uses `request.database`. */
  database: Database;
  templates: Templates;
  tokens: Tokens;
  volume: Volume;
  reports: Reports;
  alerts: Alerts;
  metrics: Metrics;
  log: FastifyBaseLogger;
}
