import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '../../design';
import { describeFailure, useAccount, useLanguage } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';

interface OnceReadProps {
  read: Pick<UseQueryResult, 'isPending' | 'error'> & { refetch: () => unknown };
  children?: ReactNode;
}

/** Stands in for its children while an online read is under way or has failed. */
export function OnceRead({ read, children }: OnceReadProps): ReactNode {
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const expired = useAccount().state === 'expired';
  if (read.isPending) return <LoadingState />;
  if (!read.error) return children;
  return (
    <ErrorState
      {...describeFailure(t, read.error.reason)}
      onRetry={() => (expired ? navigation.navigate('SignIn') : read.refetch())}
    />
  );
}
