import type { Calendar, Employee, Role } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Rider } from '../accounts/session-reader';
import type { Clock } from '../context';
import type { Db } from '../db/connection';
import { onlyRow } from '../db/statements';
import { phoneScope, type Scope } from '../tasks/scope';
import { heldAt, standsFor, type Held } from './cursors';

/** What belongs on a phone, beside what it holds. */
export interface Survey {
  scope: [id: string, revision: string, elevatorCount: number][];
  /** Null if the cursor is not known. */
  held: Held | null;
}

interface Needs {
  clock: Clock;
  calendar: Calendar;
}

const surveyOf = (scope: Scope, held: RawBuilder<Held | null>): RawBuilder<Survey> => sql`json_build_object(
  'scope', array(select json_build_array(id, revision::text, elevator_count) from ${scope} scope order by id),
  'held', ${held})`;

/** What `surveyRider` gives. Null if the role has changed since the sign-in. */
export type Tidings = Survey | 'same tasks' | null;

/** Read together with the session, so that an empty poll costs no statement of its own. */
export const surveyRider =
  ({ clock, calendar }: Needs, role: Role): Rider =>
  (cursor) => {
    const employeeId = sql<string>`employees.id`;
    const scope = phoneScope({ id: employeeId, role }, calendar, clock.nowMs());
    return sql`case
      when employees.role <> ${role} then null
      when ${standsFor(cursor, scope)} then '"same tasks"'
      else ${surveyOf(scope, heldAt(employeeId, cursor))} end`;
  };

export async function readSurvey(
  { clock, calendar }: Needs,
  db: Db,
  employee: Employee,
  cursor: string,
): Promise<Survey> {
  const survey = surveyOf(phoneScope(employee, calendar, clock.nowMs()), heldAt(employee.id, cursor));
  return (await onlyRow(db, sql<{ survey: Survey }>`select ${survey} as survey`)).survey;
}
