import {
  activeHold,
  awaitsAcknowledgement,
  earlierReadings,
  exceptionsOf,
  openFindings,
  taskStatuses,
  visitTypes,
} from '@emt/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createFakeClock, dayMs, hourMs } from '../../test/support/clock';
import { entriesFor } from '../../test/support/entries';
import { managementNumber } from '../../test/support/environment';
import { startGateway, type TestGateway } from '../../test/support/gateway';
import { brakeLining } from './checklists/items';
import { accounts, demoPassword, people, type Person } from './company';
import { seed } from './seed';

const clock = createFakeClock();
const firstMs = clock.nowMs();
const shortTaskId = 'WO-270301-11';
let gateway: TestGateway;

async function signIn({ employeeCode }: Person) {
  const installId = `00000000-0000-4000-8000-00000000${employeeCode}`;
  const { body } = await gateway.login(employeeCode, installId, demoPassword);
  return gateway.as({ authorization: `Bearer ${body.token}`, 'x-install-id': installId });
}
const tasksOf = async (person: Person) => (await (await signIn(person)).sync()).tasks;

beforeAll(async () => {
  gateway = await startGateway({ clock, sendsInBackground: false });
  await seed(gateway.environment.variables, firstMs, null);
}, 120_000);
afterAll(() => gateway.stop());

describe('on its first day the demo', () => {
  test('lets each account sign in on a new device and find work', async () => {
    for (const person of accounts) expect(await tasksOf(person)).not.toEqual([]);
  });

  test('shows the supervisor every status and visit type, and each of the things that need them', async () => {
    const tasks = await tasksOf(people.salma);
    expect(new Set(tasks.map(({ status }) => status))).toEqual(new Set(taskStatuses));
    expect(new Set(tasks.map(({ visitType }) => visitType))).toEqual(new Set(visitTypes));
    expect(tasks.filter(activeHold)).toHaveLength(1);
    expect(tasks.filter(awaitsAcknowledgement)).toHaveLength(1);
    expect(tasks.some(({ parts, signatures }) => parts.length > 0 && signatures.length > 0)).toBe(true);
    expect(
      tasks
        .filter(({ status }) => status === 'awaiting_approval')
        .map(exceptionsOf)
        .sort(),
    ).toEqual([[], [], [], ['off_site'], ['unsafe', 'out_of_service', 'finding']]);
  });

  test('has a short task whose elevator has a trend and an open finding', async () => {
    const task = await gateway.erp.task(shortTaskId);
    expect(task.templateVersion).toBe(2);
    expect(earlierReadings(task, task.elevatorIds[0]!, brakeLining).map(({ value }) => value)).toEqual([
      6.8, 6.3, 5.7, 5.1, 4.6,
    ]);
    expect(openFindings(task)).toMatchObject([{ component: 'brake' }]);
  });

  test("leaves no alert unsent, so a newcomer's own go at once", async () => {
    expect(await gateway.query('select distinct state from deliveries')).toEqual([{ state: 'sent' }]);
    const { checkIn, start } = entriesFor(shortTaskId, gateway.now);
    await (await signIn(people.tariq)).save(checkIn(), start());
    await gateway.context.alerts.sendDue();
    expect(gateway.whatsapp.inbox(managementNumber)).toHaveLength(1);
  });

  test('changes nothing and signs nobody out when it is started again', async () => {
    const phone = await signIn(people.salma);
    const { cursor } = await phone.sync();
    await seed(gateway.environment.variables, firstMs + 5 * hourMs, firstMs);
    expect(await phone.sync(cursor)).toMatchObject({ tasks: [], removed: [] });
  });
});

test('a later day brings new work, keeps what was begun and cancels what was not', async () => {
  const begunId = 'WO-270301-12';
  await (await signIn(people.tariq)).save(entriesFor(begunId, gateway.now).checkIn());
  clock.advance(dayMs);
  await seed(gateway.environment.variables, clock.nowMs(), firstMs);

  const ids = (await tasksOf(people.tariq)).map(({ id }) => id);
  expect(ids).toEqual(expect.arrayContaining([begunId, 'WO-270302-11']));
  expect(ids).not.toContain('WO-270301-13');
}, 60_000);
