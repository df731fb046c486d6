import { once } from 'node:events';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { createWhatsAppStandIn, serveWhatsApp } from '../../dev/whatsapp';
import { password } from '../support/api';
import { createTeam } from '../support/company';
import { entriesFor, photo } from '../support/entries';
import { createEnvironment, managementNumber } from '../support/environment';
import { spawnGateway } from '../support/gateway-process';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

const environment = await createEnvironment();
const whatsapp = createWhatsAppStandIn();
const meta = await serveWhatsApp(whatsapp, environment.variables);
const variables = {
  ...environment.variables,
  WHATSAPP_BASE_URL: meta.url,
  PROCESSES: '1',
  DATABASE_CONNECTIONS: '6',
  LOG_LEVEL: 'debug',
};
const METRICS_PORT = await freePort();

// Both start at once on an empty database, so both try to migrate it.
const [one, two] = await Promise.all([spawnGateway({ ...variables, METRICS_PORT }), spawnGateway(variables)]);
afterAll(async () => {
  await Promise.all([one.stop(), two.stop()]);
  await meta.close();
  await environment.remove();
});

const team = await createTeam(one);
const viaOne = await one.signIn(team.technician.employeeCode);
const viaTwo = two.as(viaOne.headers);

async function announcePhoto() {
  const bytes = await photo();
  const entry = entriesFor((await team.addTask()).id).media('before', bytes.length);
  await viaOne.save(entry);
  return { id: entry.entityId, bytes };
}

test('a missing or weak setting stops the gateway, and is named', async () => {
  await expect(
    spawnGateway({ ...variables, JWT_SECRET: 'short', MEDIA_DIR: ' ', COMPANY_TIME_ZONE: 'Riyadh' }),
  ).rejects.toThrow(
    /exited with 1: JWT_SECRET: must be 32 .*\nMEDIA_DIR: is not set\nCOMPANY_TIME_ZONE: must be/,
  );
});

test('two gateways share sessions and cursors', async () => {
  const { cursor } = await viaOne.sync();
  const task = await team.addTask();
  expect(await viaTwo.sync(cursor)).toMatchObject({ reset: false, tasks: [{ id: task.id }] });
  const colleague = await two.signIn(team.colleague.employeeCode);
  await colleague.sync();
  await one.as(colleague.headers).post('/logout');
  expect((await colleague.get('/sync')).body.code).toBe('session_revoked');
});

test('two gateways share the count of failed sign-ins', async () => {
  for (let guess = 0; guess < 10; guess++) await [one, two][guess % 2].login('GUESSED', 'laptop');
  expect((await one.login('GUESSED', 'laptop')).status).toBe(429);
});

test('an upload begun on one gateway is finished on the other', async () => {
  const { id, bytes } = await announcePhoto();
  await viaOne.upload(id, bytes.subarray(0, 100));
  expect((await viaTwo.upload(id, bytes.subarray(100), 100)).body.done).toBe(true);
  expect((await viaOne.get(`/media/${id}`)).bytes).toEqual(bytes);
});

test('a batch that reaches both gateways alerts each recipient once', async () => {
  const tasks = await Promise.all(Array.from({ length: 8 }, () => team.addTask()));
  const batches = tasks.map(({ id }) => entriesFor(id)).map((make) => [make.checkIn(), make.start()]);
  await Promise.all(batches.flatMap((batch) => [viaOne.save(...batch), viaTwo.save(...batch)]));
  for (const { id } of tasks) {
    await expect
      .poll(async () => (await one.erp.task(id)).statusChanges[0].alertState, { timeout: 30_000 })
      .toBe('sent');
  }
  expect([
    whatsapp.inbox(managementNumber).length,
    whatsapp.inbox(team.client.whatsappNumber).length,
  ]).toEqual([8, 8]);
});

test('metrics are served on their own port only', async () => {
  await viaOne.push(entriesFor('no such task').checkIn());
  const text = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(text).toContain('gateway_refused_entries_total{reason="not_found"} 1');
  expect(text).toMatch(/^gateway_request_seconds_count\{.*route="\/outbox"/m);
  expect(text).toMatch(/^gateway_alert_queue_age_seconds 0$[^]*^gateway_failed_alerts 0$/m);
  expect((await one.nobody.get('/metrics')).status).toBe(404);
});

test('a gateway that is told to stop first answers the request under way', async () => {
  const { id, bytes } = await announcePhoto();
  const upload = request(`${two.url}/media?id=${id}`, { method: 'POST', headers: viaTwo.headers });
  upload.write(bytes.subarray(0, 100));
  await expect
    .poll(async () => (await viaOne.upload(id, new Uint8Array(), 1)).body.received, { timeout: 10_000 })
    .toBe(100);
  const exit = two.stop();
  await expect
    .poll(() => two.nobody.get('/health/live').catch(() => 'closed'), { timeout: 10_000 })
    .toBe('closed');
  const [response] = await once(upload.end(bytes.subarray(100)), 'response');
  expect(await json(response)).toMatchObject({ done: true });
  expect(await exit).toBe(0);
});

test('a serving process that dies is replaced', async () => {
  const [pid] = one.workerPids;
  process.kill(pid, 'SIGKILL');
  await expect.poll(() => one.workerPids.size, { timeout: 45_000 }).toBe(2);
});

test('logs are JSON with request ids, and hold no secret or customer data', () => {
  const lines = [...one.lines, ...two.lines];
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ reqId: expect.any(String), route: '/erp/tasks/:id', status: 200 }),
  );
  const { JWT_SECRET, ERP_API_KEY, WHATSAPP_TOKEN } = variables;
  const { id, name, whatsappNumber } = team.client;
  const secrets = [
    JWT_SECRET,
    ERP_API_KEY,
    WHATSAPP_TOKEN,
    password,
    viaOne.installId,
    viaOne.headers.authorization.slice(-20),
    id.slice(2),
    name,
    whatsappNumber,
  ];
  expect(secrets.filter((secret) => lines.some((line) => line.includes(secret)))).toEqual([]);
});
