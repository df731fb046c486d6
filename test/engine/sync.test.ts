import type { Download } from '@emt/client';
import { expect, test } from 'vitest';
import { hourMs, minuteMs } from '../support/clock';
import {
  entriesIn,
  hanging,
  htmlPage,
  offline,
  on,
  once,
  refusing,
  where,
  working,
  type Link,
} from './links';
import { must, onSite, photoOf, useWorld } from './world';

const setUp = useWorld();

const gapsS = (sent: { atMs: number }[]) =>
  sent.slice(1).map(({ atMs }, index) => (atMs - sent[index]!.atMs) / 1000);

test('the backoff doubles from 5 s to 10 min, and the foreground resets it', async () => {
  const { phone, pass } = await setUp();
  phone.link = offline;
  phone.sent.length = 0;
  await phone.sync();
  await pass(31 * minuteMs);
  expect(gapsS(phone.sent)).toEqual([5, 10, 20, 40, 80, 160, 320, 600, 600]);

  phone.sent.length = 0;
  phone.client.signals.foreground(true);
  await pass(20_000);
  expect(gapsS(phone.sent)).toEqual([5, 10]);
});

test('a reconnect does not wait for the request that hung on the old connection', async () => {
  const { task, phone, pass, settle } = await setUp();
  phone.client.signals.network({ connected: true, wifi: true });
  await settle();
  phone.link = once(hanging);
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  await pass(2000);

  phone.client.signals.network({ connected: true, wifi: false });
  await settle();
  expect(phone.client.sync.get()).toMatchObject({ state: 'idle', unsentEntries: 0 });
});

test('the phone pulls every 5 s in the foreground, and not at all in the background', async () => {
  const { phone, pass } = await setUp();
  phone.sent.length = 0;
  phone.client.signals.foreground(true);
  await pass(16_000);
  phone.client.signals.foreground(false);
  await pass(hourMs);
  expect(gapsS(phone.sent)).toEqual([5, 5, 5]);
});

test.each<[string, Link]>([
  ['a login page with 200', htmlPage(200)],
  ['a login page with 401', htmlPage(401)],
  ['someone else’s JSON with 423', async () => Response.json({ error: 'Locked' }, { status: 423 })],
  [
    'verdicts on other entries',
    async (_sent, forward) =>
      Response.json({ ...(await (await forward()).json()), results: [{ id: 'other', ok: true }] }),
  ],
])('%s changes nothing and signs nobody out', async (_reply, link) => {
  const { task, phone } = await setUp();
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  const tasks = phone.client.tasks.get();
  phone.link = link;

  expect(await phone.sync()).toEqual({ ok: false, reason: 'unreachable' });
  expect(phone.client.session.get().state).toBe('active');
  expect(phone.client.tasks.get()).toBe(tasks);
  expect(phone.unsent()).toBe(1);
});

test('an entry on which the gateway fails holds up only its own task, and goes once it can', async () => {
  const { erp, team, task, phone, pass } = await setUp();
  const other = await team.addTask();
  await phone.sync();
  const codesOf = async ({ id }: { id: string }) => (await erp.task(id)).scans.map(({ rawCode }) => rawCode);
  phone.link = where((sent) => JSON.stringify(entriesIn(sent)).includes('poison'), refusing('internal'));
  for (const code of ['first', 'poison', 'third']) await must(phone.client.work.scan(task.id, code));
  await must(phone.client.work.scan(other.id, 'elsewhere'));
  const later = await team.addTask();
  await pass(2000);
  expect([await codesOf(task), await codesOf(other)]).toEqual([['first'], ['elsewhere']]);
  expect(phone.client.task(later.id).get()).toBeDefined();

  phone.link = working;
  await pass(minuteMs);
  expect(await codesOf(task)).toEqual(['first', 'poison', 'third']);
});

test('a reset drops an absent task only once its last page is in, even across a kill', async () => {
  const { gateway, erp, task, phone, pass } = await setUp();
  const many = Array.from({ length: 120 }, (_, index) => ({ ...task, id: `${task.id}/${index}` }));
  await erp.save('tasks', many);
  await phone.sync();
  expect(phone.client.tasks.get()).toHaveLength(121);

  await erp.save('tasks', { ...task, scheduledAt: '2028-01-01T00:00:00Z' });
  await gateway.query('delete from sync_cursors');
  let pages = 0;
  phone.link = where(() => ++pages > 1, offline);
  await phone.sync();
  await phone.restart();
  expect(phone.client.tasks.get()).toHaveLength(121);

  phone.link = working;
  await pass(minuteMs);
  expect(phone.client.tasks.get()).toHaveLength(120);
  expect(phone.client.task(task.id).get()).toBeUndefined();
  expect(phone.client.stubs.get()).toEqual([]);
});

test.each(['known', 'forgotten'])(
  'a task reassigned during offline work leaves a stub and its evidence is sent, with the cursor %s',
  async (cursor) => {
    const { gateway, erp, team, task, phone } = await setUp();
    phone.link = offline;
    await phone.visit(task);
    await erp.save('tasks', { ...task, assigneeId: team.colleague.id });
    if (cursor === 'forgotten') await gateway.query('delete from sync_cursors');
    phone.link = working;
    await phone.sync();

    const { client } = phone;
    expect(client.tasks.get()).toEqual([]);
    expect(client.stubs.get()).toEqual([
      { taskId: task.id, clientName: team.client.name, reason: 'reassigned' },
    ]);
    expect(client.refused.get().map(({ failure }) => failure.reason)).toEqual(['reassigned', 'reassigned']);
    const sent = { uploadState: 'done' };
    expect(await erp.task(task.id)).toMatchObject({ status: 'assigned', media: [sent, sent] });

    await must(client.dismissStub(task.id));
    await must(client.dismissRefused(client.refused.get()[0]!.entry.id));
    await phone.restart();
    expect(phone.client.stubs.get()).toEqual([]);
    expect(phone.client.refused.get()).toHaveLength(1);
  },
);

test('a reset leaves a stub for a task that it drops with a file still unsent', async () => {
  const { gateway, erp, team, task, phone } = await setUp();
  phone.link = on('/media', offline);
  await must(phone.capture(task.id, 'before', await photoOf()));
  await phone.sync();
  await erp.save('tasks', { ...task, assigneeId: team.colleague.id });
  await gateway.query('delete from sync_cursors');
  await phone.sync();
  expect(phone.client.stubs.get()).toMatchObject([{ taskId: task.id, reason: 'reassigned' }]);
});

test('a cancelled task leaves a stub on its assignee’s phone alone, until it is restored', async () => {
  const { erp, team, task, phone, phoneOf } = await setUp();
  const desk = await phoneOf(team.supervisor);
  await erp.save('tasks', { ...task, cancelled: true });
  for (const each of [phone, desk]) await each.sync();
  expect(phone.client.stubs.get()).toMatchObject([{ reason: 'cancelled' }]);
  expect(desk.client.stubs.get()).toEqual([]);

  await erp.save('tasks', task);
  await phone.sync();
  expect(phone.client.stubs.get()).toEqual([]);
  expect(phone.file(task.id).templates).toHaveLength(1);
});

test('new and returned tasks notify once each, and those from before the sign-in never', async () => {
  const { gateway, team, task, phone, phoneOf } = await setUp();
  const added = await team.addTask();
  await phone.visit(task);
  await phone.sync();
  const desk = await phoneOf(team.supervisor);
  await must(desk.client.work.changeStatus(task.id, 'return', { returnReason: 'photos_unclear' }));
  await desk.sync();
  await phone.sync();

  await must(phone.client.work.scan(added.id, 'anything'));
  await gateway.query('delete from sync_cursors');
  await phone.restart();
  await phone.sync();
  expect(phone.notified).toMatchObject([
    { kind: 'task_assigned', taskId: added.id, language: 'en' },
    { kind: 'task_returned', taskId: task.id },
  ]);
});

test('a completed task that has left the phone is found and read online', async () => {
  const { team, task, phone, phoneOf, skip, until } = await setUp();
  await phone.visit(task);
  await phone.sync();
  const desk = await phoneOf(team.supervisor);
  await must(desk.client.work.changeStatus(task.id, 'approve'));
  await desk.sync();
  skip(72 * hourMs);
  await must(desk.signIn(team.supervisor));
  expect(desk.client.tasks.get()).toEqual([]);

  const { online } = desk.client;
  expect((await must(until(online.searchArchive('olaya towers')))).tasks).toMatchObject([{ id: task.id }]);
  expect(await must(until(online.deliveries(task.id)))).not.toEqual([]);
  expect((await must(until(online.pdf({ kind: 'report', taskId: task.id }, 'ar')))).length).toBeGreaterThan(
    1000,
  );
  const { file } = await must(until(online.readTask(task.id)));
  const { url, headers } = desk.client.mediaSource(file.media[0]!, 'thumbnail') as Download;
  expect((await fetch(url, { headers })).headers.get('content-type')).toBe('image/jpeg');

  desk.link = htmlPage(200);
  expect(await online.pdf({ kind: 'report', taskId: task.id }, 'ar')).toEqual({
    ok: false,
    reason: 'unreachable',
  });
});
