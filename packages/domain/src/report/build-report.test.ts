import { expect, test } from 'vitest';
import { newTask, salma, submittedTask, tariq, unni } from '../../test/task';
import { buildReport, exceptionsOf, pastVisitsOf } from '..';

const company = { name: 'Najd Elevators', timeZone: 'Asia/Riyadh' };

test('nothing internal reaches the report', () => {
  const task = submittedTask();
  task.as(salma).moveTo('in_progress', { note: 'Sloppy', returnReason: 'not_on_site' });
  task.as(tariq).checkIn({ arriveLat: 25, arriveMocked: true });
  task.as(tariq).send('hold', { reason: 'site_locked', note: 'Rude guard' });
  expect(JSON.stringify(buildReport(task.file, company))).not.toMatch(
    /Gate code|Sloppy|not_on_site|Rude|flag|distance|mocked/i,
  );
});

test("late evidence and the ERP's edits stay beside a submitted report, until a return takes them in", () => {
  const task = newTask({ assigneeId: unni.id });
  task.as(unni).checkIn();
  task.reassign(tariq);
  task.as(tariq).doTheWork();
  task.as(tariq).send('workNote', { text: 'First' });
  task.as(tariq).moveTo('awaiting_approval');
  const submitted = buildReport(task.file, company);

  const verdicts = [
    task.as(unni).checkOut(),
    task.as(unni).capture('after'),
    task.as(unni).answer('alarm', false),
    task.as(unni).answer('ropes', 'worn'),
    task.as(unni).send('part', { name: 'Shoe', quantity: 2 }),
    task.as(tariq).answer('lining', 3),
    task.as(tariq).send('workNote', { text: 'Second' }),
  ];
  task.edit({
    client: { ...task.file.client, name: 'Renamed' },
    elevatorIds: ['A', 'B'],
    visitType: 'inspection',
  });
  expect(new Set(verdicts)).toEqual(new Set(['ok']));
  expect(buildReport(task.file, company)).toEqual(submitted);
  expect(exceptionsOf(task.file)).toContain('late_evidence');

  task.as(salma).moveTo('in_progress', { note: 'Take it in' });
  const thawed = buildReport(task.file, company);
  expect(thawed).toMatchObject({
    client: { name: 'Renamed' },
    workNotes: [{ text: 'Second' }],
    parts: [{ name: 'Shoe' }],
  });
  expect(thawed.media).toHaveLength(3);
  expect(thawed.visits[0].departure).not.toBeNull();
  expect(thawed.elevators[0].checklist.map(({ value }) => value)).toEqual([true, 3, 'worn']);
  expect(thawed.elevators[0].findings).toMatchObject([{ answer: { itemKey: 'lining', value: 3 } }]);
  expect(exceptionsOf(task.file)).not.toContain('late_evidence');
});

test('a report is a draft until it is approved', () => {
  const task = submittedTask();
  expect(buildReport(task.file, company).approval).toBeNull();
  task.as(salma).moveTo('completed');
  expect(buildReport(task.file, company).approval).toMatchObject({ supervisorName: 'SALMA' });
});

test("a report leaves each elevator's readings to the next mechanic", () => {
  expect(pastVisitsOf(buildReport(submittedTask().file, company))).toMatchObject([
    { elevatorId: 'A', technicianName: 'TARIQ', readings: [{ itemKey: 'lining', unit: 'mm', value: 7.5 }] },
  ]);
});

test('a finding on an elevator that is not in the task is reported all the same', () => {
  const task = newTask();
  task.as(tariq).send('finding', { elevatorId: 'B', component: 'brake', severity: 'unsafe' });
  expect(buildReport(task.file, company).elevators).toMatchObject([
    { id: 'A', findings: [] },
    { id: 'B', findings: [{ severity: 'unsafe' }] },
  ]);
});
