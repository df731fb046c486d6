import { searchWords, type ArchivePage, type Employee } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection';
import { peopleOf } from './scope';

const pageSize = 50;

type Row = Omit<ArchivePage['tasks'][number], 'scheduledAt'> & { scheduledAt: Date };

/** Whether the row of `tasks` at hand mentions a word. The clients that do are found once, not once for each task. */
function mentions(word: string): RawBuilder<boolean> {
  const isIn = (text: string): RawBuilder<boolean> => sql`strpos(${sql.raw(text)}, ${word}) > 0`;
  return sql`(${isIn('person.search_key')} or ${isIn('lower(tasks.id)')}
    or client_id in (select id from clients where ${isIn('clients.search_key')}))`;
}

/** A page of the completed tasks that someone may read, newest first, that mention every word of `q`. */
export async function searchArchive(
  db: Db,
  employee: Employee,
  { q, after }: { q: string; after: string },
): Promise<ArchivePage> {
  const conditions = [
    sql`assignee_id = person.id and completed_at is not null`,
    ...(after
      ? [sql`(completed_at, id) < ((select completed_at from tasks where id = ${after}), ${after})`]
      : []),
    ...[...new Set(searchWords(q))].map(mentions),
  ];
  const newest = sql.raw(`order by completed_at desc, tasks.id desc limit ${pageSize + 1}`);
  // Each person's newest come straight off an index, which only a search for something rare reads to its end.
  const { rows } = await sql<Row>`
    with found as (
      select tasks.id, person.name from employees person,
        lateral (select id, completed_at from tasks where ${sql.join(conditions, sql` and `)} ${newest}) tasks
      where person.id in ${peopleOf(employee)} ${newest})
    select tasks.id, visit_type, scheduled_at, found.name as assignee_name,
      (select name from clients where id = client_id) as client_name
    from tasks join found using (id) where tasks.id = any(array(select id from found)) ${newest}`.execute(db);
  const tasks = rows
    .slice(0, pageSize)
    .map((row) => ({ ...row, scheduledAt: row.scheduledAt.toISOString() }));
  return { tasks, next: rows.length > pageSize ? (tasks.at(-1)?.id ?? null) : null };
}
