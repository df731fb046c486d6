import { buildReport } from '@emt/domain';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { readTaskFile } from '../tasks/files';
import type { ReportJob, Source } from './job';
import { receivedFiles, unseal } from './seal';

type Needs = Pick<Context, 'company' | 'templates' | 'volume'>;
type Content = Pick<ReportJob, 'report' | 'fingerprint'>;

async function readSealed(db: Db, taskId: string): Promise<Content> {
  const sealed = await db
    .selectFrom('sealedReports')
    .select(['taskId', 'content', 'fingerprint'])
    .where('taskId', '=', taskId)
    .executeTakeFirst();
  const report = sealed && unseal(sealed);
  if (!report) throw new Error('A sealed report is missing or has been altered. Run `npm run verify`.');
  return { report, fingerprint: sealed.fingerprint };
}

async function readDraft({ company, templates }: Needs, db: Db, taskId: string): Promise<Content | null> {
  const file = await readTaskFile(db, taskId);
  // An approval may have committed since the status was read.
  if (!file || file.status === 'completed') return null;
  return { report: buildReport(await templates.attach(db, file), company), fingerprint: null };
}

export async function readReport(needs: Needs, db: Db, taskId: string): Promise<Source | undefined> {
  const task = await db
    .selectFrom('tasks')
    .innerJoin('clients', 'clients.id', 'tasks.clientId')
    .select(['status', 'language'])
    .where('tasks.id', '=', taskId)
    .executeTakeFirst();
  if (!task) return undefined;
  const draft = task.status === 'completed' ? null : await readDraft(needs, db, taskId);
  const content = draft ?? (await readSealed(db, taskId));
  const photos = receivedFiles(content.report)
    .filter((file) => file.kind === 'photo')
    .map((file) => ({ id: file.id, path: needs.volume.pathOf(file), sha256: file.sha256 }));
  return { document: { kind: 'report', ...content, photos }, clientLanguage: task.language };
}
