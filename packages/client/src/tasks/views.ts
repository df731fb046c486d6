import { apply, type Actor, type Employee, type TaskFile, type TaskFileData } from '@emt/domain';
import type { TaskView } from '../api';
import { taskIdOf, type Queued, type Tables, type WorkStore } from '../store/tables';

export interface Views {
  one: (taskId: string) => TaskView | undefined;
  all: () => readonly TaskView[];
}

/** The gateway gives a supervisor no task but their own and their team's. */
export const actorFor = (employee: Employee, task: TaskFileData): Actor => ({
  id: employee.id,
  supervises: employee.role === 'supervisor' && task.assigneeId !== employee.id,
});

interface Replay {
  base: TaskFileData;
  entries: readonly Queued[];
  view: TaskView;
}

/** Each task as the gateway last sent it, with this phone's newer entries replayed over it. */
export function createViews(store: WorkStore, employee: () => Employee): Views {
  const replays = new Map<string, Replay>();
  const stale = new Set<string>();
  let list: readonly TaskView[] | undefined;
  let role = employee().role;

  function byTask<Kind extends keyof Tables>(kind: Kind, ownerOf: (row: Tables[Kind]) => string) {
    const owners = new Map<string, string>();
    const groups = new Map<string, Map<string, Tables[Kind]>>();
    store.watch(kind, (id, row) => {
      const taskId = row ? ownerOf(row) : owners.get(id);
      if (taskId === undefined) return;
      const group = groups.get(taskId) ?? new Map<string, Tables[Kind]>();
      if (row) {
        owners.set(id, taskId);
        groups.set(taskId, group.set(id, row));
      } else {
        owners.delete(id);
        group.delete(id);
        if (group.size === 0) groups.delete(taskId);
      }
      stale.add(taskId);
    });
    return (taskId: string) => [...(groups.get(taskId)?.values() ?? [])];
  }

  store.watch('tasks', (id) => stale.add(id));
  const acknowledged = byTask('acknowledged', taskIdOf);
  const outbox = byTask('outbox', taskIdOf);
  const resends = byTask('resends', taskIdOf);
  const refused = byTask('refused', taskIdOf);
  const uploads = byTask('uploads', (file) => file.taskId);

  function syncOf(taskId: string): TaskView['sync'] {
    if (refused(taskId).length > 0 || uploads(taskId).some((file) => file.failure)) return 'refused';
    return [outbox, resends, uploads].some((rowsOf) => rowsOf(taskId).length > 0) ? 'saved' : 'sent';
  }

  const withTemplates = (base: TaskFileData): TaskFile => ({
    ...base,
    templates: store.all('templates').filter((template) => template.id === base.checklistTemplateId),
  });

  /** A file names a supervisor only once their decision has reached the gateway. */
  function withAuthor(file: TaskFile): TaskFile {
    const { id, name } = employee();
    return file.people.some((person) => person.id === id)
      ? file
      : { ...file, people: [...file.people, { id, name }] };
  }

  /** Goes on from the last replay where it can, so that a tap applies one entry however many are queued. */
  function replay(base: TaskFileData, last: Replay | undefined): Replay {
    const actor = actorFor(employee(), base);
    const entries = [...acknowledged(base.id), ...outbox(base.id)];
    const continues =
      last?.base === base &&
      last.view.actor.supervises === actor.supervises &&
      last.entries.every(({ entry }, index) => entry === entries[index]?.entry);
    const file = entries
      .slice(continues ? last.entries.length : 0)
      .reduce(
        (soFar, { entry }) => apply(withAuthor(soFar), entry, actor).file,
        continues ? last.view.file : withTemplates(base),
      );
    const sync = syncOf(base.id);
    const unchanged = last?.view.file === file && last.view.sync === sync;
    return { base, entries, view: unchanged ? last.view : { file, actor, sync } };
  }

  function refresh(): void {
    if (role !== employee().role) for (const id of replays.keys()) stale.add(id);
    role = employee().role;
    for (const id of stale) {
      const base = store.get('tasks', id);
      const last = replays.get(id);
      if (base) replays.set(id, replay(base, last));
      else replays.delete(id);
      if (replays.get(id)?.view !== last?.view) list = undefined;
    }
    stale.clear();
  }

  return {
    one(taskId) {
      refresh();
      return replays.get(taskId)?.view;
    },
    all() {
      refresh();
      return (list ??= Array.from(replays.values(), ({ view }) => view));
    },
  };
}
