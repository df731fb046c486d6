import DataLoader from 'dataloader';

/** A trip that takes longer than this is stuck or very large, and the next one leaves without waiting for it. */
const maxWaitMs = 50;

/**
 * Lets requests share a trip to the database, which costs far more than one more row in it. With no trip under way
 * a request leaves at once. Otherwise it goes with all that arrive before that trip ends or its own is full.
 */
export function createConvoy<Item, Result>(
  maxItems: number,
  travel: (items: readonly Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  let lastTrip: Promise<unknown> = Promise.resolve();
  let room = 0;
  let leaveNow: (() => void) | undefined;

  function afterLastTrip(leave: () => void): void {
    let timer: NodeJS.Timeout | undefined;
    room = maxItems;
    void new Promise<void>((resolve) => {
      leaveNow = resolve;
      timer = setTimeout(resolve, maxWaitMs);
      void Promise.allSettled([lastTrip]).then(() => resolve());
    }).then(() => {
      clearTimeout(timer);
      setImmediate(leave);
    });
  }

  const loader = new DataLoader<Item, Result>((items) => (lastTrip = travel(items)), {
    cache: false,
    maxBatchSize: maxItems,
    batchScheduleFn: afterLastTrip,
  });
  return (item) => {
    const result = loader.load(item);
    if (--room === 0) leaveNow?.();
    return result;
  };
}
