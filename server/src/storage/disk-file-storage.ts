import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStorage } from './file-storage';

const TEMPORARY_SUFFIX = '.tmp';

/** Creates `directory` on the first write. */
export function createDiskFileStorage(directory: string): FileStorage {
  const getPath = (key: string) => join(directory, key);
  // A fixed name, so that deleteFile also removes what an interrupted write left.
  const getTemporaryPath = (key: string) => getPath(key) + TEMPORARY_SUFFIX;

  return {
    async writeFile(key, data) {
      await mkdir(dirname(getPath(key)), { recursive: true, mode: 0o700 });
      await writeFile(getTemporaryPath(key), data, { flush: true });
      await rename(getTemporaryPath(key), getPath(key));
    },
    readFile: (key) => readFile(getPath(key)),
    async listFiles(directoryKey) {
      const names = await readdir(getPath(directoryKey)).catch((error: unknown) => {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return [];
        throw error;
      });
      return names
        .filter((name) => !name.endsWith(TEMPORARY_SUFFIX))
        .map((name) => `${directoryKey}/${name}`);
    },
    async deleteFile(key) {
      await rm(getTemporaryPath(key), { force: true });
      await rm(getPath(key), { force: true });
    },
  };
}
