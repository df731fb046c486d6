import type { Database, SqlValue } from '../ports';

export interface Statement {
  sql: string;
  params: SqlValue[];
}

/** Each step takes a database from the version that is its index to the next. */
const migrations = [
  `CREATE TABLE records (
     seq INTEGER PRIMARY KEY, kind TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, UNIQUE (kind, id)
   );
   CREATE TABLE copies (seq INTEGER PRIMARY KEY, kept_at_ms INTEGER NOT NULL, json TEXT NOT NULL);
   CREATE INDEX copies_by_age ON copies (kept_at_ms);`,
  `ALTER TABLE records ADD COLUMN waits INTEGER NOT NULL DEFAULT 0;
   CREATE INDEX records_by_urgency ON records (waits);`,
];

async function inTransaction(db: Database, steps: () => Promise<void>): Promise<void> {
  try {
    await db.exec('BEGIN IMMEDIATE');
    await steps();
    await db.exec('COMMIT');
  } catch (fault) {
    // On a full disk SQLite may have rolled back by itself, and then refuses to do so again.
    await db.exec('ROLLBACK').catch(() => undefined);
    throw fault;
  }
}

export async function prepare(db: Database): Promise<void> {
  await db.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
  const [header] = await db.all<{ user_version: number }>('PRAGMA user_version');
  if (!header || header.user_version > migrations.length)
    throw new Error('The store was written by a newer version of the app.');
  if (header.user_version === migrations.length) return;
  await inTransaction(db, async () => {
    for (const migration of migrations.slice(header.user_version)) await db.exec(migration);
    await db.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** All or nothing. A lone statement is its own transaction, which spares a tap two trips to SQLite's thread. */
export async function runAtomically(db: Database, statements: readonly Statement[]): Promise<void> {
  const run = async (): Promise<void> => {
    for (const { sql, params } of statements) await db.run(sql, params);
  };
  await (statements.length > 1 ? inTransaction(db, run) : run());
}

const rowsPerStatement = 200;

/** The few statements that carry many rows. `sql` is given their `(?, ?), (?, ?)…`. */
export function forRows(rows: readonly SqlValue[][], sql: (values: string) => string): Statement[] {
  const statements: Statement[] = [];
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    const some = rows.slice(start, start + rowsPerStatement);
    const values = some.map((row) => `(${row.map(() => '?').join(', ')})`).join(', ');
    statements.push({ sql: sql(values), params: some.flat() });
  }
  return statements;
}
