import { refuse } from '@emt/domain';
import * as z from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { namedOnce } from '../../reference/components';
import { erpLimits } from '../limits';
import { Batch, pushReplySchema } from './batch';
import { clientKind } from './clients';
import { elevatorKind } from './elevators';
import { employeeKind } from './employees';
import { examples } from './examples';
import type { Kind } from './kind';
import { analyzeGrownTables } from './statistics';
import { taskKind } from './tasks';
import { templateKind } from './templates';
import { createTurns } from './turns';

export function recordRoutes(app: App, context: Context): void {
  const inTurn = createTurns();

  function route<Sent extends { id: string }>(path: string, summary: string, kind: Kind<Sent>): void {
    const { name, schema, keyOf = ({ id }: Sent) => id, save } = kind;
    const record = namedOnce(`Erp${name}`, schema);
    const body: z.ZodType = z
      .union([record, z.array(record).max(erpLimits.recordsPerPush)])
      .meta({ 'x-examples': { [name]: { value: examples[name] } } });
    app.post(
      path,
      {
        bodyLimit: erpLimits.pushBytes,
        schema: { summary, body, response: { 200: pushReplySchema } },
        // Each record is parsed on its own, so that a malformed one is refused alone.
        validatorCompiler: () => () => true,
      },
      async (request, reply) => {
        if (typeof request.body !== 'object' || request.body === null)
          return reply.refuse(refuse('invalid', 'The body must be one record or an array of records.'));
        const elements: unknown[] = Array.isArray(request.body) ? request.body : [request.body];
        if (elements.length > erpLimits.recordsPerPush)
          return reply.refuse(
            refuse('too_large', `A push holds at most ${erpLimits.recordsPerPush} records.`),
          );
        const batch = new Batch(elements, schema, keyOf);
        await save(batch, inTurn(request.database));
        await request.database.run(analyzeGrownTables);
        return batch.reply();
      },
    );
  }

  route('/erp/employees', 'Add or update employees', employeeKind(context));
  route('/erp/clients', 'Add or update clients, one for each site', clientKind(context));
  route('/erp/elevators', 'Add or update elevators', elevatorKind(context));
  route('/erp/checklist-templates', 'Add versions of checklist templates', templateKind(context));
  route('/erp/tasks', 'Add, update, reassign or cancel tasks', taskKind(context));
}
