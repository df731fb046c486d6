import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { beginNewEpoch } from '../../apps/gateway/src/sync/epoch';
import type { TestGateway } from '../support/gateway';

/** In the order of their making, so that each comes after those it refers to. */
const tablesQuery = `
  select oid::regclass::text as name, (
    select string_agg(quote_ident(attname), ', ') from pg_attribute
    where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns
  from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace order by oid`;

/** Copies every table and the media volume. Gives the function that puts them back and begins a new epoch. */
export async function backUp({ context: { database, settings, clock }, query }: TestGateway) {
  const tables = (await query(tablesQuery)) as { name: string; columns: string }[];
  const dumps = tables.map(({ name }) => `(select json_agg(t)::text from ${name} t)`);
  const [{ rows }] = (await query(`select array[${dumps.join(', ')}] as rows`)) as [
    { rows: (string | null)[] },
  ];
  const storedFiles = () =>
    fs
      .readdirSync(settings.MEDIA_DIR, { recursive: true, encoding: 'utf8' })
      .map((path) => join(settings.MEDIA_DIR, path))
      .filter((path) => fs.statSync(path).isFile());
  const files = storedFiles().map((path) => ({ path, bytes: fs.readFileSync(path) }));

  return async function restore() {
    await database.transaction(async (db) => {
      for (const { name } of tables.toReversed()) await sql.raw(`delete from ${name}`).execute(db);
      for (const [index, { name, columns }] of tables.entries()) {
        if (!rows[index]) continue;
        // An earlier table's trigger may have filled this one.
        await sql.raw(`delete from ${name}`).execute(db);
        await sql`
          insert into ${sql.raw(name)} (${sql.raw(columns)}) overriding system value
          select ${sql.raw(columns)} from json_populate_recordset(null::${sql.raw(name)}, ${rows[index]})`.execute(
          db,
        );
      }
      await beginNewEpoch(db, new Date(clock.nowMs()));
    });
    for (const path of storedFiles()) fs.rmSync(path);
    for (const { path, bytes } of files) {
      fs.mkdirSync(dirname(path), { recursive: true });
      fs.writeFileSync(path, bytes);
    }
  };
}
