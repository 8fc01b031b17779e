import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { PHOTO_MAX_BYTES } from '@boat-logging/core/photos/photo';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { countStatuses, runConcurrently, signUp, signUpCoowner } from '../../../test/api-client';
import { buildEntry, buildLogEntryCreate, buildRecording } from '../../../test/entries';
import {
  countPhotoFiles,
  createImage,
  downloadPhoto,
  uploadPhoto,
} from '../../../test/photo-client';
import { useTestServer } from '../../../test/use-test-server';
import { runPeriodicTasks } from '../../jobs/periodic-tasks';

const server = await useTestServer();

function buildPhotoEntry({ userId }, boat, photoId, fields = {}) {
  const content = { kind: 'photo', photo: { id: photoId, width: 64, height: 48 } };
  return buildLogEntryCreate({
    userId,
    boatId: boat.entityId,
    recordingId: randomUUID(),
    content,
    ...fields,
  });
}

async function setUpUpload(bytes?, headers = {}) {
  const author = await signUp(server);
  const photoId = randomUUID();
  return { author, photoId, response: await uploadPhoto(server, author, photoId, bytes, headers) };
}

async function setUpTripPhoto(entryFields = {}) {
  const { author, photoId } = await setUpUpload();
  const boat = await author.createBoat();
  const recording = buildRecording(author.userId);
  const trip = await author.createTrip(boat, recording);
  const logEntry = buildPhotoEntry(author, boat, photoId, {
    recordingId: recording.id,
    ...entryFields,
  });
  await author.applyEntries(logEntry);
  return { author, photoId, boat, trip, logEntry };
}

describe('uploading', () => {
  test.each(['image/jpeg', 'application/json', 'text/plain', ''])(
    'the content type "%s" is accepted',
    async (contentType) => {
      const { response } = await setUpUpload(undefined, { 'content-type': contentType });
      expect(response).toEqual({ status: 200, body: {} });
    },
  );

  test.each(['', 'not an image'])('the body "%s" is refused as no photo', async (text) => {
    const { response } = await setUpUpload(Buffer.from(text));
    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_photo' } });
  });

  test('a photo of exactly the size limit is accepted', async () => {
    const paddedJpeg = Buffer.concat([await createImage().jpeg().toBuffer()], PHOTO_MAX_BYTES);
    expect((await setUpUpload(paddedJpeg)).response.status).toBe(200);
  });

  test('a larger file is refused with the limit', async () => {
    const { response } = await setUpUpload(Buffer.alloc(PHOTO_MAX_BYTES + 1));
    expect(response.status).toBe(413);
    expect(response.body.message).toBe('This is too large to upload, the limit is 10 MB');
  });

  test('concurrent uploads of one photo all succeed', async () => {
    const author = await signUp(server);
    const photoId = randomUUID();
    const responses = await runConcurrently(4, () => uploadPhoto(server, author, photoId));
    expect(countStatuses(responses)).toEqual({ 200: 4 });
    expect(await countPhotoFiles(server, photoId)).toBe(2);
  });

  test('a second upload does not replace the photo', async () => {
    const { author, photoId } = await setUpUpload();
    const expected = (await downloadPhoto(server, author, photoId)).bytes;
    await uploadPhoto(server, author, photoId, await createImage(9, 9).jpeg().toBuffer());
    expect((await downloadPhoto(server, author, photoId)).bytes).toEqual(expected);
  });

  test("only an entry's author can upload the photo that it refers to", async () => {
    const author = await signUp(server);
    const photoId = randomUUID();
    await author.applyEntries(buildPhotoEntry(author, await author.createBoat(), photoId));
    expect((await uploadPhoto(server, await signUp(server), photoId)).status).toBe(403);
    expect((await uploadPhoto(server, author, photoId)).status).toBe(200);
  });

  test("an entry cannot refer to another user's photo", async () => {
    const { photoId } = await setUpUpload();
    const stranger = await signUp(server);
    const entry = buildPhotoEntry(stranger, await stranger.createBoat(), photoId);
    expect(await stranger.pushEntries(entry)).toMatchObject([{ error: { statusCode: 403 } }]);
  });
});

describe('serving', () => {
  test.each([
    ['full', 1000],
    ['thumbnail', 480],
  ])('the %s size is a privately cached JPEG', async (size, width) => {
    const { author, photoId } = await setUpUpload(await createImage(1000, 500).png().toBuffer());
    const { headers, bytes } = await downloadPhoto(server, author, photoId, size);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toMatch(/^private/);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width });
  });

  test("a co-owner sees a trip's photo", async () => {
    const { boat, photoId } = await setUpTripPhoto();
    const coowner = await signUpCoowner(server, boat);
    expect((await downloadPhoto(server, coowner, photoId)).status).toBe(200);
  });

  test("a co-owner does not see a photo from outside the trip's ranges", async () => {
    const { boat, photoId } = await setUpTripPhoto({ t: 0 });
    const coowner = await signUpCoowner(server, boat);
    expect((await downloadPhoto(server, coowner, photoId)).status).toBe(404);
  });

  test('a stranger gets a 404 that is not cached', async () => {
    const { photoId } = await setUpTripPhoto();
    const { status, headers } = await downloadPhoto(server, await signUp(server), photoId);
    expect(status).toBe(404);
    expect(headers.get('cache-control')).toBeNull();
  });
});

describe('deleting', () => {
  test.each(['logEntry', 'trip', 'boat'])('the files are deleted with their %s', async (entity) => {
    const { author, photoId, ...records } = await setUpTripPhoto();
    await author.applyEntries(buildEntry(`${entity}.delete`, records[entity]));
    await runPeriodicTasks(server.services);
    expect(await countPhotoFiles(server, photoId)).toBe(0);
    expect((await downloadPhoto(server, author, photoId)).status).toBe(404);
  });

  test('the files stay while another record refers to the photo', async () => {
    const { author, photoId, boat, logEntry } = await setUpTripPhoto();
    await author.applyEntries(
      buildPhotoEntry(author, boat, photoId),
      buildEntry('logEntry.delete', logEntry),
    );
    await runPeriodicTasks(server.services);
    expect(await countPhotoFiles(server, photoId)).toBe(2);
  });

  test('an interrupted deletion is completed by the next run', async () => {
    const { author, photoId, logEntry } = await setUpTripPhoto();
    await author.applyEntries(buildEntry('logEntry.delete', logEntry));
    const fileStorage = { deleteFile: () => Promise.reject(new Error('EIO')) };
    await runPeriodicTasks({ ...server.services, fileStorage });
    await runPeriodicTasks(server.services);
    expect(await countPhotoFiles(server, photoId)).toBe(0);
  });

  test('a late upload does not restore a deleted photo', async () => {
    const { author, photoId, logEntry } = await setUpTripPhoto();
    await author.applyEntries(buildEntry('logEntry.delete', logEntry));
    await runPeriodicTasks(server.services);
    expect((await uploadPhoto(server, author, photoId)).status).toBe(200);
    expect(await countPhotoFiles(server, photoId)).toBe(0);
  });

  test('an upload that nothing refers to is kept for 400 days', async () => {
    const { photoId } = await setUpUpload();
    server.services.realClock.advance(399 * DAY_MS);
    await runPeriodicTasks(server.services);
    expect(await countPhotoFiles(server, photoId)).toBe(2);
    server.services.realClock.advance(DAY_MS);
    await runPeriodicTasks(server.services);
    expect(await countPhotoFiles(server, photoId)).toBe(0);
  });
});
