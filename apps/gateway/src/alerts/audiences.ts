import type { ClientSite } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection';
import type { Settings } from '../settings';
import { isInTeam } from '../tasks/scope';
import type { Addressee } from './delivery';

export const management = (settings: Settings): Addressee[] =>
  settings.MANAGEMENT_WHATSAPP.map((recipient) => ({
    audience: 'management',
    partyId: recipient,
    recipient,
    language: settings.COMPANY_LANGUAGE,
  }));

/** A client with no number has not opted in. */
export function clientAt(
  { id: partyId, whatsappNumber: recipient, language }: ClientSite,
  settings: Settings,
): Addressee[] {
  if (!recipient) return [];
  return [{ audience: 'client', partyId, recipient, language: language ?? settings.COMPANY_LANGUAGE }];
}

async function staff(
  db: Db,
  audience: Addressee['audience'],
  who: RawBuilder<unknown>,
): Promise<Addressee[]> {
  const { rows } = await sql<Omit<Addressee, 'audience'>>`
    select id as party_id, whatsapp_number as recipient, language from employees
    where active and whatsapp_number is not null and ${who} order by id`.execute(db);
  return rows.map((row) => ({ audience, ...row }));
}

export const assignees = (db: Db, ids: string[]): Promise<Addressee[]> =>
  staff(db, 'assignee', sql`id = any(${ids})`);

/** Those whose team someone is in. */
export const supervisorsOf = (db: Db, employeeId: string): Promise<Addressee[]> =>
  staff(db, 'supervisor', sql`role = 'supervisor' and ${isInTeam(employeeId, sql`employees.id`)}`);

/**
 * Whether the row of `deliveries` called `next` still has the right number. While it waited, a client may have opted
 * out, a wrong number been corrected or an emergency gone to someone else.
 */
export const stillAddressed = (settings: Settings): RawBuilder<boolean> => sql`case next.audience
  when 'management' then next.recipient = any(${settings.MANAGEMENT_WHATSAPP})
  when 'client' then (select whatsapp_number is not distinct from next.recipient from clients where id = next.party_id)
  else (select active and whatsapp_number is not distinct from next.recipient from employees where id = next.party_id)
    and (next.audience = 'supervisor' or (select assignee_id = next.party_id and not cancelled from tasks where id = next.task_id))
  end`;
