import { sql } from 'kysely';
import type { Db } from '../db/connection';
import type { Statement } from '../db/statements';
import { renewal } from '../tasks/files';

/**
 * The one way to change the state of deliveries, within a transaction. It keeps each status change's `alertState`
 * derived from its status alerts, and renews a task only if one of those changes. The tasks are locked first, as
 * everywhere, which also keeps two recipients' results from each missing the other.
 */
export async function changeDeliveries(
  db: Db,
  taskIds: readonly string[],
  change: Statement,
  now: Date,
): Promise<void> {
  await sql`select from tasks where id = any(${taskIds}) order by id for no key update`.execute(db);
  await change.execute(db);
  await sql`
    with derived as (
      select task_id, status_change_id, case
        when bool_or(state = 'failed') then 'failed'
        when bool_or(state = 'pending') then 'pending'
        else 'sent' end as alert_state
      from deliveries where task_id = any(${taskIds}) and kind = 'status' group by task_id, status_change_id),
    changed as (
      update status_changes change set alert_state = derived.alert_state from derived
      where change.task_id = any(${taskIds}) and change.task_id = derived.task_id
        and change.id = derived.status_change_id and change.alert_state <> derived.alert_state
      returning change.task_id)
    update tasks set ${renewal(now)} where id = any(array(select task_id from changed))`.execute(db);
}
