import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { ServerServices } from '../services';
import { runPeriodicTasks } from './periodic-tasks';

// The worker reports every completed job at 'info', which would be a line each minute.
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

const RESTART_DELAY_MS = 2 * SECOND_MS;

function startRunner(services: ServerServices): Promise<Runner> {
  return run({
    connectionString: services.settings.databaseUrl,
    // A run that is waiting on a slow mail must not delay the next minute's run.
    concurrency: 2,
    maxPoolSize: 3,
    noHandleSignals: true,
    // Without batching, a job that ends during a database outage causes an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level, message) => services.logger[LOG_LEVELS[level]](message)),
    // max=1 disables retries: the next minute's run does the same work.
    crontab: '* * * * * runPeriodicTasks ?max=1',
    taskList: {
      runPeriodicTasks: (_payload, { abortSignal }) => runPeriodicTasks(services, abortSignal),
    },
  });
}

/** Runs the periodic tasks each minute, on one of the processes that share the database. */
export async function startJobs(services: ServerServices): Promise<{ stop: () => Promise<void> }> {
  const controller = new AbortController();
  const { signal } = controller;
  const abortEvent = once(signal, 'abort');

  async function waitUntilStopped(runner: Runner) {
    await Promise.race([runner.promise, abortEvent]);
    if (signal.aborted) await runner.stop();
  }

  function logFailure(err: unknown) {
    if (!signal.aborted) services.logger.error({ err }, 'Job runner failed');
  }

  // A runner stops itself for good when it cannot store the result of a job.
  async function restartUntilAborted() {
    while (!signal.aborted) {
      try {
        await setTimeout(RESTART_DELAY_MS, undefined, { signal });
        await waitUntilStopped(await startRunner(services));
      } catch (err) {
        logFailure(err);
      }
    }
  }

  const firstRunner = await startRunner(services);
  const runningLoop = waitUntilStopped(firstRunner).catch(logFailure).then(restartUntilAborted);
  return {
    stop() {
      controller.abort();
      return runningLoop;
    },
  };
}
