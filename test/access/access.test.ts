import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { entryKinds } from '@emt/domain';
import { afterAll, expect, test } from 'vitest';
import { password } from '../support/api';
import { createFakeClock } from '../support/clock';
import { entriesFor, submitVisit } from '../support/entries';
import { everyEntry } from '../support/every-entry';
import { startGateway } from '../support/gateway';
import { createCast } from './cast';

const served = new Set<string>();
const listRoutes = ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const each of [method].flat()) if (each !== 'HEAD') served.add(`${each} ${url}`);
  });

subscribe('fastify.initialization', listRoutes);
const gateway = await startGateway({ clock: createFakeClock() });
unsubscribe('fastify.initialization', listRoutes);
afterAll(() => gateway.stop());

const { team, callers, addTask, bystander } = await createCast(gateway);
const task = await addTask();
const [photo] = (await submitVisit(gateway, callers.assignee, task)).photos;
const [delivery] = (await callers.supervisor.get(`/tasks/${encodeURIComponent(task.id)}/deliveries`)).body
  .deliveries;

// prettier-ignore
const who = {
  //              nobody assignee former colleague supervisor otherSupervisor blocked deactivated wrongInstall erp
  anyone:         [200,  200,     200,   200,      200,       200,            200,    200,        200,         200],
  passwordHolder: [422,  401,     401,   401,      401,       401,            401,    401,        401,         422],
  metaToken:      [403,  403,     403,   403,      403,       403,            403,    403,        403,         403],
  metaSignature:  [401,  401,     401,   401,      401,       401,            401,    401,        401,         401],
  employees:      [401,  200,     200,   200,      200,       200,            423,    401,        401,         401],
  readers:        [401,  200,     404,   404,      200,       404,            423,    401,        401,         401],
  author:         [401,  200,     404,   404,      404,       404,            423,    401,        401,         401],
  supervisors:    [401,  403,     403,   403,      200,       200,            423,    401,        401,         401],
  theSupervisor:  [401,  403,     403,   403,      200,       404,            423,    401,        401,         401],
  erp:            [401,  401,     401,   401,      401,       401,            401,    401,        401,         200],
  holders:        [401,  200,     200,   404,      403,       404,            423,    401,        401,         401],
  assignee:       [401,  200,     409,   404,      403,       404,            423,    401,        401,         401],
  approver:       [401,  403,     403,   404,      200,       404,            423,    401,        401,         401],
};

const routes = {
  'GET /health': [who.anyone],
  'GET /health/live': [who.anyone],
  'GET /docs': [who.anyone],
  'GET /docs/json': [who.anyone],
  'GET /docs/yaml': [who.anyone],
  'GET /docs/static/index.html': [who.anyone],
  'GET /docs/static/swagger-initializer.js': [who.anyone],
  'GET /docs/static/*': [who.anyone, { id: 'index.css' }],
  'GET /webhooks/whatsapp': [
    who.metaToken,
    { query: '?hub.mode=subscribe&hub.verify_token=guess&hub.challenge=1' },
  ],
  'POST /webhooks/whatsapp': [who.metaSignature, { body: { entry: [] } }],
  'POST /login': [who.passwordHolder, { body: { employeeCode: 'NOBODY', password } }],

  'GET /sync': [who.employees],
  'GET /tasks': [who.employees],
  'POST /outbox': [who.employees, { body: { sentAt: gateway.now(), entries: [] } }],
  'POST /me/language': [who.employees, { body: { language: 'en' } }],
  'POST /me/password': [who.employees, { body: { currentPassword: password, newPassword: password } }],
  'GET /tasks/:id': [who.readers, task],
  'GET /tasks/:id/report.pdf': [who.readers, task],
  'GET /media/:id': [who.readers, photo],
  'POST /media': [who.author, { query: `?id=${photo.id}`, body: photo.bytes }],

  'GET /devices': [who.supervisors],
  'GET /tasks/:id/deliveries': [who.theSupervisor, task],
  'POST /deliveries/:id/resend': [who.theSupervisor, delivery],
  'GET /elevators/:id/logbook.pdf': [who.theSupervisor, team.liftA],
  'GET /elevators/:id/labels.pdf': [who.theSupervisor, team.liftA],
  'GET /clients/:id/labels.pdf': [who.theSupervisor, team.client],

  'POST /erp/employees': [who.erp, { body: [] }],
  'POST /erp/clients': [who.erp, { body: [] }],
  'POST /erp/elevators': [who.erp, { body: [] }],
  'POST /erp/checklist-templates': [who.erp, { body: [] }],
  'POST /erp/tasks': [who.erp, { body: [] }],
  'GET /erp/events': [who.erp],
  'GET /erp/devices': [who.erp],
  'GET /erp/tasks/:id': [who.erp, task],
  'GET /erp/tasks/:id/report.pdf': [who.erp, task],
  'GET /erp/media/:id': [who.erp, photo],
  'GET /erp/elevators/:id/logbook.pdf': [who.erp, team.liftA],
  'GET /erp/elevators/:id/labels.pdf': [who.erp, team.liftA],
  'GET /erp/clients/:id/labels.pdf': [who.erp, team.client],

  // These end what they act on, so their order matters.
  'POST /devices/:id/block': [who.theSupervisor, { id: bystander.deviceId }],
  'POST /erp/devices/:id/block': [who.erp, { id: bystander.deviceId }],
  'POST /devices/:id/unbind': [who.theSupervisor, { id: bystander.deviceId }],
  'POST /erp/employees/:id/unbind': [who.erp, bystander],
  'POST /erp/employees/:id/password': [who.erp, { id: bystander.id, body: { password } }],
  'POST /logout': [who.employees],
};

const entries = {
  'upsert visit': who.holders,
  'upsert scan': who.holders,
  'upsert answer': who.holders,
  'upsert media': who.holders,
  'upsert workNote': who.holders,
  'upsert finding': who.holders,
  'upsert repair': who.holders,
  'upsert serviceState': who.holders,
  'upsert hold': who.holders,
  'upsert milestone': who.holders,
  'upsert part': who.holders,
  'upsert signature': who.holders,
  'upsert statusChange': who.assignee,
  'delete answer': who.assignee,
  'delete media': who.assignee,
  'delete finding': who.assignee,
  'delete repair': who.assignee,
  'delete part': who.assignee,
  'delete signature': who.assignee,
};

async function expectOfEach(statuses, ask) {
  const got = {};
  for (const [name, caller] of Object.entries(callers)) got[name] = await ask(caller);
  expect(got).toEqual(
    Object.fromEntries(Object.keys(callers).map((name, column) => [name, statuses[column]])),
  );
}

/** Each caller sends the entry that `prepare` gives, to a task that nobody before them has changed. */
async function expectOfEntry(statuses, prepare) {
  let entry;
  await expectOfEach(statuses, async (caller) => {
    entry ??= await prepare(await addTask());
    const before = await gateway.erp.task(entry.payload.taskId);
    const { status, body } = await caller.post('/outbox', { sentAt: gateway.now(), entries: [entry] });
    const verdict = body.results?.[0].status ?? status;
    expect((await gateway.erp.task(before.id)).version > before.version).toBe(verdict === 200);
    if (verdict === 200) entry = undefined;
    return verdict;
  });
}

test('the table names every route and every kind of entry', () => {
  expect(Object.keys(routes).sort()).toEqual([...served].sort());
  expect(Object.keys(entries).sort()).toEqual(entryKinds.map(({ op, entity }) => `${op} ${entity}`).sort());
});

test.each(Object.entries(entries))('who may %s', (kind, statuses) =>
  expectOfEntry(statuses, async ({ id }) => {
    const all = everyEntry(entriesFor(id, gateway.now), team.liftA.id);
    const entry = all.find(({ op, entity }) => `${op} ${entity}` === kind);
    await callers.assignee.save(...all.slice(0, all.indexOf(entry)).filter(({ op }) => op === 'upsert'));
    return entry;
  }),
);

test.each(['approve', 'sendBack'])('who may %s', (move) =>
  expectOfEntry(who.approver, async (fresh) =>
    (await submitVisit(gateway, callers.assignee, fresh)).entries[move](),
  ),
);

test.each([
  ['/sync', team.client.name, ['assignee', 'supervisor']],
  ['/tasks', team.client.name, ['assignee', 'supervisor']],
  ['/devices', team.technician.id, ['supervisor']],
])('%s shows the team only to its own people', async (path, secret, allowed) => {
  const statuses = Object.keys(callers).map((name) => allowed.includes(name));
  await expectOfEach(statuses, async (caller) => (await caller.get(path)).bytes.includes(secret));
});

test.each(Object.entries(routes))(
  'who may %s',
  async (route, [statuses, { id = '', query = '', body } = {}]) => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:id|\*/, encodeURIComponent(id)) + query;
    await expectOfEach(
      statuses,
      async (caller) => (await (method === 'GET' ? caller.get(path) : caller.post(path, body))).status,
    );
  },
);
