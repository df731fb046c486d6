import { gzipSync } from 'node:zlib';
import { limits } from '@emt/domain';
import { afterAll, expect, test } from 'vitest';
import { createTeam } from '../support/company';
import { entriesFor } from '../support/entries';
import { startGateway } from '../support/gateway';

const gateway = await startGateway({ variables: { REQUESTS_PER_MINUTE: '50' } });
afterAll(() => gateway.stop());

const team = await createTeam(gateway);
const phone = await gateway.signIn(team.technician.employeeCode);
const make = entriesFor((await team.addTask()).id);

const json = { 'content-type': 'application/json' };
const zipped = { ...json, 'content-encoding': 'gzip' };
const batch = (entries: string) => Buffer.from(`{"sentAt":"${gateway.now()}","entries":[${entries}]}`);

test.each([
  ['a body that unzips to over 4 MB', gzipSync(batch(' '.repeat(4 * 1024 * 1024))), zipped, '413 too_large'],
  ['201 entries', batch(Array(201).fill('{}').join()), json, '413 too_large'],
  ['100,000 levels of nesting', batch('['.repeat(100_000) + ']'.repeat(100_000)), json, '413 too_large'],
  ['a body that is cut short', batch('').subarray(0, 20), json, '422 invalid'],
  ['a body that is not the gzip it claims to be', batch(''), zipped, '422 invalid'],
  ['no body', Buffer.alloc(0), json, '422 invalid'],
])('%s is refused', async (_, body, headers, verdict) => {
  const reply = await phone.post('/outbox', body, headers);
  expect(`${reply.status} ${reply.body.code}`).toBe(verdict);
});

test('text and files are taken up to their limits, and refused past them', async () => {
  const note = (chars) => make.record('workNote', { text: 'ب'.repeat(chars) });
  const video = (sizeBytes) => make.media('before', sizeBytes, { kind: 'video' });
  expect(
    await phone.push(
      note(limits.noteChars),
      note(limits.noteChars + 1),
      video(limits.videoBytes),
      video(limits.videoBytes + 1),
    ),
  ).toMatchObject([
    { ok: true },
    { status: 422, message: expect.stringMatching(/payload\.text.*10000/) },
    { ok: true },
    { status: 413, reason: 'file_too_large' },
  ]);
});

test('a task takes 2,000 records of a kind, and no more', async () => {
  for (let sent = 0; sent < limits.recordsPerTask; sent += 200)
    await phone.save(...Array.from({ length: 200 }, () => make.scan('code')));
  expect(await phone.push(make.scan('code'), make.checkIn())).toMatchObject([
    { reason: 'too_many_records' },
    { ok: true },
  ]);
});

test("one session's flood is refused, and leaves others at its address alone", async () => {
  const flooder = await gateway.signIn(team.colleague.employeeCode);
  const replies = await Promise.all(Array.from({ length: 55 }, () => flooder.get('/sync')));
  const refused = replies.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(5);
  expect([refused[0].body.code, refused[0].headers.has('retry-after')]).toEqual(['throttled', true]);
  expect((await phone.get('/sync')).status).toBe(200);
});
