import { buildReport } from '@emt/domain';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { readTaskFile } from '../tasks/files';
import type { ReportJob, Source } from './job';
import { receivedFiles, unseal } from './seal';

type Needs = Pick<Context, 'company' | 'templates' | 'volume'>;
type Content = Pick<ReportJob, 'report' | 'fingerprint'>;

async function readSealed(db: Db, taskId: string): Promise<Content | undefined> {
  const sealed = await db
    .selectFrom('sealedReports')
    .select(['taskId', 'content', 'fingerprint'])
    .where('taskId', '=', taskId)
    .executeTakeFirst();
  if (!sealed) return undefined;
  const report = unseal(sealed);
  if (!report) throw new Error('A sealed report no longer matches its fingerprint. Run `npm run verify`.');
  return { report, fingerprint: sealed.fingerprint };
}

async function readDraft(
  { company, templates }: Needs,
  db: Db,
  taskId: string,
): Promise<Content | undefined> {
  const file = await readTaskFile(db, taskId);
  // The approval may have committed since the seal was looked for.
  if (file?.status === 'completed') return readSealed(db, taskId);
  return file && { report: buildReport(await templates.attach(db, file), company), fingerprint: null };
}

export async function readReport(needs: Needs, db: Db, taskId: string): Promise<Source | undefined> {
  const client = await db
    .selectFrom('tasks')
    .innerJoin('clients', 'clients.id', 'tasks.clientId')
    .select('language')
    .where('tasks.id', '=', taskId)
    .executeTakeFirst();
  const content = client && ((await readSealed(db, taskId)) ?? (await readDraft(needs, db, taskId)));
  if (!content) return undefined;
  const photos = receivedFiles(content.report)
    .filter((file) => file.kind === 'photo')
    .map((file) => ({ id: file.id, path: needs.volume.pathOf(file), sha256: file.sha256 }));
  return { document: { kind: 'report', ...content, photos }, clientLanguage: client.language };
}
