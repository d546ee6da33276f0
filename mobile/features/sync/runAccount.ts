import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchConnection } from '@/services/network';
import { watchOtherWriters } from '@/services/sharedStorage';
import type { Account } from '@/services/sync/account';
import { accountLeft } from './leaveAccount';
import { refreshStaleTopics } from './refreshTopics';

/** Ties an account to the network and the app's life cycle, and starts sending. Returns what stops it. */
export function runAccount(account: Account, queries: QueryClient): () => void {
  const { sender, clock } = account;
  let isConnected: boolean | undefined;
  const showOnline = (): void => onlineManager.setOnline(isConnected !== false && sender.isReachable());

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    void (state === 'active' ? sender.checkIn() : clock.save());
  });
  const stops = [
    () => appState.remove(),
    sender.subscribe(showOnline),
    watchConnection((connected) => {
      if (connected && isConnected === false) void sender.checkIn();
      isConnected = connected;
      showOnline();
    }),
    watchOtherWriters(account.storageChanged),
    refreshStaleTopics(account, queries),
    accountLeft.subscribe((userId) => userId === account.userId && account.close()),
  ];
  void sender.checkIn();

  return () => {
    stops.forEach((stop) => stop());
    account.close();
    queries.clear();
  };
}
