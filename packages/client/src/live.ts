import type { Live } from './api';

export interface Hub {
  /** Something may have changed. Only the listeners whose own value did change are called. */
  changed: () => void;
  live: <Value>(get: () => Value) => Live<Value>;
}

export function createHub(): Hub {
  const watchers = new Set<() => void>();
  return {
    changed() {
      for (const watcher of [...watchers]) watcher();
    },
    live: (get) => ({
      get,
      subscribe(listener) {
        let seen = get();
        const watcher = (): void => {
          const previous = seen;
          seen = get();
          if (seen !== previous) listener();
        };
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    }),
  };
}

/** Gives the last result again for as long as the arguments are the same objects. */
export function memoize<Args extends unknown[], Value>(
  compute: (...args: Args) => Value,
): (...args: Args) => Value {
  let last: { args: Args; value: Value } | undefined;
  return (...args) => {
    if (!last?.args.every((arg, index) => arg === args[index])) last = { args, value: compute(...args) };
    return last.value;
  };
}
