import { expect, test } from 'vitest';
import { minutesLater, newId, newTask, tariq, unni } from '../../test/task';
import { openFindings } from '..';

test.each([
  ['lining', 0, 'ok'],
  ['lining', 10, 'ok'],
  ['lining', 12, 'out_of_range'],
  ['lining', '-0,1', 'out_of_range'],
  ['lining', '1.2.3', 'not_a_number'],
  ['lining', true, 'not_a_number'],
  ['alarm', false, 'ok'],
  ['alarm', 'yes', 'wrong_kind'],
  ['ropes', 'worn', 'ok'],
  ['ropes', 'rusty', 'wrong_kind'],
  ['constructor', true, 'unknown_item'],
])('answering %s with %j is %s', (key, value, verdict) => {
  expect(newTask().as(tariq).answer(key, value)).toBe(verdict);
});

test('"7,5" is stored as a number, and only for an elevator of the task', () => {
  const task = newTask();
  task.as(tariq).answer('lining', '7,5');
  expect(task.as(tariq).answer('lining', 5, 'B')).toBe('unknown_elevator');
  expect(task.file.answers).toMatchObject([{ value: 7.5 }]);
});

test('the later answer to arrive wins, whatever its own time', () => {
  const task = newTask();
  task.as(tariq).answer('lining', 7.5);
  task.as(tariq).answer('lining', 8, 'A', minutesLater(-60));
  expect(task.file.answers).toMatchObject([{ value: 8 }]);
});

test("a former assignee's answers are taken, but overwrite nobody else's", () => {
  const task = newTask();
  task.reassign(unni);
  task.as(unni).answer('lining', 6);
  expect([task.as(tariq).answer('lining', 1), task.as(tariq).answer('alarm', true)]).toEqual(['ok', 'ok']);
  expect(task.file).toMatchObject({
    answers: [
      { value: 6, by: 'unni' },
      { value: true, by: 'tariq' },
    ],
    findings: [],
  });
});

test("an answer is checked against its author's version of the template", () => {
  const task = newTask();
  task.as(tariq).checkIn({ templateVersion: 2 });
  task.reassign(unni);
  task.as(unni).checkIn({ templateVersion: 3 });
  expect([task.as(tariq).answer('lining', 5), task.as(unni).answer('lining', 5)]).toEqual([
    'ok',
    'unknown_item',
  ]);
});

test('an unhealthy answer is one finding, until it is corrected or cleared', () => {
  const task = newTask();
  const technician = task.as(tariq);
  technician.answer('lining', 3);
  technician.answer('lining', 2.5);
  technician.answer('alarm', false);
  technician.remove('finding', task.file.findings[0].id);
  expect(task.file.findings.map(({ answer }) => answer?.value)).toEqual([2.5, false]);
  technician.answer('lining', 4);
  technician.remove('answer', newId(), { elevatorId: 'A', itemKey: 'alarm' });
  expect(task.file).toMatchObject({ findings: [], answers: [{ value: 4 }] });
});

test("an earlier task's finding stays open until it is marked fixed, once", () => {
  const earlier = newTask();
  earlier.as(tariq).send('finding', { elevatorId: 'A', component: 'brake', severity: 'unsafe' });
  const [finding] = earlier.file.findings;
  const task = newTask({ history: [{ elevatorId: 'A', visits: [], openFindings: [finding] }] });
  expect(openFindings(task.file)).toEqual([finding]);
  expect(task.as(tariq).send('repair', { findingId: finding.id })).toBe('ok');
  expect(task.as(tariq).send('repair', { findingId: finding.id })).toBe('finding_not_open');
  task.as(tariq).remove('repair', task.file.repairs[0].id);
  expect(openFindings(task.file)).toEqual([finding]);
});

test.each([
  [[1], 1],
  [[7], 0],
  [[null, 7], 0],
  [[7, 3], 1],
])('a reading of 3 that is fixed and then read as %j leaves %i open', (readings, open) => {
  const task = newTask();
  const technician = task.as(tariq);
  technician.answer('lining', 3);
  technician.send('repair', { findingId: task.file.findings[0].id });
  for (const value of readings) {
    if (value === null) technician.remove('answer', newId(), { elevatorId: 'A', itemKey: 'lining' });
    else technician.answer('lining', value);
  }
  const { findings, repairs } = task.file;
  expect([findings.length, openFindings(task.file).length, repairs.length]).toEqual([1, open, 1 - open]);
});
