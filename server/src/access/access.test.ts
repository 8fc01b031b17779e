import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { signUp, signUpCoowner } from '../../test/api-client';
import {
  buildBoatCreate,
  buildEntry,
  buildRecording,
  buildTripCreate,
  buildUserUpdate,
  copyEntry,
} from '../../test/entries';
import { useTestServer } from '../../test/use-test-server';

const server = await useTestServer();

async function createSkipper() {
  const client = await signUp(server);
  const boat = await client.createBoat();
  const recording = buildRecording(client.userId);
  const trip = await client.createTrip(boat, recording);
  return { ...client, boat, boatId: boat.entityId, recording, trip };
}

const owner = await createSkipper();
const stranger = await createSkipper();
const coowner = await signUpCoowner(server, owner.boat);

async function expectForbidden(client, entry) {
  const ownerData = await owner.pullPage();
  expect(await client.pushEntries(entry)).toMatchObject([
    { status: 'rejected', error: { statusCode: 403, message: 'Not allowed' } },
  ]);
  expect(await owner.pullPage()).toEqual(ownerData);
}

function buildStrangerTrip(fields = {}) {
  return buildTripCreate({ ...stranger.trip.fields, ...fields });
}

describe('a stranger', () => {
  test.each([
    { entry: buildUserUpdate(stranger.userId, { visibility: 'public' }), scopeId: owner.userId },
    { entry: stranger.recording.entries[0], scopeId: owner.userId },
    { entry: buildBoatCreate(stranger.userId) },
    { entry: buildEntry('boat.update', stranger.boat, { name: 'Edited' }) },
    { entry: buildEntry('boat.delete', stranger.boat) },
    { entry: buildStrangerTrip() },
    { entry: buildEntry('trip.update', stranger.trip, { title: 'Edited' }) },
    { entry: buildEntry('trip.delete', stranger.trip) },
  ])(
    "cannot send their own $entry.name to another user's scope",
    ({ entry, scopeId = owner.boatId }) => expectForbidden(stranger, copyEntry(entry, { scopeId })),
  );

  test('cannot create a boat for another owner', () =>
    expectForbidden(stranger, buildBoatCreate(owner.userId)));

  test("cannot create a boat with a user's id", () => {
    const target = { scopeId: owner.userId, entityId: owner.userId };
    return expectForbidden(stranger, copyEntry(stranger.boat, target));
  });

  test("cannot delete a user's scope as if it were a boat", () =>
    expectForbidden(
      stranger,
      buildEntry('boat.delete', { scopeId: owner.userId, entityId: owner.userId }),
    ));

  test('cannot reuse the id of a deleted boat', async () => {
    const { scopeId, entityId } = await owner.createBoat();
    await owner.applyEntries(buildEntry('boat.delete', { scopeId, entityId }));
    await expectForbidden(stranger, copyEntry(stranger.boat, { scopeId, entityId }));
  });

  test('cannot create a trip for another author', () =>
    expectForbidden(stranger, buildStrangerTrip({ userId: owner.userId })));

  test('cannot create a trip whose boat differs from its scope', () => {
    const entry = buildStrangerTrip({ boatId: owner.boatId });
    return expectForbidden(stranger, copyEntry(entry, { scopeId: stranger.boatId }));
  });

  test('cannot create a trip on a boat that does not exist', () =>
    expectForbidden(stranger, buildStrangerTrip({ boatId: randomUUID() })));

  test("cannot refer to another user's recording", () => {
    const ranges = [stranger.recording.range, owner.recording.range];
    return expectForbidden(stranger, buildStrangerTrip({ ranges }));
  });
});

describe('a co-owner', () => {
  test("pulls the boat and its trips, but not the owner's account", async () => {
    expect(await coowner.pullRecord(owner.boatId)).toMatchObject(owner.boat.fields);
    expect(await coowner.pullRecord(owner.trip.entityId)).toMatchObject(owner.trip.fields);
    expect(await coowner.pullRecord(owner.userId)).toBeUndefined();
  });

  test('can record a trip', async () => {
    const trip = await coowner.createTrip(owner.boat);
    expect(await owner.pullRecord(trip.entityId)).toMatchObject({ userId: coowner.userId });
  });

  test('cannot become the owner by creating the boat again', () => {
    const fields = { ...owner.boat.fields, ownerId: coowner.userId };
    return expectForbidden(coowner, copyEntry(owner.boat, { fields }));
  });

  test('can upload the points of a trip whose boat was deleted, but not the trip', async () => {
    const boat = await owner.createBoat();
    const member = await signUpCoowner(server, boat);
    await owner.applyEntries(buildEntry('boat.delete', boat));
    const { entries, range } = buildRecording(member.userId);
    await member.applyEntries(...entries);
    await expectForbidden(
      member,
      buildTripCreate({ userId: member.userId, boatId: boat.entityId, ranges: [range] }),
    );
  });
});

test("the author cannot change a trip through another of the author's boats", async () => {
  const { scopeId } = await owner.createBoat();
  await expectForbidden(owner, buildEntry('trip.delete', { ...owner.trip, scopeId }));
});

test.each([
  ['emailConfirmedAt', buildUserUpdate(owner.userId, { emailConfirmedAt: 1 })],
  ['ownerId', buildEntry('boat.update', owner.boat, { ownerId: stranger.userId })],
  ['userId', buildEntry('trip.update', owner.trip, { userId: stranger.userId })],
])('an update cannot set %s', async (field, entry) => {
  const [outcome] = await owner.pushEntries(entry);
  expect(outcome.error.fields[field]).toMatch(/is not a known field$/);
});
