import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '../../design';
import { describeFailure, useAccount, useClient, useLanguage, useLive } from '../../hooks';
import { useSyncNow } from './sync-now';

/** Holds back an empty state until the first pull is whole: before that, "nothing here" would not be true. */
export function OnceLoaded({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLanguage();
  const { loaded, failure } = useLive(useClient().sync);
  const reason = useAccount().state === 'expired' ? 'session_expired' : failure;
  const { onPress } = useSyncNow();
  if (loaded) return children;
  return reason ? <ErrorState {...describeFailure(t, reason)} onRetry={onPress} /> : <LoadingState />;
}
