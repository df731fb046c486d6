import type { ChecklistTemplate, Entry, MediaKind, TaskFileData } from '@emt/domain';
import type { Failure, FailureReason, RefusedEntry, TaskStub } from '../api';
import type { Store, Writes } from './store';

/** The client's name labels the work if its task leaves the phone. */
export interface Queued {
  entry: Entry;
  clientName: string;
}

/** An entry that the gateway acknowledged and then lost in a restore. */
interface Resend extends Queued {
  keptAtMs: number;
  /** Why the gateway could not yet take it back. */
  failure?: Failure;
}

/** A capture. Its id is that of its media record, and of the entry that carries the record. */
export interface LocalFile {
  id: string;
  taskId: string;
  kind: MediaKind;
  sizeBytes: number;
}

export interface QueuedFile extends LocalFile {
  /** Set when sending it again would not help, so it waits for the person. */
  failure: FailureReason | null;
  resent: boolean;
}

export interface Progress {
  epoch: string | null;
  cursor: string | null;
  /** During a reset, the tasks that no page has named yet. */
  unconfirmedIds: string[] | null;
  /** When a pull last came to its end. Null until the first has. */
  syncedAtMs: number | null;
}

/** One employee's store. An entry moves from `outbox` to `acknowledged` or `refused`. */
export interface Tables {
  progress: Progress;
  tasks: TaskFileData;
  templates: ChecklistTemplate;
  stubs: TaskStub;
  notified: { id: string; taskId: string; atMs: number };
  outbox: Queued;
  /** Still replayed over their tasks, until a pull holds them. */
  acknowledged: Queued;
  refused: RefusedEntry;
  resends: Resend;
  uploads: QueuedFile;
  keptFiles: LocalFile & { keptAtMs: number };
}

export type WorkStore = Store<Tables>;
export type WorkWrites = Writes<Tables>;

const noProgress: Progress = { epoch: null, cursor: null, unconfirmedIds: null, syncedAtMs: null };

export const progressOf = (store: WorkStore): Progress => store.get('progress', 'sync') ?? noProgress;

export const setProgress = (store: WorkStore, writes: WorkWrites, change: Partial<Progress>): void =>
  writes.put('progress', 'sync', { ...progressOf(store), ...change });

export const taskIdOf = ({ entry }: Queued): string => entry.payload.taskId;

export const unsentEntries = (store: WorkStore): number => store.count('outbox') + store.count('resends');

export const isUnsent = (store: WorkStore, entryId: string): boolean =>
  (store.get('outbox', entryId) ?? store.get('resends', entryId)) !== undefined;

export const pathOf = (folder: string, { id, kind }: Pick<LocalFile, 'id' | 'kind'>): string =>
  `${folder}/${id}.${kind === 'photo' ? 'jpg' : 'mp4'}`;

/** The capture of a refused media record stays for as long as the refusal is listed. */
export const fileOfEntry = (entry: Entry | undefined): Pick<LocalFile, 'id' | 'kind'> | undefined =>
  entry?.entity === 'media' && entry.op === 'upsert' ? { id: entry.id, kind: entry.payload.kind } : undefined;
