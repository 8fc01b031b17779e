import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { testOnAndroid } from '../../test/native/platform-test';
import { pickDocuments } from './document-picker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test('several files of any type can be selected', async () => {
  await pickDocuments();

  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: '*/*', multiple: true }),
  );
});

testOnAndroid('a file is not copied before its size is known', async () => {
  await pickDocuments();

  expect(getDocumentAsync.mock.lastCall).toMatchObject([{ copyToCacheDirectory: false }]);
});

test('a cancelled pick has no documents', async () => {
  expect(await pickDocuments()).toEqual([]);
});

test('a document has its original name, and the size and bytes of the cached copy', async () => {
  const file = new File(Paths.cache, 'copy.gpx');
  file.write(Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'Cowes.gpx', uri: file.uri }] });

  const [document] = await pickDocuments();

  expect(document).toMatchObject({ name: 'Cowes.gpx', sizeBytes: 3 });
  expect([...(await document.readBytes())]).toEqual([1, 2, 3]);
});
