import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { ServerServices } from '../services';
import { runPeriodicTasks } from './periodic-tasks';

// The worker reports every completed job at 'info', which would be a line each minute.
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Runs the periodic tasks each minute, on one of the processes that share the database. */
export function startJobs(services: ServerServices): Promise<Runner> {
  return run({
    connectionString: services.settings.databaseUrl,
    // A run that is waiting on a slow mail must not delay the next minute's run.
    concurrency: 2,
    maxPoolSize: 3,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => services.logger[LOG_LEVELS[level]](message)),
    // max=1 disables retries: the next minute's run does the same work.
    crontab: '* * * * * runPeriodicTasks ?max=1',
    taskList: {
      runPeriodicTasks: (_payload, { abortSignal }) => runPeriodicTasks(services, abortSignal),
    },
  });
}
