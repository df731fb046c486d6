import { dayMs } from '../../support/clock';
import { site } from '../../support/company';
import { submitVisit } from '../../support/entries';
import { expect, test } from './fixtures';
import { addElevators, technicianWith } from './technician';

test('a visit of one elevator takes 12 taps or fewer, beyond the answers and the shutter', async ({
  gateway,
  team,
  openPhone,
}) => {
  const task = await team.addTask();
  const phone = technicianWith(await openPhone({ as: team.technician }));
  const taps = await phone.page.evaluateHandle((shutter) => {
    const counted: string[] = [];
    const free = `[role=radio], input, [aria-label="${shutter}"]`;
    addEventListener(
      'pointerdown',
      ({ target }) => target instanceof Element && !target.closest(free) && counted.push(target.textContent),
      true,
    );
    return counted;
  }, phone.t('camera.shutter'));

  await phone.named(team.client.name).click();
  await phone.arrive();
  await phone.finish(team.liftA.qrCode);

  expect(await taps.jsonValue()).toHaveLength(11);
  await expect.poll(async () => (await gateway.erp.task(task.id)).status).toBe('awaiting_approval');

  await test.step('then it is read-only, and its PDF opens', async () => {
    await phone.row('step.checklist').click();
    await expect(phone.entry('lining')).not.toBeEditable();
    await phone.tap('common.back');
    await phone.row('preview.report').click();
    await phone.tap('preview.pdf');
    const download = phone.page.waitForEvent('download');
    await phone.named('العربية').click();
    expect((await download).suggestedFilename()).toBe(`${task.id.replaceAll('/', '-')}.pdf`);
  });
});

test('a denied location is explained and blocks the check-in, which the other steps wait for', async ({
  openVisit,
}) => {
  const { phone, erpHas } = await openVisit({}, { permissions: ['camera'] });
  for (const step of ['step.scan', 'step.checklist', 'step.before', 'step.check_out'] as const) {
    await expect(phone.row(step)).toBeDisabled();
    await expect(phone.row(step)).toContainText('Check in first');
  }

  await phone.tap('step.check_in');
  await expect(phone.page.getByRole('dialog')).toContainText(/Location access is off.*site's settings/);
  await erpHas({ visits: [] });

  await phone.context.grantPermissions(['geolocation']);
  await phone.tap('common.retry');
  await expect(phone.row('step.scan')).toBeEnabled();
  await erpHas({ visits: [{ flaggedOffsite: false }] });
});

test('a denied camera is explained on Scan and Media, and no code can be typed', async ({ openVisit }) => {
  const { phone } = await openVisit({}, { permissions: ['geolocation'] });
  await phone.arrive();
  await phone.tap('step.scan');
  await phone.sees('Camera access is off');
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);

  await phone.tap('common.back');
  await phone.row('step.before').click();
  await phone.tap('media.take.photo');
  await expect(phone.page.getByRole('dialog')).toContainText(/Camera access is off.*site's settings/);
});

test('being off site or without a fix is said plainly, and stops nothing', async ({ openVisit }) => {
  const { phone, erpHas } = await openVisit({}, { position: { ...site, lat: site.lat + 0.0045 } });
  await phone.arrive();
  await phone.sees('Off site, 500 m away');

  await phone.moveTo(null);
  await phone.row('step.check_out').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Check out' }).click();
  await phone.sees('No position was found');
  await erpHas({ status: 'in_progress', visits: [{ arriveFlags: ['far'], departFlags: ['no_fix'] }] });
});

test("Scan follows the gateway's verdict, and records a code once however long it is in view", async ({
  gateway,
  team,
  openVisit,
}) => {
  const clientId = `other-${team.client.id}`;
  const stranger = { ...team.liftA, id: clientId, clientId, qrCode: `QR-${clientId}` };
  await gateway.erp.save('clients', { ...team.client, id: clientId });
  await gateway.erp.save('elevators', stranger);
  const { phone, erpHas } = await openVisit();
  await phone.arrive();
  await phone.scan(team.liftB.qrCode);
  await phone.sees('This unit is not part of this task');

  await phone.goOffline();
  await phone.camera.showCode(stranger.qrCode);
  await phone.sees('Unknown code');
  await phone.goOnline();
  await phone.sees('This unit is not part of this task');

  await phone.tap('common.back');
  await phone.scan(team.liftB.qrCode);
  await phone.sees('This unit is not part of this task');
  await phone.camera.showCode(team.liftA.qrCode);
  await erpHas({ scans: [{ result: 'mismatch' }, { result: 'mismatch' }, { result: 'match' }] });
});

test('the preview lists what is missing as links, and a status change takes a note', async ({
  openVisit,
}) => {
  const { phone, erpHas } = await openVisit();
  await phone.row('changeStatus.title').click();
  await expect(phone.page.getByRole('radio')).toHaveAccessibleName('In progress');
  await expect(phone.button('changeStatus.confirm')).toBeDisabled();
  await phone.tap('step.check_in');
  await phone.field('visit.note').fill('Key from the guard');
  await phone.tap('changeStatus.confirm');
  await erpHas({ statusChanges: [{ to: 'in_progress', note: 'Key from the guard' }] });

  await phone.row('step.report').click();
  await expect(phone.button('preview.submit')).toBeDisabled();
  await phone.named('Brake lining').click();
  await phone.entry('lining').fill('6');
  await phone.tap('common.back');
  await expect(phone.named('Alarm works')).toBeVisible();
  await expect(phone.named('Brake lining')).toBeHidden();
});

test('Task detail says why a task came back or went away, and steps to its neighbours', async ({
  gateway,
  team,
  openVisit,
}) => {
  const later = { scheduledAt: new Date(Date.now() + 60_000).toISOString() };
  const returned = await team.addTask({ ...later, assigneeId: team.colleague.id });
  const { entries } = await submitVisit(gateway, await gateway.signIn(team.colleague.employeeCode), returned);
  await (
    await gateway.signIn(team.supervisor.employeeCode)
  ).save(entries.sendBack({ returnReason: 'photos_unclear' }));
  await gateway.erp.save('tasks', { ...returned, assigneeId: team.technician.id });

  const { phone } = await openVisit({ notes: 'Ask for Abu Fahd' });
  await phone.sees(team.client.contractNo);
  await phone.tap('visit.next');
  await phone.sees('Returned by Salma Otaibi');
  await phone.sees('The photos are not clear Retake the photo');
  await phone.tap('visit.previous');
  await phone.sees('Ask for Abu Fahd');

  await phone.tap('visit.next');
  await gateway.erp.save('tasks', returned);
  await phone.sees('The task was given to someone else');
});

test('among 34 elevators a scan leads straight to its checklist, and the list shows what is left', async ({
  gateway,
  team,
  openVisit,
}) => {
  const elevators = await addElevators(gateway, team, 34);
  const { phone } = await openVisit({ elevatorIds: elevators.map(({ id }) => id) });
  await phone.arrive();
  await phone.scan(elevators[20].qrCode);
  await phone.photograph();
  await phone.tap('step.checklist');
  await phone.sees('Lift 21');
  await phone.fillChecklist();

  await phone.scan(elevators[20].qrCode);
  await phone.sees('Lift 21 is already done');
  await phone.camera.showCode(elevators[8].qrCode);
  await phone.tick('alarm', true);
  await phone.sees('Lift 9');

  await phone.tap('common.back');
  await expect(phone.row('step.scan')).toContainText('2 of 34');
  await expect(phone.named('Lift')).toContainText(/Lift 9.*1 of 2 answered/);
  await phone.row('step.checklist').click();
  await expect(phone.named('Lift')).toContainText(/Lift 9.*1 of 2 answered/);
  await phone.field('elevator.search').fill('٢١');
  await expect(phone.page.getByRole('button', { name: 'Lift' })).toHaveText([
    /Lift 21.*2 of 2 answered.*Verified/,
  ]);
});

test('Navigate and Call hand over to other apps, and a task that leaves the phone is read online', async ({
  team,
  openVisit,
}) => {
  const { taskId, phone } = await openVisit({}, { language: 'ar' });
  const opened = await phone.page.evaluateHandle(() => {
    const urls: string[] = [];
    window.open = (url) => (urls.push(String(url)), null);
    navigation.addEventListener('navigate', (event) => {
      if (event.destination.url.startsWith(location.origin)) return;
      urls.push(event.destination.url);
      event.preventDefault();
    });
    return urls;
  });
  await phone.goOffline();
  await phone.tap('visit.navigate');
  await phone.tap('visit.call');
  await expect
    .poll(() => opened.jsonValue())
    .toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=24.7136%2C46.6753&travelmode=driving&dir_action=navigate',
      `tel:${team.client.whatsappNumber}`,
    ]);

  await phone.goOnline();
  await team.addTask({
    id: taskId,
    scheduledAt: new Date(Date.now() + 30 * dayMs).toISOString(),
    notes: 'Put off for a month',
  });
  await phone.sees('Put off for a month');
  await expect(phone.text('visit.readOnly')).toBeVisible();
  await expect(phone.row('step.check_in')).toBeHidden();
});

test('a work note typed in the preview is saved before the report freezes', async ({
  gateway,
  team,
  openVisit,
}) => {
  const task = await team.addTask();
  const { entries } = await submitVisit(gateway, await gateway.signIn(team.technician.employeeCode), task);
  await (await gateway.signIn(team.supervisor.employeeCode)).save(entries.sendBack());
  await gateway.erp.post(`/erp/employees/${team.technician.id}/unbind`);
  const { phone, erpHas } = await openVisit(task);

  await phone.tap('step.report');
  await expect(phone.button('preview.submit')).toBeEnabled();
  await phone.field('preview.workNote').fill('Replaced the door roller');
  // As on a phone, where a tap on a button leaves the field in focus.
  await phone.button('preview.submit').dispatchEvent('click');
  await erpHas({
    status: 'awaiting_approval',
    visits: [{}],
    workNotes: [{ text: 'Replaced the door roller', late: false }],
  });
});
