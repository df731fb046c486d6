import { expect, test } from 'vitest';
import { newTask, submittedTask, tariq, unni } from '../../test/task';
import { checkRoom } from '..';

const times = (count: number, action: () => string) => new Set(Array.from({ length: count }, action));

test('a task takes 20 items, and keeps the last for a phase that is still empty', () => {
  const technician = newTask().as(tariq);
  expect(times(19, () => technician.capture('before'))).toEqual(new Set(['ok']));
  expect(technician.capture('before')).toBe('last_slot_reserved');
  expect(technician.capture('after')).toBe('ok');
  expect(technician.capture('after')).toBe('media_full');
});

test("a merge with a former assignee's items may pass 20, but no new capture may", () => {
  const task = newTask();
  task.reassign(unni);
  times(15, () => task.as(unni).capture('before'));
  times(15, () => task.as(tariq).capture('after'));
  expect(task.file.media).toHaveLength(30);
  expect(checkRoom(task.file.media, { phase: 'after', findingId: null })?.reason).toBe('media_full');
});

test("a finding's photos are counted apart, and go with it", () => {
  const task = newTask();
  const technician = task.as(tariq);
  times(10, () => technician.capture('before') + technician.capture('after'));
  technician.send('finding', { elevatorId: 'A', component: 'ropes', severity: 'repair' });
  const findingId = task.file.findings[0].id;
  expect(times(4, () => technician.capture('finding', { findingId }))).toEqual(
    new Set(['ok', 'finding_photos_full']),
  );
  expect(task.file.media).toHaveLength(23);
  technician.remove('finding', findingId);
  expect(task.file.media).toHaveLength(20);
});

test.each([
  [{ kind: 'video', durationS: 61, sizeBytes: 400e6 }, 'ok'],
  [{ kind: 'video', durationS: 61.1 }, 'video_too_long'],
  [{ kind: 'video', sizeBytes: 1e9 + 1 }, 'file_too_large'],
  [{ sizeBytes: 0 }, 'file_empty'],
])('a capture of %j is %s', (capture, verdict) => {
  expect(newTask().as(tariq).capture('before', capture)).toBe(verdict);
});

test("only the assignee deletes another's item, and only before submitting", () => {
  const task = newTask();
  task.as(tariq).capture('before');
  task.reassign(unni);
  task.as(unni).capture('before');
  const { id } = task.file.media[0];
  expect([
    task.as(tariq).remove('media', task.file.media.at(-1).id),
    task.as(unni).remove('media', id),
  ]).toEqual(['reassigned', 'ok']);
  expect(task.file.media).toMatchObject([{ by: unni.id }]);
  const submitted = submittedTask();
  expect(submitted.as(tariq).remove('media', submitted.file.media[0].id)).toBe('report_frozen');
});
