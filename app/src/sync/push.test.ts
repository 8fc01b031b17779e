import { PUSH_MAX_BYTES, PUSH_MAX_ENTRIES } from '@boat-logging/core/sync/routes';
import { TRIP_NOTES_MAX_LENGTH } from '@boat-logging/core/trips/trip';
import { expect, test } from 'vitest';
import { loseResponse, setUpTestPhones } from '../../test/test-phone';
import { recordTrip } from '../../test/test-voyages';
import { updateBoat } from '../features/boats/actions';
import { updateTrip } from '../features/trips/actions';
import { getTripPoints } from '../features/trips/queries';

const { signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();

async function recordOffline(hours) {
  const { phone, email, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  return { phone, email, ...(await recordTrip(phone, boatId, hours * 60)) };
}

test('a trip recorded offline appears on a second phone with its points', async () => {
  const { phone, email, trip, expectedPoints } = await recordOffline(0.5);

  await phone.runSync();

  const secondPhone = await signInOnNewPhone(email);
  expect(await secondPhone.getTrips()).toEqual([{ ...trip, syncState: 'synced', syncError: null }]);
  expect(await getTripPoints(secondPhone.account, trip)).toEqual(expectedPoints);
});

test('a 72 h passage syncs whole although the link drops halfway', async () => {
  const { phone, email, trip, expectedPoints } = await recordOffline(72);
  const { pendingCount } = await phone.getSyncStatus();
  const restoreLink = phone.interceptRequests('/sync/push', (request, forward) => {
    // A chunk holds an hour, and the chunks come first.
    if (phone.getPushedEntries().length < 36) return forward();
    phone.setOnline(false);
    return loseResponse(request, forward);
  });
  await phone.runSync();
  const secondPhone = await signInOnNewPhone(email);
  expect((await phone.getSyncStatus()).pendingCount).toBeLessThan(pendingCount);
  expect(await secondPhone.getTrips()).toEqual([]);

  restoreLink();
  await phone.runSync();
  await secondPhone.runSync();

  expect(expectedPoints.length).toBeGreaterThanOrEqual(51_840);
  expect(await secondPhone.getTrips()).toMatchObject([trip]);
  expect(await getTripPoints(secondPhone.account, trip)).toEqual(expectedPoints);
});

test('a 24 h trip is uploaded in 3 requests or fewer', async () => {
  const { phone } = await recordOffline(24);

  await phone.runSync();

  expect(await phone.getTrips()).toMatchObject([{ syncState: 'synced' }]);
  expect(phone.getRequests('/sync/push').length).toBeLessThanOrEqual(3);
});

test('a link that completes only requests under 20 KB still uploads a 24 h trip', async () => {
  const { phone } = await recordOffline(24);
  phone.interceptRequests('/sync/push', ({ body }, forward) =>
    body.length < 20_000 ? forward() : Promise.reject(new TypeError('Network request failed')),
  );

  for (let attempt = 0; attempt < 5; attempt++) await phone.runSync();

  expect(await phone.getTrips()).toMatchObject([{ syncState: 'synced' }]);
});

test('a backlog of small edits is split at the entry limit', async () => {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  for (let index = 0; index <= PUSH_MAX_ENTRIES; index++) {
    await updateBoat(phone.account, boatId, { name: `Tern ${index}` });
  }

  await phone.runSync();

  const bodies = phone.getRequests('/sync/push').map(({ body }) => JSON.parse(body));
  expect(bodies.map(({ entries }) => entries.length)).toEqual([PUSH_MAX_ENTRIES, 1]);
  expect(await phone.getBoats()).toMatchObject([{ name: `Tern ${PUSH_MAX_ENTRIES}` }]);
});

test('requests of multi-byte text stay well under the byte limit', async () => {
  const { phone, trip } = await recordOffline(0.5);
  for (let index = 0; index < 80; index++) {
    const notes = String(index).padEnd(TRIP_NOTES_MAX_LENGTH, '海');
    await updateTrip(phone.account, trip.id, { notes });
  }

  await phone.runSync();

  const byteCounts = phone.getRequests('/sync/push').map(({ body }) => Buffer.byteLength(body));
  expect(Math.max(...byteCounts)).toBeLessThan(PUSH_MAX_BYTES / 2);
  expect((await phone.getSyncStatus()).pendingCount).toBe(0);
});

test('a trip whose push response is lost is stored once', async () => {
  const { phone, email, trip } = await recordOffline(0.5);
  const restoreLink = phone.interceptRequests('/sync/push', loseResponse);
  await phone.runSync();

  restoreLink();
  await phone.runSync();

  expect(await phone.getTrips()).toMatchObject([{ id: trip.id, syncState: 'synced' }]);
  expect(await (await signInOnNewPhone(email)).getTrips()).toHaveLength(1);
});

test("an edit whose response is lost does not overwrite another phone's later edit", async () => {
  const { phone, email, boatId } = await signUpWithBoat();
  const restoreLink = phone.interceptRequests('/sync/push', loseResponse);
  await updateBoat(phone.account, boatId, { name: 'Earlier' });
  await phone.runSync();
  const secondPhone = await signInOnNewPhone(email);
  await updateBoat(secondPhone.account, boatId, { name: 'Later' });
  await secondPhone.runSync();

  restoreLink();
  await phone.runSync();

  expect(await phone.getBoats()).toMatchObject([{ name: 'Later', syncState: 'synced' }]);
});

test('an accepted trip stays visible when the link drops before the next pull', async () => {
  const { phone, trip } = await recordOffline(0.5);
  phone.interceptRequests('/sync/push', (_request, forward) => {
    phone.setOnline(false);
    return forward();
  });

  await phone.runSync();

  expect(await phone.getTrips()).toMatchObject([{ id: trip.id, syncState: 'synced' }]);
});

test('a trip is uploaded although every pull fails', async () => {
  const { phone, email, trip } = await recordOffline(0.5);
  phone.interceptRequests('/sync/pull', loseResponse);

  await phone.runSync();

  expect(await (await signInOnNewPhone(email)).getTrips()).toMatchObject([{ id: trip.id }]);
});
