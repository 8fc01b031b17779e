import { describe, expect, test } from 'vitest';
import { forEachSeed } from '../../test/seeds';
import {
  createCirclingLeg,
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  createSwingingLeg,
  displaceFix,
  getTimeAt,
  RECEIVERS,
  recordTrip,
  repeatLegs,
  simulateFixes,
  SPEED_MODES,
} from '../../test/voyages';
import { METRES_PER_NM } from '../geo/coordinates';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { foldPoints, getFigures } from './figures';

describe.each(RECEIVERS)('with speeds $speeds every $intervalMs ms', (receiver) => {
  const recordLegs = (legs, seed) => recordTrip(simulateFixes(legs, { ...receiver, seed })).trip;

  test('20 min at 6 kn gives 2.0 nm at about 6 kn', () => {
    forEachSeed((seed) => {
      const trip = recordLegs([createMovingLeg(20, 6)], seed);
      expect(trip.distanceNm).closeTo(2, 0.02);
      expect(trip.avgSogKn).closeTo(6, 0.1);
      expect(trip.maxSogKn).closeTo(6, 0.75);
    });
  });

  test.each([1, 0.6])('an hour at %d kn gives its distance within 5 percent', (speedKn) => {
    forEachSeed((seed) => {
      expect(recordLegs([createMovingLeg(60, speedKn)], seed).distanceNm).closeTo(
        speedKn,
        speedKn * 0.05,
      );
    });
  });

  test('an hour of drifting at 0.3 kn adds no distance', () => {
    forEachSeed((seed) => {
      expect(recordLegs([createMovingLeg(60, 0.3)], seed).distanceNm).toBeLessThan(0.03);
    });
  });

  test('an hour at anchor between two legs adds neither distance nor moving time', () => {
    forEachSeed((seed) => {
      const trip = recordLegs(
        [createMovingLeg(10, 6), createSwingingLeg(60, 20, seed), createMovingLeg(10, 6)],
        seed,
      );
      expect(trip.distanceNm).closeTo(2, 0.04);
      expect(trip.movingMs).closeTo(20 * MINUTE_MS, 70 * SECOND_MS);
    });
  });

  test('a gap of 20 min under way counts as a straight line', () => {
    forEachSeed((seed) => {
      const trip = recordLegs(
        [createMovingLeg(10, 6), createSilentLeg(20, 6), createMovingLeg(10, 6)],
        seed,
      );
      expect(trip.distanceNm).closeTo(4, 0.03);
      expect(trip.avgSogKn).closeTo(6, 0.1);
    });
  });

  test.each([2.1, 30])('a gap of %d min at anchor adds nothing', (gapMinutes) => {
    forEachSeed((seed) => {
      const silentLeg = { ...createSwingingLeg(gapMinutes, 20, seed), isSilent: true };
      const phaseAfterGap = seed + (2 * Math.PI * gapMinutes * 60) / 200;
      const legs = [
        createSwingingLeg(10, 20, seed),
        silentLeg,
        createSwingingLeg(10, 20, phaseAfterGap),
      ];
      expect(recordLegs(legs, seed)).toMatchObject({ distanceNm: 0, movingMs: 0 });
    });
  });
});

describe.each(Object.keys(SPEED_MODES))('with speeds %s', (speeds) => {
  test('a night swinging at anchor adds no distance', () => {
    forEachSeed((seed) => {
      const fixes = simulateFixes([createSwingingLeg(600, 20, seed)], { seed, speeds });
      expect(recordTrip(fixes).trip.distanceNm).toBeLessThan(0.03);
    });
  });

  test('a jet ski circling at 10 kn on a 30 m radius for 20 min covers 3.3 nm', () => {
    forEachSeed((seed) => {
      const fixes = simulateFixes([createCirclingLeg(20, 10, 30)], { seed, speeds });
      expect(recordTrip(fixes).trip.distanceNm).closeTo(3.33, 3.33 * 0.06);
    });
  });

  test('two hours at a berth with 30 m accuracy add no distance', () => {
    forEachSeed((seed) => {
      const error = { deviationM: 20, correlationMs: MINUTE_MS };
      const fixes = simulateFixes([createStillLeg(120)], { seed, speeds, error });
      expect(recordTrip(fixes).trip.distanceNm).toBeLessThan(0.1);
    });
  });
});

test('stops of one minute add no moving time', () => {
  forEachSeed((seed) => {
    const fixes = simulateFixes(repeatLegs([createMovingLeg(2, 6), createStillLeg(1)], 10), {
      seed,
    });
    expect(recordTrip(fixes).trip.avgSogKn).closeTo(6, 0.1);
  });
});

test('a gap that implies less than 0.5 kn adds nothing', () => {
  const legs = [createMovingLeg(10, 6), createSilentLeg(60, 0.3), createMovingLeg(10, 6)];
  const { trip } = recordTrip(simulateFixes(legs));
  expect(trip.distanceNm).closeTo(2, 0.03);
  expect(trip.movingMs).closeTo(20 * MINUTE_MS, 15 * SECOND_MS);
});

test('a jump between stored points adds nothing', () => {
  const points = simulateFixes([createMovingLeg(20, 6)]).map((fix) =>
    fix.t < getTimeAt(10) ? displaceFix(fix, 40 * METRES_PER_NM) : fix,
  );
  expect(getFigures(foldPoints(points)).distanceNm).closeTo(2, 0.03);
});

test('179.99°E to 179.99°W at 16.8°S is 1.15 nm', () => {
  const fix = { lat: -16.8, sogKn: null, cogDeg: null, accuracyM: 5 };
  const { trip } = recordTrip([
    { ...fix, t: getTimeAt(0), lon: 179.99 },
    { ...fix, t: getTimeAt(12), lon: -179.99 },
  ]);
  expect(trip.distanceNm).closeTo(1.15, 0.005);
});

test.each([
  ['crossing', 179.99, createMovingLeg(20, 6), 2],
  ['anchoring on', 180, createSwingingLeg(60), 0],
])('%s the antimeridian gives the true distance', (_, lon, leg, distanceNm) => {
  forEachSeed((seed) => {
    const fixes = simulateFixes([leg], { seed, origin: { lat: -16.8, lon } });
    expect(recordTrip(fixes).trip.distanceNm).closeTo(distanceNm, 0.02);
  });
});

describe('top speed', () => {
  test.each([1, 2, 3, 12])('%i consecutive reports of 45 kn at 6 kn do not count', (count) => {
    forEachSeed((seed) => {
      const fixes = simulateFixes([createMovingLeg(20, 6)], { seed }).map((fix, index) =>
        index >= 100 && index < 100 + count ? { ...fix, sogKn: 45 } : fix,
      );
      expect(recordTrip(fixes).trip.maxSogKn).closeTo(6, 0.2);
    });
  });

  test('a fix 25 m ahead, too close for the filter to reject, does not count', () => {
    forEachSeed((seed) => {
      const fixes = simulateFixes([createMovingLeg(20, 6)], { seed, speeds: 'missing' });
      const { trip } = recordTrip(fixes.with(100, displaceFix(fixes[100], 25, 90)));
      expect(trip.maxSogKn).closeTo(6, 0.75);
    });
  });

  test.each(Object.keys(SPEED_MODES))('a burst of one minute counts with speeds %s', (speeds) => {
    forEachSeed((seed) => {
      const legs = [createMovingLeg(5, 6), createMovingLeg(1, 14), createMovingLeg(5, 6)];
      expect(recordTrip(simulateFixes(legs, { seed, speeds })).trip.maxSogKn).closeTo(14, 1);
    });
  });
});

test('the fold resumes from JSON at any point with the same result', () => {
  const legs = [
    createMovingLeg(3, 6),
    createSwingingLeg(10),
    createSilentLeg(5, 2),
    createMovingLeg(5, 1),
  ];
  const { points } = recordTrip(simulateFixes(legs));
  const expected = foldPoints(points);
  for (let index = 0; index <= points.length; index++) {
    const saved = JSON.parse(JSON.stringify(foldPoints(points.slice(0, index))));
    expect(foldPoints(points.slice(index), saved)).toEqual(expected);
  }
});

test('a reported speed above 80 kn after a stop does not shorten the moving time', () => {
  const [stillPoint] = simulateFixes([createStillLeg(0)]).map((fix) => ({ ...fix, sogKn: 0.3 }));
  const movedPoint = { ...displaceFix(stillPoint, 20), t: stillPoint.t + 5000, sogKn: 900 };
  expect(getFigures(foldPoints([stillPoint, movedPoint])).movingMs).toBe(5000);
});
