import { filter, firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { addPhoto, getPhotoUri, getStoredPhotoIds, waitForUploads } from '../../../test/test-log';
import { setUpTestPhones } from '../../../test/test-phone';
import { recordTrip } from '../../../test/test-voyages';
import { observeLargestUri, observePhotoUri } from './queries';

const { signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();

/** A phone that has the entries of `photoCount` photos, and none of their files. */
async function syncPhotoEntries(photoCount = 1) {
  const { phone, email, boatId } = await signUpWithBoat();
  const { trip } = await recordTrip(phone, boatId);
  const photoIds = [];
  while (photoIds.length < photoCount) photoIds.push(await addPhoto(phone, trip.id));
  await waitForUploads(phone);
  await phone.runSync();
  return { phone: await signInOnNewPhone(email), photoIds, photoId: photoIds[0] };
}

test('a photo is downloaded once, however often it is shown', async () => {
  const { phone, photoId } = await syncPhotoEntries();

  await Promise.all([getPhotoUri(phone, photoId), getPhotoUri(phone, photoId)]);

  expect(await getPhotoUri(phone, photoId)).toMatch(/^file:/);
  expect(phone.getRequests(`/photos/${photoId}`)).toHaveLength(1);
});

test('two photos are downloaded at a time', async () => {
  const { phone, photoIds } = await syncPhotoEntries(4);
  const activeCounts = [];
  let activeCount = 0;
  for (const photoId of photoIds) {
    phone.interceptRequests(`/photos/${photoId}`, (_request, forward) => {
      activeCounts.push((activeCount += 1));
      return forward().finally(() => (activeCount -= 1));
    });
  }

  await Promise.all(photoIds.map((photoId) => getPhotoUri(phone, photoId, 'thumbnail')));

  expect(Math.max(...activeCounts)).toBe(2);
});

test('a photo that is unavailable offline appears on reconnecting', async () => {
  const { phone, photoId } = await syncPhotoEntries();
  phone.setOnline(false);
  const uri$ = observePhotoUri(phone.account, { photoId, size: 'full' });
  const availableUri = firstValueFrom(uri$.pipe(filter(Boolean)));
  expect(await firstValueFrom(uri$)).toBeNull();

  phone.setOnline(true);

  expect(await availableUri).toMatch(/^file:/);
});

test('the thumbnail is shown while the full photo is unavailable', async () => {
  const { phone, photoId } = await syncPhotoEntries();
  const thumbnailUri = await getPhotoUri(phone, photoId, 'thumbnail');
  phone.setOnline(false);

  const uri$ = observeLargestUri(phone.account, photoId);

  expect(await firstValueFrom(uri$.pipe(filter(Boolean)))).toBe(thumbnailUri);
});

test("a captive portal's page is not kept as a photo", async () => {
  const { phone, photoId } = await syncPhotoEntries();
  phone.interceptRequests(`/photos/${photoId}`, async () => new Response('<h1>Marina Wi-Fi</h1>'));

  expect(await getPhotoUri(phone, photoId)).toBeNull();
  expect(getStoredPhotoIds(phone)).toEqual([]);
});
