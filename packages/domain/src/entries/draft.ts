import type { TaskFile } from '../model/task-file';
import type { Collection, Rows } from '../model/task-file-schema';

export type Change = {
  [C in Collection]: { collection: C; op: 'insert' | 'update' | 'delete'; row: Rows[C] };
}[Collection];

/** The fields that identify a record within its task. A late answer or note stands beside the one that counts. */
export function keyOf(collection: Collection): readonly string[] {
  if (collection === 'answers') return ['itemKey', 'elevatorId', 'late'];
  return collection === 'workNotes' ? ['by', 'late'] : ['id'];
}

/** A task file being changed. The original is never touched, and each changed row is named. */
export class Draft {
  readonly file: TaskFile;
  readonly changes: Change[] = [];

  constructor(original: TaskFile) {
    this.file = { ...original };
  }

  /** Adds a record that is written once. Returns whether it was new. */
  add<C extends Collection>(collection: C, row: Rows[C]): boolean {
    if (this.indexOf(collection, row) >= 0) return false;
    this.write(collection, 'insert', row, [...this.rows(collection), row]);
    return true;
  }

  put<C extends Collection>(collection: C, row: Rows[C]): void {
    if (this.add(collection, row)) return;
    const rows = [...this.rows(collection)];
    const [previous] = rows.splice(this.indexOf(collection, row), 1, row);
    // Spreading over the previous row keeps its order of keys, so equal rows give equal text.
    if (JSON.stringify(previous) !== JSON.stringify({ ...previous, ...row }))
      this.write(collection, 'update', row, rows);
  }

  remove<C extends Collection>(collection: C, matches: (row: Rows[C]) => boolean): void {
    const kept = this.rows(collection).filter((row) => !matches(row));
    for (const row of this.rows(collection).filter(matches)) this.write(collection, 'delete', row, kept);
  }

  rows<C extends Collection>(collection: C): readonly Rows[C][] {
    return this.file[collection] as Rows[C][];
  }

  private indexOf(collection: Collection, row: Record<string, unknown>): number {
    const key = keyOf(collection);
    return this.file[collection].findIndex((other: Record<string, unknown>) =>
      key.every((field) => other[field] === row[field]),
    );
  }

  private write<C extends Collection>(collection: C, op: Change['op'], row: Rows[C], rows: Rows[C][]): void {
    this.file[collection] = rows as TaskFile[C];
    this.changes.push({ collection, op, row } as Change);
  }
}
