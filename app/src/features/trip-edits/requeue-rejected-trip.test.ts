import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { addPhoto, getEntries, getPhotoUri, waitForUploads } from '../../../test/test-log';
import { setUpSharedBoats } from '../../../test/test-members';
import { BOAT_DETAILS } from '../../../test/test-phone';
import { recordTrip } from '../../../test/test-voyages';
import { createBoat } from '../boats/actions';
import { addNote } from '../log-entries/actions';
import { removeMember } from '../members/actions';
import { updateTrip } from '../trips/actions';
import { getTripPoints, observeBoatTotals } from '../trips/queries';
import { moveTrip } from './actions';

const { addCoOwner, createSharedBoat, signInOnNewPhone } = await setUpSharedBoats();

/** Ben logs a trip offline, is removed meanwhile, and then adds a boat of his own. */
async function recordRejectedTrip() {
  const { ada, ben, boatId } = await createSharedBoat();
  ben.setOnline(false);
  const { trip, expectedPoints } = await recordTrip(ben, boatId);
  await addNote(ben.account, 'Reefed', trip.startedAt);
  const photoId = await addPhoto(ben, trip.id);
  await updateTrip(ben.account, trip.id, { title: 'Evening sail' });
  await removeMember(ada.account, boatId, ben.account.userId);
  await ben.runSync();
  const ownBoatId = await createBoat(ben.account, BOAT_DETAILS);
  return { ada, ben, boatId, ownBoatId, trip, expectedPoints, photoId };
}

test('a moved trip reaches the server with its edits, track, log entries and photo', async () => {
  const { ben, ownBoatId, trip, expectedPoints, photoId } = await recordRejectedTrip();
  const expectedEntries = (await getEntries(ben, trip.id)).map(({ id, content }) => ({
    id,
    content,
  }));

  await moveTrip(ben.account, trip.id, ownBoatId);
  await ben.runSync();
  await waitForUploads(ben);

  const otherPhone = await signInOnNewPhone((await ben.getUser()).email);
  expect(await otherPhone.getTrips()).toMatchObject([{ boatId: ownBoatId, title: 'Evening sail' }]);
  expect(await getTripPoints(otherPhone.account, trip)).toEqual(expectedPoints);
  expect(await getEntries(otherPhone, trip.id)).toMatchObject(expectedEntries);
  expect(await getEntries(otherPhone, trip.id, 'note')).toHaveLength(1);
  expect(await getPhotoUri(otherPhone, photoId)).toContain(photoId);
});

test('a trip moved offline counts for its new boat at once', async () => {
  const { ben, ownBoatId, trip } = await recordRejectedTrip();
  ben.setOnline(false);

  await moveTrip(ben.account, trip.id, ownBoatId);

  const totals = await firstValueFrom(observeBoatTotals(ben.account, ownBoatId));
  expect(totals.tripCount).toBe(1);
  expect(await ben.account.store.getRows('trip')).toMatchObject([
    { scope_id: ownBoatId, sync_state: 'pending' },
  ]);
});

test('a rejected trip can go to its original boat after rejoining', async () => {
  const { ada, ben, boatId, trip } = await recordRejectedTrip();
  await addCoOwner(ada, boatId, ben);

  await moveTrip(ben.account, trip.id, boatId);
  await ben.runSync();
  await ada.runSync();

  expect(await ada.getTrips()).toMatchObject([{ id: trip.id }]);
});
