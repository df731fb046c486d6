import type { EntryResult, MediaItem, Report } from '@emt/domain';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { createConvoy } from '../db/convoy';
import type { Queries, RequestQueries, Timeouts } from '../db/database';
import { insertRows, writeTogether, type Statement } from '../db/statements';
import { eventWrites } from '../erp/events/writes';
import { seal } from '../reports/seal';
import { auditWrites } from './audit';
import { wellFormedIn, type Batch } from './batch';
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
/** How long batches that share a transaction may be held up by what only one of them needs. */
const sharedTimeouts: Timeouts = { lockMs: 250, statementMs: 2000 };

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

function announce({ alerts, metrics }: Needs, { updates, audit }: Judgement): void {
  if (updates.some(({ before, file }) => before.statusChanges !== file.statusChanges)) alerts.rouse();
  for (const { refusal } of audit) if (refusal) metrics.refusedEntries.inc({ reason: refusal.reason });
}

const mediaDeleted = ({ updates }: Judgement, batch: Batch): MediaItem[] =>
  updates
    .flatMap(({ before, file }) =>
      before.media.filter(({ id }) => !file.media.some((kept) => kept.id === id)),
    )
    .filter(({ taskId }) => wellFormedIn(batch).some(({ payload }) => payload.taskId === taskId));

/**
 * Batches that arrive while another is being written share the next transaction. If that fails or is slow, each
 * tries again alone, so a batch is only ever failed by what it needs itself.
 */
export function createPush(needs: Needs): Push {
  async function commit(
    database: Queries,
    batches: readonly Batch[],
    timeouts?: Timeouts,
  ): Promise<Judgement> {
    const judgement = await database.transaction((db) => judgeAndWrite(needs, db, batches), timeouts);
    announce(needs, judgement);
    return judgement;
  }

  const share = createConvoy(batchesPerTransaction, async (batches: readonly Batch[]) => {
    const judgement = await commit(needs.database, batches, sharedTimeouts).catch((error: unknown) => {
      needs.log.warn(
        { err: error, batches: batches.length },
        'a shared transaction failed, so each batch goes alone',
      );
      return null;
    });
    return batches.map(() => judgement);
  });

  return async (database, batch) => {
    const judgement = (await database.waitFor(share(batch))) ?? (await commit(database, [batch]));
    for (const item of mediaDeleted(judgement, batch)) {
      await needs.volume
        .discard(item)
        .catch((error: unknown) => needs.log.error({ err: error }, 'a deleted file was left behind'));
    }
    return judgement.results.get(batch) ?? [];
  };
}
