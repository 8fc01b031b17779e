import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { mutations } from '@boat-logging/core/sync/mutations';
import { TripTrack } from '@boat-logging/core/trips/trip';
import { createAccessFixture, ROLES } from '../../test/access-fixture';
import { sendRequest } from '../../test/api-client';
import {
  buildEntry,
  buildLogEntryCreate,
  buildRecording,
  buildTripCreate,
  buildUserUpdate,
  copyEntry,
} from '../../test/entries';
import { buildCostCreate } from '../../test/syndicate';
import { useTestServer } from '../../test/use-test-server';

const server = await useTestServer();
const { owner, users, findLeaks } = await createAccessFixture(server);
const { boat } = owner;
const boatId = boat.entityId;

async function uploadRecording(author) {
  const recording = buildRecording(author.userId);
  await author.applyEntries(...recording.entries);
  return recording;
}

/** Each builds the entry that adds a record by `author` to the owner's boat. */
const newRecordBuilders = {
  trip: async (author) =>
    buildTripCreate({
      userId: author.userId,
      boatId,
      ranges: [(await uploadRecording(author)).range],
    }),
  logEntry: async (author) =>
    buildLogEntryCreate({
      userId: author.userId,
      boatId,
      recordingId: (await uploadRecording(author)).id,
    }),
  shareLink: (author) => author.buildLink(undefined, { boatId }),
  cost: (author) => buildCostCreate(boat, author, [author]),
};

async function createRecord(entity) {
  const entry = await newRecordBuilders[entity](owner);
  await owner.applyEntries(entry);
  return entry;
}

async function buildChange(name, fields = {}) {
  return buildEntry(name, await createRecord(mutations[name].entity), fields);
}

/** Each builds a valid entry on an existing record of the owner. A create is thus a resend. */
const entryBuilders = {
  'user.update': () => buildUserUpdate(owner.userId, { timezone: 'Europe/Paris' }),
  'boat.create': () => copyEntry(boat),
  'boat.update': () => buildEntry('boat.update', boat, { name: randomUUID() }),
  'recording.appendChunk': async () => copyEntry((await uploadRecording(owner)).entries[0]),
  'recording.delete': async (name) => buildEntry(name, (await uploadRecording(owner)).entries[0]),
  'trip.create': async () => copyEntry(await createRecord('trip')),
  'trip.update': (name) => buildChange(name, { title: 'Edited' }),
  async 'trip.setTrack'(name) {
    const trip = await createRecord('trip');
    const track = pick(trip.fields, Object.keys(TripTrack.properties));
    const expectedTrips = [{ id: trip.entityId, ranges: track.ranges }];
    return buildEntry(name, trip, { ...track, distanceNm: 1, expectedTrips });
  },
  'trip.move': async (name) => buildChange(name, { boatId: (await owner.createBoat()).entityId }),
  'trip.delete': buildChange,
  'logEntry.create': async () => copyEntry(await createRecord('logEntry')),
  'logEntry.delete': buildChange,
  'shareLink.create': async () => copyEntry(await createRecord('shareLink')),
  'shareLink.update': (name) => buildChange(name, { endedAt: server.services.clock.now() }),
  'cost.create': async () => copyEntry(await createRecord('cost')),
  'cost.update': (name) => buildChange(name, { note: 'Edited' }),
  'cost.delete': buildChange,
  // Last, because its success deletes the boat that the other cases use.
  'boat.delete': () => buildEntry('boat.delete', boat),
};

/** The entry on the same record, naming `user` and their boat wherever it named the owner's. */
function claimEntry(entry, user) {
  const json = JSON.stringify(entry)
    .replaceAll(owner.userId, user.userId)
    .replaceAll(boatId, user.boat.entityId);
  return { ...JSON.parse(json), entityId: entry.entityId };
}

async function expectForbidden(role, entry) {
  const ownerPage = await owner.pullPage();
  const outcomes = await users[role].pushEntries(entry);
  expect(outcomes).toMatchObject([{ status: 'rejected', error: { statusCode: 403 } }]);
  expect(findLeaks(role, JSON.stringify(outcomes))).toEqual([]);
  expect((await owner.pullPage(ownerPage)).changes).toEqual([]);
}

test('every mutation has a case', () => {
  expect(new Set(Object.keys(entryBuilders))).toEqual(new Set(Object.keys(mutations)));
});

describe.each(Object.entries(newRecordBuilders))(
  "a new %s on the owner's boat",
  (_, buildRecord) => {
    test.each(['stranger', 'formerMember', 'blockedUser'])('is forbidden for %s', async (role) =>
      expectForbidden(role, await buildRecord(users[role])),
    );

    test('is applied for a co-owner', async () =>
      users.coowner.applyEntries(await buildRecord(users.coowner)));
  },
);

test('a co-owner can edit the boat', () =>
  users.coowner.applyEntries(entryBuilders['boat.update']()));

describe.each(Object.entries(entryBuilders))('%s', (name, buildOwnerEntry) => {
  const signedInRoles = ROLES.filter((role) => role !== 'signedOut');
  const refusedRoles = signedInRoles.filter((role) => name !== 'boat.update' || role !== 'coowner');

  test('needs sign-in', async () => {
    const entries = [await buildOwnerEntry(name)];
    expect((await sendRequest(server, '/sync/push', { entries })).status).toBe(401);
  });

  test.each(refusedRoles)('is forbidden for %s', async (role) =>
    expectForbidden(role, await buildOwnerEntry(name)),
  );

  test.each(signedInRoles)('is forbidden for %s who claims the record', async (role) =>
    expectForbidden(role, claimEntry(await buildOwnerEntry(name), users[role])),
  );

  test('is applied for the owner', async () => owner.applyEntries(await buildOwnerEntry(name)));
});
