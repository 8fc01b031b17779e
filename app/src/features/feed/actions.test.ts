import { feedRoutes } from '@boat-logging/core/feed/routes';
import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { countPhotoFiles } from '../../../../server/test/photo-client';
import { addPhoto, createPickedPhoto, getStoredPhotoIds } from '../../../test/test-log';
import { loseResponse, setUpTestPhones } from '../../../test/test-phone';
import { NetworkError } from '../../api/errors';
import { recoverInterruptedPick } from '../photos/actions';
import { deletePost, publishDraft, sharePostPhoto } from './actions';
import { addDraftPhotos, recoverDraftPhotos } from './draft-photos';
import { deleteDraft, observeDraft } from './drafts';

const { server, signUp, signUpAndStartTrip } = await setUpTestPhones();

function getDraft({ account }) {
  return firstValueFrom(observeDraft(account));
}

async function getPosts({ account }) {
  return (await account.api.sendRequest(feedRoutes.getFeed, { query: {} })).posts;
}

async function pickPhotos(phone, photoCount) {
  phone.device.pickResult = Array(photoCount).fill(await createPickedPhoto());
  await addDraftPhotos(phone.account, await getDraft(phone), 'library');
  return getDraft(phone);
}

async function publishWithLostResponse(phone) {
  const draft = await getDraft(phone);
  const stopIntercepting = phone.interceptRequests(`/posts/${draft.id}`, loseResponse);
  await expect(publishDraft(phone.account, draft, 'Dolphin')).rejects.toThrow(NetworkError);
  stopIntercepting();
  return draft.id;
}

test('a post that failed offline is sent whole after a relaunch', async () => {
  const { phone } = await signUp();
  const draft = await pickPhotos(phone, 2);
  phone.setOnline(false);
  await expect(publishDraft(phone.account, draft, 'Dolphins')).rejects.toThrow(NetworkError);

  const relaunched = phone.relaunchApp();
  await relaunched.waitUntilLoaded();
  const storedDraft = await getDraft(relaunched);
  await publishDraft(relaunched.account, storedDraft, storedDraft.body);

  expect(await getPosts(relaunched)).toMatchObject([{ body: 'Dolphins', photos: draft.photos }]);
  expect(await countPhotoFiles(server, draft.photos[1].id)).toBe(2);
});

test('a resend after a lost response makes one post, with the latest text', async () => {
  const { phone } = await signUp();
  await publishWithLostResponse(phone);

  await publishDraft(phone.account, await getDraft(phone), 'Dolphins');

  expect(await getPosts(phone)).toMatchObject([{ body: 'Dolphins' }]);
});

test('deleting a post whose response was lost does not block the next post', async () => {
  const { phone } = await signUp();
  await deletePost(phone.account, await publishWithLostResponse(phone));

  await publishDraft(phone.account, await getDraft(phone), 'Seals');

  expect(await getPosts(phone)).toMatchObject([{ body: 'Seals' }]);
});

test('the draft after a sent post is a new post', async () => {
  const { phone } = await signUp();

  await publishDraft(phone.account, await pickPhotos(phone, 1), 'First');
  await publishDraft(phone.account, await getDraft(phone), 'Second');

  expect(await getPosts(phone)).toMatchObject([{ body: 'Second', photos: [] }, { body: 'First' }]);
});

test('a draft takes at most 6 photos', async () => {
  const { phone } = await signUp();
  await pickPhotos(phone, 4);

  expect((await pickPhotos(phone, 4)).photos).toHaveLength(6);
});

test('a discarded draft leaves no photo on the phone', async () => {
  const { phone } = await signUp();

  await deleteDraft(phone.account, await pickPhotos(phone, 2));

  await expect.poll(() => getStoredPhotoIds(phone), { timeout: 10_000 }).toEqual([]);
});

test('an interrupted pick for a post is recovered into the draft, not into a trip', async () => {
  const { phone, tripId } = await signUpAndStartTrip();
  await addPhoto(phone, tripId);
  const draft = await pickPhotos(phone, 0);
  phone.device.interruptedPick = [await createPickedPhoto()];

  await recoverInterruptedPick(phone.account);
  await recoverDraftPhotos(phone.account, draft);

  expect((await getDraft(phone)).photos).toHaveLength(1);
});

test('a photo reaches the share sheet as a JPEG', async () => {
  const { phone } = await signUp();
  const { photos } = await pickPhotos(phone, 1);

  await sharePostPhoto(phone.account, photos[0].id);

  expect(phone.device.sharedFiles).toMatchObject([{ name: 'photo.jpg', mimeType: 'image/jpeg' }]);
});
