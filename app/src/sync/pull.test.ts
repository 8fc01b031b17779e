import { chunk } from 'es-toolkit/array';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { PULL_PAGE_SIZE } from '../../../server/src/features/sync/pull';
import { PASSWORD, signUp } from '../../../server/test/api-client';
import { buildRecording, buildTripCreate } from '../../../server/test/entries';
import { setUpTestPhones, silenceWarnings } from '../../test/test-phone';
import { recordTrip } from '../../test/test-voyages';
import { deleteBoat, updateBoat } from '../features/boats/actions';
import { deleteTrip, updateTrip } from '../features/trips/actions';

const { server, createPhone, signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();

/** Two offline phones of one user, with the same synced trip. */
async function createTwoPhones() {
  const { phone, email, boatId } = await signUpWithBoat();
  const { trip } = await recordTrip(phone, boatId);
  await phone.runSync();
  const secondPhone = await signInOnNewPhone(email);
  phone.setOnline(false);
  secondPhone.setOnline(false);
  return { phone, secondPhone, boatId, trip };
}

async function syncPhonesInOrder(...phones) {
  for (const phone of phones) await phone.runSync();
}

test('edits to different fields on two phones are both kept', async () => {
  const { phone, secondPhone, trip } = await createTwoPhones();
  await updateTrip(phone.account, trip.id, { title: 'Race', notes: '' });
  await updateTrip(secondPhone.account, trip.id, { title: '', notes: 'Won' });

  await syncPhonesInOrder(phone, secondPhone, phone);

  expect(await phone.getTrips()).toMatchObject([{ title: 'Race', notes: 'Won' }]);
  expect(await secondPhone.getTrips()).toEqual(await phone.getTrips());
});

test('of two edits to one field, the last to reach the server wins on both phones', async () => {
  const { phone, secondPhone, trip } = await createTwoPhones();
  await updateTrip(secondPhone.account, trip.id, { title: 'Cruise' });
  await updateTrip(phone.account, trip.id, { title: 'Race' });

  await syncPhonesInOrder(phone, secondPhone, phone);

  expect(await phone.getTrips()).toMatchObject([{ title: 'Cruise' }]);
  expect(await secondPhone.getTrips()).toEqual(await phone.getTrips());
});

test('a deletion wins over an edit, and the editor is told', async () => {
  const { phone, secondPhone, trip } = await createTwoPhones();
  await updateTrip(phone.account, trip.id, { title: 'Race' });
  await deleteTrip(secondPhone.account, trip.id);

  await syncPhonesInOrder(secondPhone, phone);

  expect(await phone.getTrips()).toEqual([]);
  expect(phone.device.toasts).toMatchObject([{ message: 'This trip has been deleted' }]);
});

test('a pull does not overwrite an unsent edit', async () => {
  const { phone, secondPhone, trip } = await createTwoPhones();
  phone.interceptRequests('/sync/push', () => Promise.reject(new TypeError('Network error')));
  await updateTrip(phone.account, trip.id, { title: 'Race' });
  await updateTrip(secondPhone.account, trip.id, { title: 'Cruise', notes: 'Won' });

  await syncPhonesInOrder(secondPhone, phone);

  expect(await phone.getTrips()).toMatchObject([
    { title: 'Race', notes: 'Won', syncState: 'pending' },
  ]);
});

test("a deleted boat is purged, apart from the user's unsent trips", async () => {
  const { phone, secondPhone, boatId } = await createTwoPhones();
  const { trip: unsentTrip } = await recordTrip(phone, boatId);
  await deleteBoat(secondPhone.account, boatId);

  await syncPhonesInOrder(secondPhone, phone);

  expect(await phone.getBoats()).toEqual([]);
  expect(await phone.getTrips()).toMatchObject([{ id: unsentTrip.id }]);
  expect(await phone.account.store.countRows('chunk')).toBe(1);
});

test('a scope that the server omits without removing it is not purged', async () => {
  const { phone, boatId, trip } = await createTwoPhones();
  await sql`delete from boat_members where boat_id = ${boatId}`.execute(server.services.database);

  await phone.runSync();

  expect(await phone.getTrips()).toMatchObject([{ id: trip.id }]);
});

test('a page that cannot be saved is pulled again', async () => {
  silenceWarnings();
  const { phone, secondPhone, boatId } = await createTwoPhones();
  await updateBoat(secondPhone.account, boatId, { name: 'Petrel' });
  const restoreWrites = phone.failWrites('boat');
  await syncPhonesInOrder(secondPhone, phone);

  restoreWrites();
  await phone.runSync();

  expect(await phone.getBoats()).toMatchObject([{ name: 'Petrel' }]);
});

test('an interrupted first pull resumes after its last saved page', async () => {
  const client = await signUp(server);
  const { userId, email } = client;
  const { entityId: boatId } = await client.createBoat();
  const recording = buildRecording(userId);
  const tripEntries = Array.from({ length: PULL_PAGE_SIZE }, () =>
    buildTripCreate({ userId, boatId, ranges: [recording.range] }),
  );
  for (const entries of chunk([...recording.entries, ...tripEntries], 100)) {
    await client.applyEntries(...entries);
  }
  const phone = createPhone();
  // The link drops after each page.
  phone.interceptRequests('/sync/pull', (_request, forward) => {
    phone.setOnline(false);
    return forward();
  });
  await phone.auth.signIn({ email, password: PASSWORD });
  await phone.account.sync.requestSync();
  expect((await phone.getSyncStatus()).hasPulled).toBe(false);

  await phone.runSync();

  expect((await phone.getSyncStatus()).hasPulled).toBe(true);
  expect(await phone.getTrips()).toHaveLength(PULL_PAGE_SIZE);
});
