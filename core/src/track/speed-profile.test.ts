import { expect, test } from 'vitest';
import { createMovingLeg, createSilentLeg, repeatLegs, simulateFixes } from '../../test/voyages';
import { getTrackSegments } from './segments';
import { countCoordinates } from './simplify';
import { createSpeedProfile } from './speed-profile';

const ACCELERATING_LEGS = [2, 5, 8, 12].map((speedKn) => createMovingLeg(20, speedKn));

function createBandedTrack(legs, maxPointCount = 400) {
  const points = simulateFixes(legs);
  const trip = { startedAt: points[0].t, endedAt: points.at(-1).t, maxSogKn: 30 };
  const profile = createSpeedProfile(points, trip);
  const segments = getTrackSegments(points, maxPointCount, { bandRuns: profile.bandRuns });
  return { trip, profile, segments, bands: segments.map((segment) => segment.speedBand) };
}

test('a sail between 4.5 and 7 kn shows every band', () => {
  const legs = [4.5, 5.4, 6.1, 7].map((speedKn) => createMovingLeg(20, speedKn));
  expect(createBandedTrack(legs).bands).toEqual([0, 1, 2, 3]);
});

test('a long stop at anchor does not widen the bands', () => {
  const legs = [0, 0, 4.5, 5.4, 6.1, 7].map((speedKn) => createMovingLeg(20, speedKn));
  expect(createBandedTrack(legs).bands).toEqual([0, 1, 2, 3]);
});

test('a boat that never moves is in the slowest band', () => {
  expect(createBandedTrack([createMovingLeg(60, 0)]).bands).toEqual([0]);
});

test('the speed is defined at both ends of the trip', () => {
  const { profile, trip } = createBandedTrack(ACCELERATING_LEGS);
  expect(profile.getSpeedKn(trip.startedAt)).toBeCloseTo(2, 1);
  expect(profile.getSpeedKn(trip.endedAt)).toBeCloseTo(12, 1);
});

test('a simplified straight track keeps each change of band', () => {
  expect(createBandedTrack(ACCELERATING_LEGS, 20).bands).toEqual([0, 1, 2, 3]);
});

test('simplification terminates with more segment ends than maxPointCount', () => {
  expect(countCoordinates(createBandedTrack(ACCELERATING_LEGS, 2).segments)).toBe(8);
});

test('a band starts at the last coordinate of the previous one', () => {
  const [first, second] = createBandedTrack(ACCELERATING_LEGS).segments;
  expect(second.coordinates[0]).toEqual(first.coordinates.at(-1));
});

test('a steady speed gives one segment', () => {
  expect(createBandedTrack([createMovingLeg(60, 6)]).bands).toEqual([1]);
});

test('a gap within a band stays a gap', () => {
  const legs = [createMovingLeg(5, 6), createSilentLeg(20, 6), createMovingLeg(5, 6)];
  const { segments } = createBandedTrack(legs);
  expect(segments.map((segment) => segment.isGap)).toEqual([false, true, false]);
});

test('bands are kept when excess gaps are merged', () => {
  const legs = [2, 12].flatMap((speedKn) =>
    repeatLegs([createMovingLeg(1, speedKn), createSilentLeg(3, speedKn)], 100),
  );
  const { bands } = createBandedTrack(legs, 7);
  expect([bands[0], bands.at(-1)]).toEqual([0, 3]);
});
