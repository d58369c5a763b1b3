import type { PropsWithChildren, ReactElement } from 'react';

import { ToastProvider } from '@/components/ToastProvider';

import { ClockProvider } from './ClockProvider';
import { PreferencesProvider } from './PreferencesProvider';
import { PushProvider } from './PushProvider';
import { QueryProvider } from './QueryProvider';
import { SessionProvider } from './SessionProvider';
import { useAccount } from './useAccount';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const { account, isAccountConfirmed } = useAccount();
  return (
    <PreferencesProvider>
      <ToastProvider>
        <QueryProvider userId={account?.userId ?? null}>
          <SessionProvider account={account} isAccountConfirmed={isAccountConfirmed}>
            <ClockProvider>
              <PushProvider>{children}</PushProvider>
            </ClockProvider>
          </SessionProvider>
        </QueryProvider>
      </ToastProvider>
    </PreferencesProvider>
  );
}
