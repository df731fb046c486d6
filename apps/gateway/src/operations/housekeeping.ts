import type { Context } from '../context';
import { dropParcelsPackedBefore } from '../sync/parcels';

const hourMs = 60 * 60 * 1000;
const abandonedAfterMs = 30 * 24 * hourMs;
const parcelsKeptMs = 14 * 24 * hourMs;

/** Removes what can no longer matter. Work, files and the audit trail are never purged. */
export async function tidy({
  database,
  volume,
  clock,
}: Pick<Context, 'database' | 'volume' | 'clock'>): Promise<void> {
  const nowMs = clock.nowMs();
  await database.run(async (db) => {
    await db.deleteFrom('signInFailures').where('resetsAt', '<', new Date(nowMs)).execute();
    await dropParcelsPackedBefore(db, new Date(nowMs - parcelsKeptMs));
  });
  await volume.dropPartialsBefore(nowMs - abandonedAfterMs);
}

/** Every process tidies, since doing it twice does no harm. Gives the function that stops it. */
export function tidyHourly(context: Pick<Context, 'database' | 'volume' | 'clock' | 'log'>): () => void {
  const timer = setInterval(() => {
    tidy(context).catch((error: unknown) => context.log.error({ err: error }, 'housekeeping failed'));
  }, hourMs);
  return () => clearInterval(timer);
}
