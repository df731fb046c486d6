import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTeam, template } from '../../../../test/support/company';
import { entriesFor, submitVisit } from '../../../../test/support/entries';
import { startGateway } from '../../../../test/support/gateway';
import { beginNewEpoch } from './epoch';

// A sent alert renews its task, at a moment that no test here chooses.
const gateway = await startGateway({ sendsInBackground: false });
afterAll(() => gateway.stop());

const team = await createTeam(gateway);
const technician = await gateway.signIn(team.technician.employeeCode);
const supervisor = await gateway.signIn(team.supervisor.employeeCode);
const lift = team.liftA.id;

let task, make;
beforeEach(async () => {
  task = await team.addTask();
  make = entriesFor(task.id);
});

const verdicts = (results) =>
  results.map((result) => (result.ok ? 'ok' : `${result.status} ${result.reason}`));
const file = () => gateway.erp.task(task.id);

test('a malformed entry is refused alone', async () => {
  const scan = make.scan('code');
  const results = await technician.push(
    null,
    7,
    { id: 'x' },
    { ...scan, id: randomUUID(), v: 2 },
    make.checkIn({ arriveLat: 91 }),
    scan,
  );
  expect(verdicts(results)).toEqual([...Array(5).fill('422 invalid'), 'ok']);
  expect(results[4].message).toContain('payload.arriveLat');
  expect(await file()).toMatchObject({ visits: [], scans: [{ id: scan.entityId }] });
});

test('a batch sent many times at once takes effect once, and is recorded once', async () => {
  const batch = [make.checkIn(), make.start(), make.answer(lift, 'lining', 7.5)];
  const replies = await Promise.all(Array.from({ length: 5 }, () => technician.push(...batch, batch[1])));
  expect(new Set(replies.flatMap(verdicts))).toEqual(new Set(['ok']));
  expect(await file()).toMatchObject({
    version: 2,
    statusChanges: [{ to: 'in_progress', by: team.technician.id }],
  });
  expect(
    await gateway.query(`select from outbox_entries where entry #>> '{payload,taskId}' = '${task.id}'`),
  ).toHaveLength(3);
});

test('a repeated entry gets its recorded verdict, and undoes nothing that came after it', async () => {
  const [early, first] = [make.start(), make.answer(lift, 'lining', 7.5)];
  await technician.push(early, first, make.checkIn(), make.answer(lift, 'lining', 8));
  expect(verdicts(await technician.push(early, first))).toEqual(['422 check_in_required', 'ok']);
  expect(await file()).toMatchObject({ status: 'assigned', answers: [{ value: 8 }] });
});

test('a refused submission lists what is missing', async () => {
  const [, , refusal] = await technician.push(make.checkIn(), make.start(), make.submit());
  expect(refusal).toMatchObject({
    status: 422,
    code: 'invalid',
    missing: expect.arrayContaining([{ kind: 'media', phase: 'after' }]),
  });
});

test('of an approval and a return that race, one wins', async () => {
  const { entries } = await submitVisit(gateway, technician, task);
  const approval = entries.approve();
  const replies = await Promise.all([
    supervisor.push(approval),
    supervisor.push(entries.sendBack({ after: approval.payload.after })),
  ]);
  expect(replies.flatMap(verdicts).sort()).toEqual(['409 version_conflict', 'ok']);
});

test('the gateway works out authors, flags, skew and scan results itself', async () => {
  const other = await createTeam(gateway);
  const entries = [
    make.checkIn({ arriveLat: 24.7181, flaggedOffsite: false, distanceFromSiteM: 0, by: team.colleague.id }),
    make.entry('scan', {
      rawCode: other.liftA.qrCode,
      scannedAt: gateway.now(),
      result: 'match',
      elevatorId: lift,
    }),
  ];
  await technician.post('/outbox', { sentAt: new Date(Date.now() - 3_600_000).toISOString(), entries });
  expect(await file()).toMatchObject({
    visits: [{ by: team.technician.id, distanceFromSiteM: 500.4, flaggedOffsite: true, flaggedClock: true }],
    scans: [{ result: 'mismatch', elevatorId: null }],
  });
});

test('text comes back as it was typed, and what PostgreSQL cannot hold is marked', async () => {
  const text = `'); drop table tasks; -- <b>"\\u0000"</b> 🛗 مصعد ലിഫ്റ്റ്\n`;
  await technician.save(
    make.record('workNote', { text: `${text}\0\uD83D` }),
    make.answer(lift, 'remarks', '7.5'),
  );
  expect(await file()).toMatchObject({
    workNotes: [{ text: `${text}\uFFFD\uFFFD` }],
    answers: [{ value: '7.5' }],
  });
});

test('a row that is written, deleted and written again in one batch ends as it was last written', async () => {
  const part = make.record('part', { name: 'Shoe', quantity: 1 });
  const clear = make.remove('answer', '', { elevatorId: lift, itemKey: 'lining' });
  await technician.save(
    part,
    make.answer(lift, 'lining', 1),
    clear,
    make.answer(lift, 'lining', 2),
    make.remove('part', part.entityId),
  );
  expect(await file()).toMatchObject({
    parts: [],
    answers: [{ value: 2 }],
    findings: [{ answer: { value: 2 } }],
  });
});

test('a media id cannot be used in a second task', async () => {
  const first = make.media('before', 10);
  const second = { ...entriesFor((await team.addTask()).id).media('before', 10), entityId: first.entityId };
  expect(verdicts(await technician.push(first, second))).toEqual(['ok', '422 id_taken']);
  expect(verdicts(await technician.push({ ...second, id: randomUUID() }))).toEqual(['422 id_taken']);
});

test('work done offline under one template version is accepted after the ERP has pushed the next', async () => {
  const id = randomUUID();
  await gateway.erp.save('checklist-templates', { ...template, id });
  task = await team.addTask({ checklistTemplateId: id });
  await gateway.erp.save('checklist-templates', {
    id,
    version: 3,
    items: [{ ...template.items[0], key: 'new' }],
  });
  expect((await file()).templateVersion).toBe(3);
  await submitVisit(gateway, technician, task);
  expect(await file()).toMatchObject({ status: 'awaiting_approval', templateVersion: 2 });
});

test('late evidence is stored beside the report, and a return takes it in', async () => {
  const { entries } = await submitVisit(gateway, technician, task);
  await technician.save(make.answer(lift, 'lining', 3));
  const linings = async () => (await file()).answers.filter(({ itemKey }) => itemKey === 'lining');
  expect(await linings()).toMatchObject([
    { value: 7.5, late: false },
    { value: 3, late: true },
  ]);
  await supervisor.save(entries.sendBack());
  expect(await linings()).toMatchObject([{ value: 3, late: false }]);
  expect(await file()).toMatchObject({ frozen: null, findings: [{ late: false }] });
});

test.each(['task_id', 'elevator_id', 'by'])(
  'the database refuses an answer whose %s names nothing',
  async (column) => {
    await technician.save(make.checkIn(), make.answer(lift, 'lining', 7.5));
    const own = `task_id = '${task.id}'`;
    const columns = 'task_id, elevator_id, by, late, value, answered_at';
    for (const write of [
      `insert into answers (item_key, ${columns}) select 'other', ${columns.replace(column, "'nothing'")} from answers where ${own}`,
      `update answers set ${column} = 'nothing' where ${own}`,
    ])
      await expect(gateway.query(write)).rejects.toThrow('foreign key');
  },
);

test('a gzipped batch is taken', async () => {
  const body = gzipSync(JSON.stringify({ sentAt: gateway.now(), entries: [make.checkIn()] }));
  const reply = await technician.post('/outbox', body, {
    'content-type': 'application/json',
    'content-encoding': 'gzip',
  });
  expect(verdicts(reply.body.results)).toEqual(['ok']);
});

test('after a restore nothing is taken under the old epoch, and a resent entry is judged afresh each time', async () => {
  const { epoch: old } = await technician.sync();
  const epoch = await gateway.context.database.run((db) => beginNewEpoch(db, new Date()));
  const [arrival, start] = [make.checkIn(), make.start()].map((entry) => ({ ...entry, resent: true }));
  expect(
    (await technician.post('/outbox', { sentAt: gateway.now(), epoch: old, entries: [arrival] })).body,
  ).toEqual({ results: [], epoch });
  expect(verdicts(await technician.push(start))).toEqual(['409 check_in_required']);
  expect(verdicts(await technician.push(arrival, start))).toEqual(['ok', 'ok']);
});
