import type { BoatType } from '../boats/boat';
import { MINUTE_MS } from '../time/durations';
import type { Trip } from '../trips/trip';

/** A sailing boat motors for this long out of harbour, and for as long back in. */
const HARBOUR_MOTORING_MS = 15 * MINUTE_MS;

/** The time that the skipper typed, else the estimate for `boatType`. */
export function getEngineTime(
  trip: Pick<Trip, 'engineMs' | 'movingMs'>,
  boatType: BoatType,
): { engineMs: number; isEstimate: boolean } {
  if (trip.engineMs !== null) return { engineMs: trip.engineMs, isEstimate: false };
  return { engineMs: estimateEngineMs(boatType, trip.movingMs, trip.movingMs), isEstimate: true };
}

/** The engine time within the first `movingMs` of an outing that moves for `totalMovingMs`. */
export function estimateEngineMs(
  boatType: BoatType,
  movingMs: number,
  totalMovingMs: number,
): number {
  if (boatType === 'kayak') return 0;
  if (boatType !== 'sail') return movingMs;

  const approachStartMs = Math.max(HARBOUR_MOTORING_MS, totalMovingMs - HARBOUR_MOTORING_MS);
  return Math.min(movingMs, HARBOUR_MOTORING_MS) + Math.max(0, movingMs - approachStartMs);
}
