import type { FileStore } from '@boat-logging/app/src/services/files';
import { getStorageKey } from '../simulator/phone-storage';

/** Keeps the files in the browser's Cache Storage, where they survive a reload. */
export function createFakeFileStore(phoneId: string): FileStore {
  const objectUrlsByPath = new Map<string, string>();
  const openCache = () => caches.open(getStorageKey(phoneId, 'files'));
  const getCacheKey = (path: string) => `/${encodeURIComponent(path)}`;

  async function readBlob(path: string): Promise<Blob | undefined> {
    const cache = await openCache();
    const response = await cache.match(getCacheKey(path));
    return response?.blob();
  }

  function revokeObjectUrl(path: string): void {
    const url = objectUrlsByPath.get(path);
    if (url !== undefined) URL.revokeObjectURL(url);
    objectUrlsByPath.delete(path);
  }

  return {
    async writeFile(path, bytes) {
      const cache = await openCache();
      await cache.put(getCacheKey(path), new Response(bytes));
      revokeObjectUrl(path);
    },
    async readFile(path) {
      const blob = await readBlob(path);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async getFileUri(path) {
      const blob = await readBlob(path);
      if (!blob) return null;
      const url = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
      objectUrlsByPath.set(path, url);
      return url;
    },
    async deleteDirectory(directoryPath) {
      const cache = await openCache();
      for (const request of await cache.keys()) {
        const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
        if (!path.startsWith(`${directoryPath}/`)) continue;
        await cache.delete(request);
        revokeObjectUrl(path);
      }
    },
    async deleteFile(path) {
      const cache = await openCache();
      await cache.delete(getCacheKey(path));
      revokeObjectUrl(path);
    },
  };
}
