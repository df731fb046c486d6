import { expect, test } from 'vitest';
import { dayMs, minuteMs } from '../support/clock';
import { backUp } from './backup';
import { entriesIn, losingReplies, offline, once, where, type Sent } from './links';
import { must, onSite, photoOf, useWorld } from './world';

const setUp = useWorld();

test('copies of sent work are kept for 7 days', async () => {
  const { gateway, erp, team, task, phone, skip } = await setUp();
  const restore = await backUp(gateway);
  const sendPhotoThenWait = async (days: number) => {
    const id = await must(phone.capture(task.id, 'before', await photoOf()));
    await phone.sync();
    skip(days * dayMs);
    await must(phone.signIn(team.technician));
    return id;
  };
  await sendPhotoThenWait(2);
  const recent = await sendPhotoThenWait(6);
  expect(phone.disk.mediaPaths()).toEqual([expect.stringContaining(recent)]);

  await restore();
  await must(phone.signIn(team.technician));
  expect((await erp.task(task.id)).media).toMatchObject([{ id: recent, uploadState: 'done' }]);
});

test('on a full disk the copies make way for new work, and unsent files stay', async () => {
  const { task, lift, phone } = await setUp();
  await must(phone.capture(task.id, 'before', await photoOf()));
  await phone.sync();
  const unsent = await must(phone.capture(task.id, 'after', await photoOf()));
  phone.disk.isFull = () => phone.disk.mediaPaths().length > 1;

  await must(phone.client.work.answer(task.id, lift, 'alarm', true));
  expect(phone.disk.mediaPaths()).toEqual([expect.stringContaining(unsent)]);
  expect(phone.client.mediaSource(phone.file(task.id).media[0]!)).toHaveProperty('url');
});

test('when space runs short offline, copies go before the camera finds the disk full', async () => {
  const { task, phone, settle } = await setUp();
  await must(phone.capture(task.id, 'before', await photoOf()));
  await phone.sync();
  phone.link = offline;
  phone.disk.freeBytes = 100e6;
  const unsent = await must(phone.capture(task.id, 'after', await photoOf()));
  await settle();
  expect(phone.disk.mediaPaths()).toEqual([expect.stringContaining(unsent)]);
});

test('after a restore, new work follows the lost work that it rests on, and the screen never goes back', async () => {
  const { gateway, erp, task, phone, pass } = await setUp();
  const restore = await backUp(gateway);
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  await phone.sync();
  await restore();

  const shown = new Set<string>();
  phone.client
    .task(task.id)
    .subscribe(() => shown.add(`${phone.file(task.id).status} ${phone.file(task.id).visits.length}`));
  phone.sent.length = 0;
  await must(phone.client.work.changeStatus(task.id, 'start'));
  await pass(minuteMs);

  expect(phone.sent.flatMap(entriesIn).map(({ entity, resent }) => [entity, resent])).toEqual([
    ['statusChange', undefined],
    ['visit', true],
    ['statusChange', undefined],
  ]);
  expect((await erp.task(task.id)).status).toBe('in_progress');
  expect([...shown]).toEqual(['in_progress 1']);
});

test('work on a task that a restore lost waits until the ERP has pushed the task again', async () => {
  const { gateway, erp, team, phone, pass } = await setUp();
  const restore = await backUp(gateway);
  const task = await team.addTask();
  await phone.sync();
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  await phone.sync();
  await restore();
  await must(phone.client.work.changeStatus(task.id, 'start'));
  await pass(minuteMs);
  expect(phone.unsent()).toBe(2);

  await erp.save('tasks', task);
  await pass(2 * minuteMs);
  expect(phone.client.task(task.id).get()).toMatchObject({ sync: 'sent', file: { status: 'in_progress' } });
  expect([...phone.client.refused.get(), ...phone.client.stubs.get()]).toEqual([]);
});

test('a copy that the restored gateway never takes back is listed as refused when its 7 days end', async () => {
  const { gateway, team, phone, skip } = await setUp();
  const restore = await backUp(gateway);
  const task = await team.addTask();
  await phone.sync();
  await must(phone.capture(task.id, 'before', await photoOf()));
  await phone.sync();
  await restore();
  skip(8 * dayMs);
  await must(phone.signIn(team.technician));

  expect(phone.client.refused.get()).toMatchObject([
    { entry: { entity: 'media' }, failure: { reason: 'not_found' } },
  ]);
  expect(phone.unsent()).toBe(0);
  expect(phone.disk.mediaPaths()).toHaveLength(1);
});

test('a cleared answer that comes back late does not clear the answer given after it, even if a reply is lost', async () => {
  const { gateway, erp, team, task, lift, phone, phoneOf, pass } = await setUp();
  await phone.visit(task);
  await phone.sync();
  const desk = await phoneOf(team.supervisor);
  const restore = await backUp(gateway);
  await must(desk.client.work.changeStatus(task.id, 'return', { returnReason: 'checklist_wrong' }));
  for (const each of [desk, phone]) await each.sync();
  for (const value of [null, 6]) await must(phone.client.work.answer(task.id, lift, 'lining', value));
  await phone.sync();

  await restore();
  const carriesTheAnswer = (sent: Sent) =>
    entriesIn(sent).some(({ payload }) => 'value' in payload && payload.value === 6);
  phone.link = where(carriesTheAnswer, once(losingReplies));
  for (const each of [phone, desk]) await each.sync();
  await pass(minuteMs);
  expect((await erp.task(task.id)).answers).toContainEqual(
    expect.objectContaining({ value: 6, late: false }),
  );
  expect(phone.unsent()).toBe(0);
});

test('a cleared answer that one restore could not take back does not return with the next', async () => {
  const { gateway, erp, team, task, lift, phone } = await setUp();
  const first = await backUp(gateway);
  for (const value of [2.4, null]) await must(phone.client.work.answer(task.id, lift, 'lining', value));
  await phone.sync();
  await first();
  await erp.save('tasks', { ...task, elevatorIds: [team.liftB.id] });
  await phone.sync();

  await erp.save('tasks', task);
  const second = await backUp(gateway);
  await second();
  await phone.sync();
  expect((await erp.task(task.id)).answers).toEqual([]);
});

test('files that the backup holds are not sent again', async () => {
  const { gateway, task, phone } = await setUp();
  await phone.visit(task);
  await phone.sync();
  await (
    await backUp(gateway)
  )();
  phone.sent.length = 0;
  await phone.sync();

  expect(phone.sentTo('/media').map(({ body }) => body?.length)).toEqual([0, 0]);
  expect(phone.unsent()).toBe(0);
});
