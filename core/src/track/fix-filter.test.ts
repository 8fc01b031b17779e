import { describe, expect, test } from 'vitest';
import { forEachSeed } from '../../test/seeds';
import {
  createCirclingLeg,
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  displaceFix,
  getCoordinates,
  getTimeAt,
  repeatLegs,
  simulateFixes,
  SPEED_MODES,
  STARTED_AT,
} from '../../test/voyages';
import { METRES_PER_NM } from '../geo/coordinates';
import { DAY_MS } from '../time/durations';
import { quantiseFix } from './chunk-codec';
import { createFilterState, filterFix, flushFilter } from './fix-filter';

const STRAIGHT_LEGS = [createMovingLeg(10, 6)];
const LEGS_WITH_GAP = [createMovingLeg(5, 6), createSilentLeg(20, 6), createMovingLeg(5, 6)];
const INDEX_AFTER_GAP = 61;

function runFilter(fixes, stoppedAt = fixes.at(-1).t) {
  const results = [];
  let state = createFilterState(STARTED_AT);
  for (const fix of fixes) {
    results.push(filterFix(state, fix));
    state = results.at(-1).state;
  }
  results.push(flushFilter(state, stoppedAt));
  return {
    accepted: results.flatMap((result) => result.accepted),
    reasons: results.flatMap((result) => result.rejected).map(({ reason }) => reason),
  };
}

/** Corrupts `count` fixes from `index` on, and expects the filter to accept exactly the others. */
function expectOnlyCorruptedRejected(fixes, index, count, corruptFix) {
  const corrupted = fixes.toSpliced(
    index,
    count,
    ...fixes.slice(index, index + count).map(corruptFix),
  );
  const { accepted } = runFilter(corrupted, fixes.at(-1).t);
  expect(accepted).toEqual(fixes.toSpliced(index, count).map(quantiseFix));
}

describe('rejection reasons', () => {
  const fixes = simulateFixes(STRAIGHT_LEGS);

  test.each([
    ['outOfRange', { ...fixes[20], lat: 91 }],
    ['outOfRange', { ...fixes[20], lon: NaN }],
    ['outOfRange', { ...fixes[20], t: Infinity }],
    ['zeroCoordinates', { ...fixes[20], lat: 0, lon: 0 }],
    ['inaccurate', { ...fixes[20], accuracyM: 50.1 }],
    ['beforeStart', { ...fixes[20], t: STARTED_AT - 1 }],
    ['outOfOrder', fixes[19]],
    ['outOfOrder', fixes[3]],
    ['tooFrequent', { ...fixes[19], t: fixes[19].t + 1000 }],
    ['futureTime', { ...fixes[20], t: fixes[20].t + DAY_MS }],
    ['jump', displaceFix(fixes[20], 250)],
    ['outlier', displaceFix(fixes[20], 150)],
  ])('case %#: a bad fix is rejected as %s', (reason, fix) => {
    expect(runFilter(fixes.with(20, fix)).reasons).toEqual([reason]);
  });

  test('a first fix 40 nm away is rejected as stale', () => {
    const staleFix = displaceFix(fixes[0], 40 * METRES_PER_NM);
    expect(runFilter(fixes.with(0, staleFix)).reasons).toEqual(['stale']);
  });

  test.each([50, 0, -1, null])('an accuracy of %s is accepted', (accuracyM) => {
    expect(runFilter(fixes.with(20, { ...fixes[20], accuracyM })).reasons).toEqual([]);
  });
});

describe.each(Object.keys(SPEED_MODES))('with speeds %s', (speeds) => {
  test.each([
    [1, 40],
    [2, 40],
    [5, 40],
    [20, 40],
    [1, 0.1],
    [5, 0.1],
  ])('%i cached first fixes %d nm away are rejected', (count, distanceNm) => {
    forEachSeed((seed) => {
      const fixes = simulateFixes(STRAIGHT_LEGS, { seed, speeds });
      const cached = getCoordinates(displaceFix(fixes[0], distanceNm * METRES_PER_NM));
      expectOnlyCorruptedRejected(fixes, 0, count, (fix) => ({ ...fix, ...cached, accuracyM: 10 }));
    });
  });

  test('a cached first fix is rejected although the first real fix comes 5 min later', () => {
    const fixes = simulateFixes([createStillLeg(0), createSilentLeg(5, 0), ...STRAIGHT_LEGS], {
      speeds,
    });
    expectOnlyCorruptedRejected(fixes, 0, 1, (fix) => displaceFix(fix, 40 * METRES_PER_NM));
  });

  test.each([150, 5 * METRES_PER_NM])('a fix %i m abeam is rejected at any index', (distanceM) => {
    const fixCount = simulateFixes(LEGS_WITH_GAP).length;
    for (let index = 0; index < fixCount; index++) {
      const fixes = simulateFixes(LEGS_WITH_GAP, { seed: index, speeds });
      expectOnlyCorruptedRejected(fixes, index, 1, (fix) => displaceFix(fix, distanceM));
    }
  });

  test.each([10, 30, 60])('a fix 150 m abeam is rejected with a fix every %i s', (intervalS) => {
    forEachSeed((seed) => {
      const fixes = simulateFixes(STRAIGHT_LEGS, { seed, speeds, intervalMs: intervalS * 1000 });
      expectOnlyCorruptedRejected(fixes, 5, 1, (fix) => displaceFix(fix, 150));
    });
  });

  test.each([2, 3, 10])('%i consecutive fixes 150 m abeam are rejected', (count) => {
    forEachSeed((seed) => {
      const fixes = simulateFixes(STRAIGHT_LEGS, { seed, speeds });
      expectOnlyCorruptedRejected(fixes, 30, count, (fix) => displaceFix(fix, 150));
    });
  });

  test('fixes after a gap that repeat the position before it are rejected', () => {
    forEachSeed((seed) => {
      const fixes = simulateFixes(LEGS_WITH_GAP, { seed, speeds });
      const cached = getCoordinates(fixes[INDEX_AFTER_GAP - 1]);
      expectOnlyCorruptedRejected(fixes, INDEX_AFTER_GAP, 3, (fix) => ({ ...fix, ...cached }));
    });
  });

  test('a jump between fixes 10 min apart is rejected', () => {
    const fixes = simulateFixes([createMovingLeg(60, 6)], { speeds, intervalMs: 600_000 });
    expectOnlyCorruptedRejected(fixes, 3, 1, (fix) => displaceFix(fix, 40 * METRES_PER_NM));
  });

  test.each([5, 10])('no fix of a 24 s circle is rejected with a fix every %i s', (intervalS) => {
    forEachSeed((seed) => {
      const legs = [createStillLeg(3), createCirclingLeg(5, 25, 50)];
      const fixes = simulateFixes(legs, { seed, speeds, intervalMs: intervalS * 1000 });
      expect(runFilter(fixes).reasons).toEqual([]);
    });
  });

  describe.each([5, 10, 30, 60])('and a fix every %i s', (intervalS) => {
    test.each([
      ['tacking', repeatLegs([createMovingLeg(1, 7, 45), createMovingLeg(1, 7, 135)], 5)],
      ['a sprint from rest', [createStillLeg(3), createMovingLeg(3, 60), createStillLeg(3)]],
      ['a U-turn at 40 kn', [createMovingLeg(3, 40, 90), createMovingLeg(3, 40, 270)]],
      ['a turn just before Stop', [createMovingLeg(5, 20, 90), createMovingLeg(1, 20, 0)]],
    ])('no fix of %s is rejected', (_, legs) => {
      forEachSeed((seed) => {
        const fixes = simulateFixes(legs, { seed, speeds, intervalMs: intervalS * 1000 });
        expect(runFilter(fixes).reasons).toEqual([]);
      });
    });
  });
});

test.each([0, 20, 120])('a fix at index %i dated a day ahead is rejected', (index) => {
  const fixes = simulateFixes(STRAIGHT_LEGS);
  expectOnlyCorruptedRejected(fixes, index, 1, (fix) => ({ ...fix, t: fix.t + DAY_MS }));
});

test('real fixes are accepted even after a wrong position was confirmed', () => {
  const fixes = simulateFixes(STRAIGHT_LEGS).map((fix) =>
    fix.t < getTimeAt(4) ? displaceFix(fix, 40 * METRES_PER_NM) : fix,
  );
  expect(runFilter(fixes).accepted).toHaveLength(fixes.length);
});
