import type { Employee } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import { createConvoy } from '../db/convoy';
import type { Queries } from '../db/database';
import { isBlocked } from '../devices/binding';

const sessionsPerRead = 32;

export interface SessionKey {
  sessionId: string | null;
  installId: string;
}

export interface Session {
  employee: Employee;
  deviceId: string;
  revoked: boolean;
  activeMs: number;
  seenMs: number;
  unsentCount: number;
  rider: unknown;
}

export interface SessionState {
  blocked: boolean;
  session: Session | null;
  epoch: string;
  restoredAt: Date | null;
}

/** JSON to read along with a session, for a route that may then need no read of its own. It sees `employees`. */
export type Rider = () => RawBuilder<unknown>;

const statesOf = (keys: readonly SessionKey[], rider: Rider): RawBuilder<SessionState> => sql`
  select epoch, restored_at, ${isBlocked(sql`asked.install_id`)} as blocked, (
    select json_build_object(
      'employee', json_build_object(
        'id', employees.id, 'employeeCode', employee_code, 'name', name, 'role', role,
        'supervisorId', supervisor_id, 'language', language, 'active', active),
      'deviceId', d.id,
      'revoked', s.revoked or d.unbound_at is not null or not active,
      'activeMs', date_part('epoch', s.last_active_at) * 1000,
      'seenMs', date_part('epoch', d.last_seen_at) * 1000,
      'unsentCount', d.unsent_count,
      'rider', ${rider()})
    from sessions s join devices d on d.id = s.device_id join employees on employees.id = d.employee_id
    where s.id = asked.session_id and d.install_id = asked.install_id
  ) as session
  from sync_epoch, unnest(${keys.map((key) => key.sessionId)}::uuid[], ${keys.map((key) => key.installId)}::text[])
    with ordinality asked (session_id, install_id, position)
  order by position`;

/** Requests that arrive together share one statement. Nothing is remembered, so each sees the latest commit. */
export function createSessionReader(
  database: Queries,
  rider: Rider = () => sql`null`,
): (key: SessionKey) => Promise<SessionState> {
  return createConvoy(
    sessionsPerRead,
    async (keys) => (await database.run((db) => statesOf(keys, rider).execute(db))).rows,
  );
}
