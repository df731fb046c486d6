import { expect, test } from 'vitest';
import { minutesLater, newTask, salma, submittedTask, tariq } from '../../test/task';
import { exceptionsOf } from './exceptions';

test('an ordinary visit is clean', () => {
  expect(exceptionsOf(submittedTask().file)).toEqual([]);
});

test.each([
  ['finding', (task) => task.as(tariq).answer('lining', 3)],
  [
    'unsafe',
    (task) => task.as(tariq).send('finding', { elevatorId: 'A', component: 'brake', severity: 'unsafe' }),
  ],
  ['out_of_service', (task) => task.as(tariq).send('serviceState', { elevatorId: 'A', outOfService: true })],
  ['off_site', (task) => task.as(tariq).checkIn({ arriveLat: 25 })],
  ['no_fix', (task) => task.as(tariq).checkIn({ arriveLat: null })],
  ['poor_accuracy', (task) => task.as(tariq).checkIn({ arriveAccuracyM: 900 })],
  ['mocked', (task) => task.as(tariq).checkIn({ arriveMocked: true })],
  ['wrong_clock', (task) => task.as(tariq, { clockSkewS: 3600 }).checkIn()],
  ['short_visit', (task) => (task.file.visits[0].departAt = minutesLater(4))],
  ['reused_photo', (task) => (task.file.media[0].reused = true)],
])('%s is an exception', (exception, cause) => {
  const task = newTask();
  task.as(tariq).doTheWork();
  task.receiveFiles();
  cause(task);
  expect(exceptionsOf(task.file)).toEqual([exception]);
});

test('an elevator added after submission is an exception until the task is returned, and one taken off is none', () => {
  const task = submittedTask();
  expect(exceptionsOf({ ...task.file, elevatorIds: [] })).toEqual([]);
  task.edit({ elevatorIds: ['A', 'B'] });
  expect(exceptionsOf(task.file)).toEqual(['elevator_added']);
  task.as(salma).moveTo('in_progress', { note: 'Lift B too' });
  expect(exceptionsOf(task.file)).toEqual(['resubmitted']);
});
