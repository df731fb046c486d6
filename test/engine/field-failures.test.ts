import { hash, randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dayMs, minuteMs } from '../support/clock';
import { managementNumber } from '../support/environment';
import type { TestGateway } from '../support/gateway';
import { backUp } from './backup';
import {
  entriesIn,
  hanging,
  losingReplies,
  offline,
  on,
  once,
  proxyLimit,
  refusing,
  stalling,
  working,
} from './links';
import { must, onSite, photoOf, useWorld } from './world';

// The ways in which field apps are known to lose a day's work.

const setUp = useWorld();

const alertsOf = (gateway: TestGateway, taskId: string) =>
  gateway.query(`select recipient from deliveries where task_id = '${taskId}' order by recipient`);

test('a status change whose reply was lost is made once, and alerts each recipient once', async () => {
  const { gateway, erp, team, task, phone, pass } = await setUp();
  phone.link = on('/outbox', once(losingReplies));
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  await must(phone.client.work.changeStatus(task.id, 'start'));
  await pass(minuteMs);

  const [first, second] = phone.sentTo('/outbox').map(entriesIn);
  expect(second).toEqual(first);
  expect((await erp.task(task.id)).statusChanges).toHaveLength(1);
  expect(await alertsOf(gateway, task.id)).toEqual([
    { recipient: managementNumber },
    { recipient: team.client.whatsappNumber },
  ]);
  expect(phone.unsent()).toBe(0);
  expect(phone.client.refused.get()).toEqual([]);
});

test('an entry with an unknown checklist key is refused with its reason, and the next task’s check-in arrives', async () => {
  const { erp, team, task, lift, phone, pass } = await setUp();
  const other = await team.addTask();
  await phone.sync();
  await must(phone.client.work.answer(task.id, lift, 'alarm', true));
  await must(phone.client.work.checkIn(other.id, onSite, phone.nowMs()));
  const items = [{ key: 'doors', kind: 'bool', required: true, label: { en: 'Doors close' } }];
  await erp.save('checklist-templates', { id: 'doors-only', version: 1, items });
  await erp.save('tasks', { ...task, checklistTemplateId: 'doors-only' });
  await pass(minuteMs);

  expect(phone.client.refused.get()).toMatchObject([
    { entry: { entity: 'answer' }, failure: { reason: 'unknown_item' }, clientName: team.client.name },
  ]);
  expect(phone.client.task(task.id).get()?.sync).toBe('refused');
  expect((await erp.task(other.id)).visits).toHaveLength(1);
  expect(phone.unsent()).toBe(0);
});

test('2,000 entries and a photo pass a proxy that refuses bodies over 64 kB, in order', async () => {
  const { erp, task, phone, pass } = await setUp();
  phone.link = offline;
  // Random text, because gzip would otherwise bring a full batch under the limit.
  const codes = Array.from({ length: 2000 }, () => randomBytes(600).toString('base64'));
  for (const code of codes) await must(phone.client.work.scan(task.id, code));
  const picture = await photoOf(300_000);
  await must(phone.capture(task.id, 'before', picture));
  phone.link = proxyLimit(64_000);
  await pass(minuteMs);

  for (const path of ['/outbox', '/media'])
    expect(phone.sentTo(path)[0]?.body?.length).toBeGreaterThan(64_000);
  const file = await erp.task(task.id);
  expect(file.scans.map((scan) => scan.rawCode)).toEqual(codes);
  expect(file.media[0]?.sha256).toBe(hash('sha256', picture));
  expect(phone.unsent()).toBe(0);
});

test('after one 503 the batch goes again 5 s later, with nobody touching the phone', async () => {
  const { erp, task, phone, pass } = await setUp();
  phone.link = once(refusing('unavailable'));
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  await pass(minuteMs);

  const [first, second] = phone.sentTo('/outbox');
  expect(second!.atMs - first!.atMs).toBe(5000);
  expect((await erp.task(task.id)).visits).toHaveLength(1);
});

test('work is sent although the network is said to be offline', async () => {
  const { erp, task, phone, pass } = await setUp();
  phone.client.signals.network({ connected: false, wifi: false });
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  await pass(5000);

  expect((await erp.task(task.id)).visits).toHaveLength(1);
  expect(phone.client.sync.get().state).toBe('idle');
});

test.each([
  ['before its headers', hanging],
  ['in its body', stalling],
])('a request that hangs %s while the network is said to be online times out', async (_where, link) => {
  const { erp, task, phone, pass } = await setUp();
  phone.client.signals.network({ connected: true, wifi: true });
  await pass(1000);
  phone.link = once(link);
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  await pass(32_000);
  expect(phone.client.sync.get()).toMatchObject({ state: 'offline', unsentEntries: 1 });

  await pass(5000);
  expect((await erp.task(task.id)).visits).toHaveLength(1);
  expect(phone.client.sync.get()).toMatchObject({ state: 'idle', unsentEntries: 0 });
});

test('7.5 changed to 8 while 7.5 is being sent never shows as 7.5 again, and both sides end at 8', async () => {
  const { erp, task, lift, phone, pass, sleep } = await setUp();
  const shown: unknown[] = [];
  phone.client.task(task.id).subscribe(() => shown.push(phone.file(task.id).answers[0]?.value));
  phone.link = (_sent, forward) => forward().then((reply) => sleep(2000).then(() => reply));
  await must(phone.client.work.answer(task.id, lift, 'lining', 7.5));
  await pass(2000);
  expect((await erp.task(task.id)).answers).toMatchObject([{ value: 7.5 }]);
  await must(phone.client.work.answer(task.id, lift, 'lining', 8));
  await pass(minuteMs);

  expect(shown.filter((value, index) => index === 0 || value !== shown[index - 1])).toEqual([7.5, 8]);
  expect((await erp.task(task.id)).answers).toMatchObject([{ value: 8 }]);
  expect(phone.client.task(task.id).get()?.sync).toBe('sent');
});

test('after a restore to last night’s backup, phones send the day’s work and files again, and alert nobody twice', async () => {
  const { gateway, erp, team, task, phone, phoneOf, pass } = await setUp();
  const desk = await phoneOf(team.supervisor);
  const restore = await backUp(gateway);
  const todays = await team.addTask();
  await phone.sync();
  for (const each of [task, todays]) await phone.visit(each);
  await phone.sync();
  await desk.sync();
  await must(desk.client.work.changeStatus(task.id, 'approve'));
  await desk.sync();
  const before = await Promise.all([erp.task(task.id), erp.task(todays.id)]);
  expect(await alertsOf(gateway, task.id)).not.toEqual([]);

  await restore();
  await erp.save('tasks', [task, todays]);
  expect(await erp.task(task.id)).toMatchObject({ status: 'assigned', media: [] });
  // The approval comes back first, while what it rests on is still on the technician's phone.
  await desk.sync();
  await phone.sync();
  await pass(minuteMs);

  for (const { id, status, fingerprint, visits, scans, answers, media } of before) {
    expect(await erp.task(id)).toMatchObject({ status, fingerprint, visits, scans, answers, media });
    for (const item of media) expect(await gateway.context.volume.holds(item)).toBe(true);
    expect(await alertsOf(gateway, id)).toEqual([]);
  }
  expect([phone.unsent(), desk.unsent()]).toEqual([0, 0]);
  expect([...phone.client.refused.get(), ...desk.client.refused.get()]).toEqual([]);
});

test('an upload that is cut halfway is not served, and resumes where it stopped even after a kill', async () => {
  const { gateway, erp, task, phone, pass } = await setUp();
  const picture = await photoOf(3_000_000);
  let pieces = 0;
  phone.link = on('/media', async (sent, forward) => {
    if (++pieces === 1) return forward();
    if (pieces === 2) await forward({ ...sent, body: sent.body!.slice(0, 500_000) });
    return offline(sent, forward);
  });
  const id = await must(phone.capture(task.id, 'before', picture));
  await pass(2000);
  expect(phone.client.uploads.get().get(id)?.progress).toBeCloseTo(0.35);
  const { Authorization, 'X-Install-Id': installId } = phone.sent.at(-1)!.headers;
  const asPhone = gateway.as({ authorization: Authorization!, 'x-install-id': installId! });
  expect((await asPhone.get(`/media/${id}`)).status).toBe(404);

  phone.link = working;
  phone.sent.length = 0;
  await phone.restart();
  await pass(minuteMs);
  const offsets = phone.sentTo('/media').map(({ url }) => Number(url.searchParams.get('offset')));
  expect(offsets.slice(0, 2)).toEqual([0, 1024 * 1024 + 500_000]);
  expect((await erp.task(task.id)).media[0]?.sha256).toBe(hash('sha256', picture));
  expect(phone.client.uploads.get().get(id)).toEqual({ state: 'done', progress: 1, failure: null });
});

test('an empty file is refused at once, and one that is no picture shows as failed while the next is sent', async () => {
  const { task, phone, pass } = await setUp();
  expect(await phone.capture(task.id, 'before', new Uint8Array())).toEqual({
    ok: false,
    reason: 'file_empty',
  });
  const bad = await must(phone.capture(task.id, 'before', gzipSync('not a picture')));
  const good = await must(phone.capture(task.id, 'after', await photoOf()));
  await pass(30 * minuteMs);

  expect(phone.client.uploads.get().get(bad)).toMatchObject({ state: 'failed', failure: 'file_unreadable' });
  expect(phone.client.uploads.get().get(good)?.state).toBe('done');
  expect(phone.sentTo('/media')).toHaveLength(2);
  expect(phone.disk.mediaPaths()).toHaveLength(2);

  await must(phone.client.work.remove(task.id, 'media', bad));
  await pass(minuteMs);
  expect(phone.unsent()).toBe(0);
});

test('queued work arrives after the app’s folder has moved and its cache was emptied', async () => {
  const { erp, task, phone, pass } = await setUp();
  phone.link = offline;
  await phone.visit(task);
  phone.kill();
  phone.disk.moveAndEmptyCache();
  phone.link = working;
  await phone.restart();
  await pass(minuteMs);

  expect(await erp.task(task.id)).toMatchObject({
    status: 'awaiting_approval',
    media: [{ uploadState: 'done' }, { uploadState: 'done' }],
  });
});

test('a full phone says "not saved", shows nothing of it, and keeps its queue', async () => {
  const { erp, task, lift, phone, pass } = await setUp();
  phone.link = offline;
  await must(phone.client.work.answer(task.id, lift, 'lining', 7));
  await must(phone.capture(task.id, 'before', await photoOf()));
  const shown = phone.client.task(task.id).get();

  phone.disk.isFull = () => true;
  const notSaved = { ok: false, reason: 'not_saved' };
  expect(await phone.client.work.answer(task.id, lift, 'lining', 9)).toEqual(notSaved);
  expect(await phone.capture(task.id, 'after', await photoOf())).toEqual(notSaved);
  expect(phone.client.task(task.id).get()).toBe(shown);
  expect(phone.unsent()).toBe(3);

  phone.disk.isFull = () => false;
  phone.link = working;
  await pass(minuteMs);
  expect(await erp.task(task.id)).toMatchObject({
    answers: [{ value: 7 }],
    media: [{ uploadState: 'done' }],
  });
});

test('while the gateway’s disk is full the phone keeps its file, and sends it by itself later', async () => {
  const { gateway, erp, task, phone, pass } = await setUp();
  const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  const full = vi.spyOn(gateway.context.volume, 'openPartial').mockRejectedValue(noSpace);
  onTestFinished(() => full.mockRestore());
  const id = await must(phone.capture(task.id, 'before', await photoOf()));
  await pass(2000);
  expect(phone.client.uploads.get().get(id)).toMatchObject({ state: 'failed', failure: 'storage_full' });

  full.mockRestore();
  await pass(minuteMs);
  expect((await erp.task(task.id)).media).toMatchObject([{ uploadState: 'done' }]);
});

test('a visit during which the clock is set back a day can be finished, and is flagged', async () => {
  const { erp, task, phone, pass } = await setUp();
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  await pass(20 * minuteMs);
  phone.clockErrorMs = -dayMs;
  await must(phone.client.work.checkOut(task.id, onSite, phone.nowMs()));
  await pass(minuteMs);

  const [visit] = (await erp.task(task.id)).visits;
  expect(Date.parse(visit!.departAt!) - Date.parse(visit!.arriveAt)).toBe(1000);
  expect(visit!.flaggedClock).toBe(true);
});

test('whoever signs in after someone left unsent work sees none of it and sends none of it', async () => {
  const { erp, team, task, phone, pass } = await setUp();
  phone.link = offline;
  await phone.visit(task);
  const [item] = phone.file(task.id).media;
  await must(phone.client.signOut());
  phone.link = working;
  phone.sent.length = 0;
  await must(phone.signIn(team.colleague));
  await pass(30 * minuteMs);

  const { tasks, stubs, refused, uploads } = phone.client;
  expect([...tasks.get(), ...stubs.get(), ...refused.get(), ...uploads.get()]).toEqual([]);
  expect(phone.unsent()).toBe(0);
  expect(phone.client.mediaSource(item!)).toBeNull();
  expect([...phone.sentTo('/outbox'), ...phone.sentTo('/media')]).toEqual([]);

  await must(phone.client.signOut());
  await must(phone.signIn(team.technician));
  await pass(minuteMs);
  const sent = { by: team.technician.id, uploadState: 'done' };
  expect(await erp.task(task.id)).toMatchObject({ status: 'awaiting_approval', media: [sent, sent] });
});

test.each(['installId', 'token'])(
  'when the secure store throws for the %s at start, nothing is made anew and nothing is wiped',
  async (secret) => {
    const { task, phone } = await setUp();
    phone.link = offline;
    await phone.visit(task);
    const [vault, unsent, { get }] = [new Map(phone.vault), phone.unsent(), phone.secrets];

    phone.secrets.get = (name) => (name.startsWith(secret) ? Promise.reject(new Error('Locked')) : get(name));
    await expect(phone.restart()).rejects.toThrow('Locked');
    expect(phone.vault).toEqual(vault);

    phone.secrets.get = get;
    await phone.client.start();
    expect(phone.client.session.get().state).toBe('active');
    expect(phone.file(task.id).status).toBe('awaiting_approval');
    expect(phone.unsent()).toBe(unsent);
  },
);
