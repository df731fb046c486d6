import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createTeam } from '../../../../test/support/company';
import { entriesFor, submitVisit } from '../../../../test/support/entries';
import { startGateway } from '../../../../test/support/gateway';
import { batchOf } from './batch';
import { createPush } from './push';

const gateway = await startGateway({ sendsInBackground: false });
afterAll(() => gateway.stop());
const { database } = gateway.context;

const [team, otherTeam] = [await createTeam(gateway), await createTeam(gateway)];
const [technician, supervisor, stranger, otherSupervisor] = await Promise.all(
  [team.technician, team.supervisor, otherTeam.technician, otherTeam.supervisor].map(({ employeeCode }) =>
    gateway.signIn(employeeCode),
  ),
);

// Not over HTTP, so that batches sent in one tick are sure to share a transaction.
const push = createPush(gateway.context);
async function send({ employee }, ...entries) {
  const caller = { employee, deviceId: randomUUID(), restoredAt: null };
  const batch = batchOf(caller, { sentAt: gateway.now(), entries }, Date.now());
  return (await push(database.forRequest(), batch)).map((result) => (result.ok ? 'ok' : result.reason));
}

test('people who share a transaction keep their own rights and their own verdicts', async () => {
  const task = await team.addTask();
  const arrival = entriesFor(task.id).checkIn();
  const everyone = [stranger, supervisor, technician, otherSupervisor, technician];
  const sendAll = async () => (await Promise.all(everyone.map((phone) => send(phone, arrival)))).flat();

  const verdicts = ['not_found', 'not_assignee', 'ok', 'not_found', 'ok'];
  expect(await sendAll()).toEqual(verdicts);
  expect(await sendAll()).toEqual(verdicts);
  expect(await gateway.erp.task(task.id)).toMatchObject({ version: 2, visits: [{ by: team.technician.id }] });
  expect(
    await gateway.query(
      `select count(*)::int as verdicts, count(distinct xmin::text)::int as commits from outbox_entries where id = '${arrival.id}'`,
    ),
  ).toEqual([{ verdicts: 4, commits: 1 }]);
});

test('a report is sealed in the name of its approver, without the evidence that came along', async () => {
  const task = await team.addTask();
  const { entries } = await submitVisit(gateway, technician, task);
  const late = (value) => send(technician, entries.answer(team.liftA.id, 'lining', value));
  await Promise.all([late(5), send(supervisor, entries.approve()), late(6)]);

  const [{ content }] = await gateway.query(
    `select content from sealed_reports where task_id = '${task.id}'`,
  );
  const report = JSON.parse(content);
  expect(report.approval.supervisorName).toBe(team.supervisor.name);
  expect(report.elevators[0].checklist.find(({ item }) => item.key === 'lining').value).toBe(7.5);
});

test('a batch that waits for a lock keeps no other waiting', async () => {
  const [locked, free] = [await team.addTask(), await otherTeam.addTask()];
  let waiting;
  await database.transaction(async (db) => {
    await sql`select from tasks where id = ${locked.id} for update`.execute(db);
    waiting = send(technician, entriesFor(locked.id).checkIn());
    expect(await send(stranger, entriesFor(free.id).checkIn())).toEqual(['ok']);
  });
  expect(await waiting).toEqual(['ok']);
});

test('a batch that the database will not take fails alone', async () => {
  await gateway.query(`alter table scans add check (raw_code <> 'poison')`);
  const [faulty, sound] = [await team.addTask(), await otherTeam.addTask()];
  const outcomes = await Promise.allSettled([
    send(technician, entriesFor(faulty.id).scan('poison')),
    send(stranger, entriesFor(sound.id).scan('code')),
  ]);
  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: ['ok'] }]);
  expect((await gateway.erp.task(sound.id)).scans).toHaveLength(1);
});

test('a batch that is slow to write fails no other', async () => {
  await gateway.query(`
    create function stall() returns trigger language plpgsql as
    'begin while not pg_try_advisory_xact_lock(1) loop perform pg_sleep(0.02); end loop; return new; end'`);
  await gateway.query(
    `create trigger stall before insert on scans for each row when (new.raw_code = 'slow') execute function stall()`,
  );
  const [slow, quick] = [await team.addTask(), await otherTeam.addTask()];
  let waiting;
  await database.transaction(async (db) => {
    await sql`select pg_advisory_xact_lock(1)`.execute(db);
    waiting = send(technician, entriesFor(slow.id).scan('slow'));
    expect(await send(stranger, entriesFor(quick.id).scan('code'))).toEqual(['ok']);
  });
  expect(await waiting).toEqual(['ok']);
});
