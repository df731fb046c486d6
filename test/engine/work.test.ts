import { nameOf } from '@emt/domain';
import { expect, test, vi } from 'vitest';
import { minuteMs } from '../support/clock';
import { offline, working } from './links';
import { must, onSite, photoOf, useWorld } from './world';

const setUp = useWorld();

test('a visit made offline survives a kill, and arrives as soon as the network returns', async () => {
  const { erp, task, phone, settle } = await setUp();
  phone.link = offline;
  await phone.visit(task);
  const shown = phone.client.task(task.id).get();
  expect(shown).toMatchObject({ sync: 'saved', file: { status: 'awaiting_approval' } });

  await phone.restart();
  await settle();
  expect(phone.client.task(task.id).get()).toEqual(shown);
  expect(phone.client.sync.get()).toMatchObject({
    state: 'offline',
    unsentEntries: 9,
    unsentFiles: 2,
    loaded: true,
  });

  phone.link = working;
  phone.client.signals.network({ connected: true, wifi: false });
  await settle();
  expect(phone.unsent()).toBe(0);
  expect(await erp.task(task.id)).toMatchObject({
    status: 'awaiting_approval',
    answers: shown!.file.answers,
  });
});

test('what the rules refuse is said at once, and nothing is queued', async () => {
  const { task, lift, phone } = await setUp();
  const { work } = phone.client;
  expect(await work.answer(task.id, lift, 'lining', '12')).toEqual({ ok: false, reason: 'out_of_range' });
  expect(await work.checkOut(task.id, onSite, phone.nowMs())).toMatchObject({ reason: 'check_in_required' });
  expect(await work.changeStatus(task.id, 'start')).toMatchObject({ missing: [{ kind: 'check_in' }] });
  expect(await work.changeStatus(task.id, 'approve')).toMatchObject({ reason: 'transition_not_allowed' });
  expect(await work.record(task.id, 'part', { name: ' ', quantity: 1 })).toMatchObject({ reason: 'invalid' });
  expect(await work.scan('no such task', 'QR')).toMatchObject({ reason: 'not_found' });
  expect(phone.unsent()).toBe(0);
});

test('a submitted task takes no more work on the phone', async () => {
  const { task, lift, phone } = await setUp();
  await phone.visit(task);
  const frozen = { ok: false, reason: 'report_frozen' };
  expect(await phone.client.work.answer(task.id, lift, 'lining', 6)).toEqual(frozen);
  expect(await phone.capture(task.id, 'after', await photoOf())).toEqual(frozen);
  expect(phone.disk.mediaPaths()).toHaveLength(2);
});

test('an approval made offline names its supervisor', async () => {
  const { team, task, phone, phoneOf } = await setUp();
  await phone.visit(task);
  await phone.sync();
  const desk = await phoneOf(team.supervisor);
  desk.link = offline;
  await must(desk.client.work.changeStatus(task.id, 'approve'));
  expect(nameOf(desk.file(task.id), team.supervisor.id)).toBe(team.supervisor.name);
});

test('approving together approves each task once, and a refused one does not stop the others', async () => {
  const { erp, team, task, phone, phoneOf } = await setUp();
  const [second, unbegun] = [await team.addTask(), await team.addTask()];
  await phone.sync();
  for (const each of [task, second]) await phone.visit(each);
  await phone.sync();
  const desk = await phoneOf(team.supervisor);
  const result = await desk.client.work.approveAll([task.id, unbegun.id, second.id, task.id]);
  expect(result).toEqual({ ok: false, reason: 'transition_not_allowed' });
  expect(desk.unsent()).toBe(2);
  await desk.sync();
  for (const { id } of [task, second]) expect(await erp.task(id)).toMatchObject({ status: 'completed' });
});

test('a double tap makes one status change', async () => {
  const { task, phone } = await setUp();
  const { work } = phone.client;
  const taps = [
    work.checkIn(task.id, null, phone.nowMs()),
    ...[1, 2].map(() => work.changeStatus(task.id, 'start')),
  ];
  expect((await Promise.all(taps)).map(({ ok }) => ok)).toEqual([true, true, false]);
});

test('the 20 items count a former assignee’s too', async () => {
  const { erp, team, task, phone, phoneOf } = await setUp();
  const picture = await photoOf();
  for (let count = 0; count < 19; count++) await must(phone.capture(task.id, 'before', picture));
  await phone.sync();
  await erp.save('tasks', { ...task, assigneeId: team.colleague.id });
  const next = await phoneOf(team.colleague);

  expect(await next.capture(task.id, 'before', picture)).toMatchObject({ reason: 'last_slot_reserved' });
  await must(next.capture(task.id, 'after', picture));
  expect(await next.capture(task.id, 'after', picture)).toMatchObject({ reason: 'media_full' });
});

test('a scan of another client’s elevator is unknown on the phone, until the gateway calls it a mismatch', async () => {
  const { erp, team, task, phone } = await setUp();
  const id = `${team.client.id}-next-door`;
  await erp.save('clients', { ...team.client, id });
  await erp.save('elevators', { ...team.liftA, id, clientId: id, qrCode: id });

  const scan = await must(phone.client.work.scan(task.id, id));
  expect(scan.result).toBe('unknown');
  expect(phone.file(task.id).scans).toEqual([scan]);
  await phone.sync();
  expect(phone.file(task.id).scans).toEqual([{ ...scan, result: 'mismatch' }]);
});

test('a photo takes the position of its own task’s check-in, or none', async () => {
  const { team, task, phone } = await setUp();
  const other = await team.addTask();
  await phone.sync();
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  for (const { id } of [task, other]) await must(phone.capture(id, 'before', await photoOf()));

  expect(phone.file(task.id).media).toMatchObject([{ lat: onSite.lat, lng: onSite.lng }]);
  expect(phone.file(other.id).media).toMatchObject([{ lat: null, lng: null }]);
});

test('neither a tap on one task nor an idle poll disturbs the screens of the others', async () => {
  const { team, task, lift, phone, pass } = await setUp();
  const other = await team.addTask();
  phone.client.signals.foreground(true);
  await pass(1000);
  const redraw = vi.fn();
  phone.client.task(other.id).subscribe(redraw);
  await must(phone.client.work.answer(task.id, lift, 'alarm', true));
  await pass(2000);

  const { tasks, sync, session, uploads, preferences } = phone.client;
  for (const live of [tasks, sync, session, uploads, preferences]) live.subscribe(redraw);
  await pass(2 * minuteMs);
  expect(redraw).not.toHaveBeenCalled();
});

test('a visit of 40 answers, tapped in a burst, takes a few requests and under 5 kB up', async () => {
  const { erp, team, lift, phone, pass } = await setUp();
  const keys = ['alarm', 'lining', ...Array.from({ length: 38 }, (_, index) => `check${index}`)];
  const items = keys.map((key) => ({
    key,
    kind: key === 'lining' ? 'decimal' : 'bool',
    required: true,
    label: { en: key },
  }));
  await erp.save('checklist-templates', { id: 'long', version: 1, items });
  const task = await team.addTask({ checklistTemplateId: 'long' });
  await phone.sync();
  for (const key of keys.slice(2)) {
    await must(phone.client.work.answer(task.id, lift, key, true));
    await pass(200);
  }
  await phone.visit(task);
  await pass(minuteMs);

  const batches = phone.sentTo('/outbox');
  expect((await erp.task(task.id)).answers).toHaveLength(40);
  expect(batches.length).toBeLessThanOrEqual(3);
  expect(batches.reduce((bytes, { body }) => bytes + body!.length, 0)).toBeLessThan(5000);
});
