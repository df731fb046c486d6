import type { Work } from '@emt/client';
import { useConfirm } from '../../design';
import { useClient, useCommand, useLanguage } from '../../hooks';
import { useTaskId } from './task-scope';

/** Deletes one of the task's records, after asking. */
export function useRemove(
  entity: Parameters<Work['remove']>[1],
): (id: string, question: string) => Promise<void> {
  const { work } = useClient();
  const { t } = useLanguage();
  const taskId = useTaskId();
  const confirm = useConfirm();
  const { run } = useCommand();
  return async (id, question) => {
    if (await confirm({ title: question, confirmLabel: t('common.delete'), tone: 'danger' }))
      await run(() => work.remove(taskId, entity, id));
  };
}
