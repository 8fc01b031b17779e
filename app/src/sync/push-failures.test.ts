import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { BOAT_DETAILS, setUpTestPhones } from '../../test/test-phone';
import { recordTrip } from '../../test/test-voyages';
import { updateSettings } from '../features/accounts/actions';
import { createBoat, deleteBoat, updateBoat } from '../features/boats/actions';
import { deleteTrip } from '../features/trips/actions';
import { getTripPoints } from '../features/trips/queries';

const { server, signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();
const { database } = server.services;

describe('an entry that fails on the server', () => {
  /** Makes PostgreSQL fail inserts and updates on `table`, until the result is called. */
  async function failServerWrites(table) {
    await sql`
      create function fail_write() returns trigger language plpgsql
        as $$ begin raise 'Injected failure'; end $$;
      create trigger fail_write before insert or update on ${sql.table(table)}
        execute function fail_write();
    `.execute(database);
    const restoreWrites = () => sql`drop function if exists fail_write cascade`.execute(database);
    onTestFinished(restoreWrites);
    return restoreWrites;
  }

  async function exhaustAttempts(phone) {
    for (let attempt = 0; attempt < 5; attempt++) await phone.runSync();
  }

  async function recordWithFailedChunks() {
    const { phone, email, boatId } = await signUpWithBoat();
    const restoreWrites = await failServerWrites('chunks');
    const recorded = await recordTrip(phone, boatId, 90);
    await exhaustAttempts(phone);
    return { phone, email, boatId, restoreWrites, ...recorded };
  }

  test('is retried without the user after a brief failure', async () => {
    const { phone, boatId } = await signUpWithBoat();
    const restoreWrites = await failServerWrites('boats');
    await updateBoat(phone.account, boatId, { name: 'Petrel' });
    await phone.runSync();

    await restoreWrites();
    await phone.runSync();

    expect(await phone.getBoats()).toMatchObject([{ name: 'Petrel', syncState: 'synced' }]);
  });

  test('is suspended visibly with its dependants', async () => {
    const { phone } = await recordWithFailedChunks();

    // Two chunks, the trip and its four weather observations.
    expect(await phone.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 7 });
    expect(await phone.getTrips()).toMatchObject([
      { syncState: 'failed', syncError: expect.any(String) },
    ]);
  });

  test('does not hold up unrelated entries', async () => {
    const { phone, email } = await recordWithFailedChunks();

    await updateSettings(phone.account, { units: 'metric' });
    await phone.runSync();

    expect(await (await signInOnNewPhone(email)).getUser()).toMatchObject({ units: 'metric' });
  });

  test('syncs with its dependants when the user retries', async () => {
    const { phone, email, trip, expectedPoints, restoreWrites } = await recordWithFailedChunks();
    await restoreWrites();

    await phone.account.sync.retryFailed();

    const secondPhone = await signInOnNewPhone(email);
    expect(await getTripPoints(secondPhone.account, trip)).toEqual(expectedPoints);
  });

  test('is retried when the app is opened again', async () => {
    const { phone, restoreWrites } = await recordWithFailedChunks();
    await restoreWrites();

    phone.device.isForeground$.next(false);
    phone.device.isForeground$.next(true);

    await expect.poll(phone.getTrips, { timeout: 20_000 }).toMatchObject([{ syncState: 'synced' }]);
  });

  test('is discarded when the user deletes its trip', async () => {
    const { phone, trip } = await recordWithFailedChunks();

    await deleteTrip(phone.account, trip.id);
    await phone.runSync();

    expect(await phone.account.store.getRows('outbox')).toEqual([]);
  });

  test("is discarded when the user deletes its trip's boat", async () => {
    const { phone, boatId } = await recordWithFailedChunks();

    await deleteBoat(phone.account, boatId);
    await phone.runSync();

    expect(await phone.getTrips()).toEqual([]);
    expect(await phone.account.store.getRows('outbox')).toEqual([]);
  });

  test("suspends a boat's trips when it creates the boat", async () => {
    const { phone } = await signUpWithBoat();
    await failServerWrites('boats');
    await recordTrip(phone, await createBoat(phone.account, BOAT_DETAILS));

    await exhaustAttempts(phone);

    expect(await phone.getTrips()).toMatchObject([{ syncState: 'failed' }]);
  });

  test("does not suspend a boat's trips when it only edits the boat", async () => {
    const { phone, boatId } = await signUpWithBoat();
    await failServerWrites('boats');
    await updateBoat(phone.account, boatId, { name: 'Petrel' });
    await recordTrip(phone, boatId);

    await exhaustAttempts(phone);

    expect(await phone.getBoats()).toMatchObject([{ name: 'Petrel', syncState: 'failed' }]);
    expect(await phone.getTrips()).toMatchObject([{ syncState: 'synced' }]);
  });

  test('is isolated when it invalidates its whole request', async () => {
    const { phone, boatId } = await signUpWithBoat();
    phone.setOnline(false);
    vi.spyOn(phone.device.services, 'generateUuid').mockReturnValueOnce('not-a-uuid');
    await updateBoat(phone.account, boatId, { name: 'Petrel' });
    await updateSettings(phone.account, { units: 'metric' });

    await phone.runSync();
    await exhaustAttempts(phone);

    expect(await phone.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 1 });
  });
});
