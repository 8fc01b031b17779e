import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { signUp } from '../../test/api-client';
import { waitUntil } from '../../test/socket-client';
import { lockTable } from '../../test/table-lock';
import { startDatabaseProxy } from '../../test/tcp-proxy';
import { useTestServer } from '../../test/use-test-server';
import { startJobs } from './start-jobs';

const server = await useTestServer();
const { services } = server;
const { database, settings } = services;

const addJob = () => sql`select graphile_worker.add_job('runPeriodicTasks')`.execute(database);
const getSessions = () => database.selectFrom('sessions').select('id').execute();

async function expectJobToPurgeSession() {
  await signUp(server);
  services.realClock.advance(400 * DAY_MS);
  await addJob();
  await expect.poll(getSessions, { timeout: 20_000 }).toEqual([]);
}

test('the job worker runs the periodic tasks', async () => {
  const jobs = await startJobs(services);
  onTestFinished(jobs.stop);
  await expectJobToPurgeSession();
});

test('jobs run again after a database outage that began during a run', async () => {
  const proxy = await startDatabaseProxy(settings.databaseUrl);
  const jobs = await startJobs({ ...services, settings: { ...settings, databaseUrl: proxy.url } });
  onTestFinished(jobs.stop);
  const lock = await lockTable(settings.databaseUrl, 'sessions');
  await addJob();
  await lock.waitForWriter();

  proxy.stop();
  await lock.release();
  await waitUntil(() => server.logLines.join().includes('Job runner failed'));
  await proxy.start();

  await expectJobToPurgeSession();
});
