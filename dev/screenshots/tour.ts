import { setTimeout } from 'node:timers/promises';
import { labelIn } from '@emt/domain';
import type { Locator, Page } from '@playwright/test';
import { brakeLining } from '../demo/checklists/items';
import { people, sites, type Person } from '../demo/company';
import { phoneIn, type Phone } from './phone';
import { savePages, saveScreenshot } from './pictures';

/** Long enough for toasts to go and photos to come. */
const settleMs = 5000;

async function shoot(name: string, subject: Page | Locator): Promise<void> {
  await setTimeout(settleMs);
  // A phone's rounded corners are left clear.
  const style = 'page' in subject ? 'body { background: none !important }' : '';
  await saveScreenshot(name, await subject.screenshot({ omitBackground: true, style }));
}

const scrollTo = (text: Locator): Promise<void> =>
  text.evaluate((element) => {
    element.style.scrollMarginTop = '20px';
    element.scrollIntoView();
  });

async function handTo(page: Page, person: Person): Promise<Phone> {
  const phone = phoneIn(page, 'Technician', person.language);
  await phone.section.getByRole('combobox').selectOption(person.id);
  await phone.openTab(phone.t('tab.Tasks'));
  return phone;
}

async function photograph({ app, t, tap }: Phone): Promise<void> {
  await tap(t('media.take.photo'));
  await tap(t('camera.shutter'));
  await app.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Begins the visit to the elevator that has a history, and goes as far as its first reading. */
async function measureLining(phone: Phone, reading: string): Promise<void> {
  const { app, language, t, tap } = phone;
  await tap(sites.yasmin.name);
  for (const step of ['check_in', 'start', 'scan'] as const) await tap(t(`step.${step}`));
  await photograph(phone);
  await tap(t('step.checklist'));
  await app.getByRole('textbox', { name: labelIn(brakeLining.label, language) }).fill(reading);
}

async function doShortVisit(phone: Phone): Promise<void> {
  const { app, bezel, t, tap } = phone;
  await measureLining(phone, '4.3');
  await app.getByRole('radio', { name: 'Good' }).click();
  await app.getByRole('radio', { name: t('answer.true') }).click();
  await tap(t('common.back'));
  await scrollTo(app.getByRole('heading', { name: t('visit.steps') }));
  await shoot('phone-english', bezel);
  await tap(t('step.after'));
  await photograph(phone);
  for (const key of ['step.check_out', 'step.report', 'preview.submit'] as const) await tap(t(key));
  await app.getByText(t('visit.submitted')).first().waitFor();
}

/** Walks the dev page as a newcomer would, and takes the pictures on the way. */
export async function tour(page: Page): Promise<void> {
  const [technician, supervisor] = [phoneIn(page, 'Technician'), phoneIn(page, 'Supervisor')];
  const { t } = supervisor;
  for (const { section } of [technician, supervisor])
    await section.getByRole('button', { name: 'Sign in as' }).click();
  await technician.app.getByText(sites.yasmin.name).waitFor();

  await page.getByRole('switch', { name: 'Airplane mode' }).check();
  await doShortVisit(technician);
  await page.getByRole('switch', { name: 'Airplane mode' }).uncheck();

  await supervisor.openTab(t('tab.Approvals'));
  await supervisor.tap(sites.yasmin.name);
  await supervisor.tap(t('review.approveAndNext'));
  await supervisor.app.getByRole('heading', { name: sites.yasmin.name }).first().waitFor({ state: 'hidden' });
  await supervisor.tap(t('common.back'));
  await supervisor.tap(sites.hittin.name);
  await supervisor.tap(t('review.approveAndNext'));
  const pdf = page.getByRole('listitem').filter({ hasText: sites.hittin.name }).getByRole('link');
  await savePages('report', await (await page.request.get(String(await pdf.getAttribute('href')))).body());

  await technician.tap(t('common.back'));
  await page.getByRole('button', { name: 'Push an emergency' }).click();
  await technician.section.getByRole('button', { name: t('system.task_assigned.title') }).click();
  await shoot('dev-page', page);

  const fahad = await handTo(page, people.fahad);
  await shoot('phone-arabic', fahad.bezel);

  const unni = await handTo(page, people.unni);
  await measureLining(unni, '4.2');
  await scrollTo(unni.app.getByText(labelIn(brakeLining.label, unni.language)));
  await shoot('phone-malayalam', unni.bezel);

  await supervisor.tap(t('common.back'));
  await page.getByRole('button', { name: 'At a desk' }).click();
  await page.setViewportSize({ width: 1500, height: 920 });
  await supervisor.tap(sites.murabba.name);
  await shoot('review', supervisor.bezel);
}
