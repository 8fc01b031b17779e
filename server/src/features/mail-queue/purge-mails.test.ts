import { expect, test } from 'vitest';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { signUp } from '../../../test/api-client';
import { useTestServer } from '../../../test/use-test-server';
import { enqueueMail } from './enqueue-mail';
import { purgeMails } from './purge-mails';

const server = await useTestServer();
const { database, clock } = server.services;

test.each([
  ['sent', 'memberNotice', 31, 0],
  ['sent', 'memberNotice', 29, 1],
  ['pending', 'floatPlanOverdue', 31, 1],
  ['sent', 'nightlyReport', 31, 1],
  ['sent', 'monthlyReport', 31, 1],
])('a %s %s that is %i days old leaves %i rows', async (status, kind, ageDays, expectedCount) => {
  const { userId } = await signUp(server);
  const dueAt = clock.now() - ageDays * DAY_MS;
  const id = await enqueueMail(database, {
    userId,
    kind,
    payload: {},
    idempotencyKey: null,
    dueAt,
  });
  await database.updateTable('queuedMails').set({ status }).where('id', '=', id).execute();

  await purgeMails(server.services);

  const rows = await database.selectFrom('queuedMails').select('id').where('id', '=', id).execute();
  expect(rows).toHaveLength(expectedCount);
});
