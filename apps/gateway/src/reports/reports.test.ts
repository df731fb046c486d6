import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { languages } from '@emt/domain';
import { parse } from 'content-disposition';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createFakeClock, minuteMs } from '../../../../test/support/clock';
import { createTeam, site, template } from '../../../../test/support/company';
import { photo } from '../../../../test/support/entries';
import { startGateway, type TestGateway } from '../../../../test/support/gateway';
import { crew, print } from './test/crew';
import { countPhotos, pagesOf, textOf } from './test/read-pdf';

const clock = createFakeClock();
let gateway: TestGateway;
beforeAll(async () => {
  gateway = await startGateway({ clock, sendsInBackground: false });
});
afterAll(() => gateway.stop());

const minutesAgo = (minutes: number) => new Date(clock.nowMs() - minutes * minuteMs).toISOString();
const reportOf = ({ id }) => `/tasks/${encodeURIComponent(id)}/report.pdf`;

describe('a report', () => {
  test('says who did what, where and when', async () => {
    const { approved, client, liftA } = await crew(gateway);
    const { task } = await approved({}, ({ answer, record }) => [
      answer(liftA.id, 'ropes', 'worn'),
      answer(liftA.id, 'remarks', 'The guide shoes should be looked at again next month.'),
      record('workNote', { text: 'Adjusted the brake.' }),
      record('part', { name: 'Door roller', number: 'DR-56', quantity: 2, elevatorId: liftA.id }),
      record('signature', { name: 'Khalid Mutairi', strokes: [[10, 10, 200, 90]] }),
    ]);
    const pdf = await print(gateway, reportOf(task));
    const text = await textOf(pdf);
    for (const fact of [
      'Najd Elevators',
      task.id,
      'Olaya Towers Olaya Street, Riyadh',
      `Contract ${client.contractNo}`,
      'Visit type Routine',
      'No findings were recorded',
      'Adjusted the brake.',
      'Door roller DR-56 Lift A 2',
      'Tariq Harbi 1 Mar 2027, 08:30 24.71360, 46.67530 1 Mar 2027, 09:00 24.71360, 46.67530 30 minutes',
      `Lift A Gearless 1000 1 Mar 2027, 09:00 ${liftA.qrCode}`,
      'Alarm works Yes Brake lining 4 mm or more 7.5 mm Rope condition Worn',
      'Remarks The guide shoes should be looked at again next month.',
      'Signed on site by Khalid Mutairi',
      'Approved by Salma Otaibi 1 Mar 2027, 09:00',
    ])
      expect(text).toContain(fact);
    expect(await countPhotos(pdf)).toBe(2);
  });

  test('of an emergency has response times, findings with photos, repairs and videos, in every language', async () => {
    const { approved, submitted, phone, liftA } = await crew(gateway);
    const elevatorId = liftA.id;
    const earlier = await approved({}, ({ record }) => [
      record('finding', { elevatorId, component: 'pit', severity: 'advisory' }),
    ]);
    const [old] = (await gateway.erp.task(earlier.task.id)).findings;
    const picture = await photo();
    const emergency = { visitType: 'emergency', reportedAt: minutesAgo(95) };
    const { task } = await submitted(emergency, ({ answer, media, record }) => {
      const danger = { component: 'ropes', severity: 'unsafe', note: 'Frayed', partNeeded: 'Rope 8 mm' };
      const finding = record('finding', { elevatorId, ...danger });
      return [
        finding,
        media('finding', picture.length, { findingId: finding.entityId }),
        media('after', 1000, { kind: 'video', durationS: 42 }),
        answer(elevatorId, 'lining', 3),
        record('repair', { findingId: old.id }),
        record('milestone', { kind: 'released', at: minutesAgo(20) }),
        record('serviceState', { elevatorId, outOfService: true }),
      ];
    });
    const { media } = await gateway.erp.task(task.id);
    await phone.upload(media.find(({ phase }) => phase === 'finding').id, picture);

    const text = await textOf(await print(gateway, reportOf(task)));
    for (const fact of [
      'Unsafe: Lift A Left out of service: Lift A Open findings: 2 Fixed findings: 1',
      'Arrived after 1 hour 5 minutes',
      'Passengers released after 1 hour 15 minutes',
      'Unsafe Lift A | Ropes Frayed Part needed: Rope 8 mm',
      'Repair Lift A | Brake lining: 3 mm',
      'Advisory Lift A | Pit Fixed on 1 Mar 2027',
      'The file was not received',
      '0:42',
    ])
      expect(text).toContain(fact);
    for (const language of languages)
      expect(await countPhotos(await print(gateway, reportOf(task), language))).toBe(3);
  });

  test('is marked as a draft on every page, and once approved has its fingerprint there instead', async () => {
    const { submitted, desk, addLifts } = await crew(gateway);
    const { task, entries } = await submitted({ elevatorIds: (await addLifts(34)).map(({ id }) => id) });
    const draft = await pagesOf(await print(gateway, reportOf(task)));
    await desk.save(entries.approve());
    const { fingerprint } = await gateway.erp.task(task.id);
    const sealed = await pagesOf(await print(gateway, reportOf(task)));

    const marks = (page: string) => [page.includes('DRAFT'), page.includes(fingerprint)];
    expect(Math.min(draft.length, sealed.length)).toBeGreaterThan(1);
    expect(draft.map(marks)).toEqual(draft.map(() => [true, false]));
    expect(sealed.map(marks)).toEqual(sealed.map(() => [false, true]));
  });

  test('of many elevators puts each answer under its own elevator, and long ones below the table', async () => {
    const { submitted, addLifts } = await crew(gateway);
    const elevatorIds = (await addLifts(10)).map(({ id }) => id);
    const { task } = await submitted({ elevatorIds }, ({ answer }) => [
      answer(elevatorIds[6], 'lining', 5),
      answer(elevatorIds[8], 'remarks', 'The fan rattles whenever the car passes the ninth floor.'),
    ]);
    expect(await textOf(await print(gateway, reportOf(task)))).toMatch(
      /Car 6 Car 7 Car 8 Car 9 Car 10 .* or more 7.5 mm 5 mm 7.5 mm .* Remarks – – – \[1] – \[1] The fan rattles/,
    );
  });

  test('of a task that nobody has visited claims nothing', async () => {
    const { addTask } = await createTeam(gateway);
    const text = await textOf(await print(gateway, reportOf(await addTask())));
    expect(text).toContain('Alarm works –');
    expect(text).not.toContain('No findings');
  });

  test('holds nothing that is meant for the company alone', async () => {
    const { submitted, phone, desk } = await crew(gateway);
    const { task, entries } = await submitted(
      { notes: 'SECRET unpaid' },
      ({ checkIn, checkOut, record, scan }) => {
        const far = checkIn({ arriveLat: site.lat + 0.0045, arriveMocked: true, arriveAccuracyM: 777.7 });
        return [
          far,
          record('hold', { reason: 'site_locked', note: 'SECRET guard' }),
          scan('SECRET'),
          checkOut(far),
        ];
      },
    );
    await desk.save(entries.sendBack({ note: 'SECRET sloppy', returnReason: 'photos_unclear' }));
    await phone.save(entries.submit({ note: 'SECRET redone' }));
    const draft = await textOf(await print(gateway, reportOf(task)));
    await desk.save(entries.approve({ note: 'SECRET at last' }));

    expect((await gateway.erp.task(task.id)).visits[1]).toMatchObject({ distanceFromSiteM: 500.4 });
    for (const text of [draft, await textOf(await print(gateway, reportOf(task)))]) {
      expect(text).toContain('24.71810, 46.67530');
      expect(text).not.toMatch(/SECRET|\b500\b|\b77[78]\b|clear|locked|mock|off.?site|flag/i);
    }
  });

  test('once sealed is the same bytes after ERP edits, late evidence and new company settings', async () => {
    const { submitted, phone, desk, client, liftA, technician, supervisor } = await crew(gateway);
    const own = { ...template, id: client.id };
    await gateway.erp.save('checklist-templates', own);
    const straggler = await photo();
    const { task, entries } = await submitted({ checklistTemplateId: own.id }, ({ media }) => [
      media('after', straggler.length),
    ]);
    await desk.save(entries.approve({ withoutMissingFiles: true }));
    const { fingerprint, media } = await gateway.erp.task(task.id);
    const before = await print(gateway, reportOf(task));

    await gateway.erp.save('clients', { ...client, name: 'Renamed', contractNo: 'Renewed' });
    await gateway.erp.save('elevators', { ...liftA, label: 'Renamed', qrCode: `new-${liftA.id}` });
    for (const person of [technician, supervisor])
      await gateway.erp.save('employees', { ...person, name: 'Renamed' });
    await gateway.erp.save('checklist-templates', { ...own, version: 3, items: own.items.slice(1) });
    await phone.save(entries.answer(liftA.id, 'lining', 1), entries.record('workNote', { text: 'Too late' }));
    expect((await phone.upload(media[2].id, straggler)).body.done).toBe(true);
    const renamed = await startGateway({
      environment: gateway.environment,
      variables: { COMPANY_NAME: 'Renamed', COMPANY_TIME_ZONE: 'Asia/Dhaka' },
      sendsInBackground: false,
    });
    onTestFinished(renamed.stop);

    expect((await print(renamed, reportOf(task))).equals(before)).toBe(true);
    expect(await gateway.erp.task(task.id)).toMatchObject({ fingerprint });
  });

  test('is printed without a photo that the volume has lost or that was swapped', async () => {
    const { task } = await (await crew(gateway)).approved();
    const { media } = await gateway.erp.task(task.id);
    const [lost, swapped] = media.map(({ remoteKey }) => join(gateway.context.settings.MEDIA_DIR, remoteKey));
    await rm(lost);
    await writeFile(swapped, await photo());
    const pdf = await print(gateway, reportOf(task));
    expect(await countPhotos(pdf)).toBe(0);
    expect((await textOf(pdf)).match(/This photo is unavailable/g)).toHaveLength(2);
  });

  test('prints markup as it was typed, and keeps any id out of the way of its file name', async () => {
    const note = '#panic("x") *bold* _it_ $x^2$ <b>b</b> `raw` \\ @ref ] // {{page}} {pages} -- "q"';
    const id = '../صيانة "7"; a=b';
    const { task } = await (
      await crew(gateway)
    ).submitted({ id }, ({ record }) => [
      record('workNote', { text: `${note}\n👍🏽\t\u0007\nserial-0123456789-0123456789` }),
    ]);
    const { bytes, headers } = await gateway.erp.get(`/erp${reportOf(task)}?lang=en`);
    expect(await textOf(bytes)).toContain(note);
    expect(await textOf(bytes)).toContain('serial-0123456789-0123456789');
    expect(parse(headers.get('content-disposition')).parameters).toMatchObject({
      filename: 'report--صيانة-7-a-b-en.pdf',
    });
  });

  test("is in the language asked for, else the client's, else the company's", async () => {
    const { addTask, client } = await createTeam(gateway);
    const path = `/erp${reportOf(await addTask())}`;
    const languageOf = async (query: string) =>
      /\/Lang ?\((\w+)\)/.exec((await gateway.erp.get(path + query)).bytes.toString('latin1'))?.[1];
    expect(await languageOf('')).toBe('ar');
    await gateway.erp.save('clients', { ...client, language: 'ml' });
    expect([await languageOf(''), await languageOf('?lang='), await languageOf('?lang=BN')]).toEqual([
      'ml',
      'ml',
      'bn',
    ]);
    expect((await gateway.erp.get(`${path}?lang=fr`)).status).toBe(422);
  });

  test('is for its assignee and their supervisor alone', async () => {
    const { addTask, phone, desk, colleague } = await crew(gateway);
    const path = reportOf(await addTask());
    const readers = [phone, desk, await gateway.signIn(colleague.employeeCode), (await crew(gateway)).desk];
    const replies = await Promise.all(readers.map((reader) => reader.get(path)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
  });
});
