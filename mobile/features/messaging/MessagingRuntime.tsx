import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from '@/services/network';
import { useMessageToasts } from './useMessageToasts';
import { useMessaging } from './useMessaging';
import { useTitleCount } from './useTitleCount';
import { useUnreadTotal } from './useUnreadTotal';

/** Keeps the socket up for as long as somebody is signed in, whatever screen is open. */
export function MessagingRuntime(): null {
  const messaging = useMessaging();
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => messaging.setInFront(state === 'active'));
    const stops = [messaging.start(), watchConnection(messaging.setConnected), () => appState.remove()];
    return () => stops.forEach((stop) => stop());
  }, [messaging]);
  useMessageToasts();
  useTitleCount(useUnreadTotal());
  return null;
}
