import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { chunk } from 'es-toolkit/array';
import { describe, expect, test, vi } from 'vitest';
import { createMovingLeg, createSilentLeg, createStillLeg } from '../../../../core/test/voyages';
import { PASSWORD } from '../../../../server/test/api-client';
import { setUpTestPhones, silenceWarnings } from '../../../test/test-phone';
import {
  getLegDistances,
  getStandby,
  getTripDistances,
  ONE_MILE,
  planVoyage,
  sailVoyage,
  TRIP_AND_STOP,
} from '../../../test/test-standby';
import { deliverPromptly } from '../../../test/test-voyages';
import { updateSettings } from '../accounts/actions';

const { signUpAndStartTrip } = await setUpTestPhones();

async function startAndSail(legs) {
  const started = await signUpAndStartTrip();
  await sailVoyage(started.phone, legs);
  return { ...started, recorder: started.phone.account.recorder };
}

describe('standby', () => {
  test('location runs unbroken from the trip to the leg', async () => {
    const { phone } = await signUpAndStartTrip();
    const stopUpdates = vi.spyOn(phone.device.services.location, 'stopBackgroundUpdates');
    const getFixes = planVoyage(phone, [...TRIP_AND_STOP, ONE_MILE]);

    await deliverPromptly(phone, getFixes());

    expect(await getLegDistances(phone)).toEqual(['running']);
    expect(stopUpdates).not.toHaveBeenCalled();
  });

  test('the Auto-Stop notification announces it', async () => {
    const { phone } = await startAndSail(TRIP_AND_STOP);

    expect(phone.device.notifications[0].body).toMatch(/On standby until \d\d:\d\d/);
  });

  test('the skipper can end it', async () => {
    const { phone, recorder } = await startAndSail(TRIP_AND_STOP);

    await recorder.stopTrip();

    expect(phone.device.isUpdatingLocation).toBe(false);
  });

  test('turning the setting off ends it', async () => {
    const { phone, recorder } = await startAndSail(TRIP_AND_STOP);

    await updateSettings(phone.account, { standby: false });
    await recorder.recordTick();

    expect(await getStandby(phone)).toBeNull();
  });

  test('location stops after 6 h', async () => {
    const { phone } = await startAndSail([...TRIP_AND_STOP, createStillLeg(360)]);

    expect(phone.device.isUpdatingLocation).toBe(false);
  });

  test('it expires without any fix', async () => {
    const { phone, recorder } = await startAndSail(TRIP_AND_STOP);

    for (const elapsedMs of [6 * HOUR_MS, MINUTE_MS]) {
      phone.device.now += elapsedMs;
      await recorder.recordTick();
    }

    expect(await getStandby(phone)).toBeNull();
  });

  test.each([0, 4])('there is none after a manual Stop %d h after the last fix', async (hours) => {
    const { phone, recorder } = await startAndSail([ONE_MILE]);
    phone.device.now += hours * HOUR_MS;

    await recorder.stopTrip();

    expect(phone.device.isUpdatingLocation).toBe(false);
  });

  test("there is none after a leg that returns to the trip's start", async () => {
    const returnLeg = createMovingLeg(10, 6, 270);
    const { phone } = await startAndSail([...TRIP_AND_STOP, returnLeg, createStillLeg(20)]);

    expect(await getLegDistances(phone)).toEqual(['1.0']);
    expect(phone.device.isUpdatingLocation).toBe(false);
  });

  test('Start replaces it with an ordinary trip', async () => {
    const { phone, recorder, boatId } = await startAndSail(TRIP_AND_STOP);

    await recorder.startTrip(boatId);

    expect(await getStandby(phone)).toBeNull();
    expect(await phone.getActiveTrip()).toMatchObject({ isUnansweredLeg: false });
  });
});

describe('a leg', () => {
  test('its start shows a notification that opens Track', async () => {
    const { phone } = await startAndSail([...TRIP_AND_STOP, ONE_MILE]);

    expect(phone.device.notifications).toMatchObject([{ title: 'Your boat moved on', path: '/' }]);
  });

  test('it ends by Auto-Stop and returns to standby', async () => {
    const { phone } = await startAndSail([...TRIP_AND_STOP, ...TRIP_AND_STOP]);

    expect(await getLegDistances(phone)).toEqual(['1.0']);
    expect(await getStandby(phone)).not.toBeNull();
  });

  test('one late batch can hold a trip and several legs', async () => {
    const { phone } = await startAndSail([
      ...TRIP_AND_STOP,
      ...TRIP_AND_STOP,
      ...TRIP_AND_STOP,
      ONE_MILE,
    ]);

    expect(await getTripDistances(phone)).toEqual(['1.0']);
    expect(await getLegDistances(phone)).toEqual(['1.0', '1.0', 'running']);
  });

  test('it is complete when every batch launches the app in the background', async () => {
    let { phone } = await signUpAndStartTrip();
    const getFixes = planVoyage(phone, [...TRIP_AND_STOP, ONE_MILE]);

    for (const batch of [getFixes(0, 29), ...chunk(getFixes(29, 32), 6), getFixes(32)]) {
      phone = phone.relaunchApp((device) => device.isForeground$.next(false));
      await phone.deliverFixes(batch);
    }
    await phone.account.recorder.stopTrip();

    expect(await getLegDistances(phone)).toEqual(['1.0']);
  });

  test.each([20, 28])('it is complete after writes fail from minute %d', async (minute) => {
    silenceWarnings();
    const { phone } = await signUpAndStartTrip();
    const getFixes = planVoyage(phone, [...TRIP_AND_STOP, ONE_MILE]);
    await phone.deliverFixes(getFixes(0, minute));

    const restoreWrites = phone.failWrites('local_value');
    await deliverPromptly(phone, getFixes(minute, 35));
    restoreWrites();
    await phone.deliverFixes(getFixes(35));
    await phone.account.recorder.stopTrip();

    expect(await getLegDistances(phone)).toEqual(['1.0']);
  });

  test('Start finishes it and leaves it unanswered', async () => {
    const { phone, recorder, boatId } = await startAndSail([...TRIP_AND_STOP, ONE_MILE]);

    await recorder.startTrip(boatId);

    expect(await getLegDistances(phone)).toEqual(['1.0']);
    expect(await phone.getActiveTrip()).toMatchObject({ isUnansweredLeg: false });
  });

  test('it still awaits its answer after a sign-out', async () => {
    const { phone, email } = await startAndSail([...TRIP_AND_STOP, ONE_MILE]);

    await phone.auth.signOut();
    await phone.auth.signIn({ email, password: PASSWORD });

    expect(await getLegDistances(phone)).toEqual(['1.0']);
  });
});

describe('a trip without fixes for 3 h', () => {
  test.each([true, false])('is followed by a leg with autoStop %s', async (autoStop) => {
    const { phone } = await signUpAndStartTrip();
    await updateSettings(phone.account, { autoStop });
    const getFixes = planVoyage(phone, [ONE_MILE, createSilentLeg(200, 3), createMovingLeg(2, 6)]);

    await phone.deliverFixes(getFixes(0, 20));
    for (const fix of getFixes(20)) await phone.deliverFixes([fix]);

    expect(await phone.getTrips()).toMatchObject([{ endedAt: getFixes(0, 20).at(-1).t }]);
    expect(await phone.getActiveTrip()).toMatchObject({
      isUnansweredLeg: true,
      startedAt: getFixes(20)[0].t,
    });
  });

  test('is not reported as a boat that stopped', async () => {
    const { phone } = await startAndSail([ONE_MILE, createSilentLeg(200, 3), createStillLeg(3)]);

    expect(phone.device.notifications).toMatchObject([
      { title: 'Trip ended without GPS', body: expect.stringContaining('no position for 3 hours') },
    ]);
  });
});
