import { minutesLater, newTask, salma, submittedTask, tariq } from '../../../../../packages/domain/test/task';
import { currentElevatorId, leadingStep, nextStep, nextWork, progressOf } from './progress';

function startedTask(elevatorIds = ['A']) {
  const task = newTask({ elevatorIds });
  const technician = task.as(tariq);
  technician.checkIn();
  technician.moveTo('in_progress');
  return { task, technician };
}

test('each elevator is answered before the next is scanned, and the pictures frame them all', () => {
  const task = newTask({ visitType: 'emergency', elevatorIds: ['A', 'B'] });
  const { send, checkIn, moveTo, scan, capture, answer, checkOut } = task.as(tariq);
  const fill = (elevatorId: string) => [answer('alarm', false, elevatorId), answer('lining', 0, elevatorId)];
  const walk = [
    [{ kind: 'acknowledge' }, () => send('milestone', { kind: 'acknowledged' })],
    [{ kind: 'check_in' }, checkIn],
    [{ kind: 'start' }, () => moveTo('in_progress')],
    [{ kind: 'scan' }, () => scan('QR-B')],
    [{ kind: 'before' }, () => capture('before')],
    [{ kind: 'checklist', elevatorId: 'B' }, () => fill('B')],
    [{ kind: 'scan' }, () => scan('QR-A')],
    [{ kind: 'checklist', elevatorId: 'A' }, () => fill('A')],
    [{ kind: 'after' }, () => capture('after')],
    [{ kind: 'check_out' }, checkOut],
    [{ kind: 'report' }, () => moveTo('awaiting_approval')],
  ] as const;

  for (const [step, take] of walk) {
    expect(nextStep(task.file)).toEqual(step);
    take();
  }
  expect(task.file.status).toBe('awaiting_approval');
});

test('of two unfinished elevators, the one that the technician stands at comes first', () => {
  const { task, technician } = startedTask(['A', 'B']);
  technician.capture('before');
  technician.scan('QR-A');
  technician.scan('QR-B');
  technician.scan('a torn label');
  expect(nextWork(task.file)).toEqual({ kind: 'checklist', elevatorId: 'B' });
  expect(nextWork(task.file, 'A')).toEqual({ kind: 'checklist', elevatorId: 'A' });
});

test('leaving with a scan or a picture still to take calls for another check-in', () => {
  const { task, technician } = startedTask();
  technician.checkOut();
  expect(nextStep(task.file)).toEqual({ kind: 'check_in' });
});

test('someone who cannot continue is led off the site, and back into the work by their next check-in', () => {
  const { task, technician } = startedTask();
  technician.send('hold', { reason: 'part_needed', note: '' });
  expect(leadingStep(task.file)).toEqual({ kind: 'check_out' });
  expect(nextStep(task.file)).toEqual({ kind: 'scan' });
  technician.checkOut();
  expect(leadingStep(task.file)).toBeNull();
  technician.checkIn();
  expect(leadingStep(task.file)).toEqual({ kind: 'scan' });
});

test('a returned task is corrected and submitted again without another trip', () => {
  const task = submittedTask();
  task.as(salma).moveTo('in_progress', { note: 'Measure again' });
  expect(nextStep(task.file)).toEqual({ kind: 'report' });
  task.as(tariq).remove('answer', 'any', { elevatorId: 'A', itemKey: 'lining' });
  expect(nextStep(task.file)).toEqual({ kind: 'checklist', elevatorId: 'A' });
});

test('an elevator stops counting as unsafe once that finding is fixed', () => {
  const { task, technician } = startedTask();
  technician.send('finding', { elevatorId: 'A', component: 'brake', severity: 'unsafe' });
  technician.answer('alarm', false);
  expect(progressOf(task.file).elevators).toMatchObject([
    { unsafe: true, openFindings: 2, missingKeys: ['lining'] },
  ]);
  technician.send('repair', { findingId: task.file.findings[0]?.id });
  expect(progressOf(task.file).elevators).toMatchObject([{ unsafe: false, openFindings: 1 }]);
});

test('an elevator that only has a finding is neither verified nor counted among those to do', () => {
  const { task, technician } = startedTask();
  technician.send('finding', { elevatorId: 'B', component: 'pit', severity: 'advisory' });
  expect(progressOf(task.file)).toMatchObject({
    elevators: [{ id: 'A' }],
    mentioned: [{ id: 'A' }, { id: 'B', verified: false, openFindings: 1 }],
  });
  expect(nextWork(task.file)).toEqual({ kind: 'scan' });
});

test('the elevator being worked on is the only one, or the last that was scanned or answered for', () => {
  expect(currentElevatorId(startedTask().task.file)).toBe('A');
  const { task, technician } = startedTask(['A', 'B']);
  expect(currentElevatorId(task.file)).toBeUndefined();
  for (const code of ['QR-A', 'QR-B', 'a poster']) technician.scan(code);
  expect(currentElevatorId(task.file)).toBe('B');
  technician.answer('alarm', true, 'A', minutesLater(1));
  expect(currentElevatorId(task.file)).toBe('A');
});
