import type { Post } from '@boat-logging/core/feed/post';
import { feedRoutes } from '@boat-logging/core/feed/routes';
import { photoRoutes } from '@boat-logging/core/photos/routes';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import { firstValueFrom } from 'rxjs';
import { DOWNLOAD_TIMEOUT_MS } from '../../api/send-request';
import type { Account } from '../../runtime/account';
import { getPhotoPath } from '../photos/photo-files';
import { uploadPhoto } from '../photos/photo-uploads';
import { invalidateRoutes } from '../realtime/invalidate-routes';
import { deleteDraft, observeDraft, updateDraft, type PostDraft } from './drafts';

/** Does not wait for the refetches, which can be slow. */
export function invalidatePosts({ queryClient }: Account): void {
  const { getFeed, getAuthorPosts, getPost } = feedRoutes;
  void invalidateRoutes(queryClient, [getFeed, getAuthorPosts, getPost]);
}

/** Uploads the photos first, so that no reader sees the post without them. */
export async function publishDraft(account: Account, draft: PostDraft, body: string) {
  const storedDraft = await updateDraft(account, draft, () => ({ body }));
  const { id, groupId, photos } = storedDraft;
  const photoIds = photos.map((photo) => photo.id);
  for (const photoId of photoIds) await uploadPhoto(account, { id: photoId, status: 'unverified' });
  await account.api.sendRequest(feedRoutes.savePost, {
    params: { id },
    body: { body, groupId, photos },
  });
  await deleteDraft(account, storedDraft, photoIds);
  invalidatePosts(account);
}

export async function deletePost(account: Account, id: string): Promise<void> {
  await account.api.sendRequest(feedRoutes.deletePost, { params: { id } });
  // After a lost response, the draft of a new post still has this id, which is now unusable.
  const draft = await firstValueFrom(observeDraft(account));
  if (draft.id === id) await deleteDraft(account, draft);
  invalidatePosts(account);
}

/** Another user's text is shared with their name. */
export function sharePostText({ userId, services }: Account, { author, body }: Post) {
  const text = author.id === userId ? body : `${getProfileName(author)} on Boat Logging:\n${body}`;
  return services.shareSheet.shareText(text);
}

export async function sharePostPhoto({ userId, services, api }: Account, photoId: string) {
  const input = { params: { id: photoId }, query: {} };
  const content =
    (await services.files.readFile(getPhotoPath(userId, { photoId, size: 'full' }))) ??
    (await api.sendRequest(photoRoutes.getPhoto, input, { timeoutMs: DOWNLOAD_TIMEOUT_MS }));
  await services.shareSheet.shareFile({ name: 'photo.jpg', mimeType: 'image/jpeg', content });
}
