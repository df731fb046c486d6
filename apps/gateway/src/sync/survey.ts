import type { Calendar, Employee, Role } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Rider } from '../accounts/session-reader';
import type { Clock } from '../context';
import type { Db } from '../db/connection';
import { onlyRow } from '../db/statements';
import { phoneScope, type Scope } from '../tasks/scope';
import { heldAt, type Held } from './cursors';

/** What belongs on a phone, beside what it holds. */
export interface Survey {
  scope: [id: string, revision: string, elevatorCount: number][];
  /** Null if the cursor is not known. */
  held: Held | null;
}

/** What was read along with the session. Null if the role has changed since the sign-in. */
export type Glance = { revisionSum?: string; scope?: Survey['scope'] } | null;

interface Needs {
  clock: Clock;
  calendar: Calendar;
}

const listOf = (scope: Scope): RawBuilder<Survey['scope']> =>
  sql`to_json(array(select json_build_array(id, revision::text, elevator_count) from ${scope} scope order by id))`;

const sumOf = (scope: Scope): RawBuilder<string> =>
  sql`(select coalesce(sum(revision), 0)::text from ${scope} scope)`;

/** With these an empty poll needs no statement of its own, and a first sync no survey. */
export function createGlances({ clock, calendar }: Needs, role: Role): Record<'poll' | 'firstSync', Rider> {
  const glance =
    (name: keyof NonNullable<Glance>, read: (scope: Scope) => RawBuilder<unknown>): Rider =>
    () => {
      const scope = phoneScope({ id: sql`employees.id`, role }, calendar, clock.nowMs());
      return sql`case when employees.role = ${role} then json_build_object(${sql.lit(name)}, ${read(scope)}) end`;
    };
  return { poll: glance('revisionSum', sumOf), firstSync: glance('scope', listOf) };
}

export function readSurvey(
  { clock, calendar }: Needs,
  db: Db,
  employee: Employee,
  cursor: string,
): Promise<Survey> {
  const scope = phoneScope(employee, calendar, clock.nowMs());
  return onlyRow(db, sql<Survey>`select ${listOf(scope)} as scope, ${heldAt(employee.id, cursor)} as held`);
}
