import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { encodeChunk } from '@boat-logging/core/track/chunk-codec';
import { runConcurrently, signUp } from '../../../test/api-client';
import { buildEntry, buildRecording, copyEntry } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const { database } = server.services;
const client = await signUp(server);

function getStoredChunks(recording) {
  return database
    .selectFrom('chunks')
    .selectAll()
    .where('recordingId', '=', recording.id)
    .execute();
}

/** The size of every table, with its indexes and TOAST data. */
async function getDiskBytes() {
  const { rows } = await sql`
    select sum(pg_total_relation_size(relid))::bigint as bytes from pg_stat_user_tables
  `.execute(database);
  return rows[0].bytes;
}

describe('upload', () => {
  test('a chunk is stored as its bytes, with its time span', async () => {
    const recording = buildRecording(client.userId);
    await client.applyEntries(...recording.entries);
    expect(await getStoredChunks(recording)).toMatchObject([
      {
        data: Buffer.from(encodeChunk(recording.points), 'base64'),
        firstPointAt: recording.range.from,
        lastPointAt: recording.range.to,
      },
    ]);
  });

  test('a re-sent chunk is applied and stored once', async () => {
    const recording = buildRecording(client.userId);
    await client.applyEntries(recording.entries[0], copyEntry(recording.entries[0]));
    expect(await getStoredChunks(recording)).toHaveLength(1);
  });

  test('different points at a stored index are rejected', async () => {
    const { entries, points } = buildRecording(client.userId);
    await client.applyEntries(...entries);
    const fields = { index: 0, data: encodeChunk(points.slice(1)) };
    const [outcome] = await client.pushEntries(copyEntry(entries[0], { fields }));
    expect(outcome.error).toMatchObject({ statusCode: 409, code: 'chunk_conflict' });
  });

  test.each([
    ['not base64', () => '!!!!'],
    ['truncated', (data) => data.slice(0, 20)],
  ])('a chunk that is %s is rejected', async (_description, corruptData) => {
    const [entry] = buildRecording(client.userId).entries;
    const fields = { index: 0, data: corruptData(entry.fields.data) };
    const [outcome] = await client.pushEntries(copyEntry(entry, { fields }));
    expect(outcome.error.fields).toEqual({ data: 'Data is not a readable track' });
  });

  test('24 h trips take at most 16 B a point on disk', async () => {
    const tripCount = 5;
    const pointCount = 17_280;
    const boat = await client.createBoat();
    const initialBytes = await getDiskBytes();
    for (let index = 0; index < tripCount; index++) {
      await client.createTrip(boat, buildRecording(client.userId, pointCount));
    }
    const bytesPerPoint = ((await getDiskBytes()) - initialBytes) / (tripCount * pointCount);
    expect(bytesPerPoint).toBeLessThanOrEqual(16);
  });
});

describe('deletion', () => {
  async function createTripOnNewBoat(recording) {
    return client.createTrip(await client.createBoat(), recording);
  }

  test("deleting a trip deletes its recording's points", async () => {
    const recording = buildRecording(client.userId);
    await client.applyEntries(buildEntry('trip.delete', await createTripOnNewBoat(recording)));
    expect(await getStoredChunks(recording)).toEqual([]);
  });

  test('deleting a boat deletes the points of its trips', async () => {
    const recording = buildRecording(client.userId);
    const boat = await client.createBoat();
    await client.createTrip(boat, recording);
    await client.applyEntries(buildEntry('boat.delete', boat));
    expect(await getStoredChunks(recording)).toEqual([]);
  });

  test('a recording that another trip uses is kept', async () => {
    const recording = buildRecording(client.userId);
    const [trip] = await runConcurrently(2, () => createTripOnNewBoat(recording));
    await client.applyEntries(buildEntry('trip.delete', trip));
    expect(await getStoredChunks(recording)).toHaveLength(1);
  });

  test('concurrent deletions of all the trips of a recording leave no points', async () => {
    const recording = buildRecording(client.userId);
    const trips = await runConcurrently(8, () => createTripOnNewBoat(recording));
    await Promise.all(trips.map((trip) => client.applyEntries(buildEntry('trip.delete', trip))));
    expect(await getStoredChunks(recording)).toEqual([]);
  });

  test('a re-sent chunk does not restore a deleted recording', async () => {
    const recording = buildRecording(client.userId);
    const trip = await createTripOnNewBoat(recording);
    await client.applyEntries(buildEntry('trip.delete', trip), copyEntry(recording.entries[0]));
    expect(await getStoredChunks(recording)).toEqual([]);
  });
});
