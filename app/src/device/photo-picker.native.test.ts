import '../../test/native/native-modules';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Image, NativeModules } from 'react-native';
import { photoPicker } from './photo-picker';
import { UnreadablePhotoError } from './unreadable-photo-error';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const JPEG_BYTES = [0xff, 0xd8, 0xff];
const compressImage = NativeModules.Compressor.image_compress;
compressImage.mockResolvedValue(Buffer.from(JPEG_BYTES).toString('base64'));
jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 2048, height: 1536 });

function createResult(asset = {}) {
  return {
    canceled: false,
    assets: [{ uri: 'file:///a.heic', width: 4032, height: 3024, ...asset }],
  };
}

function pickFromLibrary(asset = {}) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(createResult(asset));
  return photoPicker.pickPhotos('library', 10);
}

test('a camera photo has the bytes and dimensions of its compressed copy', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValueOnce(createResult());

  const [{ bytes, ...photo }] = await photoPicker.pickPhotos('camera', 10);

  expect([...bytes]).toEqual(JPEG_BYTES);
  expect(photo).toEqual({ width: 2048, height: 1536, takenAt: null });
});

test('a photo is compressed to a JPEG of at most 2048 px', async () => {
  await pickFromLibrary();

  expect(compressImage).toHaveBeenCalledWith(
    'file:///a.heic',
    expect.objectContaining({
      compressionMethod: 'auto',
      maxWidth: 2048,
      maxHeight: 2048,
      output: 'jpg',
    }),
  );
});

test('compression leaves no temporary file', async () => {
  await pickFromLibrary();

  expect(Paths.cache.list()).toEqual([]);
});

test('a denied camera is reported as denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await photoPicker.pickPhotos('camera', 10)).toBe('denied');
});

test('the library allows up to maxCount photos', async () => {
  await pickFromLibrary();

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 10 }),
  );
});

test('a cancelled pick is empty', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos('library', 10)).toEqual([]);
});

test.each([
  [{ DateTimeOriginal: '2026-06-01 noon' }, null],
  [{ DateTimeOriginal: '2026:06:01 14:05:09' }, '2026-06-01T14:05:09'],
  [
    { DateTimeOriginal: '2026:06:01 14:05:09', OffsetTimeOriginal: '   :  ' },
    '2026-06-01T14:05:09',
  ],
  [
    { DateTimeOriginal: '2026:06:01 14:05:09', OffsetTimeOriginal: '+05:45' },
    '2026-06-01T14:05:09+05:45',
  ],
])('the EXIF data %j gives the capture time %j', async (exif, takenAt) => {
  expect(await pickFromLibrary({ exif })).toMatchObject([{ takenAt }]);
});

test('a file without dimensions is refused before it reaches the compressor', async () => {
  await expect(pickFromLibrary({ width: 0, height: 0 })).rejects.toThrow(UnreadablePhotoError);
  expect(compressImage).not.toHaveBeenCalled();
});

test('a file that the compressor cannot decode is refused', async () => {
  compressImage.mockRejectedValueOnce(new Error('width and height must be > 0'));

  await expect(pickFromLibrary()).rejects.toThrow(UnreadablePhotoError);
});

test('a file that the picker cannot read is refused', async () => {
  const error = Object.assign(new Error('Failed to read picked image'), {
    code: 'ERR_FAILED_TO_READ_IMAGE',
  });
  ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(error);

  await expect(photoPicker.pickPhotos('library', 10)).rejects.toThrow(UnreadablePhotoError);
});

test('an interrupted pick returns its photos', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(createResult());

  expect(await photoPicker.getInterruptedPick()).toMatchObject([{ width: 2048 }]);
});

test('without an interrupted pick there are no photos', async () => {
  expect(await photoPicker.getInterruptedPick()).toEqual([]);
});
