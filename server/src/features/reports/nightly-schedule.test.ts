import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { runConcurrently, signUpCoowner } from '../../../test/api-client';
import { buildEntry, buildLogEntryCreate, buildUserUpdate, copyEntry } from '../../../test/entries';
import { runTasksAt, setTime, signUpSkipper } from '../../../test/skipper';
import { useTestServer } from '../../../test/use-test-server';
import { connectDatabase } from '../../database/connect';

const server = await useTestServer();
const SIGN_UP_TIME = '2026-03-05T12:00Z';

/** Runs the tasks at each time, and returns the skipper's total of mails after each. */
async function countMailsAt(skipper, ...isoTimes) {
  const counts = [];
  for (const isoTime of isoTimes) {
    await runTasksAt(server, isoTime);
    counts.push(skipper.getMails().length);
  }
  return counts;
}

/** A skipper in London with a trip on the morning of 10 June, due at 21:00+01:00. */
async function setUpTrip(settings = {}) {
  const skipper = await signUpSkipper(server, SIGN_UP_TIME, settings);
  return { skipper, trip: await skipper.syncTrip('2026-06-10T10:00+01:00') };
}

test.each([
  ['Europe/London', '2026-06-10T09:00Z', '2026-06-10T19:59Z', '2026-06-10T20:00Z'],
  // The days on which the clocks change.
  ['Europe/London', '2026-03-29T00:30Z', '2026-03-29T19:59Z', '2026-03-29T20:00Z'],
  ['Europe/London', '2026-10-25T00:30Z', '2026-10-25T20:59Z', '2026-10-25T21:00Z'],
  ['Asia/Kathmandu', '2026-06-10T04:00Z', '2026-06-10T15:14Z', '2026-06-10T15:15Z'],
  ['Pacific/Honolulu', '2026-06-11T01:00Z', '2026-06-11T06:59Z', '2026-06-11T07:00Z'],
])(
  'a trip in %s at %s is mailed once, at 21:00',
  async (timezone, startTime, earlyTime, dueTime) => {
    const skipper = await signUpSkipper(server, SIGN_UP_TIME, { timezone });
    await skipper.syncTrip(startTime);
    const nextNight = new Date(Date.parse(dueTime) + DAY_MS).toISOString();
    expect(await countMailsAt(skipper, earlyTime, dueTime, nextNight)).toEqual([0, 1, 1]);
  },
);

test("the mail has the trip's figures and weather", async () => {
  const { skipper, trip } = await setUpTrip();
  const { userId, boatId, ranges } = trip.fields;
  const weather = { ...server.services.weather.conditions, t: 0 };
  const content = { kind: 'weather', weather, barometerHpa: null };
  await skipper.applyEntries(
    buildLogEntryCreate({ userId, boatId, recordingId: ranges[0].recordingId, content }),
  );
  await runTasksAt(server, '2026-06-10T21:00+01:00');
  const [{ text }] = skipper.getMails();
  expect(text).toMatch(/2\.0\snm/);
  expect(text).toMatch(/12\skn/);
});

test('a server that was down at 21:00 sends the mail when it starts', async () => {
  const { skipper } = await setUpTrip();
  expect(await countMailsAt(skipper, '2026-06-12T07:00Z', '2026-06-12T20:00Z')).toEqual([1, 1]);
});

test('two servers send one mail to each skipper', async () => {
  const fixtures = await runConcurrently(8, () => setUpTrip());
  const database = connectDatabase(server.services.settings.databaseUrl, server.services.logger);
  onTestFinished(() => database.destroy());
  await Promise.all([
    runTasksAt(server, '2026-06-10T21:00+01:00'),
    runTasksAt(server, '2026-06-10T21:00+01:00', { database }),
  ]);
  expect(fixtures.map(({ skipper }) => skipper.getMails().length)).toEqual(Array(8).fill(1));
});

test('trips that sync the next morning make one mail under their own date', async () => {
  const skipper = await signUpSkipper(server, SIGN_UP_TIME);
  await skipper.syncTrip('2026-06-10T09:00Z', '2026-06-11T07:00Z');
  await runTasksAt(server, '2026-06-11T07:01Z');
  await skipper.syncTrip('2026-06-10T14:00Z', '2026-06-11T07:02Z');
  expect(await countMailsAt(skipper, '2026-06-11T07:06Z', '2026-06-11T20:00Z')).toEqual([1, 1]);
  const [{ subject, text }] = skipper.getMails();
  expect(subject).toContain('10 Jun');
  expect(text).toMatch(/2\strips/);
});

test('a trip that ends after the mail has gone gets a mail of its own', async () => {
  const { skipper } = await setUpTrip();
  await runTasksAt(server, '2026-06-10T21:00+01:00');
  await skipper.syncTrip('2026-06-10T23:30+01:00');
  await runTasksAt(server, '2026-06-11T00:36+01:00');
  const expected = {
    subject: expect.stringContaining('10 Jun'),
    text: expect.stringMatching(/1\strip/),
  };
  expect(skipper.getMails()).toMatchObject([expected, expected]);
});

test.each([
  ['America/New_York', '2026-06-10T20:59-04:00', '2026-06-10T21:00-04:00'],
  ['Europe/Athens', '2026-06-10T20:59+03:00', '2026-06-10T21:00+03:00'],
])('a waiting mail follows a change of time zone to %s', async (timezone, earlyTime, dueTime) => {
  const { skipper } = await setUpTrip();
  await skipper.updateSettings({ timezone });
  expect(await countMailsAt(skipper, earlyTime, dueTime, '2026-06-12T00:00Z')).toEqual([0, 1, 1]);
});

test('a second 21:00 after a change of time zone sends no second mail', async () => {
  const { skipper } = await setUpTrip();
  await runTasksAt(server, '2026-06-10T21:00+01:00');
  await skipper.updateSettings({ timezone: 'America/New_York' });
  expect(await countMailsAt(skipper, '2026-06-10T21:00-04:00')).toEqual([1]);
});

test('a re-sent trip is not mailed again', async () => {
  const { skipper, trip } = await setUpTrip();
  await runTasksAt(server, '2026-06-10T21:00+01:00');
  await skipper.applyEntries(copyEntry(trip));
  expect(await countMailsAt(skipper, '2026-06-10T22:00+01:00')).toEqual([1]);
});

test('turning the email off and on does not mail a trip again', async () => {
  const { skipper } = await setUpTrip();
  await runTasksAt(server, '2026-06-10T21:00+01:00');
  await skipper.updateSettings({ nightlyEmail: false });
  await skipper.updateSettings({ nightlyEmail: true });
  expect(await countMailsAt(skipper, '2026-06-10T22:00+01:00')).toEqual([1]);
});

test('a day without trips sends nothing', async () => {
  const skipper = await signUpSkipper(server, SIGN_UP_TIME);
  expect(await countMailsAt(skipper, '2026-06-10T21:00+01:00')).toEqual([0]);
});

test('a trip that is deleted before 21:00 sends nothing', async () => {
  const { skipper, trip } = await setUpTrip();
  await skipper.applyEntries(buildEntry('trip.delete', trip));
  expect(await countMailsAt(skipper, '2026-06-10T21:00+01:00')).toEqual([0]);
});

test('turning the email off cancels a waiting mail', async () => {
  const { skipper } = await setUpTrip();
  await skipper.updateSettings({ nightlyEmail: false });
  expect(await countMailsAt(skipper, '2026-06-10T21:00+01:00')).toEqual([0]);
});

test("turning the email on after 21:00 mails that day's trips", async () => {
  const { skipper } = await setUpTrip({ nightlyEmail: false });
  await runTasksAt(server, '2026-06-10T22:00+01:00');
  await skipper.updateSettings({ nightlyEmail: true });
  expect(await countMailsAt(skipper, '2026-06-10T22:06+01:00')).toEqual([1]);
});

test('trips from before the day that the email was turned on send nothing', async () => {
  const { skipper } = await setUpTrip({ nightlyEmail: false });
  setTime(server, '2026-06-11T00:10+01:00');
  await skipper.updateSettings({ nightlyEmail: true });
  await skipper.syncTrip('2026-06-10T15:00+01:00', '2026-06-11T08:00+01:00');
  expect(await countMailsAt(skipper, '2026-06-11T21:00+01:00')).toEqual([0]);
});

test("a co-owner is not mailed another skipper's trip", async () => {
  const skipper = await signUpSkipper(server, SIGN_UP_TIME);
  const coowner = await signUpCoowner(server, skipper.boat);
  await coowner.applyEntries(buildUserUpdate(coowner.userId, { nightlyEmail: true }));
  await skipper.syncTrip('2026-06-10T09:00Z');
  await runTasksAt(server, '2026-06-11T00:00Z');
  const recipients = server.mailCatcher.messages.map(({ to }) => to);
  expect(recipients).toContain(skipper.email);
  expect(recipients).not.toContain(coowner.email);
});
