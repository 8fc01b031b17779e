import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { runConcurrently } from '../../../test/api-client';
import { buildLogEntryCreate, buildRecording, buildUserUpdate } from '../../../test/entries';
import { downloadPhoto, uploadPhoto } from '../../../test/photo-client';
import {
  createSyndicate,
  joinBoat,
  pullRecords,
  removeMember,
  transferOwnership,
} from '../../../test/syndicate';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

describe('member records', () => {
  test('a pulled member has only the declared fields', async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    expect(await pullRecords(ada, 'member')).toContainEqual({
      id: expect.any(String),
      boatId: boat.entityId,
      userId: ben.userId,
      displayName: 'Ben',
      joinedAt: expect.any(Number),
      leftAt: null,
    });
  });

  test('a change of name reaches the other members', async () => {
    const { ada, ben } = await createSyndicate(server);
    const page = await ada.pullPage();
    await ben.applyEntries(buildUserUpdate(ben.userId, { displayName: 'Benjamin' }));
    expect(await pullRecords(ada, 'member', page)).toMatchObject([{ displayName: 'Benjamin' }]);
  });

  test('changes of name do not deadlock with trips on shared boats', async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    const secondBoat = await ben.createBoat();
    await joinBoat(server, ben, secondBoat, ada);
    const pushChanges = (user, index) => [
      user.applyEntries(buildUserUpdate(user.userId, { displayName: `Name ${index}` })),
      user.createTrip(boat),
      user.createTrip(secondBoat),
    ];
    await runConcurrently(8, (index) =>
      Promise.all([ada, ben].flatMap((user) => pushChanges(user, index))),
    );
    expect(await pullRecords(ada, 'trip')).toHaveLength(32);
  });
});

describe('removal', () => {
  test('a removed member pulls an explicit removal', async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    const page = await ben.pullPage();
    await removeMember(ada, boat, ben);
    expect(await ben.pullPage(page)).toMatchObject({
      removedScopeIds: [boat.entityId],
      changes: [],
    });
  });

  test('a member who leaves stays listed as a former member', async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    const page = await ada.pullPage();
    await removeMember(ben, boat, ben);
    expect(await pullRecords(ada, 'member', page)).toMatchObject([
      { userId: ben.userId, leftAt: expect.any(Number) },
    ]);
  });

  test('leaving twice succeeds', async () => {
    const { ben, boat } = await createSyndicate(server);
    await removeMember(ben, boat, ben);
    expect((await removeMember(ben, boat, ben)).status).toBe(200);
  });

  test("a removed member loses the boat's tracks and photos", async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    const recording = buildRecording(ada.userId);
    const trip = await ada.createTrip(boat, recording);
    const photoId = randomUUID();
    await uploadPhoto(server, ada, photoId);
    await ada.applyEntries(
      buildLogEntryCreate({
        userId: ada.userId,
        boatId: boat.entityId,
        recordingId: recording.id,
        content: { kind: 'photo', photo: { id: photoId, width: 64, height: 48 } },
      }),
    );
    const getStatuses = async () => [
      (await ben.request(`/trips/${trip.entityId}/track`)).status,
      (await downloadPhoto(server, ben, photoId)).status,
    ];
    expect(await getStatuses()).toEqual([200, 200]);
    await removeMember(ada, boat, ben);
    expect(await getStatuses()).toEqual([404, 404]);
  });

  test('a returning member pulls what was added while they were away', async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    await removeMember(ada, boat, ben);
    const trip = await ada.createTrip(boat);
    const page = await ben.pullPage();
    await joinBoat(server, ada, boat, ben);
    expect(await pullRecords(ben, 'trip', page)).toMatchObject([{ id: trip.entityId }]);
    expect(await pullRecords(ben, 'member', page)).toHaveLength(3);
  });

  test('a co-owner cannot remove another member', async () => {
    const { ben, cy, boat } = await createSyndicate(server);
    expect((await removeMember(ben, boat, cy)).status).toBe(403);
  });

  test('the owner can leave only after handing over', async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    expect((await removeMember(ada, boat, ada)).body.code).toBe('owner_cannot_leave');
    await transferOwnership(ada, boat, ben);
    expect((await removeMember(ada, boat, ada)).status).toBe(200);
  });
});

describe('ownership', () => {
  test('members pull the new owner', async () => {
    const { ada, ben, cy, boat } = await createSyndicate(server);
    const page = await cy.pullPage();
    await transferOwnership(ada, boat, ben);
    expect(await pullRecords(cy, 'boat', page)).toMatchObject([{ ownerId: ben.userId }]);
  });

  test('a co-owner cannot take the boat', async () => {
    const { ben, boat } = await createSyndicate(server);
    expect((await transferOwnership(ben, boat, ben)).status).toBe(403);
  });

  test('a former member cannot become the owner', async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    await removeMember(ben, boat, ben);
    expect((await transferOwnership(ada, boat, ben)).body.fields).toHaveProperty('userId');
  });
});
