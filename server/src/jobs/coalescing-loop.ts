/** Runs `task` one at a time. The requests made during a run share the next. `task` must not reject. */
export function createCoalescingLoop(task: () => Promise<unknown>) {
  let isRequested = false;
  let runningLoop: Promise<void> | null = null;

  async function runLoop() {
    while (isRequested) {
      isRequested = false;
      await task();
    }
    runningLoop = null;
  }

  function requestRun(): void {
    isRequested = true;
    runningLoop ??= runLoop();
  }

  async function waitUntilIdle(): Promise<void> {
    await runningLoop;
  }

  return { requestRun, waitUntilIdle };
}
