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
  /** Restarts the updates that a running trip needs, or stops them. Only for the foreground. */
  resetLocationUpdates: () => Promise<void>;
}

export function createRecorder(
  context: AccountContext,
  backgroundWork: BackgroundWork,
  resumed: Recording | null,
): Recorder {
  const { store, services } = context;
  const { clock, location, notifications } = services;
  const progress$ = new BehaviorSubject<Progress | null>(
    resumed && { recording: resumed, hasSaveError: false },
  );
  const mutex = new Mutex();
  let pendingFixes: Fix[] = [];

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
      recording = applyResult(recording, recordFixBatch(recording.state, pendingFixes, settings));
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
    backgroundWork.startWork(recording, { shouldSync: trip !== null });
    if (finish.endReason === 'autostop') {
      const notification = createAutoStopNotification(finish, trip);
      await notifications.showNotification(notification).catch(logFailure('showNotification'));
    }
    return trip;
  }

  function stopUnusedUpdates(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (progress$.value) return;
      await location.stopBackgroundUpdates().catch(logFailure('stopBackgroundUpdates'));
    });
  }

  return {
    activeTrip$: observeActiveTrip(store, progress$),
    autoStoppedTripId$: autoStoppedTripId.observeValue(store),

    startTrip: (boatId) =>
      mutex.runExclusive(async () => {
        if (progress$.value) return;
        progress$.next({ recording: await startRecording(context, boatId), hasSaveError: false });
      }),

    async stopTrip() {
      const event = { type: 'stop', now: clock.now() } as const;
      const trip = await mutex.runExclusive(() => advanceRecording(event));
      await stopUnusedUpdates();
      return trip;
    },

    dismissAutoStop: () =>
      store.runTransaction((transaction) => autoStoppedTripId.setValue(transaction, null)),

    async recordFixes(fixes) {
      // Overlapping batches are merged, so that they are sorted together.
      pendingFixes = pendingFixes.concat(fixes);
      await mutex.runExclusive(() => advanceRecording()).catch(logFailure('recordFixes'));
      // Later batches wait too, because iOS suspends the app soon after location updates stop.
      await backgroundWork.waitUntilIdle();
      await stopUnusedUpdates();
    },

    async recordTick() {
      if (!progress$.value) return;
      const event = { type: 'tick', now: clock.now() } as const;
      await mutex.runExclusive(() => advanceRecording(event)).catch(logFailure('recordTick'));
      await stopUnusedUpdates();
    },

    resetLocationUpdates: () =>
      mutex.runExclusive(() =>
        progress$.value ? location.startBackgroundUpdates() : location.stopBackgroundUpdates(),
      ),
  };
}

async function getRecorderSettings({ store, userId }: AccountContext): Promise<RecorderSettings> {
  const user = await getRecord(store, 'user', userId);
  return { autoStopMinutes: user?.autoStop ? user.autoStopMinutes : null };
}
