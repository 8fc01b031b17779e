import { getLocalDate } from '@boat-logging/core/time/time-zone';
import { describe, expect, test, vi } from 'vitest';
import { createGpx, createSegment } from '../../../../core/test/gpx-files';
import { setUpTestPhones, silenceWarnings } from '../../../test/test-phone';
import { createFixes, recordTrip } from '../../../test/test-voyages';
import { deleteTrip, updateTrip } from '../trips/actions';
import { getTripPoints } from '../trips/queries';
import { exportTripGpx } from './export-trip';
import { readGpxFiles } from './read-files';
import { saveImportedTrips } from './save-trips';

const { server, signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();
const fixes = createFixes(Date.UTC(2024, 5, 1, 9));
const TIMED = createGpx(createSegment(fixes));
const UNTIMED = createGpx(createSegment(fixes, null));

function createDocument(text) {
  const bytes = new TextEncoder().encode(text);
  return { name: 'track.gpx', sizeBytes: bytes.length, readBytes: vi.fn(async () => bytes) };
}

function readDocuments({ account }, boatId, documents, options = {}) {
  const { signal } = new AbortController();
  return readGpxFiles(account, documents, { boatId, signal, onProgress: () => {}, ...options });
}

async function importFiles(phone, boatId, texts, date = '2023-08-12') {
  const files = await readDocuments(phone, boatId, texts.map(createDocument));
  const imports = files.flatMap((file) => file.trips);
  const datesByTripId = Object.fromEntries(imports.map(({ trip }) => [trip.id, date]));
  return saveImportedTrips(phone.account, imports, { boatId, datesByTripId, onProgress: () => {} });
}

test.each([
  ['with', TIMED],
  ['without', UNTIMED],
])('a track %s times imported offline reaches a second phone', async (_name, text) => {
  const { phone, email, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  await importFiles(phone, boatId, [text]);
  await phone.runSync();

  const otherPhone = await signInOnNewPhone(email);
  const [trip] = await otherPhone.getTrips();
  expect(trip).toMatchObject({ boatId, origin: 'imported', distanceNm: expect.closeTo(2, 1) });
  expect(await getTripPoints(otherPhone.account, trip)).toHaveLength(fixes.length);
});

test.each([
  ['with', TIMED],
  ['without', UNTIMED],
])('the same file %s times adds nothing on a second phone', async (_name, text) => {
  const { phone, email, boatId } = await signUpWithBoat();
  await importFiles(phone, boatId, [text]);
  await phone.runSync();

  expect(await importFiles(await signInOnNewPhone(email), boatId, [text], '2020-01-01')).toBe(0);
});

describe.each([
  ['with', TIMED],
  ['without', UNTIMED],
])('a file %s times that two phones import before either syncs', (_name, text) => {
  async function importOnTwoPhones() {
    const { phone, email, boatId } = await signUpWithBoat();
    const otherPhone = await signInOnNewPhone(email);
    otherPhone.setOnline(false);
    await importFiles(otherPhone, boatId, [text], '2020-01-01');
    await importFiles(phone, boatId, [text]);
    await phone.runSync();
    const [duplicate] = await otherPhone.getTrips();
    return { expectedTrips: await phone.getTrips(), otherPhone, duplicate };
  }

  test('gives one trip', async () => {
    const { expectedTrips, otherPhone } = await importOnTwoPhones();

    await otherPhone.runSync();

    expect(await otherPhone.getTrips()).toEqual(expectedTrips);
  });

  test('leaves no second track on the server', async () => {
    const { otherPhone, duplicate } = await importOnTwoPhones();

    await otherPhone.runSync();

    const chunks = await server.services.database
      .selectFrom('chunks')
      .select('index')
      .where('recordingId', '=', duplicate.ranges[0].recordingId)
      .execute();
    expect(chunks).toEqual([]);
  });

  test('stays on the second phone if its user has added to it', async () => {
    const { otherPhone, duplicate } = await importOnTwoPhones();
    await updateTrip(otherPhone.account, duplicate.id, { notes: 'Dolphins' });

    await otherPhone.runSync();

    expect(await otherPhone.getTrips()).toContainEqual({
      ...duplicate,
      notes: 'Dolphins',
      syncState: 'rejected',
      syncError: 'Already in the logbook',
    });
  });
});

test('the same file chosen twice gives one trip', async () => {
  const { phone, boatId } = await signUpWithBoat();
  await importFiles(phone, boatId, [TIMED, TIMED]);
  expect(await phone.getTrips()).toHaveLength(1);
});

test('the export of a trip in the logbook adds nothing', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { trip } = await recordTrip(phone, boatId);
  await exportTripGpx(phone.account, trip);

  expect(await importFiles(phone, boatId, [phone.device.sharedFiles[0].content])).toBe(0);
});

test('a deleted trip can be imported again', async () => {
  const { phone, boatId } = await signUpWithBoat();
  await importFiles(phone, boatId, [TIMED]);
  await phone.runSync();
  await deleteTrip(phone.account, (await phone.getTrips())[0].id);

  await importFiles(phone, boatId, [TIMED]);
  await phone.runSync();

  expect(await phone.getTrips()).toMatchObject([{ syncState: 'synced' }]);
});

test('two tracks without times follow each other on the chosen date', async () => {
  const { phone, boatId } = await signUpWithBoat();
  await importFiles(
    phone,
    boatId,
    [UNTIMED, createGpx(createSegment(fixes.toReversed(), null))],
    '2023-08-12',
  );

  const [second, first] = await phone.getTrips();
  expect(getLocalDate(first.startedAt, first.timezone)).toBe('2023-08-12');
  expect(second.startedAt).toBe(first.endedAt);
});

test('a file that cannot be opened does not affect the others', async () => {
  silenceWarnings();
  const { phone, boatId } = await signUpWithBoat();
  const unreadable = createDocument(TIMED);
  unreadable.readBytes.mockRejectedValue(new Error('EIO'));

  expect(await readDocuments(phone, boatId, [unreadable, createDocument(TIMED)])).toMatchObject([
    { trips: [], message: expect.stringContaining("couldn't be opened") },
    { trips: [{ trip: { origin: 'imported' } }], message: null },
  ]);
});

test('aborting leaves the remaining files unread', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const controller = new AbortController();
  const documents = [TIMED, UNTIMED].map(createDocument);
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  expect(await readDocuments(phone, boatId, documents, options)).toBeNull();
  expect(documents[1].readBytes).not.toHaveBeenCalled();
});
