import { createStore } from 'tinybase/store';
import type { Database } from '../ports';
import { createSerial } from './serial';
import { forRows, prepare, runAtomically, type Statement } from './sql';

type Kind<Tables> = keyof Tables & string;

/** Collects the writes of one commit. Reads made meanwhile still see the store as it was before. */
export interface Writes<Tables> {
  put<K extends Kind<Tables>>(kind: K, id: string, row: Tables[K]): void;
  remove(kind: Kind<Tables>, id: string): void;
  clear(kind: Kind<Tables>): void;
  /** For what is kept on disk only. */
  run(...statements: Statement[]): void;
  query: Database['all'];
}

/** Rows in TinyBase, each of which was on disk before anyone could read it there. */
export interface Store<Tables> {
  get<K extends Kind<Tables>>(kind: K, id: string): Tables[K] | undefined;
  /** In the order in which they were first put, unless they can wait. The same array until one of them changes. */
  all<K extends Kind<Tables>>(kind: K): readonly Tables[K][];
  count(kind: Kind<Tables>): number;
  /** Calls the listener for each row there is, and then for each that is put or removed. */
  watch<K extends Kind<Tables>>(kind: K, listener: (id: string, row: Tables[K] | undefined) => void): void;
  /** Commits run one at a time, so nothing changes between what `plan` reads and what it writes. */
  commit<Value>(plan: (writes: Writes<Tables>) => Value | Promise<Value>): Promise<Value>;
  /** Reads the rows that could wait. A commit does so first, so no plan ever sees a part of the store. */
  readRest(): Promise<void>;
  isWhole(): boolean;
  close(): Promise<void>;
}

interface Options<Tables> {
  onChange?: () => void;
  /** Tells the rows that the first screen can do without, which the store opens before it has read. */
  canWait?: { [K in Kind<Tables>]?: (row: Tables[K]) => boolean };
}

interface Key {
  kind: string;
  id: string;
}

interface Stored extends Key {
  json: string;
}

interface Put extends Stored {
  row: unknown;
  waits: boolean;
}

/** Few enough to be parsed between two frames of a list that is already in use. */
const rowsPerRead = 40;

const keyOf = (kind: string, id: string): string => `${kind}/${id}`;

const statementsFor = (removed: readonly Key[], put: readonly Put[]): Statement[] => [
  ...[...new Set(removed.map(({ kind }) => kind))].flatMap((kind) =>
    forRows(
      removed.filter((row) => row.kind === kind).map(({ id }) => [id]),
      (ids) => `DELETE FROM records WHERE id IN (${ids}) AND kind = ?`,
    ).map(({ sql, params }) => ({ sql, params: [...params, kind] })),
  ),
  ...forRows(
    put.map(({ kind, id, waits, json }) => [kind, id, Number(waits), json]),
    (values) =>
      `INSERT INTO records (kind, id, waits, json) VALUES ${values}
       ON CONFLICT (kind, id) DO UPDATE SET waits = excluded.waits, json = excluded.json`,
  ),
];

async function load(db: Database): Promise<Stored[]> {
  try {
    await prepare(db);
    return await db.all<Stored>('SELECT kind, id, json FROM records WHERE waits = 0 ORDER BY seq');
  } catch (fault) {
    await db.close();
    throw fault;
  }
}

/** Rejects if the database cannot be read: going on with an empty store would pass for having no unsent work. */
export async function openStore<Tables>(
  db: Database,
  { onChange, canWait }: Options<Tables> = {},
): Promise<Store<Tables>> {
  const memory = createStore();
  const serial = createSerial();
  // TinyBase hands out copies, and screens need a row to stay the same object until it changes.
  const parsed = new Map<string, unknown>();
  const lists = new Map<string, readonly unknown[]>();
  let whole = false;
  let closed = false;

  function remember(rows: readonly Stored[]): void {
    memory.transaction(() => {
      for (const { kind, id, json } of rows) {
        lists.delete(kind);
        memory.setCell(kind, id, 'json', json);
      }
    });
  }

  async function readRest(afterSeq = 0): Promise<void> {
    if (whole) return;
    const rows = await db.all<Stored & { seq: number }>(
      'SELECT seq, kind, id, json FROM records WHERE waits = 1 AND seq > ? ORDER BY seq LIMIT ?',
      [afterSeq, rowsPerRead],
    );
    remember(rows);
    const last = rows[rowsPerRead - 1];
    if (last) return readRest(last.seq);
    whole = true;
    onChange?.();
  }

  function get<K extends Kind<Tables>>(kind: K, id: string): Tables[K] | undefined {
    const json = memory.getCell(kind, id, 'json');
    if (typeof json !== 'string') return undefined;
    const key = keyOf(kind, id);
    if (!parsed.has(key)) parsed.set(key, JSON.parse(json));
    return parsed.get(key) as Tables[K];
  }

  async function commit<Value>(plan: (writes: Writes<Tables>) => Value | Promise<Value>): Promise<Value> {
    if (closed) throw new Error('The store is closed.');
    await readRest();
    const removed = new Map<string, Key>();
    const put = new Map<string, Put>();
    const others: Statement[] = [];
    const remove = (kind: string, id: string): void => {
      put.delete(keyOf(kind, id));
      if (memory.hasRow(kind, id)) removed.set(keyOf(kind, id), { kind, id });
    };
    const value = await plan({
      put(kind, id, row) {
        const tells: ((each: typeof row) => boolean) | undefined = canWait?.[kind];
        const waits = tells?.(row) ?? false;
        put.set(keyOf(kind, id), { kind, id, row, waits, json: JSON.stringify(row) });
      },
      remove,
      clear: (kind) => memory.getRowIds(kind).forEach((id) => remove(kind, id)),
      run: (...statements) => others.push(...statements),
      query: (sql, params) => db.all(sql, params),
    });

    await runAtomically(db, [...statementsFor([...removed.values()], [...put.values()]), ...others]);

    memory.transaction(() => {
      for (const [key, { kind, id }] of removed) {
        parsed.delete(key);
        lists.delete(kind);
        memory.delRow(kind, id);
      }
      for (const [key, { kind, id, json, row }] of put) {
        if (memory.getCell(kind, id, 'json') === json) continue;
        parsed.set(key, row);
        lists.delete(kind);
        memory.setCell(kind, id, 'json', json);
      }
    });
    onChange?.();
    return value;
  }

  remember(await load(db));

  return {
    get,
    all<K extends Kind<Tables>>(kind: K) {
      const list = lists.get(kind) ?? memory.getRowIds(kind).map((id) => get(kind, id));
      lists.set(kind, list);
      return list as readonly Tables[K][];
    },
    count: (kind) => memory.getRowCount(kind),
    watch(kind, listener) {
      for (const id of memory.getRowIds(kind)) listener(id, get(kind, id));
      memory.addRowListener(kind, null, (_store, _kind, id) => listener(id, get(kind, id)));
    },
    commit: (plan) => serial(() => commit(plan)),
    readRest: () => (whole ? Promise.resolve() : serial(() => readRest())),
    isWhole: () => whole,
    close: () =>
      serial(() => {
        closed = true;
        return db.close();
      }),
  };
}
