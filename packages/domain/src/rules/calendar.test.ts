import { expect, test } from 'vitest';
import { agendaOf } from './agenda';
import { createCalendar } from './calendar';

test.each([
  ['Asia/Riyadh', '2027-03-01T20:59:59Z', 0, '2027-02-28T21:00:00Z'],
  ['Asia/Riyadh', '2027-03-01T21:00:00Z', 0, '2027-03-01T21:00:00Z'],
  ['Asia/Kolkata', '2027-03-01T06:00:00Z', 8, '2027-03-08T18:30:00Z'],
  ['America/New_York', '2027-03-13T17:00:00Z', 2, '2027-03-15T04:00:00Z'],
  // Cairo's summer time begins by skipping midnight, and ends by repeating the hour before it.
  ['Africa/Cairo', '2027-04-30T10:00:00Z', 0, '2027-04-29T22:00:00Z'],
  ['Africa/Cairo', '2027-10-29T10:00:00Z', 0, '2027-10-28T22:00:00Z'],
])('in %s, from %s, the day %d days on begins at %s', (zone, now, days, start) => {
  expect(createCalendar(zone).startOfDayMs(Date.parse(now), days)).toBe(Date.parse(start));
});

test('the agenda runs emergencies, overdue, today, upcoming, and rolls over at midnight', () => {
  const task = (id: string, scheduledAt: string, more = {}) =>
    ({ id, scheduledAt, visitType: 'routine', status: 'assigned', ...more }) as const;
  const tasks = [
    task('tomorrow', '2027-03-02T06:00:00Z'),
    task('noon', '2027-03-01T09:00:00Z'),
    task('morning', '2027-03-01T05:00:00Z'),
    task('sent', '2027-02-27T06:00:00Z', { status: 'awaiting_approval' }),
    task('done', '2027-03-01T06:00:00Z', { status: 'completed' }),
    task('trapped', '2027-03-01T12:00:00Z', { visitType: 'emergency' }),
  ];
  const agendaAt = (now: string) =>
    agendaOf(tasks, createCalendar('Asia/Riyadh'), Date.parse(now)).map(
      (part) => `${part.group}: ${part.tasks.map(({ id }) => id)}`,
    );

  expect(agendaAt('2027-03-01T20:59:00Z')).toEqual([
    'emergency: trapped',
    'today: morning,noon',
    'upcoming: tomorrow',
    'submitted: sent',
  ]);
  expect(agendaAt('2027-03-01T21:00:00Z')).toEqual([
    'emergency: trapped',
    'overdue: morning,noon',
    'today: tomorrow',
    'submitted: sent',
  ]);
});
