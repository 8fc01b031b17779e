import { expect, test } from 'vitest';
import { signUpCoowner } from '../../../test/api-client';
import { buildEntry, buildUserUpdate } from '../../../test/entries';
import { runTasksAt, signUpSkipper } from '../../../test/skipper';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const SIGN_UP_TIME = '2026-03-05T12:00Z';
/** A nightly subject has a day of the month before the month's name. */
const MONTH_PATTERN = /(?<!\d )\b[A-Z][a-z]+ 2026/;

async function getMailedMonthsAt({ email }, isoTime) {
  await runTasksAt(server, isoTime);
  return server.mailCatcher.messages
    .filter(({ to }) => to === email)
    .flatMap(({ subject }) => subject.match(MONTH_PATTERN) ?? []);
}

test('a month is mailed once, at local noon on the 1st', async () => {
  const skipper = await signUpSkipper(server, SIGN_UP_TIME, { timezone: 'Asia/Kathmandu' });
  await skipper.syncTrip('2026-08-01T01:00+05:45');
  await skipper.syncTrip('2026-08-31T22:00+05:45');
  expect(await getMailedMonthsAt(skipper, '2026-09-01T11:59+05:45')).toEqual([]);
  expect(await getMailedMonthsAt(skipper, '2026-09-01T12:00+05:45')).toEqual(['August 2026']);
  expect(await getMailedMonthsAt(skipper, '2026-10-02T12:00+05:45')).toEqual(['August 2026']);
});

test('a waiting report follows a change of time zone', async () => {
  const skipper = await signUpSkipper(server, SIGN_UP_TIME);
  await skipper.syncTrip('2026-08-10T09:00Z');
  await skipper.updateSettings({ timezone: 'Pacific/Honolulu' });
  expect(await getMailedMonthsAt(skipper, '2026-09-01T11:59-10:00')).toEqual([]);
  expect(await getMailedMonthsAt(skipper, '2026-09-01T12:00-10:00')).toEqual(['August 2026']);
});

test('a trip that syncs after its month was mailed sends no second report', async () => {
  const skipper = await signUpSkipper(server, SIGN_UP_TIME);
  await skipper.syncTrip('2026-08-10T09:00Z');
  await runTasksAt(server, '2026-09-01T12:00Z');
  await skipper.syncTrip('2026-08-30T09:00Z', '2026-09-02T09:00Z');
  expect(await getMailedMonthsAt(skipper, '2026-09-03T12:00Z')).toEqual(['August 2026']);
});

test("a co-owner gets the report of a shared boat's month", async () => {
  const skipper = await signUpSkipper(server, SIGN_UP_TIME);
  const coowner = await signUpCoowner(server, skipper.boat);
  await skipper.syncTrip('2026-08-10T09:00Z');
  await coowner.applyEntries(buildUserUpdate(coowner.userId, { nightlyEmail: true }));
  expect(await getMailedMonthsAt(coowner, '2026-09-01T12:00Z')).toEqual(['August 2026']);
});

test('a month whose only trip was deleted sends nothing', async () => {
  const skipper = await signUpSkipper(server, SIGN_UP_TIME);
  await skipper.applyEntries(
    buildEntry('trip.delete', await skipper.syncTrip('2026-08-10T09:00Z')),
  );
  expect(await getMailedMonthsAt(skipper, '2026-09-01T12:00Z')).toEqual([]);
});

test('no report is sent while the email is off', async () => {
  const skipper = await signUpSkipper(server, SIGN_UP_TIME, { nightlyEmail: false });
  await skipper.syncTrip('2026-08-10T09:00Z');
  expect(await getMailedMonthsAt(skipper, '2026-09-01T12:00Z')).toEqual([]);
});

test('a month that was due before the email was turned on sends nothing', async () => {
  const skipper = await signUpSkipper(server, '2026-09-05T09:00Z');
  await skipper.syncTrip('2026-08-10T09:00Z', '2026-09-05T10:00Z');
  expect(await getMailedMonthsAt(skipper, '2026-09-06T12:00Z')).toEqual([]);
});
