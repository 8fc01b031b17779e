import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { getStoredPhotoIds } from '../../../test/test-log';
import { setUpTestPhones } from '../../../test/test-phone';
import {
  getLastEdit,
  getLogSummary,
  recordMile,
  recordTwoMiles,
} from '../../../test/test-trip-edits';
import { deleteTrip, updateTrip } from '../trips/actions';
import { getTripPoints } from '../trips/queries';
import { mergeTrips, splitTrip, trimTrip, undoLastEdit } from './actions';
import { observeMergeCandidates } from './queries';

const { server, signUpWithBoat } = await setUpTestPhones();

async function recordOffline(recordTrips) {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  return { phone, account: phone.account, ...(await recordTrips(phone, boatId)) };
}

test("1 nm, an hour's stop and 1 nm merge into 2.0 nm at 6 kn", async () => {
  const { phone, account, first, second } = await recordOffline(recordTwoMiles);

  await mergeTrips(account, second.id, first.id);

  expect(await phone.getTrips()).toMatchObject([
    {
      id: first.id,
      endedAt: second.endedAt,
      endPlace: second.endPlace,
      distanceNm: expect.closeTo(2, 1),
      avgSogKn: expect.closeTo(6, 1),
    },
  ]);
});

test('a merge keeps both titles, both notes and the typed engine hours', async () => {
  const { phone, account, first, second } = await recordOffline(recordTwoMiles);
  await updateTrip(account, first.id, { title: 'Out', notes: 'Calm', engineMs: MINUTE_MS });
  await updateTrip(account, second.id, { title: 'Back', notes: 'Windy', engineMs: MINUTE_MS });

  await mergeTrips(account, first.id, second.id);
  await phone.runSync();

  expect(await phone.getTrips()).toMatchObject([
    { title: 'Out', notes: 'Calm\n\nBack\n\nWindy', engineMs: 2 * MINUTE_MS, syncState: 'synced' },
  ]);
});

test('a split divides the typed engine hours', async () => {
  const { phone, account, trip, firstHalf } = await recordOffline(recordMile);
  await updateTrip(account, trip.id, { engineMs: 10 * MINUTE_MS });

  await splitTrip(account, trip.id, firstHalf.to);

  const minutes = (await phone.getTrips()).map(({ engineMs }) => Math.round(engineMs / MINUTE_MS));
  expect(minutes).toEqual([5, 5]);
});

test('a synced trim can be undone after a restart', async () => {
  const { phone, account, trip, firstHalf } = await recordOffline(recordMile);
  await trimTrip(account, trip.id, firstHalf);
  await phone.runSync();
  const restarted = phone.relaunchApp();
  await restarted.waitUntilLoaded();
  expect(await getLastEdit(restarted, trip.id)).toBe('trim');

  await undoLastEdit(restarted.account, trip.id);
  await restarted.runSync();

  expect(await restarted.getTrips()).toEqual([{ ...trip, syncState: 'synced', syncError: null }]);
  expect(await getLastEdit(restarted, trip.id)).toBeNull();
});

test('several offline edits are undone in reverse order', async () => {
  const { phone, account, trip, firstHalf } = await recordOffline(recordMile);
  await splitTrip(account, trip.id, firstHalf.to);
  await mergeTrips(account, trip.id, (await phone.getTrips())[0].id);

  await undoLastEdit(account, trip.id);
  await undoLastEdit(account, trip.id);
  await phone.runSync();

  expect(await phone.getTrips()).toEqual([{ ...trip, syncState: 'synced', syncError: null }]);
});

test('undoing a split keeps a note that was typed on the second part', async () => {
  const { phone, account, trip, firstHalf } = await recordOffline(recordMile);
  await splitTrip(account, trip.id, firstHalf.to);
  const [second] = await phone.getTrips();
  await updateTrip(account, second.id, { notes: 'Seals' });

  await undoLastEdit(account, second.id);

  expect(await phone.getTrips()).toMatchObject([{ id: trip.id, notes: 'Seals' }]);
});

test('deleting one part of a split keeps the track and the photo of the other', async () => {
  const { phone, account, trip, firstHalf, photoId } = await recordOffline(recordMile);
  await splitTrip(account, trip.id, firstHalf.to);

  await deleteTrip(account, trip.id);
  await phone.runSync();
  phone.setOnline(false);

  expect(await getLogSummary(phone)).toEqual([{ distanceNm: 0.5, photoIds: [photoId] }]);
  expect(await getTripPoints(account, (await phone.getTrips())[0])).not.toEqual([]);
  expect(getStoredPhotoIds(phone)).toContain(photoId);
});

test('deleting a trip frees a recording that a trim had cut off entirely', async () => {
  const { phone, account, first, second } = await recordOffline(recordTwoMiles);
  await mergeTrips(account, first.id, second.id);
  await trimTrip(account, first.id, { from: first.startedAt, to: first.endedAt });

  await deleteTrip(account, first.id);
  await phone.runSync();

  const serverChunks = await server.services.database
    .selectFrom('chunks')
    .select('index')
    .where('recordingId', '=', second.ranges[0].recordingId)
    .execute();
  expect(serverChunks).toEqual([]);
  expect(await account.store.countRows('chunk')).toBe(0);
});

test('a trim that leaves no track is refused', async () => {
  const { account, trip } = await recordOffline(recordMile);
  const span = { from: trip.endedAt, to: trip.startedAt };
  await expect(trimTrip(account, trip.id, span)).rejects.toThrow('Keep more of the track');
});

test('a split at the start is refused', async () => {
  const { account, trip } = await recordOffline(recordMile);
  await expect(splitTrip(account, trip.id, trip.startedAt)).rejects.toThrow('Choose a point');
});

test("the boat's next trip is a merge candidate", async () => {
  const { account, first, second } = await recordOffline(recordTwoMiles);
  const candidates = await firstValueFrom(observeMergeCandidates(account, first.id));
  expect(candidates).toMatchObject([{ id: second.id }]);
});
