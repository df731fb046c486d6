import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { caller, password } from '../../../../test/support/api';
import { createFakeClock, hourMs, minuteMs } from '../../../../test/support/clock';
import { createTeam, type Team } from '../../../../test/support/company';
import { startGateway } from '../../../../test/support/gateway';
import { DatabaseUnavailable } from '../db/budget';
import { createSignIn } from './sign-in';

const clock = createFakeClock();
const gateway = await startGateway({ clock, variables: { TRUSTED_PROXIES: 'loopback' } });
afterAll(() => gateway.stop());

let team: Team;
let code: string;
beforeEach(async () => {
  clock.advance(hourMs);
  team = await createTeam(gateway);
  code = team.technician.employeeCode;
});

const verdict = ({ status, body }) => `${status} ${body.code ?? 'ok'}`;
const many = async (count: number, send) =>
  (await Promise.all(Array.from({ length: count }, send))).map(verdict).sort();

async function deviceOfTechnician() {
  const supervisor = await gateway.signIn(team.supervisor.employeeCode, team.supervisor.id);
  const { devices } = (await supervisor.get('/devices')).body;
  const device = devices.find(({ employeeId }) => employeeId === team.technician.id);
  return {
    device,
    block: () => supervisor.post(`/devices/${device.id}/block`),
    unbind: () => supervisor.post(`/devices/${device.id}/unbind`),
  };
}

test('a code typed in Arabic digits and lower case signs in', async () => {
  const typed = ` ${code.toLowerCase().replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])} `;
  expect((await gateway.signIn(typed)).employee.id).toBe(team.technician.id);
});

test('of several devices racing for an account, one is bound', async () => {
  expect(await many(5, () => gateway.login(code, randomUUID()))).toEqual([
    '200 ok',
    ...Array(4).fill('403 device_already_bound'),
  ]);
});

test("a device's state is revealed only after a correct password", async () => {
  const { installId } = await gateway.signIn(code);
  await (await deviceOfTechnician()).block();
  expect(verdict(await gateway.login(code, installId, 'wrong'))).toBe('401 invalid_credentials');
  expect(verdict(await gateway.login(code, 'other', 'wrong'))).toBe('401 invalid_credentials');
});

test('a block covers the install and keeps the slot, even after expiry, until an unbind', async () => {
  const phone = await gateway.signIn(code);
  await (await deviceOfTechnician()).block();
  clock.advance(13 * hourMs);
  expect(verdict(await phone.get('/sync'))).toBe('423 device_blocked');
  expect(verdict(await gateway.login(team.colleague.employeeCode, phone.installId))).toBe(
    '423 device_blocked',
  );
  expect(verdict(await gateway.login(code, 'new-phone'))).toBe('403 device_already_bound');

  await (await deviceOfTechnician()).unbind();
  expect(verdict(await gateway.login(code, phone.installId))).toBe('200 ok');
  expect(verdict(await phone.get('/sync'))).toBe('401 session_revoked');
});

test('a supervisor sees when a device was last seen and what it has not sent, but never its install id', async () => {
  const phone = await gateway.signIn(code);
  clock.advance(5 * minuteMs);
  await phone.get('/sync', { 'x-unsent': '7' });
  const { device } = await deviceOfTechnician();
  expect(device).toMatchObject({ unsentCount: 7, lastSeenAt: gateway.now(), status: 'bound' });
  expect(JSON.stringify(device)).not.toContain(phone.installId);
});

test('a phone whose session has expired still reports what it has not sent, and stays expired', async () => {
  const phone = await gateway.signIn(code);
  clock.advance(13 * hourMs);
  await phone.get('/sync', { 'x-unsent': '3' });
  expect((await deviceOfTechnician()).device.unsentCount).toBe(3);
  expect(verdict(await phone.get('/sync'))).toBe('401 session_expired');
});

test('use keeps a session alive, and polling does not', async () => {
  const [used, polling] = [await gateway.signIn(code), await gateway.signIn(team.colleague.employeeCode)];
  clock.advance(11 * hourMs);
  await used.get('/sync');
  expect(verdict(await polling.get('/sync', { 'x-idle-s': String(11 * 3600) }))).toBe('200 ok');
  clock.advance(hourMs);
  expect([verdict(await used.get('/sync')), verdict(await polling.get('/sync'))]).toEqual([
    '200 ok',
    '401 session_expired',
  ]);
});

test('signing out ends the session and keeps the binding', async () => {
  const phone = await gateway.signIn(code);
  await phone.post('/logout');
  expect(verdict(await phone.get('/sync'))).toBe('401 session_revoked');
  expect(verdict(await gateway.login(code, 'other'))).toBe('403 device_already_bound');
});

test('changing a password needs the current one, and ends the other sessions', async () => {
  const earlier = await gateway.signIn(code);
  const phone = await gateway.signIn(code, earlier.installId);
  const change = (currentPassword, newPassword) =>
    phone.post('/me/password', { currentPassword, newPassword });
  expect((await change('wrong', 'a new password')).body.reason).toBe('wrong_password');
  expect(verdict(await change(password, 'short'))).toBe('422 invalid');
  expect(verdict(await change(password, 'caf\u00E9 password'))).toBe('200 ok');
  expect([verdict(await phone.get('/sync')), verdict(await earlier.get('/sync'))]).toEqual([
    '200 ok',
    '401 session_revoked',
  ]);
  expect(verdict(await gateway.login(code, phone.installId))).toBe('401 invalid_credentials');
  expect(verdict(await gateway.login(code, phone.installId, 'cafe\u0301 password'))).toBe('200 ok');
});

test('guessing is throttled alike for real and unknown codes, and never locks the bound phone out', async () => {
  const { installId } = await gateway.signIn(code);
  const expected = [...Array(10).fill('401 invalid_credentials'), ...Array(3).fill('429 throttled')];
  expect(await many(13, () => gateway.login(code, randomUUID(), 'guess'))).toEqual(expected);
  expect(await many(13, () => gateway.login('NOBODY', randomUUID(), 'guess'))).toEqual(expected);
  expect(verdict(await gateway.login(code, installId))).toBe('200 ok');
  expect(verdict(await gateway.login(code, 'other', 'guess'))).toBe('429 throttled');
  clock.advance(15 * minuteMs);
  expect(verdict(await gateway.login(code, 'other', 'guess'))).toBe('401 invalid_credentials');
});

test('an address is throttled by its failures alone, so a depot can share one', async () => {
  const from = (address, employeeCode, installId, typed = password) =>
    caller(gateway.url, { 'x-forwarded-for': address, 'x-install-id': installId }).post('/login', {
      employeeCode,
      password: typed,
    });
  const depot = Array.from({ length: 110 }, (_, n) => ({
    ...team.technician,
    id: `depot-${n}`,
    employeeCode: `D${n}`,
  }));
  await gateway.erp.save('employees', depot);
  expect(new Set(await many(110, (_, n) => from('192.0.2.1', `D${n}`, `phone-${n}`)))).toEqual(
    new Set(['200 ok']),
  );

  expect(await many(112, (_, n) => from('192.0.2.1', `GUESS${n}`, 'laptop', 'guess'))).toEqual([
    ...Array(100).fill('401 invalid_credentials'),
    ...Array(12).fill('429 throttled'),
  ]);
  expect(verdict(await from('192.0.2.1', code, 'new-phone'))).toBe('429 throttled');
  expect(verdict(await from('192.0.2.1', 'D1', 'phone-1'))).toBe('200 ok');
  expect(verdict(await from('192.0.2.2', code, 'new-phone'))).toBe('200 ok');
});

test('past 2,000 sign-ins under way the next is refused at once, until there is room again', async () => {
  const signIn = createSignIn(gateway.context);
  const attempt = { employeeCode: code, password, model: 'Phone', installId: 'phone', address: '192.0.2.3' };
  const away = () => Promise.reject(new DatabaseUnavailable());
  const crowd = Promise.allSettled(
    Array.from({ length: 2000 }, () => signIn({ run: away, transaction: away }, attempt)),
  );

  expect(await signIn(gateway.context.database, attempt)).toMatchObject({ status: 429 });
  await crowd;
  expect(await signIn(gateway.context.database, attempt)).toMatchObject({ ok: true });
});
