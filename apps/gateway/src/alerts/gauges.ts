import { setTimeout as sleep } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import { Gauge } from 'prom-client';
import type { Context } from '../context';
import { onlyRow } from '../db/statements';

/** The primary gives up on a whole scrape after 5 s. */
const patienceMs = 1500;

export function addAlertGauges({
  clock,
  database,
  metrics,
}: Pick<Context, 'clock' | 'database' | 'metrics'>): void {
  function addGauge(name: string, help: string, query: (now: Date) => RawBuilder<{ value: number }>): void {
    new Gauge({
      name,
      help,
      registers: [metrics.registry],
      // Every process reads the same queue, so their figures must not be added up.
      aggregator: 'max',
      async collect() {
        const row = await Promise.race([
          database.run((db) => onlyRow(db, query(new Date(clock.nowMs())))).catch(() => null),
          sleep(patienceMs, null, { ref: false }),
        ]);
        // Without the database there is no sample, since a zero would say that all is well.
        if (row) this.set(row.value);
        else this.remove();
      },
    });
  }

  addGauge(
    'gateway_alert_queue_age_seconds',
    'How long the oldest pending alert has waited.',
    (now) => sql`
      select greatest(0, extract(epoch from ${now}::timestamptz - min(pending_since)))::float8 as value
      from deliveries`,
  );
  addGauge(
    'gateway_failed_alerts',
    'Alerts that failed in the last 24 hours and have not been sent again.',
    (now) => sql`
      select count(*)::integer as value from deliveries
      where state = 'failed' and updated_at > ${now}::timestamptz - interval '24 hours'`,
  );
}
