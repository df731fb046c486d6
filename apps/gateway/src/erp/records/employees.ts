import { employeeCodeSchema, limits, newPasswordSchema, roles, searchKey } from '@emt/domain';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import * as z from 'zod';
import { hashesAtOnce, hashPassword } from '../../accounts/passwords';
import { revokeSessions } from '../../accounts/sessions';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { insertRows, rowsOf, writeTogether } from '../../db/statements';
import type { Settings } from '../../settings';
import { renewTasks } from '../../tasks/files';
import type { Batch } from './batch';
import * as field from './fields';
import { byId, differs, idsOf, type Kind } from './kind';
import { refuseCycles, refuseUnknownSupervisors } from './supervisors';
import { refuseSharedCodes } from './unique-codes';

const schemaFor = (settings: Settings) =>
  z.object({
    id: field.id,
    employeeCode: field
      .textual(field.exactText(limits.idChars).pipe(employeeCodeSchema))
      .describe('What the person types to sign in.'),
    name: field.name,
    role: field.oneOf(roles),
    supervisorId: field.orNull(field.reference),
    active: field.flag,
    whatsappNumber: field.orNull(field.phoneNumber(settings.COMPANY_COUNTRY)),
    language: field.optional(field.language).describe("Taken on first insert only. Default: the company's."),
    password: field
      .optional(field.textual(newPasswordSchema))
      .describe('Taken only while the person has none.'),
  });
type Sent = z.infer<ReturnType<typeof schemaFor>>;
type Stored = Map<string, Omit<Sent, 'language' | 'password'> & { hasPassword: boolean }>;

/** Refuses what must be refused, and gives the people concerned as they stand: those named, and all above them. */
async function judge(db: Db, batch: Batch<Sent>): Promise<Stored> {
  const { records } = batch;
  const { rows } = await sql<Sent & { hasPassword: boolean }>`
    with recursive concerned as (
      select * from employees
      where id = any(${records.flatMap(({ id, supervisorId }) => [id, supervisorId])})
        or employee_code = any(${records.map(({ employeeCode }) => employeeCode)})
      union
      select boss.* from employees boss join concerned on boss.id = concerned.supervisor_id)
    select id, employee_code, name, role, supervisor_id, active, whatsapp_number, password_hash is not null as has_password
    from concerned`.execute(db);
  const stored = byId(rows);
  // Each refusal leaves a person as they were, which another record may have counted on.
  for (let unsettled = true; unsettled;) {
    unsettled =
      refuseUnknownSupervisors(batch, stored) ||
      refuseCycles(batch, stored) ||
      refuseSharedCodes(batch, stored, 'employeeCode');
  }
  return stored;
}

async function hashPasswords(people: readonly Sent[]): Promise<Map<string, string>> {
  const hashes = new Map<string, string>();
  // A few at a time, so that a sign-in never queues behind a whole push.
  await pLimit(hashesAtOnce).map(people, async ({ id, password }) => {
    if (password) hashes.set(id, await hashPassword(password));
  });
  return hashes;
}

/** A password that has been set since the hashing began is kept. */
async function setFirstPasswords(
  db: Db,
  hashes: Map<string, string>,
  records: readonly Sent[],
): Promise<void> {
  const rows = records.flatMap(({ id }) => (hashes.has(id) ? { id, passwordHash: hashes.get(id) } : []));
  if (rows.length === 0) return;
  await sql`
    update employees set password_hash = next.password_hash from ${rowsOf('employees', rows)} next
    where employees.id = next.id and employees.password_hash is null`.execute(db);
}

async function update(db: Db, records: readonly Sent[], stored: Stored, now: Date): Promise<void> {
  const changed = records
    .map(({ language, password, ...owned }) => owned)
    .filter((record) => stored.has(record.id) && differs(record, stored.get(record.id)));
  if (changed.length === 0) return;
  const rows = changed.map((record) => ({ ...record, searchKey: searchKey(record.name) }));
  await sql`
    update employees set employee_code = next.employee_code, name = next.name, role = next.role,
      supervisor_id = next.supervisor_id, active = next.active, whatsapp_number = next.whatsapp_number,
      search_key = next.search_key
    from ${rowsOf('employees', rows)} next where employees.id = next.id`.execute(db);
  await revokeSessions(db, idsOf(changed.filter(({ active }) => !active)));

  const renamed = idsOf(changed.filter(({ id, name }) => name !== stored.get(id)?.name));
  if (renamed.length === 0) return;
  const mentioned = sql<boolean>`completed_at is null and (
    assignee_id = any(${renamed}) or former_assignee_ids && ${renamed}
    or exists (select from status_changes where task_id = tasks.id and by = any(${renamed})))`;
  await renewTasks(db, mentioned, now);
}

export const employeeKind = ({ settings, clock }: Pick<Context, 'settings' | 'clock'>): Kind<Sent> => ({
  name: 'Employee',
  schema: schemaFor(settings),

  async save(batch, database) {
    // Hashing is slow, so a first look finds who needs it, and it is done while nothing is held.
    const known = await database.run((db) => judge(db, batch));
    const hashes = await hashPasswords(batch.records.filter(({ id }) => !known.get(id)?.hasPassword));

    await database.transaction(async (db) => {
      const stored = await judge(db, batch);
      const newcomers = batch.records
        .filter(({ id }) => !stored.has(id))
        .map(({ password, ...record }) => ({
          ...record,
          language: record.language ?? settings.COMPANY_LANGUAGE,
          searchKey: searchKey(record.name),
        }));
      await writeTogether(db, insertRows('employees', newcomers));
      await setFirstPasswords(db, hashes, batch.records);
      await update(db, batch.records, stored, new Date(clock.nowMs()));
    });
  },
});
