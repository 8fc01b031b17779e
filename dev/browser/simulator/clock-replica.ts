import type { DevServerClient } from './dev-server-client';

/** This page's copy of the dev server's simulated clock. */
interface ClockReplica {
  now: () => number;
  /**
   * Jumps forward by `durationMs`, or further if another browser has moved the server's clock.
   * The clock jumps nowhere else, so the caller can deliver the fixes of the skipped time at once.
   */
  advance: (durationMs: number) => Promise<void>;
}

export function createClockReplica(server: DevServerClient): ClockReplica {
  let offsetMs = server.store.getState().clockOffsetMs;

  return {
    now: () => Date.now() + offsetMs,
    async advance(durationMs) {
      const { clockOffsetMs: serverOffsetMs, isConnected } = server.store.getState();
      const nextOffsetMs = Math.max(offsetMs + Math.ceil(durationMs), serverOffsetMs);
      // The server jumps first, so that no phone sends it a time in its future. If it is down, the
      // phones go on without it, and it catches up in a later call.
      if (isConnected && nextOffsetMs > serverOffsetMs) {
        await server.raiseClockOffset(nextOffsetMs).catch(console.warn);
      }
      offsetMs = nextOffsetMs;
    },
  };
}
