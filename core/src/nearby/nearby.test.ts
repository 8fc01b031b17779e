import { expect, test } from 'vitest';
import { MINUTE_MS } from '../time/durations';
import { getCurrentVessels, sortByDistance } from './nearby';

const CENTRE = { lat: -16.8, lon: 179.99 };

function buildVessel(lon, updatedAt = 0) {
  return { position: { lat: CENTRE.lat, lon, updatedAt } };
}

test('a vessel just across the antimeridian is nearer than one further along the same side', () => {
  const sameSide = buildVessel(179.9);
  const across = buildVessel(-179.99);
  expect(getCurrentVessels([sameSide, across], CENTRE, 0)).toEqual([across, sameSide]);
});

test('a vessel is dropped once its fix is over 15 min old', () => {
  const current = buildVessel(179.9, 1);
  const vessels = [buildVessel(179.9, 0), current];
  expect(getCurrentVessels(vessels, CENTRE, 15 * MINUTE_MS + 1)).toEqual([current]);
});

test('a vessel without a position is listed last', () => {
  const unlocated = { position: null };
  const distant = buildVessel(0);
  expect(sortByDistance([unlocated, distant], CENTRE)).toEqual([distant, unlocated]);
});
