import { PHOTO_MAX_BYTES } from '@boat-logging/core/photos/photo';
import { photoRoutes } from '@boat-logging/core/photos/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { readPhoto, storePhoto } from './photo-files';

/** A phone uploads one photo at a time, and each takes the server a decode and two encodes. */
const UPLOADS_PER_MINUTE = 240;

const PHOTO_HEADERS = {
  'content-type': 'image/jpeg',
  'x-content-type-options': 'nosniff',
  'cache-control': 'private, max-age=86400, immutable',
  // Another account on the same phone must not be served from the HTTP cache.
  vary: 'authorization',
};

export function registerPhotoRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  registerRoute(
    photoRoutes.uploadPhoto,
    async (request) => {
      await storePhoto(services, request);
      return {};
    },
    { bodyLimit: PHOTO_MAX_BYTES, maxRequestsPerMinute: UPLOADS_PER_MINUTE },
  );
  registerRoute(photoRoutes.getPhoto, (request) => readPhoto(services, request), {
    successHeaders: PHOTO_HEADERS,
  });
}
