import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { User } from '@domain/accounts/user';
import { ErrorState } from '@/components/ErrorState';
import { apiFor } from '@/services/api/apiFor';
import { openAccount, type Account } from '@/services/sync/account';
import { thisDevice } from '@/services/thisDevice';
import { createQueryClient } from './createQueryClient';
import { errorText } from './errorText';
import { runAccount } from './runAccount';
import { AccountContext } from './useAccount';

// runAccount alone says when the app is online.
onlineManager.setEventListener(() => undefined);

/** Opens the signed-in person's queue and cached reads. Nothing below it shows until they are read. */
export function AccountProvider({ user, children }: { user: User; children: ReactNode }): ReactElement | null {
  const [queries] = useState(createQueryClient);
  const [opened, setOpened] = useState<{ account: Account } | { error: unknown }>();
  const [tries, setTries] = useState(0);
  // A new name must not reopen the queue.
  const [owner] = useState(user);

  useEffect(() => {
    let isWanted = true;
    let stop: (() => void) | undefined;
    openAccount(owner, apiFor(owner.id), thisDevice).then(
      (account) => {
        if (!isWanted) return account.close();
        stop = runAccount(account, queries);
        setOpened({ account });
      },
      (error: unknown) => setOpened({ error }),
    );
    return () => {
      isWanted = false;
      stop?.();
    };
  }, [owner, queries, tries]);

  if (!opened) return null;
  if ('error' in opened) return <ErrorState text={errorText(opened.error)} onRetry={() => setTries(tries + 1)} />;
  return (
    <AccountContext value={opened.account}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
