import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useClient } from '../hooks';

/** Holds one person's online reads. Those on screen that failed are tried again when the gateway is back in reach. */
export function useQueries(): QueryClient {
  const { sync } = useClient();
  // The engine already times out and tells offline from online, and every error state has its own retry button.
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } }),
  );
  useEffect(() => () => queries.clear(), [queries]);

  useEffect(() => {
    let wasOffline = sync.get().state === 'offline';
    return sync.subscribe(() => {
      const offline = sync.get().state === 'offline';
      if (wasOffline && !offline)
        void queries.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
      wasOffline = offline;
    });
  }, [sync, queries]);

  return queries;
}
