import { sql, type RawBuilder } from 'kysely';

/** Like IN, but as one parameter, so that the statement's text and plan stay the same. */
export const among = (column: string, values: Iterable<string>): RawBuilder<boolean> =>
  sql`${sql.ref(column)} = any(${[...new Set(values)]})`;
