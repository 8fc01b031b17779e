import { describe, expect, test } from 'vitest';
import { forEachSeed } from '../../test/seeds';
import { createFixEvents, runRecorder } from '../../test/recorder-events';
import {
  createCirclingLeg,
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  createSwingingLeg,
  getTimeAt,
  RECEIVERS,
  recordTrip,
  simulateFixes,
  STARTED_AT,
} from '../../test/voyages';
import { MINUTE_MS, SECOND_MS } from '../time/durations';

describe.each(RECEIVERS)('Auto-Stop with speeds $speeds every $intervalMs ms', (receiver) => {
  const getFinish = (legs, seed, autoStopMinutes) =>
    recordTrip(simulateFixes(legs, { ...receiver, seed }), autoStopMinutes).finish;

  test('exactly 5 min at 0 kn ends the trip when the stillness began', () => {
    forEachSeed((seed) => {
      const finish = getFinish([createMovingLeg(10, 6), createStillLeg(5)], seed, 5);
      expect(finish).toMatchObject({ endReason: 'autostop', cause: 'stillness' });
      expect(finish.endedAt).closeTo(getTimeAt(10), 10 * SECOND_MS);
    });
  });

  test('swinging at anchor ends the trip when the boat anchored', () => {
    forEachSeed((seed) => {
      const finish = getFinish([createMovingLeg(10, 6), createSwingingLeg(16, 20, seed)], seed, 15);
      expect(finish.cause).toBe('stillness');
      expect(finish.endedAt).closeTo(getTimeAt(10), 10 * SECOND_MS);
    });
  });

  test('stillness on both sides of a silence adds up', () => {
    forEachSeed((seed) => {
      const legs = [
        createMovingLeg(10, 6),
        createStillLeg(10),
        createSilentLeg(20, 0),
        createStillLeg(7),
      ];
      const finish = getFinish(legs, seed, 15);
      expect(finish.cause).toBe('stillness');
      expect(finish.endedAt).closeTo(getTimeAt(10), 10 * SECOND_MS);
    });
  });

  test('stillness that began during a silence is dated from the first fix after it', () => {
    forEachSeed((seed) => {
      const finish = getFinish(
        [createMovingLeg(10, 6), createSilentLeg(20, 0), createStillLeg(7)],
        seed,
        5,
      );
      expect(finish).toMatchObject({
        cause: 'stillness',
        endedAt: getTimeAt(30) + receiver.intervalMs,
      });
    });
  });

  test.each([
    ['20 min at 6 kn', [createMovingLeg(20, 6)]],
    ['an hour of drifting at 0.6 kn', [createMovingLeg(60, 0.6)]],
    ['a stop of 4.5 min', [createMovingLeg(5, 6), createStillLeg(4.5), createMovingLeg(5, 6)]],
    ['a silence under way', [createMovingLeg(5, 6), createSilentLeg(20, 6), createMovingLeg(5, 6)]],
    [
      'a silence within a short stop',
      [createMovingLeg(5, 6), createStillLeg(2), createSilentLeg(60, 0), createStillLeg(2)],
    ],
    [
      'a silent move between two short stops',
      [createStillLeg(4), createSilentLeg(60, 0.3), createStillLeg(4)],
    ],
  ])('%s does not end the trip', (_, legs) => {
    forEachSeed((seed) => {
      expect(getFinish(legs, seed, 5).endReason).toBe('manual');
    });
  });
});

describe('Auto-Stop', () => {
  // Without speeds, fixes 30 s or more apart cannot show a circle that takes 37 s.
  const circlingReceivers = RECEIVERS.filter(
    ({ speeds, intervalMs }) => speeds === 'reported' || intervalMs <= 10_000,
  );

  test.each(circlingReceivers)(
    'ignores a circling jet ski with speeds $speeds every $intervalMs ms',
    (receiver) => {
      forEachSeed((seed) => {
        const fixes = simulateFixes([createStillLeg(10), createCirclingLeg(20, 10, 30)], {
          ...receiver,
          seed,
        });
        expect(recordTrip(fixes, 15).finish.endReason).toBe('manual');
      });
    },
  );

  test.each([1, 2, 3, 30])('fires after exactly 5 min at 0 kn that follow %i kn', (speedKn) => {
    forEachSeed((seed) => {
      const fixes = simulateFixes([createMovingLeg(10, speedKn), createStillLeg(5)], { seed });
      expect(recordTrip(fixes, 5).finish.cause).toBe('stillness');
    });
  });

  test('fires 5 min after Start if the first fix comes 5 s after it', () => {
    forEachSeed((seed) => {
      const fixes = simulateFixes([createStillLeg(5)], { seed }).slice(1);
      expect(runRecorder(createFixEvents(fixes), 5).finish?.cause).toBe('stillness');
    });
  });

  test('fires after 15 min of drifting at a reported 0.3 kn', () => {
    forEachSeed((seed) => {
      const fixes = simulateFixes([createMovingLeg(5, 6), createMovingLeg(15, 0.3)], { seed });
      expect(recordTrip(fixes, 15).finish.cause).toBe('stillness');
    });
  });

  test('fires at a berth although the receiver reports spikes of 8 kn', () => {
    forEachSeed((seed) => {
      const fixes = simulateFixes([createStillLeg(15)], { seed }).map((fix, index) => ({
        ...fix,
        sogKn: index % 10 === 0 ? 8 : 0.7,
      }));
      expect(recordTrip(fixes, 15).finish.cause).toBe('stillness');
    });
  });

  test('never fires when it is off', () => {
    const { finish } = recordTrip(simulateFixes([createStillLeg(240)]), null);
    expect(finish).toMatchObject({ endReason: 'manual', endedAt: getTimeAt(240) });
  });
});

describe('3 h without fixes', () => {
  const outboundEvents = createFixEvents(simulateFixes([createMovingLeg(10, 6)]));
  const expectedFinish = { endReason: null, cause: 'noFixes', endedAt: getTimeAt(10) };
  const createTick = (minutes) => ({ type: 'tick', now: getTimeAt(minutes) });

  test('new fixes end the trip at its last fix and are not stored', () => {
    const legs = [createMovingLeg(10, 6), createSilentLeg(180, 6), createStillLeg(10 / 60)];
    const { finish, points } = runRecorder(createFixEvents(simulateFixes(legs)));
    expect(finish).toMatchObject(expectedFinish);
    expect(points.at(-1).t).toBe(getTimeAt(10));
  });

  test('Stop ends the trip at its last fix', () => {
    const { finish } = runRecorder([...outboundEvents, { type: 'stop', now: getTimeAt(190) }]);
    expect(finish).toMatchObject(expectedFinish);
  });

  test('ticks a minute apart end the trip at its last fix', () => {
    const { finish } = runRecorder([...outboundEvents, createTick(190), createTick(191)]);
    expect(finish).toMatchObject(expectedFinish);
  });

  test('rejected fixes do not postpone the end', () => {
    const fixes = simulateFixes([createMovingLeg(200, 6)]).map((fix) =>
      fix.t > getTimeAt(10) ? { ...fix, accuracyM: 500 } : fix,
    );
    expect(recordTrip(fixes).finish).toMatchObject(expectedFinish);
  });

  test('a silence of 2 h 59 min is a gap', () => {
    const legs = [createMovingLeg(10, 6), createSilentLeg(179, 6), createMovingLeg(10, 6)];
    expect(recordTrip(simulateFixes(legs), 5).finish.endReason).toBe('manual');
  });

  test('ticks on resuming do not end the trip before each late batch arrives', () => {
    const events = createFixEvents(
      simulateFixes([createMovingLeg(490, 6)], { intervalMs: MINUTE_MS }),
    );
    const lateEvents = [
      ...events.slice(0, 10),
      createTick(250),
      createTick(250.5),
      ...events.slice(10, 250),
      createTick(490),
      ...events.slice(250),
    ];
    expect(runRecorder(lateEvents)).toEqual(runRecorder(events));
  });
});

describe('Stop', () => {
  const events = createFixEvents(simulateFixes([createMovingLeg(10, 6)]));

  test('ends the trip at the time of the tap', () => {
    const { finish } = runRecorder([...events, { type: 'stop', now: getTimeAt(11) }]);
    expect(finish).toEqual({
      type: 'finish',
      startedAt: STARTED_AT,
      endedAt: getTimeAt(11),
      endReason: 'manual',
      cause: 'stop',
    });
  });

  test('includes the last fix when the clock is behind the receiver', () => {
    const { finish } = runRecorder([...events, { type: 'stop', now: getTimeAt(9) }]);
    expect(finish.endedAt).toBe(getTimeAt(10));
  });

  test('makes the recorder ignore later events', () => {
    const stopEvent = { type: 'stop', now: getTimeAt(5) };
    const tripEvents = [...events.slice(0, 60), stopEvent];
    expect(runRecorder([...tripEvents, ...events.slice(60), stopEvent])).toEqual(
      runRecorder(tripEvents),
    );
  });
});
