import { expect, test } from 'vitest';
import { createFakeClock } from '../../test/support/clock';
import { createWhatsAppStandIn } from './stand-in';

function message({
  texts = ['T-1', 'Completed', 'Olaya', '09:00'],
  name = 'task_status',
  code = 'en',
  ...rest
} = {}) {
  const components = [{ type: 'body', parameters: texts.map((text) => ({ type: 'text', text })) }];
  const template = { name, language: { code }, components };
  return { messaging_product: 'whatsapp', to: '+966500000000', type: 'template', template, ...rest };
}

test.each([
  ['no messaging_product', { messaging_product: undefined }, 100],
  ['a number without its plus', { to: '966500000000' }, 131009],
  ['an unknown template', { name: 'hello' }, 132001],
  ['an unknown language', { code: 'fr' }, 132001],
  ['too few parameters', { texts: ['a', 'b'] }, 132000],
  ['an empty parameter', { texts: ['a', '', 'c', 'd'] }, 131008],
  ['a line break', { texts: ['a', 'b\nb', 'c', 'd'] }, 132018],
  ['five spaces', { texts: ['a', 'b     b', 'c', 'd'] }, 132018],
  ['too long a text', { texts: ['a', 'b'.repeat(1000), 'c', 'd'] }, 132005],
  ['no PDF in a report', { name: 'task_report', texts: ['a', 'b', 'c'] }, 132012],
])('a message with %s is refused', async (_, fault, code) => {
  const meta = createWhatsAppStandIn();
  expect(await meta.send(message(fault))).toEqual({ ok: false, code });
  expect(meta.inbox()).toEqual([]);
});

test('a recipient gets a burst of 45, and then one message every 6 s', async () => {
  const clock = createFakeClock();
  const meta = createWhatsAppStandIn(clock);
  for (let count = 0; count < 46; count++) await meta.send(message());
  clock.advance(6000);
  for (let count = 0; count < 2; count++) await meta.send(message());
  expect(meta.inbox()).toHaveLength(46);
  expect(meta.refusals()).toEqual([131056, 131056]);
});

test('the sender gets 80 messages a second', async () => {
  const meta = createWhatsAppStandIn(createFakeClock());
  for (let count = 0; count < 81; count++) await meta.send({ ...message(), to: `+${966500000100 + count}` });
  expect(meta.refusals()).toEqual([130429]);
});
