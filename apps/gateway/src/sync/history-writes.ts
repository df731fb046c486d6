import { buildReport, pastVisitsOf, type Report } from '@emt/domain';
import { sql } from 'kysely';
import { insertRows, type Statement } from '../db/statements';
import type { TaskUpdate } from './judge';

const submittedOrReturned = ({ before, file }: TaskUpdate): boolean => before.frozen !== file.frozen;

/** A visit joins its elevators' history when it is submitted, since a call-back may come before the approval does. */
export function pastVisitWrites(updates: readonly TaskUpdate[], company: Report['company']): Statement[] {
  const moved = updates.filter(submittedOrReturned);
  const visits = moved
    .flatMap(({ file }) => (file.frozen ? pastVisitsOf(buildReport(file, company)) : []))
    .map((content) => ({ elevatorId: content.elevatorId, taskId: content.taskId, at: content.at, content }));
  const thawed = moved.flatMap(({ before }) => before.frozen?.elevators.map(({ id }) => id) ?? []);
  const withdrawal = (): Statement =>
    sql`delete from past_visits where elevator_id = any(${thawed}) and task_id = any(${moved.map(({ file }) => file.id)})`;
  return [...insertRows('pastVisits', visits), ...(thawed.length > 0 ? [withdrawal()] : [])];
}

/** Tells the other open tasks at the same sites that their elevators' history has changed. */
export function historyRenewals(updates: readonly TaskUpdate[]): Statement[] {
  const clientIds = updates
    .filter(
      (update) =>
        submittedOrReturned(update) ||
        update.changes.some(({ collection }) =>
          ['findings', 'repairs', 'serviceStates'].includes(collection),
        ),
    )
    .map(({ file }) => file.clientId);
  if (clientIds.length === 0) return [];
  return [
    sql`
      insert into history_revisions (client_id) select distinct unnest(${clientIds}::text[]) order by 1
      on conflict (client_id) do update set revision = excluded.revision`,
  ];
}
