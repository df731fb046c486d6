import { devicesReplySchema } from '@emt/domain';
import { createTranslator } from '@emt/i18n';
import type { Locator } from '@playwright/test';
import { awayFrom } from '../../dev/position';
import { site } from '../support/company';
import { submitVisit } from '../support/entries';
import { findersOf } from './support/finders';
import { expect, test } from './visit/fixtures';

// The specification's ten acceptance checks. Where it quotes a message, so does the test.

test.use({ gatewayGroup: 'alerts' });

test('1. an unbound account signs in, binds the device and sees its own tasks', async ({
  gateway,
  team,
  openPhone,
}) => {
  await team.addTask();
  await team.addTask({ assigneeId: team.colleague.id, visitType: 'inspection' });

  const phone = await openPhone({ as: team.technician });

  await expect(phone.named(team.client.name)).toHaveText([/Routine/]);
  expect((await gateway.erp.get('/erp/devices')).body.devices).toContainEqual(
    expect.objectContaining({ employeeId: team.technician.id, status: 'bound' }),
  );
});

test('2. a second device is refused', async ({ gateway, team, openPhone }) => {
  await team.addTask();
  const first = await gateway.signIn(team.technician.employeeCode);

  const second = await openPhone();
  await second.trySignIn(team.technician);

  await expect(second.page.getByText('Device already bound')).toBeVisible();
  await expect(second.tab('tab.Tasks')).toBeHidden();
  expect((await first.sync()).tasks).toHaveLength(1);
});

test('3. a blocked device is signed out when it next syncs', async ({ gateway, team, openPhone }) => {
  await team.addTask();
  const phone = await openPhone({ as: team.technician });
  await expect(phone.named(team.client.name)).toBeVisible();

  const supervisor = await gateway.signIn(team.supervisor.employeeCode);
  const { devices } = devicesReplySchema.parse((await supervisor.get('/devices')).body);
  const device = devices.find(({ employeeId }) => employeeId === team.technician.id)!;
  await supervisor.post(`/devices/${device.id}/block`);

  await expect(phone.page.getByText('Device blocked')).toBeVisible();
  await expect(phone.button('signIn.submit')).toBeVisible();
  await expect(phone.page.getByText(team.client.name)).toHaveCount(0);
});

test('4. offline work is counted as pending, and syncs on reconnecting', async ({ openVisit }) => {
  const { phone, erpHas } = await openVisit();
  await phone.goOffline();

  await phone.arrive();
  await phone.row('step.before').click();
  await phone.photograph();
  await phone.tap('common.back');
  await phone.row('step.checklist').click();
  await phone.fillChecklist();
  await phone.tap('common.back');
  await phone.row('step.after').click();
  await phone.photograph();
  await phone.backToTabs();
  await phone.tab('tab.Settings').click();
  await expect(phone.pendingCount).toHaveText(/^[1-9]/);
  await erpHas({ status: 'assigned', visits: [], answers: [], media: [] });

  await phone.goOnline();

  await expect(phone.pendingCount).toHaveText('0');
  await erpHas({
    visits: [{ flaggedOffsite: false }],
    answers: [{ value: true }, { value: 7.5 }],
    media: [
      { phase: 'before', uploadState: 'done' },
      { phase: 'after', uploadState: 'done' },
    ],
  });
});

test("5. another elevator's QR code is a mismatch, and verifies nothing", async ({ team, openVisit }) => {
  const { phone, erpHas } = await openVisit();
  await phone.arrive();

  await phone.scan(team.liftB.qrCode);

  await phone.sees('This unit is not part of this task');
  await erpHas({ scans: [{ rawCode: team.liftB.qrCode, result: 'mismatch' }] });
  await phone.tap('common.back');
  await phone.row('step.report').click();
  await expect(phone.text('missing.scan', { elevator: team.liftA.label })).toBeVisible();
});

test('6. submitting is blocked while the after media is missing, which is listed', async ({
  team,
  openVisit,
}) => {
  const { phone, erpHas } = await openVisit();
  await phone.arrive();
  await phone.scan(team.liftA.qrCode);
  await phone.photograph();
  await phone.tap('step.checklist');
  await phone.fillChecklist();
  await phone.tap('common.back');

  await phone.row('step.report').click();
  await phone.tap('step.check_out');

  await erpHas({ status: 'in_progress', visits: [{ departAt: expect.any(String) }] });
  await expect(phone.button('missing.after')).toBeVisible();
  await expect(phone.button('missing.before')).toBeHidden();
  await expect(phone.button('preview.submit')).toBeDisabled();
});

test('7. "7,5" is stored as 7.5, and "12" is rejected', async ({ openVisit }) => {
  const { phone, erpHas } = await openVisit();
  await phone.arrive();
  await phone.row('step.checklist').click();

  await phone.entry('lining').fill('7,5');
  await phone.entry('lining').blur();
  await erpHas({ answers: [{ itemKey: 'lining', value: 7.5 }] });

  await phone.entry('lining').fill('12');
  await expect(phone.text('failure.out_of_range')).toBeVisible();
  // The outbox keeps its order, so a 12 would have arrived before this answer.
  await phone.tick('alarm', true);
  await erpHas({ answers: [{ value: 7.5 }, { value: true }] });
});

test('8. a check-in 500 m from the site is saved and flagged, and the supervisor sees the flag', async ({
  team,
  openVisit,
  openPhone,
}) => {
  const { phone, erpHas } = await openVisit({}, { position: awayFrom(site, 500) });

  await phone.tap('step.check_in');

  await erpHas({ visits: [{ flaggedOffsite: true, distanceFromSiteM: 500 }] });
  const supervisor = await openPhone({ as: team.supervisor });
  await supervisor.tab('tab.Team').click();
  await supervisor.tab('team.members').click();
  await supervisor.named(team.technician.name).click();
  await supervisor.named(team.client.name).click();
  await expect(supervisor.text('presence.far', { limit: 150 })).toBeVisible();
  await expect(supervisor.text('presence.distance', { metres: 500 })).toBeVisible();
});

test('9. approval completes the task, moves it to Completed and sends a WhatsApp alert', async ({
  gateway,
  team,
  openPhone,
}) => {
  const task = await team.addTask();
  await submitVisit(gateway, await gateway.signIn(team.technician.employeeCode), task);
  await gateway.erp.post(`/erp/employees/${team.technician.id}/unbind`);

  const supervisor = await openPhone({ as: team.supervisor });
  await supervisor.review(team.client.name);
  await supervisor.button('review.approve').click();

  await expect
    .poll(() => gateway.erp.task(task.id))
    .toMatchObject({
      status: 'completed',
      statusChanges: [{}, {}, { to: 'completed', by: team.supervisor.id, alertState: 'sent' }],
    });
  const technician = await openPhone({ as: team.technician });
  await expect(technician.page.getByText('No tasks assigned today.')).toBeVisible();
  await technician.tab('tasks.completed').click();
  await expect(technician.named(team.client.name)).toContainText('Completed');
});

test('10. Arabic lays the app out right to left, with Arabic checklist labels', async ({
  team,
  openVisit,
}) => {
  const { phone } = await openVisit();
  const arabic = findersOf({ page: phone.page, t: createTranslator('ar') });
  const xOf = async (locator: Locator) => (await locator.boundingBox())!.x;
  await phone.arrive();
  await phone.backToTabs();
  expect(await xOf(phone.tab('tab.Tasks'))).toBeLessThan(await xOf(phone.tab('tab.Settings')));

  await phone.tab('tab.Settings').click();
  await phone.page.getByRole('radio', { name: 'العربية' }).click();

  await arabic.tab('tab.Tasks').click();
  expect(await xOf(arabic.tab('tab.Tasks'))).toBeGreaterThan(await xOf(arabic.tab('tab.Settings')));
  await arabic.named(team.client.name).click();
  await arabic.text('step.checklist').click();
  const alarm = phone.page.getByRole('radiogroup', { name: 'جرس الإنذار يعمل' });
  await expect(alarm.getByRole('radio')).toContainText(['نعم', 'لا']);
  expect(await xOf(alarm.getByText('نعم'))).toBeGreaterThan(await xOf(alarm.getByText('لا')));
  await phone.sees('سماكة بطانة الفرامل');
});
