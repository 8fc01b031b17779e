import { expect, test } from 'vitest';
import { signUp } from '../../../test/api-client';
import { buildBoatCreate, buildEntry, copyEntry } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';

const client = await signUp(await useTestServer());

test('an update changes only the fields that it sends', async () => {
  const boat = await client.createBoat();
  const fields = { lengthM: null, homePort: null };
  await client.applyEntries(buildEntry('boat.update', boat, fields));
  expect(await client.pullRecord(boat.entityId)).toMatchObject({ ...boat.fields, ...fields });
});

test.each(["'; drop table boats; --", '<img src=x onerror=alert(1)>', '🛥'.repeat(40)])(
  'the name %s is stored as typed',
  async (name) => {
    const boat = buildBoatCreate(client.userId, { name });
    await client.applyEntries(boat);
    expect((await client.pullRecord(boat.entityId)).name).toBe(name);
  },
);

test('a re-sent create keeps later edits', async () => {
  const boat = await client.createBoat();
  await client.applyEntries(buildEntry('boat.update', boat, { name: 'Renamed' }), copyEntry(boat));
  expect((await client.pullRecord(boat.entityId)).name).toBe('Renamed');
});

test('a re-sent create does not restore a deleted boat', async () => {
  const boat = await client.createBoat();
  await client.applyEntries(buildEntry('boat.delete', boat), copyEntry(boat));
  expect(await client.pullRecord(boat.entityId)).toBeUndefined();
});

test('deleting a deleted boat is applied', async () => {
  const deletion = buildEntry('boat.delete', await client.createBoat());
  await client.applyEntries(deletion);
  expect(await client.pushEntries(copyEntry(deletion))).toMatchObject([{ status: 'applied' }]);
});

test('deleting a boat that the server never accepted is applied', async () => {
  const deletion = buildEntry('boat.delete', buildBoatCreate(client.userId));
  expect(await client.pushEntries(deletion)).toMatchObject([{ status: 'applied' }]);
});

test('deleting a boat deletes its trips', async () => {
  const boat = await client.createBoat();
  const trip = await client.createTrip(boat);
  await client.applyEntries(buildEntry('boat.delete', boat));
  expect((await client.request(`/trips/${trip.entityId}/track`)).status).toBe(404);
});

test('an update of a deleted boat is rejected', async () => {
  const boat = await client.createBoat();
  await client.applyEntries(buildEntry('boat.delete', boat));
  const update = buildEntry('boat.update', boat, { name: 'Renamed' });
  expect(await client.pushEntries(update)).toMatchObject([{ status: 'rejected' }]);
});
