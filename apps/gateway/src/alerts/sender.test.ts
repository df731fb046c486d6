import { expect, test } from 'vitest';
import { metaCodes } from '../../../../dev/whatsapp';
import { hourMs, minuteMs } from '../../../../test/support/clock';
import { submitVisit } from '../../../../test/support/entries';
import { managementNumber } from '../../../../test/support/environment';
import { createCrew, useGateway } from './test/scene';

const { clock, gateway, after, about } = await useGateway();
const { whatsapp } = gateway;

function watchRefusals() {
  const before = whatsapp.refusals().length;
  return () => whatsapp.refusals().slice(before);
}

const gauge = async (name: string) =>
  (await gateway.context.metrics.registry.getSingleMetric(name)!.get()).values[0]?.value;

test.each([
  ['a fault at Meta', metaCodes.somethingWentWrong, 4, 'meta_down'],
  ['no reply', null, 4, 'meta_down'],
  ['an expired token', metaCodes.badToken, 4, 'setup'],
  ['a missing permission', 230, 4, 'setup'],
  ['a code that is not known', 139999, 4, 'rejected'],
  ['a number that is not on WhatsApp', metaCodes.undeliverable, 1, 'unreachable'],
  ['a message that can never go', metaCodes.parameterCount, 1, 'rejected'],
])('%s (%s) fails a delivery at try %i, and the task keeps its status', async (_, code, tries, cause) => {
  const crew = await createCrew(gateway);
  const refusals = watchRefusals();
  whatsapp.fail({ to: crew.client.whatsappNumber, code });
  const task = await crew.startTask();
  for (let round = 0; round < 6; round++) await after(5 * minuteMs);

  expect(refusals()).toHaveLength(tries);
  expect(await crew.deliveriesOf(task)).toMatchObject([
    { audience: 'management', state: 'sent', failure: null },
    { audience: 'client', state: 'failed', failure: { cause, metaCode: code } },
  ]);
  expect(await gateway.erp.task(task.id)).toMatchObject({
    status: 'in_progress',
    statusChanges: [{ alertState: 'failed' }],
  });
  expect(await gauge('gateway_failed_alerts')).toBe(1);
});

test("a message that awaits its retry holds back its own task's, and no other's", async () => {
  const crew = await createCrew(gateway);
  const to = crew.client.whatsappNumber;
  const held = await crew.addTask();
  await submitVisit(gateway, crew.phone, held);
  const other = await crew.startTask();
  whatsapp.fail({ to, times: 1 });

  await after(0);
  await after(4999);
  expect([about(held, to).length, about(other, to).length]).toEqual([0, 1]);
  await after(1);
  expect(about(held, to).map(({ parameters }) => parameters[1])).toEqual(['قيد التنفيذ', 'بانتظار الاعتماد']);
});

test.each([metaCodes.recipientThrottled, metaCodes.senderThrottled, 4, 80007])(
  'being throttled with %i is not a try',
  async (code) => {
    const crew = await createCrew(gateway);
    const refusals = watchRefusals();
    whatsapp.fail({ to: managementNumber, code, times: 6 });
    const task = await crew.startTask();
    await after(0);
    expect(refusals()).toHaveLength(1);
    for (let round = 0; round < 6; round++) await after(30_000);
    expect(await crew.alertStatesOf(task)).toEqual(['sent']);
  },
);

test('a message that is still waiting does not go to a client who opts out', async () => {
  const crew = await createCrew(gateway);
  const task = await crew.startTask();
  await gateway.erp.save('clients', { ...crew.client, whatsappNumber: null });
  await after(0);
  expect(about(task)).toMatchObject([{ to: managementNumber }]);
  expect((await crew.deliveriesOf(task))[1]!.failure).toEqual({ cause: 'unreachable', metaCode: null });
});

test('a delivery that is throttled for 24 hours is given up', async () => {
  whatsapp.throttle({ to: managementNumber });
  const task = await (await createCrew(gateway)).startTask();
  const failures = () =>
    gateway.query(`select failure from deliveries where task_id = '${task.id}' order by seq`);
  await after(23 * hourMs);
  expect(await gauge('gateway_alert_queue_age_seconds')).toBe(23 * 3600);
  await after(hourMs);
  expect(await failures()).toEqual([{ failure: { cause: 'expired', metaCode: null } }, { failure: null }]);
  expect(await gauge('gateway_alert_queue_age_seconds')).toBe(0);
});

test("300 status changes at once all reach management, in order for each task, and clients' do not wait", async () => {
  const crew = await createCrew(gateway);
  const { id: _id, ...model } = await crew.addTask();
  const ids = Array.from({ length: 100 }, (_, index) => `FLOOD-${index}`);
  const numberOf = (index: number) => `+96654${1_000_000 + index}`;
  await gateway.erp.save(
    'clients',
    ids.map((id, index) => ({ ...crew.client, id, whatsappNumber: numberOf(index) })),
  );
  await gateway.erp.save(
    'elevators',
    ids.map((id) => ({ ...crew.liftA, id, clientId: id, qrCode: `QR-${id}` })),
  );
  await gateway.erp.save(
    'tasks',
    ids.map((id) => ({ ...model, id, clientId: id, elevatorIds: [id] })),
  );
  const withoutUploads = { save: crew.phone.save, upload: () => Promise.resolve() };
  const visits = [];
  for (const id of ids)
    visits.push((await submitVisit(gateway, withoutUploads, { id, elevatorIds: [id] })).entries);
  await crew.desk.save(...visits.map((entries) => entries.sendBack()));
  const refusals = watchRefusals();
  const inOrder = ['قيد التنفيذ', 'بانتظار الاعتماد', 'قيد التنفيذ'];
  const heard = (id: string, to: string) => about({ id }, to).map(({ parameters }) => parameters[1]);

  // Meta takes 80 messages a second, so 5 s are the least that the clients' 300 and management's burst can take.
  const startMs = clock.nowMs();
  for (let second = 0; second < 5; second++) await after(1000);
  expect(ids.map((id, index) => heard(id, numberOf(index)))).toEqual(ids.map(() => inOrder));
  expect(ids.flatMap((id) => heard(id, managementNumber)).length).toBeLessThan(45);

  while (clock.nowMs() - startMs < 300 * 6000) await after(minuteMs);
  expect(ids.map((id) => heard(id, managementNumber))).toEqual(ids.map(() => inOrder));
  expect(refusals().filter((code) => code !== metaCodes.senderThrottled)).toEqual([]);
  expect(
    await gateway.query(
      `select alert_state, count(*) from status_changes where task_id like 'FLOOD-%' group by 1`,
    ),
  ).toEqual([{ alertState: 'sent', count: '300' }]);
});
