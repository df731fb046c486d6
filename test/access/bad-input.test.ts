import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { password } from '../support/api';
import { createTeam } from '../support/company';
import { entriesFor } from '../support/entries';
import { everyEntry } from '../support/every-entry';
import { startGateway } from '../support/gateway';

const gateway = await startGateway();
afterAll(() => gateway.stop());

const team = await createTeam(gateway);
const technician = await gateway.signIn(team.technician.employeeCode);
const supervisor = await gateway.signIn(team.supervisor.employeeCode);

const awkward = [
  ...['', ' ', '\0', '\uD800', '\\', '%', '{"a"}', '__proto__', 'x'.repeat(3000)],
  ...[
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59.9999999-23:59',
    '2027-02-30T00:00:00Z',
  ],
  ...[0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, null, undefined, true, [], [[]], {}],
];
const values = [
  ...awkward,
  ...fc.sample(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), { seed: 1, numRuns: 20 }),
];

const withEachField = (record: object, value: unknown) =>
  Object.keys(record).map((field) => ({ ...record, [field]: value }));

test('whatever stands in any field of any entry, each gets a verdict and the task stays readable', async () => {
  for (const value of values) {
    const task = await team.addTask({ visitType: 'emergency' });
    const fresh = (entry) => ({
      ...entry,
      id: crypto.randomUUID(),
      entityId: entry.op === 'upsert' ? crypto.randomUUID() : entry.entityId,
    });
    const entries = everyEntry(entriesFor(task.id), team.liftA.id).flatMap((entry) => [
      ...withEachField(entry.payload, value).map((payload) => fresh({ ...entry, payload })),
      ...Object.keys(entry).map((field) => ({ ...fresh(entry), [field]: value })),
      entry,
    ]);
    while (entries.length > 0) {
      const batch = entries.splice(0, 200);
      expect(await technician.push(...batch)).toHaveLength(batch.length);
    }
    expect((await gateway.erp.task(task.id)).id).toBe(task.id);
  }
});

test("whatever stands in a body, query, path or header of the app's routes, the answer is never a 500", async () => {
  const bodies = {
    '/login': { employeeCode: team.supervisor.employeeCode, password, model: 'M' },
    '/outbox': { sentAt: gateway.now(), entries: [entriesFor('T').checkIn()], epoch: null },
    '/me/language': { language: 'ar' },
    '/me/password': { currentPassword: 'wrong', newPassword: password },
  };
  const reads = [
    '/sync?since=*',
    '/tasks?q=*',
    '/tasks?after=*',
    '/tasks/*',
    '/media/*',
    '/tasks/*/deliveries',
  ];
  const pdfs = [
    '/tasks/*/report.pdf',
    '/tasks/T/report.pdf?lang=*',
    '/elevators/*/logbook.pdf',
    '/elevators/*/labels.pdf',
    '/clients/*/labels.pdf',
  ];
  const writes = [
    '/media?id=*',
    '/media?offset=*',
    '/devices/*/block',
    '/devices/*/unbind',
    '/deliveries/*/resend',
  ];

  for (const value of values) {
    const text = new URLSearchParams({
      '': typeof value === 'string' ? value : String(JSON.stringify(value)),
    })
      .toString()
      .slice(1);
    const replies = await Promise.all([
      ...Object.entries(bodies).flatMap(([path, body]) =>
        [value, ...withEachField(body, value)].map((each) => supervisor.post(path, each)),
      ),
      ...[...reads, ...pdfs].map((path) => supervisor.get(path.replace('*', text))),
      ...writes.map((path) => supervisor.post(path.replace('*', text))),
      ...['authorization', 'x-install-id', 'x-idle-s', 'x-unsent'].map((header) =>
        supervisor.get('/tasks', { [header]: text }),
      ),
      supervisor.get('/tasks/%E0%A4%A'),
    ]);
    expect(
      replies.filter(({ status, body }) => status >= 500 || (status >= 400 && !body?.code)),
      JSON.stringify(value),
    ).toEqual([]);
  }
});
