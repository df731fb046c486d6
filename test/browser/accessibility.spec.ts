import { dayMs } from '../support/clock';
import { site, type Team } from '../support/company';
import { entriesFor, submitVisit } from '../support/entries';
import type { TestGateway } from '../support/gateway';
import { inspect } from './axe';
import { addTaskAt } from './sites';
import { expect, test } from './support';

/** A day that puts every kind of row on a supervisor's screens. */
async function fillDay(gateway: TestGateway, team: Team) {
  // A supervisor can hold tasks only where there is another to approve them.
  const peerId = `peer-${team.supervisor.id}`;
  await gateway.erp.save('employees', { ...team.supervisor, id: peerId, employeeCode: peerId });
  team.supervisor.supervisorId = peerId;
  await gateway.erp.save('employees', team.supervisor);
  const own = { assigneeId: team.supervisor.id };
  const technician = await gateway.signIn(team.technician.employeeCode);
  await addTaskAt(
    gateway,
    team,
    { name: 'مستشفى الملك فيصل التخصصي', lat: site.lat + 0.05 },
    { ...own, visitType: 'emergency' },
  );
  await addTaskAt(
    gateway,
    team,
    { name: 'King Abdullah Financial District, Parcel 4.07 North', lng: site.lng + 0.05 },
    { ...own, scheduledAt: new Date(Date.now() - dayMs).toISOString() },
  );
  await team.addTask({ visitType: 'emergency', assigneeId: team.colleague.id });
  await technician.save(entriesFor((await team.addTask()).id).record('hold', { reason: 'label_damaged' }));
  await submitVisit(gateway, technician, await team.addTask());
  const flawed = await addTaskAt(gateway, team, { name: 'Granada Mall' }, { visitType: 'inspection' });
  const { entries } = await submitVisit(
    gateway,
    technician,
    flawed,
    ({ checkIn, checkOut, media, answer }) => {
      const secondTrip = checkIn({ arriveLat: site.lat + 0.0045, arriveAccuracyM: 140 });
      return [
        secondTrip,
        checkOut(secondTrip),
        media('after', 1000),
        answer(flawed.elevatorIds[0], 'lining', 2),
      ];
    },
  );
  await technician.save(entries.answer(flawed.elevatorIds[0], 'alarm', false), entries.media('after', 1000));
}

const looks = [
  { language: 'en', colorScheme: 'light' },
  { language: 'ar', colorScheme: 'dark' },
] as const;

for (const look of looks) {
  test(`axe finds nothing serious on the tabs and their screens (${Object.values(look).join(', ')})`, async ({
    gateway,
    team,
    openPhone,
  }) => {
    await fillDay(gateway, team);
    const phone = await openPhone(look);
    await phone.button('signIn.submit').waitFor();
    await inspect(phone, 'Sign-in');

    await phone.page.getByRole('radio', { checked: true }).click();
    await phone.signIn(team.supervisor);
    const row = (name: string) => phone.page.getByRole('button', { name }).first();

    await row('King Abdullah').waitFor();
    await inspect(phone, 'Tasks');
    await phone.tab('tab.Map').click();
    await row('King Abdullah').waitFor();
    await inspect(phone, 'Map');

    await phone.tab('tab.Team').click();
    await row(team.client.name).waitFor();
    await inspect(phone, 'Today');
    await phone.tab('team.members').click();
    await row(team.technician.name).click();
    await inspect(phone, 'Technicians');
    await phone.button('devices.title').click();
    await phone.button('devices.block').first().waitFor();
    await inspect(phone, 'Devices');
    await phone.button('common.back').click();

    await phone.tab('tab.Settings').click();
    await inspect(phone, 'Settings');
    await phone.button('password.title').click();
    await inspect(phone, 'Password');
    await phone.button('common.back').click();

    await phone.tab('tab.Approvals').click();
    await row('Granada Mall').waitFor();
    await inspect(phone, 'Approvals');
    await row('Granada Mall').click();
    await expect(phone.button('review.approveAndNext')).toBeEnabled();
    await inspect(phone, 'Review');
    await phone.button('review.return').click();
    await phone.page.getByRole('dialog').waitFor();
    await inspect(phone, 'Return');
  });
}
