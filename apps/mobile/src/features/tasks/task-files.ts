import type { TaskView } from '@emt/client';
import type { TaskFile } from '@emt/domain';
import { useMemo } from 'react';
import { useClient, useLiveInView } from '../../hooks';

export const isOwn = ({ file, actor }: TaskView): boolean => file.assigneeId === actor.id;

const scopes = {
  own: isOwn,
  team: (view: TaskView) => view.actor.supervises && !isOwn(view),
  all: (view: TaskView) => view.actor.supervises || isOwn(view),
};

/** The tasks on this phone that still stand. */
export function useTaskFiles(scope: keyof typeof scopes): TaskFile[] {
  const views = useLiveInView(useClient().tasks);
  return useMemo(
    () => views.filter((view) => !view.file.cancelled && scopes[scope](view)).map((view) => view.file),
    [views, scope],
  );
}

export const idOf = ({ id }: { id: string }): string => id;
