import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { Fix } from '@boat-logging/core/track/types';
import { QueryClient } from '@tanstack/react-query';
import {
  distinctUntilChanged,
  filter,
  map,
  Subject,
  timer,
  type BehaviorSubject,
  type Observable,
} from 'rxjs';
import { createApiClient, type Tokens } from '../api/api-client';
import { reportTimeZone } from '../features/accounts/report-time-zone';
import { createLocationUpdates, type LocationUpdates } from '../features/location/location-updates';
import { recoverInterruptedPick } from '../features/photos/actions';
import { startPhotoDeletions } from '../features/photos/photo-deletions';
import { createPhotoDownloads, type PhotoDownloads } from '../features/photos/photo-downloads';
import { startPhotoUploads } from '../features/photos/photo-uploads';
import {
  startCommunityPublisher,
  type CommunityPublisher,
} from '../features/positions/community-publisher';
import { startPushRegistration } from '../features/push/push-registration';
import { startRealtime, type Realtime } from '../features/realtime/realtime';
import { startFloatPlanReminders } from '../features/float-plans/reminders';
import { getLinkAudiences } from '../features/sharing/local-links';
import { startLostPlanWarnings } from '../features/float-plans/lost-plans';
import { createLinkRetry, hasUnconfirmedLink } from '../features/sharing/unconfirmed-links';
import { isRecordingOrOnStandby } from '../features/standby/active-standby';
import type { Recording } from '../features/track/active-recording';
import { createBackgroundWork, waitWithinTaskTimeout } from '../features/track/background-work';
import { createRecorder, type Recorder } from '../features/track/recorder';
import { mergeTrips } from '../features/trip-edits/actions';
import { startWeatherLogger } from '../features/weather/weather-logger';
import type { Services } from '../services/services';
import type { Store } from '../store/store';
import { startPromptedPulls } from '../sync/prompted-pulls';
import { startSync, type Sync } from '../sync/sync';
import type { AccountContext } from './account-context';
import { logFailure } from './log-failure';
import { observeInForeground } from './observe-in-foreground';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

/** Everything that belongs to the signed-in user. Only `api` and `sync` need valid tokens. */
export interface Account extends AccountContext {
  sync: Sync;
  /** Caches the server data that sync does not replicate. */
  queryClient: QueryClient;
  recorder: Recorder;
  realtime: Realtime;
  publisher: CommunityPublisher;
  locationUpdates: LocationUpdates;
  photoDownloads: PhotoDownloads;
  /** True from the refusal of the refresh token until the same user signs in again. */
  isSessionExpired$: Observable<boolean>;
  /** Resolves when the background task can end. Never rejects. */
  handleFixes: (fixes: Fix[]) => Promise<void>;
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
  const isSessionExpired$ = tokens$.pipe(
    map((tokens) => tokens === null),
    distinctUntilChanged(),
  );
  const realtime = startRealtime(context, isSessionExpired$);
  // Chats, groups and posts that were loaded stay readable for as long as the phone is offline.
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const backgroundWork = createBackgroundWork(sync, [startWeatherLogger(context)]);
  const isLocationNeeded = async () =>
    (await isRecordingOrOnStandby(context)) ||
    (await getLinkAudiences(context)).length > 0 ||
    (await hasUnconfirmedLink(context));
  const locationUpdates = createLocationUpdates(services.location, isLocationNeeded);
  const recorder = createRecorder(
    { ...context, mergeTrips: (firstId, secondId) => mergeTrips(account, firstId, secondId) },
    locationUpdates,
    backgroundWork,
    recording,
  );
  const publisher = startCommunityPublisher(context, sync, realtime);
  const retryUnconfirmedLinks = createLinkRetry(context, sync);
  const photoDownloads = createPhotoDownloads(context);
  const fixesReceived$ = new Subject<void>();

  function handleForeground() {
    void locationUpdates.resetUpdates();
    reportTimeZone(context).catch(logFailure('reportTimeZone'));
    // Not only at launch: a running trip keeps the process alive when its activity is destroyed.
    recoverInterruptedPick(context).catch(logFailure('recoverInterruptedPick'));
  }

  async function handleTick() {
    void publisher.updatePosition();
    await recorder.recordTick();
    // Android's quick settings switch location on without the app leaving the foreground.
    await locationUpdates.refreshAccess();
    await locationUpdates.stopUnusedUpdates();
  }

  const subscriptions = [
    startPhotoUploads(context),
    startPhotoDeletions(context, photoDownloads),
    startFloatPlanReminders(context, fixesReceived$),
    startLostPlanWarnings(context),
    startPushRegistration(context),
    startPromptedPulls(store, sync, realtime.observeChannel('user')),
    store
      .observeTables(['shareLink', 'user', 'trip'], () => publisher.updatePosition())
      .subscribe(),
    services.isForeground$.pipe(filter(Boolean)).subscribe(handleForeground),
    observeInForeground(services, timer(0, TICK_INTERVAL_MS)).subscribe(() => void handleTick()),
  ];

  const account: Account = {
    ...context,
    sync,
    queryClient,
    recorder,
    realtime,
    publisher,
    locationUpdates,
    photoDownloads,
    isSessionExpired$,
    async handleFixes(fixes) {
      fixesReceived$.next();
      await Promise.all([
        recorder.recordFixes(fixes),
        waitWithinTaskTimeout(publisher.updatePosition(fixes)),
        waitWithinTaskTimeout(retryUnconfirmedLinks()),
      ]);
      await locationUpdates.stopUnusedUpdates();
    },
    closeAccount() {
      for (const subscription of subscriptions) subscription.unsubscribe();
      publisher.stopPublisher();
      realtime.stopRealtime();
      sync.stopSync();
      queryClient.clear();
      context.api.closeClient();
      tokens$.complete();
    },
  };
  return account;
}
