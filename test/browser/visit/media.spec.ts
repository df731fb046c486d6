import { entriesFor } from '../../support/entries';
import { expect, test } from './fixtures';

test('a photo and a video are queued, uploaded, viewed and deleted', async ({ openVisit }) => {
  const { phone, erpHas } = await openVisit();
  const dialog = phone.page.getByRole('dialog');
  await phone.arrive();
  await phone.row('step.before').click();
  await phone.goOffline();
  await phone.photograph();
  await phone.tap('mediaKind.video');
  await phone.tap('camera.record');
  await expect(dialog.getByRole('timer')).not.toContainText('0:00');
  await phone.tap('camera.stop');
  await expect(phone.text('upload.queued')).toHaveCount(2);

  await phone.goOnline();
  await expect(phone.text('upload.done')).toHaveCount(2);
  await phone.named('Video, Before').click();
  await expect
    .poll(() => dialog.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await phone.tap('media.next');
  await expect(dialog.getByRole('img', { name: 'Photo, Before' })).toBeVisible();
  await phone.tap('common.close');

  await phone.named('Photo, Before').locator('..').getByRole('button', { name: 'Delete' }).click();
  await dialog.getByRole('button', { name: 'Delete' }).click();
  await erpHas({ media: [{ kind: 'video', phase: 'before', uploadState: 'done' }] });
});

test('an upload that fails gives its reason and can be tried again', async ({ openVisit }) => {
  const { phone, erpHas } = await openVisit();
  await phone.arrive();
  await phone.row('step.after').click();
  const mendFiles = await phone.page.evaluateHandle(() => {
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = function () {
      return Promise.resolve(new ArrayBuffer(this.size));
    };
    return () => void (Blob.prototype.arrayBuffer = arrayBuffer);
  });
  await phone.photograph();
  await phone.sees('The file is not a readable photo or video');

  await mendFiles.evaluate((mend) => mend());
  await phone.tap('upload.retry');
  await erpHas({ media: [{ phase: 'after', uploadState: 'done' }] });
});

test('the last of 20 places is kept for the empty section, and a deletion makes room', async ({
  gateway,
  team,
  openVisit,
}) => {
  const { id } = await team.addTask({ assigneeId: team.colleague.id });
  const colleague = await gateway.signIn(team.colleague.employeeCode);
  await colleague.save(...Array.from({ length: 19 }, () => entriesFor(id).media('before', 1000)));
  const { phone } = await openVisit({ id });
  await phone.arrive();
  await phone.row('step.before').click();
  await phone.sees('The last place is kept');
  await expect(phone.button('mediaKind.photo')).toBeHidden();

  await phone.tab('phase.after').click();
  await phone.photograph();
  await phone.sees('A task holds at most 20 photos and videos');
  await expect(phone.button('mediaKind.photo')).toBeHidden();

  await phone.tap('common.delete');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.button('media.take.photo')).toBeEnabled();
});

test('a photo names the elevator that was just scanned, unless another is chosen', async ({
  team,
  openVisit,
}) => {
  const { liftA, liftB } = team;
  const { phone, erpHas } = await openVisit({ elevatorIds: [liftA.id, liftB.id] });
  await phone.arrive();
  await phone.scan(liftB.qrCode);
  await phone.photograph();
  await phone.named(liftB.label).click();
  await phone.page.getByRole('radio', { name: liftA.label }).click();
  await phone.photograph('mediaKind.photo');
  await erpHas({ media: [{ elevatorId: liftB.id }, { elevatorId: liftA.id }] });
});
