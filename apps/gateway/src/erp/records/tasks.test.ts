import { afterAll, beforeAll, expect, it } from 'vitest';
import type { Phone } from '../../../../../test/support/api';
import { createTeam, template, type Team } from '../../../../../test/support/company';
import { entriesFor, submitVisit } from '../../../../../test/support/entries';
import { startGateway, type TestGateway } from '../../../../../test/support/gateway';

let gateway: TestGateway;
let team: Team;
let phone: Phone;
const elsewhere = { clientId: 'elsewhere', elevatorIds: ['far lift'] };

beforeAll(async () => {
  gateway = await startGateway({ sendsInBackground: false });
  team = await createTeam(gateway);
  phone = await gateway.signIn(team.technician.employeeCode);
  await gateway.erp.save('clients', { ...team.client, id: 'elsewhere' });
  await gateway.erp.save('elevators', { id: 'far lift', clientId: 'elsewhere', qrCode: 'far', label: 1 });
  await gateway.erp.save('checklist-templates', { ...template, id: 'other' });
});
afterAll(() => gateway.stop());

const verdictOn = async (task: object) => (await gateway.erp.verdicts('tasks', task))[0];

it.each([
  [{ clientId: 'nobody' }, /^clientId: No client has the id "nobody"/],
  [{ elevatorIds: ['nothing'] }, /^elevatorIds: No elevator has the id "nothing"/],
  [{ elevatorIds: ['far lift'] }, /^elevatorIds: "far lift" belongs to another client/],
  [{ elevatorIds: [] }, /^elevatorIds: May not be empty/],
  [{ elevatorIds: undefined }, /^elevatorIds: Is required/],
  [{ assigneeId: 404 }, /^assigneeId: No employee has the id "404"/],
  [{ assigneeId: false }, /^assigneeId: Is required/],
  [{ checklistTemplateId: 'none' }, /^checklistTemplateId: No checklist template/],
  [{ scheduledAt: '2027-03-01 09:00:00' }, /^scheduledAt: Has no offset/],
  [{ visitType: 'repair' }, /^visitType: Must be one of routine, emergency, inspection/],
])('refuses a task with %j, and leaves it as it was', async (fault, message) => {
  const task = await team.addTask();
  expect(await verdictOn({ ...task, ...fault, notes: 'Changed' })).toMatch(message);
  expect(await gateway.erp.task(task.id)).toMatchObject({ ...task, version: 1 });
});

it('takes 200 elevators in a task, in the order sent, and no more', async () => {
  const ids = Array.from({ length: 201 }, (_, index) => `unit ${201 - index}`);
  await gateway.erp.save(
    'elevators',
    ids.map((id) => ({ id, clientId: 'elsewhere', qrCode: id, label: id })),
  );
  const task = await team.addTask({ clientId: 'elsewhere', elevatorIds: ids.slice(1) });
  expect((await gateway.erp.task(task.id)).elevatorIds).toEqual(ids.slice(1));
  expect(await verdictOn({ ...task, elevatorIds: ids })).toBe('elevatorIds: May hold at most 200');
});

it('notifies whoever gets a task, and tells the phone why it loses one', async () => {
  const task = await team.addTask();
  const { cursor, notifications } = await phone.sync();
  const seen = notifications.filter(({ taskId }) => taskId === task.id);
  let since = cursor;
  async function after(change: object) {
    await gateway.erp.save('tasks', { ...task, ...change });
    const reply = await phone.sync(since);
    since = reply.cursor;
    const news = reply.notifications.filter(({ id }) => !seen.some((old) => old.id === id));
    seen.push(...news);
    return [...news.map(({ kind }) => kind), ...reply.removed.map(({ reason }) => reason)];
  }

  expect(seen).toMatchObject([{ kind: 'task_assigned' }]);
  expect(await after({ notes: 'Bring a ladder' })).toEqual([]);
  expect(await after({ cancelled: true })).toEqual(['cancelled']);
  expect(await after({})).toEqual(['task_assigned']);
  expect(await after({ assigneeId: team.colleague.id })).toEqual(['reassigned']);
  expect(await after({})).toEqual(['task_assigned']);
  expect(await gateway.erp.task(task.id)).toMatchObject({
    version: 6,
    notes: '',
    formerAssigneeIds: [team.colleague.id],
  });
});

it('lets less and less change as the work goes on, and always takes the same task again', async () => {
  const task = await team.addTask({ checklistTemplateId: 'other' });
  expect(await verdictOn({ ...task, checklistTemplateId: template.id })).toBe('ok');
  expect(await verdictOn(task)).toBe('ok');

  await phone.save(entriesFor(task.id).checkIn());
  expect(await verdictOn({ ...task, checklistTemplateId: template.id })).toMatch(
    /^checklistTemplateId: .*visit/,
  );

  const { entries } = await submitVisit(gateway, phone, task);
  expect(await verdictOn({ ...task, ...elsewhere })).toMatch(/^clientId: .*has evidence/);

  await (await gateway.signIn(team.supervisor.employeeCode)).save(entries.approve());
  const approved = await gateway.erp.task(task.id);
  expect((await gateway.erp.post('/erp/tasks', { ...task, cancelled: true })).body.results).toEqual([
    {
      id: task.id,
      ok: false,
      code: 'version_conflict',
      message: 'cancelled: Cannot change once the task is completed',
    },
  ]);
  expect(await verdictOn(task)).toBe('ok');
  expect(await gateway.erp.task(task.id)).toEqual(approved);
});

it('gives no new task to someone who has left, but lets the ERP cancel those they hold', async () => {
  const leaver = { ...team.colleague, id: 'leaver', employeeCode: 'L1' };
  await gateway.erp.save('employees', leaver);
  const task = await team.addTask({ assigneeId: leaver.id });
  await gateway.erp.save('employees', { ...leaver, active: false });
  expect(
    await gateway.erp.verdicts('tasks', [
      { ...task, id: 'new' },
      { ...task, cancelled: true },
    ]),
  ).toEqual(['assigneeId: "leaver" is not active', 'ok']);
});

it("refuses a supervisor's own task until another supervisor could approve it", async () => {
  const task = { ...(await team.addTask()), assigneeId: team.supervisor.id };
  const peer = { ...team.supervisor, id: 'peer', employeeCode: 'P1' };
  await gateway.erp.save('employees', { ...peer, active: false });
  expect(await verdictOn(task)).toMatch(/^assigneeId: Nobody could approve/);
  await gateway.erp.save('employees', peer);
  expect(await verdictOn(task)).toBe('ok');
});

it('moves a task to another client only until it has any evidence', async () => {
  const [untouched, held] = [await team.addTask(), await team.addTask()];
  await phone.save(entriesFor(held.id).record('hold', { reason: 'site_locked' }));
  expect(await verdictOn({ ...untouched, ...elsewhere })).toBe('ok');
  expect(await verdictOn({ ...held, ...elsewhere })).toMatch(/^clientId: .*has evidence/);
});

it('takes a cancellation that names no assignee, and keeps the one it had', async () => {
  const task = await team.addTask();
  const cancellation = { ...task, assigneeId: false, cancelled: true };
  await gateway.erp.save('tasks', [cancellation, { ...cancellation, id: 'never assigned' }]);
  await gateway.erp.save('tasks', cancellation);
  expect(await gateway.erp.task(task.id)).toMatchObject({ ...task, cancelled: true, version: 2 });
});
