import { describe, expect, test } from 'vitest';
import {
  addPhoto,
  getEntries,
  getPhotoUri,
  getStoredPhotoIds,
  waitForUploads,
} from '../../../test/test-log';
import { getMembers, setUpSharedBoats } from '../../../test/test-members';
import { failRequest } from '../../../test/test-phone';
import { recordTrip } from '../../../test/test-voyages';
import { getTripPoints } from '../trips/queries';
import { leaveBoat, removeMember, transferOwnership } from './actions';
import { getSkipperName } from './skipper-names';

const { addCoOwner, createSharedBoat, signUpOwnerAndInvitee } = await setUpSharedBoats();

/** Ben joins after Ada has logged a trip with a photo. */
async function joinBoatWithHistory() {
  const { ada, ben, boatId } = await signUpOwnerAndInvitee();
  const { trip, expectedPoints } = await recordTrip(ada, boatId);
  const photoId = await addPhoto(ada, trip.id);
  await waitForUploads(ada);
  await ada.runSync();
  await addCoOwner(ada, boatId, ben);
  return { ada, ben, boatId, trip, expectedPoints, photoId };
}

describe('a new co-owner', () => {
  test("gets the boat's earlier trips with their tracks, logs and photos", async () => {
    const { ada, ben, trip, expectedPoints, photoId } = await joinBoatWithHistory();

    expect(await ben.getTrips()).toMatchObject([trip]);
    expect(await getTripPoints(ben.account, trip)).toEqual(expectedPoints);
    expect(await getEntries(ben, trip.id)).toEqual(await getEntries(ada, trip.id));
    expect(await getPhotoUri(ben, photoId)).toContain(photoId);
  });

  test("sees each trip's skipper", async () => {
    const { ben, boatId, trip } = await joinBoatWithHistory();
    const { trip: ownTrip } = await recordTrip(ben, boatId);

    const members = await getMembers(ben, boatId);

    expect(getSkipperName(trip, members)).toBe('Ada');
    expect(getSkipperName(ownTrip, members)).toBe('You');
  });
});

describe('a removed co-owner', () => {
  test('loses the history, with the downloaded tracks and photos', async () => {
    const { ada, ben, boatId, trip, photoId } = await joinBoatWithHistory();
    await getTripPoints(ben.account, trip);
    await getPhotoUri(ben, photoId);

    await removeMember(ada.account, boatId, ben.account.userId);
    await ben.runSync();

    for (const table of ['boat', 'member', 'trip', 'logEntry', 'chunk']) {
      expect(await ben.account.store.getRows(table)).toEqual([]);
    }
    await expect.poll(() => getStoredPhotoIds(ben)).toEqual([]);
  });

  test('is still named as the skipper of their trips', async () => {
    const { ada, ben, boatId } = await createSharedBoat();
    await recordTrip(ben, boatId);
    await ben.runSync();

    await removeMember(ada.account, boatId, ben.account.userId);

    const [trip] = await ada.getTrips();
    expect(getSkipperName(trip, await getMembers(ada, boatId))).toBe('Ben');
  });

  test("uploads a synced entry's photo before deleting its file", async () => {
    const { ada, ben, boatId } = await createSharedBoat();
    const { trip } = await recordTrip(ben, boatId);
    ben.setOnline(false);
    const photoId = await addPhoto(ben, trip.id);
    const restoreUploads = ben.interceptRequests(`/photos/${photoId}`, failRequest);
    await ben.runSync();
    await removeMember(ada.account, boatId, ben.account.userId);
    await ben.runSync();

    restoreUploads();
    await waitForUploads(ben);

    expect(await getPhotoUri(ada, photoId)).toContain(photoId);
    await expect.poll(() => getStoredPhotoIds(ben)).toEqual([]);
  });

  test('gets the whole history on rejoining, with what was logged meanwhile', async () => {
    const { ada, ben, boatId, trip } = await joinBoatWithHistory();
    await removeMember(ada.account, boatId, ben.account.userId);
    await ben.runSync();
    const { trip: laterTrip } = await recordTrip(ada, boatId);
    await ada.runSync();

    await addCoOwner(ada, boatId, ben);
    await ben.runSync();

    expect(await ben.getTrips()).toMatchObject([laterTrip, trip]);
  });
});

describe('leaving', () => {
  test('pushes an unsent trip first', async () => {
    const { ada, ben, boatId } = await createSharedBoat();
    const restorePushes = ben.interceptRequests('/sync/push', failRequest);
    const { trip } = await recordTrip(ben, boatId);
    await ben.runSync();
    restorePushes();

    await leaveBoat(ben.account, boatId);
    await ada.runSync();

    expect(await ada.getTrips()).toMatchObject([trip]);
    expect(await ben.getBoats()).toEqual([]);
  });

  test('is refused while a change cannot be pushed', async () => {
    const { ben, boatId } = await createSharedBoat();
    ben.interceptRequests('/sync/push', failRequest);
    await recordTrip(ben, boatId);

    await expect(leaveBoat(ben.account, boatId)).rejects.toThrow('must sync before you leave');

    await ben.runSync();
    expect(await ben.getBoats()).toHaveLength(1);
  });

  test('is refused during a trip on the boat', async () => {
    const { ben, boatId } = await createSharedBoat();
    await ben.account.recorder.startTrip(boatId);

    await expect(leaveBoat(ben.account, boatId)).rejects.toThrow('Stop your trip');
  });

  test('is possible for an owner who has handed over ownership', async () => {
    const { ada, ben, boatId } = await createSharedBoat();
    await transferOwnership(ada.account, boatId, ben.account.userId);

    await leaveBoat(ada.account, boatId);
    await ben.runSync();

    expect(await getMembers(ben, boatId)).toMatchObject([
      { name: 'Ada', isActive: false, isOwner: false },
      { name: 'Ben', isActive: true, isOwner: true },
    ]);
  });
});
