import type { Language, TaskNotification } from '@emt/domain';

// What the engine needs from the device. Entry points hand these in.

export type SqlValue = string | number | null;

/** One SQLite connection. The engine serialises its own use of it, and issues BEGIN and COMMIT itself. */
export interface Database {
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The app's private files. Paths are relative, because the app's folder can move. */
export interface Files {
  /** Takes over a capture from wherever the camera left it. Resolves with its size once it is durable. */
  keep(captureUri: string, path: string): Promise<number>;
  /** Up to `length` bytes, or null when there is no such file. */
  read(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Removing what is not there succeeds. */
  remove(path: string): Promise<void>;
  /** The paths of the files directly in a folder, or none if there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** Where the device can tell. Copies of sent work then make way before the camera finds the disk full. */
  freeBytes?(): Promise<number>;
}

/** `get` gives null only when the value was never set. A store that cannot be read rejects. */
export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
}

export interface Clock {
  nowMs(): number;
  /** Returns the function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void;
}

export interface Ports {
  gatewayUrl: string;
  deviceModel: string;
  fetch: typeof fetch;
  openDatabase: (name: string) => Promise<Database>;
  /** Where there is room for only a few databases. Given those that a sign-out has left empty, once closed. */
  deleteDatabase?: (name: string) => Promise<void>;
  files: Files;
  secrets: Secrets;
  clock: Clock;
  /** A random UUID. */
  newId: () => string;
  /** Called once for each notification, and never for those that stood before the first sign-in. */
  notify: (notification: TaskNotification, language: Language) => Promise<void>;
  /** Told of each exception that a command turned into `not_saved`, or that background work got over. */
  reportFault: (fault: unknown) => void;
}
