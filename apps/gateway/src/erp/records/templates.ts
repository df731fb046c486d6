import { isDeepStrictEqual } from 'node:util';
import type { ChecklistTemplate } from '@emt/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import { insertRows, rowsOf, writeTogether, type Statement } from '../../db/statements';
import { renewTasks } from '../../tasks/files';
import { templateKey } from '../../tasks/templates';
import { erpLimits } from '../limits';
import { conflict } from './batch';
import { checklistItem } from './checklist-item';
import * as field from './fields';
import type { Kind } from './kind';

const schema = z.object({
  id: field.id,
  version: field.numeric(z.int32().nonnegative()),
  items: field.list(checklistItem, erpLimits.itemsPerTemplate).superRefine((items, context) => {
    const keys = items.map(({ key }) => key);
    const repeat = keys.findIndex((key, place) => keys.indexOf(key) < place);
    if (repeat >= 0)
      context.addIssue({
        code: 'custom',
        path: [repeat, 'key'],
        message: 'An earlier item has the same key',
      });
  }),
});

const keyOf = ({ id, version }: ChecklistTemplate): string => templateKey([id, version]);

const versionsOf = (templates: readonly ChecklistTemplate[]): Statement =>
  rowsOf(
    'checklistTemplates',
    templates.map(({ id, version }) => ({ id, version })),
  );

/** The tasks that follow the newest version of a template, where that is now one of these. */
const following = (added: readonly ChecklistTemplate[]) => sql<boolean>`
  completed_at is null
  and checklist_template_id = any(array(
    select id from ${versionsOf(added)} added
    where version = (select max(version) from checklist_templates where id = added.id)))
  and not exists (select from visits where task_id = tasks.id and by = tasks.assignee_id)`;

export const templateKind = ({ clock }: Pick<Context, 'clock'>): Kind<ChecklistTemplate> => ({
  name: 'ChecklistTemplate',
  schema,
  keyOf,

  save: (batch, database) =>
    database.transaction(async (db) => {
      const { rows } = await sql<ChecklistTemplate>`
        select id, version, items from checklist_templates
        where (id, version) in (select id, version from ${versionsOf(batch.records)})`.execute(db);
      const stored = new Map(rows.map((template) => [keyOf(template), template]));
      batch.sift((template) => {
        const known = stored.get(keyOf(template));
        // Compared as it would be stored, since JSON leaves out the fields that are undefined.
        return !known || isDeepStrictEqual(known, JSON.parse(JSON.stringify(template)))
          ? null
          : conflict('version', 'Exists with other items, and never changes. Push a higher one');
      });
      const added = batch.records.filter((template) => !stored.has(keyOf(template)));
      if (added.length === 0) return;
      await writeTogether(db, insertRows('checklistTemplates', added));
      await renewTasks(db, following(added), new Date(clock.nowMs()));
    }),
});
