import { MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import {
  concat,
  filter,
  finalize,
  merge,
  Observable,
  ReplaySubject,
  share,
  Subject,
  switchMap,
  takeUntil,
  timer,
} from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { observeInForeground } from '../../runtime/observe-in-foreground';
import type { Sync } from '../../sync/sync';
import type { Realtime } from '../realtime/realtime';
import { getAudiences } from './audiences';
import { createGroupSharesRefresh } from './group-sharing';
import { startPublisher, type Publisher } from './publisher';

/** The first fix that the system delivers can be slightly older than the request for it. */
const MAX_FIRST_FIX_AGE_MS = 10 * SECOND_MS;
const PUBLISH_ONCE_TIMEOUT_MS = MINUTE_MS;

export interface CommunityPublisher extends Publisher {
  /** Publishes foreground fixes to Nearby and groups, until the returned function is called. */
  publishWhileActive: () => () => void;
  /** Rereads the user's groups and publishes one fix, by default for the selected boat. */
  publishOnce: (boatId?: string) => void;
}

/** A publisher that also follows the user's groups, and can publish without a trip or a link. */
export function startCommunityPublisher(
  context: AccountContext,
  sync: Sync,
  realtime: Realtime,
): CommunityPublisher {
  const { services } = context;
  const { clock, location, network } = services;
  const stopped$ = new ReplaySubject<void>(1);
  const refreshGroupShares = createGroupSharesRefresh(context);
  const publishOnceRequest$ = new Subject<string | undefined>();
  let foregroundSince: number | null = null;
  let requestedBoatId: string | undefined;
  const publisher = startPublisher(context, sync, () =>
    getAudiences(context, foregroundSince, requestedBoatId),
  );

  /** Publishes foreground fixes while it is subscribed. */
  const fixPublishing$ = new Observable<never>(() => {
    foregroundSince = clock.now() - MAX_FIRST_FIX_AGE_MS;
    void publisher.updatePosition();
    const fixes = location.foregroundFix$.subscribe((fix) => void publisher.updatePosition([fix]));
    return () => {
      fixes.unsubscribe();
      foregroundSince = null;
      void publisher.updatePosition();
    };
  });
  const foregroundPublishing$ = observeInForeground(services, fixPublishing$).pipe(
    takeUntil(stopped$),
    share(),
  );

  async function refreshAudiences() {
    await refreshGroupShares();
    await publisher.updatePosition();
  }

  function publishUntilSent(boatId: string | undefined) {
    requestedBoatId = boatId;
    const requestedAt = clock.now();
    const sent$ = publisher.status$.pipe(
      filter(({ lastSentAt }) => lastSentAt !== null && lastSentAt >= requestedAt),
    );
    return concat(refreshAudiences(), foregroundPublishing$).pipe(
      takeUntil(merge(sent$, timer(PUBLISH_ONCE_TIMEOUT_MS))),
      finalize(() => {
        requestedBoatId = undefined;
      }),
    );
  }

  publishOnceRequest$.pipe(switchMap(publishUntilSent), takeUntil(stopped$)).subscribe();

  merge(
    observeInForeground(services, network.isOnline$).pipe(filter(Boolean)),
    realtime
      .observeChannel('user')
      .pipe(filter(({ type }) => type === 'subscribed' || type === 'groupsChanged')),
  )
    .pipe(takeUntil(stopped$))
    .subscribe(() => void refreshAudiences());

  return {
    ...publisher,
    publishWhileActive() {
      const subscription = foregroundPublishing$.subscribe();
      return () => subscription.unsubscribe();
    },
    publishOnce: (boatId) => publishOnceRequest$.next(boatId),
    stopPublisher() {
      stopped$.next();
      publisher.stopPublisher();
    },
  };
}
