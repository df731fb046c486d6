import { join } from 'node:path';
import type { Queries } from '../db/database';
import { sha256OfFile } from '../media/inspect';
import { isMissing, storageKey } from '../media/volume';
import { receivedFiles, unseal } from './seal';

/** A report of many elevators runs to megabytes. */
const pageSize = 20;

interface Approved {
  taskId: string;
  content: string | null;
  fingerprint: string | null;
}

interface Verdict {
  taskId: string;
  /** Empty when the report and its files are as they were sealed. */
  faults: string[];
}

/** Walks the tasks rather than the seals, so that a seal that was deleted is noticed too. */
const approvedAfter = (database: Queries, taskId: string): Promise<Approved[]> =>
  database.run((db) =>
    db
      .selectFrom(
        db
          .selectFrom('tasks')
          .select('id')
          .where('status', '=', 'completed')
          .where('id', '>', taskId)
          .orderBy('id')
          .limit(pageSize)
          .as('page'),
      )
      .leftJoin('sealedReports', 'sealedReports.taskId', 'page.id')
      .select(['page.id as taskId', 'content', 'fingerprint'])
      .orderBy('page.id')
      .execute(),
  );

async function recheck({ taskId, content, fingerprint }: Approved, mediaDir: string): Promise<Verdict> {
  if (content === null || fingerprint === null) return { taskId, faults: ['its sealed report is missing'] };
  const report = unseal({ taskId, content, fingerprint });
  if (!report) return { taskId, faults: ['its report differs from what was sealed'] };
  const faults: string[] = [];
  for (const file of receivedFiles(report)) {
    const key = storageKey(file);
    const fault = await sha256OfFile(join(mediaDir, key)).then(
      (sha256) => (sha256 === file.sha256 ? null : 'differs from the file that was sealed'),
      (error: unknown) => (isMissing(error) ? 'is missing' : `cannot be read (${String(error)})`),
    );
    if (fault) faults.push(`${key} ${fault}`);
  }
  return { taskId, faults };
}

/** Gives a verdict on each approved task, a page in memory at a time. It writes nothing, so it can check a backup. */
export async function* recheckSeals(database: Queries, mediaDir: string): AsyncGenerator<Verdict> {
  let after: string | undefined = '';
  while (after !== undefined) {
    const page = await approvedAfter(database, after);
    yield* await Promise.all(page.map((task) => recheck(task, mediaDir)));
    after = page.at(-1)?.taskId;
  }
}
