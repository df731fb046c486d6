import { createTranslator } from '@emt/i18n';
import { managementNumber } from '../support/environment';
import { sizes } from './support';
import { expect, test } from './visit/fixtures';

test.use({ gatewayGroup: 'alerts' });

test('a task goes from the ERP through an offline visit, a return and an approval to the client', async ({
  gateway,
  team,
  openVisit,
  openPhone,
}) => {
  const { taskId, phone, erpHas } = await openVisit();
  const reason = 'Show the brake from the side';

  await test.step('the technician does the whole visit with no network, and restarts the app on the way', async () => {
    await phone.goOffline();
    await phone.arrive();
    await expect(phone.text('status.in_progress')).toBeVisible();
    await phone.page.reload();
    await phone.named(team.client.name).click();
    await phone.finish(team.liftA.qrCode);
    await erpHas({ status: 'assigned', visits: [] });
  });

  await test.step('the network returns, and all of it arrives with no tap', async () => {
    await phone.goOnline();
    await erpHas({
      status: 'awaiting_approval',
      visits: [{ flaggedOffsite: false, departAt: expect.any(String) }],
      scans: [{ result: 'match', elevatorId: team.liftA.id }],
      answers: [{ value: true }, { value: 7.5 }],
      media: [{ uploadState: 'done' }, { uploadState: 'done' }],
    });
  });

  const desk = await openPhone({ as: team.supervisor, size: sizes.wide });
  const photos = desk.page.getByRole('button', { name: /Before|After/ }).locator('img');

  await test.step('the supervisor sees the evidence and returns the task', async () => {
    await desk.review(team.client.name);
    await expect(photos).toHaveCount(2);
    await expect(photos.first()).not.toHaveJSProperty('naturalWidth', 0);
    await desk.button('review.return').click();
    await desk.field('review.returnNote').fill(reason);
    await desk.button('review.returnConfirm').click();
  });

  await test.step('the technician reads why, adds a photo and submits again with no second trip', async () => {
    await phone.sees(reason);
    await phone.row('step.after').click();
    await phone.photograph('mediaKind.photo');
    await phone.tap('step.report');
    await phone.tap('preview.submit');
    await erpHas({ status: 'awaiting_approval', visits: [{}], media: [{}, {}, { uploadState: 'done' }] });
  });

  await test.step('the supervisor approves, which seals the report', async () => {
    await expect(desk.named(team.client.name)).toContainText(desk.t('exception.resubmitted'));
    await desk.review(team.client.name);
    await expect(photos).toHaveCount(3);
    await desk.button('review.approve').click();
    await erpHas({ status: 'completed', fingerprint: expect.stringMatching(/^[0-9a-f]{64}$/) });
  });

  await test.step('management and the client hear of each change in order, and the client gets the report', async () => {
    const t = createTranslator('ar');
    const statuses = (
      ['in_progress', 'awaiting_approval', 'in_progress', 'awaiting_approval', 'completed'] as const
    ).map((status) => t(`status.${status}`));
    const inbox = (number: string) =>
      gateway.whatsapp.inbox(number).filter(({ text }) => text.includes(taskId));
    const heardBy = (number: string) =>
      inbox(number).map(({ pdf, parameters }) => (pdf ? 'the PDF' : parameters[1]));

    await expect.poll(() => heardBy(managementNumber)).toEqual(statuses);
    await expect.poll(() => heardBy(team.client.whatsappNumber)).toEqual([...statuses, 'the PDF']);
    expect(
      inbox(team.client.whatsappNumber)
        .map(({ text }) => text)
        .join(),
    ).not.toContain(reason);
  });
});
