import { sql } from 'kysely';
import type { Statement } from '../db/statements';
import type { Judgement } from './judge';

/** A column as JSON lines, with an empty line for null. PostgreSQL splits these far faster than it unpacks records. */
const lines = (values: readonly (object | null)[]): Statement =>
  sql`string_to_array(${values.map((value) => (value ? JSON.stringify(value) : '')).join('\n')}, chr(10), '')::json[]`;

/** Records each entry with its verdict. */
export function auditWrites(audit: Judgement['audit'], now: Date): Statement[] {
  if (audit.length === 0) return [];
  return [
    sql`
      insert into outbox_entries (received_at, employee_id, device_id, id, entry, refusal)
      select ${now}, * from unnest(
        ${audit.map(({ batch }) => batch.employee.id)}::text[],
        ${audit.map(({ batch }) => batch.deviceId)}::uuid[],
        ${audit.map(({ id }) => id)}::uuid[],
        ${lines(audit.map(({ entry }) => entry))},
        ${lines(audit.map(({ refusal }) => refusal))})`,
  ];
}
