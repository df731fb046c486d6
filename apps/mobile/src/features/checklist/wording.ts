import { labelIn, type ChecklistItem, type Language } from '@emt/domain';

/** The heading above an item, if a new section begins with it. */
export function headingOf(
  item: ChecklistItem,
  previous: ChecklistItem | undefined,
  language: Language,
): string | null {
  const heading = labelIn(item.section ?? {}, language);
  return heading !== '' && heading !== labelIn(previous?.section ?? {}, language) ? heading : null;
}
