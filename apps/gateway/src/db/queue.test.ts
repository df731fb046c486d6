import { expect, it, vi } from 'vitest';
import { DatabaseUnavailable } from './budget';
import { createQueue } from './queue';

async function burstAfter(failure: Error) {
  const work = vi.fn().mockRejectedValueOnce(failure).mockResolvedValue('written');
  const inTurn = createQueue(1);
  const ask = () => inTurn(work).catch(() => 'failed');
  return [...(await Promise.all([ask(), ask(), ask()])), await ask()];
}

it('fails all that waits at the first sign of an outage, and tries what comes next afresh', async () => {
  expect(await burstAfter(new DatabaseUnavailable())).toEqual(['failed', 'failed', 'failed', 'written']);
});

it("keeps one request's own fault from those behind it", async () => {
  expect(await burstAfter(new Error())).toEqual(['failed', 'written', 'written', 'written']);
});
