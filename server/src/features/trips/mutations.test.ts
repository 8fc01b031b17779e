import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signUp } from '../../../test/api-client';
import { buildEntry, buildRecording, buildTripCreate, copyEntry } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';

const client = await signUp(await useTestServer());
const boat = await client.createBoat();

/** Uploads a recording, and returns the outcome of a trip with the fields `getFields(range)`. */
async function pushTrip(getFields) {
  const { entries, range } = buildRecording(client.userId);
  const trip = buildTripCreate({
    userId: client.userId,
    boatId: boat.entityId,
    ranges: [range],
    ...getFields(range),
  });
  return (await client.pushEntries(...entries, trip)).at(-1);
}

test('ranges keep their order', async () => {
  const recording = buildRecording(client.userId);
  const ranges = recording.points.map(({ t }) => ({ recordingId: recording.id, from: t, to: t }));
  const trip = await client.createTrip(boat, recording, ranges);
  expect((await client.pullRecord(trip.entityId)).ranges).toEqual(ranges);
});

test('a range may start before the first point and end after the last', async () => {
  const outcome = await pushTrip((range) => ({
    ranges: [{ ...range, from: range.from - 1, to: range.to + 1 }],
  }));
  expect(outcome.status).toBe('applied');
});

test.each([
  ['ends before it starts', ({ from, to }) => ({ from: to, to: from })],
  ['names a recording that was not uploaded', () => ({ recordingId: randomUUID() })],
  ["lies outside the recording's points", ({ to }) => ({ from: to + 1, to: to + 2 })],
])('a range that %s is rejected', async (_description, getOverrides) => {
  const outcome = await pushTrip((range) => ({ ranges: [{ ...range, ...getOverrides(range) }] }));
  expect(outcome).toMatchObject({
    status: 'rejected',
    error: { fields: { ranges: expect.any(String) } },
  });
});

test('a trip that ends before it starts is rejected', async () => {
  const outcome = await pushTrip(() => ({ startedAt: 2000, endedAt: 1000 }));
  expect(outcome.error.fields).toHaveProperty('endedAt');
});

test('a re-sent create keeps later edits', async () => {
  const trip = await client.createTrip(boat);
  await client.applyEntries(buildEntry('trip.update', trip, { title: 'Edited' }), copyEntry(trip));
  expect((await client.pullRecord(trip.entityId)).title).toBe('Edited');
});

test('a re-sent create does not restore a deleted trip', async () => {
  const trip = await client.createTrip(boat);
  await client.applyEntries(buildEntry('trip.delete', trip), copyEntry(trip));
  expect(await client.pullRecord(trip.entityId)).toBeNull();
});

test('an update of a deleted trip says that it was deleted', async () => {
  const trip = await client.createTrip(boat);
  await client.applyEntries(buildEntry('trip.delete', trip));
  const [outcome] = await client.pushEntries(buildEntry('trip.update', trip, { title: 'Edited' }));
  expect(outcome.error.message).toBe('This trip has been deleted');
});

test('deleting a deleted trip is applied', async () => {
  const deletion = buildEntry('trip.delete', await client.createTrip(boat));
  await client.applyEntries(deletion);
  expect(await client.pushEntries(copyEntry(deletion))).toMatchObject([{ status: 'applied' }]);
});

test('deleting a trip of a deleted boat is applied', async () => {
  const deletedBoat = await client.createBoat();
  const deletion = buildEntry('trip.delete', await client.createTrip(deletedBoat));
  await client.applyEntries(buildEntry('boat.delete', deletedBoat));
  expect(await client.pushEntries(deletion)).toMatchObject([{ status: 'applied' }]);
});
