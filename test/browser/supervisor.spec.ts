import { site } from '../support/company';
import { entriesFor, submitVisit } from '../support/entries';
import { addTaskAt } from './sites';
import { expect, sizes, test, type Phone } from './support';

const named = ({ page }: Phone, name: string) => page.getByRole('button', { name });
const heading = ({ page }: Phone, name: string) => page.getByRole('heading', { name, level: 1 });
const inDialog = ({ page }: Phone, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test('the app opens on Approvals for a supervisor, unless they have a visit of their own to make', async ({
  gateway,
  team,
  openPhone,
}) => {
  // Someone must be there to approve that visit.
  await gateway.erp.save('employees', { ...team.colleague, role: 'supervisor', supervisorId: null });
  await gateway.erp.save('employees', { ...team.supervisor, supervisorId: team.colleague.id });
  const phone = await openPhone({ as: team.supervisor });
  await expect(phone.text('approvals.none')).toBeVisible();
  await phone.page.reload();
  await expect(phone.text('approvals.none')).toBeVisible();

  await team.addTask({ assigneeId: team.supervisor.id });
  await phone.tab('tab.Tasks').click();
  await named(phone, 'Sync now').click();
  await expect(named(phone, team.client.name)).toBeVisible();
  await phone.page.reload();
  await named(phone, team.client.name).click();
  await expect(heading(phone, team.client.name)).toBeVisible();
});

test('a review leads with the unsafe elevator, and with its gravest finding', async ({
  gateway,
  team,
  openPhone,
}) => {
  const task = await team.addTask({ elevatorIds: [team.liftA.id, team.liftB.id] });
  await submitVisit(gateway, await gateway.signIn(team.technician.employeeCode), task, ({ record }) => [
    record('finding', { elevatorId: team.liftB.id, component: 'pit', severity: 'advisory' }),
    record('finding', { elevatorId: team.liftB.id, component: 'ropes', severity: 'unsafe' }),
  ]);
  const phone = await openPhone({ as: team.supervisor });
  await phone.review(team.client.name);
  await expect(named(phone, 'answered')).toHaveText([/Lift B.*Unsafe/, /Lift A/]);
  await expect(phone.page.getByText(/^(Pit|Ropes)$/)).toHaveText(['Ropes', 'Pit']);
});

test('exceptions come first and say why, and each decision leads on to the next task', async ({
  gateway,
  team,
  openPhone,
}) => {
  const technician = await gateway.signIn(team.technician.employeeCode);
  const [clean, lostFile, far, unsafe] = await Promise.all(
    ['Tidy House', 'Quiet Depot', 'Distant School', 'Worn Tower'].map((name) =>
      addTaskAt(gateway, team, { name }),
    ),
  );
  await submitVisit(gateway, technician, clean);
  await submitVisit(gateway, technician, lostFile, ({ media }) => [media('after', 1000)]);
  await submitVisit(gateway, technician, far, ({ checkIn, checkOut }) => {
    const secondTrip = checkIn({ arriveLat: site.lat + 0.0045 });
    return [secondTrip, checkOut(secondTrip)];
  });
  await submitVisit(gateway, technician, unsafe, ({ record }) => [
    record('finding', { elevatorId: unsafe.elevatorIds[0], component: 'ropes', severity: 'unsafe' }),
  ]);

  const phone = await openPhone({ as: team.supervisor });
  await phone.tab('tab.Approvals').click();
  await expect(named(phone, 'Worn Tower')).toContainText('Unsafe elevator');
  await expect(named(phone, 'Distant School')).toContainText('Off site');
  await named(phone, 'Worn Tower').click();

  const [before, after] = await Promise.all(
    [/Before/, /After/].map((name) => phone.page.getByRole('button', { name }).first().boundingBox()),
  );
  expect(after!.y).toBe(before!.y);
  expect(after!.x).toBeGreaterThan(before!.x);
  await phone.button('review.approveAndNext').dblclick({ delay: 60 });

  await expect(heading(phone, 'Distant School')).toBeVisible();
  await expect(phone.text('presence.distance', { metres: 500 })).toBeVisible();
  await phone.button('review.return').click();
  await phone.button('review.returnConfirm').click();
  await expect(phone.text('failure.reason_required')).toBeVisible();
  await phone.radio('returnReason.not_on_site').click();
  await phone.field('review.returnNote').fill('Where were you?');
  await phone.button('common.cancel').click();
  await phone.button('review.return').click();
  await phone.button('review.returnConfirm').click();

  await expect(heading(phone, 'Quiet Depot')).toBeVisible();
  await phone.button('review.approveAndNext').click();
  await expect(phone.text('review.filesMissing', { count: 1 })).toBeVisible();
  await phone.button('review.approveWithout').click();

  await expect(heading(phone, 'Tidy House')).toBeVisible();
  await phone.button('review.approve').click();
  await expect(phone.text('approvals.none')).toBeVisible();

  const statuses = () =>
    Promise.all([unsafe, far, lostFile, clean].map(async ({ id }) => (await gateway.erp.task(id)).status));
  await expect.poll(statuses).toEqual(['completed', 'in_progress', 'completed', 'completed']);
  expect((await gateway.erp.task(far.id)).statusChanges.at(-1)).toMatchObject({
    returnReason: 'not_on_site',
    note: 'Where were you?',
  });
});

test('a supervisor clears 20 clean tasks in 3 taps, and the exception among them waits', async ({
  gateway,
  team,
  openPhone,
}) => {
  const technician = await gateway.signIn(team.technician.employeeCode);
  const [flawed, ...clean] = await Promise.all(Array.from({ length: 21 }, () => team.addTask()));
  await submitVisit(gateway, technician, flawed, ({ answer }) => [answer(team.liftA.id, 'lining', 2)]);
  for (const task of clean) await submitVisit(gateway, technician, task);
  const phone = await openPhone({ as: team.supervisor });
  let taps = 0;
  await phone.page.exposeFunction('countTap', () => (taps += 1));
  await phone.page.evaluate(`addEventListener('pointerdown', () => countTap(), true)`);

  await phone.tab('tab.Approvals').click();
  await phone.button('approvals.approveClean', { count: 20 }).click();
  await inDialog(phone, 'Approve').click();

  await expect(phone.text('approvals.approved', { count: 20 })).toBeVisible();
  expect(taps).toBe(3);
  for (const { id } of clean)
    await expect.poll(async () => (await gateway.erp.task(id)).status).toBe('completed');
  await expect(named(phone, team.client.name)).toHaveText([/Finding/]);
});

test('a decision made offline that comes too late is warned of at sign-out, and then needs attention', async ({
  gateway,
  team,
  openPhone,
}) => {
  const task = await team.addTask();
  await submitVisit(gateway, await gateway.signIn(team.technician.employeeCode), task);
  const desk = await openPhone({ as: team.supervisor, size: sizes.wide });
  await desk.tab('tab.Approvals').click();
  await expect(heading(desk, team.client.name)).toBeVisible();
  await desk.goOffline();
  await desk.button('review.approve').click();

  await desk.tab('tab.Settings').click();
  await expect(desk.page.getByRole('status', { name: desk.t('settings.pending') })).toHaveText('1');
  await desk.button('signOut.action').click();
  await expect(desk.text('signOut.entries', { count: 1 })).toBeVisible();
  await desk.button('common.cancel').click();

  await gateway.erp.save('tasks', { ...task, cancelled: true });
  await desk.goOnline();
  await expect(desk.button('attention.count', { count: 1 })).toBeVisible();
  await desk.button('signOut.action').click();
  await expect(desk.text('signOut.refused', { count: 1 })).toBeVisible();
  await desk.button('common.cancel').click();

  await desk.button('attention.count', { count: 1 }).click();
  await expect(desk.text('failure.cancelled')).toBeVisible();
  await expect(desk.text('remedy.stopWork')).toBeVisible();
  await desk.button('common.dismiss').click();
  await expect(desk.text('attention.none')).toBeVisible();
});

test('Today shows progress, unacknowledged emergencies, held tasks and silent phones', async ({
  gateway,
  team,
  openPhone,
}) => {
  const technician = await gateway.signIn(team.technician.employeeCode);
  await submitVisit(gateway, technician, await team.addTask());
  const held = await addTaskAt(gateway, team, { name: 'Closed Villa' });
  await technician.save(
    entriesFor(held.id).record('hold', { reason: 'site_locked', note: 'The guard is back at four' }),
  );
  await addTaskAt(
    gateway,
    team,
    { name: 'Stuck Hotel' },
    { visitType: 'emergency', assigneeId: team.colleague.id },
  );
  await gateway.signIn(team.colleague.employeeCode);
  await gateway.query(
    `update devices set last_seen_at = now() - interval '3 hours', unsent_count = 4 where employee_id = '${team.colleague.id}'`,
  );

  const desk = await openPhone({ as: team.supervisor, size: sizes.wide });
  await expect(desk.tab('tab.Approvals')).toHaveAttribute('aria-selected', 'true');
  await desk.tab('tab.Tasks').click();
  await desk.button('tasks.seeTeam').click();
  await expect(desk.text('team.progress', { done: 1, total: 3 })).toBeVisible();
  await expect(named(desk, 'Stuck Hotel')).toContainText('Not acknowledged');
  await expect(named(desk, 'Last seen')).toHaveText([/Unni Nair.*4 unsent items/]);
  await named(desk, 'Closed Villa').click();
  await expect(desk.page.getByText('The guard is back at four')).toBeVisible();

  await desk.tab('team.members').click();
  await named(desk, team.technician.name).click();
  await expect(named(desk, team.client.name)).toContainText('Awaiting approval');
  await expect(named(desk, 'Stuck Hotel')).toBeHidden();
  await desk.field('team.search').fill('unni');
  await expect(named(desk, 'Stuck Hotel')).toBeVisible();
  await expect(named(desk, 'Closed Villa')).toBeHidden();
});

test('a lost phone is blocked, and unbinding it lets its owner sign in on a new one', async ({
  gateway,
  team,
  openPhone,
}) => {
  const lost = await gateway.signIn(team.technician.employeeCode);
  const phone = await openPhone({ as: team.supervisor });
  await phone.tab('tab.Team').click();
  await phone.button('devices.title').click();
  const device = phone.page.getByRole('group', { name: team.technician.name });

  await device.getByRole('button', { name: 'Block' }).click();
  await inDialog(phone, 'Block').click();
  await expect(device).toContainText('Blocked');
  expect((await lost.get('/sync')).status).toBe(423);

  await device.getByRole('button', { name: 'Unbind' }).click();
  await inDialog(phone, 'Unbind').click();
  await expect(device).toBeHidden();
  expect((await gateway.login(team.technician.employeeCode, crypto.randomUUID())).status).toBe(200);
});

test('a failed WhatsApp message shows on Today, says why and is sent again, and the review leads to the elevator', async ({
  gateway,
  team,
  openPhone,
}) => {
  const to = team.client.whatsappNumber;
  gateway.whatsapp.fail({ to, code: 131026, times: 1 });
  const { id } = await team.addTask();
  const { checkIn, start } = entriesFor(id);
  await (await gateway.signIn(team.technician.employeeCode)).save(checkIn(), start());
  await expect.poll(() => gateway.erp.task(id)).toMatchObject({ statusChanges: [{ alertState: 'failed' }] });

  const phone = await openPhone({ as: team.supervisor });
  await phone.tab('tab.Team').click();
  await expect(phone.text('team.failedAlerts')).toBeVisible();
  await named(phone, team.client.name).click();
  await expect(phone.text('delivery.because.unreachable')).toBeVisible();
  await phone.button('delivery.resend').click();
  await expect(phone.button('delivery.resend')).toBeHidden();
  await expect.poll(() => gateway.whatsapp.inbox(to)).toHaveLength(1);

  await named(phone, phone.t('review.elevator')).click();
  await expect(heading(phone, team.liftA.label)).toBeVisible();
});
