import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, minutesLater, newId, newTask, salma, submittedTask, tariq, unni } from '../../test/task';
import {
  apply,
  buildReport,
  check,
  collections,
  isFrozen,
  keyOf,
  lastStatusChangeId,
  taskFileSchema,
} from '..';

const company = { name: 'Najd Elevators', timeZone: 'Asia/Riyadh' };
const last = (rows) => rows.at(-1)?.id ?? newId();
const move = (to) => (file) => [
  'statusChange',
  { from: file.status, to, note: 'Why', after: lastStatusChangeId(file), withoutMissingFiles: true },
];
const answer = (itemKey, value) => () => ['answer', { elevatorId: 'A', itemKey, value, answeredAt: at }];

const step = fc.tuple(
  fc.constantFrom(tariq, tariq, unni, salma),
  fc.constantFrom(
    move('awaiting_approval'),
    move('in_progress'),
    move('completed'),
    answer('lining', 2),
    answer('lining', 8),
    answer('ropes', 'worn'),
    () => ['answer', { elevatorId: 'A', itemKey: 'ropes' }, '', 'delete'],
    () => ['scan', { rawCode: 'QR-B', scannedAt: at }],
    () => ['workNote', { text: newId() }],
    () => ['hold', { reason: 'site_locked' }],
    () => ['part', { name: 'Shoe', quantity: 1 }],
    () => ['signature', { name: 'Fahd', strokes: [[1, 2]] }],
    () => ['serviceState', { elevatorId: 'A', outOfService: true }],
    () => ['finding', { elevatorId: 'A', component: 'pit', severity: 'advisory' }],
    (file) => [
      'media',
      { phase: 'finding', findingId: last(file.findings), kind: 'photo', sizeBytes: 1, capturedAt: at },
    ],
    (file) => ['repair', { findingId: last(file.findings) }],
    (file) => ['finding', {}, last(file.findings), 'delete'],
    (file) => ['part', {}, last(file.parts), 'delete'],
  ),
);

/** What a store would hold if it knew only the changes that `apply` names. */
function withChanges(file, changes) {
  const idOf = (name, row) => JSON.stringify([name, ...keyOf(name).map((field) => row[field])]);
  const rows = new Map(collections.flatMap((name) => file[name].map((row) => [idOf(name, row), row])));
  for (const { collection, op, row } of changes) {
    expect(rows.has(idOf(collection, row))).toBe(op !== 'insert');
    if (op === 'delete') rows.delete(idOf(collection, row));
    else rows.set(idOf(collection, row), row);
  }
  return Object.fromEntries(rows);
}

test('apply touches no input, is idempotent, names every change, and never alters a frozen report', () => {
  const property = fc.property(fc.array(step, { minLength: 60, maxLength: 60 }), (steps) => {
    const task = newTask({ formerAssigneeIds: [unni.id] });
    task.as(tariq).doTheWork();
    task.receiveFiles();
    for (const [actor, make] of steps) {
      const before = task.file;
      const entry = task.entry(...make(before));
      if (check(before, entry, actor)) continue;
      const text = JSON.stringify(before);
      const { file, changes } = apply(before, entry, actor);
      expect(JSON.stringify(before)).toBe(text);
      expect(apply(file, entry, actor).file).toBe(file);
      expect(withChanges(before, changes)).toEqual(withChanges(file, []));
      if (isFrozen(before) && file.status === before.status)
        expect(buildReport(file, company)).toEqual(buildReport(before, company));
      task.file = file;
    }
    taskFileSchema.parse(task.file);
  });
  fc.assert(property, { seed: 1, numRuns: 80 });
});

const danger = { elevatorId: 'A', component: 'brake', severity: 'unsafe' };

test.each([
  ['reassigned', { assigneeId: unni.id, formerAssigneeIds: [tariq.id] }],
  ['cancelled', { cancelled: true, formerAssigneeIds: [unni.id] }],
])("on a %s task people delete their own records, and nobody else's", (reason, change) => {
  const task = newTask(change);
  for (const person of [tariq, unni, tariq]) task.as(person).send('finding', danger);
  const [mine, theirs, fixed] = task.file.findings;
  task.as(unni).send('repair', { findingId: fixed.id });
  const verdicts = [mine, theirs, fixed].map(({ id }) => task.as(tariq).remove('finding', id));
  expect([verdicts, task.file.findings]).toEqual([
    ['ok', reason, reason],
    [theirs, fixed],
  ]);
});

test('what stands beside a frozen report can be deleted, and what is in it cannot', () => {
  const task = submittedTask();
  const submitted = task.file;
  const technician = task.as(tariq);
  const clear = () => technician.remove('answer', newId(), { elevatorId: 'A', itemKey: 'lining' });
  technician.send('finding', danger);
  technician.answer('lining', 2);
  expect(technician.remove('finding', task.file.findings[0].id)).toBe('ok');
  expect([clear(), clear()]).toEqual(['ok', 'report_frozen']);
  expect(task.file).toEqual(submitted);
});

test.each([
  [-300, 0],
  [-3600, 60],
  [3600, -60],
  [-86_400, 90],
])(
  'a status change from a clock that is %i s ahead is moved by %i minutes, and never into the future',
  (clockSkewS, minutes) => {
    const task = submittedTask();
    task.as(salma, { clockSkewS, arrivedMs: Date.parse(minutesLater(90)) }).moveTo('completed');
    expect(buildReport(task.file, company).approval?.at).toBe(minutesLater(minutes));
  },
);
