import { devicesReplySchema } from '@emt/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTeam } from '../../../../test/support/company';
import { startGateway, type TestGateway } from '../../../../test/support/gateway';

let gateway: TestGateway;
beforeAll(async () => {
  gateway = await startGateway();
});
afterAll(() => gateway.stop());

it('resets a password, which ends the sessions and the old password', async () => {
  const { id, employeeCode } = (await createTeam(gateway)).technician;
  const phone = await gateway.signIn(employeeCode);
  const reset = (password: string) => gateway.erp.post(`/erp/employees/${id}/password`, { password });
  expect((await reset('short')).status).toBe(422);
  expect((await reset('a new password')).status).toBe(200);
  expect((await phone.get('/sync')).body.code).toBe('session_revoked');
  expect((await gateway.login(employeeCode, phone.installId)).status).toBe(401);
  expect((await gateway.login(employeeCode, phone.installId, 'a new password')).status).toBe(200);
});

it("lists and blocks anyone's device, and frees a supervisor to bind another", async () => {
  const { id, employeeCode } = (await createTeam(gateway)).supervisor;
  const lost = await gateway.signIn(employeeCode);
  const listed = async () =>
    devicesReplySchema
      .parse((await gateway.erp.get('/erp/devices')).body)
      .devices.find(({ employeeId }) => employeeId === id);

  await gateway.erp.post(`/erp/devices/${(await listed())!.id}/block`);
  expect((await lost.get('/sync')).status).toBe(423);
  expect(await listed()).toMatchObject({ status: 'blocked' });
  expect((await gateway.erp.get('/erp/devices')).bytes.toString()).not.toContain(lost.installId);

  await gateway.erp.post(`/erp/employees/${id}/unbind`);
  expect((await gateway.erp.post(`/erp/employees/${id}/unbind`)).status).toBe(200);
  expect((await lost.get('/sync')).body.code).toBe('session_revoked');
  expect((await gateway.login(employeeCode, 'a new phone')).status).toBe(200);
});

it('answers 404 for what does not exist', async () => {
  const replies = await Promise.all([
    gateway.erp.post('/erp/employees/nobody/password', { password: 'a new password' }),
    gateway.erp.post('/erp/employees/%00/unbind'),
    gateway.erp.post('/erp/devices/nothing/block'),
    gateway.erp.get('/erp/tasks/nothing'),
    gateway.erp.get('/erp/media/nothing'),
  ]);
  expect(replies.map(({ body }) => body.code)).toEqual(replies.map(() => 'not_found'));
});

it('takes a pushed password for as long as the person has none', async () => {
  const person = { id: 'newcomer', employeeCode: 'N1', name: 'Nasser', role: 'technician', active: true };
  for (const password of [false, 'the first password', 'the second password'])
    await gateway.erp.save('employees', { ...person, password });
  expect((await gateway.login('N1', 'phone', 'the second password')).status).toBe(401);
  expect((await gateway.login('N1', 'phone', 'the first password')).status).toBe(200);
});
