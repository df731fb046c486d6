import { expect, test } from 'vitest';
import { password } from '../support/api';
import { hourMs, minuteMs } from '../support/clock';
import { offline, on, once, refusing, working } from './links';
import { must, onSite, photoOf, useWorld } from './world';

const setUp = useWorld();

test('a sign-in says why it failed', async () => {
  const { team, newPhone, until } = await setUp();
  const second = await newPhone();
  const { employeeCode } = team.technician;
  expect(await until(second.client.signIn(employeeCode, 'wrong'))).toMatchObject({
    reason: 'invalid_credentials',
  });
  expect(await second.signIn(team.technician)).toMatchObject({ reason: 'device_already_bound' });
  second.link = offline;
  expect(await second.signIn(team.colleague)).toMatchObject({ reason: 'unreachable' });
  expect(second.client.session.get()).toEqual({ state: 'signed_out', because: null });
});

test('after 12 h without a touch the session expires offline, work goes on, and a sign-in sends it', async () => {
  const { erp, team, task, phone, skip, pass } = await setUp();
  phone.link = offline;
  skip(11 * hourMs);
  phone.client.signals.touched();
  await pass(minuteMs);
  await phone.restart();
  skip(11 * hourMs);
  await phone.sync();
  expect(phone.client.session.get().state).toBe('active');
  skip(hourMs);
  phone.client.signals.touched();
  expect(phone.client.session.get().state).toBe('expired');

  phone.link = working;
  await phone.visit(task);
  await phone.restart();
  await pass(hourMs);
  expect(phone.sentTo('/outbox')).toEqual([]);
  await must(phone.signIn(team.technician));
  expect((await erp.task(task.id)).status).toBe('awaiting_approval');
  expect(phone.unsent()).toBe(0);
});

test('syncing keeps no session alive, and touches do', async () => {
  const { team, phone, phoneOf, skip } = await setUp();
  const used = await phoneOf(team.colleague);
  for (let hour = 0; hour < 13; hour++) {
    skip(hourMs);
    used.client.signals.touched();
    for (const each of [phone, used]) await each.sync();
  }
  expect([phone, used].map(({ client }) => client.session.get().state)).toEqual(['expired', 'active']);
  expect(phone.client.tasks.get()).toHaveLength(1);
});

test.each([
  ['blocked', 'device_blocked'],
  ['unbound', 'session_revoked'],
  ['deactivated', 'session_revoked'],
  ['signed out', null],
])(
  'a phone whose user is %s wipes what it pulled and sent, and keeps the unsent work',
  async (how, because) => {
    const { erp, team, task, phone, phoneOf, until, pass } = await setUp();
    const { online } = (await phoneOf(team.supervisor)).client;
    const { id } = (await must(until(online.devices()))).find(
      ({ employeeId }) => employeeId === team.technician.id,
    )!;
    await must(phone.client.work.scan(task.id, 'already sent'));
    await must(phone.capture(task.id, 'before', await photoOf()));
    await phone.sync();
    const secrets = [team.client.contractNo, team.client.address, 'already sent'];
    expect(secrets.filter(phone.disk.holds)).toEqual(secrets);

    await must(phone.capture(task.id, 'after', await photoOf()));
    if (how === 'blocked') await must(until(online.blockDevice(id)));
    if (how === 'unbound') await must(until(online.unbindDevice(id)));
    if (how === 'deactivated') await erp.save('employees', { ...team.technician, active: false });
    await (how === 'signed out' ? phone.client.signOut() : phone.sync());

    expect(phone.client.tasks.get()).toEqual([]);
    expect(secrets.filter(phone.disk.holds)).toEqual([]);
    expect(phone.disk.mediaPaths()).toHaveLength(1);
    await phone.restart();
    expect(phone.client.session.get()).toEqual({ state: 'signed_out', because });

    if (how === 'blocked') await must(until(online.unbindDevice(id)));
    await erp.save('employees', team.technician);
    await must(phone.signIn(team.technician));
    await pass(minuteMs);
    expect(phone.file(task.id).media).toMatchObject([{ uploadState: 'done' }, { uploadState: 'done' }]);
  },
);

test('a lost phone whose session has expired still learns that it is blocked', async () => {
  const { team, phone, phoneOf, until, skip, pass } = await setUp();
  skip(13 * hourMs);
  await phone.sync();
  const { online } = (await phoneOf(team.supervisor)).client;
  const devices = await must(until(online.devices()));
  await must(
    until(online.blockDevice(devices.find(({ employeeId }) => employeeId === team.technician.id)!.id)),
  );
  await pass(10 * minuteMs);

  expect(phone.client.session.get()).toEqual({ state: 'signed_out', because: 'device_blocked' });
  expect(phone.disk.holds(team.client.name)).toBe(false);
});

test('a sign-out on a full disk holds, and its wipe is finished at the next start', async () => {
  const { team, phone } = await setUp();
  phone.disk.isFull = () => true;
  await must(phone.client.signOut());
  phone.disk.isFull = () => false;
  await phone.restart();

  expect(phone.client.session.get().state).toBe('signed_out');
  expect(phone.disk.holds(team.client.name)).toBe(false);
});

test('signing in over someone’s expired session signs them out first', async () => {
  const { erp, team, task, phone, skip } = await setUp();
  skip(13 * hourMs);
  await must(phone.client.work.checkIn(task.id, onSite, phone.nowMs()));
  await must(phone.signIn(team.colleague));

  expect(phone.client.session.get()).toMatchObject({ state: 'active', employee: { id: team.colleague.id } });
  expect(phone.disk.holds(team.client.contractNo)).toBe(false);
  expect((await erp.task(task.id)).visits).toEqual([]);
});

test('a late refusal of an old token does not end the session that replaced it', async () => {
  const { team, phone, sleep, pass } = await setUp();
  phone.link = on(
    '/sync',
    once((sent, forward) => sleep(5000).then(() => refusing('session_revoked')(sent, forward))),
  );
  void phone.client.syncNow();
  await pass(1000);
  await must(phone.signIn(team.technician));
  await pass(minuteMs);
  expect(phone.client.session.get().state).toBe('active');
});

test('a password is changed without ending the session', async () => {
  const { team, phone, until } = await setUp();
  const { client } = phone;
  const changed = 'another-long-password';
  expect(await until(client.online.changePassword('wrong', changed))).toMatchObject({
    reason: 'wrong_password',
  });
  await must(until(client.online.changePassword(password, changed)));
  await must(phone.sync());
  await must(until(client.signIn(team.technician.employeeCode, changed)));
});

test('a language that was picked goes to the gateway, and otherwise a sign-in takes the employee’s', async () => {
  const { team, phone } = await setUp();
  const languageAfterSignIn = async (person: typeof team.technician) => {
    await must(phone.signIn(person));
    const { language } = phone.client.preferences.get();
    await must(phone.client.signOut());
    return language;
  };
  phone.link = offline;
  await must(phone.client.setLanguage('bn'));
  await phone.restart();
  phone.link = working;
  await phone.sync();
  await must(phone.client.signOut());
  expect(await languageAfterSignIn(team.colleague)).toBe('en');

  await must(phone.client.setLanguage('ml'));
  expect(await languageAfterSignIn(team.colleague)).toBe('ml');
  expect(await languageAfterSignIn(team.technician)).toBe('bn');
  expect(await languageAfterSignIn(team.colleague)).toBe('ml');
});

test('the ERP’s change to an employee reaches their session', async () => {
  const { erp, team, phone } = await setUp();
  await erp.save('employees', { ...team.technician, name: 'Tariq Al-Harbi' });
  await phone.sync();
  await phone.restart();
  expect(phone.client.session.get()).toMatchObject({ employee: { name: 'Tariq Al-Harbi' } });
});
