import { expect, test, vi } from 'vitest';
import { hourMs, minuteMs } from '../../../../test/support/clock';
import { entriesFor, submitVisit } from '../../../../test/support/entries';
import { managementNumber } from '../../../../test/support/environment';
import { beginNewEpoch } from '../sync/epoch';
import { createCrew, useGateway } from './test/scene';

const { clock, gateway, after, about } = await useGateway();

const unsafe = (elevatorId: string) => ({
  elevatorId,
  severity: 'unsafe',
  component: 'brake',
  note: 'A private remark',
  partNeeded: '',
});

test('a status change reaches management and the client, each in their language, with the time it happened', async () => {
  const crew = await createCrew(gateway);
  await gateway.erp.save('clients', { ...crew.client, language: 'en' });
  const task = await crew.addTask();
  const entries = entriesFor(task.id, gateway.now);
  const offlineWork = [entries.checkIn(), entries.start()];
  clock.advance(3 * hourMs);
  await crew.phone.save(...offlineWork);
  expect(await crew.alertStatesOf(task)).toEqual(['pending']);

  await gateway.sendAlerts();
  expect(about(task, crew.client.whatsappNumber)).toMatchObject([
    { template: 'task_status', parameters: [task.id, 'In progress', 'Olaya Towers', '2 Mar 2027, 09:00'] },
  ]);
  expect(about(task, managementNumber)).toMatchObject([
    { language: 'ar', text: expect.stringContaining('الحالة الجديدة: قيد التنفيذ') },
  ]);
  expect(await crew.alertStatesOf(task)).toEqual(['sent']);

  await crew.phone.save(...offlineWork);
  await after(minuteMs);
  expect(about(task)).toHaveLength(2);
});

test('the task is renewed once, when its alert state changes', async () => {
  const task = await (await createCrew(gateway)).startTask();
  const { version } = await gateway.erp.task(task.id);
  await gateway.sendAlerts();
  expect((await gateway.erp.task(task.id)).version).toBe(version + 1);
});

test.each([
  ['no number', null],
  ["management's own number", managementNumber],
])('a client with %s gets no message of their own', async (_, whatsappNumber) => {
  const crew = await createCrew(gateway);
  await gateway.erp.save('clients', { ...crew.client, whatsappNumber });
  const task = await crew.startTask();
  await gateway.sendAlerts();
  expect(about(task)).toMatchObject([{ to: managementNumber }]);
  expect(await crew.alertStatesOf(task)).toEqual(['sent']);
});

test('approval sends the client the PDF after the status, and no note or return reason goes to anyone', async () => {
  const crew = await createCrew(gateway);
  const task = await crew.addTask({ notes: 'A private remark' });
  const { entries } = await submitVisit(gateway, crew.phone, task);
  await crew.desk.save(entries.sendBack({ note: 'A private remark', returnReason: 'not_on_site' }));
  await crew.phone.save(entries.submit({ note: 'A private remark' }));
  await crew.desk.save(entries.approve());
  await gateway.sendAlerts();

  const received = about(task, crew.client.whatsappNumber);
  expect(received.map(({ template }) => template)).toEqual([...Array(5).fill('task_status'), 'task_report']);
  expect(received.at(-1)!.pdf!.filename).toMatch(/^report-FSM-.*-ar\.pdf$/);
  expect(Buffer.from(received.at(-1)!.pdf!.bytes).toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);
  expect(about(task, managementNumber)).toHaveLength(5);
  expect(about(task).filter(({ text }) => /private|الحضور/.test(text))).toEqual([]);
});

test('a report that hangs and then fails to render holds back no alert', async () => {
  const crew = await createCrew(gateway);
  const task = await crew.addTask();
  await crew.desk.save((await submitVisit(gateway, crew.phone, task)).entries.approve());
  let crash!: (error: Error) => void;
  const render = vi
    .spyOn(gateway.context.reports, 'report')
    .mockReturnValue(new Promise((_, reject) => (crash = reject)));
  const logged = vi.spyOn(gateway.context.log, 'error').mockReturnValue();

  const sending = gateway.sendAlerts();
  await vi.waitFor(() => expect(about(task)).toHaveLength(6), 20_000);
  crash(new Error('The press crashed.'));
  await sending;
  for (let retry = 0; retry < 4; retry++) await after(5 * minuteMs);

  expect(render).toHaveBeenCalledTimes(4);
  expect(logged).toHaveBeenCalledTimes(4);
  expect((await crew.deliveriesOf(task)).at(-1)).toMatchObject({
    kind: 'report',
    failure: { cause: 'render_failed' },
  });
  expect(await crew.alertStatesOf(task)).toEqual(['sent', 'sent', 'sent']);
});

test('an unsafe finding reaches the supervisor, management and the client, ahead of a backlog', async () => {
  const crew = await createCrew(gateway);
  await crew.startTask();
  const task = await crew.startTask();
  await crew.phone.save(task.entries.record('finding', unsafe(crew.liftA.id)));
  await gateway.sendAlerts();

  const warned = about(task).filter(({ template }) => template === 'elevator_unsafe');
  expect(warned.map(({ to }) => to).sort()).toEqual(
    [managementNumber, crew.supervisor.whatsappNumber, crew.client.whatsappNumber].sort(),
  );
  expect(gateway.whatsapp.inbox(crew.client.whatsappNumber)[0]!.template).toBe('elevator_unsafe');
  expect(about(task, crew.supervisor.whatsappNumber)[0]!.text).toContain(
    'Elevator: Lift A\nComponent: Brake',
  );
  expect(warned.filter(({ text }) => text.includes('private'))).toEqual([]);
});

test('a lesser finding, or an unsafe one deleted before it synced, alarms nobody', async () => {
  const crew = await createCrew(gateway);
  const task = await crew.addTask();
  const entries = entriesFor(task.id, gateway.now);
  const mistake = entries.record('finding', unsafe(crew.liftA.id));
  await crew.phone.save(
    entries.checkIn(),
    entries.start(),
    mistake,
    entries.remove('finding', mistake.entityId),
    entries.record('finding', { ...unsafe(crew.liftA.id), severity: 'repair' }),
  );
  expect((await crew.deliveriesOf(task)).map(({ kind }) => kind)).toEqual(['status', 'status']);
});

test('what is sent again after a restore alerts nobody, and does not stay pending', async () => {
  const crew = await createCrew(gateway);
  const task = await crew.addTask();
  await gateway.context.database.run((db) => beginNewEpoch(db, new Date(clock.nowMs())));
  const entries = entriesFor(task.id, gateway.now);
  const work = [entries.checkIn(), entries.start(), entries.record('finding', unsafe(crew.liftA.id))];
  await crew.phone.save(...work.map((entry) => ({ ...entry, resent: true })));
  expect(await crew.deliveriesOf(task)).toEqual([]);
  expect(await crew.alertStatesOf(task)).toEqual(['sent']);
});
