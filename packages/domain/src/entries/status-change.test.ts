import { expect, test } from 'vitest';
import { newId, newTask, salma, submittedTask, tariq, unni } from '../../test/task';
import { exceptionsOf, missingForSubmit, moves, movesFor } from '..';

test('there are four moves', () => {
  expect(moves.map(({ from, to }) => `${from} → ${to}`)).toEqual([
    'assigned → in_progress',
    'in_progress → awaiting_approval',
    'awaiting_approval → completed',
    'awaiting_approval → in_progress',
  ]);
});

test('starting needs a check-in', () => {
  const technician = newTask().as(tariq);
  expect(technician.moveTo('in_progress')).toBe('check_in_required');
  technician.checkIn();
  expect(technician.moveTo('awaiting_approval')).toBe('transition_not_allowed');
  expect(technician.moveTo('in_progress')).toBe('ok');
});

test('submitting lists what is missing for each elevator, and takes 0 and "no" as answers', () => {
  const task = newTask({ elevatorIds: ['A', 'B'] });
  const technician = task.as(tariq);
  technician.checkIn();
  technician.moveTo('in_progress');
  technician.scan('QR-A');
  technician.capture('before');
  technician.answer('alarm', false);
  technician.answer('lining', 0);
  technician.answer('alarm', true, 'B');
  expect(technician.moveTo('awaiting_approval')).toBe('incomplete');
  expect(missingForSubmit(task.file)).toEqual([
    { kind: 'scan', elevatorId: 'B' },
    { kind: 'answer', elevatorId: 'B', itemKey: 'lining' },
    { kind: 'media', phase: 'after' },
    { kind: 'check_out' },
  ]);
});

test('blank text answers no required item', () => {
  const task = newTask({ templateVersion: 3 });
  task.as(tariq).answer('remarks', ' \n');
  expect(missingForSubmit(task.file)).toContainEqual({ kind: 'answer', elevatorId: 'A', itemKey: 'remarks' });
});

test("submitting needs the submitter's own latest visit closed", () => {
  const task = newTask();
  task.as(tariq).doTheWork();
  task.as(tariq).checkIn();
  expect(missingForSubmit(task.file)).toEqual([{ kind: 'check_out' }]);
  task.reassign(unni);
  expect(missingForSubmit(task.file)).toEqual([{ kind: 'check_in' }, { kind: 'check_out' }]);
});

test('only a supervisor completes a task, never their own work, and then nothing moves it', () => {
  const task = submittedTask();
  expect(task.as(tariq).moveTo('completed')).toBe('not_approver');
  task.reassign(unni);
  expect(task.as({ ...tariq, supervises: true }).moveTo('completed')).toBe('not_approver');
  expect(task.as(salma).moveTo('completed')).toBe('ok');
  expect([...movesFor(task.file, salma), ...movesFor(task.file, unni)]).toEqual([]);
});

test('a return needs a reason, and correcting paperwork needs no new trip', () => {
  const task = submittedTask();
  expect(task.as(salma).moveTo('in_progress', { note: '  ' })).toBe('reason_required');
  expect(task.as(salma).moveTo('in_progress', { returnReason: 'checklist_wrong' })).toBe('ok');
  expect(task.as(tariq).moveTo('awaiting_approval')).toBe('ok');
  expect(exceptionsOf(task.file)).toEqual(['resubmitted']);
});

test('approving needs every file unless the supervisor confirms, and always one for each phase', () => {
  const task = newTask();
  task.as(tariq).doTheWork();
  task.as(tariq).capture('after');
  task.as(tariq).moveTo('awaiting_approval');
  expect(task.as(salma).moveTo('completed', { withoutMissingFiles: true })).toBe('phase_without_file');
  const lost = task.file.media[2];
  task.receiveFiles();
  task.edit({ media: task.file.media.with(2, lost) });
  expect(exceptionsOf(task.file)).toEqual(['files_missing']);
  expect(task.as(salma).moveTo('completed')).toBe('files_missing');
  expect(task.as(salma).moveTo('completed', { withoutMissingFiles: true })).toBe('ok');
});

test('an approval of a submission that has since been returned and resubmitted is stale', () => {
  const task = submittedTask();
  const seen = task.file.statusChanges.at(-1)?.id;
  task.as(salma).moveTo('in_progress', { note: 'Again' });
  task.as(tariq).moveTo('awaiting_approval');
  expect(task.as(salma).moveTo('completed', { after: seen })).toBe('version_conflict');
  expect(task.as(salma).moveTo('completed', { after: newId() })).toBe('version_conflict');
});

test.each([
  ['reassigned', (task) => task.reassign(unni)],
  ['cancelled', (task) => task.edit({ cancelled: true })],
])('once a task is %s its evidence is taken and its status changes are not', (reason, takeAway) => {
  const task = newTask();
  takeAway(task);
  expect([task.as(tariq).checkIn(), task.as(tariq).moveTo('in_progress')]).toEqual(['ok', reason]);
});

test('a stranger is told nothing, and a supervisor adds no evidence', () => {
  const task = newTask();
  expect([task.as(unni).checkIn(), task.as(salma).checkIn()]).toEqual(['not_found', 'not_assignee']);
});
