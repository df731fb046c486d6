import { exceptionsOf, openFindings } from '@emt/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFakeClock } from '../../../../test/support/clock';
import { entriesFor } from '../../../../test/support/entries';
import { startGateway, type TestGateway } from '../../../../test/support/gateway';
import { crew, print } from './test/crew';
import { textOf } from './test/read-pdf';

let gateway: TestGateway;
beforeAll(async () => {
  gateway = await startGateway({ clock: createFakeClock(), sendsInBackground: false });
});
afterAll(() => gateway.stop());

const fileOf = ({ id }) => gateway.erp.task(id);
const reportOf = async ({ id }) =>
  textOf(await print(gateway, `/tasks/${encodeURIComponent(id)}/report.pdf`));
const logbookOf = async ({ id }) => textOf(await print(gateway, `/elevators/${id}/logbook.pdf`));
const danger = ({ id }) => ({ elevatorId: id, component: 'brake', severity: 'unsafe', note: 'Slips' });

test('a report names what earlier tasks left open, as it stood at submission', async () => {
  const { approved, submitted, desk, liftA } = await crew(gateway);
  const first = await approved({}, ({ record }) => [record('finding', danger(liftA))]);
  const [finding] = (await fileOf(first.task)).findings;
  const { task, entries } = await submitted();
  expect(exceptionsOf(await fileOf(task))).toEqual(['unsafe']);

  const repair = await submitted({}, ({ record }) => [record('repair', { findingId: finding.id })]);
  await desk.save(entries.approve());
  const text = await reportOf(task);
  expect(text).toContain('Unsafe: Lift A Open findings: 1');
  expect(text).toContain('Still open from earlier visits Unsafe Lift A | Brake Found on 1 Mar 2027');
  expect(exceptionsOf(await fileOf(repair.task))).toEqual([]);
});

test('a repair is taken after its task was completed without that elevator', async () => {
  const { approved, addTask, phone, liftA, liftB } = await crew(gateway);
  const first = await approved({}, ({ record }) => [record('finding', danger(liftA))]);
  const { entries } = await approved({ elevatorIds: [liftB.id] });
  await phone.save(entries.record('repair', { findingId: (await fileOf(first.task)).findings[0].id }));
  expect(openFindings(await fileOf(await addTask()))).toEqual([]);
});

test('an elevator stays out of service, from task to task, until one of them puts it back', async () => {
  const { approved, addTask, phone, liftA } = await crew(gateway);
  const state = (outOfService: boolean) => ({ elevatorId: liftA.id, outOfService });
  const held = await addTask();
  await phone.save(entriesFor(held.id, gateway.now).record('serviceState', state(true)));
  const { task } = await approved();
  expect(await reportOf(task)).toContain('Left out of service: Lift A');
  expect(await logbookOf(liftA)).toContain('Left out of service: 1 Mar 2027');

  const next = await addTask();
  const { cursor } = await phone.sync();
  await phone.save(entriesFor(next.id, gateway.now).record('serviceState', state(false)));
  expect((await phone.sync(cursor)).tasks.find(({ id }) => id === held.id)?.outOfServiceIds).toEqual([]);
  expect(await logbookOf(liftA)).not.toContain('Left out of service: ');
  expect(exceptionsOf(await fileOf(task))).toEqual(['out_of_service']);
});

test('an item that is unhealthy at every visit is one open finding, which one repair closes', async () => {
  const { approved, addTask, liftA } = await crew(gateway);
  await approved({}, ({ answer }) => [answer(liftA.id, 'lining', 3), answer(liftA.id, 'alarm', false)]);
  const { task } = await approved({}, ({ answer }) => [answer(liftA.id, 'lining', 2)]);
  expect(await reportOf(task)).toContain('Open findings: 2');
  const [newest] = (await fileOf(task)).findings;
  await approved({}, ({ record }) => [record('repair', { findingId: newest.id })]);
  expect(openFindings(await fileOf(await addTask()))).toMatchObject([{ answer: { itemKey: 'alarm' } }]);
  expect(await logbookOf(liftA)).toMatch(/Open findings 1 .* Fixed findings 1 Repair Brake lining: 2 mm/);
});

test('an elevator that a report only mentions gets no past visit', async () => {
  const { submitted, addTask, liftB } = await crew(gateway);
  await submitted({}, ({ record }) => [record('finding', danger(liftB))]);
  const { history } = await fileOf(await addTask({ elevatorIds: [liftB.id] }));
  expect(history).toMatchObject([{ visits: [], openFindings: [{ note: 'Slips' }] }]);
});
