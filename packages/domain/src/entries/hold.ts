import { refuse } from '../wire/errors';
import type { Draft } from './draft';
import { recordOf, type Rule } from './rule';

export const holdRule: Rule<'hold'> = {
  collection: 'holds',
  check: (_file, { payload }) =>
    payload.reason === 'other' && payload.note.trim() === '' ? refuse('reason_required') : null,
  apply: (draft, entry, actor) =>
    draft.add('holds', { ...recordOf(draft.file, entry, actor), clearedAt: null }),
};

export function clearHolds(draft: Draft, clearedAt: string): void {
  for (const hold of draft.file.holds) {
    if (hold.clearedAt === null) draft.put('holds', { ...hold, clearedAt });
  }
}
