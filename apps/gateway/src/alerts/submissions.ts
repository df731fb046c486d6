import { languages, type Delivery, type Language } from '@emt/domain';
import type { Facts } from './delivery';
import { parametersOf } from './message';
import { bodyOf, templates } from './templates';

/** The body of the Business Management API's `POST /{account-id}/message_templates`. */
interface Submission {
  name: string;
  language: Language;
  category: 'UTILITY';
  components: (
    | { type: 'HEADER'; format: 'DOCUMENT'; example: { header_handle: [string] } }
    | { type: 'BODY'; text: string; example: { body_text: [string[]] } }
  )[];
}

const example: Required<Facts> = {
  client: 'Olaya Towers',
  at: '2027-03-01T09:30:00Z',
  status: 'completed',
  address: 'Olaya Street, Riyadh',
  technician: 'Tariq Harbi',
  elevator: 'Lift A',
  component: 'brake',
};

function submissionOf(kind: Delivery['kind'], language: Language, pdfHandle: string): Submission {
  const template = templates[kind];
  const values = parametersOf({ kind, taskId: 'T-1042', facts: example }, language, 'UTC');
  const components: Submission['components'] = [
    { type: 'BODY', text: bodyOf(template, language), example: { body_text: [values] } },
  ];
  if (template.carriesPdf)
    components.unshift({ type: 'HEADER', format: 'DOCUMENT', example: { header_handle: [pdfHandle] } });
  return { name: template.name, language, category: 'UTILITY', components };
}

/** Every template in every language. `pdfHandle` names a sample PDF that was uploaded for Meta's reviewers. */
export const submissions = (pdfHandle: string): Submission[] =>
  (Object.keys(templates) as Delivery['kind'][]).flatMap((kind) =>
    languages.map((language) => submissionOf(kind, language, pdfHandle)),
  );
