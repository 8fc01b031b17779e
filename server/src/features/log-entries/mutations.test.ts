import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signUp, signUpCoowner } from '../../../test/api-client';
import { buildEntry, buildLogEntryCreate, buildRecording, copyEntry } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const FORBIDDEN = [{ status: 'rejected', error: { statusCode: 403 } }];
const weather = { ...server.services.weather.conditions, t: 0 };

async function setUpAuthor() {
  const author = await signUp(server);
  const boat = await author.createBoat();
  const recording = buildRecording(author.userId);
  const buildCreate = (fields = {}) =>
    buildLogEntryCreate({
      userId: author.userId,
      boatId: boat.entityId,
      recordingId: recording.id,
      ...fields,
    });
  return { author, boat, recording, buildCreate };
}

async function setUpEntry() {
  const fixture = await setUpAuthor();
  const entry = fixture.buildCreate();
  await fixture.author.applyEntries(entry);
  return { ...fixture, entry };
}

test.each([
  { kind: 'note', text: 'Dolphins 🐬' },
  { kind: 'weather', weather, barometerHpa: 1013.2 },
  { kind: 'weather', weather: null, barometerHpa: null },
  { kind: 'photo', photo: { id: randomUUID(), width: 4, height: 3 } },
])('a $kind entry reaches a co-owner only once its trip has', async (content) => {
  const { author, boat, recording, buildCreate } = await setUpAuthor();
  const entry = buildCreate({ content });
  await author.applyEntries(entry);
  const coowner = await signUpCoowner(server, boat);
  expect(await coowner.pullRecord(entry.entityId)).toBeNull();

  await author.createTrip(boat, recording);
  expect(await coowner.pullRecord(entry.entityId)).toEqual({ id: entry.entityId, ...entry.fields });
});

test.each([
  ['content.text', { kind: 'note', text: ' ' }],
  ['content.text', { kind: 'note', text: 'x'.repeat(501) }],
  ['content.text', { kind: 'note', text: 'a\0' }],
  ['content.photo.width', { kind: 'photo', photo: { id: randomUUID(), width: 0, height: 3 } }],
  [
    'content.weather.windKn',
    { kind: 'weather', weather: { ...weather, windKn: -1 }, barometerHpa: null },
  ],
  ['content.barometerHpa', { kind: 'weather', weather: null }],
  ['content.kind', { kind: 'video' }],
  ['content.kind', {}],
  ['content', null],
])('invalid content is rejected at %s', async (field, content) => {
  const { author, buildCreate } = await setUpAuthor();
  const [{ error }] = await author.pushEntries(buildCreate({ content }));
  expect(Object.keys(error.fields)).toEqual([field]);
});

test('only a member can add an entry to a boat', async () => {
  const { buildCreate } = await setUpAuthor();
  const stranger = await signUp(server);
  const entry = buildCreate({ userId: stranger.userId });
  expect(await stranger.pushEntries(entry)).toMatchObject(FORBIDDEN);
});

test('an entry cannot name another user as its author', async () => {
  const { boat, buildCreate } = await setUpAuthor();
  const coowner = await signUpCoowner(server, boat);
  expect(await coowner.pushEntries(buildCreate())).toMatchObject(FORBIDDEN);
});

test("a co-owner cannot add an entry to another member's recording", async () => {
  const { boat, buildCreate } = await setUpEntry();
  const coowner = await signUpCoowner(server, boat);
  const entry = buildCreate({ userId: coowner.userId });
  expect(await coowner.pushEntries(entry)).toMatchObject(FORBIDDEN);
});

test('a re-sent create changes nothing', async () => {
  const { author, entry } = await setUpEntry();
  const page = await author.pullPage();
  await author.applyEntries(copyEntry(entry));
  expect((await author.pullPage(page)).changes).toEqual([]);
});

test('a deleted entry stays deleted when its mutations are re-sent', async () => {
  const { author, entry } = await setUpEntry();
  const deletion = buildEntry('logEntry.delete', entry);
  await author.applyEntries(deletion, copyEntry(deletion), copyEntry(entry));
  expect(await author.pullRecord(entry.entityId)).toBeNull();
});

test("entries are deleted with their recording's last trip", async () => {
  const { author, boat, recording, entry } = await setUpEntry();
  const firstTrip = await author.createTrip(boat, recording);
  const secondTrip = await author.createTrip(boat, recording);
  await author.applyEntries(buildEntry('trip.delete', firstTrip));
  expect(await author.pullRecord(entry.entityId)).toMatchObject(entry.fields);
  await author.applyEntries(buildEntry('trip.delete', secondTrip));
  expect(await author.pullRecord(entry.entityId)).toBeNull();
});

test('an entry that arrives after its trip was deleted becomes a tombstone', async () => {
  const { author, boat, recording, buildCreate } = await setUpAuthor();
  const trip = await author.createTrip(boat, recording);
  const entry = buildCreate();
  await author.applyEntries(buildEntry('trip.delete', trip), entry);
  expect(await author.pullRecord(entry.entityId)).toBeNull();
});

test('an entry without a trip is deleted with its boat', async () => {
  const { author, boat, entry } = await setUpEntry();
  await author.applyEntries(buildEntry('boat.delete', boat));
  const query = server.services.database.selectFrom('logEntries').select('id');
  expect(await query.where('id', '=', entry.entityId).execute()).toEqual([]);
});
