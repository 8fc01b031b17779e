import type { Fix } from '@boat-logging/core/track/types';
import type { Trip } from '@boat-logging/core/trips/trip';
import { Mutex } from 'async-mutex';
import { BehaviorSubject, type Observable } from 'rxjs';
import { logFailure } from '../../runtime/log-failure';
import type { LocationUpdates } from '../location/location-updates';
import {
  acceptRunningLeg,
  answerFinishedLeg,
  type LegAnswer,
  type RecorderContext,
} from '../standby/leg-answers';
import type { Recording } from './active-recording';
import { observeActiveTrip, type ActiveTrip, type Progress } from './active-trip';
import { autoStopNotice, observeAutoStopNotice, type AutoStopNotice } from './auto-stop-notice';
import type { BackgroundWork } from './background-work';
import { createRecorderLoop } from './recorder-loop';
import { startRecording } from './start-recording';

export interface Recorder {
  activeTrip$: Observable<ActiveTrip | null>;
  autoStopNotice$: Observable<AutoStopNotice | null>;
  /** Ends a standby or an unanswered leg. Does nothing while a trip is running. */
  startTrip: (boatId: string) => Promise<void>;
  /**
   * Ends the trip, leg or standby. Null unless that puts a trip into the logbook. Rejects if it
   * cannot be saved yet.
   */
  stopTrip: () => Promise<Trip | null>;
  /** Returns the trip that holds the leg. Null if the leg is discarded or still running. */
  answerLeg: (tripId: string, answer: LegAnswer) => Promise<Trip | null>;
  dismissAutoStop: () => Promise<void>;
  /** Resolves when the background task can end. Never rejects: see `hasSaveError`. */
  recordFixes: (fixes: Fix[]) => Promise<void>;
  /** Applies the timeouts of a trip and a standby, and retries a failed write. Never rejects. */
  recordTick: () => Promise<void>;
}

export function createRecorder(
  context: RecorderContext,
  locationUpdates: LocationUpdates,
  backgroundWork: BackgroundWork,
  resumed: Recording | null,
): Recorder {
  const { store, services } = context;
  const progress$ = new BehaviorSubject<Progress | null>(
    resumed && { recording: resumed, hasSaveError: false },
  );
  const { queueFixes, processQueue } = createRecorderLoop(context, backgroundWork, progress$);
  const mutex = new Mutex();

  const getRecording = () => progress$.value?.recording;
  const setRecording = (recording: Recording) => progress$.next({ recording, hasSaveError: false });
  const createEvent = (type: 'stop' | 'tick') => ({ type, now: services.clock.now() });

  async function startTrip(boatId: string) {
    // The queued fixes may hold a departure.
    if (!getRecording()) await processQueue();
    if (getRecording()?.isUnansweredLeg) await processQueue(createEvent('stop'));
    if (getRecording()) return;
    setRecording(await locationUpdates.startUpdatesFor(() => startRecording(context, boatId)));
  }

  async function answerLeg(tripId: string, answer: LegAnswer) {
    await processQueue();
    const recording = getRecording();
    if (recording?.tripId === tripId && recording.isUnansweredLeg) {
      if (answer !== 'discard') {
        setRecording(await acceptRunningLeg(context, recording, answer));
        return null;
      }
      await processQueue(createEvent('stop'));
    }
    return answerFinishedLeg(context, tripId, answer);
  }

  /** Runs a command that can end the need for location updates. */
  async function runCommand(command: () => Promise<Trip | null>) {
    const trip = await mutex.runExclusive(command);
    await locationUpdates.stopUnusedUpdates();
    return trip;
  }

  return {
    activeTrip$: observeActiveTrip(store, progress$),
    autoStopNotice$: observeAutoStopNotice(store),

    startTrip: (boatId) => mutex.runExclusive(() => startTrip(boatId)),

    stopTrip() {
      const event = createEvent('stop');
      return runCommand(() => processQueue(event));
    },

    answerLeg: (tripId, answer) => runCommand(() => answerLeg(tripId, answer)),

    dismissAutoStop: () =>
      store.runTransaction((transaction) => autoStopNotice.setValue(transaction, null)),

    async recordFixes(fixes) {
      queueFixes(fixes);
      await mutex.runExclusive(() => processQueue()).catch(logFailure('recordFixes'));
      // Later batches wait too, because iOS suspends the app soon after location updates stop.
      await backgroundWork.waitUntilIdle();
    },

    async recordTick() {
      const event = createEvent('tick');
      await mutex.runExclusive(() => processQueue(event)).catch(logFailure('recordTick'));
    },
  };
}
