import type {
  Actor,
  AnswerValue,
  ArchivePage,
  Company,
  Delete,
  Delivery,
  Device,
  Employee,
  Entry,
  Fix,
  Language,
  MediaItem,
  MediaKind,
  Missing,
  PayloadInput,
  Reason,
  Scan,
  StatusAction,
  StatusDetails,
  TaskFile,
} from '@emt/domain';

// What the screens see of the engine.

/** A value to watch, shaped for `useSyncExternalStore`: `get` returns the same object until something changes. */
export interface Live<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
}

/** A refusal, or one of the ways in which the phone itself can fail. */
export type FailureReason = Reason | 'not_saved' | 'unreachable' | 'file_lost';

export interface Failure {
  ok: false;
  reason: FailureReason;
  missing?: Missing[];
}

/** Commands never reject. They resolve with `ok` only once the work is on disk. */
export type Result<Value = void> = { ok: true; value: Value } | Failure;

export type Session =
  | { state: 'signed_out'; because: 'device_blocked' | 'session_revoked' | null }
  /** While a session is expired work goes on, and syncing waits for a sign-in. */
  | { state: 'active' | 'expired'; employee: Employee; company: Company };

export interface Preferences {
  /** Null until someone chooses one or signs in. */
  language: Language | null;
  videosOnWifiOnly: boolean;
}

export interface TaskView {
  /** The gateway's last copy with the outbox replayed over it. */
  file: TaskFile;
  /** The signed-in person, as the domain's rules want them. */
  actor: Actor;
  /** `saved` while any of its entries or files is only on the phone. */
  sync: 'sent' | 'saved' | 'refused';
}

/** What is left of a task that was taken away, until it is dismissed. */
export interface TaskStub {
  taskId: string;
  clientName: string;
  reason: 'reassigned' | 'cancelled';
}

export interface SyncStatus {
  /** `offline` means that the gateway did not answer, whatever the network claims. Idle polls do not show. */
  state: 'idle' | 'syncing' | 'offline';
  /** Why the last round failed, or left an entry behind. */
  failure: FailureReason | null;
  unsentEntries: number;
  unsentFiles: number;
  /** False until this employee's tasks have all been pulled and read, so that a list can tell loading from empty. */
  loaded: boolean;
}

export interface Upload {
  state: 'queued' | 'waiting_for_wifi' | 'uploading' | 'done' | 'failed';
  /** From 0 to 1. */
  progress: number;
  failure: FailureReason | null;
}

/** An entry that the gateway refused. It is listed under "Needs attention" until it is dismissed. */
export interface RefusedEntry {
  entry: Entry;
  failure: Failure;
  clientName: string;
}

export interface Capture {
  uri: string;
  kind: MediaKind;
  durationS: number | null;
}

/** A gateway address with the headers that open it. */
export interface Download {
  url: string;
  headers: Record<string, string>;
}

export type MediaSource = { path: string } | Download;

/** The entries that are saved just as they are given, with the time of the tap. */
export type PlainEntity =
  'workNote' | 'finding' | 'repair' | 'serviceState' | 'hold' | 'milestone' | 'part' | 'signature';

/** Everything here works offline. */
export interface Work {
  /** `atMs` is the time of the tap, which may be 10 s before the fix. */
  checkIn: (taskId: string, fix: Fix | null, atMs: number) => Promise<Result>;
  checkOut: (taskId: string, fix: Fix | null, atMs: number) => Promise<Result>;
  /** Gives the phone's verdict. The gateway's replaces it in the task file, under the same id. */
  scan: (taskId: string, rawCode: string) => Promise<Result<Scan>>;
  /** A decimal may be given as typed. Null clears the answer. */
  answer: (taskId: string, elevatorId: string, itemKey: string, value: AnswerValue | null) => Promise<Result>;
  /** Gives the media record's id. */
  addMedia: (
    taskId: string,
    capture: Capture,
    place: Pick<PayloadInput<'media'>, 'phase' | 'elevatorId' | 'findingId'>,
  ) => Promise<Result<string>>;
  /** Gives the new record's id. */
  record: <E extends PlainEntity>(
    taskId: string,
    entity: E,
    fields: Omit<PayloadInput<E>, 'taskId' | 'at'>,
  ) => Promise<Result<string>>;
  remove: (taskId: string, entity: Exclude<Delete['entity'], 'answer'>, id: string) => Promise<Result>;
  changeStatus: (taskId: string, action: StatusAction, details?: StatusDetails) => Promise<Result>;
  /** In one write. Those that the rules refuse are left out, and the first refusal is given. */
  approveAll: (taskIds: readonly string[]) => Promise<Result>;
}

export type Printable =
  | { kind: 'report'; taskId: string }
  | { kind: 'logbook' | 'elevator_label'; elevatorId: string }
  | { kind: 'client_labels'; clientId: string };

/** Everything here needs the gateway, and fails as `unreachable` without it. */
export interface Online {
  changePassword: (currentPassword: string, newPassword: string) => Promise<Result>;
  devices: () => Promise<Result<Device[]>>;
  blockDevice: (id: string) => Promise<Result>;
  unbindDevice: (id: string) => Promise<Result>;
  searchArchive: (query: string, after?: string) => Promise<Result<ArchivePage>>;
  /** Reads a task that is not on the phone, without storing it. */
  readTask: (taskId: string) => Promise<Result<TaskView>>;
  deliveries: (taskId: string) => Promise<Result<Delivery[]>>;
  resendDelivery: (id: string) => Promise<Result>;
  pdf: (printable: Printable, language: Language) => Promise<Result<Uint8Array<ArrayBuffer>>>;
}

/** What the device tells the engine. These are hints: none of them stops it from trying. */
export interface Signals {
  network: (state: { connected: boolean; wifi: boolean }) => void;
  /** The engine starts in the background, and polls only in the foreground. */
  foreground: (active: boolean) => void;
  /** The person touched the app. Only this keeps a session alive. Cheap enough for every touch. */
  touched: () => void;
}

export interface Client {
  /** Loads the store and starts syncing. Rejects, having changed nothing, if it cannot be read. Safe to call again. */
  start: () => Promise<void>;
  stop: () => Promise<void>;

  /** True from early in `start`, once the open tasks can be shown. Submitted and completed ones follow. */
  opened: Live<boolean>;
  session: Live<Session>;
  preferences: Live<Preferences>;
  /** In no order. A view keeps its identity until its own task changes. */
  tasks: Live<readonly TaskView[]>;
  /** The same object for the same id. */
  task: (id: string) => Live<TaskView | undefined>;
  stubs: Live<readonly TaskStub[]>;
  refused: Live<readonly RefusedEntry[]>;
  /** By media id, for the files that this phone holds. */
  uploads: Live<ReadonlyMap<string, Upload>>;
  sync: Live<SyncStatus>;
  lastSyncedAtMs: Live<number | null>;

  signIn: (employeeCode: string, password: string) => Promise<Result>;
  signOut: () => Promise<Result>;
  setLanguage: (language: Language) => Promise<Result>;
  setVideosOnWifiOnly: (only: boolean) => Promise<Result>;
  /** Resets the backoff, and resolves after one round of push and pull. */
  syncNow: () => Promise<Result>;
  /** For a background launch: a round of push and pull, then uploads until none can go on. */
  drain: () => Promise<Result>;
  retryUpload: (mediaId: string) => Promise<Result>;
  /** Gives up a file that can never be sent. Its record stays, as that of a file not received. */
  discardUpload: (mediaId: string) => Promise<Result>;
  dismissStub: (taskId: string) => Promise<Result>;
  dismissRefused: (entryId: string) => Promise<Result>;
  /** The phone's own copy if it has one, else the gateway's. Null while the file is only on another phone. */
  mediaSource: (item: Pick<MediaItem, 'id' | 'sha256'>, size?: 'thumbnail') => MediaSource | null;

  work: Work;
  online: Online;
  signals: Signals;
}
