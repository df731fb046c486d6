import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTeam } from '../../../../../test/support/company';
import { entriesFor, photo, submitVisit } from '../../../../../test/support/entries';
import { startGateway, type TestGateway } from '../../../../../test/support/gateway';
import { writeTogether } from '../../db/statements';
import { beginNewEpoch } from '../../sync/epoch';
import { feedPageSchema, type FeedEvent } from './event';
import { lateFileWrites } from './writes';

let gateway: TestGateway;
beforeAll(async () => {
  gateway = await startGateway();
});
afterAll(() => gateway.stop());

async function pageAfter(after: string) {
  const { body } = await gateway.erp.get(`/erp/events?after=${after}`);
  const page = feedPageSchema.parse(body);
  expect(body).toEqual(page);
  return page;
}

/** Gives, at each call, what has happened since the last. */
async function follow() {
  let after = '';
  async function read(): Promise<FeedEvent[]> {
    const { events, next } = await pageAfter(after);
    after = next;
    return events.length === 0 ? [] : [...events, ...(await read())];
  }
  await read();
  return { read, kinds: async () => (await read()).map(({ kind }) => kind), cursor: () => after };
}

async function onSite(overrides = {}) {
  const team = await createTeam(gateway);
  const task = await team.addTask(overrides);
  const entries = entriesFor(task.id);
  const part = (quantity: number) => entries.record('part', { name: 'Roller', quantity });
  return { ...team, task, entries, part, phone: await gateway.signIn(team.technician.employeeCode) };
}

it('tells a visit from check-in to approval, with what came late', async () => {
  const { task, phone, supervisor, liftA, part } = await onSite();
  const desk = await gateway.signIn(supervisor.employeeCode);
  const feed = await follow();
  const bytes = await photo();
  const slow = entriesFor(task.id).media('after', bytes.length);
  const { entries } = await submitVisit(gateway, phone, task, ({ record }) => [
    slow,
    part(2),
    record('signature', { name: 'Huda', strokes: [[1, 1, 9, 9]] }),
  ]);
  expect(await feed.read()).toMatchObject([
    { kind: 'checked_in', taskId: task.id, record: { by: phone.employee.id, flaggedOffsite: false } },
    { kind: 'status_changed', from: 'assigned', to: 'in_progress' },
    { kind: 'part_added', record: { name: 'Roller', quantity: 2, late: false } },
    { kind: 'signature_added', record: { name: 'Huda' } },
    { kind: 'checked_out' },
    { kind: 'status_changed', to: 'awaiting_approval', fingerprint: null },
  ]);

  await phone.save(
    entries.record('workNote', { text: 'Oiled' }),
    entries.answer(liftA.id, 'lining', 2),
    part(1),
  );
  expect(await feed.read()).toMatchObject([
    { kind: 'late_evidence', collection: 'workNotes', record: { text: 'Oiled' } },
    { kind: 'late_evidence', collection: 'answers', record: { value: 2 } },
    { kind: 'finding_raised', record: { late: true } },
    { kind: 'part_added', record: { late: true } },
  ]);

  await desk.save(entries.sendBack());
  await phone.save(entries.submit());
  await desk.save(entries.approve({ withoutMissingFiles: true }));
  await phone.upload(slow.entityId, bytes);
  const { fingerprint } = await gateway.erp.task(task.id);
  expect(fingerprint).toHaveLength(64);
  expect(await feed.read()).toMatchObject([
    { to: 'in_progress', record: { note: 'Retake the photo' } },
    { to: 'awaiting_approval' },
    { to: 'completed', fingerprint, record: { by: supervisor.id } },
    { kind: 'late_file', record: { id: slow.entityId } },
  ]);
  expect((await gateway.erp.get(`/erp/media/${slow.entityId}`)).bytes).toEqual(bytes);
});

it('follows findings, holds and an emergency through every turn, each once', async () => {
  const { entries, phone, liftA, part } = await onSite({ visitType: 'emergency' });
  const { record, remove, answer } = entries;
  const feed = await follow();
  const finding = record('finding', { elevatorId: liftA.id, component: 'brake', severity: 'unsafe' });
  const repair = record('repair', { findingId: finding.entityId });
  const [roller, signature] = [part(1), record('signature', { name: 'Huda', strokes: [[1, 1]] })];
  const story = [
    [record('milestone', { kind: 'acknowledged' }), 'emergency_milestone'],
    [record('hold', { reason: 'site_locked' }), 'hold_placed'],
    [entries.checkOut(entries.checkIn()), 'checked_in', 'checked_out', 'hold_cleared'],
    [entries.scan(liftA.qrCode)],
    [answer(liftA.id, 'lining', 3), 'finding_raised'],
    [answer(liftA.id, 'lining', 2), 'finding_changed'],
    [answer(liftA.id, 'lining', 7), 'finding_withdrawn'],
    [finding, 'finding_raised'],
    [remove('finding', finding.entityId), 'finding_withdrawn'],
    [entries.entry('finding', finding.payload, finding.entityId), 'finding_raised'],
    [record('serviceState', { elevatorId: liftA.id, outOfService: true }), 'out_of_service'],
    [repair, 'finding_fixed'],
    [remove('repair', repair.entityId), 'finding_reopened'],
    [record('serviceState', { elevatorId: liftA.id, outOfService: false }), 'back_in_service'],
    [roller, 'part_added'],
    [remove('part', roller.entityId), 'part_removed'],
    [signature, 'signature_added'],
    [remove('signature', signature.entityId), 'signature_removed'],
  ];
  await phone.save(...story.map(([entry]) => entry));
  expect(await feed.kinds()).toEqual(story.flatMap(([, ...kinds]) => kinds));
  await phone.push(...story.map(([entry]) => entry), entries.submit());
  expect(await feed.kinds()).toEqual([]);
});

it('does not pass over an event that commits after a later one was read', async () => {
  const { task, phone, part } = await onSite();
  const feed = await follow();
  await gateway.context.database.transaction(async (db) => {
    await writeTogether(
      db,
      lateFileWrites({ taskId: task.id, id: 'slow', by: 'someone', sha256: null }, new Date()),
    );
    await phone.save(part(1));
    expect(await feed.kinds()).toEqual(['part_added']);
  });
  expect(await feed.kinds()).toEqual(['late_file']);
});

it("gives racing readers every event of racing writers, in one order that keeps each task's", async () => {
  const sites = await Promise.all([onSite(), onSite(), onSite(), onSite()]);
  const [late, ...readers] = await Promise.all([follow(), follow(), follow(), follow()]);
  const quantities = Array.from({ length: 260 }, (_, index) => index + 1);
  let writing = true;
  const written = Promise.all(
    sites.map(async ({ phone, part }) => {
      for (let at = 0; at < quantities.length; at += 13)
        await phone.save(...quantities.slice(at, at + 13).map(part));
    }),
  ).finally(() => (writing = false));
  const seen = await Promise.all(
    readers.map(async ({ read }) => {
      const events = [];
      while (writing) events.push(...(await read()));
      return [...events, ...(await read())];
    }),
  );
  await written;

  const all = await late.read();
  for (const events of seen) expect(events).toEqual(all);
  expect(all.map(({ id }) => id)).toEqual(all.map((_, place) => all[0]!.id + place));
  for (const { task } of sites) {
    expect(all.filter(({ taskId }) => taskId === task.id)).toMatchObject(
      quantities.map((quantity) => ({ record: { quantity } })),
    );
  }
});

it('carries a cursor from before a restore over it, and says so once', async () => {
  const { phone, part } = await onSite();
  const feed = await follow();
  const atBackup = await pageAfter(feed.cursor());
  await phone.save(part(1), part(2));
  await feed.read();

  await gateway.query(`delete from erp_events where id > ${atBackup.next}`);
  expect((await gateway.erp.get(`/erp/events?after=${feed.cursor()}`)).body.code).toBe('version_conflict');
  const epoch = await gateway.context.database.run((db) => beginNewEpoch(db, new Date()));
  const quiet = await pageAfter(feed.cursor());
  expect(quiet).toMatchObject({ restored: true, epoch, events: [] });

  await phone.save(part(3));
  const events = [{ record: { quantity: 3 } }];
  expect(await pageAfter(quiet.next)).toMatchObject({ restored: false, events });
  expect(await pageAfter(feed.cursor())).toMatchObject({ restored: true, events });
});

it('refuses a cursor that it could not have given', async () => {
  for (const after of ['-1', 'null', '1e3', '9'.repeat(30)])
    expect((await gateway.erp.get(`/erp/events?after=${after}`)).status).toBe(422);
});
