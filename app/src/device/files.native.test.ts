import { Paths } from 'expo-file-system';
import { files } from './files';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PATH = 'user/photos/photo.jpg';

beforeEach(() => files.writeFile(PATH, Uint8Array.of(1, 2, 3)));

test('a written file is read back', async () => {
  expect([...(await files.readFile(PATH))]).toEqual([1, 2, 3]);
});

test('a second write replaces the file', async () => {
  await files.writeFile(PATH, Uint8Array.of(4));

  expect([...(await files.readFile(PATH))]).toEqual([4]);
});

test('files are kept in the document directory', async () => {
  expect(await files.getFileUri(PATH)).toBe(Paths.document.uri + PATH);
});

test('a deleted file has no bytes and no URI', async () => {
  await files.deleteFile(PATH);

  expect(await files.readFile(PATH)).toBeNull();
  expect(await files.getFileUri(PATH)).toBeNull();
});

test('deleting a missing file does nothing', async () => {
  await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('deleting a directory deletes the files below it', async () => {
  await files.deleteDirectory('user');

  expect(await files.readFile(PATH)).toBeNull();
});
