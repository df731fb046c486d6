import { useCallback } from 'react';
import { isOwn } from '../features/tasks/task-files';
import { useClient } from '../hooks';
import { useAppNavigation } from './routes';

/** One's own task opens to be worked on. Someone else's, or one that has left the phone, opens to be read. */
export function useOpenTask(): (taskId: string) => void {
  const client = useClient();
  const navigation = useAppNavigation();
  return useCallback(
    (taskId) => {
      const view = client.task(taskId).get();
      navigation.navigate(view && isOwn(view) ? 'Task' : 'Review', { taskId });
    },
    [client, navigation],
  );
}
