import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { describe, expect, test } from 'vitest';
import { addPhoto, getEntries, getStoredPhotoIds } from '../../../test/test-log';
import { setUpTestPhones } from '../../../test/test-phone';
import { createFixes, recordTrip } from '../../../test/test-voyages';
import { deleteBoat } from '../boats/actions';
import { deleteTrip } from '../trips/actions';
import { addNote, deleteLogEntry } from './actions';
import { observeActiveEntries } from './queries';

const { signUpWithBoat, signUpAndStartTrip, signInOnNewPhone } = await setUpTestPhones();

const getActiveEntries = (phone) => firstValueFrom(observeActiveEntries(phone.account));

async function recordTripWithEntries(phone, boatId) {
  const { trip } = await recordTrip(phone, boatId);
  await addNote(phone.account, 'Dolphins', trip.startedAt);
  await addPhoto(phone, trip.id);
  return trip;
}

async function expectNothingLeft(phone) {
  for (const table of ['logEntry', 'draft_entry', 'outbox', 'photo_upload']) {
    expect(await phone.account.store.getRows(table)).toEqual([]);
  }
  await expect.poll(() => getStoredPhotoIds(phone)).toEqual([]);
}

test('a note made under way survives a restart', async () => {
  const { phone, startedAt } = await signUpAndStartTrip();
  await addNote(phone.account, ' Reefed\n', startedAt);

  const relaunched = phone.relaunchApp();
  await relaunched.waitUntilLoaded();

  expect(await getActiveEntries(relaunched)).toMatchObject([
    { t: startedAt, content: { text: 'Reefed' } },
  ]);
});

test('notes made while waiting for Auto-Stop reach another phone in order', async () => {
  const { phone, email, tripId, startedAt } = await signUpAndStartTrip();
  const texts = ['Anchored', 'Kettle on', 'Seal'];
  for (const [index, text] of texts.entries()) {
    await addNote(phone.account, text, startedAt + (25 + index) * MINUTE_MS);
  }

  await phone.deliverFixes(createFixes(startedAt, { stillMinutes: 16 }));

  const notes = await getEntries(await signInOnNewPhone(email), tripId, 'note');
  expect(notes.map(({ content }) => content.text)).toEqual(texts);
});

test('a note that is saved after its trip has finished keeps its time', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { trip } = await recordTrip(phone, boatId);
  const t = trip.endedAt - MINUTE_MS;

  await addNote(phone.account, 'Fenders out', t);

  expect(await getEntries(phone, trip.id, 'note')).toMatchObject([{ t }]);
});

test.each([
  [/blank/, ' \n'],
  [/500 characters/, 'a'.repeat(501)],
])('an invalid note is refused with %s', async (message, text) => {
  const { phone, startedAt } = await signUpAndStartTrip();

  await expect(addNote(phone.account, text, startedAt)).rejects.toThrow(message);
});

test('a photo deleted under way leaves nothing', async () => {
  const { phone, tripId } = await signUpAndStartTrip();
  await addPhoto(phone, tripId);
  const [entry] = await getActiveEntries(phone);

  await deleteLogEntry(phone.account, entry.id);

  await expectNothingLeft(phone);
});

test("a deleted photo's file is freed only when the server has accepted that", async () => {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  const trip = await recordTripWithEntries(phone, boatId);
  const [entry] = await getEntries(phone, trip.id, 'photo');

  await deleteLogEntry(phone.account, entry.id);
  expect(getStoredPhotoIds(phone)).toHaveLength(1);
  await phone.runSync();

  await expect.poll(() => getStoredPhotoIds(phone)).toEqual([]);
});

test('a deleted trip takes its entries and files with it', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const trip = await recordTripWithEntries(phone, boatId);

  await deleteTrip(phone.account, trip.id);
  await phone.runSync();

  await expectNothingLeft(phone);
});

test('a deleted boat takes its entries and files with it', async () => {
  const { phone, boatId } = await signUpWithBoat();
  await recordTripWithEntries(phone, boatId);

  await deleteBoat(phone.account, boatId);
  await phone.runSync();

  await expectNothingLeft(phone);
});

describe('a rejected trip', () => {
  async function recordRejectedTrip() {
    const { phone, email, boatId } = await signUpWithBoat();
    phone.setOnline(false);
    const secondPhone = await signInOnNewPhone(email);
    await deleteBoat(secondPhone.account, boatId);
    await secondPhone.runSync();
    const trip = await recordTripWithEntries(phone, boatId);
    await phone.runSync();
    return { phone, trip };
  }

  test('keeps its entries and files, with one message in all', async () => {
    const { phone, trip } = await recordRejectedTrip();

    expect(await getEntries(phone, trip.id)).toMatchObject(
      Array(4).fill({ syncState: 'rejected' }),
    );
    expect(getStoredPhotoIds(phone)).toHaveLength(1);
    expect(phone.device.toasts).toHaveLength(1);
  });

  test('leaves nothing when it is deleted', async () => {
    const { phone, trip } = await recordRejectedTrip();

    await deleteTrip(phone.account, trip.id);
    await phone.runSync();

    await expectNothingLeft(phone);
  });
});

test('the notes and photos of a trip without a fix go into the next trip', async () => {
  const { phone, boatId, tripId, startedAt } = await signUpAndStartTrip();
  await addNote(phone.account, 'Fog', startedAt);
  await addPhoto(phone, tripId);
  await phone.account.recorder.stopTrip();
  phone.device.now += MINUTE_MS;

  const { trip } = await recordTrip(phone, boatId);

  expect(await getEntries(phone, trip.id, 'note')).toMatchObject([{ t: trip.startedAt }]);
  expect(await getEntries(phone, trip.id, 'photo')).toMatchObject([{ t: trip.startedAt }]);
});
