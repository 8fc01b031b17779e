import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { BOAT_DETAILS, setUpTestPhones } from '../../test/test-phone';
import { recordTrip } from '../../test/test-voyages';
import { deleteBoat, updateBoat } from '../features/boats/actions';
import { deleteTrip, updateTrip } from '../features/trips/actions';
import { getTripPoints } from '../features/trips/queries';

const { server, signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();
const { database } = server.services;

describe('a rejected entry', () => {
  /** Returns an offline phone with an unsent trip on a boat that another phone has deleted. */
  async function recordOnDeletedBoat() {
    const { phone, email, boatId } = await signUpWithBoat();
    phone.setOnline(false);
    const secondPhone = await signInOnNewPhone(email);
    await deleteBoat(secondPhone.account, boatId);
    await secondPhone.runSync();
    return { phone, boatId, ...(await recordTrip(phone, boatId)) };
  }

  test("restores the server's value and shows the server's message", async () => {
    const { phone, boatId } = await signUpWithBoat();

    await updateBoat(phone.account, boatId, { lengthM: 500 });
    await phone.runSync();

    expect(await phone.getBoats()).toMatchObject([{ ...BOAT_DETAILS, syncState: 'synced' }]);
    expect(phone.device.toasts).toEqual([
      { kind: 'error', message: expect.stringMatching(/length/i) },
    ]);
  });

  test('does not hold up a later edit of the same record', async () => {
    const { phone, boatId } = await signUpWithBoat();
    phone.setOnline(false);
    await updateBoat(phone.account, boatId, { lengthM: 500 });
    await updateBoat(phone.account, boatId, { name: 'Petrel' });

    await phone.runSync();

    expect(await phone.getBoats()).toMatchObject([{ name: 'Petrel', syncState: 'synced' }]);
  });

  test('leaves a new trip on the phone with its notes and points', async () => {
    const { phone, trip, expectedPoints } = await recordOnDeletedBoat();
    await updateTrip(phone.account, trip.id, { notes: 'Dolphins' });

    await phone.runSync();

    expect(await phone.getTrips()).toEqual([
      { ...trip, notes: 'Dolphins', syncState: 'rejected', syncError: 'Not allowed' },
    ]);
    expect(await getTripPoints(phone.account, trip)).toEqual(expectedPoints);
  });

  test('leaves the queue', async () => {
    const { phone } = await recordOnDeletedBoat();

    await phone.runSync();

    expect(await phone.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  test('shares one toast with others that have the same message', async () => {
    const { phone, boatId } = await recordOnDeletedBoat();
    await recordTrip(phone, boatId);
    await updateBoat(phone.account, boatId, { name: 'Petrel' });

    await phone.runSync();
    await phone.runSync();

    expect(phone.device.toasts).toEqual([{ kind: 'error', message: 'Not allowed' }]);
  });

  test('keeps later edits of its trip on the phone without another toast', async () => {
    const { phone, trip } = await recordOnDeletedBoat();
    await phone.runSync();

    await updateTrip(phone.account, trip.id, { title: 'Evening sail' });
    await phone.runSync();

    expect(await phone.getTrips()).toMatchObject([
      { title: 'Evening sail', syncState: 'rejected' },
    ]);
    expect(phone.device.toasts).toHaveLength(1);
  });

  test('leaves nothing behind when the user deletes its trip', async () => {
    const { phone, trip } = await recordOnDeletedBoat();
    await phone.runSync();

    await deleteTrip(phone.account, trip.id);
    await phone.runSync();

    for (const table of ['trip', 'chunk', 'outbox']) {
      expect(await phone.account.store.getRows(table)).toEqual([]);
    }
  });

  test('leaves no chunk on the server when the user deletes its trip', async () => {
    const { phone, trip } = await recordOnDeletedBoat();
    const chunks = database
      .selectFrom('chunks')
      .selectAll()
      .where('recordingId', '=', trip.ranges[0].recordingId);
    await phone.runSync();
    expect(await chunks.execute()).toHaveLength(1);

    await deleteTrip(phone.account, trip.id);
    await phone.runSync();

    expect(await chunks.execute()).toEqual([]);
  });

  test("restores a boat's trips when it is the boat's deletion", async () => {
    const { phone, boatId } = await signUpWithBoat();
    const { trip } = await recordTrip(phone, boatId);
    await sql`update boat_members set role = 'coowner' where boat_id = ${boatId}`.execute(database);

    await deleteBoat(phone.account, boatId);
    await phone.runSync();

    expect(await phone.getBoats()).toMatchObject([{ id: boatId }]);
    expect(await phone.getTrips()).toMatchObject([{ id: trip.id }]);
  });
});
