import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage } from '../../../test/photo-client';
import { encodePhoto } from './encode-photo';

const readMetadata = (image) => sharp(image).metadata();

test.each(['jpeg', 'png', 'webp'])('a small %s becomes a JPEG of the same size', async (format) => {
  const { full } = await encodePhoto(await createImage(64, 48).toFormat(format).toBuffer());
  expect(await readMetadata(full)).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
});

test('a large photo is reduced to 2048 px, and its thumbnail to 480 px', async () => {
  const { full, thumbnail } = await encodePhoto(await createImage(4000, 3000).jpeg().toBuffer());
  expect(await readMetadata(full)).toMatchObject({ width: 2048, height: 1536 });
  expect(await readMetadata(thumbnail)).toMatchObject({ width: 480, height: 360 });
});

test('the EXIF orientation is applied to the pixels', async () => {
  const upload = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await readMetadata((await encodePhoto(upload)).full)).toMatchObject({
    width: 48,
    height: 64,
  });
});

test.each(['exif', 'xmp', 'icc'])('%s metadata is removed', async (key) => {
  const upload = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 45/1 46/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Cowes</x:xmpmeta>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  expect(await readMetadata(upload)).toHaveProperty(key);
  const { full, thumbnail } = await encodePhoto(upload);
  expect(await readMetadata(full)).not.toHaveProperty(key);
  expect(await readMetadata(thumbnail)).not.toHaveProperty(key);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not an image')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a TIFF', await createImage().tiff().toBuffer()],
  ['a truncated JPEG', (await createImage(2000, 2000).jpeg().toBuffer()).subarray(0, 5000)],
])('%s is refused', async (_description, upload) => {
  await expect(encodePhoto(upload)).rejects.toThrow('not a readable JPEG, PNG or WebP photo');
});

test('a small file that declares 900 megapixels is refused', async () => {
  const upload = await createImage().jpeg().toBuffer();
  const frameHeaderIndex = upload.indexOf(Buffer.from([0xff, 0xc0]));
  upload.writeUInt16BE(30_000, frameHeaderIndex + 5);
  upload.writeUInt16BE(30_000, frameHeaderIndex + 7);
  await expect(encodePhoto(upload)).rejects.toThrow('at most 50 megapixels');
});
