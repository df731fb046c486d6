import type { ReactNode } from 'react';
import { useClient, useLive } from '../../hooks';
import { Review } from '../review/review';
import { TaskDetail } from '../task-detail/task-screen';
import { TaskScope } from '../visit/task-scope';
import { isOwn } from './task-files';

/** The task that is open beside the list in a wide window. */
export function TaskPane({
  taskId,
  onSwitch,
}: {
  taskId: string;
  onSwitch: (taskId: string) => void;
}): ReactNode {
  const view = useLive(useClient().task(taskId));
  if (view && !isOwn(view)) return <Review taskId={taskId} />;
  return (
    <TaskScope taskId={taskId}>
      <TaskDetail onSwitch={onSwitch} />
    </TaskScope>
  );
}
