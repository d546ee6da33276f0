import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './api/serverUrl';

// The default probe calls Google every minute. The sender learns by itself whether our server answers.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityShouldRun: () => false,
  shouldFetchWiFiSSID: false,
});

/** Calls back at once, then on each change. An unknown state counts as connected, so that the app tries. */
export function watchConnection(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
