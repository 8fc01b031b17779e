import { groupIntoOutings, hasDuration, type Outing } from '@boat-logging/core/reports/outings';
import { getTripShares } from '@boat-logging/core/reports/trip-shares';
import type { Trip } from '@boat-logging/core/trips/trip';
import { Q } from '@nozbe/watermelondb';
import { sumBy } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { logFailure } from '../runtime/log-failure';
import { defineLocalValue } from './local-value';
import type { Store } from './store';
import type { Transaction } from './transaction';

/** These stay after the checkpoint, because they are the ones that are usually edited. */
const RECENT_OUTING_COUNT = 10;
const ALL_TIME = { date: '', from: -Infinity, to: Infinity };

/** Trips that overlap are one outing, and count once. */
export interface BoatTotals {
  tripCount: number;
  distanceNm: number;
  durationMs: number;
}

/** The totals of a boat's outings that started before `until`. None of them ends after it. */
interface Checkpoint {
  totals: BoatTotals;
  until: number;
}

const INITIAL_CHECKPOINT: Checkpoint = {
  totals: { tripCount: 0, distanceNm: 0, durationMs: 0 },
  until: Number.MIN_SAFE_INTEGER,
};

/** WatermelonDB has no aggregate queries, so without a checkpoint a sum loads every trip. */
const checkpointsByBoatId = defineLocalValue<Record<string, Checkpoint>>('boatCheckpoints', {});

export async function getBoatTotals(store: Store, boatId: string): Promise<BoatTotals> {
  const { totals, outings } = await readFromCheckpoint(store, boatId);
  if (outings.length > 2 * RECENT_OUTING_COUNT) {
    advanceCheckpoint(store, boatId).catch(logFailure('advanceCheckpoint'));
  }
  return addOutings(totals, outings);
}

export async function deleteOutdatedCheckpoints(transaction: Transaction, changedTrips: Trip[]) {
  const checkpoints = await checkpointsByBoatId.getValue(transaction);
  const boatIds = changedTrips
    .filter((trip) => trip.startedAt < (checkpoints[trip.boatId] ?? INITIAL_CHECKPOINT).until)
    .map((trip) => trip.boatId);
  if (boatIds.length > 0) checkpointsByBoatId.setValue(transaction, omit(checkpoints, boatIds));
}

async function readFromCheckpoint(store: Store, boatId: string) {
  const checkpoints = await checkpointsByBoatId.getValue(store);
  const { totals, until } = checkpoints[boatId] ?? INITIAL_CHECKPOINT;
  const rows = await store.getRows(
    'trip',
    Q.where('scope_id', boatId),
    Q.where('started_at', Q.gte(until)),
    Q.where('is_deleted', 0),
  );
  return { totals, outings: groupIntoOutings(rows.map((row) => JSON.parse(row.value) as Trip)) };
}

/** Reads again inside its transaction, so that no trip changes before the checkpoint is saved. */
function advanceCheckpoint(store: Store, boatId: string): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const { totals, outings } = await readFromCheckpoint(store, boatId);
    const timedOutings = outings.filter(([trip]) => hasDuration(trip));
    const until = timedOutings.at(-RECENT_OUTING_COUNT)?.[0].startedAt;
    if (until === undefined) return;

    const earlierOutings = outings.filter(([trip]) => trip.startedAt < until);
    const checkpoint = { totals: addOutings(totals, earlierOutings), until };
    const checkpoints = await checkpointsByBoatId.getValue(transaction);
    checkpointsByBoatId.setValue(transaction, { ...checkpoints, [boatId]: checkpoint });
  });
}

function addOutings(totals: BoatTotals, outings: Outing[]): BoatTotals {
  // The boat type affects only the engine time.
  const shares = outings.flatMap((outing) => getTripShares(outing, 'sail', [ALL_TIME]));
  return {
    tripCount: totals.tripCount + outings.length,
    distanceNm: totals.distanceNm + sumBy(shares, (share) => share.distanceNm),
    durationMs: totals.durationMs + sumBy(shares, (share) => share.durationMs),
  };
}
