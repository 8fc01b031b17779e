import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PickedPhoto } from '../services/photo-picker';
import { compressPhoto } from './compress-photo';
import { readEachPhoto } from './read-each-photo';
import { UnreadablePhotoError } from './unreadable-photo-error';

/** A quality of 1 leaves the compression to `compressPhoto`. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  exif: true,
};

const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const EXIF_OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;

function getTakenAt({ exif }: ImagePicker.ImagePickerAsset): string | null {
  const time = String(exif?.DateTimeOriginal);
  if (!EXIF_TIME_PATTERN.test(time)) return null;
  // Only iOS reports the offset.
  const offset = EXIF_OFFSET_PATTERN.exec(String(exif?.OffsetTimeOriginal))?.[0] ?? '';
  return time.replace(EXIF_TIME_PATTERN, '$1-$2-$3T$4') + offset;
}

function readPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<PickedPhoto[]> {
  return readEachPhoto(assets ?? [], async (asset) => ({
    ...(await compressPhoto(asset)),
    takenAt: getTakenAt(asset),
  }));
}

/** The system's picker runs outside the app, so it needs no permission. */
async function launchLibrary(maxCount: number): Promise<ImagePicker.ImagePickerResult> {
  try {
    return await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
  } catch (error) {
    const isUnreadable =
      error instanceof Error && 'code' in error && error.code === 'ERR_FAILED_TO_READ_IMAGE';
    throw isUnreadable ? new UnreadablePhotoError(error) : error;
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'library') return readPhotos(await launchLibrary(maxCount));
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return readPhotos(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },
  async getInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result)
      throw new Error(`The interrupted pick failed with ${result.code}: ${result.message}`);
    return readPhotos(result);
  },
};
