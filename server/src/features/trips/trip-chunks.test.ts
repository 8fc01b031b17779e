import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { CHUNK_MAX_POINTS, decodeChunk } from '@boat-logging/core/track/chunk-codec';
import { signUp, signUpCoowner } from '../../../test/api-client';
import { buildRecording } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const author = await signUp(server);
const boat = await author.createBoat();
const coowner = await signUpCoowner(server, boat);

async function fetchPoints(client, trip) {
  const { body } = await client.request(`/trips/${trip.entityId}/track`);
  return body.chunks.flatMap(({ data }) => decodeChunk(data));
}

function getRange({ id, points }, firstIndex, lastIndex) {
  return { recordingId: id, from: points[firstIndex].t, to: points[lastIndex].t };
}

test('a 72 h passage uploads in one request and comes back whole', async () => {
  const recording = buildRecording(author.userId, 51_840);
  const trip = await author.createTrip(boat, recording);
  expect(await fetchPoints(coowner, trip)).toEqual(recording.points);
});

test('the author receives the points outside the ranges', async () => {
  const recording = buildRecording(author.userId, 2 * CHUNK_MAX_POINTS);
  const trip = await author.createTrip(boat, recording, [getRange(recording, 10, 20)]);
  expect(await fetchPoints(author, trip)).toEqual(recording.points);
});

test('a co-owner receives only the points inside the ranges', async () => {
  const recording = buildRecording(author.userId, 4 * CHUNK_MAX_POINTS);
  const lastIndex = 2 * CHUNK_MAX_POINTS + 5;
  const ranges = [getRange(recording, 10, 20), getRange(recording, 30, lastIndex)];
  const trip = await author.createTrip(boat, recording, ranges);
  expect(await fetchPoints(coowner, trip)).toEqual([
    ...recording.points.slice(10, 21),
    ...recording.points.slice(30, lastIndex + 1),
  ]);
});

test('a range of one recording reveals nothing of another made at the same time', async () => {
  const first = buildRecording(author.userId);
  const second = buildRecording(author.userId);
  await author.applyEntries(...second.entries);
  const trip = await author.createTrip(boat, first, [
    getRange(first, 0, 1),
    getRange(second, 8, 9),
  ]);
  expect(await fetchPoints(coowner, trip)).toHaveLength(4);
});

test('a range between two points gives a co-owner no points', async () => {
  const recording = buildRecording(author.userId);
  const time = recording.range.from + 1;
  const trip = await author.createTrip(boat, recording, [
    { ...recording.range, from: time, to: time },
  ]);
  expect(await fetchPoints(coowner, trip)).toEqual([]);
});

test('a stranger gets the same 404 as for a trip that does not exist', async () => {
  const trip = await author.createTrip(boat);
  const stranger = await signUp(server);
  const response = await stranger.request(`/trips/${trip.entityId}/track`);
  expect(response.status).toBe(404);
  expect((await stranger.request(`/trips/${randomUUID()}/track`)).body).toEqual(response.body);
});
