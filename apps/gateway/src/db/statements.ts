import { sql, type RawBuilder } from 'kysely';
import type { Db } from './connection';

export type Statement = RawBuilder<unknown>;

const sqlNames = new Map<string, string>();

/** A field's or a collection's name in the database. Only the code's own names come here. */
export function snakeCase(name: string): string {
  const known = sqlNames.get(name);
  if (known) return known;
  sqlNames.set(
    name,
    name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  );
  return snakeCase(name);
}

export const column = (field: string): string => `"${snakeCase(field)}"`;

/** Any number of rows as one parameter, typed by `table`, so that the statement's text and plan stay the same. */
export function rowsOf(table: string, rows: readonly object[]): Statement {
  const renamed = rows.map((row) => {
    const copy: Record<string, unknown> = {};
    for (const field in row) copy[snakeCase(field)] = row[field as keyof object];
    return copy;
  });
  return sql`json_populate_recordset(null::${sql.raw(snakeCase(table))}, ${JSON.stringify(renamed)})`;
}

/** Inserts rows of one shape, replacing those that share `key` if one is given. No rows need no statement. */
export function insertRows(table: string, rows: readonly object[], key?: readonly string[]): Statement[] {
  if (!rows[0]) return [];
  const fields = Object.keys(rows[0]).sort();
  const columns = fields.map(column).join(', ');
  const replaced = fields
    .filter((field) => !key?.includes(field))
    .map((field) => `${column(field)} = excluded.${column(field)}`);
  const onConflict = key
    ? `on conflict (${key.map(column).join(', ')}) do update set ${replaced.join(', ')}`
    : '';
  const insert = `insert into ${snakeCase(table)} (${columns}) select ${columns}`;
  return [sql`${sql.raw(insert)} from ${rowsOf(table, rows)} ${sql.raw(onConflict)}`];
}

/** Independent writes as one statement, for one round trip. None sees another's effect. */
export function together(statements: readonly Statement[]): Statement {
  const steps = statements.map((statement, index) => sql`${sql.raw(`step${index}`)} as (${statement})`);
  return sql`with ${sql.join(steps)} select`;
}

export async function writeTogether(db: Db, statements: readonly Statement[]): Promise<void> {
  if (statements.length > 0) await together(statements).execute(db);
}

/** The result of a query that always gives one row. */
export async function onlyRow<Row>(db: Db, query: RawBuilder<Row>): Promise<Row> {
  const [row] = (await query.execute(db)).rows;
  if (row === undefined) throw new Error('A query gave no row.');
  return row;
}
