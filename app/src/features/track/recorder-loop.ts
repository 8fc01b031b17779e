import { recordDelivery, type FixDelivery } from '@boat-logging/core/track/backlog';
import {
  stepRecorder,
  type RecorderEvent,
  type RecorderSettings,
} from '@boat-logging/core/track/recorder';
import type { Fix } from '@boat-logging/core/track/types';
import type { Trip } from '@boat-logging/core/trips/trip';
import { isEqual } from 'es-toolkit/predicate';
import type { BehaviorSubject } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import { getRecord } from '../../store/records';
import { advanceStandby, deleteStandby } from '../standby/active-standby';
import { mergeLeg, type RecorderContext } from '../standby/leg-answers';
import { scheduleObservations } from '../weather/pending-observations';
import { applyResult, saveRecording, type Recording } from './active-recording';
import type { Progress } from './active-trip';
import type { BackgroundWork } from './background-work';
import { finishRecording, type FinishedRecording } from './finish-recording';
import { notifyAutoStop, notifyDeparture } from './recorder-notifications';

interface RecorderLoop {
  queueFixes: (fixes: Fix[]) => void;
  /**
   * Steps through the queued fixes and then `event`, and saves the result. Returns the logbook's
   * trip if the last recording has finished. Calls must not overlap.
   */
  processQueue: (event?: RecorderEvent) => Promise<Trip | null>;
}

/** Passes fixes from a trip to its standby and on to each leg. One late batch can hold them all. */
export function createRecorderLoop(
  context: RecorderContext,
  backgroundWork: BackgroundWork,
  progress$: BehaviorSubject<Progress | null>,
): RecorderLoop {
  const { clock } = context.services;
  let queuedFixes: Fix[] = [];
  let lastReceivedAt = clock.now();

  function getDelivery(): FixDelivery {
    return {
      fixes: queuedFixes,
      receivedAt: queuedFixes.length > 0 ? lastReceivedAt : clock.now(),
    };
  }

  async function startLegIfDeparted(): Promise<Progress | null> {
    const delivery = getDelivery();
    const recording = await advanceStandby(context, delivery);
    queuedFixes = queuedFixes.slice(delivery.fixes.length);
    if (!recording) return null;
    progress$.next({ recording, hasSaveError: false });
    await notifyDeparture(context);
    return progress$.value;
  }

  /** Returns null while the recording goes on. */
  async function advanceRecording(
    previous: Progress,
    event?: RecorderEvent,
  ): Promise<FinishedRecording | null> {
    let { recording } = previous;
    try {
      const settings = await getRecorderSettings(context);
      const result = recordDelivery(recording, getDelivery(), settings);
      recording = { ...applyResult(recording, result), backlog: result.backlog };
      queuedFixes = [];
      if (event) recording = applyResult(recording, stepRecorder(recording.state, event, settings));

      const { finish } = recording;
      if (finish) return await handleFinish(await finishRecording(context, recording, finish));
      // iOS reports a fix every second, and the filter drops four in five.
      const hasChanged = !isEqual(recording.state, previous.recording.state);
      if (hasChanged || previous.hasSaveError) await saveProgress(recording);
      return null;
    } catch (error) {
      progress$.next({ recording, hasSaveError: true });
      throw error;
    }
  }

  async function saveProgress(recording: Recording) {
    const saved = await context.store.runTransaction(async (transaction) => {
      const scheduled = await scheduleObservations(context, transaction, recording);
      return saveRecording(context, transaction, scheduled);
    });
    progress$.next({ recording: saved, hasSaveError: false });
    const shouldSync = saved.sealedChunkCount > recording.sealedChunkCount;
    backgroundWork.startWork(saved, { shouldSync });
  }

  async function handleFinish(finished: FinishedRecording): Promise<FinishedRecording> {
    const { trip, mergeTargetId } = finished;
    const mergedTrip =
      trip && mergeTargetId
        ? await mergeLeg(context, mergeTargetId, trip.id).catch(logFailure('mergeLeg'))
        : null;
    progress$.next(null);
    backgroundWork.startWork(finished, { shouldSync: true });
    return { ...finished, trip: mergedTrip ?? trip };
  }

  return {
    queueFixes(fixes) {
      // Overlapping batches are merged, so that they are sorted together.
      queuedFixes = queuedFixes.concat(fixes);
      lastReceivedAt = clock.now();
    },

    async processQueue(event) {
      let finished: FinishedRecording | null = null;
      let progress = progress$.value ?? (await startLegIfDeparted());
      while (progress) {
        finished = await advanceRecording(progress, event);
        if (!finished) return null;
        progress = await startLegIfDeparted();
      }
      if (event?.type === 'stop') await deleteStandby(context);
      if (finished && finished.finish.cause !== 'stop') await notifyAutoStop(context, finished);
      return finished?.trip ?? null;
    },
  };
}

async function getRecorderSettings({ store, userId }: AccountContext): Promise<RecorderSettings> {
  const user = await getRecord(store, 'user', userId);
  return { autoStopMinutes: user?.autoStop ? user.autoStopMinutes : null };
}
