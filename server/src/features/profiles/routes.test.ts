import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signUpCoowner } from '../../../test/api-client';
import { createGroupOf, signUpAuthor, signUpFollowPair } from '../../../test/feed-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

test('a profile shows the boat and the follows, and no email address', async () => {
  const { author, reader } = await signUpFollowPair(server);

  expect((await reader.getProfile(author)).body).toEqual({
    profile: {
      id: author.userId,
      displayName: expect.any(String),
      boat: { name: 'Curlew', type: 'sail' },
    },
    followerCount: 1,
    followingCount: 0,
    canFollow: true,
    isFollowed: true,
    isBlocked: false,
  });
});

test.each(['getProfile', 'followUser'])(
  '%s answers for a hidden stranger as for an unknown id',
  async (method) => {
    const [viewer, stranger] = [await signUpAuthor(server), await signUpAuthor(server, 'hidden')];

    const { body } = await viewer[method](stranger);

    expect(body.statusCode).toBe(404);
    expect(body).toEqual((await viewer[method]({ userId: randomUUID() })).body);
  },
);

test('a hidden stranger who sends a message can be opened and reported, but not followed', async () => {
  const [viewer, stranger] = [await signUpAuthor(server), await signUpAuthor(server, 'hidden')];

  await stranger.sendDirectMessage(viewer);

  expect((await viewer.getProfile(stranger)).body.canFollow).toBe(false);
  expect((await viewer.sendReport('user', stranger.userId)).status).toBe(200);
  expect((await viewer.followUser(stranger)).status).toBe(404);
});

test('a hidden co-owner can be followed', async () => {
  const owner = await signUpAuthor(server);

  expect((await owner.followUser(await signUpCoowner(server, owner.boat))).status).toBe(200);
});

test('users cannot follow themselves', async () => {
  const user = await signUpAuthor(server);

  expect((await user.followUser(user)).status).toBe(404);
});

test('a block ends the follows in both directions, and unblocking does not restore them', async () => {
  const { author, reader } = await signUpFollowPair(server);
  await author.followUser(reader);

  await reader.request(`/blocks/${author.userId}`, {}, 'PUT');
  await reader.request(`/blocks/${author.userId}`, {}, 'DELETE');

  const { body } = await reader.getProfile(author);
  expect(body).toMatchObject({ followerCount: 0, followingCount: 0, isBlocked: false });
});

test('after a block, only the blocker can open the other profile', async () => {
  const { author, reader } = await signUpFollowPair(server);

  await reader.blockUser(author);

  expect((await reader.getProfile(author)).body.isBlocked).toBe(true);
  expect((await author.getProfile(reader)).status).toBe(404);
});

test('suggestions put group members first, and omit followed and hidden users', async () => {
  const member = await signUpAuthor(server, 'hidden');
  const publicStranger = await signUpAuthor(server);
  await signUpAuthor(server, 'hidden');
  const { reader } = await signUpFollowPair(server);
  await createGroupOf(reader, member);

  const { suggested } = (await reader.request('/follows')).body;

  expect(suggested.slice(0, 2)).toMatchObject([
    { id: member.userId },
    { id: publicStranger.userId },
  ]);
});
