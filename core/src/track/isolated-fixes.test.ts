import { describe, expect, test } from 'vitest';
import { createFixEvents, runRecorder } from '../../test/recorder-events';
import {
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  displaceFix,
  getTimeAt,
  recordTrip,
  simulateFixes,
  SPEED_MODES,
} from '../../test/voyages';
import { METRES_PER_NM } from '../geo/coordinates';
import { MINUTE_MS } from '../time/durations';
import { quantiseFix } from './chunk-codec';
import { getRecorderReadout } from './recorder';

describe.each(Object.keys(SPEED_MODES))('with speeds %s', (speeds) => {
  const simulatePassage = (startMinutes) =>
    simulateFixes([createMovingLeg(20, 6)], { speeds, startedAt: getTimeAt(startMinutes) });
  const getDistanceNm = (fixes) => recordTrip(fixes).trip.distanceNm;

  describe('first fixes before a gap', () => {
    test.each([
      [1, 3, 2.5],
      [4, 3, 3],
      [1, 36, 40],
      [4, 36, 40],
    ])('%i cached %i nm away are dropped after %d min of silence', (count, distanceNm, minutes) => {
      const cachedFixes = simulateFixes([createStillLeg(1)], { speeds })
        .slice(0, count)
        .map((fix) => displaceFix(fix, distanceNm * METRES_PER_NM));
      const fixes = simulatePassage(minutes);
      const { trip, points } = recordTrip([...cachedFixes, ...fixes]);
      expect(points).toEqual(fixes.map(quantiseFix));
      expect(trip.distanceNm).closeTo(2, 0.02);
    });

    test('one cached 0.2 nm from the berth adds no distance', () => {
      const [first, ...rest] = simulateFixes(
        [createStillLeg(0), createSilentLeg(3, 0), createStillLeg(5)],
        { speeds },
      );
      expect(getDistanceNm([displaceFix(first, 0.2 * METRES_PER_NM), ...rest])).toBe(0);
    });

    test('a true one starts the trip', () => {
      const legs = [createStillLeg(0), createSilentLeg(20, 6), createMovingLeg(20, 6)];
      expect(getDistanceNm(simulateFixes(legs, { speeds }))).closeTo(4, 0.03);
    });

    test('a minute at the berth starts a trip whose next fixes are at anchor', () => {
      const legs = [createStillLeg(1), createSilentLeg(30, 20), createStillLeg(5)];
      expect(getDistanceNm(simulateFixes(legs, { speeds }))).closeTo(10, 0.03);
    });
  });

  describe('a lone fix after a gap', () => {
    const fixes = simulatePassage(0);
    const createLoneFix = (distanceNm) => ({
      ...displaceFix(fixes.at(-1), distanceNm * METRES_PER_NM, 90),
      t: getTimeAt(50),
    });

    test('22 nm away is dropped at Stop', () => {
      expect(recordTrip([...fixes, createLoneFix(22)]).points).toEqual(fixes.map(quantiseFix));
    });

    test('22 nm away is dropped when another gap follows', () => {
      const laterFixes = simulatePassage(80);
      expect(recordTrip([...fixes, createLoneFix(22), ...laterFixes])).toEqual(
        recordTrip([...fixes, ...laterFixes]),
      );
    });

    test('22 nm away adds nothing to the readout', () => {
      const { state } = runRecorder(createFixEvents([...fixes, createLoneFix(22)]));
      expect(getRecorderReadout(state, getTimeAt(50)).distanceNm).closeTo(2, 0.02);
    });

    test('3 nm away counts', () => {
      expect(getDistanceNm([...fixes, createLoneFix(3)])).closeTo(5, 0.03);
    });
  });

  test('fixes 10 min apart all count when the boat accelerates from 3 to 30 kn', () => {
    const legs = [createMovingLeg(20, 3), createMovingLeg(30, 30)];
    expect(getDistanceNm(simulateFixes(legs, { speeds, intervalMs: 10 * MINUTE_MS }))).closeTo(
      16,
      0.03,
    );
  });

  test('a trip of two fixes 12 min apart counts', () => {
    const fixes = simulateFixes([createMovingLeg(12, 6)], { speeds, intervalMs: 12 * MINUTE_MS });
    expect(getDistanceNm(fixes)).closeTo(1.2, 0.02);
  });
});
