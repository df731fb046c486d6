import type { EntryResult, Report } from '@emt/domain';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { createConvoy } from '../db/convoy';
import type { RequestQueries } from '../db/database';
import { insertRows, writeTogether, type Statement } from '../db/statements';
import { eventWrites } from '../erp/events/writes';
import { seal } from '../reports/seal';
import { auditWrites } from './audit';
import type { Batch } from './batch';
import { historyRenewals, pastVisitWrites } from './history-writes';
import { judge, type Judgement } from './judge';
import { recordWrites } from './record-writes';
import { lockAndRead } from './standing';

type Needs = Pick<
  Context,
  'alerts' | 'clock' | 'company' | 'database' | 'templates' | 'volume' | 'metrics' | 'log'
>;

/** Takes a batch in one transaction: its changes, its verdicts and all that follows from them commit together. */
export type Push = (database: RequestQueries, batch: Batch) => Promise<EntryResult[]>;

const batchesPerTransaction = 8;
/** How long batches that share a transaction may be held up by a lock that only one of them needs. */
const sharedLockWaitMs = 250;

/** The rows that batches leave, apart from their alerts. */
export function batchWrites(
  { updates, audit }: Judgement,
  company: Report['company'],
  now: Date,
): Statement[] {
  const seals = updates.flatMap(({ file, approver }) => (approver ? seal(file, company, approver) : []));
  return [
    ...recordWrites(updates, now),
    ...pastVisitWrites(updates, company),
    ...insertRows('sealedReports', seals),
    ...eventWrites(updates, seals, now),
    ...auditWrites(audit, now),
  ];
}

async function judgeAndWrite(needs: Needs, db: Db, batches: readonly Batch[]): Promise<Judgement> {
  const judgement = judge(batches, await lockAndRead(db, needs.templates, batches));
  const now = new Date(needs.clock.nowMs());
  await writeTogether(db, batchWrites(judgement, needs.company, now));
  await needs.alerts.queueNews(db, judgement.updates, now);
  // Last, because people at one site share this row, and it stays locked until the commit.
  await writeTogether(db, historyRenewals(judgement.updates));
  return judgement;
}

async function afterCommit(needs: Needs, { results, updates, audit }: Judgement): Promise<EntryResult[][]> {
  if (updates.some(({ before, file }) => before.statusChanges !== file.statusChanges)) needs.alerts.rouse();
  for (const { refusal } of audit) if (refusal) needs.metrics.refusedEntries.inc({ reason: refusal.reason });
  for (const { before, file } of updates) {
    for (const item of before.media.filter(({ id }) => !file.media.some((kept) => kept.id === id))) {
      await needs.volume
        .discard(item)
        .catch((error: unknown) => needs.log.error({ err: error }, 'a deleted file was left behind'));
    }
  }
  return results;
}

/**
 * Batches that arrive while another is being written share the next transaction. If that fails, each tries again
 * alone, so a batch is only ever failed or kept waiting by what it needs itself.
 */
export function createPush(needs: Needs): Push {
  const together = createConvoy(batchesPerTransaction, async (batches: readonly Batch[]) =>
    afterCommit(
      needs,
      await needs.database.transaction((db) => judgeAndWrite(needs, db, batches), sharedLockWaitMs),
    ),
  );
  const alone: Push = async (database, batch) =>
    (await afterCommit(needs, await database.transaction((db) => judgeAndWrite(needs, db, [batch])))).flat();

  return async (database, batch) =>
    (await database.waitFor(together(batch).catch(() => null))) ?? alone(database, batch);
}
