import {
  check,
  checkEditable,
  checkInPayload,
  checkOutPayload,
  checkRoom,
  judgeScan,
  lastStatusChangeId,
  latestVisit,
  moves,
  parseEntry,
  type Entity,
  type Entry,
  type StatusAction,
  type StatusDetails,
} from '@emt/domain';
import type { Failure, Result, TaskView, Work } from '../api';
import type { Ports } from '../ports';
import { done, fail, failureOf, mapResult, orNotSaved } from '../result';
import type { Storage } from '../store/storage';
import type { WorkWrites } from '../store/tables';
import type { Views } from './views';

/** Where the signed-in person's work goes. */
export interface Desk {
  storage: Storage;
  views: Views;
  saved: (entry: Pick<Entry, 'entity'>) => void;
}

/** An entry without what every entry has. A new record takes the id of the entry that makes it. */
interface Deed {
  entity: Entity;
  op?: Entry['op'];
  entityId?: string;
  payload: object;
}

type Describe = (view: TaskView, at: string) => Deed | Failure;

interface Saved {
  entry: Entry;
  before: TaskView;
}

/** The gateway takes evidence that comes late or from a former assignee. The phone lets nobody make any. */
function checkOnPhone({ file, actor }: TaskView, entry: Entry): Failure | null {
  const isCapture = entry.entity === 'media' && entry.op === 'upsert';
  return (
    (entry.entity === 'statusChange' ? null : checkEditable(file, actor)) ??
    check(file, entry, actor) ??
    (isCapture ? checkRoom(file.media, entry.payload) : null)
  );
}

/** Runs inside the commit, so that the entry is described and checked after every tap before it. */
function queue(
  desk: Desk,
  writes: WorkWrites,
  { id, taskId, createdAt }: Pick<Entry, 'id' | 'createdAt'> & { taskId: string },
  describe: Describe,
): Result<Saved> {
  const before = desk.views.one(taskId);
  if (!before) return fail(desk.storage.store.get('stubs', taskId)?.reason ?? 'not_found');
  const deed = describe(before, createdAt);
  if ('ok' in deed) return deed;
  const { entity, op = 'upsert', entityId = id } = deed;
  const payload = { ...deed.payload, taskId };
  const parsed = parseEntry({ id, v: 1, entity, entityId, op, payload, createdAt });
  if (!parsed.ok) return failureOf(parsed);
  const entry = parsed.value;
  const refusal = checkOnPhone(before, entry);
  if (refusal) return failureOf(refusal);

  writes.put('outbox', id, { entry, clientName: before.file.client.name });
  if (entry.entity === 'media' && entry.op === 'upsert') {
    const { kind, sizeBytes } = entry.payload;
    writes.put('uploads', id, { id, taskId, kind, sizeBytes, failure: null, resent: false });
  }
  return { ok: true, value: { entry, before } };
}

const statusChange =
  (action: StatusAction, details?: StatusDetails): Describe =>
  ({ file }, at) => {
    const move = moves.find((each) => each.action === action && each.from === file.status);
    if (!move) return fail('transition_not_allowed');
    const after = lastStatusChangeId(file);
    return { entity: 'statusChange', payload: { ...details, from: move.from, to: move.to, at, after } };
  };

export function createWork(ports: Ports, currentDesk: () => Desk | undefined): Work {
  const now = (): string => new Date(ports.clock.nowMs()).toISOString();
  const newId = (): string => ports.newId().toLowerCase();

  async function save(desk: Desk, taskId: string, describe: Describe, id: string): Promise<Result<Saved>> {
    const head = { id, taskId, createdAt: now() };
    const result = await desk.storage.store.commit((writes) => queue(desk, writes, head, describe));
    if (result.ok) desk.saved(result.value.entry);
    return result;
  }

  function atDesk<Value>(work: (desk: Desk) => Promise<Result<Value>>): Promise<Result<Value>> {
    const desk = currentDesk();
    return orNotSaved(ports, async () => (desk ? work(desk) : fail('session_expired')));
  }

  const write = (taskId: string, describe: Describe): Promise<Result<Saved>> =>
    atDesk((desk) => save(desk, taskId, describe, newId()));
  const nothing = (result: Result<Saved>): Result => mapResult(result, () => undefined);
  const itsId = (result: Result<Saved>): Result<string> => mapResult(result, ({ entry }) => entry.entityId);

  return {
    checkIn: (taskId, fix, atMs) =>
      write(taskId, ({ file }) => ({ entity: 'visit', payload: checkInPayload(file, fix, atMs) })).then(
        nothing,
      ),

    checkOut: (taskId, fix, atMs) =>
      write(taskId, ({ file, actor }) => {
        const visit = latestVisit(file, actor.id);
        if (!visit) return fail('check_in_required');
        return { entity: 'visit', entityId: visit.id, payload: checkOutPayload(file, visit, fix, atMs) };
      }).then(nothing),

    async scan(taskId, rawCode) {
      const result = await write(taskId, (_view, at) => ({
        entity: 'scan',
        payload: { rawCode, scannedAt: at },
      }));
      return mapResult(result, ({ entry, before: { file, actor } }) => ({
        id: entry.entityId,
        taskId,
        by: actor.id,
        late: false,
        rawCode,
        scannedAt: entry.createdAt,
        ...judgeScan(file, rawCode),
      }));
    },

    answer: (taskId, elevatorId, itemKey, value) =>
      write(taskId, (_view, at) => ({
        entity: 'answer',
        op: value === null ? 'delete' : 'upsert',
        entityId: `${elevatorId}\n${itemKey}`,
        payload: { elevatorId, itemKey, value, answeredAt: at },
      })).then(nothing),

    addMedia(taskId, { uri, kind, durationS }, place) {
      const capturedAt = now();
      const describe =
        (sizeBytes: number): Describe =>
        ({ file, actor }) => {
          const visit = latestVisit(file, actor.id);
          const position = { lat: visit?.arriveLat, lng: visit?.arriveLng };
          return {
            entity: 'media',
            payload: { ...place, ...position, kind, durationS, sizeBytes, capturedAt },
          };
        };
      return atDesk((desk) => {
        const id = newId();
        return desk.storage.withCapture(uri, { id, kind }, (sizeBytes) =>
          save(desk, taskId, describe(sizeBytes), id),
        );
      }).then(itsId);
    },

    record: (taskId, entity, fields) =>
      write(taskId, ({ actor }, at) => ({
        entity,
        entityId: entity === 'workNote' ? actor.id : undefined,
        payload: { ...fields, at },
      })).then(itsId),

    remove: (taskId, entity, entityId) =>
      write(taskId, () => ({ entity, op: 'delete', entityId, payload: {} })).then(nothing),

    changeStatus: (taskId, action, details) => write(taskId, statusChange(action, details)).then(nothing),

    approveAll: (taskIds) =>
      atDesk(async (desk) => {
        const heads = [...new Set(taskIds)].map((taskId) => ({ id: newId(), taskId, createdAt: now() }));
        const results = await desk.storage.store.commit((writes) =>
          heads.map((head) => queue(desk, writes, head, statusChange('approve'))),
        );
        desk.saved({ entity: 'statusChange' });
        return results.find((result) => !result.ok) ?? done;
      }),
  };
}
