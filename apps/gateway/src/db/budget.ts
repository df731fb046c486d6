/** Leaves time to send the 503 within the 10 s that the contract promises. */
export const patienceMs = 9500;

export class DatabaseUnavailable extends Error {
  override readonly name = 'DatabaseUnavailable';
}

/** Waits for the database, and throws `DatabaseUnavailable` once all its waits together have used the patience up. */
export type WaitFor = <T>(pending: Promise<T>) => Promise<T>;

export function createBudget(): WaitFor {
  let leftMs = patienceMs;
  return async (pending) => {
    const startMs = performance.now();
    let timer: NodeJS.Timeout | undefined;
    try {
      return await new Promise((resolve, reject) => {
        const giveUp = (): void => reject(new DatabaseUnavailable('The database did not answer in time.'));
        timer = setTimeout(giveUp, leftMs);
        pending.then(resolve, reject);
      });
    } finally {
      clearTimeout(timer);
      leftMs = Math.max(0, leftMs - Math.round(performance.now() - startMs));
    }
  };
}
