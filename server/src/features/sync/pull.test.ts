import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runConcurrently, signUp, signUpCoowner } from '../../../test/api-client';
import { buildEntry, buildRecording, buildTripCreate } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';
import { getMemberships } from '../members/queries';
import { PULL_PAGE_SIZE } from './pull';

const server = await useTestServer();

/** Returns the ids of the new trips. */
async function createTrips(client, boat, tripCount) {
  const recording = buildRecording(client.userId);
  const fields = { userId: client.userId, boatId: boat.entityId, ranges: [recording.range] };
  const trips = Array.from({ length: tripCount }, () => buildTripCreate(fields));
  await client.applyEntries(...recording.entries, ...trips);
  return trips.map(({ entityId }) => entityId);
}

test('a second phone receives the user, boat and trip exactly as they were sent', async () => {
  const client = await signUp(server);
  const boat = await client.createBoat();
  const trip = await client.createTrip(boat);
  expect((await client.pullPage()).changes).toEqual([
    { entity: 'user', id: client.userId, data: client.user },
    {
      entity: 'boat',
      id: boat.entityId,
      data: { id: boat.entityId, ...boat.fields, shares: null },
    },
    {
      entity: 'member',
      id: expect.any(String),
      data: expect.objectContaining({ userId: client.userId }),
    },
    { entity: 'trip', id: trip.entityId, data: { id: trip.entityId, ...trip.fields } },
  ]);
});

test('with nothing new, every scope is listed with its cursor and no changes', async () => {
  const client = await signUp(server);
  await client.createBoat();
  const page = await client.pullPage();
  expect(await client.pullPage(page)).toMatchObject({
    scopes: page.scopes.map((scope) => ({ ...scope, changes: [] })),
    hasMore: false,
  });
});

test('a record that changed twice arrives once, with both changes', async () => {
  const client = await signUp(server);
  const trip = await client.createTrip(await client.createBoat());
  const page = await client.pullPage();
  await client.applyEntries(
    buildEntry('trip.update', trip, { title: 'To Yarmouth' }),
    buildEntry('trip.update', trip, { notes: 'Reefed' }),
  );
  expect((await client.pullPage(page)).changes).toMatchObject([
    { data: { title: 'To Yarmouth', notes: 'Reefed' } },
  ]);
});

test('a deleted trip arrives as a tombstone', async () => {
  const client = await signUp(server);
  const trip = await client.createTrip(await client.createBoat());
  const page = await client.pullPage();
  await client.applyEntries(buildEntry('trip.delete', trip));
  expect((await client.pullPage(page)).changes).toEqual([
    { entity: 'trip', id: trip.entityId, data: null },
  ]);
});

test('a deleted boat is a removal for each of its members', async () => {
  const owner = await signUp(server);
  const boat = await owner.createBoat();
  const coowner = await signUpCoowner(server, boat);
  const page = { epoch: null, scopes: [{ scopeId: boat.scopeId, cursor: 1 }] };
  await owner.applyEntries(buildEntry('boat.delete', boat));
  for (const member of [owner, coowner]) {
    expect(await member.pullPage(page)).toMatchObject({
      scopes: [{ scopeId: member.userId }],
      removedScopeIds: [boat.scopeId],
    });
  }
});

test('a scope that the server never knew is not a removal', async () => {
  const client = await signUp(server);
  const page = { epoch: null, scopes: [{ scopeId: randomUUID(), cursor: 7 }] };
  expect((await client.pullPage(page)).removedScopeIds).toEqual([]);
});

test('cursors from another epoch start again from 0', async () => {
  const client = await signUp(server);
  await client.createBoat();
  const page = await client.pullPage();
  const epoch = randomUUID();
  await server.services.database.updateTable('syncState').set({ epoch }).execute();
  expect(await client.pullPage(page)).toEqual({
    ...page,
    epoch,
    appliedEntryIds: [expect.any(String)],
  });
});

test("a cursor past the scope's counter starts again from 0", async () => {
  const client = await signUp(server);
  const page = await client.pullPage();
  const scopes = [{ scopeId: client.userId, cursor: Number.MAX_SAFE_INTEGER }];
  expect(await client.pullPage({ ...page, scopes })).toEqual(page);
});

test('pages span scopes, and hold each record exactly once', async () => {
  const client = await signUp(server);
  const boats = await runConcurrently(4, () => client.createBoat());
  const tripIds = await Promise.all(boats.map((boat) => createTrips(client, boat, 170)));

  const firstPage = await client.pullPage();
  const secondPage = await client.pullPage(firstPage);
  expect(firstPage.changes).toHaveLength(PULL_PAGE_SIZE);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  const pulledIds = [...firstPage.changes, ...secondPage.changes].map(({ id }) => id);
  const memberships = await getMemberships(server.services.database, client.userId);
  const expectedIds = [
    client.userId,
    ...boats.map(({ entityId }) => entityId),
    ...memberships.map(({ id }) => id),
    ...tripIds.flat(),
  ];
  expect(pulledIds.sort()).toEqual(expectedIds.sort());
});

test('a phone that pulls while 16 others write misses no record', async () => {
  const owner = await signUp(server);
  const boat = await owner.createBoat();
  const writers = await runConcurrently(16, () => signUpCoowner(server, boat));
  let page = await owner.pullPage();
  const pulledIds = [];
  async function pullNextPage() {
    page = await owner.pullPage(page);
    pulledIds.push(...page.changes.map(({ id }) => id));
  }

  let isWriting = true;
  const writes = Promise.all(writers.map((writer) => createTrips(writer, boat, 30))).finally(() => {
    isWriting = false;
  });
  while (isWriting) await pullNextPage();
  await pullNextPage();

  expect(pulledIds.sort()).toEqual((await writes).flat().sort());
});
