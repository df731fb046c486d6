import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createFakeClock, dayMs, hourMs } from '../../../../test/support/clock';
import { createTeam, template } from '../../../../test/support/company';
import { entriesFor, submitVisit } from '../../../../test/support/entries';
import { startGateway } from '../../../../test/support/gateway';
import { tidy } from '../operations/housekeeping';
import { beginNewEpoch } from './epoch';
import { readParcels } from './parcels';

const clock = createFakeClock();
const gateway = await startGateway({ clock });
afterAll(() => gateway.stop());

let team, technician, supervisor;
async function signIn() {
  technician = await gateway.signIn(team.technician.employeeCode, team.technician.id);
  supervisor = await gateway.signIn(team.supervisor.employeeCode, team.supervisor.id);
}
beforeEach(async () => {
  team = await createTeam(gateway);
  await signIn();
});

const fromNow = (ms: number) => new Date(clock.nowMs() + ms).toISOString();
const notesOn = async (phone) => (await phone.sync()).tasks.map((task) => task.notes).sort();

test('a first pull brings everything, the next nothing, and a change only its task', async () => {
  const [task] = [
    await team.addTask(),
    await team.addTask(),
    await team.addTask({ assigneeId: team.colleague.id }),
  ];
  const first = await technician.sync();
  expect(first).toMatchObject({
    reset: true,
    more: false,
    templates: [template],
    profile: { employee: technician.employee },
  });
  expect([first.tasks.length, first.notifications.length]).toEqual([2, 2]);
  expect(await technician.sync(first.cursor)).toMatchObject({
    cursor: first.cursor,
    reset: false,
    tasks: [],
  });

  await technician.save(entriesFor(task.id, gateway.now).checkIn());
  const next = await technician.sync(first.cursor);
  expect(next).toMatchObject({ reset: false, tasks: [{ id: task.id, version: 2 }], templates: [] });
  expect(next.profile).toBeUndefined();
  expect(await technician.sync(first.cursor)).toEqual(next);
  expect((await technician.sync('unknown')).reset).toBe(true);
});

test("the scope ends with the company's day, and a task enters it without being written", async () => {
  // It is 09:00, so the day ends in 15 h.
  await team.addTask({ notes: 'overdue', scheduledAt: fromNow(-90 * dayMs) });
  await team.addTask({ notes: 'tomorrow', scheduledAt: fromNow(dayMs + 15 * hourMs - 1) });
  await team.addTask({ notes: 'day 7', scheduledAt: fromNow(7 * dayMs + 15 * hourMs - 1) });
  await team.addTask({ notes: 'day 8', scheduledAt: fromNow(7 * dayMs + 15 * hourMs) });
  await submitVisit(
    gateway,
    technician,
    await team.addTask({ notes: 'early', scheduledAt: fromNow(5 * dayMs) }),
  );
  expect(await notesOn(technician)).toEqual(['day 7', 'early', 'overdue', 'tomorrow']);
  expect(await notesOn(supervisor)).toEqual(['early', 'overdue', 'tomorrow']);

  const { cursor } = await technician.sync();
  clock.advance(dayMs);
  await signIn();
  expect((await technician.sync(cursor)).tasks).toMatchObject([{ notes: 'day 8' }]);
});

test('a completed task leaves the supervisor after 2 days and the technician after 14, and is then read online', async () => {
  const task = await team.addTask({ notes: 'done' });
  await supervisor.save((await submitVisit(gateway, technician, task)).entries.approve());
  clock.advance(3 * dayMs);
  await signIn();
  expect([await notesOn(technician), await notesOn(supervisor)]).toEqual([['done'], []]);
  const { cursor } = await technician.sync();
  clock.advance(12 * dayMs);
  await signIn();
  expect((await technician.sync(cursor)).removed).toEqual([{ id: task.id, reason: 'out_of_scope' }]);

  const search = async (q) =>
    (await supervisor.get(`/tasks?q=${encodeURIComponent(q)}`)).body.tasks.map(({ id }) => id);
  expect([await search('TARIQ olaya'), await search(task.id), await search('%')]).toEqual([
    [task.id],
    [task.id],
    [],
  ]);
  expect((await supervisor.get(`/tasks/${encodeURIComponent(task.id)}`)).body).toMatchObject({
    task: { notes: 'done' },
    templates: [template],
  });
});

test('a task that is postponed in the middle of a visit stays on the phone', async () => {
  const task = await team.addTask({ notes: 'begun' });
  const make = entriesFor(task.id, gateway.now);
  await technician.save(make.checkIn(), make.start());
  await gateway.erp.save('tasks', { ...task, scheduledAt: fromNow(14 * dayMs) });
  expect(await notesOn(technician)).toEqual(['begun']);
});

test("an elevator's history is in the order of the visits, however late one is submitted", async () => {
  const [older, newer] = [await team.addTask(), await team.addTask()];
  const { entries } = await submitVisit(gateway, technician, older);
  await supervisor.save(entries.sendBack());
  clock.advance(hourMs);
  await submitVisit(gateway, technician, newer);
  await technician.save(entries.submit());
  const [{ visits }] = (await gateway.erp.task((await team.addTask()).id)).history;
  expect(visits.map(({ taskId }) => taskId)).toEqual([newer.id, older.id]);
});

test('a task that is taken away says why', async () => {
  const [moved, cancelled] = [await team.addTask(), await team.addTask()];
  const { cursor } = await technician.sync();
  await gateway.erp.save('tasks', [
    { ...moved, assigneeId: team.colleague.id },
    { ...cancelled, cancelled: true },
  ]);
  const { removed } = await technician.sync(cursor);
  expect(Object.fromEntries(removed.map(({ id, reason }) => [id, reason]))).toEqual({
    [moved.id]: 'reassigned',
    [cancelled.id]: 'cancelled',
  });
});

test('a large scope comes in pages, each task once', async () => {
  const task = await team.addTask();
  await gateway.erp.save(
    'tasks',
    Array.from({ length: 249 }, (_, n) => ({ ...task, id: `${task.id}/${n}` })),
  );
  const pages = [await technician.sync()];
  while (pages.at(-1).more) pages.push(await technician.sync(pages.at(-1).cursor));
  expect(pages.map((page) => [page.tasks.length, page.reset])).toEqual([
    [100, true],
    [100, false],
    [50, false],
  ]);
  expect(new Set(pages.flatMap((page) => page.tasks.map(({ id }) => id))).size).toBe(250);
});

test('a phone that pulls among overlapping writers ends with every row', async () => {
  const tasks = await Promise.all(Array.from({ length: 16 }, () => team.addTask()));
  const held = new Map();
  let cursor = '';
  async function pull() {
    const page = await supervisor.sync(cursor);
    for (const task of page.tasks) held.set(task.id, task.scans.length);
    cursor = page.cursor;
  }
  let writing = true;
  const writers = Promise.all(
    tasks.map(async ({ id }) => {
      for (let n = 0; n < 5; n++) await technician.save(entriesFor(id, gateway.now).scan('code'));
    }),
  ).finally(() => (writing = false));
  while (writing) await pull();
  await writers;
  await pull();
  expect([...held.values()]).toEqual(Array(16).fill(5));
});

test("another technician's visit and finding reach a task's history, and a repair closes the finding", async () => {
  const colleague = await gateway.signIn(team.colleague.employeeCode);
  const [mine, theirs] = [await team.addTask(), await team.addTask({ assigneeId: team.colleague.id })];
  const { cursor } = await technician.sync();
  const { entries } = await submitVisit(gateway, colleague, theirs, (make) => [
    make.answer(team.liftA.id, 'lining', 3),
  ]);
  const [history] = (await technician.sync(cursor)).tasks[0].history;
  expect(history).toMatchObject({
    visits: [{ technicianName: 'Unni Nair', readings: [{ value: 3 }] }],
    openFindings: [{ taskId: theirs.id }],
  });

  await technician.save(
    entriesFor(mine.id, gateway.now).record('repair', { findingId: history.openFindings[0].id }),
  );
  await supervisor.save(entries.sendBack());
  expect((await gateway.erp.task((await team.addTask()).id)).history).toMatchObject([
    { visits: [], openFindings: [] },
  ]);
  expect((await colleague.sync()).notifications).toMatchObject([
    { kind: 'task_returned', taskId: theirs.id },
  ]);
});

test('polls that arrive together are each answered for their own caller, and write nothing', async () => {
  await team.addTask();
  const phones = [technician, supervisor, await gateway.signIn(team.colleague.employeeCode)];
  const cursors = await Promise.all(phones.map(async (phone) => (await phone.sync()).cursor));
  const written = () => gateway.query('select max(seq) from sync_cursors');
  const before = await written();
  const callers = [...phones, gateway.as({ ...technician.headers, 'x-install-id': 'another' })];
  const replies = await Promise.all(
    Array.from({ length: 40 }, (_, n) => callers[n % 4].get(`/sync?since=${cursors[n % 4]}`)),
  );
  expect(replies.map(({ body }) => body.cursor ?? body.code)).toEqual(
    Array(10)
      .fill([...cursors, 'session_expired'])
      .flat(),
  );
  expect(await written()).toEqual(before);
});

test("someone who is no longer a supervisor loses the team's tasks at the next poll", async () => {
  const task = await team.addTask();
  const { cursor } = await supervisor.sync();
  const successor = (await createTeam(gateway)).supervisor.id;
  await gateway.erp.save(
    'employees',
    [team.supervisor, team.technician, team.colleague].map((each) => ({
      ...each,
      role: 'technician',
      supervisorId: successor,
    })),
  );
  expect((await supervisor.sync(cursor)).removed).toMatchObject([{ id: task.id }]);
});

/** The transaction that packed a task's parcel, once one has. */
const packingOf = ({ id }) =>
  vi.waitUntil(
    async () => (await gateway.query(`select xmin::text from parcels where task_id = '${id}'`))[0],
    30_000,
  );

test('a file is assembled once for each revision, and only its assignee gets its notification', async () => {
  const task = await team.addTask();
  const pushed = await packingOf(task);
  const [own, teams] = [await technician.sync(), await supervisor.sync()];
  expect([own.tasks, teams.tasks]).toEqual(Array(2).fill([await gateway.erp.task(task.id)]));
  expect([own.notifications.length, teams.notifications.length]).toEqual([1, 0]);
  expect(await packingOf(task)).toEqual(pushed);

  await gateway.erp.save('clients', { ...team.client, address: 'Moved' });
  expect((await technician.sync()).tasks).toMatchObject([{ client: { address: 'Moved' } }]);
});

test.each([
  ['is of another release', () => gateway.query(`update parcels set format = 'other', file = '{}'`)],
  [
    'has been tidied away',
    async () => {
      await tidy({ ...gateway.context, clock: { nowMs: () => clock.nowMs() + 15 * dayMs } });
      expect(await gateway.query('select from parcels')).toEqual([]);
    },
  ],
])('a kept file that %s is assembled again', async (_, spoil) => {
  const task = await team.addTask();
  await packingOf(task);
  await spoil();
  expect((await technician.sync()).tasks).toEqual([await gateway.erp.task(task.id)]);
});

test('a task that goes to someone else in the middle of a pull is not sent', async () => {
  const [kept, taken] = [await team.addTask(), await team.addTask({ assigneeId: team.colleague.id })];
  const outdated = new Map([kept, taken].map(({ id }) => [id, '0']));
  const parcels = await gateway.context.database.run((db) =>
    readParcels(db, technician.employee, outdated, new Date()),
  );
  expect(parcels.map(({ label }) => label.taskId)).toEqual([kept.id]);
});

test('a chosen language comes back in the profile', async () => {
  const { cursor } = await technician.sync();
  await technician.post('/me/language', { language: 'ml' });
  expect((await technician.sync(cursor)).profile.employee.language).toBe('ml');
});

test('a new epoch resets every phone', async () => {
  const { cursor } = await technician.sync();
  const epoch = await gateway.context.database.run((db) => beginNewEpoch(db, new Date(clock.nowMs())));
  expect(await technician.sync(cursor)).toMatchObject({ reset: true, epoch });
});

test("someone whose supervisor has left is in every supervisor's team", async () => {
  const other = await createTeam(gateway);
  const task = await other.addTask({ notes: 'orphan' });
  expect(await notesOn(supervisor)).toEqual([]);
  await gateway.erp.save('employees', { ...other.supervisor, active: false });
  expect(await notesOn(supervisor)).toEqual(['orphan']);
  await gateway.erp.save('tasks', { ...task, cancelled: true });
});
