import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedDocument } from '../services/files';

export async function pickDocuments(): Promise<PickedDocument[]> {
  const { assets } = await getDocumentAsync({
    // Neither system reliably maps .gpx to a MIME type, so a narrower `type` disables those files.
    type: '*/*',
    multiple: true,
    // Android would copy a file of any size on its main thread. iOS returns a short-lived copy.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  });
}
