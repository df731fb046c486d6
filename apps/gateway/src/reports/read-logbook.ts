import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { newerFindings } from '../tasks/file-query';
import type { LogbookJob, Source } from './job';

/** A finding is listed from the moment it syncs, as on the phones: a danger does not wait for an approval. */
async function readFindings(db: Db, elevatorId: string): Promise<LogbookJob['findings']> {
  const fixedAt = sql<Date | null>`(
    select min(at) from repairs where finding_id = f.id and finding_task_id = f.task_id)`;
  const rows = await db
    .selectFrom('findings as f')
    .select(['id', 'severity', 'component', 'answer', 'note', 'partNeeded', 'at', fixedAt.as('fixedAt')])
    .where('elevatorId', '=', elevatorId)
    .where(sql<boolean>`(${fixedAt} is not null or not exists (${sql.raw(newerFindings)}))`)
    .orderBy('seq', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    at: row.at.toISOString(),
    fixedAt: row.fixedAt?.toISOString() ?? null,
  }));
}

async function readStoppedAt(db: Db, elevatorId: string): Promise<string | null> {
  const latest = await db
    .selectFrom('serviceStates')
    .select(['outOfService', 'at'])
    .where('elevatorId', '=', elevatorId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.outOfService ? latest.at.toISOString() : null;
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
    .orderBy('at', 'desc')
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
      stoppedAt: await readStoppedAt(db, elevatorId),
      visits: visits.map((visit) => visit.content),
      findings: await readFindings(db, elevatorId),
      items: checklists.flatMap((checklist) => checklist.items),
    },
  };
}
