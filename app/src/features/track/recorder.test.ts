import { HOUR_MS } from '@boat-logging/core/time/durations';
import { LIVE_TRACK_MAX_POINTS } from '@boat-logging/core/track/live-track';
import { firstValueFrom } from 'rxjs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { BOAT_DETAILS, setUpTestPhones } from '../../../test/test-phone';
import { createFixes, getExpectedPoints, recordTrip } from '../../../test/test-voyages';
import { createBoat, deleteBoat } from '../boats/actions';
import { observeSelectedBoat } from '../boats/queries';
import { getTripPoints } from '../trips/queries';

const { signUpWithBoat } = await setUpTestPhones();

async function startTrip() {
  const { phone, boatId } = await signUpWithBoat();
  await phone.account.recorder.startTrip(boatId);
  return { phone, boatId, recorder: phone.account.recorder, startedAt: phone.device.now };
}

describe('starting', () => {
  test.each([
    [{ isEnabled: false }, 'Location is switched off'],
    [{ permission: 'denied' }, 'Location is not allowed'],
    [{ permission: 'undetermined' }, 'Location is not allowed'],
    [{ isPrecise: false }, 'Precise location is off'],
  ])('location access %o is refused', async (access, expectedMessage) => {
    const { phone, boatId } = await signUpWithBoat();
    Object.assign(phone.device.access, access);

    await expect(phone.account.recorder.startTrip(boatId)).rejects.toThrow(expectedMessage);
    expect(await phone.getActiveTrip()).toBeNull();
  });

  test('"while using" permission is enough', async () => {
    const { phone, boatId } = await signUpWithBoat();
    phone.device.access.permission = 'whileUsing';

    await phone.account.recorder.startTrip(boatId);

    expect(phone.device.isUpdatingLocation).toBe(true);
  });

  test('a double tap starts one trip', async () => {
    const { phone, boatId } = await signUpWithBoat();
    const { recorder } = phone.account;
    const startUpdates = vi.spyOn(phone.device.services.location, 'startBackgroundUpdates');

    await Promise.all([recorder.startTrip(boatId), recorder.startTrip(boatId)]);

    expect(startUpdates).toHaveBeenCalledOnce();
  });

  test('no trip starts if location updates cannot', async () => {
    const { phone, boatId } = await signUpWithBoat();
    const { location } = phone.device.services;
    vi.spyOn(location, 'startBackgroundUpdates').mockRejectedValue(new Error('Not in foreground'));

    await expect(phone.account.recorder.startTrip(boatId)).rejects.toThrow('Not in foreground');
    expect(await phone.getActiveTrip()).toBeNull();
  });

  test('a deleted boat is refused and leaves location updates off', async () => {
    const { phone, boatId } = await signUpWithBoat();
    await deleteBoat(phone.account, boatId);

    await expect(phone.account.recorder.startTrip(boatId)).rejects.toThrow('has been deleted');
    expect(phone.device.isUpdatingLocation).toBe(false);
  });

  test("the trip's boat becomes the selected boat", async () => {
    const { phone, boatId } = await signUpWithBoat();
    await createBoat(phone.account, { ...BOAT_DETAILS, name: 'Dinghy' });

    await phone.account.recorder.startTrip(boatId);

    expect((await firstValueFrom(observeSelectedBoat(phone.account))).id).toBe(boatId);
  });
});

describe('recording', () => {
  test('20 minutes at 6 kn with no signal is a trip of 2 nm from Cowes', async () => {
    const { phone, boatId } = await signUpWithBoat();
    phone.setOnline(false);

    await recordTrip(phone, boatId);

    expect(await phone.getTrips()).toMatchObject([
      { distanceNm: expect.closeTo(2, 1), startPlace: 'Cowes', syncState: 'pending' },
    ]);
  });

  test('overlapping, reversed and repeated batches give the same points', async () => {
    const { phone, recorder, startedAt } = await startTrip();
    const fixes = createFixes(startedAt);

    await Promise.all([
      phone.deliverFixes(fixes.slice(100).reverse()),
      phone.deliverFixes(fixes.slice(0, 150)),
    ]);
    await phone.deliverFixes(fixes);

    const trip = await recorder.stopTrip();
    expect(await getTripPoints(phone.account, trip)).toEqual(getExpectedPoints(fixes));
  });

  test('a full chunk is uploaded while the trip goes on', async () => {
    const { phone, startedAt } = await startTrip();

    await phone.deliverFixes(createFixes(startedAt, { movingMinutes: 90 }));

    expect(phone.getPushedEntries()).toMatchObject([
      { name: 'recording.appendChunk', fields: { index: 0 } },
    ]);
  });

  test('the live line spans a long trip with a bounded number of points', async () => {
    const { phone, recorder, startedAt } = await startTrip();
    const subscription = recorder.activeTrip$.subscribe();
    onTestFinished(() => subscription.unsubscribe());
    const fixes = createFixes(startedAt, { movingMinutes: 300 });

    for (let index = 0; index < fixes.length; index += 500) {
      await phone.deliverFixes(fixes.slice(index, index + 500));
    }

    const line = (await phone.getActiveTrip()).segments.flatMap((segment) => segment.coordinates);
    expect(line.length).toBeLessThanOrEqual(LIVE_TRACK_MAX_POINTS);
    expect(line[0].lon).toBeCloseTo(fixes[0].lon, 3);
    expect(line.at(-1).lon).toBeCloseTo(fixes.at(-1).lon, 3);
  });

  test('a trip keeps the time zone of its departure', async () => {
    const { phone, recorder, startedAt } = await startTrip();
    phone.device.timeZone = 'Europe/Paris';
    await phone.deliverFixes(createFixes(startedAt));

    expect((await recorder.stopTrip()).timezone).toBe('Europe/London');
  });

  test('a trip is recorded on a phone whose clock is an hour ahead of its receiver', async () => {
    const { phone, recorder } = await startTrip();

    for (const fix of createFixes(phone.device.now, { movingMinutes: 3 })) {
      phone.device.now = fix.t;
      await phone.deliverFixes([{ ...fix, t: fix.t - HOUR_MS }]);
    }

    expect((await recorder.stopTrip()).distanceNm).toBeCloseTo(0.3, 1);
  });

  test('stopping turns location updates off', async () => {
    const { phone, recorder } = await startTrip();

    await recorder.stopTrip();

    expect(phone.device.isUpdatingLocation).toBe(false);
  });

  test('stopping before the first fix saves no trip', async () => {
    const { phone, recorder } = await startTrip();

    expect(await recorder.stopTrip()).toBeNull();
    expect(await phone.getTrips()).toEqual([]);
  });

  test('fixes without a trip turn location updates off', async () => {
    const { phone } = await signUpWithBoat();
    phone.device.isUpdatingLocation = true;

    await phone.deliverFixes(createFixes(phone.device.now));

    expect(phone.device.isUpdatingLocation).toBe(false);
  });
});
