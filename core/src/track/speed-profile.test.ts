import { expect, test } from 'vitest';
import { createMovingLeg, createSilentLeg, repeatLegs, simulateFixes } from '../../test/voyages';
import { getTrackSegments } from './segments';
import { countCoordinates } from './simplify';
import { createSpeedProfile } from './speed-profile';

const ACCELERATING_LEGS = [2, 4, 7, 12].map((speedKn) => createMovingLeg(20, speedKn));

function createBandedTrack(legs, maxPointCount = 400) {
  const points = simulateFixes(legs);
  const trip = { startedAt: points[0].t, endedAt: points.at(-1).t, maxSogKn: 30 };
  const profile = createSpeedProfile(points, trip);
  const segments = getTrackSegments(points, maxPointCount, { getSpeedBand: profile.getSpeedBand });
  return { trip, profile, segments, bands: segments.map((segment) => segment.speedBand) };
}

test('the bands are quarters of the highest sustained speed', () => {
  const { profile } = createBandedTrack(ACCELERATING_LEGS);
  expect(profile.bandMinimumsKn).toEqual([0, 3, 6, 9].map((speedKn) => expect.closeTo(speedKn, 1)));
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
  expect(createBandedTrack([createMovingLeg(60, 6)]).bands).toEqual([3]);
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
