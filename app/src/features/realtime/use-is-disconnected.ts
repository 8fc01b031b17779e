import { SECOND_MS } from '@boat-logging/core/time/durations';
import { combineLatest, distinctUntilChanged, map, of, switchMap, timer } from 'rxjs';
import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';

/** A socket that is still connecting is not reported. */
const CONNECT_GRACE_MS = 4 * SECOND_MS;

function observeIsDisconnected({ realtime, services }: Account) {
  return combineLatest([services.network.isOnline$, realtime.isConnected$]).pipe(
    switchMap(([isOnline, isConnected]) =>
      isOnline && !isConnected ? timer(CONNECT_GRACE_MS).pipe(map(() => true)) : of(!isOnline),
    ),
    distinctUntilChanged(),
  );
}

export function useIsDisconnected(): boolean {
  return useQuery(observeIsDisconnected) ?? false;
}
