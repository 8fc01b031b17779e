import { describe, expect, test } from 'vitest';
import { forEachSeed } from '../../test/seeds';
import {
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  createSwingingLeg,
  displaceFix,
  getTimeAt,
  recordTrip,
  simulateFixes,
  SPEED_MODES,
  STARTED_AT,
} from '../../test/voyages';
import { METRES_PER_NM } from '../geo/coordinates';
import { HOUR_MS } from '../time/durations';
import { decodeChunk, encodeChunk } from '../track/chunk-codec';
import { foldPoints, getFigures } from '../track/figures';
import { decodeOutline } from '../track/outline';
import { isTinyTrip } from './build-trip';

describe('buildTrip', () => {
  test.each([null, 15])(
    'folding the decoded range gives exactly the figures, with Auto-Stop %s',
    (autoStopMinutes) => {
      forEachSeed((seed) => {
        const legs = [
          createMovingLeg(10, 6),
          createSilentLeg(5, 6),
          createMovingLeg(10, 1),
          createSwingingLeg(30),
        ];
        const { trip, points } = recordTrip(simulateFixes(legs, { seed }), autoStopMinutes);
        const [{ from, to }] = trip.ranges;
        const decoded = decodeChunk(encodeChunk(points)).filter(({ t }) => t >= from && t <= to);
        expect(trip).toMatchObject(getFigures(foldPoints(decoded)));
      });
    },
  );

  describe.each(Object.keys(SPEED_MODES))('with speeds %s', (speeds) => {
    test('a first fix 40 nm away changes neither distance nor places', () => {
      forEachSeed((seed) => {
        const fixes = simulateFixes([createMovingLeg(20, 6)], { seed, speeds });
        const staleFix = {
          ...displaceFix(fixes[0], 40 * METRES_PER_NM),
          t: STARTED_AT - 1000,
          accuracyM: 10,
        };
        const { trip } = recordTrip([staleFix, ...fixes]);
        expect(trip.distanceNm).closeTo(2, 0.03);
        expect(trip).toMatchObject({ startPlace: '50.77, -1.30', endPlace: '50.77, -1.25' });
      });
    });

    test('fixes at 0°, 0° and 150 m abeam change neither distance nor top speed', () => {
      forEachSeed((seed) => {
        const fixes = simulateFixes([createMovingLeg(20, 6)], { seed, speeds });
        const expected = recordTrip(fixes).trip;
        const { trip } = recordTrip(
          fixes.with(80, { ...fixes[80], lat: 0, lon: 0 }).with(160, displaceFix(fixes[160], 150)),
        );
        expect(trip.distanceNm).closeTo(expected.distanceNm, 0.001);
        expect(trip.maxSogKn).closeTo(expected.maxSogKn, 0.2);
      });
    });
  });

  test('an auto-stopped trip that never moved is a trip of one point', () => {
    const { trip } = recordTrip(simulateFixes([createStillLeg(20)]), 15);
    expect(trip).toMatchObject({
      endReason: 'autostop',
      endedAt: STARTED_AT,
      distanceNm: 0,
      avgSogKn: 0,
    });
    expect(decodeOutline(trip.outline)[0].coordinates).toHaveLength(1);
  });

  test('a recording without an accepted fix gives no trip', () => {
    const fixes = simulateFixes([createMovingLeg(20, 6)]).map((fix) => ({
      ...fix,
      accuracyM: 2000,
    }));
    expect(recordTrip(fixes).trip).toBeNull();
  });

  test('fractional timestamps give the integer times that the wire requires', () => {
    const fixes = simulateFixes([createStillLeg(1), createMovingLeg(5, 6)], {
      startedAt: STARTED_AT + 0.4,
      intervalMs: 1000.3,
    });
    const { trip } = recordTrip(fixes);
    for (const value of [trip.startedAt, trip.endedAt, trip.movingMs])
      expect(value).toSatisfy(Number.isInteger);
  });

  test('a trip across the end of British Summer Time lasts its true 2 h', () => {
    const startedAt = Date.UTC(2026, 9, 25, 0, 30);
    const { trip } = recordTrip(simulateFixes([createMovingLeg(120, 6)], { startedAt }));
    expect(trip).toMatchObject({
      startedAt,
      endedAt: startedAt + 2 * HOUR_MS,
      timezone: 'Europe/London',
    });
  });
});

test.each([
  [0.099, 60, true],
  [1, 1.99, true],
  [0.1, 2, false],
])('isTinyTrip for %d nm in %d min is %s', (distanceNm, minutes, expected) => {
  expect(isTinyTrip({ distanceNm, startedAt: STARTED_AT, endedAt: getTimeAt(minutes) })).toBe(
    expected,
  );
});
