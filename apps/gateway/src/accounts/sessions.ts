import { limits, refuse, type Employee, type Outcome } from '@emt/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connection';
import type { Queries } from '../db/database';
import { writeTogether } from '../db/statements';
import type { Session, SessionKey, SessionState } from './session-reader';

/** Who is asking, and of which database: `epoch` changes when it is restored from a backup. */
export interface Caller {
  employee: Employee;
  deviceId: string;
  sessionId: string;
  epoch: string;
  restoredAt: Date | null;
  /** The value of the route's rider. */
  rider: unknown;
}

export interface Credentials extends SessionKey {
  idleS: number;
  unsentCount: number | undefined;
}

/** Activity and last-seen times are written this coarsely, so that a poll is only a read. */
const grainMs = 60_000;

async function noteVisit(
  database: Queries,
  session: Session,
  { sessionId, unsentCount = session.unsentCount }: Credentials,
  activeMs: number,
  nowMs: number,
): Promise<void> {
  if (
    activeMs - session.activeMs < grainMs &&
    nowMs - session.seenMs < grainMs &&
    unsentCount === session.unsentCount
  )
    return;
  await database.run((db) =>
    writeTogether(db, [
      sql`update sessions set last_active_at = greatest(last_active_at, ${new Date(activeMs)}) where id = ${sessionId}`,
      sql`update devices set last_seen_at = ${new Date(nowMs)}, unsent_count = ${unsentCount} where id = ${session.deviceId}`,
    ]),
  );
}

/** Checks the device, then the employee and the session. */
export async function authenticate(
  database: Queries,
  { blocked, session, epoch, restoredAt }: SessionState,
  credentials: Credentials,
  nowMs: number,
): Promise<Outcome<Caller>> {
  const { sessionId, idleS } = credentials;
  if (blocked) return refuse('device_blocked');
  if (!session || !sessionId) return refuse('session_expired');
  if (session.revoked) return refuse('session_revoked');
  const expired = Math.max(nowMs - session.activeMs, idleS * 1000) >= limits.sessionIdleMs;
  // A claim of recent use never revives a session, or a stolen token would be good for ever. What the phone has not
  // sent is noted all the same: that is when a supervisor most needs to know.
  const activeMs = expired ? session.activeMs : nowMs - idleS * 1000;
  await noteVisit(database, session, credentials, activeMs, nowMs);
  if (expired) return refuse('session_expired');
  const { employee, deviceId, rider } = session;
  return { ok: true, value: { employee, deviceId, rider, sessionId, epoch, restoredAt } };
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
