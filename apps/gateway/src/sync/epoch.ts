import { randomUUID } from 'node:crypto';
import type { Db } from '../db/connection';

/** Tells phones and the ERP that the database has gone back in time, so that they send their copies again. */
export async function beginNewEpoch(db: Db, now: Date): Promise<string> {
  const epoch = randomUUID();
  await db.updateTable('syncEpoch').set({ epoch, restoredAt: now }).execute();
  return epoch;
}
