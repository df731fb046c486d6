import type { Live, TaskView } from '@emt/client';
import { checkEditable, latestVisit } from '@emt/domain';
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import {
  createContext,
  useDeferredValue,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { BlankScreen, EmptyState, Screen } from '../../design';
import { describeFailure, useClient, useLanguage, useLive, valueOf } from '../../hooks';
import { whileFocused } from '../../hooks/in-view';
import { useProvided } from '../../hooks/services';
import { useAppNavigation } from '../../navigation/routes';
import { OnceRead } from '../sync/once-read';
import { afterPaint } from './pacing';

interface Scope {
  taskId: string;
  onPhone: boolean;
  view: Live<TaskView>;
  trailingView: Live<TaskView>;
}

const TaskContext = createContext<Scope | null>(null);

/** A task that leaves the phone stays as it was until its screen has made way. */
function lastKnown(live: Live<TaskView | undefined>, first: TaskView): Live<TaskView> {
  let held = first;
  return { ...live, get: () => (held = live.get() ?? held) };
}

/** Gives a screen its task: from the phone if it is there, otherwise from the gateway, to be read only. */
export function TaskScope({ taskId, children }: { taskId: string; children: ReactNode }): ReactNode {
  const client = useClient();
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const live = client.task(taskId);
  const onPhone = useSyncExternalStore(live.subscribe, () => live.get() !== undefined);
  const stub = useLive(client.stubs).find((each) => each.taskId === taskId);
  const read = useQuery({
    queryKey: ['task', taskId],
    queryFn: () => valueOf(client.online.readTask(taskId)),
    enabled: !onPhone && !stub,
  });
  const fetched = stub ? undefined : read.data;
  const scope = useMemo(() => {
    const first = live.get() ?? fetched;
    if (!first) return undefined;
    const view = whileFocused(lastKnown(live, first), navigation);
    return { taskId, onPhone, view, trailingView: afterPaint(view) };
  }, [taskId, onPhone, live, fetched, navigation]);

  // The tap is answered with an empty frame, and the screen is drawn into it in slices that hold nothing up.
  const opened = useDeferredValue(true, false);

  if (!opened) return <BlankScreen>{null}</BlankScreen>;
  if (scope)
    return (
      <TaskContext key={taskId} value={scope}>
        {children}
      </TaskContext>
    );
  return (
    <Screen title={stub?.clientName ?? t('visit.task')}>
      {stub ? (
        <EmptyState
          icon="ban"
          tone="caution"
          title={describeFailure(t, stub.reason).title}
          detail={t('stub.detail')}
        />
      ) : (
        <OnceRead read={read} />
      )}
    </Screen>
  );
}

export const useTaskId = (): string => useProvided(TaskContext).taskId;

/** Draws its component again at every change to the task. */
export const useTask = (): TaskView => useLive(useProvided(TaskContext).view);

type Select<Value> = (view: TaskView) => Value;

function createSelector<Value>(): (view: TaskView, select: Select<Value>) => Value {
  let last: { view: TaskView; select: Select<Value>; value: Value } | undefined;
  return (view, select) => {
    if (last?.view !== view || last.select !== select)
      last = { view, select, value: replaceEqualDeep(last?.value, select(view)) };
    return last.value;
  };
}

function useSelected<Value>(view: Live<TaskView>, select: Select<Value>): Value {
  const [selector] = useState(createSelector<Value>);
  return useSyncExternalStore(view.subscribe, () => selector(view.get(), select));
}

/** Draws its component again only when the selected data differs, though a sync renews every object in the file. */
export function useTaskValue<Value>(select: Select<Value>): Value {
  return useSelected(useProvided(TaskContext).view, select);
}

/** The same a frame later, for whatever a tap need not wait for: a count, the next step, what seldom changes. */
export function useTrailingValue<Value>(select: Select<Value>): Value {
  return useSelected(useProvided(TaskContext).trailingView, select);
}

export function useEditable(): boolean {
  const { onPhone } = useProvided(TaskContext);
  return useTaskValue(({ file, actor }) => onPhone && !checkEditable(file, actor));
}

/** Why no evidence can be added now, or null if it can. Evidence follows a check-in. */
export function useWorkBarred(): string | null {
  const { t } = useLanguage();
  const editable = useEditable();
  const arrived = useTaskValue(({ file }) => latestVisit(file) !== undefined);
  if (!editable) return t('visit.readOnly');
  return arrived ? null : t('failure.check_in_required');
}
