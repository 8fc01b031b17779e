import { of, Subject } from 'rxjs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { observeVesselLists } from './vessel-lists';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Moves every vessel to latitudes 0 to 9, one a second. Returns the latitude in each list. */
function getEmittedLatitudes(vesselCount) {
  const event$ = new Subject();
  const latitudes = [];
  observeVesselLists(event$).subscribe(([vessel]) => latitudes.push(vessel.position.lat));
  for (let lat = 0; lat < 10; lat++) {
    const vessels = Array.from({ length: vesselCount }, (_, id) => ({ id, position: { lat } }));
    event$.next({ type: 'vesselsChanged', isSnapshot: lat === 0, vessels, removedIds: [] });
    vi.advanceTimersByTime(1000);
  }
  vi.runAllTimers();
  return latitudes;
}

test('every move of a few boats is shown', () => {
  expect(getEmittedLatitudes(5)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('400 boats are shown at once, then every 4 s up to their last move', () => {
  expect(getEmittedLatitudes(400)).toEqual([0, 3, 7, 9]);
});

test.each([
  ['a removal', { type: 'vesselsChanged', isSnapshot: false, vessels: [], removedIds: [7] }, 399],
  ['a denial', { type: 'denied' }, 0],
])('%s among 400 boats is not throttled', (_name, event, expectedCount) => {
  const vessels = Array.from({ length: 400 }, (_, id) => ({ id }));
  const snapshot = { type: 'vesselsChanged', isSnapshot: true, vessels, removedIds: [] };
  const vesselCounts = [];

  observeVesselLists(of(snapshot, event)).subscribe(({ length }) => vesselCounts.push(length));

  expect(vesselCounts).toEqual([400, expectedCount]);
});
