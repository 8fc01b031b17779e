import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { addPhoto, getPhotoUri, waitForUploads } from '../../../test/test-log';
import { loseResponse, setUpTestPhones } from '../../../test/test-phone';
import { recordTrip } from '../../../test/test-voyages';
import { observePhotoUploads } from './queries';

const { signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();

const getUploads = (phone) => firstValueFrom(observePhotoUploads(phone.account));

async function addPhotoOffline(overrides) {
  const { phone, email, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  const { trip } = await recordTrip(phone, boatId);
  return { phone, email, photoId: await addPhoto(phone, trip.id, overrides) };
}

test('a photo added offline is uploaded after a restart', async () => {
  const { phone, email, photoId } = await addPhotoOffline();

  const relaunched = phone.relaunchApp();
  await relaunched.waitUntilLoaded();
  await waitForUploads(relaunched);

  expect(await getPhotoUri(await signInOnNewPhone(email), photoId)).not.toBeNull();
});

test('a stalled upload does not hold up its trip', async () => {
  const { phone, photoId } = await addPhotoOffline();
  phone.interceptRequests(`/photos/${photoId}`, () => new Promise(() => {}));

  await phone.runSync();

  expect(await phone.getTrips()).toMatchObject([{ syncState: 'synced' }]);
  expect(await getUploads(phone)).toEqual([{ photoId, error: null }]);
});

test('an upload whose response is lost is retried', async () => {
  const { phone, photoId } = await addPhotoOffline();
  const stopIntercepting = phone.interceptRequests(`/photos/${photoId}`, (request, forward) => {
    stopIntercepting();
    return loseResponse(request, forward);
  });

  phone.setOnline(true);
  await waitForUploads(phone);

  expect(phone.getRequests(`/photos/${photoId}`)).toHaveLength(2);
});

test("a refused photo stays on the phone with the server's message", async () => {
  const { phone, photoId } = await addPhotoOffline({ bytes: Buffer.from('Plain text') });

  await phone.runSync();

  await expect
    .poll(() => getUploads(phone), { timeout: 10_000 })
    .toEqual([{ photoId, error: expect.stringMatching(/image|photo/i) }]);
  expect(await getPhotoUri(phone, photoId)).not.toBeNull();
});
