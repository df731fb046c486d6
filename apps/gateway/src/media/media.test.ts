import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { dayMs } from '../../../../test/support/clock';
import { createTeam } from '../../../../test/support/company';
import { entriesFor, photo, submitVisit } from '../../../../test/support/entries';
import { startGateway } from '../../../../test/support/gateway';
import { video } from '../../../../test/support/video';
import { tidy } from '../operations/housekeeping';

const gateway = await startGateway();
afterAll(() => gateway.stop());

const { MEDIA_DIR } = gateway.context.settings;
const team = await createTeam(gateway);
const technician = await gateway.signIn(team.technician.employeeCode);
const supervisor = await gateway.signIn(team.supervisor.employeeCode);

let task;
beforeEach(async () => {
  task = await team.addTask();
});

async function announce(bytes, more = {}) {
  const entry = entriesFor(task.id).media('before', bytes.length, more);
  await technician.save(entry);
  return entry.entityId;
}
const send = async (...piece) => (await technician.upload(...piece)).body;
const recordOf = async (id) => (await gateway.erp.task(task.id)).media.find((item) => item.id === id);

/** Sends the first `count` bytes and leaves the request open. */
async function beginUpload(id, bytes, count) {
  const headers = {
    ...technician.headers,
    'content-length': bytes.length,
    'content-type': 'application/octet-stream',
  };
  const upload = request(`${gateway.url}/media?id=${id}`, { method: 'POST', headers }).on(
    'error',
    () => undefined,
  );
  upload.write(bytes.subarray(0, count));
  await expect
    .poll(() => send(id, new Uint8Array(), bytes.length - 1), { timeout: 10_000 })
    .toEqual({ received: count, done: false });
  return upload;
}

test('a file arrives in pieces, is served only when whole, and never changes afterwards', async () => {
  const bytes = await photo(1600, 1200);
  const id = await announce(bytes);
  expect(await send(id, bytes.subarray(0, 100))).toEqual({ received: 100, done: false });
  expect(await send(id, bytes.subarray(200), 200)).toEqual({ received: 100, done: false });
  expect(await send(id, bytes)).toEqual({ received: 100, done: false });
  expect((await supervisor.get(`/media/${id}`)).status).toBe(404);

  expect(await send(id, bytes.subarray(100), 100)).toEqual({ received: bytes.length, done: true });
  expect(await send(id, await photo())).toEqual({ received: bytes.length, done: true });
  expect(await recordOf(id)).toMatchObject({
    uploadState: 'done',
    sha256: hash('sha256', bytes),
    reused: false,
  });
  expect((await supervisor.get(`/media/${id}`)).bytes).toEqual(bytes);
  expect(await supervisor.get(`/media/${id}`, { range: 'bytes=5-9' })).toMatchObject({
    status: 206,
    bytes: bytes.subarray(5, 10),
  });
  expect((await supervisor.get(`/media/${id}`, { range: 'bytes=99999999-' })).status).toBe(416);
  expect(await sharp((await supervisor.get(`/media/${id}?size=thumbnail`)).bytes).metadata()).toMatchObject({
    width: 480,
  });
});

test('an upload that is cut resumes from what arrived', async () => {
  const bytes = await photo();
  const id = await announce(bytes);
  (await beginUpload(id, bytes, 200)).destroy();
  expect((await send(id, bytes.subarray(200), 200)).done).toBe(true);
});

test('a request left open cannot alter a finished file', async () => {
  const bytes = await photo();
  const id = await announce(bytes);
  const lingering = await beginUpload(id, bytes, 200);
  await send(id, bytes.subarray(200), 200);
  await new Promise((resolve) => lingering.end(Buffer.alloc(bytes.length - 200)).on('response', resolve));
  expect((await supervisor.get(`/media/${id}`)).bytes).toEqual(bytes);
});

test('the same file sent several times at once is stored whole', async () => {
  const bytes = await photo(1600, 1200);
  const id = await announce(bytes);
  const replies = await Promise.all(Array.from({ length: 6 }, () => technician.upload(id, bytes)));
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(200));
  expect((await supervisor.get(`/media/${id}`)).bytes).toEqual(bytes);
});

test.each([
  ['text as a photo', 'photo', async () => Buffer.from('not a picture'), 'file_unreadable'],
  [
    'a drawing as a photo',
    'photo',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'file_unreadable',
  ],
  ['half a photo', 'photo', async () => (await photo(1600, 1200)).subarray(0, 5000), 'file_unreadable'],
  ['a photo as a video', 'video', photo, 'file_unreadable'],
  ['half a video', 'video', async () => video(5, 4000).subarray(0, 2000), 'file_unreadable'],
  ['a video of 62 s', 'video', async () => video(62), 'video_too_long'],
])('%s is refused, and the count returns to 0', async (_, kind, create, reason) => {
  const bytes = await create();
  const id = await announce(bytes, { kind });
  expect(await technician.upload(id, bytes)).toMatchObject({ status: 422, body: { reason } });
  expect(await send(id, new Uint8Array())).toEqual({ received: 0, done: false });
});

test('a video of 61 s is stored under the key that the contract names', async () => {
  task = await team.addTask({ id: 'T-1042' });
  const bytes = video(61);
  const id = await announce(bytes, { kind: 'video' });
  await send(id, bytes);
  expect(await readFile(join(MEDIA_DIR, `tasks/T-1042/before/${id}.mp4`))).toEqual(bytes);
  expect((await supervisor.get(`/media/${id}`)).headers.get('content-type')).toBe('video/mp4');
});

test.each(['..', '../../etc', 'مهمة ١', '%2e%2e', 'x'.repeat(200)])(
  'the task id %s stays one safe folder name',
  async (taskId) => {
    task = await team.addTask({ id: taskId });
    const bytes = await photo();
    const id = await announce(bytes);
    await send(id, bytes);
    const [{ remoteKey }] = await gateway.query(`select remote_key from media where id = '${id}'`);
    expect(remoteKey).toMatch(new RegExp(`^tasks/\\w{1,40}~[0-9a-f]{24}/before/${id}\\.jpg$`));
    expect((await supervisor.get(`/media/${id}`)).bytes).toEqual(bytes);
  },
);

test('more bytes than the record names are refused, and none of them is kept', async () => {
  const id = await announce(Buffer.alloc(100_000));
  expect((await technician.upload(id, Buffer.alloc(3_000_000))).status).toBe(413);
  expect(await send(id, new Uint8Array())).toEqual({ received: 0, done: false });
});

test('a full volume is told apart from a bad file, and the upload finishes once there is room', async () => {
  const bytes = await photo();
  const id = await announce(bytes);
  vi.spyOn(gateway.context.volume, 'place').mockRejectedValueOnce(
    Object.assign(new Error('full'), { code: 'ENOSPC' }),
  );
  expect(await technician.upload(id, bytes)).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  expect((await recordOf(id)).uploadState).toBe('queued');
  expect((await send(id, bytes)).done).toBe(true);
});

test('a photo already used in another task is marked', async () => {
  const bytes = await photo();
  await send(await announce(bytes), bytes);
  task = await team.addTask();
  const id = await announce(bytes);
  await send(id, bytes);
  expect((await recordOf(id)).reused).toBe(true);
});

test('a file that comes after approval is kept, marked late, and leaves the fingerprint alone', async () => {
  const bytes = await photo();
  const id = await announce(bytes);
  await supervisor.save(
    (await submitVisit(gateway, technician, task)).entries.approve({ withoutMissingFiles: true }),
  );
  const { fingerprint } = await gateway.erp.task(task.id);
  await send(id, bytes);
  expect(await recordOf(id)).toMatchObject({ uploadState: 'done', fileLate: true });
  expect((await gateway.erp.task(task.id)).fingerprint).toBe(fingerprint);
});

test('deleting an item removes its file', async () => {
  const bytes = await photo();
  const id = await announce(bytes);
  await send(id, bytes);
  const { remoteKey } = await recordOf(id);
  await technician.save(entriesFor(task.id).remove('media', id));
  await expect(readFile(join(MEDIA_DIR, remoteKey))).rejects.toThrow('ENOENT');
});

test('an unfinished upload is kept for 30 days', async () => {
  const id = await announce(Buffer.alloc(100));
  await send(id, Buffer.alloc(10));
  const waitingAfter = async (days) => {
    await tidy({ ...gateway.context, clock: { nowMs: () => Date.now() + days * dayMs } });
    return readdir(join(MEDIA_DIR, 'incoming'));
  };
  expect(await waitingAfter(29)).toContain(id);
  expect(await waitingAfter(31)).toEqual([]);
});
