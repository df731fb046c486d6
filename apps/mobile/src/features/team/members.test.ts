import { createCalendar } from '@emt/domain';
import { at, minutesLater, newTask, submittedTask } from '../../../../../packages/domain/test/task';
import { membersOf, silentDevices } from './members';

const nowMs = Date.parse(at);
const calendar = createCalendar('Asia/Riyadh');
const today = { calendar, startMs: calendar.startOfDayMs(nowMs), endMs: calendar.startOfDayMs(nowMs, 1) };
const inDays = (days: number) => minutesLater(days * 24 * 60);

const members = membersOf(
  [
    newTask({ assigneeId: 'unni', scheduledAt: inDays(1) }),
    newTask({ scheduledAt: inDays(1) }),
    newTask({ scheduledAt: inDays(-1) }),
    submittedTask({ scheduledAt: inDays(-3) }),
  ].map((task) => task.file),
  today,
);

test('a day counts what is overdue and what was handed in today, but not tomorrow’s work', () => {
  expect(members).toMatchObject([
    { id: 'tariq', done: 1, total: 2 },
    { id: 'unni', done: 0, total: 0 },
  ]);
});

test.each([
  ['owes work and is quiet', 'tariq', 61, 0, true],
  ['owes work and synced lately', 'tariq', 59, 3, false],
  ['is on a day off', 'unni', 600, 0, false],
  ['is on a day off with unsent work', 'unni', 600, 1, true],
])('whether a phone is reported when its owner %s', (_, employeeId, quietMinutes, unsentCount, reported) => {
  const device = { employeeId, unsentCount, lastSeenAt: minutesLater(-quietMinutes) };
  expect(silentDevices([device], members, nowMs)).toEqual(reported ? [device] : []);
});
