import type { Client, Result, TaskView } from '@emt/client';
import { checkMover, exceptions, exceptionsOf, movesFor, type Exception, type TaskFile } from '@emt/domain';
import { submittedAtOf } from '../tasks/day';
import { oncePerFile } from '../visit/progress';

export interface Submission {
  id: string;
  file: TaskFile;
  exceptions: Exception[];
  /** It can be approved with others, unopened. */
  clean: boolean;
}

export const awaitsDecision = ({ file, actor }: TaskView): boolean =>
  file.status === 'awaiting_approval' && movesFor(file, actor).length > 0;

const exceptionsIn = oncePerFile(exceptionsOf);

const gravityOf = ({ exceptions: [gravest], clean }: Submission): number =>
  gravest ? exceptions.indexOf(gravest) : exceptions.length + Number(clean);

/** What awaits this supervisor: the gravest exception first, clean tasks last, and among equals the longest wait. */
export function queueOf(views: readonly TaskView[]): Submission[] {
  return views
    .filter(awaitsDecision)
    .map(({ file, actor }) => {
      const found = exceptionsIn(file);
      return {
        id: file.id,
        file,
        exceptions: found,
        clean: found.length === 0 && !checkMover(file, 'approve', actor),
      };
    })
    .sort(
      (a, b) =>
        gravityOf(a) - gravityOf(b) || Date.parse(submittedAtOf(a.file)) - Date.parse(submittedAtOf(b.file)),
    );
}

/** The task to open after this one. The end of the queue leads round to any that were passed over. */
export function nextAfter(queue: readonly Pick<Submission, 'id'>[], taskId: string): string | undefined {
  const index = queue.findIndex(({ id }) => id === taskId);
  return (queue[index + 1] ?? queue.find(({ id }) => id !== taskId))?.id;
}

/** Gives the number approved. A sync may bring an exception while the question is open, and that task then waits. */
export async function approveClean(
  client: Pick<Client, 'task' | 'work'>,
  taskIds: readonly string[],
): Promise<Result<number>> {
  const views = taskIds.flatMap((taskId) => client.task(taskId).get() ?? []);
  const clean = queueOf(views).filter((submission) => submission.clean);
  const result = await client.work.approveAll(clean.map(({ id }) => id));
  return result.ok ? { ok: true, value: clean.length } : result;
}
