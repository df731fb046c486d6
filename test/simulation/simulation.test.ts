import { entryKinds } from '@emt/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSimulator } from './simulator';

let simulator: Awaited<ReturnType<typeof startSimulator>>;
beforeAll(async () => {
  simulator = await startSimulator();
});
afterAll(() => simulator.stop());

test('the five promises hold under faults, in runs that between them use every kind of entry', async () => {
  const runs = [];
  for (const seed of [1, 2, 3, 4, 5, 6, 7, 8]) {
    const run = await simulator.run(seed);
    expect(run.breaches, `npm run simulate -- --replay ${seed}`).toEqual([]);
    runs.push(run);
  }

  const used = new Set(runs.flatMap((run) => run.accepted.map((deed) => deed.kind)));
  expect(used).toEqual(new Set(entryKinds.map(({ op, entity }) => `${op} ${entity}`)));
  expect(runs.some((run) => run.restores > 0)).toBe(true);
  expect(runs.some((run) => run.approvals > 0)).toBe(true);
}, 180_000);

test('a seed replays step for step', async () => {
  expect((await simulator.run(1)).trace).toEqual((await simulator.run(1)).trace);
});
