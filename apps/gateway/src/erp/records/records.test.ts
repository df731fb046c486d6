import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { password } from '../../../../../test/support/api';
import { createTeam, template } from '../../../../../test/support/company';
import { entriesFor, submitVisit } from '../../../../../test/support/entries';
import { erpKey } from '../../../../../test/support/environment';
import { startGateway, type TestGateway } from '../../../../../test/support/gateway';
import * as passwords from '../../accounts/passwords';

const hashPassword = vi.spyOn(passwords, 'hashPassword');
afterAll(() => hashPassword.mockRestore());

let gateway: TestGateway;
beforeAll(async () => {
  gateway = await startGateway({ sendsInBackground: false });
});
afterAll(() => gateway.stop());

const about = (pattern: RegExp) => expect.stringMatching(pattern);
const versionOf = async ({ id }: { id: string }) => (await gateway.erp.task(id)).version;

describe('a push', () => {
  it('needs the very key', async () => {
    for (const key of ['', erpKey.slice(0, -1), `${erpKey}0`, erpKey.toUpperCase()]) {
      const reply = await gateway.nobody.post('/erp/clients', [], { authorization: `Bearer ${key}` });
      expect(reply).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    }
  });

  it('holds up to 1,000 records, and must hold records', async () => {
    expect(await gateway.erp.verdicts('tasks', [])).toEqual([]);
    expect((await gateway.erp.post('/erp/tasks', Array(1001).fill({}))).status).toBe(413);
    expect((await gateway.erp.post('/erp/tasks', 'a task')).status).toBe(422);
    expect((await gateway.erp.post('/erp/tasks')).status).toBe(422);
  });

  it('may come with no Content-Type, as from an ERPNext webhook', async () => {
    const reply = await fetch(`${gateway.url}/erp/clients`, {
      method: 'POST',
      headers: gateway.erp.headers,
      body: new TextEncoder().encode(JSON.stringify({ id: 41, name: 'برج', lat: 24, lng: 46 })),
    });
    expect(await reply.json()).toEqual({ results: [{ id: '41', ok: true }] });
  });

  it('refuses each wrong record alone, naming the field and the cause', async () => {
    const { client } = await createTeam(gateway);
    const named = (id: string, more = {}) => ({ ...client, id: `${client.id}${id}`, ...more });
    expect(
      await gateway.erp.verdicts('clients', [
        named('a', { lat: '0', lng: 0 }),
        named('b', { name: undefined, lat: 91 }),
        null,
        named('twins'),
        named('twins'),
        named('rivals'),
        named('rivals', { name: 'Another' }),
      ]),
    ).toEqual([
      about(/^lat: .*0,0/),
      about(/^name: Is required; lat: .*90/),
      'Must be an object',
      'ok',
      'ok',
      about(/^id: .*twice/),
      about(/^id: .*twice/),
    ]);
  });

  it('that makes a table much larger has PostgreSQL plan for the new size', async () => {
    const sites = Array.from({ length: 1000 }, (_, index) => ({
      id: `site ${index}`,
      name: 'Olaya Towers North',
      lat: 24,
      lng: 46,
    }));
    await gateway.erp.save('clients', sites);
    const [known] = await gateway.query(`select reltuples from pg_class where relname = 'clients'`);
    expect(known!.reltuples).toBeGreaterThanOrEqual(1000);
  });

  it('of the same records, however they are spelled, writes and hashes nothing', async () => {
    const { technician, client, liftA, addTask } = await createTeam(gateway);
    const task = await addTask({ notes: 'Door & lock' });
    const phone = await gateway.signIn(technician.employeeCode);
    const { cursor } = await phone.sync();
    const tables = ['employees', 'clients', 'elevators', 'checklist_templates', 'tasks', 'notifications'];
    const writers = () =>
      gateway.query(
        tables.map((table) => `select sum(xmin::text::bigint) from ${table}`).join(' union all '),
      );
    const before = await writers();
    expect(hashPassword).toHaveBeenCalled();
    hashPassword.mockClear();

    const { erp } = gateway;
    await erp.save('employees', {
      ...technician,
      role: ' Technician',
      active: '1',
      whatsappNumber: false,
      salary: 9,
    });
    await erp.save('clients', {
      ...client,
      lat: `${client.lat}`,
      whatsappNumber: client.whatsappNumber.replace('+966', '0'),
      language: '',
    });
    await erp.save('elevators', { ...liftA, qrCode: `${liftA.qrCode}\r\n` });
    await erp.save('checklist-templates', { ...template, version: `${template.version}` });
    await erp.save('tasks', {
      ...task,
      elevatorIds: liftA.id,
      notes: '<p>Door &amp; lock</p>',
      visitType: 'ROUTINE',
      reportedAt: false,
      cancelled: 0,
      status: 'completed',
      version: 99,
    });

    expect(await writers()).toEqual(before);
    expect(hashPassword).not.toHaveBeenCalled();
    expect(await phone.sync(cursor)).toMatchObject({ cursor, tasks: [], notifications: [] });
  });
});

describe('employees', () => {
  it('keep the password and language of their first push', async () => {
    const { technician } = await createTeam(gateway);
    await gateway.erp.save('employees', { ...technician, password: 'another-password', language: 'ml' });
    expect((await gateway.signIn(technician.employeeCode)).employee.language).toBe('en');
  });

  it('may swap codes in one push, but not take one that stays in use', async () => {
    const { technician, colleague, supervisor } = await createTeam(gateway);
    const coded = (person: object, { employeeCode }: { employeeCode: string }) => ({
      ...person,
      employeeCode: employeeCode.toLowerCase(),
    });
    expect(
      await gateway.erp.verdicts('employees', [
        coded(technician, colleague),
        coded(colleague, supervisor),
        supervisor,
      ]),
    ).toEqual([
      `employeeCode: Is already in use by "${colleague.id}"`,
      `employeeCode: Is already in use by "${supervisor.id}"`,
      'ok',
    ]);
    await gateway.erp.save('employees', [coded(technician, colleague), coded(colleague, technician)]);
    expect((await gateway.signIn(colleague.employeeCode)).employee.id).toBe(technician.id);
  });

  it('may name a supervisor who comes later, but not one who is refused or below them', async () => {
    const { supervisor, technician } = await createTeam(gateway);
    const person = (id: string, supervisorId: string | null) => ({
      ...supervisor,
      id,
      employeeCode: id,
      supervisorId,
      password: null,
    });
    const unknown = about(/^supervisorId: No employee/);
    const cycle = about(/^supervisorId: .*cycle/);
    expect(
      await gateway.erp.verdicts('employees', [
        person('early', 'later'),
        person('later', null),
        person('third', 'second'),
        person('second', 'nobody'),
        person('self', 'self'),
        person('under self', 'self'),
        { ...supervisor, supervisorId: technician.id },
        technician,
      ]),
    ).toEqual(['ok', 'ok', unknown, unknown, cycle, unknown, cycle, 'ok']);
  });

  it('lose their sessions for good when deactivated', async () => {
    const { technician } = await createTeam(gateway);
    const phone = await gateway.signIn(technician.employeeCode);
    await gateway.erp.save('employees', { ...technician, active: false });
    await gateway.erp.save('employees', technician);
    expect((await phone.get('/sync')).body.code).toBe('session_revoked');
    expect((await gateway.login(technician.employeeCode, phone.installId, password)).status).toBe(200);
  });
});

describe('elevators', () => {
  it('may swap QR codes in one push, but not share one', async () => {
    const { liftA, liftB } = await createTeam(gateway);
    const lift = (id: string, qrCode: string) => ({ ...liftA, id, qrCode });
    expect(
      await gateway.erp.verdicts('elevators', [
        lift(liftA.id, liftB.qrCode),
        lift(liftB.id, liftA.qrCode),
        lift('one', 'shared'),
        lift('other', 'shared'),
        { ...lift('lost', 'free'), clientId: 'nobody' },
        lift('found', 'free'),
      ]),
    ).toEqual([
      'ok',
      'ok',
      'qrCode: Is already in use by "other"',
      'qrCode: Is already in use by "one"',
      about(/^clientId: No client has the id "nobody"/),
      'ok',
    ]);
  });

  it('still match by their old label in a task that was pushed before the new one', async () => {
    const { technician, liftA, addTask } = await createTeam(gateway);
    const task = await addTask();
    await gateway.erp.save('elevators', { ...liftA, qrCode: `${liftA.qrCode}-2` });
    await (await gateway.signIn(technician.employeeCode)).save(entriesFor(task.id).scan(liftA.qrCode));
    expect((await gateway.erp.task(task.id)).scans).toMatchObject([{ result: 'match' }]);
  });

  it('move to another client only once no open task names them', async () => {
    const [here, there] = [await createTeam(gateway), await createTeam(gateway)];
    const naming = await here.addTask();
    const bystanders = [await here.addTask({ elevatorIds: [here.liftB.id] }), await there.addTask()];
    const moved = { ...here.liftA, clientId: there.client.id };
    expect(await gateway.erp.verdicts('elevators', moved)).toEqual([
      `clientId: Cannot change while the open task "${naming.id}" names this elevator`,
    ]);
    await gateway.erp.save('tasks', { ...naming, cancelled: true });
    await gateway.erp.save('elevators', moved);
    await gateway.erp.save('tasks', { ...naming, cancelled: true });
    expect(await Promise.all(bystanders.map(versionOf))).toEqual([2, 2]);
  });
});

describe('a checklist template', () => {
  it('never changes under the same version, and needs items with their own keys', async () => {
    await gateway.erp.save('checklist-templates', template);
    const [first] = template.items;
    expect(
      await gateway.erp.verdicts('checklist-templates', [
        { ...template, items: [first] },
        { id: 'twice', version: 1, items: [first, first] },
        { id: 'empty', version: 1, items: [] },
        { id: 'long', version: 1, items: Array(301).fill(0) },
      ]),
    ).toEqual([
      about(/^version: .*never changes/),
      about(/^items.1.key: /),
      'items: May not be empty',
      'items: May hold at most 300',
    ]);
  });

  it('reaches, in its newest version, only the tasks that no visit has pinned', async () => {
    const { technician, addTask } = await createTeam(gateway);
    const version = (number: number) => ({ ...template, id: technician.id, version: number });
    await gateway.erp.save('checklist-templates', version(2));
    const free = await addTask({ checklistTemplateId: technician.id });
    const pinned = await addTask({ checklistTemplateId: technician.id });
    const phone = await gateway.signIn(technician.employeeCode);
    await phone.save(entriesFor(pinned.id).checkIn());
    const { cursor } = await phone.sync();

    await gateway.erp.save('checklist-templates', version(1));
    expect((await phone.sync(cursor)).tasks).toEqual([]);
    await gateway.erp.save('checklist-templates', [version(4), version(3)]);
    expect(await phone.sync(cursor)).toMatchObject({
      tasks: [{ id: free.id, templateVersion: 4 }],
      templates: [{ version: 4 }],
    });
  });
});

it("renews an open task for any change to its file, and leaves a completed one's version alone", async () => {
  const { technician, supervisor, client, liftB, addTask } = await createTeam(gateway);
  const [returned, done] = [await addTask(), await addTask()];
  const phone = await gateway.signIn(technician.employeeCode);
  const desk = await gateway.signIn(supervisor.employeeCode);
  await desk.save((await submitVisit(gateway, phone, returned)).entries.sendBack());
  await desk.save((await submitVisit(gateway, phone, done)).entries.approve());

  for (const [kind, record] of [
    ['clients', { ...client, address: 'Tahlia Street' }],
    ['elevators', { ...liftB, label: 'Service lift' }],
    ['employees', { ...technician, name: 'Tariq Al Harbi' }],
    ['employees', { ...supervisor, name: 'Salma Al Otaibi' }],
  ] as const) {
    const { cursor } = await phone.sync();
    await gateway.erp.save(kind, record);
    expect((await phone.sync(cursor)).tasks).toMatchObject([{ id: returned.id }]);
  }
  const found = await desk.get(`/tasks?q=tahlia+${client.contractNo}+al+harbi`);
  expect(found.body.tasks).toMatchObject([{ id: done.id }]);
});

it('keeps the rules when pushes race on two gateways', async () => {
  const second = await startGateway({ environment: gateway.environment });
  const race = async (kind: 'employees' | 'elevators' | 'tasks', one: unknown, other: unknown) =>
    (await Promise.all([gateway.erp.verdicts(kind, one), second.erp.verdicts(kind, other)]))
      .flat()
      .filter((verdict) => verdict === 'ok');
  try {
    for (let round = 0; round < 5; round++) {
      const { technician, colleague, liftA, liftB, addTask } = await createTeam(gateway);
      const under = (person: object, { id }: { id: string }) => ({ ...person, supervisorId: id });
      expect(
        await race('employees', under(technician, colleague), under(colleague, technician)),
      ).toHaveLength(1);
      expect(
        await race('elevators', { ...liftA, qrCode: liftA.id }, { ...liftB, qrCode: liftA.id }),
      ).toHaveLength(1);
      const first = await addTask();
      const tasks = Array.from({ length: 20 }, (_, index) => ({ ...first, id: `${first.id}/${index}` }));
      expect(await race('tasks', tasks, tasks.toReversed())).toHaveLength(40);
      expect(
        await gateway.query(`select from notifications where employee_id = '${technician.id}'`),
      ).toHaveLength(21);
    }
  } finally {
    await second.stop();
  }
});
