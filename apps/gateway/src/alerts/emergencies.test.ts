import { awaitsAcknowledgement, emergencyTimes } from '@emt/domain';
import { expect, test } from 'vitest';
import { dayMs, minuteMs } from '../../../../test/support/clock';
import { entriesFor } from '../../../../test/support/entries';
import { managementNumber } from '../../../../test/support/environment';
import { createCrew, useGateway } from './test/scene';

const { clock, gateway, after, about } = await useGateway();

const emergency = { visitType: 'emergency' };
const told = (task: { id: string }) => about(task).map(({ template, to }) => [template, to]);
const called = (person: { whatsappNumber: string }) => ['emergency_assigned', person.whatsappNumber];
const escalated = (person: { whatsappNumber: string }) => ['emergency_unacknowledged', person.whatsappNumber];

test('a new emergency goes to the assignee at once, and to the supervisor after 5 minutes of silence', async () => {
  const crew = await createCrew(gateway);
  const task = await crew.addTask(emergency);
  await after(0);
  expect(about(task)[0]!.text).toContain('Site: Olaya Towers\nAddress: Olaya Street, Riyadh');

  await after(5 * minuteMs - 1);
  await gateway.erp.save('tasks', { ...task, notes: 'An edit is no new call' });
  expect(told(task)).toEqual([called(crew.technician)]);
  await after(1);
  expect(about(task)[1]!.text).toContain('Technician: Tariq Harbi');
  await after(30 * minuteMs);
  expect(told(task)).toEqual([called(crew.technician), escalated(crew.supervisor)]);
});

test.each(['acknowledged', 'reached', 'cancelled'])(
  'an emergency %s in time is not escalated',
  async (how) => {
    const crew = await createCrew(gateway);
    const task = await crew.addTask(emergency);
    const entries = entriesFor(task.id, gateway.now);
    await after(minuteMs);
    if (how === 'acknowledged') await crew.phone.save(entries.record('milestone', { kind: 'acknowledged' }));
    if (how === 'reached') await crew.phone.save(entries.checkIn());
    if (how === 'cancelled') await gateway.erp.save('tasks', { ...task, cancelled: true });
    await after(10 * minuteMs);
    expect(told(task)).toEqual([called(crew.technician)]);
  },
);

test('a new assignee is called too, and gets 5 minutes of their own', async () => {
  const crew = await createCrew(gateway);
  const task = await crew.addTask(emergency);
  await after(4 * minuteMs);
  await crew.phone.save(entriesFor(task.id, gateway.now).record('milestone', { kind: 'acknowledged' }));
  await gateway.erp.save('tasks', { ...task, assigneeId: crew.colleague.id });
  await after(4 * minuteMs);
  expect(told(task)).toEqual([called(crew.technician), called(crew.colleague)]);
  await after(minuteMs);
  expect(told(task).slice(2)).toEqual([escalated(crew.supervisor)]);
});

test('a call that is still waiting does not go to a former assignee', async () => {
  const crew = await createCrew(gateway);
  const task = await crew.addTask(emergency);
  await gateway.erp.save('tasks', { ...task, assigneeId: crew.colleague.id });
  await after(0);
  expect(told(task)).toEqual([called(crew.colleague)]);
});

test('every active supervisor hears of an emergency whose assignee has none', async () => {
  const [crew, other, gone] = [
    await createCrew(gateway),
    await createCrew(gateway),
    await createCrew(gateway),
  ];
  await gateway.erp.save('employees', [
    { ...crew.technician, supervisorId: null },
    { ...gone.supervisor, active: false },
  ]);
  const task = await crew.addTask(emergency);
  await after(5 * minuteMs);
  expect(told(task)).toEqual(
    expect.arrayContaining([escalated(crew.supervisor), escalated(other.supervisor)]),
  );
  expect(told(task)).not.toContainEqual(escalated(gone.supervisor));
});

test('management hears of an emergency when neither assignee nor supervisor has a number', async () => {
  const crew = await createCrew(gateway);
  await gateway.erp.save(
    'employees',
    [crew.technician, crew.supervisor].map((person) => ({ ...person, whatsappNumber: null })),
  );
  const task = await crew.addTask(emergency);
  await after(5 * minuteMs);
  expect(told(task)).toEqual([escalated({ whatsappNumber: managementNumber })]);
});

test("old emergencies in an ERP's first load call nobody, until one is given to someone else", async () => {
  const crew = await createCrew(gateway);
  const lastWeek = new Date(clock.nowMs() - 7 * dayMs).toISOString();
  const task = await crew.addTask({ ...emergency, scheduledAt: lastWeek });
  const reported = await crew.addTask({ ...emergency, scheduledAt: lastWeek, reportedAt: lastWeek });
  await after(10 * minuteMs);
  expect([...told(task), ...told(reported)]).toEqual([]);

  await gateway.erp.save('tasks', { ...task, assigneeId: crew.colleague.id });
  await after(0);
  expect(told(task)).toEqual([called(crew.colleague)]);
});

test('a routine task that becomes an emergency calls its assignee', async () => {
  const crew = await createCrew(gateway);
  const task = await crew.addTask();
  await gateway.erp.save('tasks', { ...task, ...emergency });
  await after(0);
  expect(told(task)).toEqual([called(crew.technician)]);
});

test.each(['upgraded', 'revived', 'handed back'])(
  'what came before an emergency was %s does not acknowledge it',
  async (how) => {
    const crew = await createCrew(gateway);
    const task = await crew.addTask(emergency);
    const entries = entriesFor(task.id, gateway.now);
    await after(0);
    const arrival = entries.checkIn();
    await crew.phone.save(entries.record('milestone', { kind: 'acknowledged' }), arrival);
    const detour = { upgraded: { visitType: 'routine' }, revived: { cancelled: true } }[how];
    await gateway.erp.save('tasks', { ...task, ...(detour ?? { assigneeId: crew.colleague.id }) });
    clock.advance(minuteMs);
    await gateway.erp.save('tasks', task);
    expect(emergencyTimes(await gateway.erp.task(task.id))).toMatchObject(
      detour
        ? { reportedAt: gateway.now(), arrivedAt: null }
        : { reportedAt: task.scheduledAt, arrivedAt: arrival.payload.arriveAt },
    );

    await after(0);
    await after(5 * minuteMs);
    expect(told(task).slice(1)).toEqual([called(crew.technician), escalated(crew.supervisor)]);
    await crew.phone.save(entries.record('milestone', { kind: 'acknowledged', at: '2020-01-01T00:00:00Z' }));
    expect(awaitsAcknowledgement(await gateway.erp.task(task.id))).toBe(false);
  },
);
