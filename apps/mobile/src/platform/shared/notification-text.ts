import type { Language, TaskNotification } from '@emt/domain';
import { createTranslator } from '@emt/i18n';

/** Anyone can read a lock screen, so the text depends on nothing but the kind. */
export function notificationText(
  kind: TaskNotification['kind'],
  language: Language,
): { title: string; body: string } {
  const t = createTranslator(language);
  return { title: t(`system.${kind}.title`), body: t(`system.${kind}.body`) };
}
