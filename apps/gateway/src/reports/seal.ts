import { hash } from 'node:crypto';
import { buildReport, type Report, type Employee, type ReportMedia, type TaskFile } from '@emt/domain';
import type { Tables } from '../db/tables';

const fingerprintOf = (content: string): string => hash('sha256', content);

/** Fixes a newly approved report as text. It holds the hashes of the files received, so the fingerprint covers them. */
export function seal(
  file: TaskFile,
  company: Report['company'],
  approver: Pick<Employee, 'id' | 'name'>,
): Tables['sealedReports'] {
  const content = JSON.stringify(buildReport({ ...file, people: [...file.people, approver] }, company));
  return { taskId: file.id, content, fingerprint: fingerprintOf(content) };
}

/** The report that was sealed for this task, or null if the row has been altered since. */
export function unseal({ taskId, content, fingerprint }: Tables['sealedReports']): Report | null {
  if (fingerprintOf(content) !== fingerprint) return null;
  const report = JSON.parse(content) as Report;
  return report.taskId === taskId ? report : null;
}

/** The files that a report vouches for. */
export const receivedFiles = ({
  taskId,
  media,
}: Report): (ReportMedia & { taskId: string; sha256: string })[] =>
  media.flatMap(({ sha256, ...item }) => (sha256 === null ? [] : { ...item, taskId, sha256 }));
