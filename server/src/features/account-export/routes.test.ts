import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, onTestFinished, test, vi } from 'vitest';
import { signUp } from '../../../test/api-client';
import { buildEntry } from '../../../test/entries';
import { createFullAccount, PRIVATE_TEXT } from '../../../test/full-account';
import { downloadPhoto } from '../../../test/photo-client';
import { useTestServer } from '../../../test/use-test-server';
import { INTERNAL_ERROR_BODY } from '../../http/request-error';
import { createArchive } from './archive-files';

const server = await useTestServer();
const { user } = await createFullAccount(server);

async function downloadArchive({ accessToken }) {
  const headers = { authorization: `Bearer ${accessToken}` };
  const response = await fetch(`${server.url}/account/export`, { headers });
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

function spyOnFileReads() {
  const spy = vi.spyOn(server.services.fileStorage, 'readFile');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

/** Makes every query on `table` fail until the test ends. */
async function renameTable(table) {
  const { schema } = server.services.database;
  await schema.alterTable(table).renameTo('renamed').execute();
  onTestFinished(() => schema.alterTable('renamed').renameTo(table).execute());
}

const archive = await downloadArchive(user);
const readText = (path) => new TextDecoder().decode(archive[path]);
const readCsv = (path) => Papa.parse(readText(path), { header: true }).data;

test('each trip has a GPX file with all its points, also on a boat that the user has left', () => {
  const pointCounts = readCsv('trips.csv').map(
    (row) => readText(row.Track).match(/<trkpt/g).length,
  );
  expect(pointCounts).toEqual([10, 10, 10]);
});

test.each([
  ['notes.csv', { Note: PRIVATE_TEXT, Track: expect.stringMatching(/\.gpx$/) }],
  ['weather.csv', { 'Barometer (hPa)': '1009.5' }],
  ['costs.csv', { 'Paid by': 'Ada', Amount: '100.00', 'Your part': '50.00' }],
  ['posts.csv', { Text: PRIVATE_TEXT, Photos: expect.stringMatching(/^photos\//) }],
])("%s has the user's records", (path, expectedRow) => {
  expect(readCsv(path)).toContainEqual(expect.objectContaining(expectedRow));
});

test('only the messages that the user sent are exported', () => {
  expect(readCsv('messages.csv')).toMatchObject([
    { To: 'Solent Rally', Text: PRIVATE_TEXT, Latitude: '51.234567' },
    { Text: PRIVATE_TEXT },
  ]);
});

test('a photo is exported at full size', async () => {
  const [{ Photo: path }] = readCsv('photos.csv');
  const { bytes } = await downloadPhoto(server, user, path.match(/photos\/(.*)\.jpg/)[1]);
  expect(Buffer.from(archive[path])).toEqual(bytes);
});

test('an unreadable photo is listed, and the other photos are exported', async () => {
  spyOnFileReads().mockRejectedValueOnce(new Error('ENOENT'));
  const paths = Object.keys(await downloadArchive(user));
  expect(paths).toContain('missing-photos.txt');
  expect(paths.filter((path) => path.startsWith('photos/'))).toHaveLength(3);
});

test('a client that stops at the first photo causes no read of the others', async () => {
  const readFile = spyOnFileReads();
  const stream = await createArchive(server.services, user.userId);
  for await (const chunk of stream.values({ preventCancel: true })) {
    if (Buffer.from(chunk).toString().startsWith('photos/')) break;
  }
  expect(readFile).toHaveBeenCalledTimes(1);
});

test("a new user's archive has no one else's tracks or photos", async () => {
  const paths = Object.keys(await downloadArchive(await signUp(server)));
  expect(paths.filter((path) => path.includes('/'))).toEqual([]);
});

test('a trip that is deleted during the download does not abort it', async () => {
  const client = await signUp(server);
  const trip = await client.createTrip(await client.createBoat());
  const stream = await createArchive(server.services, client.userId);
  const chunks = [];
  for await (const chunk of stream.values({ preventCancel: true })) {
    chunks.push(chunk);
    if (Buffer.from(chunk).toString() === 'trips.csv') break;
  }

  await client.applyEntries(buildEntry('trip.delete', trip));

  for await (const chunk of stream) chunks.push(chunk);
  expect(Object.keys(unzipSync(Buffer.concat(chunks)))).toContain('messages.csv');
});

test('a failure before the first file gives the usual error body', async () => {
  await renameTable('boats');
  expect((await user.request('/account/export')).body).toEqual(INTERNAL_ERROR_BODY);
});

test('a later failure aborts the download', async () => {
  await renameTable('posts');
  await expect(downloadArchive(user)).rejects.toThrow('terminated');
});
