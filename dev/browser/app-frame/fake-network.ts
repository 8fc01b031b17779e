import type { NetworkService } from '@boat-logging/app/src/services/services';
import { filter, type Observable } from 'rxjs';

/** While `isOnline$` is false, requests fail and sockets close, whether new or in flight. */
export function createFakeNetwork(
  serverUrl: string,
  isOnline$: Observable<boolean>,
): NetworkService {
  const offline$ = isOnline$.pipe(filter((isOnline) => !isOnline));
  return {
    serverUrl,
    isOnline$,
    async fetch(url, init) {
      const offline = new AbortController();
      const subscription = offline$.subscribe(() =>
        offline.abort(new TypeError('Network request failed: airplane mode')),
      );
      const signals = init.signal ? [offline.signal, init.signal] : [offline.signal];
      try {
        return await fetch(url, { ...init, signal: AbortSignal.any(signals) });
      } finally {
        subscription.unsubscribe();
      }
    },
    createSocket(url) {
      const socket = new WebSocket(url);
      const subscription = offline$.subscribe(() => socket.close());
      socket.addEventListener('close', () => subscription.unsubscribe());
      return socket;
    },
  };
}
