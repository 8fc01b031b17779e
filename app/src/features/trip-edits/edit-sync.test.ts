import { expect, test } from 'vitest';
import { getEntries, getPhotoUri, waitForUploads } from '../../../test/test-log';
import { setUpSharedBoats } from '../../../test/test-members';
import { BOAT_DETAILS, failRequest, loseResponse } from '../../../test/test-phone';
import {
  getLastEdit,
  getLogSummary,
  recordMile,
  recordTwoMiles,
  syncInOrder,
} from '../../../test/test-trip-edits';
import { createBoat, deleteBoat } from '../boats/actions';
import { deleteLogEntry } from '../log-entries/actions';
import { removeMember } from '../members/actions';
import { shareTripLink } from '../sharing/actions';
import { deleteTrip } from '../trips/actions';
import { getTripPoints } from '../trips/queries';
import { mergeTrips, moveTrip, splitTrip, trimTrip, undoLastEdit } from './actions';

const { server, createSharedBoat, signInOnNewPhone } = await setUpSharedBoats();

/** Ben records on Ada's boat, and has a boat of his own and a second phone. All have synced. */
async function recordOnSharedBoat(recordTrips) {
  const { ada, ben, boatId } = await createSharedBoat();
  const ownBoatId = await createBoat(ben.account, BOAT_DETAILS);
  const recorded = await recordTrips(ben, boatId);
  await syncInOrder(ben, ada);
  await waitForUploads(ben);
  const secondPhone = await signInOnNewPhone((await ben.getUser()).email);

  async function expectEveryLog(expectedSummary) {
    await syncInOrder(ben, secondPhone, ada);
    for (const phone of [ben, secondPhone, ada]) {
      expect(await getLogSummary(phone)).toEqual(expectedSummary);
    }
  }
  return { ada, ben, secondPhone, boatId, ownBoatId, expectEveryLog, ...recorded };
}

test('two trips with a photo each merge and split back on every phone', async () => {
  const { ben, secondPhone, first, second, photoIds, expectEveryLog } =
    await recordOnSharedBoat(recordTwoMiles);

  await mergeTrips(ben.account, first.id, second.id);
  await expectEveryLog([{ distanceNm: 2, photoIds }]);
  expect(await getPhotoUri(secondPhone, photoIds[1])).toContain(photoIds[1]);

  await splitTrip(secondPhone.account, first.id, second.startedAt);
  await secondPhone.runSync();
  await expectEveryLog(photoIds.map((id) => ({ distanceNm: 1, photoIds: [id] })));
  expect(await ben.getTrips()).toMatchObject([{ ranges: second.ranges }, { ranges: first.ranges }]);
});

test('an entry that is trimmed off reaches only its author', async () => {
  const { ada, ben, secondPhone, trip, firstHalf } = await recordOnSharedBoat(recordMile);
  const [{ id }] = await getEntries(ada, trip.id, 'photo');

  await trimTrip(ben.account, trip.id, firstHalf);
  await syncInOrder(ben, secondPhone, ada);

  expect(await ada.account.store.getRowsBy('logEntry', 'id', [id])).toEqual([]);
  expect(await secondPhone.account.store.getRowsBy('logEntry', 'id', [id])).toHaveLength(1);
});

test('a co-owner gets the whole track and log when a trim is undone', async () => {
  const { ada, ben, trip, firstHalf, photoId, expectEveryLog } =
    await recordOnSharedBoat(recordMile);
  await trimTrip(ben.account, trip.id, firstHalf);
  await syncInOrder(ben, ada);
  await getTripPoints(ada.account, (await ada.getTrips())[0]);

  await undoLastEdit(ben.account, trip.id);

  await expectEveryLog([{ distanceNm: 1, photoIds: [photoId] }]);
  expect(await getTripPoints(ada.account, trip)).toEqual(await getTripPoints(ben.account, trip));
});

test('a link shows only what its trip covers after a trim', async () => {
  const { ben, trip, firstHalf } = await recordOnSharedBoat(recordMile);
  const { token } = await shareTripLink(ben.account, { trip, isWholeTrack: true });
  async function getEasternLimit() {
    await ben.runSync();
    const page = await (await fetch(`${server.url}/w/${token}`)).text();
    return Math.max(...[...page.matchAll(/\[50\.\d+,(-[\d.]+)\]/g)].map(([, lon]) => Number(lon)));
  }
  const points = await getTripPoints(ben.account, trip);
  expect(await getEasternLimit()).toBeCloseTo(points.at(-1).lon, 4);

  await trimTrip(ben.account, trip.id, firstHalf);

  expect(await getEasternLimit()).toBeCloseTo(points.findLast(({ t }) => t <= firstHalf.to).lon, 4);
});

test('a link made after an offline trim is not pushed before the trim', async () => {
  const { ben, trip, firstHalf } = await recordOnSharedBoat(recordMile);
  ben.setOnline(false);
  await trimTrip(ben.account, trip.id, firstHalf);
  await shareTripLink(ben.account, { trip, isWholeTrack: true });

  await ben.runSync();

  const names = ben.getPushedEntries().map(({ name }) => name);
  expect(names.slice(-2)).toEqual(['trip.setTrack', 'shareLink.create']);
});

test("a moved trip and its log leave the former boat's members", async () => {
  const { ada, ben, ownBoatId, trip } = await recordOnSharedBoat(recordMile);

  await moveTrip(ben.account, trip.id, ownBoatId);
  await syncInOrder(ben, ada);

  expect(await ada.getTrips()).toEqual([]);
  expect(await ada.account.store.countRows('logEntry')).toBe(0);
});

test('a moved trip keeps its log when the former boat is deleted', async () => {
  const { ada, ben, secondPhone, boatId, ownBoatId, trip, photoId } =
    await recordOnSharedBoat(recordMile);
  await moveTrip(ben.account, trip.id, ownBoatId);
  await ben.runSync();

  await deleteBoat(ada.account, boatId);
  await syncInOrder(ada, secondPhone);

  expect(await secondPhone.getTrips()).toMatchObject([{ boatId: ownBoatId }]);
  expect(await getLogSummary(secondPhone)).toEqual([{ distanceNm: 1, photoIds: [photoId] }]);
});

test('undoing a move returns the trip and its log to the co-owner', async () => {
  const { ada, ben, ownBoatId, trip, photoId, expectEveryLog } =
    await recordOnSharedBoat(recordMile);
  await moveTrip(ben.account, trip.id, ownBoatId);
  await syncInOrder(ben, ada);

  await undoLastEdit(ben.account, trip.id);

  await expectEveryLog([{ distanceNm: 1, photoIds: [photoId] }]);
});

test('a photo can be deleted before the move of its trip has synced', async () => {
  const { ben, secondPhone, ownBoatId, trip } = await recordOnSharedBoat(recordMile);
  ben.setOnline(false);
  await moveTrip(ben.account, trip.id, ownBoatId);

  await deleteLogEntry(ben.account, (await getEntries(ben, trip.id, 'photo'))[0].id);
  await syncInOrder(ben, secondPhone);

  expect(await getLogSummary(secondPhone)).toEqual([{ distanceNm: 1, photoIds: [] }]);
});

test('a move to a boat that was deleted meanwhile leaves the trip where it was', async () => {
  const { ben, secondPhone, boatId, ownBoatId, trip, photoId, expectEveryLog } =
    await recordOnSharedBoat(recordMile);
  const restorePushes = ben.interceptRequests('/sync/push', failRequest);
  await moveTrip(ben.account, trip.id, ownBoatId);
  await deleteBoat(secondPhone.account, ownBoatId);
  await syncInOrder(secondPhone, ben);

  restorePushes();

  await expectEveryLog([{ distanceNm: 1, photoIds: [photoId] }]);
  expect(await ben.account.store.getRows('trip')).toMatchObject([{ scope_id: boatId }]);
});

test('a merge into a trip that another phone deleted keeps the second trip', async () => {
  const { ben, secondPhone, first, second, photoIds, expectEveryLog } =
    await recordOnSharedBoat(recordTwoMiles);
  ben.setOnline(false);
  await mergeTrips(ben.account, first.id, second.id);

  await deleteTrip(secondPhone.account, first.id);
  await secondPhone.runSync();

  await expectEveryLog([{ distanceNm: 1, photoIds: [photoIds[1]] }]);
});

test('a rejected split also cancels the deletion of its first part', async () => {
  const { ben, secondPhone, trip, firstHalf, photoId, expectEveryLog } =
    await recordOnSharedBoat(recordMile);
  ben.setOnline(false);
  await splitTrip(ben.account, trip.id, firstHalf.to);
  await deleteTrip(ben.account, trip.id);

  await trimTrip(secondPhone.account, trip.id, { from: firstHalf.to, to: trip.endedAt });
  await secondPhone.runSync();

  await expectEveryLog([{ distanceNm: 0.5, photoIds: [photoId] }]);
  expect(ben.device.toasts.at(-1).message).toContain('changed on another phone');
  expect(await getLastEdit(ben, trip.id)).toBeNull();
});

test('a split whose response is lost is applied once', async () => {
  const { ben, trip, firstHalf, photoId, expectEveryLog } = await recordOnSharedBoat(recordMile);
  const restoreResponses = ben.interceptRequests('/sync/push', loseResponse);
  await splitTrip(ben.account, trip.id, firstHalf.to);
  await ben.runSync();

  restoreResponses();

  await expectEveryLog([
    { distanceNm: 0.5, photoIds: [] },
    { distanceNm: 0.5, photoIds: [photoId] },
  ]);
});

test('unsent trips that were merged stay whole when the server rejects them', async () => {
  const { ada, ben, boatId } = await createSharedBoat();
  ben.setOnline(false);
  const { first, second, photoIds } = await recordTwoMiles(ben, boatId);
  await mergeTrips(ben.account, first.id, second.id);

  await removeMember(ada.account, boatId, ben.account.userId);
  await ben.runSync();

  expect(await getLogSummary(ben)).toEqual(
    photoIds.map((id) => ({ distanceNm: 1, photoIds: [id] })),
  );
  expect(await getTripPoints(ben.account, second)).not.toEqual([]);
});
