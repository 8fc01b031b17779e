import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedDocument } from '../services/files';

export async function pickDocuments(): Promise<PickedDocument[]> {
  // Neither system reliably maps .gpx to a MIME type, so a narrower `type` disables those files.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  });
}
