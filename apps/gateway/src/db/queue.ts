import pLimit from 'p-limit';
import { DatabaseUnavailable } from './budget';

/**
 * Lets a burst of one kind of work wait here, and not for the connections that phones need. The wait is no sign of a
 * slow database, so it has no deadline. Instead everyone in the queue hears of an outage at once.
 */
export function createQueue(atOnce: number): <T>(work: () => Promise<T>) => Promise<T> {
  const inTurn = pLimit(atOnce);
  let lastOutage: DatabaseUnavailable | undefined;

  return (work) => {
    const outageBefore = lastOutage;
    return inTurn(async () => {
      if (lastOutage && lastOutage !== outageBefore) throw lastOutage;
      try {
        return await work();
      } catch (error) {
        if (error instanceof DatabaseUnavailable) lastOutage = error;
        throw error;
      }
    });
  };
}
