import { storableText } from '@emt/domain';
import { compile } from 'html-to-text';
import * as z from 'zod';
import { erpLimits } from '../limits';

/** NUL is the mark of a broken export, and would print as a blot on a client's report. */
export const soundText = (maxChars: number): z.ZodString =>
  z
    .string()
    .max(maxChars)
    .refine((given) => !given.includes('\0'), 'Holds a NUL character')
    .overwrite(storableText);

/** Markup that an editor writes and a person does not, unlike "gap <5 mm" or "Ali <ali@example.com>". */
const markup =
  /<\/(?:p|div|span|b|i|u|a|em|strong|font|h[1-6]|[ou]l|li|table|blockquote|pre|body|html)>|<[bh]r ?\/?>|<img [a-z]+=|^\s*<(?:p|div)(?:>| [a-z]+=)/i;

/** Without any of these, the text's own line breaks are the only ones it has. */
const lineMarkup = /<(?:p|div|br|li|tr|h[1-6r])\b/i;

/** Stands where nesting was cut off. Storable text never holds it. */
const cut = '\0';

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: erpLimits.htmlDepth, ellipsis: cut },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'p', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td + td', 'th + td', 'th + th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { prefix: ' | ' },
    })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
    ...['img', 'head'].map((selector) => ({ selector, format: 'skip' })),
  ],
});

/** A description as people read it. HTML loses its markup, and anything else stays as typed. */
export const plainText: z.ZodType<string, string> = soundText(erpLimits.htmlChars).transform(
  (given, context) => {
    if (!markup.test(given)) return given;
    const html = lineMarkup.test(given) ? given : given.replaceAll('\n', '<br>');
    const plain = html.split('<').length > erpLimits.htmlTags + 1 ? cut : convert(html);
    if (plain.includes(cut))
      context.addIssue(`HTML may hold ${erpLimits.htmlTags} tags, nested ${erpLimits.htmlDepth} deep`);
    return plain.replaceAll('\u00A0', ' ');
  },
);
