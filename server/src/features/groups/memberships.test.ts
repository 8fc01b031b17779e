import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import { runConcurrently } from '../../../test/api-client';
import { signUpBoater } from '../../../test/boater';
import { POSITION } from '../../../test/sharing-client';
import { useTestServer } from '../../../test/use-test-server';
import { getGroupVessels } from './queries';

const server = await useTestServer();
const { clock, database } = server.services;

/** Three hidden users, who joined in this order and have each published a position. */
async function setUpFlotilla() {
  const [owner, ben, cy] = await runConcurrently(3, () => signUpBoater(server));
  const group = await owner.createGroup();
  for (const member of [ben, cy]) await member.joinGroup(group.inviteCode);
  for (const member of [owner, ben, cy]) await member.publishPosition();
  const findVessel = async (viewer, member) =>
    (await viewer.getVessels(group)).find(({ id }) => id === member.userId);
  return { owner, ben, cy, group, findVessel };
}

describe("a group's vessels", () => {
  test('hidden members see each other, however old their last fix', async () => {
    const { owner, ben, cy, group } = await setUpFlotilla();
    clock.advance(5 * HOUR_MS);
    expect(await cy.getVessels(group)).toMatchObject(
      [owner, ben, cy].map(({ userId }) => ({ id: userId, position: POSITION })),
    );
  });

  test('a member who turns sharing off is listed without a position', async () => {
    const { ben, cy, group, findVessel } = await setUpFlotilla();
    await ben.updateMembership(group, { isPositionShared: false });
    expect(await findVessel(cy, ben)).toMatchObject({ boat: { name: 'Curlew' }, position: null });
  });

  test('a member without a boat is listed without a position', async () => {
    const { ben, cy, group, findVessel } = await setUpFlotilla();
    await ben.updateMembership(group, { boatId: null });
    expect(await findVessel(cy, ben)).toMatchObject({ boat: null, position: null });
  });

  test('a fix from an hour before joining is not shown', async () => {
    const { owner, group, findVessel } = await setUpFlotilla();
    const guest = await signUpBoater(server, { visibility: 'public' });
    await guest.publishPosition();
    clock.advance(HOUR_MS);
    await guest.joinGroup(group.inviteCode);
    expect(await findVessel(owner, guest)).toMatchObject({ position: null });
  });

  test('turning sharing back on does not reveal a fix from while it was off', async () => {
    const { owner, group, findVessel } = await setUpFlotilla();
    const guest = await signUpBoater(server, { visibility: 'public' });
    await guest.joinGroup(group.inviteCode, { isPositionShared: false });
    await guest.publishPosition();
    clock.advance(HOUR_MS);
    await guest.updateMembership(group, { isPositionShared: true });
    expect(await findVessel(owner, guest)).toMatchObject({ position: null });
  });

  test('saving an unchanged membership keeps its position', async () => {
    const { owner, ben, group, findVessel } = await setUpFlotilla();
    clock.advance(HOUR_MS);
    await ben.updateMembership(group, { isPositionShared: true });
    expect(await findVessel(owner, ben)).toMatchObject({ position: POSITION });
  });

  test('a block hides two members from each other', async () => {
    const { ben, cy, findVessel } = await setUpFlotilla();
    await ben.blockUser(cy);
    expect(await findVessel(ben, cy)).toBeUndefined();
    expect(await findVessel(cy, ben)).toBeUndefined();
  });

  test('a member who blocks the owner is listed for them with only an id', async () => {
    const { owner, ben, findVessel } = await setUpFlotilla();
    await ben.blockUser(owner);
    expect(await findVessel(owner, ben)).toEqual({
      id: ben.userId,
      displayName: '',
      boat: null,
      position: null,
      isAnonymous: true,
    });
  });

  test('a suspended member is not listed', async () => {
    const { ben, cy, findVessel } = await setUpFlotilla();
    await ben.suspendAccount();
    expect(await findVessel(cy, ben)).toBeUndefined();
  });
});

describe('removal', () => {
  test('a removed member is not listed', async () => {
    const { owner, ben, cy, group, findVessel } = await setUpFlotilla();
    await owner.removeMember(group, ben);
    expect(await findVessel(cy, ben)).toBeUndefined();
  });

  test('a removed member has no access to the group', async () => {
    const { owner, ben, group } = await setUpFlotilla();
    await owner.removeMember(group, ben);
    expect(await ben.getGroups()).toEqual([]);
    expect((await ben.request(`/groups/${group.id}`)).status).toBe(404);
    expect((await ben.updateMembership(group, { isPositionShared: true })).status).toBe(404);
    expect(await getGroupVessels(database, ben.userId, group.id)).toEqual([]);
  });

  test('a removed member cannot join again with the old code', async () => {
    const { owner, ben, group } = await setUpFlotilla();
    await owner.removeMember(group, ben);
    expect((await ben.joinGroup(group.inviteCode)).status).toBe(400);
  });
});

describe('leaving', () => {
  test('when the owner leaves, the member who joined first takes over', async () => {
    const { owner, ben, cy, group } = await setUpFlotilla();
    await owner.removeMember(group, owner);
    expect(await cy.getGroups()).toMatchObject([{ ownerId: ben.userId, memberCount: 2 }]);
  });

  test('a group whose members all leave at once is deleted', async () => {
    const { owner, ben, cy, group } = await setUpFlotilla();
    await Promise.all([owner, ben, cy].map((member) => member.removeMember(group, member)));
    const rows = await database
      .selectFrom('groups')
      .select('id')
      .where('id', '=', group.id)
      .execute();
    expect(rows).toEqual([]);
  });
});
