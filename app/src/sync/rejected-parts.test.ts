import { TRIP_NOTES_MAX_LENGTH } from '@boat-logging/core/trips/trip';
import { expect, test } from 'vitest';
import { getEntries } from '../../test/test-log';
import { setUpSharedBoats } from '../../test/test-members';
import { BOAT_DETAILS, failRequest, loseResponse } from '../../test/test-phone';
import { syncInOrder } from '../../test/test-trip-edits';
import { recordTrip } from '../../test/test-voyages';
import { createBoat } from '../features/boats/actions';
import { removeMember } from '../features/members/actions';
import { moveTrip, splitTrip, trimTrip, undoLastEdit } from '../features/trip-edits/actions';
import { deleteTrip, updateTrip } from '../features/trips/actions';

const { createSharedBoat, signInOnNewPhone } = await setUpSharedBoats();

const DETAILS = { title: 'Sail home', notes: 'Dolphins' };

const getTimeAt = ({ startedAt, endedAt }, fraction) =>
  Math.round(startedAt + (endedAt - startedAt) * fraction);

/** Returns the second part. */
async function splitInHalf(phone, trip) {
  await splitTrip(phone.account, trip.id, getTimeAt(trip, 0.5));
  return (await phone.getTrips())[0];
}

/** Offline, Ben has split his trip on Ada's boat and typed `DETAILS` on the second part. */
async function splitOffline({ isTripSynced = true } = {}) {
  const { ada, ben, boatId } = await createSharedBoat();
  ben.setOnline(false);
  const { trip } = await recordTrip(ben, boatId);
  if (isTripSynced) await ben.runSync();
  ben.setOnline(false);
  const part = await splitInHalf(ben, trip);
  await updateTrip(ben.account, part.id, DETAILS);
  const otherPhone = await signInOnNewPhone((await ben.getUser()).email);
  return { ada, ben, otherPhone, boatId, trip, part };
}

/** The other phone's trim reaches the server first. Returns the trips that it then receives. */
async function rejectSplit({ ben, otherPhone, trip }) {
  await trimTrip(otherPhone.account, trip.id, { from: trip.startedAt, to: getTimeAt(trip, 0.4) });
  await syncInOrder(otherPhone, ben, otherPhone);
  return otherPhone.getTrips();
}

test('the title and notes of a rejected part pass to the trip that it was split from', async () => {
  const setup = await splitOffline();

  expect(await rejectSplit(setup)).toMatchObject([{ id: setup.trip.id, ...DETAILS }]);
});

test('they follow the title and notes that another phone has typed', async () => {
  const setup = await splitOffline();
  await updateTrip(setup.otherPhone.account, setup.trip.id, { title: 'Day out', notes: 'Fog' });

  expect(await rejectSplit(setup)).toMatchObject([
    { title: 'Day out', notes: 'Fog\n\nSail home\n\nDolphins' },
  ]);
});

test('those of a part of a part pass to the trip too', async () => {
  const setup = await splitOffline();
  const lastPart = await splitInHalf(setup.ben, setup.part);
  await updateTrip(setup.ben.account, lastPart.id, { notes: 'Seals' });

  expect(await rejectSplit(setup)).toMatchObject([{ notes: 'Dolphins\n\nSeals' }]);
});

test('they survive if the split was undone before its rejection', async () => {
  const setup = await splitOffline();
  await undoLastEdit(setup.ben.account, setup.trip.id);

  expect(await rejectSplit(setup)).toMatchObject([DETAILS]);
});

test('those of a part that the user deleted stay deleted', async () => {
  const setup = await splitOffline();
  await deleteTrip(setup.ben.account, setup.part.id);

  expect(await rejectSplit(setup)).toMatchObject([{ title: '', notes: '' }]);
});

test("they become timed notes if the trip's notes are full", async () => {
  const setup = await splitOffline();
  const { otherPhone, trip } = setup;
  const notes = 'x'.repeat(TRIP_NOTES_MAX_LENGTH);
  await updateTrip(otherPhone.account, trip.id, { notes });

  expect(await rejectSplit(setup)).toMatchObject([{ notes }]);
  expect(await getEntries(otherPhone, trip.id, 'note')).toMatchObject([
    { content: { text: 'Sail home\n\nDolphins' } },
  ]);
});

test("they pass to the second part of another phone's split", async () => {
  const { ben, otherPhone, trip } = await splitOffline();

  await splitTrip(otherPhone.account, trip.id, getTimeAt(trip, 0.6));
  await syncInOrder(otherPhone, ben, otherPhone);

  expect(await otherPhone.getTrips()).toMatchObject([DETAILS, { title: '', notes: '' }]);
});

test('they follow a trip that another phone has moved', async () => {
  const { ben, otherPhone, trip } = await splitOffline();
  const boatId = await createBoat(otherPhone.account, BOAT_DETAILS);

  await moveTrip(otherPhone.account, trip.id, boatId);
  await syncInOrder(otherPhone, ben, otherPhone);

  expect(await otherPhone.getTrips()).toMatchObject([{ boatId, ...DETAILS }]);
});

test('they stay with an unsent trip that the server rejects', async () => {
  const { ada, ben, boatId, trip } = await splitOffline({ isTripSynced: false });

  await removeMember(ada.account, boatId, ben.account.userId);
  await ben.runSync();

  expect(await ben.getTrips()).toMatchObject([{ ...trip, ...DETAILS, syncState: 'rejected' }]);
});

test.each([
  ['is answered', (_request, forward) => forward()],
  ['fails', failRequest],
  ['loses its response', loseResponse],
])('they keep a synced trip after a removal if the first push %s', async (_name, interceptor) => {
  const { ada, ben, boatId, trip } = await splitOffline();
  await removeMember(ada.account, boatId, ben.account.userId);

  const restorePushes = ben.interceptRequests('/sync/push', interceptor);
  await ben.runSync();
  restorePushes();
  await ben.runSync();

  expect(await ben.getTrips()).toMatchObject([{ ...trip, ...DETAILS, syncState: 'rejected' }]);
});
