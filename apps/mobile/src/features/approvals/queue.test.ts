import { salma, submittedTask, tariq, unni } from '../../../../../packages/domain/test/task';
import { approveClean, nextAfter, queueOf } from './queue';

function submission(id: string, { late = false, filesArrived = true, actor = salma } = {}) {
  const task = submittedTask();
  if (late) task.as(tariq).send('finding', { elevatorId: 'A', component: 'brake', severity: 'unsafe' });
  const media = task.file.media.map((item) =>
    filesArrived ? item : { ...item, uploadState: 'queued' as const },
  );
  return { file: { ...task.file, id, media }, actor, sync: 'sent' as const };
}

test('the gravest exception leads the queue, and clean tasks end it', () => {
  const queue = queueOf([
    submission('clean'),
    submission('waiting', { filesArrived: false }),
    submission('unsafe', { late: true }),
  ]);
  expect(queue.map(({ id, clean }) => [id, clean])).toEqual([
    ['unsafe', false],
    ['waiting', false],
    ['clean', true],
  ]);
});

test('a supervisor’s own work is never theirs to approve', () => {
  const own = submission('own', { actor: { ...tariq, supervises: true } });
  expect(queueOf([own])).toEqual([]);
  const handedOn = { ...own, file: { ...own.file, assigneeId: unni.id } };
  expect(queueOf([handedOn])).toMatchObject([{ clean: false }]);
});

test('the end of the queue leads round to what was passed over, and then to nothing', () => {
  const queue = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
  expect(['b', 'c'].map((id) => nextAfter(queue, id))).toEqual(['c', 'a']);
  expect(nextAfter([{ id: 'a' }], 'a')).toBeUndefined();
});

describe('approving together', () => {
  const views = [submission('a'), submission('turned-unsafe', { late: true }), submission('b')];
  const approveAll = jest.fn();
  const client = {
    task: (id: string) => ({ get: () => views.find(({ file }) => file.id === id) }),
    work: { approveAll },
  };

  test('passes over a task that gained an exception or left while the question was open', async () => {
    approveAll.mockResolvedValue({ ok: true });
    expect(await approveClean(client, ['a', 'turned-unsafe', 'gone', 'b'])).toEqual({ ok: true, value: 2 });
    expect(approveAll).toHaveBeenCalledWith(['a', 'b']);
  });

  test('says so when any of them cannot be saved', async () => {
    approveAll.mockResolvedValue({ ok: false, reason: 'not_saved' });
    expect(await approveClean(client, ['a', 'b'])).toEqual({ ok: false, reason: 'not_saved' });
  });
});
