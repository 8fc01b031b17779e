import type { ServerServices } from '../services';
import { purgeExpiredRows } from './purge-expired-rows';

/** Each task queries for what is due, so it tolerates missed, repeated and overlapping runs. */
const periodicTasks: Record<string, (services: ServerServices) => Promise<void>> = {
  purgeExpiredRows,
};

/** Runs every task once. A failure is logged and does not stop the remaining tasks. */
export async function runPeriodicTasks(services: ServerServices): Promise<void> {
  for (const [taskName, runTask] of Object.entries(periodicTasks)) {
    try {
      await runTask(services);
    } catch (err) {
      services.logger.error({ err, taskName }, 'Periodic task failed');
    }
  }
}
