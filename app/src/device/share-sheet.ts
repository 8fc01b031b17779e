import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../services/files';

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    // Left for the system to purge: on Android the receiver can read it after the sheet closes.
    const file = new File(Paths.cache, 'shared', name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(message) {
    // Android drops the `url` option, so a link is part of the message.
    await Share.share({ message });
  },
};
