import { lastStatusChangeId, signatureBox } from '@emt/domain';
import { entriesFor } from '../../support/entries';
import type { TestGateway } from '../../support/gateway';
import { expect, test } from './fixtures';
import { technicianWith } from './technician';
import { addHistory } from './tour';

const numberLike = (number: string, prefix: string) => number.replace('+96655', prefix);
const templatesTo = ({ whatsapp }: TestGateway, number: string) =>
  whatsapp.inbox(number).map(({ template }) => template);

test('an emergency reaches WhatsApp, and its clock runs from one tap to the next, offline', async ({
  gateway,
  team,
  openVisit,
}) => {
  const whatsappNumber = numberLike(team.client.whatsappNumber, '+96654');
  await gateway.erp.save('employees', { ...team.technician, whatsappNumber });
  const reportedAt = new Date(Date.now() - 12 * 60_000).toISOString();
  const { phone, erpHas } = await openVisit({ visitType: 'emergency', reportedAt });
  await expect
    .poll(() => gateway.whatsapp.inbox(whatsappNumber))
    .toMatchObject([{ template: 'emergency_assigned' }]);
  await phone.installed();
  await phone.goOffline();

  const clock = phone.page.getByRole('timer');
  await expect(clock).toContainText(/1[23]:\d\d/);
  await expect(clock).not.toHaveText((await clock.textContent())!);
  await phone.tap('step.acknowledge');
  await phone.arrive();
  await phone.tap('moment.releasedAt');
  await expect(phone.button('moment.releasedAt')).toBeHidden();
  await phone.tap('moment.restoredAt');
  await expect(clock).toBeHidden();
  await phone.finish(team.liftA.qrCode);
  await expect(phone.text('visit.submittedUnsent')).toBeVisible();
  await phone.row('preview.report').click();
  await phone.sees('Response times');
  await phone.sees('Passengers released');

  await phone.goOnline();
  await erpHas({
    status: 'awaiting_approval',
    milestones: [{ kind: 'acknowledged' }, { kind: 'released' }, { kind: 'restored' }],
  });
  await phone.tap('common.back');
  await expect(phone.text('visit.submittedDetail')).toBeVisible();
});

test('the preview of an emergency asks whether the elevator runs again, until that is recorded', async ({
  openVisit,
}) => {
  const { phone, erpHas } = await openVisit({ visitType: 'emergency' });
  await phone.tap('step.acknowledge');
  await phone.arrive();
  await phone.row('step.report').click();
  await expect(phone.text('emergency.runsAgain')).toBeVisible();
  await phone.tap('moment.restoredAt');
  await expect(phone.text('emergency.runsAgain')).toBeHidden();
  await erpHas({ milestones: [{ kind: 'acknowledged' }, { kind: 'restored' }] });
});

test('bad answers become findings, and an unsafe one raised offline alerts the supervisor and the client', async ({
  gateway,
  team,
  openVisit,
}) => {
  const whatsappNumber = numberLike(team.client.whatsappNumber, '+96653');
  await gateway.erp.save('employees', { ...team.supervisor, whatsappNumber });
  const { phone, erpHas } = await openVisit({ elevatorIds: [team.liftA.id, team.liftB.id] });
  await phone.goOffline();
  await phone.arrive();
  await phone.row('step.checklist').click();
  await phone.named('Lift A').click();
  await phone.tick('alarm', false);
  await phone.entry('lining').fill('3');
  await expect(phone.text('checklist.finding')).toHaveCount(2);
  await phone.tick('alarm', true);
  await expect(phone.text('checklist.finding')).toHaveCount(1);
  await phone.tap('common.back');
  await phone.tap('common.back');

  await phone.row('findings.raise').click();
  await phone.tap('common.save');
  await expect(phone.text('findings.choose')).toHaveCount(3);
  await phone.page.getByRole('radio', { name: 'Lift B' }).click();
  await phone.radio('severity.unsafe').click();
  await phone.radio('component.ropes').click();
  await phone.field('findings.note').fill('Broken strands');
  await phone.field('findings.partNeeded').fill('Rope set');
  await phone.photograph('findings.addPhoto');
  await phone.page.getByRole('switch').click();
  await phone.tap('common.save');
  await expect(phone.named('Lift B')).toContainText(/Unsafe.*Out of service/);

  await phone.goOnline();
  await erpHas({
    findings: [
      { elevatorId: team.liftA.id, answer: { itemKey: 'lining', value: 3 } },
      {
        elevatorId: team.liftB.id,
        severity: 'unsafe',
        component: 'ropes',
        note: 'Broken strands',
        partNeeded: 'Rope set',
      },
    ],
    media: [{ phase: 'finding', uploadState: 'done' }],
    serviceStates: [{ elevatorId: team.liftB.id, outOfService: true }],
  });
  for (const number of [whatsappNumber, team.client.whatsappNumber])
    await expect.poll(() => templatesTo(gateway, number)).toContain('elevator_unsafe');
});

test('"Cannot continue" reaches the ERP and the supervisor, and the next check-in clears it', async ({
  team,
  openVisit,
  openPhone,
}) => {
  await team.addTask({ scheduledAt: new Date(Date.now() + 60_000).toISOString() });
  const { phone, erpHas } = await openVisit();
  await phone.goOffline();
  await phone.row('hold.title').click();
  await phone.radio('holdReason.other').click();
  await phone.tap('common.save');
  await phone.sees('Fill this in.');
  await phone.radio('holdReason.site_locked').click();
  await phone.field('visit.note').fill('The guard is back at four');
  await phone.tap('common.save');
  await phone.sees('The site is locked The guard is back at four');
  await expect(phone.page.getByRole('button').last()).toHaveAccessibleName('Next task');

  await phone.goOnline();
  await erpHas({
    status: 'assigned',
    holds: [{ reason: 'site_locked', note: 'The guard is back at four', clearedAt: null }],
  });
  const supervisor = await openPhone({ as: team.supervisor });
  await supervisor.tab('tab.Team').click();
  await expect(supervisor.text('holdReason.site_locked')).toBeVisible();

  await phone.tap('step.check_in');
  await expect(phone.text('holdReason.site_locked')).toBeHidden();
  await erpHas({ holds: [{ clearedAt: expect.any(String) }] });
});

test("an elevator's history is read offline, pre-fills nothing, and its finding is marked fixed", async ({
  gateway,
  team,
  openVisit,
  openPhone,
}) => {
  await addHistory(gateway, team, [7, 6.8, 6.5, 6, 5.5, 4.5]);
  const { phone, erpHas } = await openVisit();
  await phone.goOffline();
  await phone.arrive();
  await phone.row('step.checklist').click();
  await phone.sees('Last time: 4.5 mm');
  await expect(phone.page.getByRole('img', { name: 'oldest first: 6.8; 6.5; 6; 5.5; 4.5' })).toBeVisible();
  await expect(phone.entry('lining')).toBeEmpty();

  await phone.tap('elevator.history');
  await expect(phone.page.getByText('Lining at')).toHaveCount(5);
  await phone.sees('Water in the pit');
  await expect(phone.button('elevator.logbook')).toBeHidden();
  await phone.tap('findings.markFixed');
  await phone.sees('Nothing is open on this elevator.');
  await phone.goOnline();
  await erpHas({ repairs: [{ finding: { note: 'Water in the pit' } }] });

  const supervisor = technicianWith(await openPhone({ as: team.supervisor }));
  await supervisor.tab('tab.Approvals').click();
  await supervisor.named(team.client.name).click();
  await supervisor.row('review.elevator').click();
  for (const printable of [
    'elevator.logbook',
    'elevator.elevator_label',
    'elevator.client_labels',
  ] as const) {
    const download = supervisor.page.waitForEvent('download');
    await supervisor.tap(printable);
    expect((await download).suggestedFilename()).toContain(supervisor.t(printable).replaceAll(' ', '-'));
  }
});

test('parts and a signature taken offline go into the report and to the ERP', async ({
  gateway,
  team,
  openVisit,
}) => {
  const { taskId, phone, erpHas } = await openVisit();
  const { page } = phone;
  await phone.installed();
  await phone.goOffline();
  await phone.arrive();
  await phone.row('parts.title').click();
  await phone.field('parts.name').fill('Gear oil');
  await phone.field('parts.number').fill('VG-320');
  await phone.field('parts.quantity').fill('0');
  await phone.tap('parts.add');
  await phone.sees('Enter a number above 0.');
  await phone.field('parts.quantity').fill('২,৫');
  await phone.tap('parts.add');
  await expect(phone.field('parts.name')).toBeEmpty();
  await phone.tap('common.done');

  await phone.row('signature.title').click();
  await phone.field('signature.name').fill('Abu Fahd');
  await phone.tap('common.save');
  await phone.sees('The box is still empty.');
  const { x, y, width, height } = (await page.getByRole('img', { name: 'Sign in this box' }).boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 10, y + height + 10);
  await page.mouse.up();
  await phone.tap('common.save');

  await phone.finish(team.liftA.qrCode);
  await phone.row('preview.report').click();
  await phone.sees('Gear oil');
  await phone.sees('Abu Fahd');
  await phone.goOnline();
  const middle = (length: number) => expect.closeTo(length / 2, -1);
  await erpHas({
    status: 'awaiting_approval',
    parts: [{ name: 'Gear oil', number: 'VG-320', quantity: 2.5, elevatorId: team.liftA.id }],
    signatures: [
      {
        name: 'Abu Fahd',
        strokes: [
          [middle(signatureBox.width), middle(signatureBox.height), signatureBox.width, signatureBox.height],
        ],
      },
    ],
  });

  await erpHas({ media: [{ uploadState: 'done' }, { uploadState: 'done' }] });
  const after = lastStatusChangeId(await gateway.erp.task(taskId));
  await (await gateway.signIn(team.supervisor.employeeCode)).save(entriesFor(taskId).approve({ after }));
  await expect.poll(() => templatesTo(gateway, team.client.whatsappNumber)).toContain('task_report');
});

test('"Back in service" asks about an elevator that an earlier task stopped, and then restarts it', async ({
  gateway,
  team,
  openVisit,
}) => {
  const earlier = await team.addTask({ assigneeId: team.colleague.id });
  const colleague = await gateway.signIn(team.colleague.employeeCode);
  await colleague.save(
    entriesFor(earlier.id).record('serviceState', { elevatorId: team.liftA.id, outOfService: true }),
  );
  const { phone, erpHas } = await openVisit({ visitType: 'emergency' });
  await phone.tap('step.acknowledge');
  await phone.arrive();
  await phone.tap('moment.restoredAt');
  await phone.tap('emergency.staysStopped');
  await phone.tap('moment.restoredAt');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Back in service' }).click();
  await erpHas({
    outOfServiceIds: [],
    serviceStates: [{ outOfService: false }],
    milestones: [{ kind: 'acknowledged' }, { kind: 'restored' }],
  });
});
