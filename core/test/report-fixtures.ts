import { randomUUID } from 'node:crypto';
import { buildMonthReport } from '../src/reports/month-report';
import { MINUTE_MS } from '../src/time/durations';
import { recordTrip, simulateFixes } from './voyages';

export const SAIL_BOAT = { id: randomUUID(), name: 'Tern', type: 'sail' };
export const POWER_BOAT = { id: randomUUID(), name: 'Gannet', type: 'power' };

/** Records `legs` on `SAIL_BOAT` from `departure`, an ISO time with an offset. */
export function createTrip(departure, legs, overrides = {}) {
  const fixes = simulateFixes(legs, { startedAt: Date.parse(departure), intervalMs: MINUTE_MS });
  return { ...recordTrip(fixes).trip, id: randomUUID(), boatId: SAIL_BOAT.id, ...overrides };
}

/** The report of user A. */
export function buildReport(trips, { month = '2026-10', timeZone = 'UTC', costs = [] } = {}) {
  const boats = [SAIL_BOAT, POWER_BOAT];
  return buildMonthReport({ readerId: 'A', month, timeZone, trips, costs, boats });
}
