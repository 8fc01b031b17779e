import { omit } from 'es-toolkit/object';
import { expect, test } from 'vitest';
import { buildEntry, buildRecording, buildTripCreate } from '../../../test/entries';
import { runTasksAt, setTime, signUpSkipper } from '../../../test/skipper';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const FIRST_NIGHT = '2026-06-10T21:00+01:00';
const SECOND_NIGHT = '2026-06-11T21:00+01:00';

async function setUpTrip() {
  const skipper = await signUpSkipper(server, '2026-03-05T12:00Z');
  return { skipper, trip: await skipper.syncTrip('2026-06-10T10:00+01:00') };
}

function getExpectedTrips(...trips) {
  return trips.map(({ entityId, fields }) => ({ id: entityId, ranges: fields.ranges }));
}

function buildPartCreate(trip) {
  const expectedTrips = getExpectedTrips(trip);
  return buildTripCreate({ ...trip.fields, origin: 'edited', title: 'Second part', expectedTrips });
}

function buildMergeEntries(first, second) {
  const fields = {
    ...omit(first.fields, ['userId', 'boatId', 'timezone']),
    title: 'Whole day',
    ranges: [...first.fields.ranges, ...second.fields.ranges],
    expectedTrips: getExpectedTrips(first, second),
  };
  const merged = buildEntry('trip.setTrack', first, fields);
  return [
    merged,
    buildEntry('trip.delete', second, { expectedTrips: getExpectedTrips(merged, second) }),
  ];
}

test('a trip that is split before 21:00 is mailed once, with its second part', async () => {
  const { skipper, trip } = await setUpTrip();
  await skipper.applyEntries(buildPartCreate(trip));
  await runTasksAt(server, FIRST_NIGHT);
  await runTasksAt(server, SECOND_NIGHT);
  expect(skipper.getMails()).toMatchObject([{ text: expect.stringContaining('Second part') }]);
});

test('splitting, merging and moving a mailed trip send nothing', async () => {
  const { skipper, trip } = await setUpTrip();
  await runTasksAt(server, FIRST_NIGHT);
  const part = buildPartCreate(trip);
  const move = buildEntry('trip.move', trip, { boatId: (await skipper.createBoat()).entityId });
  await skipper.applyEntries(part, ...buildMergeEntries(trip, part), move);
  await runTasksAt(server, SECOND_NIGHT);
  expect(skipper.getMails()).toHaveLength(1);
});

test('an unmailed trip that is merged into a mailed one is still mailed', async () => {
  const { skipper, trip } = await setUpTrip();
  await runTasksAt(server, FIRST_NIGHT);
  const lateTrip = await skipper.syncTrip('2026-06-10T21:30+01:00');
  await skipper.applyEntries(...buildMergeEntries(trip, lateTrip));
  await runTasksAt(server, SECOND_NIGHT);
  expect(skipper.getMails().map(({ text }) => text.includes('Whole day'))).toEqual([false, true]);
});

test('an import is not mailed, even when the email is turned on again that day', async () => {
  const skipper = await signUpSkipper(server, '2026-03-05T12:00Z');
  const { userId, boat } = skipper;
  const { entries, range } = buildRecording(userId);
  setTime(server, '2026-06-01T12:00Z');
  await skipper.applyEntries(
    ...entries,
    buildTripCreate({ userId, boatId: boat.entityId, ranges: [range], origin: 'imported' }),
  );
  await skipper.updateSettings({ nightlyEmail: false });
  await skipper.updateSettings({ nightlyEmail: true });
  await runTasksAt(server, FIRST_NIGHT);
  expect(skipper.getMails()).toEqual([]);
});
