import { useConfirm } from '../../design';
import { useClient, useCommand, useLanguage } from '../../hooks';
import { progressOf } from '../visit/progress';
import { useTaskId, useTaskValue } from '../visit/task-scope';

/** "Back in service". It asks about each elevator that someone stopped, since one of them may have to stay so. */
export function useRestore(): () => Promise<void> {
  const { work } = useClient();
  const { t } = useLanguage();
  const taskId = useTaskId();
  const confirm = useConfirm();
  const { run } = useCommand();
  const elevators = useTaskValue(({ file }) =>
    progressOf(file).elevators.map(({ id, label, outOfService }) => ({ id, label, outOfService })),
  );
  const runsAgain = (title: string): Promise<boolean> =>
    confirm({
      title,
      message: t('emergency.outOfService'),
      confirmLabel: t('moment.restoredAt'),
      cancelLabel: t('emergency.staysStopped'),
    });

  return async () => {
    const running: typeof elevators = [];
    for (const elevator of elevators) {
      if (!elevator.outOfService || (await runsAgain(elevator.label))) running.push(elevator);
    }
    if (running.length === 0) return;
    // Among several, nothing says which of those that were never marked is meant.
    const restored = running.filter(({ outOfService }) => outOfService || elevators.length === 1);
    await run(async () => {
      for (const { id } of restored) {
        const saved = await work.record(taskId, 'serviceState', { elevatorId: id, outOfService: false });
        if (!saved.ok) return saved;
      }
      return work.record(taskId, 'milestone', { kind: 'restored' });
    });
  };
}
