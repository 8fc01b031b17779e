import { expect, test } from 'vitest';
import { signUp } from '../../../test/api-client';
import { buildEntry, buildLogEntryCreate, buildRecording } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const author = await signUp(server);
const boat = await author.createBoat();

const buildDelete = ({ userId }, { id }) =>
  buildEntry('recording.delete', { scopeId: userId, entityId: id });
const getChunks = ({ id }) =>
  server.services.database
    .selectFrom('chunks')
    .select('index')
    .where('recordingId', '=', id)
    .execute();

test('deleting a recording without a trip removes its track and log entries', async () => {
  const recording = buildRecording(author.userId);
  const note = buildLogEntryCreate({
    userId: author.userId,
    boatId: boat.entityId,
    recordingId: recording.id,
  });
  await author.applyEntries(...recording.entries, note, buildDelete(author, recording));
  expect(await getChunks(recording)).toEqual([]);
  expect(await author.pullRecord(note.entityId)).toBeNull();
});

test('a recording that a trip uses is kept', async () => {
  const recording = buildRecording(author.userId);
  await author.createTrip(boat, recording);
  await author.applyEntries(buildDelete(author, recording));
  expect(await getChunks(recording)).toHaveLength(1);
});
