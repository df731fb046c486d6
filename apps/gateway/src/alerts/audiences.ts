import type { ClientSite } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection';
import type { Settings } from '../settings';
import type { Addressee } from './delivery';

export const management = (settings: Settings): Addressee[] =>
  settings.MANAGEMENT_WHATSAPP.map((recipient) => ({
    audience: 'management',
    employeeId: null,
    recipient,
    language: settings.COMPANY_LANGUAGE,
  }));

/** A client with no number has not opted in. */
export function clientAt(
  { whatsappNumber: recipient, language }: ClientSite,
  settings: Settings,
): Addressee[] {
  if (!recipient) return [];
  return [
    { audience: 'client', employeeId: null, recipient, language: language ?? settings.COMPANY_LANGUAGE },
  ];
}

async function staff(
  db: Db,
  audience: Addressee['audience'],
  who: RawBuilder<unknown>,
): Promise<Addressee[]> {
  const { rows } = await sql<Omit<Addressee, 'audience'>>`
    select id as employee_id, whatsapp_number as recipient, language from employees
    where active and whatsapp_number is not null and ${who} order by id`.execute(db);
  return rows.map((row) => ({ audience, ...row }));
}

export const assignees = (db: Db, ids: string[]): Promise<Addressee[]> =>
  staff(db, 'assignee', sql`id = any(${ids})`);

/** Those whose team someone is in: their own supervisor, or every active supervisor if they have none. */
export const supervisorsOf = (db: Db, employeeId: string): Promise<Addressee[]> =>
  staff(
    db,
    'supervisor',
    sql`role = 'supervisor' and id <> ${employeeId} and id = coalesce((
      select boss.id from employees member join employees boss on boss.id = member.supervisor_id
      where member.id = ${employeeId} and boss.active and boss.role = 'supervisor'), id)`,
  );
