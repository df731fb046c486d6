import { actionOf, collections, keyOf, type Change, type Collection } from '@emt/domain';
import { sql } from 'kysely';
import { column, insertRows, rowsOf, snakeCase, type Statement } from '../db/statements';
import { renewal } from '../tasks/files';
import type { TaskUpdate } from './judge';

function collectionWrites(collection: Collection, changes: Change[]): Statement[] {
  const key = ['taskId', ...keyOf(collection)];
  if (changes.every(({ op }) => op === 'insert'))
    return insertRows(
      collection,
      changes.map(({ row }) => row),
    );

  // One statement may touch a row only once, so only the last thing that happened to each is written.
  const identity = (row: Record<string, unknown>): string => JSON.stringify(key.map((field) => row[field]));
  const last = [...new Map(changes.map((change) => [identity(change.row), change])).values()];
  const kept = last.filter(({ op }) => op !== 'delete').map(({ row }) => row);
  const gone = last.filter(({ op }) => op === 'delete').map(({ row }) => row);
  const columns = sql.raw(key.map(column).join(', '));
  const removal = (): Statement =>
    sql`delete from ${sql.raw(snakeCase(collection))} where (${columns}) in (select ${columns} from ${rowsOf(collection, gone)})`;
  return [...insertRows(collection, kept, key), ...(gone.length > 0 ? [removal()] : [])];
}

/** The statements that bring the tables into line with the updated files. */
export function recordWrites(updates: readonly TaskUpdate[], now: Date): Statement[] {
  if (updates.length === 0) return [];
  const changes = updates.flatMap((update) => update.changes);
  const tasks = updates.map(({ file: { id, status, frozen } }) => ({ id, status, frozen }));
  const returns = updates
    .filter(({ news }) =>
      news.some(({ collection, row }) => collection === 'statusChanges' && actionOf(row) === 'return'),
    )
    .map(({ file }) => ({ taskId: file.id, employeeId: file.assigneeId, kind: 'task_returned', at: now }));
  return [
    sql`
      update tasks set ${renewal(now)}, status = next.status, frozen = next.frozen,
        completed_at = case when next.status = 'completed' then coalesce(tasks.completed_at, ${now}) end
      from ${rowsOf('tasks', tasks)} next
      where tasks.id = next.id and tasks.id = any(${tasks.map(({ id }) => id)})`,
    ...collections.flatMap((name) =>
      collectionWrites(
        name,
        changes.filter(({ collection }) => collection === name),
      ),
    ),
    ...insertRows('notifications', returns),
  ];
}
