import { languages, type Language } from '@emt/domain';
import { bodyOf, templates } from '@emt/gateway/alerts/templates';
import type { Pdf } from '@emt/gateway/alerts/whatsapp';
import * as z from 'zod';

/** The Cloud API's error codes that the stand-in gives by itself, and a few that are worth asking it for. */
export const metaCodes = {
  invalidParameter: 100,
  badToken: 190,
  senderThrottled: 130429,
  somethingWentWrong: 131000,
  missingParameter: 131008,
  invalidValue: 131009,
  undeliverable: 131026,
  recipientThrottled: 131056,
  parameterCount: 132000,
  unknownTemplate: 132001,
  textTooLong: 132005,
  parameterFormat: 132012,
  parameterText: 132018,
} as const;

const maxBodyChars = 1024;

const header = z.object({
  type: z.literal('header'),
  parameters: z.tuple([
    z.object({ type: z.literal('document'), document: z.object({ id: z.string(), filename: z.string() }) }),
  ]),
});
const body = z.object({
  type: z.literal('body'),
  parameters: z.array(z.object({ type: z.literal('text'), text: z.string() })),
});
const messageSchema = z.object({
  messaging_product: z.literal('whatsapp'),
  to: z.string(),
  type: z.literal('template'),
  template: z.object({
    name: z.string(),
    language: z.object({ code: z.string() }),
    components: z.array(z.discriminatedUnion('type', [header, body])).default([]),
  }),
  biz_opaque_callback_data: z.string().max(512).optional(),
});

/** A message as its recipient reads it. */
export interface Readable {
  to: string;
  template: string;
  language: Language;
  parameters: string[];
  text: string;
  pdf: Pdf | null;
  callbackData: string | undefined;
}

/** Fills in the template as Meta would, or gives the code with which Meta would refuse. */
export function read(request: unknown, uploads: ReadonlyMap<string, Uint8Array>): Readable | number {
  const message = messageSchema.safeParse(request).data;
  if (!message) return metaCodes.invalidParameter;
  // Stricter than Meta, which would send a number without its plus to somebody else.
  if (!z.e164().safeParse(message.to).success) return metaCodes.invalidValue;

  const { name, components } = message.template;
  const template = Object.values(templates).find((each) => each.name === name);
  const language = languages.find((each) => each === message.template.language.code);
  if (!template || !language) return metaCodes.unknownTemplate;

  const parameters =
    components.find((each) => each.type === 'body')?.parameters.map(({ text }) => text) ?? [];
  if (parameters.length !== template.variables.length) return metaCodes.parameterCount;
  if (parameters.some((each) => each.trim() === '')) return metaCodes.missingParameter;
  if (parameters.some((each) => /[\r\n\t]| {5}/.test(each))) return metaCodes.parameterText;
  const text = bodyOf(template, language).replace(
    /\{\{(\d+)\}\}/g,
    (_, place: string) => parameters[Number(place) - 1] ?? '',
  );
  if (text.length > maxBodyChars) return metaCodes.textTooLong;

  const document = components.find((each) => each.type === 'header')?.parameters[0].document;
  if (template.carriesPdf !== (document !== undefined)) return metaCodes.parameterFormat;
  const bytes = document && uploads.get(document.id);
  if (document && !bytes) return metaCodes.invalidValue;

  return {
    to: message.to,
    template: name,
    language,
    parameters,
    text,
    pdf: bytes ? { filename: document.filename, bytes } : null,
    callbackData: message.biz_opaque_callback_data,
  };
}

const messagesPerSecond = 80;
const recipientIntervalMs = 6000;
const recipientBurst = 45;

/** Meta's rate limits. The function counts a message, or gives the code with which it is throttled. */
export function createRateLimits(): (to: string, nowMs: number) => number | null {
  const repaidAtMs = new Map<string, number>();
  let lastSecond: number[] = [];

  return (to, nowMs) => {
    lastSecond = lastSecond.filter((sentMs) => Math.abs(nowMs - sentMs) < 1000);
    if (lastSecond.length >= messagesPerSecond) return metaCodes.senderThrottled;
    const debtMs = Math.max(0, (repaidAtMs.get(to) ?? 0) - nowMs) + recipientIntervalMs;
    if (debtMs > recipientBurst * recipientIntervalMs) return metaCodes.recipientThrottled;
    repaidAtMs.set(to, nowMs + debtMs);
    lastSecond.push(nowMs);
    return null;
  };
}
