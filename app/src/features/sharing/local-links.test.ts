import { DAY_MS, HOUR_MS } from '@boat-logging/core/time/durations';
import { expect, test } from 'vitest';
import { pushEntries } from '../../../../server/src/features/sync/push';
import { runPeriodicTasks } from '../../../../server/src/jobs/periodic-tasks';
import { failRequest, loseResponse, setUpTestPhones } from '../../../test/test-phone';
import { startFloatPlan } from '../../../test/test-sharing';
import { endShareLink, extendFloatPlan } from './actions';

const { server, signUpWithBoat } = await setUpTestPhones();

async function startOfflinePlan() {
  const { phone, boatId } = await signUpWithBoat();
  server.services.clock.setTime(phone.device.now);
  server.mailCatcher.messages.length = 0;
  phone.setOnline(false);
  return { phone, plan: await startFloatPlan(phone, boatId) };
}

/** The server receives the first entry of the outbox, and none of the others. */
async function pushFirstEntry(phone) {
  phone.interceptRequests('/sync/push', failRequest);
  await phone.runSync();
  const { entries } = JSON.parse(phone.getRequests('/sync/push').at(-1).body);
  const sender = { userId: phone.account.userId, clockLagMs: 0 };
  const outcomes = await pushEntries(server.services, sender, entries.slice(0, 1));
  expect(outcomes).toMatchObject([{ status: 'applied' }]);
}

async function countAlertsAfterOneDay() {
  server.services.clock.advance(DAY_MS);
  await runPeriodicTasks(server.services);
  return server.mailCatcher.messages.filter(({ subject }) => subject.startsWith('Overdue')).length;
}

test('an open plan made offline alerts its contact', async () => {
  const { phone } = await startOfflinePlan();

  await pushFirstEntry(phone);

  expect(await countAlertsAfterOneDay()).toBe(1);
});

test('a plan made and closed offline does not alert if only its creation arrives', async () => {
  const { phone, plan } = await startOfflinePlan();
  await endShareLink(phone.account, plan.id);

  await pushFirstEntry(phone);

  expect(await countAlertsAfterOneDay()).toBe(0);
});

test('a plan extended and closed offline does not alert if only its extension arrives', async () => {
  const { phone, plan } = await startOfflinePlan();
  await phone.runSync();
  phone.setOnline(false);
  await extendFloatPlan(phone.account, plan.id, plan.dueAt + HOUR_MS);
  await endShareLink(phone.account, plan.id);

  await pushFirstEntry(phone);

  expect(await countAlertsAfterOneDay()).toBe(0);
});

test('a check-in closes a plan whose creation arrived without a response', async () => {
  const { phone, plan } = await startOfflinePlan();
  const restorePushes = phone.interceptRequests('/sync/push', loseResponse);
  await phone.runSync();
  await endShareLink(phone.account, plan.id);

  restorePushes();
  await phone.runSync();

  expect(await countAlertsAfterOneDay()).toBe(0);
});
