import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createConvoy } from './convoy';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createRoad(maxItems = 8) {
  const trips: { items: readonly number[]; arrive: () => void; fail: (error: Error) => void }[] = [];
  const send = createConvoy<number, number>(
    maxItems,
    (items) =>
      new Promise((resolve, fail) =>
        trips.push({ items, arrive: () => resolve(items.map((n) => -n)), fail }),
      ),
  );
  const loadsAfter = async (delayMs: number) => {
    await vi.advanceTimersByTimeAsync(delayMs);
    return trips.map(({ items }) => items);
  };
  return { trips, send, loadsAfter };
}

test('a lone request leaves at once, and those that arrive during its trip share the next', async () => {
  const { trips, send, loadsAfter } = createRoad();
  const results = [send(1)];
  expect(await loadsAfter(1)).toEqual([[1]]);
  results.push(send(2));
  await loadsAfter(10);
  results.push(send(3));
  expect(await loadsAfter(10)).toEqual([[1]]);

  trips[0].arrive();
  expect(await loadsAfter(1)).toEqual([[1], [2, 3]]);
  trips[1].arrive();
  expect(await Promise.all(results)).toEqual([-1, -2, -3]);
});

test('a stuck trip holds the next up for 50 ms, and its failure is its own', async () => {
  const { trips, send, loadsAfter } = createRoad();
  const stuck = send(1);
  await loadsAfter(1);
  const next = send(2);
  expect(await loadsAfter(52)).toEqual([[1], [2]]);

  trips[0].fail(new Error('lost'));
  trips[1].arrive();
  await expect(stuck).rejects.toThrow('lost');
  expect(await next).toBe(-2);
});

test('a crowd is split into trips of a bounded size', async () => {
  const { send, loadsAfter } = createRoad(2);
  for (const item of [1, 2, 3]) void send(item);
  expect(await loadsAfter(1)).toEqual([[1, 2], [3]]);
});

test('a full trip leaves without waiting for the one ahead', async () => {
  const { send, loadsAfter } = createRoad(2);
  void send(1);
  await loadsAfter(1);
  for (const item of [2, 3, 4]) void send(item);
  expect(await loadsAfter(1)).toEqual([[1], [2, 3]]);
});
