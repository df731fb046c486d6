import { hash } from 'node:crypto';
import { buildReport, type Company, type Employee, type TaskFile } from '@emt/domain';
import type { Tables } from '../db/tables';

export const fingerprintOf = (content: string): string => hash('sha256', content);

/** Fixes a newly approved report as text. It holds the hashes of the files received, so the fingerprint covers them. */
export function seal(
  file: TaskFile,
  company: Company,
  approver: Pick<Employee, 'id' | 'name'>,
): Tables['sealedReports'] {
  const content = JSON.stringify(buildReport({ ...file, people: [...file.people, approver] }, company));
  return { taskId: file.id, content, fingerprint: fingerprintOf(content) };
}
