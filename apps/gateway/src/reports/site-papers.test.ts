import { languages } from '@emt/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFakeClock } from '../../../../test/support/clock';
import { createTeam } from '../../../../test/support/company';
import { startGateway, type TestGateway } from '../../../../test/support/gateway';
import { crew, print } from './test/crew';
import { codesOn, textOf } from './test/read-pdf';

let gateway: TestGateway;
beforeAll(async () => {
  gateway = await startGateway({ clock: createFakeClock(), sendsInBackground: false });
});
afterAll(() => gateway.stop());

test('a logbook lists approved visits with their readings and parts, and findings open and fixed', async () => {
  const { approved, submitted, liftA, liftB } = await crew(gateway);
  const elevatorId = liftA.id;
  const first = await approved({}, ({ answer, record }) => [
    answer(elevatorId, 'lining', 3.5),
    record('workNote', { text: 'Ordered a lining.' }),
  ]);
  const [worn] = (await gateway.erp.task(first.task.id)).findings;
  await approved({}, ({ record }) => [
    record('repair', { findingId: worn.id }),
    record('part', { name: 'Lining', number: 'BL-7', quantity: 2, elevatorId }),
  ]);
  const waiting = await submitted({}, ({ answer, record }) => [
    answer(elevatorId, 'lining', 6.25),
    record('finding', { elevatorId, component: 'pit', severity: 'unsafe', note: 'Flooded' }),
  ]);

  const path = `/elevators/${liftA.id}/logbook.pdf`;
  const text = await textOf(await print(gateway, path));
  expect(text).toContain('Open findings 1 Unsafe Pit Flooded');
  expect(text).toMatch(/Approved visits 2 .*Parts used: Lining \(BL-7\) × 2 .*Ordered a lining\./);
  expect(text).toContain('Fixed findings 1 Repair Brake lining: 3.5 mm Fixed on 1 Mar 2027');
  expect(text).toContain('4 mm or more 1 Mar 2027 7.5 mm 1 Mar 2027 3.5 mm');
  expect(text).not.toContain(waiting.task.id);
  expect(text).not.toContain('6.25');
  for (const language of languages)
    expect(await textOf(await print(gateway, path, language))).toContain('Flooded');
  expect(await textOf(await print(gateway, `/elevators/${liftB.id}/logbook.pdf`))).toContain(
    'No visit has been approved',
  );
});

test("a client's labels decode to its elevators' codes, eight to a sheet and in counting order", async () => {
  const { addLifts, client, liftA, liftB } = await crew(gateway);
  const codes = [...(await addLifts(10)), liftA, liftB].map(({ qrCode }) => qrCode);
  const sheets = await codesOn(await print(gateway, `/clients/${client.id}/labels.pdf`, 'ar'));
  expect(sheets.map((sheet) => sheet.sort())).toEqual([codes.slice(0, 8).sort(), codes.slice(8).sort()]);
});

test.each(['مصعد/٧ "A" <&>', `https://erp.example/lifts?id=${'7f'.repeat(60)}`])(
  'the label of an elevator whose code is %s decodes to it',
  async (qrCode) => {
    const { liftA } = await createTeam(gateway);
    await gateway.erp.save('elevators', { ...liftA, qrCode });
    expect(await codesOn(await print(gateway, `/elevators/${liftA.id}/labels.pdf`))).toEqual([[qrCode]]);
  },
);

test("a site's papers are for supervisors with a task there, open or completed", async () => {
  const { submitted, phone, desk, client, liftB } = await crew(gateway);
  const stranger = await crew(gateway);
  const paths = [
    `/elevators/${liftB.id}/logbook.pdf`,
    `/elevators/${liftB.id}/labels.pdf`,
    `/clients/${client.id}/labels.pdf`,
  ];
  const statuses = (who) => Promise.all(paths.map(async (path) => (await who.get(path)).status));

  expect(await statuses(desk)).toEqual([404, 404, 404]);
  const { entries } = await submitted();
  expect(await statuses(desk)).toEqual([200, 200, 200]);
  await desk.save(entries.approve());
  expect(await statuses(desk)).toEqual([200, 200, 200]);
  expect(await statuses(stranger.desk)).toEqual([404, 404, 404]);
  expect(await statuses(phone)).toEqual([403, 403, 403]);
});

test.each(['tasks/x/report', 'elevators/x/logbook', 'elevators/x/labels', 'clients/x/labels'])(
  'the ERP is told that %s.pdf does not exist',
  async (path) => {
    expect((await gateway.erp.get(`/erp/${path}.pdf`)).body).toMatchObject({ code: 'not_found' });
  },
);
