import { renameSync } from 'node:fs';
import { expect, test } from 'vitest';
import { minuteMs } from '../support/clock';
import { video } from '../support/video';
import { hanging, offline, on, once, where, working } from './links';
import { must, photoOf, useWorld } from './world';

const setUp = useWorld();

test('a photo passes a video that is already under way, and the video’s progress shows', async () => {
  const { task, phone, pass, sleep } = await setUp();
  phone.link = on('/media', (_sent, forward) => sleep(3000).then(() => forward()));
  const film = await must(phone.capture(task.id, 'before', video(20, 3_000_000), 'video'));
  const progress = new Set<string>();
  phone.client.uploads.subscribe(() =>
    progress.add(phone.client.uploads.get().get(film)!.progress.toFixed(2)),
  );
  await pass(1500);
  expect(phone.client.uploads.get().get(film)?.state).toBe('uploading');
  const picture = await must(phone.capture(task.id, 'after', await photoOf()));
  await pass(minuteMs);

  expect(phone.sentTo('/media').map(({ url }) => url.searchParams.get('id'))).toEqual([
    film,
    picture,
    film,
    film,
  ]);
  expect([...progress]).toEqual(['0.00', '0.35', '0.70', '1.00']);
});

test('with the setting on, a video waits for Wi-Fi and a photo does not', async () => {
  const { task, phone, pass, settle } = await setUp();
  const { client } = phone;
  await must(client.setVideosOnWifiOnly(true));
  client.signals.network({ connected: true, wifi: false });
  const film = await must(phone.capture(task.id, 'before', video(20), 'video'));
  const picture = await must(phone.capture(task.id, 'after', await photoOf()));
  await pass(minuteMs);
  expect([film, picture].map((id) => client.uploads.get().get(id)?.state)).toEqual([
    'waiting_for_wifi',
    'done',
  ]);
  expect(phone.sentTo('/sync').at(-1)?.headers['X-Unsent']).toBe('1');

  client.signals.network({ connected: true, wifi: true });
  await settle();
  expect(client.uploads.get().get(film)?.state).toBe('done');
});

test('on a link too slow for a whole piece, the pieces shrink until they pass', async () => {
  const { task, phone, pass } = await setUp();
  phone.link = where(({ body }) => (body?.length ?? 0) > 300_000, hanging);
  await must(phone.capture(task.id, 'before', await photoOf(900_000)));
  await pass(10 * minuteMs);
  expect(phone.unsent()).toBe(0);
});

test('a file that cannot be found shows as failed, and is sent on a retry once it is back', async () => {
  const { task, phone, pass } = await setUp();
  const id = await must(phone.capture(task.id, 'before', await photoOf()));
  const [path] = phone.disk.mediaPaths();
  renameSync(path!, `${phone.disk.folder}/aside`);
  await pass(minuteMs);
  await phone.restart();
  expect(phone.client.uploads.get().get(id)).toMatchObject({ state: 'failed', failure: 'file_lost' });

  renameSync(`${phone.disk.folder}/aside`, path!);
  await must(phone.client.retryUpload(id));
  await pass(minuteMs);
  expect(phone.client.uploads.get().get(id)?.state).toBe('done');
});

test('a photo that is deleted before it was sent never leaves the phone', async () => {
  const { task, phone, pass } = await setUp();
  const id = await must(phone.capture(task.id, 'before', await photoOf()));
  await must(phone.client.work.remove(task.id, 'media', id));
  await pass(minuteMs);
  expect(phone.sentTo('/media')).toEqual([]);
  expect(phone.unsent()).toBe(0);
});

test('a photo whose deletion the gateway refuses is sent after all', async () => {
  const { erp, team, task, phone, phoneOf, pass } = await setUp();
  phone.link = on('/media', offline);
  const id = await must(phone.capture(task.id, 'before', await photoOf()));
  await phone.sync();
  phone.link = offline;
  await must(phone.client.work.remove(task.id, 'media', id));
  await erp.save('tasks', { ...task, assigneeId: team.colleague.id });
  const next = await phoneOf(team.colleague);
  await next.sync();
  await next.visit(task);
  await next.sync();
  phone.link = working;
  await phone.sync();
  await pass(minuteMs);
  expect((await erp.task(task.id)).media[0]).toMatchObject({ id, uploadState: 'done' });
});

test('a file whose record the next assignee deleted leaves the queue', async () => {
  const { erp, team, task, phone, phoneOf, pass } = await setUp();
  phone.link = on('/media', once(offline));
  const id = await must(phone.capture(task.id, 'before', await photoOf()));
  await pass(2000);
  await erp.save('tasks', { ...task, assigneeId: team.colleague.id });
  const next = await phoneOf(team.colleague);
  await must(next.client.work.remove(task.id, 'media', id));
  await next.sync();
  expect(phone.unsent()).toBe(1);

  await pass(minuteMs);
  expect(phone.unsent()).toBe(0);
});

test('a capture that a kill left without a record is removed, and queued ones are not', async () => {
  const { task, phone, settle } = await setUp();
  phone.link = offline;
  await must(phone.capture(task.id, 'before', await photoOf()));
  const queued = phone.disk.mediaPaths();
  phone.onStep = () => (phone.disk.mediaPaths().length === 2 ? phone.kill() : undefined);
  void phone.capture(task.id, 'after', await photoOf());
  await settle();
  expect(phone.isAlive()).toBe(false);

  phone.onStep = () => undefined;
  phone.link = working;
  await phone.restart();
  await settle();
  expect(phone.disk.mediaPaths()).toEqual(queued);
});

test('a failed file can be given up after submission, and one that may still go cannot', async () => {
  const { task, phone } = await setUp();
  phone.link = offline;
  const id = await must(phone.capture(task.id, 'before', Buffer.from('not a picture')));
  await phone.visit(task);
  await must(phone.client.discardUpload(id));
  phone.link = working;
  await phone.sync();
  expect(phone.client.uploads.get().get(id)?.failure).toBe('file_unreadable');

  await must(phone.client.discardUpload(id));
  expect([phone.unsent(), phone.client.task(task.id).get()?.sync]).toEqual([0, 'sent']);
  expect(phone.disk.mediaPaths()).toHaveLength(2);
});
