import {
  recordFixBatch,
  stepRecorder,
  type FinishEffect,
  type RecorderEvent,
  type RecorderSettings,
} from '@boat-logging/core/track/recorder';
import type { Fix } from '@boat-logging/core/track/types';
import type { Trip } from '@boat-logging/core/trips/trip';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate';
import { BehaviorSubject, type Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import { getRecord } from '../../store/records';
import type { LocationUpdates } from '../location/location-updates';
import { scheduleObservations } from '../weather/pending-observations';
import { applyResult, saveRecording, type Recording } from './active-recording';
import { observeActiveTrip, type ActiveTrip, type Progress } from './active-trip';
import { autoStoppedTripId, createAutoStopNotification } from './auto-stop-notice';
import type { BackgroundWork } from './background-work';
import { finishRecording } from './finish-recording';
import { startRecording } from './start-recording';

export interface Recorder {
  activeTrip$: Observable<ActiveTrip | null>;
  autoStoppedTripId$: Observable<string | null>;
  /** Does nothing while a trip is running. */
  startTrip: (boatId: string) => Promise<void>;
  /** Null if no trip is running or it has no point. Rejects if the trip cannot be saved yet. */
  stopTrip: () => Promise<Trip | null>;
  dismissAutoStop: () => Promise<void>;
  /** Resolves when the background task can end. Never rejects: see `hasSaveError`. */
  recordFixes: (fixes: Fix[]) => Promise<void>;
  /** Ends a trip that has had no fix for hours, and retries a failed write. Never rejects. */
  recordTick: () => Promise<void>;
}

export function createRecorder(
  context: AccountContext,
  locationUpdates: LocationUpdates,
  backgroundWork: BackgroundWork,
  resumed: Recording | null,
): Recorder {
  const { store, services } = context;
  const { clock, notifications } = services;
  const progress$ = new BehaviorSubject<Progress | null>(
    resumed && { recording: resumed, hasSaveError: false },
  );
  const mutex = new Mutex();
  let pendingFixes: Fix[] = [];
  let lastReceivedAt = clock.now();

  /** Steps through the pending fixes and then `event`, and saves the result. */
  async function advanceRecording(event?: RecorderEvent): Promise<Trip | null> {
    const previous = progress$.value;
    if (!previous) {
      pendingFixes = [];
      return null;
    }
    let { recording } = previous;
    try {
      const settings = await getRecorderSettings(context);
      const result = recordFixBatch(recording.state, pendingFixes, settings, lastReceivedAt);
      recording = applyResult(recording, result);
      pendingFixes = [];
      if (event) recording = applyResult(recording, stepRecorder(recording.state, event, settings));

      if (recording.finish) return await finishTrip(recording, recording.finish);
      // iOS reports a fix every second, and the filter drops four in five.
      if (!previous.hasSaveError && isEqual(recording.state, previous.recording.state)) return null;
      const saved = await store.runTransaction(async (transaction) => {
        const scheduled = await scheduleObservations(context, transaction, recording);
        return saveRecording(context, transaction, scheduled);
      });
      progress$.next({ recording: saved, hasSaveError: false });
      const shouldSync = saved.sealedChunkCount > recording.sealedChunkCount;
      backgroundWork.startWork(saved, { shouldSync });
      return null;
    } catch (error) {
      progress$.next({ recording, hasSaveError: true });
      throw error;
    }
  }

  async function finishTrip(recording: Recording, finish: FinishEffect): Promise<Trip | null> {
    const trip = await finishRecording(context, recording, finish);
    progress$.next(null);
    backgroundWork.startWork(recording, { shouldSync: true });
    if (finish.endReason === 'autostop') {
      const notification = createAutoStopNotification(finish, trip);
      await notifications.showNotification(notification).catch(logFailure('showNotification'));
    }
    return trip;
  }

  return {
    activeTrip$: observeActiveTrip(store, progress$),
    autoStoppedTripId$: autoStoppedTripId.observeValue(store),

    startTrip: (boatId) =>
      mutex.runExclusive(async () => {
        if (progress$.value) return;
        const recording = await locationUpdates.startUpdatesFor(() =>
          startRecording(context, boatId),
        );
        progress$.next({ recording, hasSaveError: false });
      }),

    async stopTrip() {
      const event = { type: 'stop', now: clock.now() } as const;
      const trip = await mutex.runExclusive(() => advanceRecording(event));
      await locationUpdates.stopUnusedUpdates();
      return trip;
    },

    dismissAutoStop: () =>
      store.runTransaction((transaction) => autoStoppedTripId.setValue(transaction, null)),

    async recordFixes(fixes) {
      // Overlapping batches are merged, so that they are sorted together.
      pendingFixes = pendingFixes.concat(fixes);
      lastReceivedAt = clock.now();
      await mutex.runExclusive(() => advanceRecording()).catch(logFailure('recordFixes'));
      // Later batches wait too, because iOS suspends the app soon after location updates stop.
      await backgroundWork.waitUntilIdle();
    },

    async recordTick() {
      if (!progress$.value) return;
      const event = { type: 'tick', now: clock.now() } as const;
      await mutex.runExclusive(() => advanceRecording(event)).catch(logFailure('recordTick'));
    },
  };
}

async function getRecorderSettings({ store, userId }: AccountContext): Promise<RecorderSettings> {
  const user = await getRecord(store, 'user', userId);
  return { autoStopMinutes: user?.autoStop ? user.autoStopMinutes : null };
}
