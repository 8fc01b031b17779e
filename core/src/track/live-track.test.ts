import { expect, test } from 'vitest';
import {
  createMovingLeg,
  createSilentLeg,
  getCoordinates,
  repeatLegs,
  simulateFixes,
} from '../../test/voyages';
import { getDistanceM } from '../geo/coordinates';
import { EMPTY_LIVE_TRACK, extendLiveTrack, LIVE_TRACK_MAX_POINTS } from './live-track';
import { getTrackSegments } from './segments';
import { countCoordinates } from './simplify';

const POINTS_PER_TACK = 360;
const DAY_OF_TACKING = simulateFixes(
  repeatLegs([createMovingLeg(30, 6, 45), createMovingLeg(30, 6, 135)], 24),
);

function appendSingly(points, track = EMPTY_LIVE_TRACK) {
  return points.reduce((extended, point) => extendLiveTrack(extended, [point]), track);
}

test('points appended singly give the segments of the whole track', () => {
  const points = simulateFixes([
    createMovingLeg(5, 6),
    createSilentLeg(20, 6),
    createMovingLeg(5, 6),
  ]);
  expect(appendSingly(points).segments).toEqual(getTrackSegments(points, LIVE_TRACK_MAX_POINTS));
});

test('the line never exceeds its limit', () => {
  let track = EMPTY_LIVE_TRACK;
  for (const point of DAY_OF_TACKING) {
    track = extendLiveTrack(track, [point]);
    expect(countCoordinates(track.segments)).toBeLessThanOrEqual(LIVE_TRACK_MAX_POINTS);
  }
});

test('repeated simplification keeps every tack', () => {
  const [{ coordinates }] = appendSingly(DAY_OF_TACKING).segments;
  for (const tack of DAY_OF_TACKING.filter((_, index) => index % POINTS_PER_TACK === 0)) {
    expect(Math.min(...coordinates.map((vertex) => getDistanceM(vertex, tack)))).toBeLessThan(25);
  }
});

test('a resumed line runs from the first stored point to the newest one', () => {
  const resumed = extendLiveTrack(EMPTY_LIVE_TRACK, DAY_OF_TACKING.slice(0, -10));
  const [{ coordinates }] = appendSingly(DAY_OF_TACKING.slice(-10), resumed).segments;
  expect(coordinates[0]).toEqual(getCoordinates(DAY_OF_TACKING[0]));
  expect(coordinates.at(-1)).toEqual(getCoordinates(DAY_OF_TACKING.at(-1)));
});

test('extending a line does not modify the previous value', () => {
  const track = appendSingly(DAY_OF_TACKING.slice(0, 900));
  const snapshot = structuredClone(track);
  appendSingly(DAY_OF_TACKING.slice(900, 1200), track);
  expect(track).toEqual(snapshot);
});
