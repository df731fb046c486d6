import { afterAll, expect, test } from 'vitest';
import { createTeam } from '../../../../test/support/company';
import { startGateway } from '../../../../test/support/gateway';

const gateway = await startGateway();
afterAll(() => gateway.stop());

const [team, otherTeam] = [await createTeam(gateway), await createTeam(gateway)];
const [technician, supervisor] = await Promise.all(
  [team.technician, team.supervisor].map(({ employeeCode }) => gateway.signIn(employeeCode)),
);

// 120 completed tasks, three at each instant. Every sixth is the colleague's.
const [open, foreign] = [await team.addTask(), await otherTeam.addTask()];
const idOf = (n: number) => `Job/${String(n).padStart(3, '0')}`;
const newestFirst = Array.from({ length: 120 }, (_, index) => 119 - index);
await gateway.erp.save('tasks', [
  ...newestFirst.map((n) => ({
    ...open,
    id: idOf(n),
    assigneeId: (n % 6 ? team.technician : team.colleague).id,
  })),
  { ...foreign, id: idOf(500) },
]);
await gateway.query(`
  update tasks set status = 'completed', frozen = '{}', completed_at = now() + right(id, 3)::int / 3 * interval '1 s'
  where id like 'Job/%'`);

async function pagesOf(phone, q = '') {
  const pages = [];
  for (let after = ''; after !== null;) {
    const { body } = await phone.get(`/tasks?${new URLSearchParams({ q, after })}`);
    pages.push(body.tasks.map(({ id }) => id));
    after = body.next;
  }
  return pages;
}

test("a team's completed tasks come newest first, each once, 50 to a page", async () => {
  const pages = await pagesOf(supervisor);
  expect(pages.map((page) => page.length)).toEqual([50, 50, 20]);
  expect(pages.flat()).toEqual(newestFirst.map(idOf));
  expect((await pagesOf(technician)).flat()).toEqual(newestFirst.filter((n) => n % 6).map(idOf));
});

test('each word may be in the id, the client or the assignee, and all must be somewhere', async () => {
  expect(await pagesOf(supervisor, `JOB/10 olaya ${team.colleague.name}`)).toEqual([[idOf(108), idOf(102)]]);
  expect(await pagesOf(supervisor, 'olaya nowhere')).toEqual([[]]);
  expect((await supervisor.get('/tasks?q=job/108')).body.tasks).toEqual([
    {
      id: idOf(108),
      visitType: open.visitType,
      scheduledAt: new Date(open.scheduledAt).toISOString(),
      clientName: team.client.name,
      assigneeName: team.colleague.name,
    },
  ]);
});

test('a search of more than 20 words is refused, and says so', async () => {
  expect(await pagesOf(supervisor, 'job/108 '.repeat(20))).toEqual([[idOf(108)]]);
  expect(await supervisor.get(`/tasks?q=${'a+'.repeat(21)}`)).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('20 words') },
  });
});
