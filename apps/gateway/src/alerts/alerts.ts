import type { Context } from '../context';
import type { Db } from '../db/connection';
import type { TaskUpdate } from '../sync/judge';
import { announceEmergencies } from './emergencies';
import { addAlertGauges } from './gauges';
import { queueNews } from './news';
import { createRunner, type Runner } from './runner';
import type { SenderNeeds } from './sender';

/** Queueing joins the transaction that made the change, after its writes, with the tasks still locked. */
export interface Alerts extends Runner {
  queueNews: (db: Db, updates: readonly TaskUpdate[], now: Date) => Promise<void>;
  /** For emergencies that are new, or have a new assignee. `now` is the `createdAt` of those that are new. */
  announceEmergencies: (db: Db, taskIds: readonly string[], now: Date) => Promise<void>;
}

export function createAlerts(needs: SenderNeeds & Pick<Context, 'metrics'>): Alerts {
  addAlertGauges(needs);
  return {
    ...createRunner(needs),
    queueNews: (db, updates, now) => queueNews(needs, db, updates, now),
    announceEmergencies,
  };
}
