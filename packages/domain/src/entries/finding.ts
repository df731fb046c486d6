import { openFindings } from '../rules/elevator-state';
import { refuse } from '../wire/errors';
import type { Draft } from './draft';
import { checkSiteElevator, recordOf, type Rule } from './rule';

export const findingRule: Rule<'finding'> = {
  collection: 'findings',
  check: (file, { payload }) => checkSiteElevator(file, payload.elevatorId),
  apply: (draft, entry, actor) =>
    draft.add('findings', { ...recordOf(draft.file, entry, actor), answer: null }),
};

export function removeFinding(draft: Draft, id: string): void {
  draft.remove('media', (item) => item.findingId === id);
  draft.remove('repairs', (repair) => repair.finding.id === id);
  draft.remove('findings', (finding) => finding.id === id);
}

/** Marks a finding fixed. */
export const repairRule: Rule<'repair'> = {
  collection: 'repairs',

  check(file, { entityId, payload }) {
    const repeated = file.repairs.some((repair) => repair.id === entityId);
    return repeated || openFindings(file).some(({ id }) => id === payload.findingId)
      ? null
      : refuse('finding_not_open');
  },

  apply(draft, entry, actor) {
    const { findingId, ...repair } = recordOf(draft.file, entry, actor);
    const finding = openFindings(draft.file).find(({ id }) => id === findingId);
    if (finding) draft.add('repairs', { ...repair, finding });
  },
};
