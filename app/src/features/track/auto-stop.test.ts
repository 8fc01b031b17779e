import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { describe, expect, test, vi } from 'vitest';
import { setUpTestPhones, silenceWarnings } from '../../../test/test-phone';
import { createFixes } from '../../../test/test-voyages';
import { updateSettings } from '../accounts/actions';
import { deleteTrip } from '../trips/actions';

const { signUpWithBoat } = await setUpTestPhones();

async function startTrip() {
  const { phone, boatId } = await signUpWithBoat();
  await phone.account.recorder.startTrip(boatId);
  return { phone, recorder: phone.account.recorder, startedAt: phone.device.now };
}

describe('Auto-Stop', () => {
  async function recordAutoStoppedTrip() {
    const { phone, startedAt } = await startTrip();
    await phone.deliverFixes(createFixes(startedAt, { stillMinutes: 16 }));
    const [trip] = await phone.getTrips();
    return { phone, trip };
  }

  test('it shows a notification that opens the trip', async () => {
    const { phone, trip } = await recordAutoStoppedTrip();

    expect(phone.device.notifications).toMatchObject([{ path: `/trips/${trip.id}` }]);
  });

  test('the trip is synced before the background task ends', async () => {
    const { trip } = await recordAutoStoppedTrip();

    expect(trip).toMatchObject({ endReason: 'autostop', syncState: 'synced' });
  });

  test('with Standby off, it turns location updates off', async () => {
    const { phone, startedAt } = await startTrip();
    await updateSettings(phone.account, { standby: false });

    await phone.deliverFixes(createFixes(startedAt, { stillMinutes: 16 }));

    expect(phone.device.isUpdatingLocation).toBe(false);
  });

  test('a later fix does not turn location updates off before that sync', async () => {
    const { phone, startedAt } = await startTrip();
    const fixes = createFixes(startedAt, { stillMinutes: 16 });
    const firstTask = phone.deliverFixes(fixes.slice(0, -1));

    await phone.deliverFixes(fixes.slice(-1));

    expect(await phone.getTrips()).toMatchObject([{ syncState: 'synced' }]);
    await firstTask;
  });

  test('its notice survives a restart until it is dismissed', async () => {
    const { phone, trip } = await recordAutoStoppedTrip();
    const relaunched = phone.relaunchApp();
    await relaunched.waitUntilLoaded();
    const { recorder } = relaunched.account;

    expect(await firstValueFrom(recorder.autoStopNotice$)).toMatchObject({ tripId: trip.id });
    await recorder.dismissAutoStop();
    expect(await firstValueFrom(recorder.autoStopNotice$)).toBeNull();
  });

  test('its notice ends when the trip is deleted', async () => {
    const { phone, trip } = await recordAutoStoppedTrip();

    await deleteTrip(phone.account, trip.id);

    expect(await firstValueFrom(phone.account.recorder.autoStopNotice$)).toBeNull();
  });

  test('a shorter wait chosen under way applies to the running trip', async () => {
    const { phone, startedAt } = await startTrip();
    await updateSettings(phone.account, { autoStopMinutes: 5 });

    await phone.deliverFixes(createFixes(startedAt, { stillMinutes: 6 }));

    expect(await phone.getTrips()).toMatchObject([{ endReason: 'autostop' }]);
  });

  test('turning it off under way keeps the trip running', async () => {
    const { phone, startedAt } = await startTrip();
    await updateSettings(phone.account, { autoStop: false });

    await phone.deliverFixes(createFixes(startedAt, { stillMinutes: 70 }));

    expect(await phone.getActiveTrip()).not.toBeNull();
  });

  test('a failed notification does not prevent it', async () => {
    silenceWarnings();
    const { phone, startedAt } = await startTrip();
    const { notifications } = phone.device.services;
    vi.spyOn(notifications, 'showNotification').mockRejectedValue(new Error('No channel'));

    await phone.deliverFixes(createFixes(startedAt, { stillMinutes: 16 }));

    expect(await phone.getActiveTrip()).toBeNull();
  });
});

describe('a trip with no fix for hours', () => {
  async function recordTimedOutTrip() {
    const { phone, recorder, startedAt } = await startTrip();
    const fixes = createFixes(startedAt);
    await phone.deliverFixes(fixes);

    phone.device.now += 4 * HOUR_MS;
    await recorder.recordTick();
    phone.device.now += 2 * MINUTE_MS;
    await recorder.recordTick();
    return { phone, recorder, fixes };
  }

  test('ends at its last fix', async () => {
    const { phone, fixes } = await recordTimedOutTrip();

    expect(await phone.getTrips()).toMatchObject([{ endedAt: fixes.at(-1).t }]);
  });

  test('syncs as ended by neither Stop nor Auto-Stop', async () => {
    const { phone } = await recordTimedOutTrip();

    await phone.runSync();

    expect(await phone.getTrips()).toMatchObject([{ endReason: null, syncState: 'synced' }]);
  });

  test('is reported with its cause', async () => {
    const { phone, recorder } = await recordTimedOutTrip();

    expect(phone.device.notifications).toMatchObject([{ title: 'Trip ended without GPS' }]);
    expect(await firstValueFrom(recorder.autoStopNotice$)).toMatchObject({ cause: 'noFixes' });
  });
});
