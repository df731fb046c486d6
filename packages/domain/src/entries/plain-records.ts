import { judgeScan } from '../rules/scan';
import { refuse } from '../wire/errors';
import { authorship, checkSiteElevator, recordOf, type Rule } from './rule';

// The entries that add one record and touch no other.

export const scanRule: Rule<'scan'> = {
  collection: 'scans',
  apply(draft, entry, actor, { codesInUse }) {
    const { result, elevatorId } = judgeScan(draft.file, entry.payload.rawCode, codesInUse);
    draft.add('scans', { result, elevatorId, ...recordOf(draft.file, entry, actor) });
  },
};

export const workNoteRule: Rule<'workNote'> = {
  collection: 'workNotes',
  apply: (draft, { payload }, actor) =>
    draft.put('workNotes', { ...payload, ...authorship(draft.file, actor) }),
};

export const serviceStateRule: Rule<'serviceState'> = {
  collection: 'serviceStates',
  check: (file, { payload }) => checkSiteElevator(file, payload.elevatorId),
  apply(draft, entry, actor) {
    if (!draft.add('serviceStates', recordOf(draft.file, entry, actor))) return;
    const { elevatorId, outOfService } = entry.payload;
    const others = draft.file.outOfServiceIds.filter((id) => id !== elevatorId);
    draft.file.outOfServiceIds = outOfService ? [...others, elevatorId] : others;
  },
};

export const milestoneRule: Rule<'milestone'> = {
  collection: 'milestones',
  check: (file) => (file.visitType === 'emergency' ? null : refuse('not_an_emergency')),
  apply: (draft, entry, actor) => draft.add('milestones', recordOf(draft.file, entry, actor)),
};

export const partRule: Rule<'part'> = {
  collection: 'parts',
  check: (file, { payload }) => checkSiteElevator(file, payload.elevatorId),
  apply: (draft, entry, actor) => draft.add('parts', recordOf(draft.file, entry, actor)),
};

export const signatureRule: Rule<'signature'> = {
  collection: 'signatures',
  apply: (draft, entry, actor) => draft.add('signatures', recordOf(draft.file, entry, actor)),
};
