import { onceItSucceeds } from '../shared/once';

/** Long enough for a page that is being reloaded to let go. */
const handOverMs = 1500;

class AlreadyOpen extends Error {
  override name = 'AlreadyOpen';
}

function acquire(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(handOverMs) }, holdUntilClosed)
      .catch((cause: unknown) => reject(new AlreadyOpen('The app is open in another tab', { cause })));
  });
}

/**
 * Only one tab can hold SQLite's files, and SQLite never recovers from finding them taken. So it is not started
 * until this lock is held, and a second tab can try again once the first has closed.
 */
export const createTabLock = (): (() => Promise<void>) => onceItSucceeds(acquire);
