import { entryKinds } from '@emt/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSimulator } from './simulator';

let simulator: Awaited<ReturnType<typeof startSimulator>>;
beforeAll(async () => {
  simulator = await startSimulator();
});
afterAll(() => simulator.stop());

test('the five promises hold under faults, in as many runs as it takes to see every kind of entry', async () => {
  const unseen = new Set(['restore', 'approval', ...entryKinds.map(({ op, entity }) => `${op} ${entity}`)]);
  for (let seed = 1; seed <= 5 || (unseen.size > 0 && seed <= 60); seed++) {
    const run = await simulator.run(seed);
    expect(run.breaches, `npm run simulate -- --replay ${seed}`).toEqual([]);
    for (const { kind } of run.accepted) unseen.delete(kind);
    if (run.restores > 0) unseen.delete('restore');
    if (run.approvals > 0) unseen.delete('approval');
  }
  expect([...unseen]).toEqual([]);
}, 300_000);

test('a seed replays step for step', async () => {
  expect((await simulator.run(1)).trace).toEqual((await simulator.run(1)).trace);
});
