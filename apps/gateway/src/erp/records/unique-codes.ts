import { invalid, type Batch } from './batch';
import { byId } from './kind';

/**
 * Refuses the records whose code someone else would also have after the push, and says whether there were any.
 * So two records may swap codes, and a code's present holder is never the one refused. A refused record keeps its
 * old code, which another may have counted on: ask again until the answer is no.
 */
export function refuseSharedCodes<Field extends string, Coded extends Record<Field | 'id', string>>(
  batch: Batch<Coded>,
  stored: ReadonlyMap<string, Record<Field | 'id', string>>,
  field: Field,
): boolean {
  const { records } = batch;
  const firstHolder = new Map<string, string>();
  const lastHolder = new Map<string, string>();
  for (const row of byId([...stored.values(), ...records]).values()) {
    if (!firstHolder.has(row[field])) firstHolder.set(row[field], row.id);
    lastHolder.set(row[field], row.id);
  }
  return batch.sift(({ id, [field]: code }) => {
    const rival = [firstHolder.get(code), lastHolder.get(code)].find((holder) => holder !== id);
    return rival === undefined || stored.get(id)?.[field] === code
      ? null
      : invalid(field, `Is already in use by "${rival}"`);
  });
}
