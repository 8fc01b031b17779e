import { describe, expect, test } from 'vitest';
import { purgePhotos } from '../../../server/src/features/photos/photo-files';
import {
  addPhoto,
  getEntries,
  getPhotoUri,
  getStoredPhotoIds,
  waitForUploads,
} from '../../test/test-log';
import { setUpSharedBoats } from '../../test/test-members';
import { BOAT_DETAILS, failRequest, loseResponse } from '../../test/test-phone';
import { recordTrip } from '../../test/test-voyages';
import { createBoat, deleteBoat } from '../features/boats/actions';
import { addNote } from '../features/log-entries/actions';
import { removeMember } from '../features/members/actions';
import { moveTrip, splitTrip } from '../features/trip-edits/actions';
import { deleteTrip, updateTrip } from '../features/trips/actions';
import { getTripPoints } from '../features/trips/queries';

const { server, addCoOwner, createSharedBoat, signInOnNewPhone, signUpWithBoat } =
  await setUpSharedBoats();

const DETAILS = { title: 'Evening sail', notes: 'Dolphins' };

function removeBen({ ada, ben, boatId }) {
  return removeMember(ada.account, boatId, ben.account.userId);
}

async function deleteSharedBoat({ ada, boatId }) {
  await deleteBoat(ada.account, boatId);
  await ada.runSync();
}

async function getEntryContents(phone, tripId) {
  return new Set((await getEntries(phone, tripId)).map(({ t, content }) => ({ t, content })));
}

async function runSyncWithFault(phone, path, interceptor) {
  const restoreRequests = phone.interceptRequests(path, interceptor);
  await phone.runSync();
  restoreRequests();
}

/** Ben's trip on Ada's boat has synced with one note, and Ben is offline. */
async function recordSyncedTrip() {
  const { ada, ben, boatId } = await createSharedBoat();
  const { trip, expectedPoints } = await recordTrip(ben, boatId);
  await addNote(ben.account, 'Cast off', trip.startedAt);
  await ben.runSync();
  ben.setOnline(false);
  return { ada, ben, boatId, trip, expectedPoints };
}

async function addToSyncedTrip() {
  const setup = await recordSyncedTrip();
  const { ben, trip } = setup;
  await updateTrip(ben.account, trip.id, DETAILS);
  await addNote(ben.account, 'Reefed', trip.endedAt);
  const photoId = await addPhoto(ben, trip.id);
  return { ...setup, photoId, expectedContents: await getEntryContents(ben, trip.id) };
}

describe.each([
  ['whose author was removed', removeBen],
  ['whose boat was deleted', deleteSharedBoat],
])('a synced trip with unsent additions, %s,', (_name, endAccess) => {
  test.each([
    ['is answered', (_request, forward) => forward()],
    ['fails', failRequest],
    ['loses its response', loseResponse],
  ])('stays on the phone with them if the first push %s', async (_name, interceptor) => {
    const setup = await addToSyncedTrip();
    const { ben, trip, expectedPoints, expectedContents, photoId } = setup;
    await endAccess(setup);

    await runSyncWithFault(ben, '/sync/push', interceptor);
    await ben.runSync();

    expect(await ben.getTrips()).toMatchObject([{ ...trip, ...DETAILS, syncState: 'rejected' }]);
    expect(await getTripPoints(ben.account, trip)).toEqual(expectedPoints);
    expect(await getEntryContents(ben, trip.id)).toEqual(expectedContents);
    expect(getStoredPhotoIds(ben)).toEqual([photoId]);
  });

  test('can be moved to another boat with them', async () => {
    const setup = await addToSyncedTrip();
    const { ben, trip, expectedPoints, expectedContents, photoId } = setup;
    await endAccess(setup);
    await ben.runSync();
    const ownBoatId = await createBoat(ben.account, BOAT_DETAILS);

    const id = await moveTrip(ben.account, trip.id, ownBoatId);
    await ben.runSync();
    await waitForUploads(ben);

    const otherPhone = await signInOnNewPhone((await ben.getUser()).email);
    const trips = await otherPhone.getTrips();
    expect(trips).toMatchObject([{ id, boatId: ownBoatId, origin: 'edited', ...DETAILS }]);
    expect(await ben.getTrips()).toEqual(trips);
    expect(await getTripPoints(otherPhone.account, trips[0])).toEqual(expectedPoints);
    expect(await getEntryContents(otherPhone, id)).toEqual(expectedContents);
    expect(await getPhotoUri(otherPhone, photoId)).toContain(photoId);
  });
});

test.each([
  ['title', ({ ben, trip }) => updateTrip(ben.account, trip.id, { title: 'Evening sail' })],
  ['note', ({ ben, trip }) => addNote(ben.account, 'Reefed', trip.endedAt)],
])('an unsent %s alone keeps its trip', async (_name, addToTrip) => {
  const setup = await recordSyncedTrip();
  await addToTrip(setup);
  await removeBen(setup);

  await setup.ben.runSync();

  expect(await setup.ben.getTrips()).toMatchObject([{ syncState: 'rejected' }]);
});

test('a synced trip without unsent additions leaves the phone with its boat', async () => {
  const setup = await recordSyncedTrip();
  await removeBen(setup);

  await setup.ben.runSync();

  expect(await setup.ben.getTrips()).toEqual([]);
});

test('a trip that was accepted but never pulled is kept with its additions', async () => {
  const setup = await createSharedBoat();
  const { ben, boatId } = setup;
  ben.setOnline(false);
  const { trip } = await recordTrip(ben, boatId);
  const restorePulls = ben.interceptRequests('/sync/pull', failRequest);
  const restorePushes = ben.interceptRequests('/sync/push', loseResponse);
  await ben.runSync();
  await removeBen(setup);
  await updateTrip(ben.account, trip.id, DETAILS);

  restorePulls();
  await ben.runSync();
  restorePushes();
  await ben.runSync();

  expect(await ben.getTrips()).toMatchObject([{ ...trip, ...DETAILS, syncState: 'rejected' }]);
});

test('the additions reach the original trip when its author rejoins the boat', async () => {
  const setup = await addToSyncedTrip();
  const { ada, ben, boatId, trip, expectedContents } = setup;
  await removeBen(setup);
  await ben.runSync();

  await addCoOwner(ada, boatId, ben);
  await ben.runSync();
  await ada.runSync();

  expect(await ada.getTrips()).toMatchObject([{ id: trip.id, ...DETAILS }]);
  expect(await getEntryContents(ada, trip.id)).toEqual(expectedContents);
  expect(await ben.account.store.getRows('outbox')).toEqual([]);
});

test.each([
  ['moving', async (account, id) => moveTrip(account, id, await createBoat(account, BOAT_DETAILS))],
  ['deleting', deleteTrip],
])("%s a kept trip leaves the original in its boat's logbook", async (_name, changeTrip) => {
  const setup = await addToSyncedTrip();
  const { ada, ben, trip, expectedPoints } = setup;
  await removeBen(setup);
  await ben.runSync();

  await changeTrip(ben.account, trip.id);
  await ben.runSync();
  await ada.runSync();

  expect(await ada.getTrips()).toMatchObject([trip]);
  expect(await getTripPoints(ada.account, trip)).toEqual(expectedPoints);
  expect(await ben.account.store.getRows('outbox')).toEqual([]);
});

test('a moved trip regains the photo that the server deleted with its boat', async () => {
  const setup = await addToSyncedTrip();
  const { ben, trip, photoId } = setup;
  await ben.runSync();
  await waitForUploads(ben);
  ben.setOnline(false);
  await updateTrip(ben.account, trip.id, { title: 'Night sail' });
  await deleteSharedBoat(setup);
  await purgePhotos(server.services);
  await ben.runSync();

  await moveTrip(ben.account, trip.id, await createBoat(ben.account, BOAT_DETAILS));
  await ben.runSync();
  await waitForUploads(ben);

  const otherPhone = await signInOnNewPhone((await ben.getUser()).email);
  expect(await getPhotoUri(otherPhone, photoId)).toContain(photoId);
});

test.each([0, 1])('sync completes after deleting part %i of two kept parts', async (index) => {
  const setup = await recordSyncedTrip();
  const { ben, trip } = setup;
  await splitTrip(ben.account, trip.id, (trip.startedAt + trip.endedAt) / 2);
  await ben.runSync();
  ben.setOnline(false);
  const parts = await ben.getTrips();
  for (const { id } of parts) await updateTrip(ben.account, id, DETAILS);
  await removeBen(setup);
  await ben.runSync();

  await deleteTrip(ben.account, parts[index].id);

  expect(await ben.runSync()).toBe(true);
  expect(await ben.getTrips()).toMatchObject([{ id: parts[1 - index].id, ...DETAILS }]);
});

test('unsent additions follow a trip that another phone has moved', async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const { trip } = await recordTrip(phone, boatId);
  await phone.runSync();
  phone.setOnline(false);
  await updateTrip(phone.account, trip.id, DETAILS);
  const otherPhone = await signInOnNewPhone(email);
  const otherBoatId = await createBoat(otherPhone.account, BOAT_DETAILS);
  await moveTrip(otherPhone.account, trip.id, otherBoatId);
  await otherPhone.runSync();

  await phone.runSync();

  expect(await phone.getTrips()).toMatchObject([
    { boatId: otherBoatId, ...DETAILS, syncState: 'synced' },
  ]);
});
