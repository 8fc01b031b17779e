import sharp from 'sharp';
import {
  PHOTO_MAX_EDGE_PX,
  THUMBNAIL_MAX_EDGE_PX,
  type PhotoSize,
} from '@boat-logging/core/photos/photo';
import { createFieldError, type RequestError } from '../../http/request-error';

/** A small file can declare dimensions that take gigabytes to decode. */
const PHOTO_MAX_MEGAPIXELS = 50;
const PIXELS_PER_MEGAPIXEL = 1_000_000;
const JPEG_QUALITY = 82;

// Process-wide: no other decoder, such as the one for SVG, ever parses an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

function createInvalidPhotoError(message: string): RequestError {
  return createFieldError('photo', message, { statusCode: 400, code: 'invalid_photo' });
}

async function getPixelCount(image: Uint8Array): Promise<number> {
  const { width, height } = await sharp(image, { limitInputPixels: false }).metadata();
  return width * height;
}

/** Sharp writes no metadata unless it is asked to. */
function encodeJpeg(image: Uint8Array, maxEdgePx: number): Promise<Buffer> {
  // Some phone cameras write JPEGs that decode correctly with warnings.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

function throwUnreadableError(): never {
  throw createInvalidPhotoError('This file is not a readable JPEG, PNG or WebP photo');
}

/** Returns an upright JPEG without metadata in each size, or throws a 400. */
export async function encodePhoto(upload: Uint8Array): Promise<Record<PhotoSize, Buffer>> {
  const pixelCount = await getPixelCount(upload).catch(throwUnreadableError);
  if (pixelCount > PHOTO_MAX_MEGAPIXELS * PIXELS_PER_MEGAPIXEL) {
    throw createInvalidPhotoError(`A photo can have at most ${PHOTO_MAX_MEGAPIXELS} megapixels`);
  }
  const full = await encodeJpeg(upload, PHOTO_MAX_EDGE_PX).catch(throwUnreadableError);
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_MAX_EDGE_PX) };
}
