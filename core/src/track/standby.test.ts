import { describe, expect, test } from 'vitest';
import {
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  createSwingingLeg,
  displaceFix,
  getTimeAt,
  RECEIVERS,
  simulateFixes,
  STARTED_AT,
} from '../../test/voyages';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { recordDelivery } from './backlog';
import { createOuting, extendOuting } from './outing';
import { createRecorderState } from './recorder';
import { createStandbyState, stepStandby } from './standby';

const ONE_MILE = createMovingLeg(10, 6);

/** Records `fixes` as one batch, which must finish the trip. */
function createStandby(fixes, autoStopMinutes = 15) {
  const receivedAt = fixes.at(-1).t;
  const recording = { state: createRecorderState(STARTED_AT), backlog: [] };
  const result = recordDelivery(recording, { fixes, receivedAt }, { autoStopMinutes });
  const points = result.effects.flatMap((effect) => effect.point ?? []);
  const outing = extendOuting(createOuting(STARTED_AT), points);
  return createStandbyState({ ...result, outing }, result.effects.at(-1), receivedAt);
}

const stepTime = (state, now) => stepStandby(state, { fixes: [], receivedAt: now });

function runStandby(fixes, autoStopMinutes?) {
  return stepTime(createStandby(fixes, autoStopMinutes), fixes.at(-1).t);
}

describe('the start of a standby', () => {
  test('it lasts 6 h from the Auto-Stop', () => {
    const { expiresAt } = createStandby(simulateFixes([ONE_MILE, createStillLeg(60)]));

    expect((expiresAt - getTimeAt(25)) / HOUR_MS).toBeCloseTo(6, 1);
  });

  test.each([
    { distanceNm: 0.2, expected: false },
    { distanceNm: 0.3, expected: true },
  ])('back to $distanceNm nm from the start, standby is $expected', ({ distanceNm, expected }) => {
    const returnLeg = createMovingLeg(10 * (1 - distanceNm), 6, 270);

    const standby = createStandby(simulateFixes([ONE_MILE, returnLeg, createStillLeg(20)]));

    expect(standby !== null).toBe(expected);
  });

  test('a boat that has not yet left its start gets one', () => {
    expect(createStandby(simulateFixes([createStillLeg(20)]))).not.toBeNull();
  });
});

describe.each(RECEIVERS)('with speeds $speeds every $intervalMs ms', (receiver) => {
  test.each([1.5, 6, 25])('a leg at %d kn starts where the movement began', (speedKn) => {
    const legs = [ONE_MILE, createStillLeg(60), createMovingLeg(10, speedKn)];
    for (const seed of [1, 2, 3]) {
      const { state } = runStandby(simulateFixes(legs, { ...receiver, seed }));

      expect(Math.abs(state.startedAt - getTimeAt(70))).toBeLessThanOrEqual(MINUTE_MS);
    }
  });

  test('swinging at anchor is no departure', () => {
    const fixes = simulateFixes([ONE_MILE, createSwingingLeg(180)], receiver);

    expect(runStandby(fixes).type).toBe('waiting');
  });
});

describe('a departure', () => {
  test('one misplaced fix is none', () => {
    const fixes = simulateFixes([ONE_MILE, createStillLeg(60)]).map((fix) =>
      fix.t === getTimeAt(40) ? displaceFix(fix, 195) : fix,
    );

    expect(runStandby(fixes).type).toBe('waiting');
  });

  test('moving 120 m into a lock is none', () => {
    const legs = [ONE_MILE, createStillLeg(20), createMovingLeg(2, 2), createStillLeg(20)];

    expect(runStandby(simulateFixes(legs)).type).toBe('waiting');
  });

  test('one made without GPS starts at the last fix at rest', () => {
    const legs = [ONE_MILE, createStillLeg(30), createSilentLeg(10, 6), ONE_MILE];

    const { state } = runStandby(simulateFixes(legs));

    expect(Math.abs(state.startedAt - getTimeAt(40))).toBeLessThanOrEqual(5 * SECOND_MS);
  });

  test.each([15, null])('with Auto-Stop %s, it holds every fix after a 10 h gap', (minutes) => {
    const fixes = simulateFixes([ONE_MILE, createSilentLeg(600, 3), ONE_MILE]);
    const expectedTimes = fixes.map(({ t }) => t).filter((t) => t > getTimeAt(20));

    expect(runStandby(fixes, minutes).backlog.map(({ t }) => t)).toEqual(expectedTimes);
  });

  test('it does not reach back across a 3 h gap in the standby', () => {
    const legs = [ONE_MILE, createStillLeg(30), createSilentLeg(200, 3), ONE_MILE];

    expect(runStandby(simulateFixes(legs)).state.startedAt).toBeGreaterThanOrEqual(getTimeAt(240));
  });
});

describe('the expiry', () => {
  test.each([
    { stillMinutes: 370, expected: 'departure' },
    { stillMinutes: 380, expected: 'expired' },
  ])('moving on after $stillMinutes min gives $expected', ({ stillMinutes, expected }) => {
    const fixes = simulateFixes([ONE_MILE, createStillLeg(stillMinutes), ONE_MILE]);

    expect(runStandby(fixes).type).toBe(expected);
  });

  test('without fixes, it waits a minute for a late batch', () => {
    const standby = createStandby(simulateFixes([ONE_MILE, createStillLeg(20)]));

    const first = stepTime(standby, getTimeAt(500));
    const second = stepTime(first.state, getTimeAt(501));

    expect([first.type, second.type]).toEqual(['waiting', 'expired']);
  });
});
