import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../services/files';

/** Left for the system to purge: on Android the receiver can read a file after the sheet closes. */
const DIRECTORY_NAME = 'shared';

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareDownload({ name, mimeType, url, headers }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, name);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
  async shareText(message) {
    // Android drops the `url` option, so a link is part of the message.
    await Share.share({ message });
  },
};
