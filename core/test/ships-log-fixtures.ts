import { buildLogRows } from '../src/ships-log/log-rows';
import { getTimeAt, recordTrip, simulateFixes } from './voyages';

export const WEATHER = {
  t: getTimeAt(0),
  tempC: 14,
  windKn: 12,
  windDirDeg: 225,
  gustKn: null,
  pressureHpa: 1013,
  waveHeightM: null,
  summary: 'Overcast',
  source: 'open-meteo',
};

/** Departs at 09:00 UTC unless `voyage` sets `startedAt`. */
export function createTripLog(legs, { entries = [], overrides = {}, voyage = {} } = {}) {
  const recorded = recordTrip(simulateFixes(legs, { intervalMs: 5000, ...voyage }));
  const trip = { ...recorded.trip, timezone: 'UTC', ...overrides };
  return { trip, boatName: 'Tern', rows: buildLogRows({ trip, points: recorded.points, entries }) };
}

export function createNote(minutes, text) {
  return { t: getTimeAt(minutes), content: { kind: 'note', text } };
}

export function createObservation(minutes, weather = WEATHER) {
  return { t: getTimeAt(minutes), content: { kind: 'weather', weather, barometerHpa: 1009.5 } };
}
