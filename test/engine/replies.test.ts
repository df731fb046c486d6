import { expect, test } from 'vitest';
import { dayMs, hourMs } from '../support/clock';
import { offline, on, refusing, working, type Link } from './links';
import { must, onSite, photoOf, useWorld } from './world';

const setUp = useWorld();

const rewording =
  (from: string, to: string): Link =>
  async (_sent, forward) => {
    const reply = await forward();
    return new Response((await reply.text()).replaceAll(from, to), { status: reply.status });
  };

test("a newer gateway's unknown reason is shown by its code, and holds nothing up", async () => {
  const { erp, task, phone } = await setUp();
  await phone.sync();
  phone.link = offline;
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  await must(phone.client.work.changeStatus(task.id, 'start'));
  await phone.sync();
  await erp.save('tasks', { ...task, cancelled: true });
  phone.link = rewording(
    '"reason":"cancelled"',
    '"reason":"newer","missing":[{"kind":"permit"},{"kind":"check_in"}]',
  );
  await must(phone.sync());
  expect(phone.client.refused.get()).toMatchObject([
    { failure: { reason: 'version_conflict', missing: [{ kind: 'check_in' }] } },
  ]);
  expect([phone.unsent(), phone.client.tasks.get()]).toEqual([0, []]);

  phone.link = async () =>
    Response.json({ code: 'throttled', reason: 'newer', message: '' }, { status: 429 });
  expect(await phone.sync()).toEqual({ ok: false, reason: 'throttled' });
});

test('a notification of an unknown kind is left out, and its task still arrives', async () => {
  const { team, phone } = await setUp();
  await phone.sync();
  phone.link = rewording('task_assigned', 'task_shared');
  const { id } = await team.addTask();
  await must(phone.sync());
  expect([phone.file(id).id, phone.notified]).toEqual([id, []]);
});

test.each(['/outbox', '/sync'])(
  'a fault on %s fails "Sync now", and shows until it is over',
  async (path) => {
    const { task, phone, until } = await setUp();
    phone.link = on(path, refusing('internal'));
    await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
    expect(await until(phone.client.syncNow())).toEqual({ ok: false, reason: 'internal' });
    expect(phone.client.sync.get().failure).toBe('internal');
    phone.link = working;
    await must(until(phone.client.syncNow()));
    expect(phone.client.sync.get().failure).toBeNull();
  },
);

test('pushes and uploads say how much is unsent, as pulls do', async () => {
  const { task, phone } = await setUp();
  await must(phone.capture(task.id, 'before', await photoOf()));
  await must(phone.sync());
  const counts = ['/outbox', '/media', '/sync'].map((path) => phone.sentTo(path).at(-1)?.headers['X-Unsent']);
  expect(counts).toEqual(['2', '1', '0']);
});

test('a task planned far ahead arrives quietly, unless the office brings it forward', async () => {
  const { erp, team, phone, nowMs, skip } = await setUp();
  const inDays = (days: number) => ({ scheduledAt: new Date(nowMs() + days * dayMs).toISOString() });
  const [planned, hastened] = [await team.addTask(inDays(8)), await team.addTask(inDays(30))];
  for (let hours = 0; hours < 24; hours += 8) {
    phone.client.signals.touched();
    await must(phone.sync());
    skip(8 * hourMs);
  }
  await must(phone.sync());
  expect([phone.file(planned.id).id, phone.notified]).toEqual([planned.id, []]);
  await erp.save('tasks', { ...hastened, ...inDays(0) });
  await must(phone.sync());
  expect(phone.notified).toHaveLength(1);
});
