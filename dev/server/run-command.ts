import { SECOND_MS } from '@boat-logging/core/time/durations';
import closeWithGrace from 'close-with-grace';

const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;

type Cleanup = () => unknown;

/**
 * Runs a long-lived command. On a signal or an error, it runs the cleanups registered so far and
 * exits. A start-up error is printed without its stack, because its message says what to do.
 */
export async function runCommand(
  startCommand: (addCleanup: (cleanup: Cleanup) => void) => Promise<void>,
): Promise<void> {
  const cleanups: Cleanup[] = [];
  async function runCleanups() {
    for (const cleanup of cleanups.toReversed()) await cleanup();
  }

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await runCleanups();
  });

  try {
    await startCommand((cleanup) => cleanups.push(cleanup));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    await runCleanups();
    process.exit(1);
  }
}
