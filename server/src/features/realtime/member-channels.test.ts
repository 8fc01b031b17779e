import { describe, expect, test } from 'vitest';
import { signUp, signUpCoowner } from '../../../test/api-client';
import { signUpRealtimeUser } from '../../../test/realtime-user';
import { POSITION } from '../../../test/sharing-client';
import { connectSocket } from '../../../test/socket-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

/** Two hidden users in a group. The member watches its map and its thread. */
async function watchGroup() {
  const owner = await signUpRealtimeUser(server, 'hidden');
  const member = await signUpRealtimeUser(server, 'hidden');
  const group = await owner.createGroup();
  await member.joinGroup(group.inviteCode);
  const mapChannel = `group:${group.id}`;
  const threadChannel = `thread:${group.id}`;
  const socket = await connectSocket(server, member);
  await Promise.all([socket.subscribe(mapChannel), socket.subscribe(threadChannel)]);

  async function findVessel({ userId }) {
    await socket.waitForDeliveries();
    return socket.getVessels(mapChannel).find(({ id }) => id === userId);
  }
  return { owner, member, group, socket, mapChannel, threadChannel, findVessel };
}

describe('a group', () => {
  test("receives a hidden member's position", async () => {
    const { owner, findVessel } = await watchGroup();

    await owner.publishPosition();

    expect(await findVessel(owner)).toMatchObject({ position: POSITION });
  });

  test('loses the position of a member who stops sharing', async () => {
    const { owner, group, findVessel } = await watchGroup();
    await owner.setVisibility('public');
    await owner.publishPosition();

    await owner.updateMembership(group, { isPositionShared: false });
    await owner.publishPosition();

    expect(await findVessel(owner)).toMatchObject({ position: null });
  });

  test('lists a member from joining until leaving', async () => {
    const { group, findVessel } = await watchGroup();
    const newMember = await signUpRealtimeUser(server);

    await newMember.joinGroup(group.inviteCode);
    expect(await findVessel(newMember)).toBeDefined();

    await newMember.removeMember(group, newMember);
    expect(await findVessel(newMember)).toBeUndefined();
  });

  test('is denied at once to a removed member', async () => {
    const { owner, member, group, socket, mapChannel, threadChannel } = await watchGroup();

    await owner.removeMember(group, member);

    await socket.waitForDeliveries();
    expect(socket.getEvents(mapChannel).at(-1)).toEqual({ type: 'denied' });
    expect(socket.getEvents(threadChannel).at(-1)).toEqual({ type: 'denied' });
  });

  test.each([
    ['removed', ({ owner, member, group }) => owner.removeMember(group, member)],
    ['blocked', ({ owner, member }) => owner.blockUser(member)],
    [
      'removed before accessChanged arrives',
      ({ member }) =>
        server.services.database
          .deleteFrom('groupMembers')
          .where('userId', '=', member.userId)
          .execute(),
    ],
  ])('sends no position or message to a member who is %s', async (_name, excludeMember) => {
    const context = await watchGroup();
    const { owner, group, socket } = context;

    await excludeMember(context);
    await owner.publishPosition();
    await owner.sendText(group, 'Anchoring in the bay');

    await socket.waitForDeliveries();
    expect(JSON.stringify(socket.frames)).not.toMatch(/"lat"|Anchoring/);
  });
});

describe('a direct thread', () => {
  async function openThread() {
    const sender = await signUpRealtimeUser(server);
    const recipient = await signUpRealtimeUser(server);
    const thread = await sender.openThread(recipient);
    return { sender, recipient, channel: `thread:${thread.id}` };
  }

  test('is denied during a block, and resumes after it', async () => {
    const { sender, recipient, channel } = await openThread();
    const socket = await connectSocket(server, sender);
    await socket.subscribe(channel);

    await recipient.blockUser(sender);
    await socket.waitForEvent(channel, 'denied');
    await recipient.unblockUser(sender);

    await socket.waitForDeliveries();
    expect(socket.getEvents(channel).at(-1)).toEqual({ type: 'subscribed' });
  });
});

test("a change to a boat's scope reaches its co-owner and no other user", async () => {
  const owner = await signUpRealtimeUser(server);
  const coownerSocket = await connectSocket(server, await signUpCoowner(server, owner.boat));
  const otherSocket = await connectSocket(server, await signUp(server));
  await otherSocket.waitForDeliveries();
  await Promise.all([coownerSocket.subscribe('user'), otherSocket.subscribe('user')]);

  await owner.createTrip(owner.boat);

  const event = await coownerSocket.waitForEvent('user', 'scopeChanged');
  await otherSocket.waitForDeliveries();
  expect(event.scopeId).toBe(owner.boat.entityId);
  expect(otherSocket.getEvents('user', 'scopeChanged')).toEqual([]);
});
