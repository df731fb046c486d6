import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '../../design';
import { describeFailure, useAccount, useClient, useLanguage, useLive } from '../../hooks';
import { useSyncNow } from './sync-now';

/** Holds back an empty state until the first pull is whole: before that, "nothing here" would not be true. */
export function OnceLoaded({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLanguage();
  const { loaded, state } = useLive(useClient().sync);
  const expired = useAccount().state === 'expired';
  const { onPress } = useSyncNow();
  if (loaded) return children;
  if (state !== 'offline' && !expired) return <LoadingState />;
  return (
    <ErrorState {...describeFailure(t, expired ? 'session_expired' : 'unreachable')} onRetry={onPress} />
  );
}
