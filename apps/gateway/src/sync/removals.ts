import type { Employee, Removal } from '@emt/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connection';
import { peopleOf } from '../tasks/scope';

/** Why each of these tasks has left someone's scope. */
export async function removals(db: Db, employee: Employee, ids: string[]): Promise<Removal[]> {
  if (ids.length === 0) return [];
  const people = peopleOf(employee);
  const { rows } = await sql<Removal>`
    select id, case
      when cancelled then 'cancelled'
      when assignee_id <> ${employee.id} and ${employee.id} = any(former_assignee_ids) then 'reassigned'
      when assignee_id not in ${people} and exists (select from unnest(former_assignee_ids) former where former in ${people})
        then 'reassigned'
      else 'out_of_scope' end as reason
    from tasks where id = any(${ids})`.execute(db);
  return rows;
}
