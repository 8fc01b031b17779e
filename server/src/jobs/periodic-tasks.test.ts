import { expect, test } from 'vitest';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { requestSignInCode, signUp } from '../../test/api-client';
import { useTestServer } from '../../test/use-test-server';
import { runPeriodicTasks } from './periodic-tasks';

const server = await useTestServer();
const { services } = server;

async function createExpiringRows() {
  await requestSignInCode(server, (await signUp(server)).email);
}

function getRowCounts() {
  return Promise.all(
    ['sessions', 'oneTimeCodes', 'rateLimitCounters'].map(
      async (table) => (await services.database.selectFrom(table).selectAll().execute()).length,
    ),
  );
}

test('unexpired sessions, codes and counters are kept, whatever the domain clock says', async () => {
  await createExpiringRows();
  services.clock.advance(1000 * DAY_MS);
  await runPeriodicTasks(services);
  expect(await getRowCounts()).not.toContain(0);
});

test('expired sessions, codes and counters are purged', async () => {
  await createExpiringRows();
  services.realClock.advance(400 * DAY_MS);
  await runPeriodicTasks(services);
  expect(await getRowCounts()).toEqual([0, 0, 0]);
});
