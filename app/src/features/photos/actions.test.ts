import { PHOTO_MAX_BYTES } from '@boat-logging/core/photos/photo';
import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { expect, test } from 'vitest';
import {
  addPhoto,
  createPickedPhoto,
  getEntries,
  getStoredPhotoIds,
  stopTrip,
} from '../../../test/test-log';
import { setUpTestPhones } from '../../../test/test-phone';
import { createFixes } from '../../../test/test-voyages';
import { readEachPhoto } from '../../device/read-each-photo';
import { addPhotos } from './actions';

const { signUpAndStartTrip } = await setUpTestPhones();

/** A trip that left at 10:00 BST and has run for 20 min. */
async function startVoyage() {
  const { phone, tripId, startedAt } = await signUpAndStartTrip();
  await phone.deliverFixes(createFixes(startedAt));
  return { phone, tripId };
}

async function getPhotoMinutes(phone) {
  const [trip] = await phone.getTrips();
  const entries = await getEntries(phone, trip.id, 'photo');
  return entries.map(({ t }) => Math.round((t - trip.startedAt) / MINUTE_MS));
}

test.each([
  ['camera', '2026-06-01T10:05:00', 20],
  ['library', '2026-06-01T10:05:00', 5],
  ['library', '2026-06-01T11:05:00+02:00', 5],
  ['library', '2025-06-01T10:05:00', 20],
  ['library', '0000-00-00T00:00:00', 20],
  ['library', null, 20],
])('a %s photo taken at %s is pinned at minute %i', async (source, takenAt, expectedMinute) => {
  const { phone, tripId } = await startVoyage();

  await addPhoto(phone, tripId, { source, takenAt });
  phone.device.now += 10 * MINUTE_MS;
  await stopTrip(phone);

  expect(await getPhotoMinutes(phone)).toEqual([expectedMinute]);
});

test('a photo is pinned at the end of a trip that finished while the camera was open', async () => {
  const { phone, tripId } = await startVoyage();
  phone.device.services.photoPicker.pickPhotos = async () => {
    await stopTrip(phone);
    phone.device.now += HOUR_MS;
    return [await createPickedPhoto()];
  };

  expect(await addPhotos(phone.account, { tripId, source: 'camera' })).toBe('added');
  expect(await getPhotoMinutes(phone)).toEqual([20]);
});

test.each([
  ['denied', 'denied'],
  ['cancelled', []],
])('a %s pick is reported', async (expectedResult, pickResult) => {
  const { phone, tripId } = await signUpAndStartTrip();
  phone.device.pickResult = pickResult;

  expect(await addPhotos(phone.account, { tripId, source: 'camera' })).toBe(expectedResult);
});

test('an oversized photo is refused, and the rest of its pick is added', async () => {
  const { phone, tripId } = await startVoyage();
  await stopTrip(phone);
  const bytes = new Uint8Array(PHOTO_MAX_BYTES + 1);
  phone.device.pickResult = [await createPickedPhoto({ bytes }), await createPickedPhoto()];

  await expect(addPhotos(phone.account, { tripId, source: 'library' })).rejects.toThrow('10 MB');

  expect(await getPhotoMinutes(phone)).toEqual([20]);
});

test('a failed database write leaves no file', async () => {
  const { phone, tripId } = await signUpAndStartTrip();
  phone.failWrites('draft_entry');

  await expect(addPhoto(phone, tripId)).rejects.toThrow('disk is full');

  expect(getStoredPhotoIds(phone)).toEqual([]);
});

test('a pick that Android interrupted is added at launch, at the time of the pick', async () => {
  const { phone, tripId } = await startVoyage();
  await addPhotos(phone.account, { tripId, source: 'camera' });
  const photo = await createPickedPhoto();
  phone.device.now += 10 * MINUTE_MS;

  const relaunched = phone.relaunchApp((device) => device.interruptedPick.push(photo));
  await relaunched.waitUntilLoaded();
  await stopTrip(relaunched);

  await expect.poll(() => getPhotoMinutes(relaunched)).toEqual([20]);
});

test('an unreadable photo is reported, and the rest of its pick is added', async () => {
  const { phone, tripId } = await startVoyage();
  await stopTrip(phone);
  phone.device.services.photoPicker.pickPhotos = () =>
    readEachPhoto(['first.jpg', 'corrupt.jpg', 'last.jpg'], (name) =>
      name === 'corrupt.jpg' ? Promise.reject(new Error('Decoding failed')) : createPickedPhoto(),
    );

  await expect(addPhotos(phone.account, { tripId, source: 'library' })).rejects.toThrow(
    '1 photo could not be read',
  );

  expect(await getPhotoMinutes(phone)).toEqual([20, 20]);
});
