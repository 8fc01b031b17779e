import { getDistanceM } from '@boat-logging/core/geo/coordinates';
import { MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { createRecorderState, recordFixBatch } from '@boat-logging/core/track/recorder';
import { beforeEach, expect, test, vi } from 'vitest';
import { stubLocalStorage } from '../../test/stub-local-storage';
import { createDistanceLeg } from '../../simulation/fix-generator';
import { createLegPlayback } from './playback';
import { createSimulatedPhone } from './simulated-phone';

const START_TIME = Date.UTC(2026, 5, 1);
const DISTANT_PLAYBACK = createLegPlayback('leg', { lat: 43.169, lon: 16.438 }, [
  createDistanceLeg(1, 6, 275),
]);

beforeEach(stubLocalStorage);

function createRecordingPhone() {
  let now = START_TIME;
  const receivedFixes = [];
  const phone = createSimulatedPhone({ id: 'id', name: 'Phone 1' }, () => now);
  phone.store.setState({ locationPermission: 'always' });
  phone.setFixHandler(async (fixes) => {
    receivedFixes.push(...fixes);
  });
  phone.startLocationUpdates();
  return {
    phone,
    receivedFixes,
    advanceTime(durationMs) {
      now += durationMs;
      return phone.deliverDueFixes();
    },
  };
}

test.each([
  { hasGpsSignal: false },
  { isLocationEnabled: false },
  { locationPermission: 'denied' },
  { locationUpdatesStartedAt: null },
])('the app receives no fix with %o', async (state) => {
  const { phone, receivedFixes, advanceTime } = createRecordingPhone();
  phone.store.setState(state);

  await advanceTime(MINUTE_MS);

  expect(receivedFixes).toEqual([]);
});

test('approximate location gives fixes with an accuracy of 2 km', async () => {
  const { phone, receivedFixes, advanceTime } = createRecordingPhone();
  phone.store.setState({ isLocationPrecise: false });

  await advanceTime(SECOND_MS);

  expect(receivedFixes).toMatchObject([{ accuracyM: 2000, sogKn: null }]);
});

test('a delivery does not wait for an app that has exited', async ({ onTestFinished }) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { phone, advanceTime } = createRecordingPhone();
  phone.setFixHandler(() => new Promise(() => undefined));
  const delivery = advanceTime(SECOND_MS);

  phone.handleAppExit();

  await expect(delivery).resolves.toBeUndefined();
});

test.each([0, 3, 30, 109])(
  'a distant playback loaded %i s after Start is recorded from its origin',
  async (idleSeconds) => {
    const { phone, receivedFixes, advanceTime } = createRecordingPhone();
    await advanceTime(idleSeconds * SECOND_MS);

    phone.loadPlayback(DISTANT_PLAYBACK);
    await advanceTime(DISTANT_PLAYBACK.durationMs);

    const { effects } = recordFixBatch(createRecorderState(START_TIME), receivedFixes, {
      autoStopMinutes: null,
    });
    expect(getDistanceM(effects[0].point, DISTANT_PLAYBACK.origin)).toBeLessThan(30);
  },
);

test('a distant playback loaded later in a trip waits for the next trip', async () => {
  const { phone, advanceTime } = createRecordingPhone();
  await advanceTime(5 * MINUTE_MS);

  phone.loadPlayback(DISTANT_PLAYBACK);
  expect(phone.boat.getRemainingMs()).toBeNull();

  phone.store.setState({ locationUpdatesStartedAt: null });
  phone.startLocationUpdates();
  expect(phone.boat.getRemainingMs()).toBe(DISTANT_PLAYBACK.durationMs);
});

test('a scheduled notification is posted once at its time, although the app is killed', async () => {
  const { phone, advanceTime } = createRecordingPhone();
  phone.store.setState({ notificationPermission: 'granted' });
  phone.setScheduledNotifications([{ id: 'id', title: 'Due', showAt: START_TIME + 2 * MINUTE_MS }]);
  phone.killApp();

  const postedCounts = [];
  for (let minute = 1; minute <= 3; minute++) {
    await advanceTime(MINUTE_MS);
    phone.postDueNotifications();
    postedCounts.push(phone.store.getState().notifications.length);
  }

  expect(postedCounts).toEqual([0, 1, 1]);
});
