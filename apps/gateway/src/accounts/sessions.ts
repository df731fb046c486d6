import { limits, refuse, type Employee, type Outcome } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection';
import { onlyRow, writeTogether } from '../db/statements';
import { isBlocked } from '../devices/binding';

/** Who is asking, and of which database: `epoch` changes when it is restored from a backup. */
export interface Caller {
  employee: Employee;
  deviceId: string;
  sessionId: string;
  epoch: string;
  restoredAt: Date | null;
  /** The value of the route's `rider`. */
  rider: string | null;
}

export interface Credentials {
  sessionId: string | null;
  installId: string;
  idleS: number;
  unsentCount: number | undefined;
}

interface Session {
  employee: Employee;
  deviceId: string;
  revoked: boolean;
  activeMs: number;
  seenMs: number;
  unsentCount: number;
}

/** Activity and last-seen times are written this coarsely, so that a poll is only a read. */
const grainMs = 60_000;

async function noteVisit(
  db: Db,
  session: Session,
  visit: Credentials & { activeMs: number },
  nowMs: number,
): Promise<void> {
  const { sessionId, activeMs, unsentCount = session.unsentCount } = visit;
  if (
    activeMs - session.activeMs < grainMs &&
    nowMs - session.seenMs < grainMs &&
    unsentCount === session.unsentCount
  )
    return;
  await writeTogether(db, [
    sql`update sessions set last_active_at = greatest(last_active_at, ${new Date(activeMs)}) where id = ${sessionId}`,
    sql`update devices set last_seen_at = ${new Date(nowMs)}, unsent_count = ${unsentCount} where id = ${session.deviceId}`,
  ]);
}

/** Checks the device, then the employee and the session. */
export async function authenticate(
  db: Db,
  credentials: Credentials,
  nowMs: number,
  rider: RawBuilder<string | null> = sql`null`,
): Promise<Outcome<Caller>> {
  const { sessionId, installId, idleS } = credentials;
  const { blocked, session, ...rest } = await onlyRow(
    db,
    sql<Pick<Caller, 'epoch' | 'restoredAt' | 'rider'> & { blocked: boolean; session: Session | null }>`
      select epoch, restored_at, ${rider} as rider, ${isBlocked(installId)} as blocked, (
        select json_build_object(
          'employee', json_build_object(
            'id', e.id, 'employeeCode', e.employee_code, 'name', e.name, 'role', e.role,
            'supervisorId', e.supervisor_id, 'language', e.language, 'active', e.active),
          'deviceId', d.id,
          'revoked', s.revoked or d.unbound_at is not null or not e.active,
          'activeMs', date_part('epoch', s.last_active_at) * 1000,
          'seenMs', date_part('epoch', d.last_seen_at) * 1000,
          'unsentCount', d.unsent_count)
        from sessions s join devices d on d.id = s.device_id join employees e on e.id = d.employee_id
        where s.id = ${sessionId} and d.install_id = ${installId}
      ) as session
      from sync_epoch`,
  );
  if (blocked) return refuse('device_blocked');
  if (!session || !sessionId) return refuse('session_expired');
  if (session.revoked) return refuse('session_revoked');
  const expired = Math.max(nowMs - session.activeMs, idleS * 1000) >= limits.sessionIdleMs;
  // A claim of recent use never revives a session, or a stolen token would be good for ever. What the phone has not
  // sent is noted all the same: that is when a supervisor most needs to know.
  const activeMs = expired ? session.activeMs : nowMs - idleS * 1000;
  await noteVisit(db, session, { ...credentials, activeMs }, nowMs);
  if (expired) return refuse('session_expired');
  return {
    ok: true,
    value: { employee: session.employee, deviceId: session.deviceId, sessionId, ...rest },
  };
}

/** Ends these employees' sessions, but for the one named. */
export async function revokeSessions(
  db: Db,
  employeeIds: readonly string[],
  exceptId: string | null = null,
): Promise<void> {
  await sql`
    update sessions set revoked = true
    where id is distinct from ${exceptId}
      and device_id in (select id from devices where employee_id = any(${employeeIds}) and unbound_at is null)`.execute(
    db,
  );
}
