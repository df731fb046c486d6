import type { Locator } from '@playwright/test';
import { sizes, type Phone } from './support';
import { expect, test } from './visit/fixtures';

const videoState = (video: Locator, name: 'videoWidth' | 'currentTime') =>
  expect.poll(() => video.evaluate((element: HTMLVideoElement, key) => element[key], name));

test('with no network the app opens, scans, has its Arabic type, and keeps a photo across a restart', async ({
  team,
  openVisit,
}) => {
  const { phone, erpHas } = await openVisit();
  const browser = await phone.context.newCDPSession(phone.page);
  async function restart() {
    await browser.send('Network.clearBrowserCache');
    await phone.page.reload();
    await phone.named(team.client.name).click();
  }
  await phone.installed();
  await phone.goOffline();

  await restart();
  expect(
    await phone.page.evaluate(async () => (await document.fonts.load('600 16px "Noto Sans"', 'م')).length),
  ).toBe(1);
  await phone.arrive();
  await phone.scan(team.liftA.qrCode);
  await phone.photograph();
  await expect(phone.text('upload.queued')).toBeVisible();

  await restart();
  await phone.goOnline();
  await erpHas({ scans: [{ result: 'match' }], media: [{ uploadState: 'done' }] });
});

test('nothing but map tiles comes from a third party, and the map and the QR decoder load only when used', async ({
  gateway,
  team,
  openVisit,
}) => {
  const { phone } = await openVisit();
  const requested: URL[] = [];
  const loaded = (part: string) => requested.some(({ pathname }) => pathname.includes(part));
  phone.page.on('request', (request) => requested.push(new URL(request.url())));
  // The gateway's policy would block a stray request before it was made.
  phone.page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) phone.faults.push(message.text());
  });

  await phone.page.reload();
  await phone.named(team.client.name).click();
  await phone.arrive();
  expect([loaded('leaflet-src'), loaded('zxing')]).toEqual([false, false]);

  await phone.scan(team.liftA.qrCode);
  await phone.photograph();
  await phone.backToTabs();
  const [tile] = await Promise.all([
    phone.page.waitForResponse(/\/\d+\/\d+\/\d+/),
    phone.tab('tab.Map').click(),
  ]);
  expect([loaded('leaflet-src'), loaded('zxing')]).toEqual([true, true]);
  expect(new Set(requested.map(({ origin }) => origin))).toEqual(
    new Set([gateway.url, new URL(tile.url()).origin]),
  );
  expect(await tile.request().headerValue('referer')).toBe(`${gateway.url}/`);
});

test('a recording stops by itself at 60 s, is accepted by the gateway, and plays for the supervisor', async ({
  team,
  openVisit,
  openPhone,
}) => {
  const { phone, erpHas } = await openVisit();
  await phone.page.clock.install();
  await phone.arrive();
  await phone.scan(team.liftA.qrCode);
  await phone.tap('media.take.video');
  await phone.tap('camera.record');
  await expect(phone.page.getByRole('timer')).not.toContainText('0:00');
  await phone.page.clock.fastForward(60_000);
  await erpHas({ media: [{ kind: 'video', uploadState: 'done' }] });

  await phone.tap('step.checklist');
  await phone.fillChecklist();
  await phone.tap('step.after');
  await phone.photograph();
  for (const step of ['step.check_out', 'step.report', 'preview.submit'] as const) await phone.tap(step);
  await erpHas({ status: 'awaiting_approval' });

  const desk = await openPhone({ as: team.supervisor, size: sizes.wide });
  await desk.review(team.client.name);
  const thumbnail = desk.named('Video, Before');
  await videoState(thumbnail.locator('video'), 'videoWidth').toBeGreaterThan(0);
  await thumbnail.click();
  await videoState(desk.page.getByRole('dialog').locator('video'), 'currentTime').toBeGreaterThan(0);
});

async function signOut(phone: Phone) {
  await phone.backToTabs();
  await phone.tab('tab.Settings').click();
  await phone.button('signOut.action').click();
}

test('a shared browser keeps four people’s unsent work, and has room for more once it is sent', async ({
  gateway,
  team,
  openVisit,
}) => {
  const others = [1, 2, 3, 4].map((n) => ({
    ...team.colleague,
    id: `${team.colleague.id}-${n}`,
    employeeCode: `${team.colleague.employeeCode}${n}`,
  }));
  await gateway.erp.save('employees', others);
  for (const { id } of others) await team.addTask({ assigneeId: id });
  const { phone, erpHas } = await openVisit();
  const fifth = others.pop()!;

  async function leaveUnsentWork() {
    await phone.goOffline();
    await phone.arrive();
    await signOut(phone);
    await phone.button('signOut.anyway').click();
    await expect(phone.button('signIn.submit')).toBeVisible();
    await phone.goOnline();
  }
  await leaveUnsentWork();
  for (const employee of others) {
    await phone.signIn(employee);
    await phone.named(team.client.name).click();
    await leaveUnsentWork();
  }

  await phone.trySignIn(fifth);
  await expect(phone.text('failure.not_saved')).toBeVisible();

  await phone.signIn(team.technician);
  await erpHas({ status: 'in_progress' });
  await phone.tab('tab.Settings').click();
  await expect(phone.pendingCount).toHaveText('0');
  await signOut(phone);
  await phone.signIn(fifth);
  await expect(phone.named(team.client.name)).toBeVisible();
});
