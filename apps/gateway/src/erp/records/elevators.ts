import type { Elevator } from '@emt/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { insertRows, writeTogether } from '../../db/statements';
import { erpLimits } from '../limits';
import { among } from './among';
import { invalid, unknown, type Batch } from './batch';
import { renewTasksAt } from './clients';
import * as field from './fields';
import { byId, differs, idsOf, type Kind } from './kind';
import { refuseSharedCodes } from './unique-codes';

type Stored = ReadonlyMap<string, Elevator>;

async function refuseUnknownClients(db: Db, batch: Batch<Elevator>): Promise<void> {
  const named = batch.records.map(({ clientId }) => clientId);
  const clients = byId(await db.selectFrom('clients').select('id').where(among('id', named)).execute());
  batch.sift(({ clientId }) => (clients.has(clientId) ? null : unknown('clientId', 'client', clientId)));
}

/** An open task could never be submitted once one of its elevators had left the site. */
async function refuseMovesFromOpenTasks(db: Db, batch: Batch<Elevator>, stored: Stored): Promise<void> {
  const moves = ({ id, clientId }: Elevator): boolean => (stored.get(id)?.clientId ?? clientId) !== clientId;
  const sitesLeft = batch.records.filter(moves).flatMap(({ id }) => stored.get(id)?.clientId ?? []);
  if (sitesLeft.length === 0) return;
  const { rows } = await sql<{ id: string; taskId: string }>`
    select unit.id, min(tasks.id) as task_id from tasks, unnest(elevator_ids) unit (id)
    where ${among('clientId', sitesLeft)} and completed_at is null and not cancelled
    group by unit.id`.execute(db);
  const needed = byId(rows);
  batch.sift((elevator) => {
    const taskId = moves(elevator) && needed.get(elevator.id)?.taskId;
    return taskId
      ? invalid('clientId', `Cannot change while the open task "${taskId}" names this elevator`)
      : null;
  });
}

async function write(db: Db, elevators: readonly Elevator[], stored: Stored, now: Date): Promise<void> {
  const changed = elevators.filter((elevator) => differs(elevator, stored.get(elevator.id)));
  if (changed.length === 0) return;
  const retired = changed.flatMap(({ id, qrCode }) => {
    const former = stored.get(id)?.qrCode ?? qrCode;
    return former === qrCode ? [] : { elevatorId: id, qrCode: former, retiredAt: now };
  });
  await writeTogether(db, [
    ...insertRows('elevators', changed, ['id']),
    ...insertRows('retiredQrCodes', retired, ['elevatorId', 'qrCode']),
  ]);
  const sites = changed.flatMap(({ id, clientId }) => [clientId, stored.get(id)?.clientId ?? clientId]);
  await renewTasksAt(db, sites, now);
}

export const elevatorKind = ({ clock }: Pick<Context, 'clock'>): Kind<Elevator> => ({
  name: 'Elevator',
  schema: z.object({
    id: field.id,
    clientId: field.reference,
    qrCode: field
      .textual(field.exactText(erpLimits.qrCodeChars))
      .describe("The text in the label's QR code."),
    label: field.name,
    model: field.detail,
  }),

  save: (batch, database) =>
    database.transaction(async (db) => {
      const codes = batch.records.map(({ qrCode }) => qrCode);
      const stored = byId(
        await db
          .selectFrom('elevators')
          .selectAll()
          .where((where) => where.or([among('id', idsOf(batch.records)), among('qrCode', codes)]))
          .execute(),
      );
      await refuseUnknownClients(db, batch);
      await refuseMovesFromOpenTasks(db, batch, stored);
      while (refuseSharedCodes(batch, stored, 'qrCode'));
      await write(db, batch.records, stored, new Date(clock.nowMs()));
    }),
});
