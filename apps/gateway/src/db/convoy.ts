import DataLoader from 'dataloader';

/** A trip that takes longer than this is stuck or very large, and the next one leaves without waiting for it. */
const maxWaitMs = 50;

/**
 * Lets requests share a trip to the database, which costs far more than one more row in it. With no trip under way
 * a request leaves at once. Otherwise it waits for that trip, and goes with all that have arrived meanwhile.
 */
export function createConvoy<Item, Result>(
  maxItems: number,
  travel: (items: readonly Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  let lastTrip: Promise<unknown> = Promise.resolve();

  function afterLastTrip(leave: () => void): void {
    let timer: NodeJS.Timeout | undefined;
    void new Promise((resolve) => {
      timer = setTimeout(resolve, maxWaitMs);
      lastTrip.then(resolve, resolve);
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
  return (item) => loader.load(item);
}
