import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/features/sync/useAccount';
import { watchConnection } from '@/services/network';
import { connectToServer } from '@/services/socket/connectToServer';
import { followChanges } from '@/services/socket/liveUpdates';
import { createSocketClient } from '@/services/socket/socketClient';

export function MessagingRuntime(): null {
  const account = useAccount();
  useEffect(() => {
    const socket = createSocketClient(account, connectToServer);
    const stops = [
      followChanges(account, socket, () => AppState.currentState === 'active'),
      watchConnection((isConnected) => (isConnected ? socket.wake() : socket.sleep())),
      socket.sleep,
    ];
    return () => stops.forEach((stop) => stop());
  }, [account]);
  return null;
}
