import type { ServerFrame } from '@boat-logging/core/realtime/protocol';
import {
  BehaviorSubject,
  catchError,
  combineLatest,
  defer,
  distinctUntilChanged,
  EMPTY,
  finalize,
  map,
  retry,
  Subject,
  switchMap,
  timer,
  type Observable,
} from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { getRetryDelayMs } from '../../sync/backoff';
import { observeSocket, TokenRefusedError, type SendFrame } from './socket';

/** Caps the retry delay at 16 s, because the user is looking at the app. */
const MAX_BACKOFF_EXPONENT = 4;

interface Connection {
  /** Emits the current value on subscription. */
  isConnected$: Observable<boolean>;
  frame$: Observable<ServerFrame>;
  /** Does nothing while disconnected. */
  sendFrame: SendFrame;
  stopConnection: () => void;
}

/** Keeps an authenticated socket open while the app is in the foreground and online. */
export function startConnection(
  { services, api }: AccountContext,
  isSessionExpired$: Observable<boolean>,
): Connection {
  const { network, isForeground$ } = services;
  const frame$ = new Subject<ServerFrame>();
  const sendFrame$ = new BehaviorSubject<SendFrame | null>(null);

  const reconnectingSocket$ = defer(() => {
    const accessToken = api.getAccessToken();
    return observeSocket(network, accessToken).pipe(
      finalize(() => sendFrame$.next(null)),
      catchError(async (error: unknown) => {
        if (error instanceof TokenRefusedError) await api.refreshAccessToken(accessToken);
        throw error;
      }),
    );
  }).pipe(
    retry({
      delay: (_error, retryCount) =>
        timer(getRetryDelayMs(Math.min(retryCount - 1, MAX_BACKOFF_EXPONENT))),
      resetOnSuccess: true,
    }),
  );

  const subscription = combineLatest([isForeground$, network.isOnline$, isSessionExpired$])
    .pipe(
      map(([isForeground, isOnline, isExpired]) => isForeground && isOnline && !isExpired),
      distinctUntilChanged(),
      switchMap((shouldConnect) => (shouldConnect ? reconnectingSocket$ : EMPTY)),
    )
    .subscribe(({ frame, sendFrame }) => {
      if (frame.kind === 'authenticated') sendFrame$.next(sendFrame);
      else frame$.next(frame);
    });

  return {
    isConnected$: sendFrame$.pipe(map(Boolean), distinctUntilChanged()),
    frame$,
    sendFrame: (frame) => sendFrame$.value?.(frame),
    stopConnection: () => subscription.unsubscribe(),
  };
}
