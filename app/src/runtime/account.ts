import { SECOND_MS } from '@boat-logging/core/time/durations';
import {
  distinctUntilChanged,
  EMPTY,
  filter,
  map,
  switchMap,
  timer,
  type BehaviorSubject,
  type Observable,
} from 'rxjs';
import { createApiClient, type Tokens } from '../api/api-client';
import { reportTimeZone } from '../features/accounts/report-time-zone';
import { recoverInterruptedPick } from '../features/photos/actions';
import { startPhotoDeletions } from '../features/photos/photo-deletions';
import { createPhotoDownloads, type PhotoDownloads } from '../features/photos/photo-downloads';
import { startPhotoUploads } from '../features/photos/photo-uploads';
import type { Recording } from '../features/track/active-recording';
import { createBackgroundWork } from '../features/track/background-work';
import { createRecorder, type Recorder } from '../features/track/recorder';
import { startWeatherLogger } from '../features/weather/weather-logger';
import type { Services } from '../services/services';
import type { Store } from '../store/store';
import { startSync, type Sync } from '../sync/sync';
import type { AccountContext } from './account-context';
import { logFailure } from './log-failure';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

/** Everything that belongs to the signed-in user. Only `api` and `sync` need valid tokens. */
export interface Account extends AccountContext {
  sync: Sync;
  recorder: Recorder;
  photoDownloads: PhotoDownloads;
  /** True from the refusal of the refresh token until the same user signs in again. */
  isSessionExpired$: Observable<boolean>;
  closeAccount: () => void;
}

interface AccountOptions {
  userId: string;
  services: Services;
  store: Store;
  tokens$: BehaviorSubject<Tokens | null>;
  /** The trip that was running when the process last ended. */
  recording: Recording | null;
}

export function openAccount(options: AccountOptions): Account {
  const { userId, services, store, tokens$, recording } = options;
  const context = { userId, services, store, api: createApiClient(services.network, tokens$) };
  const sync = startSync(context);
  const backgroundWork = createBackgroundWork(sync, [startWeatherLogger(context)]);
  const recorder = createRecorder(context, backgroundWork, recording);
  const photoDownloads = createPhotoDownloads(context);

  const uploadSubscription = startPhotoUploads(context);
  const deletionSubscription = startPhotoDeletions(context, photoDownloads);
  const foregroundSubscription = services.isForeground$.pipe(filter(Boolean)).subscribe(() => {
    recorder.resetLocationUpdates().catch(logFailure('resetLocationUpdates'));
    reportTimeZone(context).catch(logFailure('reportTimeZone'));
    // Not only at launch: a running trip keeps the process alive when its activity is destroyed.
    recoverInterruptedPick(context).catch(logFailure('recoverInterruptedPick'));
  });
  const tickSubscription = services.isForeground$
    .pipe(switchMap((isForeground) => (isForeground ? timer(0, TICK_INTERVAL_MS) : EMPTY)))
    .subscribe(() => void recorder.recordTick());

  return {
    ...context,
    sync,
    recorder,
    photoDownloads,
    isSessionExpired$: tokens$.pipe(
      map((tokens) => tokens === null),
      distinctUntilChanged(),
    ),
    closeAccount() {
      foregroundSubscription.unsubscribe();
      tickSubscription.unsubscribe();
      uploadSubscription.unsubscribe();
      deletionSubscription.unsubscribe();
      sync.stopSync();
      context.api.closeClient();
      tokens$.complete();
    },
  };
}
