import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom, skip } from 'rxjs';
import { expect, test } from 'vitest';
import { BOAT_DETAILS, setUpTestPhones } from '../../../test/test-phone';
import { createFixes, recordTrip } from '../../../test/test-voyages';
import { createBoat } from '../boats/actions';
import { deleteTrip, updateTrip } from './actions';
import { getTripPoints, observeBoatTotals, observeTrip, observeTrips } from './queries';

const { signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();

test('trips are listed newest first, up to the limit', async () => {
  const { phone, boatId } = await signUpWithBoat();
  await recordTrip(phone, boatId);
  const second = await recordTrip(phone, boatId);
  const third = await recordTrip(phone, boatId);

  const trips = await firstValueFrom(observeTrips(phone.account, { limit: 2 }));

  expect(trips).toMatchObject([third.trip, second.trip]);
});

test("a boat's list has only its own trips", async () => {
  const { phone, boatId } = await signUpWithBoat();
  await recordTrip(phone, boatId);
  await recordTrip(phone, await createBoat(phone.account, BOAT_DETAILS));

  const trips = await firstValueFrom(observeTrips(phone.account, { limit: 10, boatId }));

  expect(trips).toMatchObject([{ boatId }]);
});

test('an observed trip emits again when it is edited', async () => {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  const { trip } = await recordTrip(phone, boatId);
  const secondEmission = firstValueFrom(observeTrip(phone.account, trip.id).pipe(skip(1)));

  await updateTrip(phone.account, trip.id, { title: 'Race' });

  expect(await secondEmission).toMatchObject({ title: 'Race' });
});

test("a boat's totals count each remaining trip once after edits, syncs and a deletion", async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { trip: editedTrip } = await recordTrip(phone, boatId, 20);
  const { trip: deletedTrip } = await recordTrip(phone, boatId, 30);
  const { trip: otherTrip } = await recordTrip(phone, boatId, 40);
  await phone.runSync();
  await updateTrip(phone.account, editedTrip.id, { title: 'Race' });
  await deleteTrip(phone.account, deletedTrip.id);
  await phone.runSync();

  expect(await firstValueFrom(observeBoatTotals(phone.account, boatId))).toEqual({
    tripCount: 2,
    distanceNm: expect.closeTo(editedTrip.distanceNm + otherTrip.distanceNm, 5),
    durationMs: 60 * MINUTE_MS,
  });
});

test("another phone's trip opens offline once it has been downloaded", async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const { trip, expectedPoints } = await recordTrip(phone, boatId);
  await phone.runSync();
  const secondPhone = await signInOnNewPhone(email);
  await getTripPoints(secondPhone.account, trip);

  secondPhone.setOnline(false);

  expect(await getTripPoints(secondPhone.account, trip)).toEqual(expectedPoints);
});

test("an auto-stopped trip's points end where the boat stopped", async () => {
  const { phone, boatId } = await signUpWithBoat();
  await phone.account.recorder.startTrip(boatId);
  await phone.deliverFixes(createFixes(phone.device.now, { stillMinutes: 16 }));
  const [trip] = await phone.getTrips();

  const points = await getTripPoints(phone.account, trip);

  expect(points.at(-1).t).toBeLessThanOrEqual(trip.endedAt);
});

test("a deleted trip's chunks are freed only once the server has accepted it", async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { trip } = await recordTrip(phone, boatId);
  await phone.runSync();
  phone.setOnline(false);

  await deleteTrip(phone.account, trip.id);
  expect(await phone.account.store.countRows('chunk')).toBe(1);

  await phone.runSync();
  expect(await phone.account.store.countRows('chunk')).toBe(0);
});
