import { IncompletePickError } from '../services/incomplete-pick-error';
import type { PickedPhoto } from '../services/photo-picker';

/** Reads one file at a time, because a decoded photo can take 200 MB, and continues after a failure. */
export async function readEachPhoto<PickedFile>(
  files: PickedFile[],
  readPhoto: (file: PickedFile) => Promise<PickedPhoto>,
): Promise<PickedPhoto[]> {
  const photos: PickedPhoto[] = [];
  const errors: unknown[] = [];
  for (const file of files) {
    try {
      photos.push(await readPhoto(file));
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length === 0) return photos;
  throw photos.length === 0 ? errors[0] : new IncompletePickError(photos, errors);
}
