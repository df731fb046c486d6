import { expect, it, vi } from 'vitest';
import { DatabaseUnavailable } from '../../db/budget';
import { createTurns } from './turns';

async function burstAfter(failure: Error) {
  const transaction = vi.fn().mockRejectedValueOnce(failure).mockResolvedValue('written');
  const database = createTurns()({ run: vi.fn(), transaction });
  const push = () => database.transaction(vi.fn()).catch(() => 'failed');
  return [...(await Promise.all([push(), push(), push()])), await push()];
}

it('fails every waiting push at the first sign of an outage, and tries the next one afresh', async () => {
  expect(await burstAfter(new DatabaseUnavailable())).toEqual(['failed', 'failed', 'failed', 'written']);
});

it("keeps one push's own fault from those behind it", async () => {
  expect(await burstAfter(new Error())).toEqual(['failed', 'written', 'written', 'written']);
});
