import { METRES_PER_NM } from '@boat-logging/core/geo/coordinates';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { BoatTotalsRow } from './schema';
import type { Transaction } from './transaction';

const MILLIMETRES_PER_NM = METRES_PER_NM * 1000;
const EMPTY_TOTALS = { trip_count: 0, distance_mm: 0, duration_ms: 0 };

export interface BoatTotals {
  tripCount: number;
  distanceNm: number;
  durationMs: number;
}

export function toBoatTotals(row: Omit<BoatTotalsRow, 'id'> = EMPTY_TOTALS): BoatTotals {
  return {
    tripCount: row.trip_count,
    distanceNm: row.distance_mm / MILLIMETRES_PER_NM,
    durationMs: row.duration_ms,
  };
}

/** WatermelonDB has no aggregate queries, so summing on demand would load every trip. */
export async function updateBoatTotals(transaction: Transaction, removed: Trip[], added: Trip[]) {
  const boatIds = new Set([...removed, ...added].map((trip) => trip.boatId));
  const rows = await transaction.getRowsBy('boat_totals', 'id', [...boatIds]);
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  function addTrip(trip: Trip, sign: 1 | -1) {
    const totals = rowsById.get(trip.boatId) ?? EMPTY_TOTALS;
    rowsById.set(trip.boatId, {
      id: trip.boatId,
      trip_count: totals.trip_count + sign,
      distance_mm: totals.distance_mm + sign * Math.round(trip.distanceNm * MILLIMETRES_PER_NM),
      duration_ms: totals.duration_ms + sign * (trip.endedAt - trip.startedAt),
    });
  }

  for (const trip of removed) addTrip(trip, -1);
  for (const trip of added) addTrip(trip, 1);
  transaction.putRows('boat_totals', [...rowsById.values()]);
}
