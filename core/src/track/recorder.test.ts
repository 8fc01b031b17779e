import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { forEachSeed } from '../../test/seeds';
import { createFixEvents, runRecorder } from '../../test/recorder-events';
import {
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  createSwingingLeg,
  displaceFix,
  getTimeAt,
  ORIGIN,
  simulateFixes,
  SPEED_MODES,
  STARTED_AT,
} from '../../test/voyages';
import { METRES_PER_NM } from '../geo/coordinates';
import { SECOND_MS } from '../time/durations';
import { decodeChunk, encodeChunk } from './chunk-codec';
import { createRecorderState, getRecorderReadout, recordFixBatch, stepRecorder } from './recorder';

const SETTINGS = { autoStopMinutes: 15 };

function getReadout(fixes, now = fixes.at(-1).t) {
  return getRecorderReadout(runRecorder(createFixEvents(fixes)).state, now);
}

describe('the result does not depend on delivery', () => {
  const legs = [
    createMovingLeg(5, 6),
    createSilentLeg(20, 6),
    createMovingLeg(5, 2),
    createSwingingLeg(20),
  ];
  const simulateVoyage = (seed) => simulateFixes(legs, { seed, intervalMs: 2 * SECOND_MS });
  const recordSingly = (fixes) => runRecorder(createFixEvents(fixes), 15).effects;
  const recordBatch = (fixes) =>
    recordFixBatch(createRecorderState(STARTED_AT), fixes, SETTINGS).effects;

  test('in one batch', () => {
    forEachSeed((seed) => {
      const fixes = simulateVoyage(seed);
      expect(recordBatch(fixes)).toEqual(recordSingly(fixes));
    });
  });

  test('in one unordered batch', () => {
    forEachSeed((seed) => {
      const fixes = simulateVoyage(seed);
      const [shuffled] = fc.sample(fc.shuffledSubarray(fixes, { minLength: fixes.length }), {
        seed,
        numRuns: 1,
      });
      expect(recordBatch(shuffled)).toEqual(recordSingly(fixes));
    });
  });

  test('with repeats of current and earlier fixes', () => {
    forEachSeed((seed) => {
      const fixes = simulateVoyage(seed);
      const repeated = fixes.flatMap((fix, index) => [fix, fix, fixes[Math.max(0, index - seed)]]);
      expect(recordSingly(repeated)).toEqual(recordSingly(fixes));
    });
  });

  test('after fixes that predate Start', () => {
    const fixes = simulateVoyage(1);
    const earlierFixes = simulateFixes([createMovingLeg(9, 30)], { startedAt: getTimeAt(-10) });
    expect(recordSingly([...earlierFixes, ...fixes])).toEqual(recordSingly(fixes));
  });

  test.each([0, 10, 120])('%i min late with ticks in between', (delayMinutes) => {
    const fixes = simulateVoyage(1);
    const events = fixes.flatMap((fix) => [
      { type: 'tick', now: fix.t + delayMinutes * 60 * SECOND_MS },
      { type: 'fix', fix },
    ]);
    expect(runRecorder(events, 15).effects).toEqual(recordSingly(fixes));
  });

  test('with the state restored from JSON before every fix', () => {
    const fixes = simulateVoyage(1);
    const effects = [];
    let savedState = JSON.stringify(createRecorderState(STARTED_AT));
    for (const event of createFixEvents(fixes)) {
      const result = stepRecorder(JSON.parse(savedState), event, SETTINGS);
      savedState = JSON.stringify(result.state);
      effects.push(...result.effects);
    }
    expect(effects).toEqual(recordSingly(fixes));
  });
});

describe('state', () => {
  test('is the same object after a fix that is too frequent, so that it need not be saved', () => {
    const [first, second] = createFixEvents(
      simulateFixes([createStillLeg(1)], { intervalMs: 1000 }),
    );
    const { state } = runRecorder([first]);
    expect(stepRecorder(state, second, SETTINGS).state).toBe(state);
  });

  const moveAwayAfterStart = (fix) =>
    fix.t > getTimeAt(1.9) ? displaceFix(fix, 400 * METRES_PER_NM) : fix;

  test.each([
    ['a 72 h passage', () => simulateFixes([createMovingLeg(72 * 60, 6)])],
    [
      'a relocation at 10 Hz',
      () => simulateFixes([createStillLeg(10)], { intervalMs: 100 }).map(moveAwayAfterStart),
    ],
  ])('stays under 6 KB during %s', (_, getFixes) => {
    let state = createRecorderState(STARTED_AT);
    let maxLength = 0;
    for (const event of createFixEvents(getFixes())) {
      state = stepRecorder(state, event, SETTINGS).state;
      maxLength = Math.max(maxLength, JSON.stringify(state).length);
    }
    expect(maxLength).toBeLessThan(6000);
  });
});

describe('with erratic fixes', () => {
  const changeArbitrary = fc.record({
    intervalMs: fc.constantFrom(-200_000, -1000, 0, 0.4, 1000, 5000, 5000, 5000, 60_000, 130_000),
    distanceM: fc.constantFrom(0, 0, 3, 15, 15, 60, 150, 5000),
    bearingDeg: fc.constantFrom(0, 90, 180),
    sogKn: fc.constantFrom(null, NaN, -1, 0, 0.3, 6, 900),
    accuracyM: fc.constantFrom(null, NaN, 5, 5, 50, 80),
  });
  const eventsArbitrary = fc
    .array(changeArbitrary, { maxLength: 80, size: 'max' })
    .map((changes) => {
      const fixes = [{ ...ORIGIN, t: STARTED_AT, sogKn: null, cogDeg: null, accuracyM: 5 }];
      for (const { intervalMs, distanceM, bearingDeg, ...reported } of changes) {
        const previous = fixes.at(-1);
        fixes.push({
          ...displaceFix(previous, distanceM, bearingDeg),
          ...reported,
          t: previous.t + intervalMs,
        });
      }
      return [
        ...createFixEvents(fixes),
        { type: 'stop', now: Math.max(...fixes.map((fix) => fix.t)) },
      ];
    });
  const assertForAnyEvents = (check) =>
    fc.assert(fc.property(eventsArbitrary, check), { seed: 1, numRuns: 500 });

  test('the stored points always form a valid chunk', () => {
    assertForAnyEvents((events) => {
      const { points } = runRecorder(events);
      expect(decodeChunk(encodeChunk(points))).toEqual(points);
    });
  });

  test('no speed in the figures exceeds 80 kn', () => {
    assertForAnyEvents((events) => {
      expect(
        getRecorderReadout(runRecorder(events).state, STARTED_AT).maxSogKn,
      ).toBeLessThanOrEqual(80);
    });
  });

  test('a step never modifies the state it is given', () => {
    assertForAnyEvents((events) => {
      let state = createRecorderState(STARTED_AT);
      for (const event of events) {
        const snapshot = JSON.stringify(state);
        const result = stepRecorder(state, event, SETTINGS);
        expect(JSON.stringify(state)).toBe(snapshot);
        state = result.state;
      }
    });
  });
});

describe('readout', () => {
  test('is acquiring until a fix passes the filter', () => {
    const fixes = simulateFixes([createStillLeg(5)]).map((fix) => ({ ...fix, accuracyM: 1500 }));
    expect(getReadout(fixes)).toMatchObject({ status: 'acquiring', lastFix: null, sogKn: null });
  });

  test('shows the first fix at once', () => {
    const fix = { ...ORIGIN, t: STARTED_AT, sogKn: 6, cogDeg: 90, accuracyM: 5 };
    expect(getReadout([fix])).toMatchObject({
      status: 'recording',
      lastFix: fix,
      sogKn: 6,
      cogDeg: 90,
    });
  });

  test('is paused, without a speed, after more than 2 min without fixes', () => {
    const fixes = simulateFixes([createMovingLeg(10, 6)]);
    expect(getReadout(fixes, getTimeAt(12)).status).toBe('recording');
    expect(getReadout(fixes, getTimeAt(12) + 1)).toMatchObject({
      status: 'paused',
      sogKn: null,
      cogDeg: null,
    });
  });

  test('resumes with the first fix after a gap, and includes the gap', () => {
    const fixes = simulateFixes([
      createMovingLeg(10, 6),
      createSilentLeg(20, 6),
      createMovingLeg(0.1, 6),
    ]);
    const readout = getReadout(fixes);
    expect(readout.status).toBe('recording');
    expect(readout.distanceNm).closeTo(3, 0.02);
  });

  test('shows 0 kn as soon as the receiver reports a stop', () => {
    const fixes = simulateFixes([createMovingLeg(10, 6), createStillLeg(0.1)]);
    expect(getReadout(fixes).sogKn).toBe(0);
  });

  describe.each(Object.keys(SPEED_MODES))('with speeds %s', (speeds) => {
    test('shows 2.0 nm, about 6 kn and the course after 20 min at 6 kn', () => {
      forEachSeed((seed) => {
        const readout = getReadout(simulateFixes([createMovingLeg(20, 6)], { seed, speeds }));
        expect(readout.distanceNm).closeTo(2, 0.02);
        expect(readout.sogKn).closeTo(6, 0.75);
        expect(readout.cogDeg).closeTo(90, 15);
      });
    });

    test('shows 0 kn and since when at a berth', () => {
      forEachSeed((seed) => {
        const readout = getReadout(
          simulateFixes([createMovingLeg(10, 6), createStillLeg(10)], { seed, speeds }),
        );
        expect(readout).toMatchObject({ status: 'recording', sogKn: 0, cogDeg: null });
        expect(readout.stillSince).closeTo(getTimeAt(10), 10 * SECOND_MS);
      });
    });
  });
});
