import type { EntryResult, Report } from '@emt/domain';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { insertRows, writeTogether, type Statement } from '../db/statements';
import { eventWrites } from '../erp/events/writes';
import { seal } from '../reports/seal';
import { auditWrites } from './audit';
import { lockAndRead, receive } from './batch';
import { historyRenewals, pastVisitWrites } from './history-writes';
import { judge, type Judgement } from './judge';
import { recordWrites } from './record-writes';

type Needs = Pick<Context, 'alerts' | 'clock' | 'company' | 'templates' | 'volume' | 'metrics' | 'log'>;

/** Phones keep their copies for a week. Outside this time after a restore, nobody can silence an alert by `resent`. */
const resendWindowMs = 14 * 24 * 60 * 60 * 1000;

/** The rows that a batch leaves, apart from its alerts. */
export function batchWrites(
  { updates, audit }: Judgement,
  { employee, deviceId }: Pick<Caller, 'employee' | 'deviceId'>,
  company: Report['company'],
  now: Date,
): Statement[] {
  const seals = updates
    .filter(({ before, file }) => file.status === 'completed' && before.status !== 'completed')
    .map(({ file }) => seal(file, company, employee));
  return [
    ...recordWrites(updates, now),
    ...pastVisitWrites(updates, company),
    ...insertRows('sealedReports', seals),
    ...eventWrites(updates, seals, now),
    ...auditWrites(audit, { employeeId: employee.id, deviceId }, now),
  ];
}

/** Takes a batch in one transaction: its changes, its verdicts and all that follows from them commit together. */
export async function push(
  needs: Needs,
  database: Queries,
  caller: Caller,
  { sentAt, entries, arrivedMs }: { sentAt: string; entries: unknown[]; arrivedMs: number },
): Promise<EntryResult[]> {
  const batch = entries.map(receive);
  const now = new Date(needs.clock.nowMs());
  const facts = {
    clockSkewS: Math.round((Date.parse(sentAt) - arrivedMs) / 1000),
    arrivedMs,
    restored: caller.restoredAt !== null && now.getTime() - caller.restoredAt.getTime() < resendWindowMs,
  };

  const { results, updates, audit } = await database.transaction(async (db) => {
    const judgement = judge(batch, await lockAndRead(db, needs.templates, caller.employee, batch), facts);
    await writeTogether(db, batchWrites(judgement, caller, needs.company, now));
    await needs.alerts.queueNews(db, judgement.updates, now);
    // Last, because people at one site share this row, and it stays locked until the commit.
    await writeTogether(db, historyRenewals(judgement.updates));
    return judgement;
  });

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
