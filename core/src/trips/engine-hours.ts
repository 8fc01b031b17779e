import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { Trip } from './trip';

const DECIMAL_HOURS = /^(\d*[.,]\d{1,2}|\d+)\s*h?$/i;
const HOURS_AND_MINUTES = /^(\d+)\s*[:h]\s*([0-5]\d)\s*(?:min|m)?$/i;
/** An engine also runs before Start and after Stop. */
const IDLE_ALLOWANCE_MS = 2 * HOUR_MS;

/** Parses "1.5", "1,5 h" or "1:30". Returns null for blank text and NaN for anything else. */
export function parseEngineMs(input: string): number | null {
  const text = input.trim();
  if (text === '') return null;
  const [, hours, minutes = 0] = HOURS_AND_MINUTES.exec(text) ?? DECIMAL_HOURS.exec(text) ?? [];
  return Math.round(Number(hours?.replace(',', '.')) * 60 + Number(minutes)) * MINUTE_MS;
}

/** The inverse of `parseEngineMs`. */
export function formatEngineHours(engineMs: number | null): string {
  return engineMs === null ? '' : String(Number((engineMs / HOUR_MS).toFixed(2)));
}

export function getMaxEngineMs(trip: Pick<Trip, 'startedAt' | 'endedAt'>): number {
  return trip.endedAt - trip.startedAt + IDLE_ALLOWANCE_MS;
}
