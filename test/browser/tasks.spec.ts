import { createCalendar } from '@emt/domain';
import { dayMs, minuteMs } from '../support/clock';
import { site } from '../support/company';
import { submitVisit } from '../support/entries';
import { addTaskAt } from './sites';
import { expect, sizes, test, type Phone } from './support';

const inDays = (days: number) => new Date(Date.now() + days * dayMs).toISOString();
const tall = { width: 360, height: 1200 };
const named = ({ page }: Phone, name: string | RegExp) => page.getByRole('button', { name });

test('the list follows a working day, and finds a site however its name is typed', async ({
  gateway,
  team,
  openPhone,
}) => {
  await addTaskAt(gateway, team, { name: 'Later Mall' }, { scheduledAt: inDays(2) });
  await addTaskAt(gateway, team, { name: 'أبراج المملكة 7' });
  await addTaskAt(gateway, team, { name: 'Overdue Clinic' }, { scheduledAt: inDays(-2) });
  await addTaskAt(gateway, team, { name: 'Stuck Hotel' }, { visitType: 'emergency' });
  const phone = await openPhone({ as: team.technician, size: tall });

  await expect(named(phone, 'Stuck Hotel')).toContainText('Not acknowledged');
  const order = ['Stuck Hotel', 'Overdue Clinic', 'أبراج المملكة', 'Later Mall'];
  const tops = await Promise.all(order.map(async (name) => (await named(phone, name).boundingBox())!.y));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));

  await phone.button('search.open').click();
  await phone.field('tasks.search').fill('المملكه ابراج ٧');
  await expect(named(phone, 'Assigned')).toHaveText([/أبراج المملكة/]);
  await phone.field('tasks.search').fill('nowhere');
  await expect(phone.text('search.none')).toBeVisible();
  await phone.button('search.close').click();
  await expect(named(phone, 'Assigned')).toHaveCount(4);
});

test('the list rolls over at midnight with no network', async ({ team, openPhone }) => {
  const midnightMs = createCalendar('Asia/Riyadh').startOfDayMs(Date.now(), 2);
  await team.addTask({ scheduledAt: new Date(midnightMs - 60 * minuteMs).toISOString() });
  await team.addTask({ scheduledAt: new Date(midnightMs + 60 * minuteMs).toISOString() });
  const phone = await openPhone({ as: team.technician, size: tall });
  await expect(named(phone, team.client.name)).toHaveCount(2);
  await phone.installed();
  await phone.goOffline();
  await expect(phone.text('sync.offline')).toBeVisible();

  await phone.page.clock.install({ time: midnightMs - 5 * minuteMs });
  await phone.page.reload();
  await expect(phone.heading('agenda.upcoming')).toBeVisible();
  await expect(phone.heading('agenda.overdue')).toBeHidden();

  await phone.page.clock.fastForward(6 * minuteMs);
  await expect(phone.heading('agenda.overdue')).toBeVisible();
  await expect(phone.heading('agenda.upcoming')).toBeHidden();
});

test('a task that is given to someone else leaves a stub until it is dismissed', async ({
  gateway,
  team,
  openPhone,
}) => {
  const task = await team.addTask();
  const phone = await openPhone({ as: team.technician });
  await expect(named(phone, team.client.name)).toBeVisible();

  await gateway.erp.save('tasks', { ...task, assigneeId: team.colleague.id });
  await phone.button('sync.now').click();
  await expect(phone.page.getByText('Reassigned')).toBeVisible();
  await phone.button('common.dismiss').click();
  await expect(phone.page.getByText(team.client.name)).toBeHidden();
});

test('a task that was completed months ago is found and read online', async ({
  gateway,
  team,
  openPhone,
}) => {
  const task = await addTaskAt(gateway, team, { name: 'Old Library' }, { scheduledAt: inDays(-90) });
  const { entries } = await submitVisit(gateway, await gateway.signIn(team.technician.employeeCode), task);
  await (await gateway.signIn(team.supervisor.employeeCode)).save(entries.approve());
  await gateway.query(`update tasks set completed_at = now() - interval '90 days' where id = '${task.id}'`);
  await gateway.erp.post(`/erp/employees/${team.technician.id}/unbind`);

  const phone = await openPhone({ as: team.technician });
  await phone.tab('tasks.completed').click();
  await expect(phone.text('tasks.noneCompleted')).toBeVisible();
  await named(phone, phone.t('archive.title')).click();
  await phone.field('tasks.search').fill('museum');
  await expect(phone.text('search.none')).toBeVisible();
  await phone.field('tasks.search').fill('LIBRARY');
  await named(phone, 'Old Library').click();
  await expect(phone.text('review.onSite', { count: 30 })).toBeVisible();
});

test("the map clusters today's sites, leads to their tasks, and lists them when offline", async ({
  gateway,
  team,
  openPhone,
}) => {
  await team.addTask();
  await team.addTask({ visitType: 'inspection' });
  await addTaskAt(gateway, team, { name: 'Near Clinic', lat: site.lat + 0.01 });
  await addTaskAt(gateway, team, { name: 'Far Airport', lat: site.lat + 0.4 });
  await addTaskAt(gateway, team, { name: 'Later Mall', lat: site.lat + 0.2 }, { scheduledAt: inDays(3) });
  const phone = await openPhone({ as: team.technician });
  await phone.tab('tab.Map').click();
  await expect(named(phone, 'Far Airport')).toBeVisible();
  await expect(named(phone, 'Later Mall')).toBeHidden();

  await phone.button('map.tasksHere', { count: 3 }).click();
  await phone.button('map.tasksHere', { count: 2 }).click();
  await expect(phone.page.getByRole('dialog').getByRole('button', { name: team.client.name })).toHaveCount(2);
  await phone.button('common.close').click();
  await named(phone, 'Near Clinic').click();
  await expect(phone.page.getByRole('heading', { name: 'Near Clinic' })).toBeVisible();
  await phone.button('common.back').click();

  await phone.button('map.locate').click();
  await expect(phone.page.getByLabel('Your position')).toBeInViewport();

  await phone.goOffline();
  await expect(phone.page.getByText('Map unavailable offline')).toBeVisible();
  await expect(named(phone, 'Near Clinic')).toContainText('24.72360, 46.67530');
});

test('in a wide window a task opens beside the list, and the rail stays in reach from its steps', async ({
  team,
  openPhone,
}) => {
  await team.addTask();
  const desk = await openPhone({ as: team.technician, size: sizes.wide });
  await named(desk, team.client.name).click();
  await expect(desk.page.getByRole('heading', { name: team.client.name })).toBeVisible();
  await expect(named(desk, 'Assigned')).toHaveAttribute('aria-current', 'true');

  await named(desk, desk.t('hold.title')).click();
  await desk.field('visit.note').fill('The gate is');
  await expect(desk.tab('tab.Tasks')).toHaveAttribute('aria-selected', 'true');
  await desk.tab('tab.Settings').click();
  await desk.button('common.discard').click();
  await expect(desk.pendingCount).toBeVisible();
  await expect(desk.tab('tab.Settings')).toHaveAttribute('aria-selected', 'true');
});

test('the Tasks tab counts emergencies until they are acknowledged', async ({ team, openPhone }) => {
  await team.addTask({ visitType: 'emergency' });
  const phone = await openPhone({ as: team.technician });
  await expect(phone.tab('tab.Tasks')).toContainText('1');
  await phone.named(team.client.name).click();
  await phone.button('step.acknowledge').click();
  await phone.backToTabs();
  await expect(phone.tab('tab.Tasks')).not.toContainText('1');
});

test('a read that failed offline is tried again when the signal returns', async ({ team, openPhone }) => {
  const phone = await openPhone({ as: team.technician });
  await phone.installed();
  await phone.goOffline();
  await expect(phone.text('sync.offline')).toBeVisible();
  await phone.text('tasks.completed').click();
  await phone.named(phone.t('archive.title')).click();
  await expect(phone.text('failure.unreachable')).toBeVisible();
  await phone.goOnline();
  await expect(phone.text('failure.unreachable')).toBeHidden();
});
