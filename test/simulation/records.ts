import { isDeepStrictEqual } from 'node:util';
import { buildReport } from '@emt/domain';
import type { TestGateway } from '../support/gateway';
import { markOf, type Verdict } from './ledger';
import type { Scene } from './scene';

// What the ledger copies from the gateway before a restore can take it away.

export const readVerdicts = async ({ query }: TestGateway) =>
  (await query('select employee_id, entry, refusal from outbox_entries')) as unknown as Verdict[];

export async function noteVerdicts({ gateway, ledger }: Scene) {
  for (const verdict of await readVerdicts(gateway)) {
    const mark = markOf(verdict.entry);
    ledger.saidBeforeRestore.set(mark, verdict);
    if (!ledger.shownAsSent.has(mark)) ledger.unheardOf.add(verdict.entry.entityId);
  }
}

export async function noteAlerts({ gateway, ledger }: Scene) {
  const rows = await gateway.query(
    `select id, status_change_id || ' ' || recipient as alert from deliveries where kind = 'status'`,
  );
  for (const { id, alert } of rows as { id: string; alert: string }[])
    ledger.alerts.set(alert, (ledger.alerts.get(alert) ?? new Set<string>()).add(id));
}

/** Copies each newly approved report. A restore may take an approval away, and then it is sealed anew. */
export async function noteApprovals({ gateway, ledger }: Scene, occasion: 'pushed' | 'restored' | 'ended') {
  const rows = await gateway.query(`select id from tasks where status = 'completed' order by id`);
  const completed = rows.map(({ id }) => String(id));
  for (const id of ledger.approved.keys()) {
    if (completed.includes(id)) continue;
    if (occasion !== 'restored') ledger.breaches.push(`Promise 5: ${id} is no longer completed`);
    ledger.approved.delete(id);
  }
  for (const id of completed) {
    if (occasion === 'pushed' && ledger.approved.has(id)) continue;
    const data = await gateway.erp.task(id);
    const { database, templates, company } = gateway.context;
    const file = await database.run((db) => templates.attach(db, data));
    const now = { fingerprint: file.fingerprint, report: buildReport(file, company) };
    if (!isDeepStrictEqual(ledger.approved.get(id) ?? now, now))
      ledger.breaches.push(`Promise 5: the report of ${id} changed after its approval`);
    ledger.approved.set(id, now);
  }
}
