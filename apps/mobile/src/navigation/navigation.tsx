import type { Session } from '@emt/client';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { ConfirmProvider, useTheme } from '../design';
import { useLanguage } from '../hooks';
import { AccountContext, type Account } from '../hooks/account';
import { TodayProvider } from '../hooks/today';
import { browserHistory } from './browser-history';
import { useQueries } from './queries';
import { SignedInScreens, SignedOutScreens } from './screens';

/** Screens, open questions and online reads belong to one person, and none of them outlives a sign-out. */
export function Navigation({ session }: { session: Session }): ReactNode {
  const account = session.state === 'signed_out' ? null : session;
  return <NavigationOf key={account?.employee.id} account={account} />;
}

function NavigationOf({ account }: { account: Account | null }): ReactNode {
  const { t, direction } = useLanguage();
  const { dark, colors } = useTheme();
  const queries = useQueries();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.ground } }),
    [dark, colors],
  );

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queries}>
        <ConfirmProvider>
          <NavigationContainer
            direction={direction}
            theme={theme}
            linking={browserHistory}
            documentTitle={{ formatter: () => t('system.appName') }}
          >
            {account ? (
              <TodayProvider>
                <SignedInScreens />
              </TodayProvider>
            ) : (
              <SignedOutScreens />
            )}
          </NavigationContainer>
        </ConfirmProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
