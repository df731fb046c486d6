import { expect, test } from 'vitest';
import { metaCodes } from '../../../../dev/whatsapp';
import { postStatuses, signatureOf, type StatusUpdate } from '../../../../dev/whatsapp/webhooks';
import { minuteMs } from '../../../../test/support/clock';
import { createCrew, useGateway } from './test/scene';

const { gateway, after, about } = await useGateway();
const { WHATSAPP_APP_SECRET: secret, WHATSAPP_VERIFY_TOKEN: token } = gateway.environment.variables;
const path = '/webhooks/whatsapp';

const postSigned = (body: string) =>
  gateway.nobody.post(path, Buffer.from(body), { 'x-hub-signature-256': signatureOf(body, secret) });

async function sendToClient() {
  const crew = await createCrew(gateway);
  const task = await crew.startTask();
  await gateway.sendAlerts();
  const message = about(task, crew.client.whatsappNumber)[0]!;
  return {
    crew,
    task,
    message,
    delivery: async () => (await crew.deliveriesOf(task)).at(-1)!,
    report: (...statuses: StatusUpdate['status'][]) =>
      postStatuses(
        gateway.url,
        secret,
        statuses.map((status) => ({ message, status })),
      ),
  };
}

test('the handshake echoes the challenge as plain text, for the right token only', async () => {
  const ask = (given: string) =>
    gateway.nobody.get(`${path}?hub.mode=subscribe&hub.verify_token=${given}&hub.challenge=1158201444`);
  const reply = await ask(token);
  expect([reply.status, reply.bytes.toString()]).toEqual([200, '1158201444']);
  expect(reply.headers.get('content-type')).toMatch(/^text\/plain/);
  expect([(await ask('wrong')).status, (await gateway.nobody.get(path)).status]).toEqual([403, 403]);
});

test('a status with a wrong signature, or none, is refused and changes nothing', async () => {
  const { message, delivery } = await sendToClient();
  expect(await postStatuses(gateway.url, 'another secret', [{ message, status: 'read' }])).toBe(401);
  expect((await gateway.nobody.post(path, {})).status).toBe(401);
  expect((await delivery()).state).toBe('sent');
});

test.each([
  [['sent', 'delivered', 'read'], 'read'],
  [['read', 'delivered', 'read', 'sent'], 'read'],
  [['failed', 'sent', 'failed'], 'failed'],
  [['failed', 'delivered'], 'delivered'],
  [['delivered', 'failed'], 'delivered'],
] as const)('%j ends as %s, one by one or all together', async (statuses, state) => {
  const [singly, together] = [await sendToClient(), await sendToClient()];
  for (const status of statuses) expect(await singly.report(status)).toBe(200);
  await together.report(...statuses);

  const failure = state === 'failed' ? { cause: 'unreachable', metaCode: metaCodes.undeliverable } : null;
  for (const { crew, task, delivery } of [singly, together]) {
    expect(await delivery()).toMatchObject({ state, failure });
    expect(await crew.alertStatesOf(task)).toEqual([failure ? 'failed' : 'sent']);
  }
});

test('a status is matched by its message id alone, and being read renews no task', async () => {
  const { task, message, delivery } = await sendToClient();
  const { version } = await gateway.erp.task(task.id);
  const bare = { ...message, to: '+5215500000000', callbackData: undefined };
  await postStatuses(gateway.url, secret, [{ message: bare, status: 'read' }]);
  expect((await delivery()).state).toBe('read');
  expect((await gateway.erp.task(task.id)).version).toBe(version);
});

test('a status saves a message whose reply was lost from going twice', async () => {
  gateway.whatsapp.fail({ code: null, arrives: true, times: 2 });
  const { task, message, report } = await sendToClient();
  await report('sent');
  await after(minuteMs);
  expect([about(task, message.to).length, about(task).length]).toEqual([1, 3]);
});

test('a repeated failure of the first message does not undo its resend', async () => {
  const { crew, delivery, report } = await sendToClient();
  await report('failed');
  await crew.desk.post(`/deliveries/${(await delivery()).id}/resend`);
  await report('failed');
  await gateway.sendAlerts();
  await report('failed');
  expect((await delivery()).state).toBe('sent');
});

test('whatever else Meta posts is accepted, and hides no status beside it', async () => {
  const { message, delivery } = await sendToClient();
  const strangers = Array.from({ length: 996 }, (_, index) => ({ id: `wamid.${index}`, status: 'read' }));
  const odd = [null, { id: '\u0000', status: 'read' }, { id: message.id, status: 'played' }];
  const changes = [
    { field: 'messages', value: { messages: [{ from: '966500000000', text: { body: 'شكرًا' } }] } },
    { field: 'account_update', value: null },
    {
      field: 'messages',
      value: { statuses: [...odd, ...strangers, { id: message.id, status: 'delivered' }] },
    },
  ];
  for (const body of [null, [], { entry: 1 }, { entry: [7, { changes }] }])
    expect((await postSigned(JSON.stringify(body))).status).toBe(200);
  expect((await delivery()).state).toBe('delivered');
  expect((await postSigned('{')).status).toBe(422);
});

test('a passing failure is retried three times, once each however often it is reported', async () => {
  const { crew, task, message, delivery } = await sendToClient();
  const sent = () => about(task, message.to);
  const failAll = () =>
    postStatuses(
      gateway.url,
      secret,
      sent().map((each) => ({ message: each, status: 'failed', code: 131016 })),
    );
  for (const [retries, delayMs] of [5000, 30_000, 5 * minuteMs].entries()) {
    await Promise.all([failAll(), failAll()]);
    await after(delayMs - 1);
    await failAll();
    expect([sent().length, await crew.alertStatesOf(task)]).toEqual([retries + 1, ['pending']]);
    await after(1);
    expect(sent()).toHaveLength(retries + 2);
  }
  await failAll();
  await after(60 * minuteMs);
  expect([sent().length, (await delivery()).failure?.cause]).toEqual([4, 'meta_down']);
});
