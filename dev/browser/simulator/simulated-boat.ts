import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { Fix } from '@boat-logging/core/track/types';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import { createReceiver } from '../../simulation/fix-generator';
import { RECEIVER_SEED, type Playback } from './playback';
import { DEFAULT_POSITION } from './sample-voyages';

const IDLE_FIX_INTERVAL_MS = SECOND_MS;
/** Bounds the work of a clock jump. Up to three days, the fixes are still too close for a gap. */
const MAX_IDLE_FIXES_PER_BATCH = 2500;

interface Run {
  playback: Playback;
  /** Null while the playback is queued. */
  startedAt: number | null;
}

interface BoatState {
  position: Coordinates;
  run: Run | null;
}

/** The source of one phone's fixes. It follows a playback, and otherwise idles where it is. */
export interface SimulatedBoat {
  store: StoreApi<BoatState>;
  setPosition: (position: Coordinates) => void;
  queuePlayback: (playback: Playback) => void;
  startPlayback: (playback: Playback) => void;
  cancelPlayback: () => void;
  /** The simulated time left in the started playback, or null without one. */
  getRemainingMs: () => number | null;
  /** Returns the fixes since the previous call. */
  takeDueFixes: () => Fix[];
  /** Call once the app has handled the due fixes, so that a finished run has been recorded. */
  finishCompletedRun: () => void;
}

export function createSimulatedBoat(storageKey: string, getNow: () => number): SimulatedBoat {
  const store = createStore<BoatState>()(
    persist((): BoatState => ({ position: DEFAULT_POSITION, run: null }), {
      name: storageKey,
      partialize: ({ position }) => ({ position }),
    }),
  );
  const createFix = createReceiver(RECEIVER_SEED);
  let reportedUntil = getNow();
  let nextFixIndex = 0;

  function setPosition({ lat, lon }: Coordinates): void {
    store.setState({ position: { lat, lon } });
  }

  function getStartedRun() {
    const { run } = store.getState();
    if (!run || run.startedAt === null) return null;
    const { playback, startedAt } = run;
    return { playback, startedAt, endsAt: startedAt + playback.durationMs };
  }

  function takeIdleFixes(now: number): Fix[] {
    const motion = { ...store.getState().position, sogKn: 0, cogDeg: 0 };
    const intervalMs = Math.max(
      IDLE_FIX_INTERVAL_MS,
      Math.ceil((now - reportedUntil) / MAX_IDLE_FIXES_PER_BATCH),
    );
    const fixes: Fix[] = [];
    while (reportedUntil + intervalMs <= now) {
      reportedUntil += intervalMs;
      fixes.push({ ...createFix(reportedUntil, motion), cogDeg: null });
    }
    return fixes;
  }

  function takePlaybackFixes(playback: Playback, startedAt: number, now: number): Fix[] {
    const fixes: Fix[] = [];
    for (; nextFixIndex < playback.fixes.length; nextFixIndex += 1) {
      const fix = playback.fixes[nextFixIndex];
      if (!fix || startedAt + fix.t > now) break;
      fixes.push({ ...fix, t: startedAt + fix.t });
    }
    reportedUntil = Math.min(now, startedAt + playback.durationMs);
    return fixes;
  }

  return {
    store,
    setPosition,
    queuePlayback: (playback) => store.setState({ run: { playback, startedAt: null } }),
    startPlayback(playback) {
      nextFixIndex = 0;
      store.setState({ run: { playback, startedAt: getNow() } });
    },
    cancelPlayback: () => store.setState({ run: null }),
    getRemainingMs() {
      const run = getStartedRun();
      return run && Math.max(0, run.endsAt - getNow());
    },
    takeDueFixes() {
      const now = getNow();
      const run = getStartedRun();
      if (!run) return takeIdleFixes(now);

      const fixes = takePlaybackFixes(run.playback, run.startedAt, now);
      if (now >= run.endsAt) {
        setPosition(run.playback.destination);
        return [...fixes, ...takeIdleFixes(now)];
      }
      const lastFix = fixes.at(-1);
      if (lastFix) setPosition(lastFix);
      return fixes;
    },
    finishCompletedRun() {
      const run = getStartedRun();
      if (run && reportedUntil >= run.endsAt) store.setState({ run: null });
    },
  };
}
