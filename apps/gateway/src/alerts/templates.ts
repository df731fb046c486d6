import type { Delivery, Language } from '@emt/domain';
import { createTranslator, type Translate } from '@emt/i18n';

/** The template of each kind of delivery. `variables` are its {{1}}, {{2}} and so on. */
export const templates = {
  status: { name: 'task_status', variables: ['task', 'status', 'client', 'time'], carriesPdf: false },
  report: { name: 'task_report', variables: ['task', 'client', 'time'], carriesPdf: true },
  emergency: {
    name: 'emergency_assigned',
    variables: ['task', 'client', 'address', 'time'],
    carriesPdf: false,
  },
  escalation: {
    name: 'emergency_unacknowledged',
    variables: ['task', 'technician', 'client', 'time'],
    carriesPdf: false,
  },
  unsafe: {
    name: 'elevator_unsafe',
    variables: ['task', 'client', 'elevator', 'component', 'time'],
    carriesPdf: false,
  },
} as const satisfies Record<Delivery['kind'], unknown>;

export type Template = (typeof templates)[Delivery['kind']];
export type Variable = Template['variables'][number];

const translators: Partial<Record<Language, Translate>> = {};
export const translatorFor = (language: Language): Translate =>
  (translators[language] ??= createTranslator(language));

/** A template's text as Meta holds it, with numbered variables. */
export function bodyOf({ name, variables }: Template, language: Language): string {
  const numbered = Object.fromEntries(variables.map((variable, index) => [variable, `{{${index + 1}}}`]));
  return translatorFor(language)(`whatsapp.${name}`, numbered as Record<Variable, string>);
}
