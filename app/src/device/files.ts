import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../services/files';
import { generateUuid } from './uuid';

/** Resolved on each use, because iOS moves the document directory when the app is updated. */
function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const files: FileStore = {
  async writeFile(path, bytes) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // In the cache directory, so that the system purges what an interrupted write leaves.
    const temporaryFile = new File(Paths.cache, generateUuid());
    temporaryFile.write(bytes);
    await temporaryFile.move(file, { overwrite: true });
  },
  async readFile(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },
  getFileUri(path) {
    const file = getFile(path);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
  deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
};
