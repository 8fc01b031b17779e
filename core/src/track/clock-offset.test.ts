import { describe, expect, test } from 'vitest';
import {
  createMovingLeg,
  createStillLeg,
  getTimeAt,
  simulateFixes,
  STARTED_AT,
} from '../../test/voyages';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { recordDelivery } from './backlog';
import { createRecorderState, getRecorderReadout, stepRecorder } from './recorder';

const SETTINGS = { autoStopMinutes: 15 };
const FIXES = simulateFixes([createMovingLeg(20, 6)]);
const EARLIER_FIXES = simulateFixes([createStillLeg(5)], { startedAt: getTimeAt(-10) });

function createPromptDeliveries(fixes) {
  return fixes.map((fix) => ({ fixes: [fix], receivedAt: fix.t }));
}

/** Records until the last delivery, with the phone's clock `aheadMinutes` ahead of the fixes. */
function recordDeliveries(deliveries, aheadMinutes = 0) {
  let state = createRecorderState(STARTED_AT);
  const effects = [];
  for (const { fixes, receivedAt } of deliveries) {
    const receiverFixes = fixes.map((fix) => ({ ...fix, t: fix.t - aheadMinutes * MINUTE_MS }));
    const delivery = { fixes: receiverFixes, receivedAt };
    const result = recordDelivery({ state, backlog: [] }, delivery, SETTINGS);
    state = JSON.parse(JSON.stringify(result.state));
    effects.push(...result.effects);
  }
  const now = deliveries.at(-1).receivedAt;
  effects.push(...stepRecorder(state, { type: 'stop', now }, SETTINGS).effects);
  return { effects, readout: getRecorderReadout(state, now) };
}

const DELIVERIES = createPromptDeliveries(FIXES);
const EXPECTED = recordDeliveries(DELIVERIES);

test('a delivery delay of 3 s changes no fix time', () => {
  const deliveries = FIXES.map((fix) => ({ fixes: [fix], receivedAt: fix.t + 3 * SECOND_MS }));
  const pointEffects = recordDeliveries(deliveries).effects.slice(0, -1);
  expect(pointEffects.map(({ point }) => point.t)).toEqual(FIXES.map((fix) => fix.t));
});

describe.each([0, 0.5, 3, 60, 1440, -3, -60, -1440])('with the clock %d min ahead', (minutes) => {
  test('20 min at 6 kn is 2.0 nm from Start to Stop', () => {
    const { effects, readout } = recordDeliveries(DELIVERIES, minutes);
    expect(readout).toMatchObject({ status: 'recording', distanceNm: expect.closeTo(2, 1) });
    expect(effects.at(-1)).toMatchObject({ startedAt: STARTED_AT, endedAt: getTimeAt(20) });
  });

  test('a cached first fix is dropped', () => {
    const cached = { fixes: [EARLIER_FIXES[0]], receivedAt: STARTED_AT };
    expect(recordDeliveries([cached, ...DELIVERIES], minutes)).toEqual(EXPECTED);
  });

  test('a batch from before Start is dropped', () => {
    const cached = { fixes: EARLIER_FIXES, receivedAt: STARTED_AT };
    expect(recordDeliveries([cached, ...DELIVERIES], minutes)).toEqual(EXPECTED);
  });

  test('one batch after the first 10 s gives the same trip', () => {
    const batch = { fixes: FIXES.slice(3), receivedAt: getTimeAt(20) };
    expect(recordDeliveries([...DELIVERIES.slice(0, 3), batch], minutes)).toEqual(EXPECTED);
  });

  test('a backlog of 10 min gives the same trip', () => {
    const deliveries = DELIVERIES.map(({ fixes, receivedAt }) => ({
      fixes,
      receivedAt: receivedAt > getTimeAt(5) ? Math.max(receivedAt, getTimeAt(15)) : receivedAt,
    }));
    expect(recordDeliveries(deliveries, minutes)).toEqual(EXPECTED);
  });

  test('one fix dated 2 h ahead is dropped', () => {
    const { t } = FIXES[20];
    const corrupt = { fixes: [{ ...FIXES[20], t: t + 2 * HOUR_MS }], receivedAt: t };
    expect(recordDeliveries(DELIVERIES.toSpliced(21, 0, corrupt), minutes)).toEqual(EXPECTED);
  });

  test('a trip whose first fix takes 5 min is not paused', () => {
    const { readout } = recordDeliveries(DELIVERIES.slice(60), minutes);
    expect(readout).toMatchObject({ status: 'recording', distanceNm: expect.closeTo(1.5, 1) });
  });
});

describe('a trip delivered in one batch', () => {
  test.each([0, 60, 1440, -3, -60, -1440])('is the same with the clock %i min ahead', (minutes) => {
    const batch = { fixes: FIXES, receivedAt: getTimeAt(20) };
    expect(recordDeliveries([batch], minutes)).toEqual(EXPECTED);
  });

  test('keeps its fix times when it is 3 min late and has fixes from before Start', () => {
    const batch = { fixes: [...EARLIER_FIXES, ...FIXES], receivedAt: getTimeAt(23) };
    expect(recordDeliveries([batch]).effects.slice(0, -1)).toEqual(EXPECTED.effects.slice(0, -1));
  });

  test('is the same with one more fix dated 2 h ahead', () => {
    const corruptFix = { ...FIXES[20], t: FIXES[20].t + 2 * HOUR_MS };
    const batch = { fixes: [...FIXES, corruptFix], receivedAt: getTimeAt(20) };
    expect(recordDeliveries([batch]).effects).toEqual(EXPECTED.effects);
  });
});

test('a cached fix is never recorded, however long it is repeated', () => {
  const deliveries = DELIVERIES.map(({ receivedAt }) => ({
    fixes: [EARLIER_FIXES[0]],
    receivedAt,
  }));
  expect(recordDeliveries(deliveries).readout.status).toBe('acquiring');
});

test.each([HOUR_MS, -HOUR_MS])('a change of %i ms in fix time gives the same trip', (changeMs) => {
  const deliveries = FIXES.map((fix) => ({
    fixes: [fix.t > getTimeAt(5) ? { ...fix, t: fix.t + changeMs } : fix],
    receivedAt: fix.t,
  }));
  expect(recordDeliveries(deliveries)).toEqual(EXPECTED);
});

test('setting the clock back during the trip gives the same trip', () => {
  const deliveries = DELIVERIES.map(({ fixes, receivedAt }) => ({
    fixes,
    receivedAt: receivedAt > getTimeAt(5) ? receivedAt - HOUR_MS : receivedAt,
  }));
  expect(recordDeliveries(deliveries)).toEqual(EXPECTED);
});
