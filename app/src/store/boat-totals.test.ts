import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { buildTrip } from '@boat-logging/core/trips/build-trip';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { logger } from '@nozbe/watermelondb/utils/common';
import { range } from 'es-toolkit/math';
import { expect, test, vi } from 'vitest';
import { replayFixes } from '../../../dev/simulation/replay';
import { createFixes } from '../../test/test-voyages';
import { getBoatTotals } from './boat-totals';
import { saveServerRecords } from './replica';
import { openStore } from './store';

logger.silence();

const SEASON_START = Date.UTC(2026, 3, 1, 9);
const SEASON_TRIP_COUNT = 30;

/** 1 nm in 10 minutes. */
function createTrip(startedAt) {
  const fixes = createFixes(startedAt, { movingMinutes: 10 });
  return buildTrip({
    id: randomUUID(),
    recordingId: randomUUID(),
    userId: 'user',
    boatId: 'boat',
    timezone: 'UTC',
    getPlaceName: () => 'Cowes',
    ...replayFixes(fixes, { autoStopMinutes: null }),
  });
}

function saveTrips(store, trips, { isDeleted = false } = {}) {
  const records = trips.map((trip) => ({
    id: trip.id,
    scopeId: trip.boatId,
    value: isDeleted ? null : trip,
    epoch: null,
  }));
  return store.runTransaction((transaction) => saveServerRecords(transaction, 'trip', records));
}

/** A trip a day, whose totals have been read once. */
async function openStoreWithSeason() {
  const createDatabaseAdapter = ({ schema, migrations }) =>
    new SQLiteAdapter({ dbName: ':memory:', schema, migrations });
  const store = openStore({ createDatabaseAdapter }, 'user');
  const trips = range(SEASON_TRIP_COUNT).map((day) => createTrip(SEASON_START + day * DAY_MS));
  await saveTrips(store, trips);
  await getBoatTotals(store, 'boat');
  // Transactions run in order, so this waits for the checkpoint.
  await store.runTransaction(() => {});
  return { store, trips };
}

/** `factor` multiplies the distance and the duration of one trip. */
function getExpectedTotals(tripCount, factor = tripCount) {
  const distanceNm = expect.closeTo(factor * createTrip(SEASON_START).distanceNm, 1);
  return { tripCount, distanceNm, durationMs: factor * 10 * MINUTE_MS };
}

test.each([
  ['first', 0],
  ['last', -1],
])("a second recording of the season's %s outing adds nothing", async (_name, index) => {
  const { store, trips } = await openStoreWithSeason();

  await saveTrips(store, [createTrip(trips.at(index).startedAt)]);

  expect(await getBoatTotals(store, 'boat')).toEqual(getExpectedTotals(30));
});

test('a recording that half overlaps another adds its other half', async () => {
  const { store } = await openStoreWithSeason();

  await saveTrips(store, [createTrip(SEASON_START + 5 * MINUTE_MS)]);

  expect(await getBoatTotals(store, 'boat')).toEqual(getExpectedTotals(30, 30.5));
});

test('an old trip that is deleted leaves the totals', async () => {
  const { store, trips } = await openStoreWithSeason();

  await saveTrips(store, [trips[0]], { isDeleted: true });

  expect(await getBoatTotals(store, 'boat')).toEqual(getExpectedTotals(29));
});

test('an old trip that moves to another boat leaves the totals', async () => {
  const { store, trips } = await openStoreWithSeason();

  await saveTrips(store, [{ ...trips[0], boatId: 'other-boat' }]);

  expect(await getBoatTotals(store, 'boat')).toEqual(getExpectedTotals(29));
});

test('a trip from before the season joins the totals', async () => {
  const { store } = await openStoreWithSeason();

  await saveTrips(store, [createTrip(SEASON_START - DAY_MS)]);

  expect(await getBoatTotals(store, 'boat')).toEqual(getExpectedTotals(31));
});

test('after a new trip, only the recent trips are read', async () => {
  const { store } = await openStoreWithSeason();
  await saveTrips(store, [createTrip(SEASON_START + SEASON_TRIP_COUNT * DAY_MS)]);
  const getRows = vi.spyOn(store, 'getRows');

  expect(await getBoatTotals(store, 'boat')).toEqual(getExpectedTotals(31));
  expect(getRows.mock.settledResults.at(-1).value).toHaveLength(11);
});
