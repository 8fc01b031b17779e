import { PHOTO_SIZES } from '@boat-logging/core/photos/photo';
import { photoRoutes } from '@boat-logging/core/photos/routes';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { Semaphore } from 'async-mutex';
import type { AccountContext } from '../../runtime/account-context';
import { getPhotoPath, type PhotoKey } from './photo-files';

/** Below Android's five connections per host, so that sync always gets one. */
const MAX_CONCURRENT_DOWNLOADS = 2;

/** The photo in the viewer goes ahead of the waiting thumbnails. */
const DOWNLOAD_OPTIONS = {
  full: { priority: 1, timeoutMs: 5 * MINUTE_MS },
  thumbnail: { priority: 0, timeoutMs: MINUTE_MS },
};

export interface PhotoDownloads {
  /** Downloads and keeps the photo unless the phone has it. Rejects if that fails. */
  getPhotoUri: (key: PhotoKey) => Promise<string | null>;
  /** Resolves when the current downloads of the photo have ended. Never rejects. */
  waitForDownloads: (photoId: string) => Promise<unknown>;
}

export function createPhotoDownloads({ userId, services, api }: AccountContext): PhotoDownloads {
  const { files } = services;
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const loadsByPath = new Map<string, Promise<string | null>>();

  function downloadPhoto({ photoId, size }: PhotoKey) {
    const { priority, timeoutMs } = DOWNLOAD_OPTIONS[size];
    const input = { params: { id: photoId }, query: { size } };
    const sendRequest = () => api.sendRequest(photoRoutes.getPhoto, input, { timeoutMs });
    const weight = 1;
    return semaphore.runExclusive(sendRequest, weight, priority);
  }

  async function loadPhoto(key: PhotoKey, path: string) {
    const storedUri =
      (await files.getFileUri(path)) ??
      (await files.getFileUri(getPhotoPath(userId, { ...key, size: 'full' })));
    if (storedUri !== null) return storedUri;
    await files.writeFile(path, await downloadPhoto(key));
    return files.getFileUri(path);
  }

  return {
    getPhotoUri(key) {
      const path = getPhotoPath(userId, key);
      const load =
        loadsByPath.get(path) ?? loadPhoto(key, path).finally(() => loadsByPath.delete(path));
      loadsByPath.set(path, load);
      return load;
    },
    waitForDownloads(photoId) {
      const paths = PHOTO_SIZES.map((size) => getPhotoPath(userId, { photoId, size }));
      return Promise.allSettled(paths.flatMap((path) => loadsByPath.get(path) ?? []));
    },
  };
}
