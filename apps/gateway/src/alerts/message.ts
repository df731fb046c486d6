import type { Language } from '@emt/domain';
import { createFormat, type Format } from '@emt/i18n';
import type { Alert, QueuedDelivery } from './delivery';
import { bodyOf, templates, translatorFor, type Variable } from './templates';
import type { TemplateComponent, TemplateMessage } from './whatsapp';

const maxBodyChars = 1024;
const graphemes = new Intl.Segmenter();
const formats = new Map<string, Format>();

function formatFor(language: Language, timeZone: string): Format {
  const format = formats.get(language + timeZone) ?? createFormat(language, timeZone);
  formats.set(language + timeZone, format);
  return format;
}

/** Meta refuses empty parameters, line breaks, tabs and runs of spaces. A direction override would garble the rest. */
const oneLine = (text = ''): string =>
  text
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim() || '—';

const shorten = (text: string, maxChars: number): string =>
  text.length <= maxChars
    ? text
    : `${text.slice(0, graphemes.segment(text).containing(maxChars - 1)?.index)}…`;

/** Shortens the longest texts until all fit in `roomChars` together. */
function fit(texts: string[], roomChars: number): string[] {
  const lengths = texts.map(({ length }) => length).sort((a, b) => a - b);
  let leftChars = roomChars;
  for (const [index, length] of lengths.entries()) {
    const share = Math.floor(leftChars / (lengths.length - index));
    if (length > share) return texts.map((text) => shorten(text, share));
    leftChars -= length;
  }
  return texts;
}

/** The values of an alert's template, in the recipient's language and within Meta's rules. */
export function parametersOf(
  { kind, taskId, facts }: Omit<Alert, 'statusChangeId'>,
  language: Language,
  timeZone: string,
): string[] {
  const t = translatorFor(language);
  const format = formatFor(language, timeZone);
  const { variables } = templates[kind];
  const values: Partial<Record<Variable, string>> = {
    ...facts,
    task: taskId,
    time: format.dateTime(facts.at),
    status: facts.status && t(`status.${facts.status}`),
    component: t(`component.${facts.component ?? 'other'}`),
  };
  const texts = variables.map((variable) => oneLine(values[variable]));
  // The body's own {{n}} are counted too, which leaves room for the marks around the task's id.
  return fit(texts, maxBodyChars - bodyOf(templates[kind], language).length).map((text, index) =>
    variables[index] === 'task' ? format.code(text) : text,
  );
}

/** Names one sending of a delivery, so that a late webhook about a failed one cannot undo its resend. */
export const callbackDataOf = ({ id, resends }: Pick<QueuedDelivery, 'id' | 'resends'>): string =>
  `${id}/${resends}`;

export function messageOf(delivery: QueuedDelivery, timeZone: string): TemplateMessage {
  const { kind, recipient, language, document } = delivery;
  const texts = parametersOf(delivery, language, timeZone);
  const components: TemplateComponent[] = [
    { type: 'body', parameters: texts.map((text) => ({ type: 'text', text })) },
  ];
  if (document) components.unshift({ type: 'header', parameters: [{ type: 'document', document }] });
  return {
    messaging_product: 'whatsapp',
    to: recipient,
    type: 'template',
    template: { name: templates[kind].name, language: { code: language }, components },
    biz_opaque_callback_data: callbackDataOf(delivery),
  };
}
