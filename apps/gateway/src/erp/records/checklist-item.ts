import { itemKinds, languages, latinDigits, limits, type ChecklistItem, type Label } from '@emt/domain';
import * as z from 'zod';
import { erpLimits } from '../limits';
import * as field from './fields';
import { soundText } from './plain-text';

const anyObject = z.record(z.string(), z.unknown());

/** Odoo keys its translations by locale. The plain language wins over a locale, and other languages are ignored. */
function byLanguage(given: unknown): unknown {
  const texts = anyObject.safeParse(given).data;
  if (!texts) return given;
  const locales = Object.keys(texts)
    .filter((locale) => !field.isEmpty(texts[locale]))
    .sort();
  return Object.fromEntries(
    languages.flatMap((language) => {
      const locale = locales.find((each) => field.languageOf(each) === language);
      return locale === undefined ? [] : [[language, texts[locale]]];
    }),
  );
}

const translations: field.Field<Label> = z.preprocess(
  byLanguage,
  z.partialRecord(
    z.enum(languages),
    field.textual(soundText(erpLimits.labelChars).trim()),
    'Must be texts by language, such as {"en": "Brake"}',
  ),
);
const hasText = (label: Label): boolean => Object.keys(label).length > 0;

const bound = field.optional(
  z.preprocess((given, context) => {
    if (typeof given === 'string' && /^\D?[1-9]\d{0,2},\d{3}$/.test(latinDigits(given)))
      context.addIssue('The comma could mark thousands or decimals. Send a JSON number');
    return given;
  }, field.numeric(z.number())),
);

const option = field.exactText(limits.nameChars);

const sentItem = z.object({
  key: field.id,
  label: translations.refine(hasText, `Needs a text in one of ${languages.join(', ')}`),
  kind: field.oneOf(itemKinds),
  required: field.flagOrFalse,
  section: field.optional(translations).describe('A heading, shared by neighbouring items.'),
  unit: field.optional(field.name),
  min: bound.describe('The least that is physically possible. Less is refused.'),
  max: bound,
  okMin: bound.describe('The least that is healthy. Less is saved and becomes a finding.'),
  okMax: bound,
  okValue: field.optionalFlag.describe('The healthy yes/no answer. The other becomes a finding.'),
  options: field.optional(field.distinct(field.textual(option), erpLimits.optionsPerItem)),
  optionLabels: field.optional(z.record(option, translations)),
});

/** An ERP's table has every column for every kind of item, filled with zeros where they mean nothing. */
function ofItsKind(item: z.infer<typeof sentItem>): ChecklistItem {
  const { key, label, kind, required, section, unit, min, max, okMin, okMax, okValue, optionLabels } = item;
  const common = { key, label, kind, required, section: section && hasText(section) ? section : undefined };
  if (kind === 'decimal') return { ...common, unit, min, max, okMin, okMax };
  if (kind === 'choice') return { ...common, options: item.options ?? [], optionLabels };
  return kind === 'bool' ? { ...common, okValue } : common;
}

/** Why nobody could answer an item, or give it a healthy answer. */
function faultOf(item: ChecklistItem): [field: string, cause: string] | null {
  const { min = -Infinity, max = Infinity, okMin = -Infinity, okMax = Infinity } = item;
  if (item.options?.length === 0) return ['options', 'A choice needs at least one option'];
  if (min > max) return ['min', 'Is above max, so no reading could be entered'];
  if (min === 0 && max === 0)
    return ['max', 'A min and max of 0 allow no other reading. Send null for no limit'];
  if (okMin > Math.min(okMax, max)) return ['okMin', 'Is above okMax or max, so no reading could be healthy'];
  return okMax < min ? ['okMax', 'Is below min, so no reading could be healthy'] : null;
}

export const checklistItem: field.Field<ChecklistItem> = sentItem.transform((sent, context) => {
  const item = ofItsKind(sent);
  const fault = faultOf(item);
  if (fault) context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
  return item;
});
