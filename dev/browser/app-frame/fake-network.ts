import type { NetworkService } from '@boat-logging/app/src/services/services';
import { filter, type Observable } from 'rxjs';

/** While `isOnline$` is false, new requests fail and those in flight are aborted. */
export function createFakeNetwork(
  serverUrl: string,
  isOnline$: Observable<boolean>,
): NetworkService {
  return {
    serverUrl,
    isOnline$,
    async fetch(url, init) {
      const offline = new AbortController();
      const subscription = isOnline$
        .pipe(filter((isOnline) => !isOnline))
        .subscribe(() => offline.abort(new TypeError('Network request failed: airplane mode')));
      const signals = init.signal ? [offline.signal, init.signal] : [offline.signal];
      try {
        return await fetch(url, { ...init, signal: AbortSignal.any(signals) });
      } finally {
        subscription.unsubscribe();
      }
    },
  };
}
