import { collections } from '../model/task-file-schema';
import { subjectOf } from '../report/subject';
import { thawAnswers } from './answer';
import type { Draft } from './draft';
import { clearHolds } from './hold';

export function freeze(draft: Draft, at: string): void {
  draft.file.frozen = subjectOf(draft.file);
  clearHolds(draft, at);
}

/** A return makes everything that was kept beside the report a part of it. */
export function thaw(draft: Draft): void {
  draft.file.frozen = null;
  thawAnswers(draft);
  for (const name of collections) {
    if (name === 'statusChanges') continue;
    for (const row of draft.rows(name)) {
      if (row.late) draft.put(name, { ...row, late: false });
    }
  }
  // A late note stood beside its author's earlier one, which it has now replaced.
  draft.remove('workNotes', (note) => note.late);
  for (const visit of draft.file.visits) draft.put('visits', { ...visit, departLate: false });
}
