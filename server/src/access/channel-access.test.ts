import { describe, expect, onTestFinished, test } from 'vitest';
import { CHANNEL_PATTERNS, CLOSE_CODES } from '@boat-logging/core/realtime/protocol';
import { createAccessFixture, MARKERS, ROLES } from '../../test/access-fixture';
import { buildEntry, buildUserUpdate } from '../../test/entries';
import { POSITION } from '../../test/sharing-client';
import { connectSocket, openSocket } from '../../test/socket-client';
import { useTestServer } from '../../test/use-test-server';

const SIGNED_IN_ROLES = ROLES.filter((role) => role !== 'signedOut');
const GROUP_ROLES = ['blockedUser', 'coowner'];

const server = await useTestServer();
const { owner, publicUser, users, group, trip, directMessage, sendGroupMessage, findLeaks } =
  await createAccessFixture(server);

/** Of the roles, only the co-owner may receive `ownerData`, and only on a channel it is allowed. */
const channelCases = [
  {
    name: 'user',
    channel: 'user',
    allowedRoles: SIGNED_IN_ROLES,
    rightfulUser: users.coowner,
    ownerData: owner.boat.entityId,
  },
  {
    name: 'group',
    channel: `group:${group.id}`,
    allowedRoles: GROUP_ROLES,
    rightfulUser: users.coowner,
    ownerData: MARKERS.latitude,
  },
  {
    name: 'group thread',
    channel: `thread:${group.id}`,
    allowedRoles: GROUP_ROLES,
    rightfulUser: users.coowner,
    ownerData: MARKERS.groupMessage,
  },
  {
    name: 'direct thread',
    channel: `thread:${directMessage.threadId}`,
    allowedRoles: [],
    rightfulUser: publicUser,
    ownerData: MARKERS.directMessage,
  },
];
const channels = [...channelCases.map(({ channel }) => channel), 'nearby'];

/** Subscribes, makes the owner cause an event on every channel, and returns what arrived. */
async function observeChannel(user, channel) {
  const socket = await connectSocket(server, user);
  const reply = await socket.subscribe(channel, POSITION);
  await owner.applyEntries(buildEntry('trip.update', trip, { title: String(Date.now()) }));
  await owner.publishPosition({ lat: Number(MARKERS.latitude) });
  await owner.sendDirectMessage(publicUser, MARKERS.directMessage);
  await sendGroupMessage();
  await socket.waitForDeliveries();
  return { reply, text: JSON.stringify(socket.frames) };
}

test('every kind of channel has a case', () => {
  const kinds = channels.map((channel) => channel.split(':')[0]);
  expect(new Set(kinds)).toEqual(new Set(Object.keys(CHANNEL_PATTERNS)));
});

test.each(channels)(
  'a signed-out subscription to channel %# closes the socket',
  async (channel) => {
    const socket = await openSocket(server);
    socket.sendFrame({
      kind: 'subscribe',
      channel,
      centre: { lat: POSITION.lat, lon: POSITION.lon },
    });
    expect(await socket.waitForClose()).toBe(CLOSE_CODES.policyViolation);
    expect(socket.frames).toEqual([]);
  },
);

describe.each(channelCases)(
  'the $name channel',
  ({ channel, allowedRoles, rightfulUser, ownerData }) => {
    test.each(SIGNED_IN_ROLES)('gives %s no private data', async (role) => {
      const { reply, text } = await observeChannel(users[role], channel);
      expect(reply).toBe(allowedRoles.includes(role) ? 'subscribed' : 'denied');
      expect(findLeaks(role, text)).toEqual([]);
      expect(text.includes(ownerData)).toBe(users[role] === rightfulUser);
    });

    test('delivers to the rightful user', async () => {
      expect((await observeChannel(rightfulUser, channel)).text).toContain(ownerData);
    });
  },
);

describe('the nearby channel', () => {
  const setVisibility = (visibility) =>
    owner.applyEntries(buildUserUpdate(owner.userId, { visibility }));

  test.each(SIGNED_IN_ROLES)('does not show a hidden owner to %s', async (role) => {
    expect((await observeChannel(users[role], 'nearby')).text).not.toContain(owner.userId);
  });

  test.each(SIGNED_IN_ROLES)('shows a public owner to %s unless blocked', async (role) => {
    await setVisibility('public');
    onTestFinished(() => setVisibility('hidden'));
    const { text } = await observeChannel(users[role], 'nearby');
    expect(text.includes(MARKERS.latitude)).toBe(role !== 'blockedUser');
  });
});
