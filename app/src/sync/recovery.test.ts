import { expect, test } from 'vitest';
import { addMember } from '../../../server/src/features/members/member-rows';
import { createBackup } from '../../../server/test/backup';
import { addPhoto, getEntries, getPhotoUri, waitForUploads } from '../../test/test-log';
import { BOAT_DETAILS, loseResponse, setUpTestPhones } from '../../test/test-phone';
import { getSentPositions, getShareLinks, startTimedLink } from '../../test/test-sharing';
import { createFixes, getExpectedPoints, recordTrip } from '../../test/test-voyages';
import { createBoat, updateBoat } from '../features/boats/actions';
import { deleteTrip, updateTrip } from '../features/trips/actions';
import { getTripPoints } from '../features/trips/queries';

const { server, signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();
const { database } = server.services;

async function addCoOwner(boatId, phone) {
  const member = {
    boatId,
    userId: phone.account.userId,
    role: 'coowner',
    invitationId: null,
    joinedAt: phone.device.now,
  };
  await database.transaction().execute((transaction) => addMember(transaction, member));
}

/** Leaves `phone` offline, with no request in flight. */
async function syncAndDisconnectPhone(phone) {
  await phone.runSync();
  phone.setOnline(false);
  await phone.account.sync.requestSync();
}

test('a boat and trip that a restored server lacks are resent whole', async () => {
  const { phone, email } = await signUpWithBoat();
  const restoreBackup = await createBackup(database);
  const boatId = await createBoat(phone.account, BOAT_DETAILS);
  const { trip, expectedPoints } = await recordTrip(phone, boatId, 90);
  await syncAndDisconnectPhone(phone);

  await restoreBackup();
  await phone.runSync();

  const secondPhone = await signInOnNewPhone(email);
  expect(await secondPhone.getTrips()).toMatchObject([trip]);
  expect(await getTripPoints(secondPhone.account, trip)).toEqual(expectedPoints);
});

test('what the backup contains is not resent', async () => {
  const { phone, boatId } = await signUpWithBoat();
  await recordTrip(phone, boatId);
  await syncAndDisconnectPhone(phone);
  const restoreBackup = await createBackup(database);
  phone.device.requests.length = 0;

  await restoreBackup();
  await phone.runSync();

  expect(phone.getPushedEntries()).toEqual([]);
  expect(await phone.getTrips()).toMatchObject([{ syncState: 'synced' }]);
});

test('a deletion that had synced after the backup is replayed', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { trip } = await recordTrip(phone, boatId);
  await syncAndDisconnectPhone(phone);
  const restoreBackup = await createBackup(database);
  await deleteTrip(phone.account, trip.id);
  await syncAndDisconnectPhone(phone);

  await restoreBackup();
  await phone.runSync();

  expect(await phone.getTrips()).toEqual([]);
});

test('a replayed edit does not overwrite a later one that was replayed first', async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const secondPhone = await signInOnNewPhone(email);
  const restoreBackup = await createBackup(database);
  await updateBoat(phone.account, boatId, { name: 'Earlier', lengthM: 12 });
  await syncAndDisconnectPhone(phone);
  await updateBoat(secondPhone.account, boatId, { name: 'Later' });
  await syncAndDisconnectPhone(secondPhone);

  await restoreBackup();
  await secondPhone.runSync();
  await phone.runSync();

  expect(await phone.getBoats()).toMatchObject([{ name: 'Later', lengthM: 12 }]);
});

test('the trip of a co-owner whom the backup lacks stays on their phone until they rejoin', async () => {
  const { boatId } = await signUpWithBoat();
  const { phone } = await signUpWithBoat();
  const restoreBackup = await createBackup(database);
  await addCoOwner(boatId, phone);
  await phone.runSync();
  const { trip } = await recordTrip(phone, boatId);
  await syncAndDisconnectPhone(phone);
  await restoreBackup();

  await phone.runSync();
  expect(await phone.getTrips()).toMatchObject([{ ...trip, syncState: 'rejected' }]);

  await addCoOwner(boatId, phone);
  await phone.runSync();
  expect(await phone.getTrips()).toMatchObject([{ ...trip, syncState: 'synced' }]);
});

test('an unsent edit of a trip that the server lacks is applied after the trip', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const restoreBackup = await createBackup(database);
  const { trip } = await recordTrip(phone, boatId);
  await syncAndDisconnectPhone(phone);
  await updateTrip(phone.account, trip.id, { title: 'Race' });

  await restoreBackup();
  await phone.runSync();

  expect(await phone.getTrips()).toMatchObject([{ title: 'Race', syncState: 'synced' }]);
});

test('a trip that was accepted but not yet pulled is resent', async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const restoreBackup = await createBackup(database);
  const restoreLink = phone.interceptRequests('/sync/push', (_request, forward) => {
    phone.setOnline(false);
    return forward();
  });
  const { trip } = await recordTrip(phone, boatId);
  await phone.account.sync.requestSync();

  await restoreBackup();
  restoreLink();
  await phone.runSync();

  expect(await (await signInOnNewPhone(email)).getTrips()).toMatchObject([trip]);
});

test('a trip that was pulled although the response to its push was lost is resent', async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const restoreBackup = await createBackup(database);
  const restorePush = phone.interceptRequests('/sync/push', loseResponse);
  const { trip } = await recordTrip(phone, boatId);
  await syncAndDisconnectPhone(phone);

  await restoreBackup();
  restorePush();
  await phone.runSync();

  expect(await (await signInOnNewPhone(email)).getTrips()).toMatchObject([trip]);
});

test('the uploaded chunks of a running trip are resent, and its open chunk is not', async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const restoreBackup = await createBackup(database);
  const fixes = createFixes(phone.device.now, { movingMinutes: 150 });
  await phone.account.recorder.startTrip(boatId);
  await phone.deliverFixes(fixes.slice(0, 1000));
  await syncAndDisconnectPhone(phone);

  await restoreBackup();
  await phone.runSync();
  await phone.deliverFixes(fixes.slice(1000));
  const trip = await phone.account.recorder.stopTrip();
  await phone.runSync();

  const secondPhone = await signInOnNewPhone(email);
  expect(await getTripPoints(secondPhone.account, trip)).toEqual(getExpectedPoints(fixes));
});

test("a phone without a lost trip's points keeps it until the recording phone resends it", async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const secondPhone = await signInOnNewPhone(email);
  const restoreBackup = await createBackup(database);
  await recordTrip(phone, boatId);
  await syncAndDisconnectPhone(phone);
  await syncAndDisconnectPhone(secondPhone);
  await restoreBackup();

  await secondPhone.runSync();
  expect(await secondPhone.getTrips()).toMatchObject([{ syncState: 'rejected' }]);

  await phone.runSync();
  await secondPhone.runSync();
  expect(await secondPhone.getTrips()).toMatchObject([{ syncState: 'synced' }]);
});

test('an unsent edit of a lost trip is applied once another phone has restored the trip', async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const secondPhone = await signInOnNewPhone(email);
  const restoreBackup = await createBackup(database);
  const { trip } = await recordTrip(phone, boatId);
  await syncAndDisconnectPhone(phone);
  await syncAndDisconnectPhone(secondPhone);
  await updateTrip(secondPhone.account, trip.id, { title: 'Race' });

  await restoreBackup();
  for (const nextPhone of [secondPhone, phone, secondPhone, phone]) await nextPhone.runSync();

  expect(await phone.getTrips()).toMatchObject([{ title: 'Race' }]);
});

test("another member's trip that the server lacks is removed, not resent", async () => {
  const { phone: ownerPhone, boatId } = await signUpWithBoat();
  const { phone } = await signUpWithBoat();
  await addCoOwner(boatId, phone);
  const restoreBackup = await createBackup(database);
  const { trip } = await recordTrip(ownerPhone, boatId);
  await syncAndDisconnectPhone(ownerPhone);
  await phone.runSync();
  await getTripPoints(phone.account, trip);

  await restoreBackup();
  await phone.runSync();

  expect(await phone.getTrips()).toEqual([]);
  expect(phone.getPushedEntries()).toEqual([]);
});

test('log entries and photo bytes that a restored server lacks are resent', async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const restoreBackup = await createBackup(database);
  const { trip } = await recordTrip(phone, boatId);
  const photoId = await addPhoto(phone, trip.id);
  await waitForUploads(phone);
  await syncAndDisconnectPhone(phone);
  const expectedEntries = await getEntries(phone, trip.id);

  await restoreBackup();
  await phone.runSync();
  await waitForUploads(phone);

  const secondPhone = await signInOnNewPhone(email);
  expect(await getEntries(secondPhone, trip.id)).toEqual(expectedEntries);
  expect(await getPhotoUri(secondPhone, photoId)).not.toBeNull();
});

test('a photo that the backup contains is not uploaded again', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { trip } = await recordTrip(phone, boatId);
  const photoId = await addPhoto(phone, trip.id);
  await waitForUploads(phone);
  await syncAndDisconnectPhone(phone);
  const restoreBackup = await createBackup(database);

  await restoreBackup();
  await phone.runSync();
  await waitForUploads(phone);

  expect(phone.getRequests(`/photos/${photoId}`).filter(({ body }) => body)).toHaveLength(1);
});

test("a second phone's photo is sent once the first phone has restored its trip", async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const secondPhone = await signInOnNewPhone(email);
  const restoreBackup = await createBackup(database);
  const { trip } = await recordTrip(phone, boatId);
  await syncAndDisconnectPhone(phone);
  await syncAndDisconnectPhone(secondPhone);
  await addPhoto(secondPhone, trip.id);

  await restoreBackup();
  for (const nextPhone of [secondPhone, phone, secondPhone, phone]) await nextPhone.runSync();

  expect(await getEntries(phone, trip.id, 'photo')).toHaveLength(1);
});

test('a link that a restored server lacks is removed, not resent', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const restoreBackup = await createBackup(database);
  await startTimedLink(phone, boatId);
  await syncAndDisconnectPhone(phone);

  await restoreBackup();
  await phone.runSync();
  await phone.deliverFixes(createFixes(phone.device.now));

  expect(await getShareLinks(phone)).toEqual([]);
  expect(getSentPositions(phone)).toEqual([]);
});

test('a link that was accepted but not yet pulled is not resent', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const restoreBackup = await createBackup(database);
  const restorePull = phone.interceptRequests('/sync/pull', () => Promise.reject(new TypeError()));
  await startTimedLink(phone, boatId);
  await syncAndDisconnectPhone(phone);

  await restoreBackup();
  restorePull();
  await phone.runSync();
  await phone.deliverFixes(createFixes(phone.device.now));

  expect(await getShareLinks(phone)).toEqual([]);
  expect(getSentPositions(phone)).toEqual([]);
});
