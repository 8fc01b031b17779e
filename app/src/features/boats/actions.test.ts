import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { BOAT_DETAILS, setUpTestPhones } from '../../../test/test-phone';
import { recordTrip } from '../../../test/test-voyages';
import { createBoat, deleteBoat, selectBoat, updateBoat } from './actions';
import { observeSelectedBoat } from './queries';

const { signUpWithBoat } = await setUpTestPhones();

const getSelectedBoatId = async (phone) =>
  (await firstValueFrom(observeSelectedBoat(phone.account))).id;

async function addSecondBoatOffline() {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  return { phone, boatId, secondBoatId: await createBoat(phone.account, BOAT_DETAILS) };
}

test('a new boat is selected', async () => {
  const { phone, secondBoatId } = await addSecondBoatOffline();

  expect(await getSelectedBoatId(phone)).toBe(secondBoatId);
});

test('the user can select another boat', async () => {
  const { phone, boatId } = await addSecondBoatOffline();

  await selectBoat(phone.account, boatId);

  expect(await getSelectedBoatId(phone)).toBe(boatId);
});

test('deleting the selected boat selects the first', async () => {
  const { phone, boatId, secondBoatId } = await addSecondBoatOffline();

  await deleteBoat(phone.account, secondBoatId);

  expect(await getSelectedBoatId(phone)).toBe(boatId);
});

test("deleting a boat offline hides its trips at once, and no other boat's", async () => {
  const { phone, boatId, secondBoatId } = await addSecondBoatOffline();
  await recordTrip(phone, boatId);
  await recordTrip(phone, secondBoatId);

  await deleteBoat(phone.account, boatId);

  expect(await phone.getTrips()).toMatchObject([{ boatId: secondBoatId }]);
});

test('a boat that is added, sailed and deleted offline leaves nothing behind', async () => {
  const { phone, secondBoatId } = await addSecondBoatOffline();
  await recordTrip(phone, secondBoatId);
  await deleteBoat(phone.account, secondBoatId);

  await phone.runSync();

  for (const table of ['trip', 'chunk', 'outbox']) {
    expect(await phone.account.store.getRows(table)).toEqual([]);
  }
});

test('the boat of the running trip cannot be deleted', async () => {
  const { phone, boatId } = await signUpWithBoat();
  await phone.account.recorder.startTrip(boatId);

  await expect(deleteBoat(phone.account, boatId)).rejects.toThrow(
    'Stop your trip before deleting this boat',
  );
});

test('saving a boat unchanged queues nothing', async () => {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);

  await updateBoat(phone.account, boatId, BOAT_DETAILS);

  expect((await phone.getSyncStatus()).pendingCount).toBe(0);
});

test('editing a deleted boat is refused', async () => {
  const { phone, boatId } = await signUpWithBoat();
  await deleteBoat(phone.account, boatId);

  await expect(updateBoat(phone.account, boatId, { name: 'Petrel' })).rejects.toThrow(
    'This boat has been deleted',
  );
});

test('an edit whose outbox entry cannot be written is not shown', async () => {
  const { phone, boatId } = await signUpWithBoat();
  phone.failWrites('outbox');

  await expect(updateBoat(phone.account, boatId, { name: 'Petrel' })).rejects.toThrow();

  expect(await phone.getBoats()).toMatchObject([{ name: BOAT_DETAILS.name }]);
});
