import { expect, test } from './support';

test('Sign-in names each mistake, and a change of language loses nothing typed', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await expect(phone.text('signIn.binds.browser')).toBeVisible();
  await phone.button('signIn.submit').click();
  await expect(phone.text('field.required')).toHaveCount(2);

  await phone.trySignIn({ ...team.technician, password: 'not-the-password' });
  await expect(phone.text('failure.invalid_credentials')).toBeVisible();

  await phone.installed();
  await phone.goOffline();
  const inArabicDigits = team.technician.employeeCode
    .toLowerCase()
    .replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[+digit]);
  await phone.trySignIn({ ...team.technician, employeeCode: ` ${inArabicDigits} ` });
  await expect(page.getByText('Cannot sign in, check connection')).toBeVisible();

  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByText('تعذّر تسجيل الدخول، تحقق من الاتصال')).toBeVisible();
  await phone.goOnline();
  await page.getByRole('button', { name: 'تسجيل الدخول' }).click();
  await expect(page.getByText('لا توجد مهام مُسندة اليوم.')).toBeVisible();
});

test('a second tab says that the app is open, and starts once the first is closed', async ({
  gateway,
  team,
  openPhone,
}) => {
  const phone = await openPhone({ as: team.technician });
  const second = await phone.context.newPage();
  await second.goto(gateway.url);
  await expect(second.getByText(phone.t('startUp.alreadyOpen'))).toBeVisible();

  await phone.page.close();
  await second.getByRole('button', { name: phone.t('common.retry') }).click();
  await expect(second.getByText('No tasks assigned today.')).toBeVisible();
});

test('a changed password is the one that signs in next', async ({ team, openPhone }) => {
  const phone = await openPhone({ as: team.technician });
  await phone.tab('tab.Settings').click();
  await phone.button('password.title').click();
  await phone.field('password.current').fill('not-the-password');
  await phone.field('password.new').fill('short');
  await phone.button('common.save').click();
  await expect(phone.page.getByRole('alert')).toContainText('Use at least 10 characters.');

  await phone.button('common.back').click();
  await phone.button('common.keepEditing').click();
  await phone.field('password.new').fill('a new long password');
  await phone.button('common.save').click();
  await expect(phone.text('failure.wrong_password')).toBeVisible();

  await phone.field('password.current').fill(team.technician.password);
  await phone.button('common.save').click();
  await phone.button('signOut.action').click();
  await phone.signIn({ ...team.technician, password: 'a new long password' });
});

test('after 12 hours away the tasks are still there, and a sign-in starts syncing again', async ({
  gateway,
  team,
  openPhone,
}) => {
  await team.addTask();
  const phone = await openPhone({ as: team.technician });
  const rows = phone.page.getByRole('button', { name: team.client.name });
  await expect(rows).toHaveCount(1);

  await gateway.query(
    `update sessions set last_active_at = now() - interval '13 hours' from devices where devices.id = device_id and employee_id = '${team.technician.id}'`,
  );
  await expect(phone.button('sync.expired')).toBeVisible();
  await team.addTask();
  await expect(rows).toHaveCount(1);

  await phone.button('sync.expired').click();
  await phone.field('signIn.password').fill(team.technician.password);
  await phone.button('signIn.submit').click();
  await expect(rows).toHaveCount(2);
  await expect(phone.button('sync.expired')).toBeHidden();
});

test("Settings works from the keyboard, keeps its choices, and follows the browser's Back", async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone({ as: team.technician });
  const wifiOnly = phone.page.getByRole('switch');
  await phone.tab('tab.Settings').press('Enter');
  await wifiOnly.press('Space');
  await expect(wifiOnly).toBeChecked();

  await phone.page.reload();
  await phone.tab('tab.Settings').click();
  await phone.button('attention.title').click();
  await expect(phone.text('attention.none')).toBeVisible();
  await phone.page.goBack();
  await expect(wifiOnly).toBeChecked();
});
