import { partition } from 'es-toolkit/array';
import { expect, test } from 'vitest';
import { createGpx, createSegment, findTrips } from '../../test/gpx-files';
import {
  createMovingLeg,
  createSilentLeg,
  createSwingingLeg,
  getTimeAt,
  RECEIVERS,
  recordTrip,
  simulateFixes,
} from '../../test/voyages';
import { buildMergedTrip } from '../trips/trip-edits';
import { formatGpx, getGpxFileName } from './format-gpx';

const LEGS = [
  createMovingLeg(20, 6),
  createSwingingLeg(30),
  createMovingLeg(10, 2, 0),
  createSilentLeg(20, 5),
  createMovingLeg(10, 5),
];
const { trip, points } = recordTrip(simulateFixes(LEGS));

test.each(RECEIVERS)(
  'a trip with $speeds speeds every $intervalMs ms imports again to the same distance',
  async (receiver) => {
    const recorded = recordTrip(simulateFixes(LEGS, receiver));
    expect(await findTrips(formatGpx(recorded.trip, recorded.points))).toMatchObject([
      { distanceNm: expect.closeTo(recorded.trip.distanceNm, 2) },
    ]);
  },
);

test.each([0, 2])(
  'a merged trip with a gap of 4 h at %i kn imports again as one trip',
  async (gapSpeedKn) => {
    const leg = createMovingLeg(10, 6);
    const fixes = simulateFixes([leg, createSilentLeg(240, gapSpeedKn), leg]);
    const [first, second] = partition(fixes, ({ t }) => t < getTimeAt(60)).map((part) =>
      recordTrip(part),
    );
    const source = { points: [...first.points, ...second.points], getPlaceName: () => null };
    const merged = buildMergedTrip([first.trip, second.trip], 'sail', source);

    expect(await findTrips(formatGpx(merged, source.points))).toMatchObject([
      { distanceNm: expect.closeTo(merged.distanceNm, 2) },
    ]);
  },
);

test('a point keeps its speed, course and accuracy', async () => {
  const [imported] = await findTrips(formatGpx(trip, points));
  expect(imported.points.slice(0, 100)).toEqual(points.slice(0, 100));
});

test('markup in a title is escaped, and control characters are removed', () => {
  expect(formatGpx({ ...trip, title: '<b> & ⛵🐬\u0007' }, points)).toContain(
    '<name>&lt;b&gt; &amp; ⛵🐬</name>',
  );
});

test('longitude 180 is written as -180', () => {
  expect(formatGpx(trip, [{ ...points[0], lon: 180 }])).toContain('lon="-180.000000"');
});

test('a trip without times is exported without times', async () => {
  const [untimed] = await findTrips(createGpx(createSegment(points, null)));
  expect(formatGpx(untimed, untimed.points)).not.toMatch(/<time>|speed>/);
});

test('the file is named after the date and the title', () => {
  expect(getGpxFileName({ ...trip, title: 'Étel / Groix?' })).toBe('2026-06-01-etel-groix.gpx');
});
