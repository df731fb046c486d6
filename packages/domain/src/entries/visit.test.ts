import { expect, test } from 'vitest';
import { at, minutesLater, newTask, site, tariq, unni } from '../../test/task';
import { activeHold, awaitsAcknowledgement, checkOutPayload, emergencyTimes, haversineM } from '..';

const north = (metres: number) => site.lat + metres / 111_195;

test('one degree along the equator is 111.195 km', () => {
  expect(haversineM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

test.each([
  ['150 m away', { arriveLat: north(150) }, []],
  ['151 m away', { arriveLat: north(151) }, ['far']],
  ['accurate to 100 m', { arriveAccuracyM: 100 }, []],
  ['accurate to 101 m', { arriveAccuracyM: 101 }, ['poor_accuracy']],
  ['with no fix', { arriveLat: null, arriveLng: null, arriveAccuracyM: null }, ['no_fix']],
  ['with a mocked position', { arriveMocked: true }, ['mocked']],
])('a check-in %s is saved with the right flags', (_, position, flags) => {
  const task = newTask();
  expect(task.as(tariq).checkIn(position)).toBe('ok');
  expect(task.file.visits).toMatchObject([{ arriveFlags: flags, flaggedOffsite: flags.length > 0 }]);
});

test('leaving from far away flags the visit too', () => {
  const task = newTask();
  task.as(tariq).checkIn();
  task.as(tariq).checkOut({ departLat: north(500) });
  expect(task.file.visits).toMatchObject([
    { distanceFromSiteM: 0, departDistanceM: 500, departFlags: ['far'], flaggedOffsite: true },
  ]);
});

test('departure must be later than arrival, whatever the offsets', () => {
  const technician = newTask().as(tariq);
  technician.checkIn();
  expect(technician.checkOut({ departAt: '2027-03-01T09:00:00+03:00' })).toBe('departure_before_arrival');
  expect(technician.checkOut({ departAt: '2027-03-01T01:00:01-05:00' })).toBe('ok');
});

test('each half of a visit is written once', () => {
  const task = newTask();
  task.as(tariq).checkIn({ arriveLat: north(500) });
  task.as(tariq).checkOut();
  task.as(tariq).checkOut({ departAt: minutesLater(90) });
  expect(task.file.visits).toMatchObject([{ distanceFromSiteM: 500, departAt: minutesLater(30) }]);
});

test('a clock set back a day still lets the visit end, flagged', () => {
  const task = newTask();
  task.as(tariq).checkIn();
  const [visit] = task.file.visits;
  expect(
    task
      .as(tariq)
      .send('visit', checkOutPayload(task.file, visit, null, Date.parse(at) - 86_400_000), visit.id),
  ).toBe('ok');
  expect(task.file.visits).toMatchObject([{ departAt: '2027-03-01T06:00:01.000Z', flaggedClock: true }]);
});

test.each([
  [300, false],
  [-301, true],
])('a skew of %d s sets the clock flag to %s', (clockSkewS, flaggedClock) => {
  const task = newTask();
  task.as(tariq, { clockSkewS }).checkIn();
  expect(task.file.visits).toMatchObject([{ flaggedClock, flaggedOffsite: false }]);
});

test("nobody closes another person's visit", () => {
  const task = newTask();
  task.as(tariq).checkIn();
  task.reassign(unni);
  const { id, ...visit } = task.file.visits[0];
  expect(task.as(unni).send('visit', { ...visit, departAt: minutesLater(5) }, id)).toBe('id_taken');
});

test("the assignee's first visit pins the template version", () => {
  const task = newTask({ templateVersion: 3 });
  expect(task.as(tariq).checkIn({ templateVersion: 9 })).toBe('unknown_template');
  task.as(tariq).checkIn({ templateVersion: 2 });
  task.as(tariq).checkIn({ templateVersion: 3 });
  expect(task.file.templateVersion).toBe(2);
});

test('a visit made under a checklist that the ERP has since swapped is kept', () => {
  const task = newTask();
  expect(task.as(tariq).checkIn({ checklistTemplateId: 'earlier', templateVersion: 9 })).toBe('ok');
  expect(task.file.visits).toMatchObject([{ templateVersion: 2 }]);
});

test('"Cannot continue" stands until the next check-in', () => {
  const task = newTask();
  expect(task.as(tariq).send('hold', { reason: 'other', note: ' ' })).toBe('reason_required');
  task.as(tariq).checkIn();
  task.as(tariq).send('hold', { reason: 'part_needed' });
  task.as(tariq).checkOut();
  expect(activeHold(task.file)?.reason).toBe('part_needed');
  task.as(tariq).checkIn();
  expect(activeHold(task.file)).toBeUndefined();
});

test('each assignee acknowledges an emergency, by a tap or by arriving', () => {
  expect(newTask().as(tariq).send('milestone', { kind: 'acknowledged' })).toBe('not_an_emergency');
  const task = newTask({ visitType: 'emergency', reportedAt: minutesLater(-9) });
  expect(awaitsAcknowledgement(task.file)).toBe(true);
  task.as(tariq).send('milestone', { kind: 'acknowledged', at: minutesLater(-7) });
  expect(awaitsAcknowledgement(task.file)).toBe(false);
  task.reassign(unni);
  expect(awaitsAcknowledgement(task.file)).toBe(true);
  task.as(unni).checkIn();
  expect(awaitsAcknowledgement(task.file)).toBe(false);
  expect(emergencyTimes(task.file)).toEqual({
    reportedAt: minutesLater(-9),
    acknowledgedAt: minutesLater(-7),
    arrivedAt: at,
    releasedAt: null,
    restoredAt: null,
  });
});
