import NetInfo from '@react-native-community/netinfo';
import { BehaviorSubject, distinctUntilChanged } from 'rxjs';
import type { NetworkService } from '../services/services';

export function createNetworkService(serverUrl: string): NetworkService {
  // iOS probes this URL for a 204, by default on a Google host. Android uses the system's result.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/ping` });

  // An unknown state counts as online, so that a request does not wait for the probe.
  const isOnline$ = new BehaviorSubject(true);
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    isOnline$.next(isConnected !== false && isInternetReachable !== false),
  );

  return {
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    createSocket: (url) => new WebSocket(url),
    isOnline$: isOnline$.pipe(distinctUntilChanged()),
  };
}
