import { devicesReplySchema, newPasswordSchema, refuse } from '@emt/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import { hashPassword } from '../accounts/passwords';
import { revokeSessions } from '../accounts/sessions';
import type { Context } from '../context';
import { listDevices } from '../devices/list';
import { ok, okReply, type App } from '../http/app';
import { erpIdParams, uuidParams } from '../http/params';

export function erpAccountRoutes(app: App, { clock }: Pick<Context, 'clock'>): void {
  app.post(
    '/erp/employees/:id/password',
    {
      schema: {
        summary: "Reset a password, which ends the employee's sessions",
        params: erpIdParams,
        body: z.object({ password: newPasswordSchema }),
        response: okReply,
      },
    },
    async ({ database, params, body }, reply) => {
      const passwordHash = await hashPassword(body.password);
      const employee = await database.transaction(async (db) => {
        const updated = await db
          .updateTable('employees')
          .set({ passwordHash })
          .where('id', '=', params.id)
          .returning('id')
          .executeTakeFirst();
        await revokeSessions(db, [params.id]);
        return updated;
      });
      return employee ? ok : reply.refuse(refuse('not_found'));
    },
  );

  app.post(
    '/erp/employees/:id/unbind',
    {
      schema: {
        summary: "Unbind an employee's device, if any, which ends its sessions and lifts a block",
        params: erpIdParams,
        response: okReply,
      },
    },
    async ({ database, params }, reply) => {
      const employee = await database.run(async (db) => {
        await db
          .updateTable('devices')
          .set({ unboundAt: new Date(clock.nowMs()) })
          .where('employeeId', '=', params.id)
          .where('unboundAt', 'is', null)
          .execute();
        return db.selectFrom('employees').select('id').where('id', '=', params.id).executeTakeFirst();
      });
      return employee ? ok : reply.refuse(refuse('not_found'));
    },
  );

  app.get(
    '/erp/devices',
    { schema: { summary: 'Every bound or blocked device', response: { 200: devicesReplySchema } } },
    async ({ database }) => ({ devices: await database.run((db) => listDevices(db, sql.lit(true))) }),
  );

  app.post(
    '/erp/devices/:id/block',
    { schema: { summary: "Block anyone's device", params: uuidParams, response: okReply } },
    async ({ database, params }, reply) => {
      const device = await database.run((db) =>
        db
          .updateTable('devices')
          .set({ status: 'blocked' })
          .where('id', '=', params.id)
          .where('unboundAt', 'is', null)
          .returning('id')
          .executeTakeFirst(),
      );
      return device ? ok : reply.refuse(refuse('not_found'));
    },
  );
}
