import { memoize } from 'es-toolkit/function';
import { createCoalescingLoop } from '../../jobs/coalescing-loop';
import type { ServerServices } from '../../services';
import { sendQueuedPushes } from './send-queued-pushes';

const getSendLoop = memoize((services: ServerServices) => {
  const controller = new AbortController();
  const loop = createCoalescingLoop(() =>
    sendQueuedPushes(services, controller.signal).catch((err: unknown) =>
      services.logger.error({ err }, 'sendQueuedPushes failed'),
    ),
  );
  return { ...loop, controller };
});

/** Sends the due pushes in the background. Those queued during one send share the next. */
export function requestPushSend(services: ServerServices): void {
  getSendLoop(services).requestRun();
}

/** Waits for the result of the batch in flight, which would otherwise be sent again. */
export async function stopPushSends(services: ServerServices): Promise<void> {
  const { controller, waitUntilIdle } = getSendLoop(services);
  // Another server that is built from `services` needs a loop that is not aborted.
  getSendLoop.cache.delete(services);
  controller.abort();
  await waitUntilIdle();
}
