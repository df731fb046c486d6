import type { Calendar, Employee } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection';

// Who may see what. Sync, media, reports and devices all ask here.

type Person = Pick<Employee, 'id' | 'role'>;

const dayMs = 24 * 60 * 60 * 1000;

export const daysAheadOnPhone = 7;

/** A supervisor's direct reports, plus anyone else who has no active supervisor. */
const teamOf = (supervisorId: string | RawBuilder<unknown>): RawBuilder<string> => sql`(
  select member.id from employees member
  left join employees boss on boss.id = member.supervisor_id and boss.active and boss.role = 'supervisor'
  where member.id <> ${supervisorId} and coalesce(boss.id, ${supervisorId}) = ${supervisorId})`;

export const isInTeam = (
  employeeId: string | RawBuilder<unknown>,
  supervisorId: RawBuilder<unknown>,
): RawBuilder<boolean> =>
  sql`exists (select from ${teamOf(supervisorId)} team where team.id = ${employeeId})`;

/** The ids of the people whose tasks and devices someone may see, for use after IN. */
export const peopleOf = ({ id, role }: Person): RawBuilder<string> =>
  role === 'supervisor' ? sql`(select ${id}::text union all ${teamOf(id)})` : sql`(${id})`;

/** Whether someone may read the row of `tasks` at hand, however old it is. */
export const readableBy = (person: Person): RawBuilder<boolean> =>
  sql`(not tasks.cancelled and tasks.assignee_id in ${peopleOf(person)})`;

export async function mayRead(db: Db, person: Person, taskId: string): Promise<boolean> {
  const task = await db
    .selectFrom('tasks')
    .select('id')
    .where('id', '=', taskId)
    .where(readableBy(person))
    .executeTakeFirst();
  return task !== undefined;
}

/** Changes whenever the file of the row of `tasks` at hand does. Only an open task's file holds its site's history. */
export const fileRevision: RawBuilder<string> = sql`tasks.revision # coalesce(case when completed_at is null
  then (select revision from history_revisions where client_id = tasks.client_id) end, 0)`;

const select = sql`select id, ${fileRevision} as revision, cardinality(elevator_ids) as elevator_count from tasks`;

export type Scope = RawBuilder<{ id: string; revision: string; elevatorCount: number }>;

/** The tasks that belong on someone's phone now, with the revision of each one's file. */
export function phoneScope(
  person: { id: string | RawBuilder<string>; role: Person['role'] },
  calendar: Calendar,
  nowMs: number,
): Scope {
  const endOfDay = (daysAhead: number): Date => new Date(calendar.startOfDayMs(nowMs, daysAhead + 1));
  const open = (people: RawBuilder<string>, when: RawBuilder<boolean>) => sql`
    ${select} where assignee_id = ${people} and completed_at is null and not cancelled and ${when}`;
  const completed = (people: RawBuilder<string>, daysBack: number) => sql`
    ${select} where assignee_id = ${people} and completed_at >= ${new Date(nowMs - daysBack * dayMs)}`;

  const self = sql<string>`(${person.id})`;
  const parts = [
    open(self, sql`scheduled_at < ${endOfDay(daysAheadOnPhone)}`),
    // A task that the office postpones must not vanish from under the person who is working on it.
    open(
      self,
      sql`scheduled_at >= ${endOfDay(daysAheadOnPhone)} and status in ('in_progress', 'awaiting_approval')`,
    ),
    completed(self, 14),
  ];
  if (person.role === 'supervisor') {
    // As an array the team is worked out once, and each part starts from it instead of from everyone's tasks.
    const team = sql<string>`any(array(select id from team))`;
    const teamParts = [
      open(team, sql`scheduled_at < ${endOfDay(1)}`),
      open(team, sql`scheduled_at >= ${endOfDay(1)} and status = 'awaiting_approval'`),
      completed(team, 2),
    ];
    parts.push(sql`(with team as ${teamOf(person.id)} ${sql.join(teamParts, sql` union all `)})`);
  }
  return sql`(${sql.join(parts, sql` union all `)})`;
}
