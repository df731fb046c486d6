import { deliverySchema, languages } from '@emt/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { read } from '../../../../dev/whatsapp/rules';
import { messageOf, parametersOf } from './message';

const at = '2027-03-01T21:30:00Z';
const emergencyAt = (client: string, address: string, language: 'en' | 'ar' = 'en') =>
  parametersOf(
    { kind: 'emergency', taskId: 'FSM/41', facts: { client, address, at } },
    language,
    'Asia/Riyadh',
  );

test("an address of several lines becomes one, a blank a dash, and the time is the company's", () => {
  expect(emergencyAt(' ', 'Gate 2\r\n\tOlaya      Street ')).toEqual([
    'FSM/41',
    '—',
    'Gate 2 Olaya Street',
    '2 Mar 2027, 00:30',
  ]);
});

test('only what is too long is shortened, and never inside a character', () => {
  const [task, client, address] = emergencyAt('x'.repeat(300), '👷🏽'.repeat(500));
  expect([task, client]).toEqual(['FSM/41', 'x'.repeat(300)]);
  expect(address).toMatch(/^(👷🏽){100,}…$/u);
});

test("a task's id reads left to right inside Arabic", () => {
  expect(emergencyAt('أبراج العليا', 'الرياض', 'ar')[0]).toBe('\u2066FSM/41\u2069');
});

test("whatever the ERP's texts are, the message keeps Meta's rules", () => {
  const unit = fc.constantFrom('a', 'ع', 'ന്റെ', ' ', '     ', '\n', '\t', '👷🏽', '{{2}}', '\u202e', '\u0301');
  const text = fc.oneof(fc.string({ unit }), fc.string({ unit, maxLength: 1200, size: 'max' }));
  const facts = fc.record({ client: text, address: text, technician: text, elevator: text });
  const kinds = fc.constantFrom(...deliverySchema.shape.kind.options);
  const uploads = new Map([['media', new Uint8Array()]]);

  const keepsRules = fc.property(
    kinds,
    fc.constantFrom(...languages),
    text,
    facts,
    (kind, language, taskId, texts) => {
      const delivery = {
        id: 'id',
        recipient: '+966500000000',
        tries: 0,
        resends: 0,
        kind,
        language,
        taskId,
        facts: { ...texts, at, status: 'awaiting_approval' as const },
        document: kind === 'report' ? { id: 'media', filename: 'report.pdf' } : null,
      };
      expect(read(messageOf(delivery, 'Asia/Riyadh'), uploads)).toHaveProperty('text');
    },
  );
  fc.assert(keepsRules, { seed: 1, numRuns: 200 });
});
