import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import type { LogbookJob, Source } from './job';

/** A finding is listed from the moment it syncs, as on the phones: a danger does not wait for an approval. */
async function readFindings(db: Db, elevatorId: string): Promise<LogbookJob['findings']> {
  const fixedAt = sql<Date | null>`(
    select min(at) from repairs where finding_id = findings.id and finding_task_id = findings.task_id)`;
  const rows = await db
    .selectFrom('findings')
    .select(['id', 'severity', 'component', 'answer', 'note', 'partNeeded', 'at', fixedAt.as('fixedAt')])
    .where('elevatorId', '=', elevatorId)
    .orderBy('seq', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    at: row.at.toISOString(),
    fixedAt: row.fixedAt?.toISOString() ?? null,
  }));
}

export async function readLogbook(
  { clock, company, templates }: Pick<Context, 'clock' | 'company' | 'templates'>,
  db: Db,
  elevatorId: string,
): Promise<Source | undefined> {
  const unit = await db
    .selectFrom('elevators')
    .innerJoin('clients', 'clients.id', 'elevators.clientId')
    .select(['label', 'model', 'qrCode', 'language', 'name', 'address', 'contractNo'])
    .where('elevators.id', '=', elevatorId)
    .executeTakeFirst();
  if (!unit) return undefined;
  const { label, model, qrCode, language, ...client } = unit;

  const visits = await db
    .selectFrom('pastVisits')
    .innerJoin('tasks', 'tasks.id', 'pastVisits.taskId')
    .select(['content', 'checklistTemplateId'])
    .select(sql<number>`(frozen ->> 'templateVersion')::integer`.as('templateVersion'))
    .where('elevatorId', '=', elevatorId)
    .where('status', '=', 'completed')
    .orderBy(sql`content ->> 'at'`, 'desc')
    .orderBy('seq', 'desc')
    .execute();
  const checklists = await templates.find(
    db,
    visits.map((visit) => [visit.checklistTemplateId, visit.templateVersion]),
  );
  return {
    clientLanguage: language,
    document: {
      kind: 'logbook',
      company,
      client,
      elevator: { label, model, qrCode },
      printedAt: new Date(clock.nowMs()).toISOString(),
      visits: visits.map((visit) => visit.content),
      findings: await readFindings(db, elevatorId),
      items: checklists.flatMap((checklist) => checklist.items),
    },
  };
}
