import { POST_MAX_PHOTO_COUNT } from '@boat-logging/core/feed/post';
import type { AccountContext } from '../../runtime/account-context';
import { IncompletePickError } from '../../services/incomplete-pick-error';
import type { PhotoSource, PickedPhoto } from '../../services/photo-picker';
import { clearTripPick } from '../photos/actions';
import { writePhotoFile } from '../photos/save-photo';
import { updateDraft, type PostDraft } from './drafts';

export function getRemainingPhotoCount({ photos }: PostDraft): number {
  return POST_MAX_PHOTO_COUNT - photos.length;
}

async function appendPhotos(context: AccountContext, draft: PostDraft, picks: PickedPhoto[]) {
  // Android's fallback picker ignores the selection limit.
  for (const picked of picks.slice(0, getRemainingPhotoCount(draft))) {
    const photo = await writePhotoFile(context, picked);
    await updateDraft(context, draft, ({ photos, pickedPhotoIds }) => ({
      photos: [...photos, photo],
      pickedPhotoIds: [...pickedPhotoIds, photo.id],
    }));
  }
}

export async function addDraftPhotos(
  context: AccountContext,
  draft: PostDraft,
  source: PhotoSource,
): Promise<'added' | 'cancelled' | 'denied'> {
  await clearTripPick(context);
  try {
    const picks = await context.services.photoPicker.pickPhotos(
      source,
      getRemainingPhotoCount(draft),
    );
    if (picks === 'denied') return 'denied';
    await appendPhotos(context, draft, picks);
    return picks.length > 0 ? 'added' : 'cancelled';
  } catch (error) {
    if (error instanceof IncompletePickError) await appendPhotos(context, draft, error.photos);
    throw error;
  }
}

/** Adds the photos of a pick during which Android destroyed the activity. */
export async function recoverDraftPhotos(context: AccountContext, draft: PostDraft) {
  await appendPhotos(context, draft, await context.services.photoPicker.getInterruptedPick());
}

export function removeDraftPhoto(context: AccountContext, draft: PostDraft, photoId: string) {
  return updateDraft(context, draft, ({ photos }) => ({
    photos: photos.filter((photo) => photo.id !== photoId),
  }));
}
