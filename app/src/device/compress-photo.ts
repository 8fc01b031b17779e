import { PHOTO_MAX_EDGE_PX } from '@boat-logging/core/photos/photo';
import { File, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Image } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import type { PickedPhoto } from '../services/photo-picker';
import { UnreadablePhotoError } from './unreadable-photo-error';
import { generateUuid } from './uuid';

const JPEG_QUALITY = 0.8;

async function encodeJpegAsBase64({ uri, width }: ImagePickerAsset): Promise<string> {
  // On iOS, the compressor crashes the app on a file that it cannot decode.
  if (width <= 0) throw new UnreadablePhotoError();
  try {
    return await ImageCompressor.compress(uri, {
      // The 'manual' method also enlarges.
      compressionMethod: 'auto',
      maxWidth: PHOTO_MAX_EDGE_PX,
      maxHeight: PHOTO_MAX_EDGE_PX,
      quality: JPEG_QUALITY,
      output: 'jpg',
      // With 'uri', Android returns the original if it has fewer bytes, even a full-size HEIC.
      returnableOutputType: 'base64',
    });
  } catch (error) {
    throw new UnreadablePhotoError(error);
  }
}

export async function compressPhoto(
  asset: ImagePickerAsset,
): Promise<Omit<PickedPhoto, 'takenAt'>> {
  const file = new File(Paths.cache, `${generateUuid()}.jpg`);
  file.write(await encodeJpegAsBase64(asset), { encoding: 'base64' });
  try {
    const { width, height } = await Image.getSize(file.uri);
    return { bytes: await file.bytes(), width, height };
  } finally {
    file.delete();
  }
}
