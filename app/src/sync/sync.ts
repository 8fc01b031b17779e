import { SECOND_MS } from '@boat-logging/core/time/durations';
import { Q } from '@nozbe/watermelondb';
import { Mutex } from 'async-mutex';
import {
  BehaviorSubject,
  combineLatest,
  distinctUntilChanged,
  filter,
  firstValueFrom,
  merge,
  race,
  skip,
  Subject,
  switchMap,
  timer,
  withLatestFrom,
  type Observable,
} from 'rxjs';
import { ApiError, UserFacingError } from '../api/errors';
import type { AccountContext } from '../runtime/account-context';
import { logFailure } from '../runtime/log-failure';
import { requeueEntries } from '../store/outbox';
import type { OutboxRow } from '../store/schema';
import type { Store } from '../store/store';
import { getRetryDelayMs } from './backoff';
import { queueDeferredReplays, replayJournal } from './journal';
import { hasPulled, pullPage, pullState } from './pull';
import { createPusher } from './push';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Whether this phone has ever had everything that the server had. */
  hasPulled: boolean;
  pendingCount: number;
  failedCount: number;
}

export interface Sync {
  status$: Observable<SyncStatus>;
  /** Resolves to whether an attempt that started after this call succeeded. Never rejects. */
  requestSync: () => Promise<boolean>;
  /** Like `requestSync`, but resolves after `timeoutMs` at the latest. The attempt goes on. */
  requestSyncWithin: (timeoutMs: number) => Promise<void>;
  /** Gives each failed entry and each deferred replay one more attempt. */
  retryFailed: () => Promise<void>;
  stopSync: () => void;
}

export function startSync(context: AccountContext): Sync {
  const { services, store } = context;
  const { pushOutbox } = createPusher(context);
  const mutex = new Mutex();
  const isSyncing$ = new BehaviorSubject(false);
  const attemptEnded$ = new Subject<void>();
  let nextAttempt: Promise<boolean> | null = null;
  let failureCount = 0;

  /** Returns false if the push failed. A restored server gets nothing new until it has been pulled. */
  async function pushChanges(): Promise<boolean> {
    const { epoch, isRecovering } = await pullState.getValue(store);
    try {
      await replayJournal(context, epoch);
      return isRecovering || (await pushOutbox(epoch));
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      return error instanceof ApiError && error.body.code === 'epoch_changed';
    }
  }

  /** Returns false if entries are left to retry. */
  async function exchangeChanges(): Promise<boolean> {
    for (;;) {
      // The push is first, so that a failing pull delays no upload.
      const isPushComplete = await pushChanges();
      const { hasMore } = await pullPage(context);
      if (!isPushComplete) return false;
      const queuedCount = await store.countRows('outbox', Q.where('status', 'queued'));
      if (!hasMore && queuedCount === 0) return true;
    }
  }

  async function runAttempt() {
    nextAttempt = null;
    isSyncing$.next(true);
    const isComplete = await exchangeChanges().catch((error: unknown) => {
      if (!(error instanceof UserFacingError)) logFailure('exchangeChanges')(error);
      return false;
    });
    failureCount = isComplete ? 0 : failureCount + 1;
    isSyncing$.next(false);
    attemptEnded$.next();
    return isComplete;
  }

  const requestSync = () => (nextAttempt ??= mutex.runExclusive(runAttempt));

  async function retryFailed() {
    await store.runTransaction(async (transaction) => {
      await requeueEntries(transaction, 'failed');
      await queueDeferredReplays(transaction);
    });
    await requestSync();
  }

  const poll$ = timer(POLL_INTERVAL_MS).pipe(
    withLatestFrom(services.isForeground$),
    filter(([, isForeground]) => isForeground),
  );
  const triggers = merge(
    observeQueuedEntry(store),
    services.network.isOnline$.pipe(skip(1), filter(Boolean)),
    attemptEnded$.pipe(
      switchMap(() => (failureCount > 0 ? timer(getRetryDelayMs(failureCount)) : poll$)),
    ),
  ).subscribe(() => void requestSync());
  triggers.add(
    services.isForeground$.pipe(filter(Boolean)).subscribe(() => {
      retryFailed().catch(logFailure('retryFailed'));
    }),
  );

  return {
    status$: combineLatest({
      isOnline: services.network.isOnline$,
      isSyncing: isSyncing$,
      hasPulled: hasPulled.observeValue(store).pipe(distinctUntilChanged()),
      pendingCount: observeEntryCount(store, 'queued'),
      failedCount: observeEntryCount(store, 'failed'),
    }),
    requestSync,
    async requestSyncWithin(timeoutMs) {
      await firstValueFrom(race(requestSync(), timer(timeoutMs)));
    },
    retryFailed,
    stopSync: () => triggers.unsubscribe(),
  };
}

/** Emits when an entry joins the queue, and on subscription if the queue is not empty. */
function observeQueuedEntry(store: Store): Observable<unknown> {
  const clauses = [Q.where('status', 'queued'), Q.sortBy('sequence', Q.desc), Q.take(1)];
  return store
    .observeTables(['outbox'], async () => (await store.getRows('outbox', ...clauses))[0]?.id)
    .pipe(distinctUntilChanged(), filter(Boolean));
}

function observeEntryCount(store: Store, status: OutboxRow['status']): Observable<number> {
  return store
    .observeTables(['outbox'], () => store.countRows('outbox', Q.where('status', status)))
    .pipe(distinctUntilChanged());
}
