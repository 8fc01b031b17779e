import { SECOND_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom, race, timer } from 'rxjs';
import { logFailure } from '../../runtime/log-failure';
import type { Sync } from '../../sync/sync';
import type { Recording } from './active-recording';

/** Android releases a background task after 15 s. */
const TIMEOUT_MS = 10 * SECOND_MS;

/** Called after each save of the running trip, the last with `finish` set. Calls can overlap. */
export type RecordingListener = (recording: Recording) => Promise<void>;

/** What follows a save. The background task waits for it; the next save and Stop do not. */
export interface BackgroundWork {
  /** Does nothing for an unanswered leg, because the work uses the network. */
  startWork: (saved: Recording, options: { shouldSync: boolean }) => void;
  /** Resolves when all work started so far has ended or timed out. Never rejects. */
  waitUntilIdle: () => Promise<void>;
}

/** Resolves with `work`, or when the background task must end. `work` then goes on. */
export async function waitWithinTaskTimeout(work: Promise<void>): Promise<void> {
  await firstValueFrom(race(work, timer(TIMEOUT_MS)));
}

export function createBackgroundWork(sync: Sync, listeners: RecordingListener[]): BackgroundWork {
  let idle = Promise.resolve();

  async function runWork(saved: Recording, shouldSync: boolean) {
    await Promise.all(
      listeners.map((listener) => listener(saved).catch(logFailure('RecordingListener'))),
    );
    if (shouldSync) await sync.requestSync();
  }

  return {
    startWork(saved, { shouldSync }) {
      if (saved.isUnansweredLeg) return;
      const work = waitWithinTaskTimeout(runWork(saved, shouldSync));
      idle = Promise.all([idle, work]).then(() => undefined);
    },
    waitUntilIdle: () => idle,
  };
}
