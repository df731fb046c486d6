import type { Team } from '../../support/company';
import { submitVisit } from '../../support/entries';
import type { TestGateway } from '../../support/gateway';
import type { Technician } from './technician';

/** Gives lift A a past: a submitted visit for each reading, the first of which left a finding open. */
export async function addHistory(gateway: TestGateway, team: Team, linings: number[]) {
  const elevatorId = team.liftA.id;
  const colleague = await gateway.signIn(team.colleague.employeeCode);
  const finding = { elevatorId, component: 'pit', severity: 'repair', note: 'Water in the pit' };
  for (const [index, lining] of linings.entries()) {
    const task = await team.addTask({ assigneeId: team.colleague.id });
    await submitVisit(gateway, colleague, task, ({ answer, record }) => [
      answer(elevatorId, 'lining', lining),
      record('workNote', { text: `Lining at ${lining}` }),
      ...(index === 0 ? [record('finding', finding)] : []),
    ]);
  }
}

/** Stops at every screen of an open emergency on lifts A and B. */
export async function tour(phone: Technician, team: Team, look: (screen: string) => Promise<void>) {
  const { page, t } = phone;
  async function stopAt(screen: string) {
    // A screen is drawn over several frames, and is whole once the page has nothing left to do.
    await page.getByRole('heading').first().waitFor();
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
    await look(screen);
  }
  const back = () => phone.tap('common.back');
  await phone.button('step.acknowledge').waitFor();
  await stopAt('Task');
  await phone.tap('step.acknowledge');
  await phone.arrive();

  await phone.scan('no such code');
  await phone.sees(t('scan.unknown'));
  await stopAt('Scan');
  await phone.camera.showCode(team.liftA.qrCode);
  await phone.button('media.take.photo').waitFor();
  await stopAt('No media');
  await phone.camera.showScene();
  await phone.tap('media.take.photo');
  await phone.button('camera.shutter').click({ trial: true });
  await stopAt('Camera');
  await phone.tap('camera.shutter');
  await phone.sees(t('upload.done'));
  await stopAt('Media');
  await page.locator('img').click();
  await stopAt('Viewer');
  await phone.tap('common.close');

  await phone.tap('step.checklist');
  await phone.entry('lining').fill('12');
  await phone.tick('alarm', false);
  await stopAt('Checklist');
  await phone.tap('elevator.history');
  await stopAt('Elevator');
  await back();
  await back();

  for (const row of [
    'step.checklist',
    'findings.raise',
    'parts.title',
    'signature.title',
    'hold.title',
    'changeStatus.title',
    'step.report',
  ] as const) {
    await phone.row(row).click();
    await stopAt(row);
    await back();
  }
}
