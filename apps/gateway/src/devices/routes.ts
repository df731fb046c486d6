import { devicesReplySchema, refuse, type Employee } from '@emt/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { ok, okReply, type App } from '../http/app';
import { uuidParams } from '../http/params';
import { peopleOf } from '../tasks/scope';
import { listDevices } from './list';

const deviceInScope = (db: Db, supervisor: Employee, id: string) =>
  db
    .selectFrom('devices')
    .select(['employeeId', 'unboundAt'])
    .where('id', '=', id)
    .where('employeeId', 'in', peopleOf(supervisor))
    .executeTakeFirst();

export function deviceRoutes(app: App, { clock }: Pick<Context, 'clock'>): void {
  app.get(
    '/devices',
    {
      schema: {
        summary: "The team's devices and the supervisor's own",
        response: { 200: devicesReplySchema },
      },
    },
    async ({ database, caller }) => {
      const inScope = sql<boolean>`employee_id in ${peopleOf(caller.employee)}`;
      return { devices: await database.run((db) => listDevices(db, inScope)) };
    },
  );

  app.post(
    '/devices/:id/block',
    {
      schema: {
        summary: "Block a device. It keeps its employee's one slot",
        params: uuidParams,
        response: okReply,
      },
    },
    async ({ database, caller, params }, reply) => {
      const device = await database.run((db) => deviceInScope(db, caller.employee, params.id));
      if (!device || device.unboundAt) return reply.refuse(refuse('not_found'));
      if (device.employeeId === caller.employee.id)
        return reply.refuse(refuse('forbidden', 'You cannot block your own device.'));
      await database.run((db) =>
        db.updateTable('devices').set({ status: 'blocked' }).where('id', '=', params.id).execute(),
      );
      return ok;
    },
  );

  app.post(
    '/devices/:id/unbind',
    {
      schema: {
        summary: 'Unbind a device, which ends its sessions and lifts a block',
        params: uuidParams,
        response: okReply,
      },
    },
    async ({ database, caller, params }, reply) => {
      const device = await database.run((db) => deviceInScope(db, caller.employee, params.id));
      if (!device) return reply.refuse(refuse('not_found'));
      const unboundAt = device.unboundAt ?? new Date(clock.nowMs());
      await database.run((db) =>
        db.updateTable('devices').set({ unboundAt }).where('id', '=', params.id).execute(),
      );
      return ok;
    },
  );
}
