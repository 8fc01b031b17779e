import { purgeMails } from '../features/mail-queue/purge-mails';
import { sendQueuedMails } from '../features/mail-queue/send-queued-mails';
import { purgePhotos } from '../features/photos/photo-files';
import { purgePositions } from '../features/positions/purge-positions';
import { checkPushReceipts } from '../features/push/push-receipts';
import { sendQueuedPushes } from '../features/push/send-queued-pushes';
import { enqueueNightlyMails } from '../features/reports/nightly-schedule';
import { exportRevocations, purgeRevocations } from '../features/revocations/revocation-files';
import { purgeReceipts } from '../features/sync/receipts';
import type { ServerServices } from '../services';
import { purgeExpiredRows } from './purge-expired-rows';

/** `signal` aborts at shutdown. */
type PeriodicTask = (services: ServerServices, signal?: AbortSignal) => Promise<void>;

/** Each task queries for what is due, so it tolerates missed, repeated and overlapping runs. */
const periodicTasks: Record<string, PeriodicTask> = {
  purgeExpiredRows,
  purgeMails,
  purgePhotos,
  purgePositions,
  enqueueNightlyMails,
  sendQueuedMails,
  sendQueuedPushes,
  checkPushReceipts,
  exportRevocations,
  purgeRevocations,
  purgeReceipts,
};

/** Runs every task once. A failure is logged and does not stop the remaining tasks. */
export async function runPeriodicTasks(
  services: ServerServices,
  signal?: AbortSignal,
): Promise<void> {
  for (const [taskName, runTask] of Object.entries(periodicTasks)) {
    try {
      await runTask(services, signal);
    } catch (err) {
      services.logger.error({ err, taskName }, 'Periodic task failed');
    }
  }
}
