import { template } from '../../support/company';
import { expect, test } from './fixtures';

test('a refused 12 never leaves the 1 that was saved on the way', async ({ openVisit }) => {
  const { phone, erpHas } = await openVisit();
  await phone.arrive();
  await phone.row('step.checklist').click();
  const lining = phone.entry('lining');

  await lining.press('1');
  await erpHas({ answers: [{ value: 1 }] });
  await lining.blur();
  await lining.press('End');
  await lining.press('2');
  await phone.sees('The value is outside the allowed range');
  await erpHas({ answers: [], findings: [] });

  await lining.fill('٧٫٥');
  await erpHas({ answers: [{ value: 7.5 }] });
  await lining.fill('1');
  await erpHas({ answers: [{ value: 1 }] });
  await lining.press('2');
  await phone.sees('Still saved: 7.5 mm');
  await erpHas({ answers: [{ value: 7.5 }], findings: [] });

  await lining.fill('1.2.3');
  await phone.sees('at most one decimal separator');
  await lining.clear();
  await erpHas({ answers: [] });
});

test('a reading can be made negative without a minus key, and an optional answer can be taken back', async ({
  gateway,
  openVisit,
}) => {
  const items = template.items.map((item) => (item.key === 'lining' ? { ...item, min: -10 } : item));
  await gateway.erp.save('checklist-templates', { ...template, id: 'signed', items });
  const { phone, erpHas } = await openVisit({ checklistTemplateId: 'signed' });
  await phone.arrive();
  await phone.row('step.checklist').click();

  await phone.tap('checklist.sign');
  await phone.page.keyboard.type('2,5');
  const worn = phone.page.getByRole('radio', { name: 'Worn' });
  await worn.click();
  await erpHas({ answers: [{ value: -2.5 }, { value: 'worn' }] });
  await worn.click();
  await erpHas({ answers: [{ value: -2.5 }] });
});

test('half-typed text outlives the background, leaving the screen and a change of language', async ({
  team,
  openVisit,
}) => {
  const { phone, erpHas } = await openVisit();
  const { page } = phone;
  await phone.arrive();
  // The pause in typing never comes, so only leaving can save.
  await page.evaluate(() => {
    const wait = setTimeout;
    Object.assign(window, {
      setTimeout: (work: () => void, ms: number) => (ms === 500 ? 0 : wait(work, ms)),
    });
  });
  const setVisibility = (value: DocumentVisibilityState) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  await phone.field('preview.workNote').fill('Adjusted the br');
  await setVisibility('hidden');
  await setVisibility('visible');
  await erpHas({ workNotes: [{ text: 'Adjusted the br' }] });

  await phone.row('step.checklist').click();
  await phone.entry('lining').fill('7,');
  await phone.entry('remarks').fill('Slight hu');
  await page.goBack();
  await erpHas({ answers: [{ value: 7 }, { value: 'Slight hu' }] });

  await phone.tap('common.back');
  await phone.tab('tab.Settings').click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('tab', { name: 'المهام' }).click();
  await phone.named(team.client.name).click();
  await phone.named('قائمة الفحص').click();
  await expect(page.getByRole('textbox', { name: 'سماكة بطانة الفرامل' })).toHaveValue('7,');
  await expect(page.getByRole('textbox', { name: 'ملاحظات' })).toHaveValue('Slight hu');
});

test('a write that fails says "Not saved", shows no answer, and keeps what was typed', async ({
  openVisit,
}) => {
  const { phone, erpHas } = await openVisit();
  await phone.arrive();
  await phone.row('step.checklist').click();
  await erpHas({ status: 'in_progress' });
  // SQLite runs in a worker, so this is where the page meets its disk.
  const mendDisk = await phone.page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
    return () => void (Worker.prototype.postMessage = postMessage);
  });

  await phone.radio('answer.true').click();
  await phone.sees('Not saved');
  await expect(phone.radio('answer.true')).not.toBeChecked();
  await phone.entry('lining').fill('6,5');
  await expect(phone.entry('lining')).toHaveAttribute('aria-invalid', 'true');
  await phone.sees('0 of 2');

  await mendDisk.evaluate((mend) => mend());
  await phone.tap('common.retry');
  await erpHas({ answers: [{ itemKey: 'lining', value: 6.5 }] });
});

test('a long checklist leads to the required item that is still open', async ({ gateway, openVisit }) => {
  const optional = Array.from({ length: 30 }, (_, index) => ({
    key: `check-${index}`,
    kind: 'bool',
    required: false,
    label: { en: `Check ${index}` },
  }));
  await gateway.erp.save('checklist-templates', {
    ...template,
    id: 'long',
    items: [...optional, ...template.items],
  });
  const { phone } = await openVisit({ checklistTemplateId: 'long' });
  const alarm = phone.page.getByRole('radiogroup', { name: 'Alarm works' });
  await phone.arrive();
  await phone.row('step.checklist').click();
  await phone.button('checklist.showNext', { count: 2 }).click();
  await expect(alarm).toBeInViewport();

  await phone.tap('common.back');
  await phone.row('step.report').click();
  await phone.named('Brake lining').click();
  await expect(phone.entry('lining')).toBeInViewport();
});
