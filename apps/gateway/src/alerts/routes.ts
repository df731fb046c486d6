import { deliveriesReplySchema, refuse, type Delivery } from '@emt/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { ok, okReply, type App } from '../http/app';
import { erpIdParams, uuidParams } from '../http/params';
import { mayRead } from '../tasks/scope';
import { resend } from './resend';

async function deliveriesOf(db: Db, taskId: string): Promise<Delivery[]> {
  const { rows } = await sql<Omit<Delivery, 'updatedAt'> & { updatedAt: Date }>`
    select id, kind, status_change_id, audience, recipient, state, failure, updated_at
    from deliveries where task_id = ${taskId} order by seq`.execute(db);
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

export function deliveryRoutes(app: App, { settings, clock }: Pick<Context, 'settings' | 'clock'>): void {
  app.get(
    '/tasks/:id/deliveries',
    {
      schema: {
        summary: "A task's WhatsApp messages, oldest first",
        params: erpIdParams,
        response: { 200: deliveriesReplySchema },
      },
    },
    async ({ database, caller, params }, reply) => {
      const deliveries = await database.run(
        async (db) => (await mayRead(db, caller.employee, params.id)) && deliveriesOf(db, params.id),
      );
      return deliveries ? { deliveries } : reply.refuse(refuse('not_found'));
    },
  );

  app.post(
    '/deliveries/:id/resend',
    {
      schema: {
        summary: "Send a failed message again, to its recipient's present number",
        params: uuidParams,
        response: okReply,
      },
    },
    async ({ database, caller, params }, reply) => {
      const now = new Date(clock.nowMs());
      const refusal = await database.transaction((db) =>
        resend(settings, db, caller.employee, params.id, now),
      );
      return refusal ? reply.refuse(refusal) : ok;
    },
  );
}
