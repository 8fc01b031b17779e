import { expect, onTestFinished, test } from 'vitest';
import { POST_PAGE_SIZE } from '@boat-logging/core/feed/routes';
import { runConcurrently } from '../../../test/api-client';
import { createGroupOf, signUpAuthor, signUpFollowPair } from '../../../test/feed-client';
import { downloadPhoto } from '../../../test/photo-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const ALL_ROUTES = ['feed', 'profile', 'post', 'photo'];

/** Posts a photo. The result lists the routes through which `reader` can currently get it. */
async function publishPhotoPost({ author, reader }, groupId = null) {
  const photo = await author.createPhoto();
  const id = await author.createPost({ groupId, photos: [photo] });
  const isListed = async (path) =>
    (await reader.request(path)).body.posts?.some((post) => post.id === id);

  return async () => {
    const isServed = {
      feed: await isListed('/feed'),
      profile: await isListed(`/profiles/${author.userId}/posts`),
      post: (await reader.request(`/posts/${id}`)).status === 200,
      photo: (await downloadPhoto(server, reader, photo.id)).status === 200,
    };
    return ALL_ROUTES.filter((route) => isServed[route]);
  };
}

function disableFeed() {
  const { flags } = server.services.settings;
  flags.feedEnabled = false;
  onTestFinished(() => void (flags.feedEnabled = true));
}

const SHARED_CASES = [
  ['the reader blocks the author', ({ author, reader }) => reader.blockUser(author)],
  ['the author blocks the reader', ({ author, reader }) => author.blockUser(reader)],
  ['the author is suspended', ({ author }) => author.suspendAccount()],
  ['it is deleted', async ({ author }) => author.deletePost((await author.getFeedIds())[0])],
];

test.each([
  ...SHARED_CASES,
  ['the reader unfollows', ({ author, reader }) => reader.unfollowUser(author)],
  ['the author hides from strangers', ({ author }) => author.hideProfile()],
  ['feedEnabled is turned off', disableFeed],
])('a post to followers is served until %s', async (_name, applyChange) => {
  const users = await signUpFollowPair(server);
  const getServingRoutes = await publishPhotoPost(users);
  expect(await getServingRoutes()).toEqual(ALL_ROUTES);

  await applyChange(users);

  expect(await getServingRoutes()).toEqual([]);
});

test.each([
  ...SHARED_CASES,
  ['the reader leaves', ({ reader, group }) => reader.removeMember(group, reader)],
  ['the author is removed', ({ owner, author, group }) => owner.removeMember(group, author)],
])("a hidden member's post to a group is served until %s", async (_name, applyChange) => {
  const [owner, author, reader] = await Promise.all(
    Array.from({ length: 3 }, () => signUpAuthor(server, 'hidden')),
  );
  const group = await createGroupOf(owner, author, reader);
  const getServingRoutes = await publishPhotoPost({ author, reader }, group.id);
  expect(await getServingRoutes()).toEqual(ALL_ROUTES);

  await applyChange({ owner, author, reader, group });

  expect(await getServingRoutes()).toEqual([]);
});

test('a follower outside a group is not served its posts', async () => {
  const users = await signUpFollowPair(server);
  const group = await createGroupOf(users.author);

  const getServingRoutes = await publishPhotoPost(users, group.id);

  expect(await getServingRoutes()).toEqual([]);
});

test('with feedEnabled off, nobody can post or follow', async () => {
  const { author, reader } = await signUpFollowPair(server);
  const id = await author.createPost();

  disableFeed();

  expect((await author.savePost(id)).status).toBe(404);
  expect((await author.followUser(reader)).status).toBe(404);
});

test('pages list every post once, newest first, while new posts arrive', async () => {
  const { author, reader } = await signUpFollowPair(server);
  const group = await createGroupOf(author, reader);
  const expectedIds = [];
  for (let index = 0; index < POST_PAGE_SIZE * 2; index++) {
    const user = index % 2 === 0 ? author : reader;
    expectedIds.unshift(await user.createPost({ groupId: index % 3 === 0 ? group.id : null }));
  }

  const firstPage = (await reader.request('/feed')).body;
  await author.createPost();
  const lastPage = (await reader.request(`/feed?cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.posts, ...lastPage.posts].map((post) => post.id)).toEqual(expectedIds);
  expect(lastPage.nextCursor).toBeNull();
});

test('pages reach every author when more are followed than a page holds', async () => {
  const reader = await signUpAuthor(server);
  const authors = await runConcurrently(POST_PAGE_SIZE + 3, () => signUpAuthor(server));
  const expectedIds = [];
  for (const author of authors) {
    await reader.followUser(author);
    expectedIds.unshift(await author.createPost());
  }

  const { body: firstPage } = await reader.request('/feed');
  const { body: secondPage } = await reader.request(`/feed?cursor=${firstPage.nextCursor}`);
  expect([...firstPage.posts, ...secondPage.posts].map(({ id }) => id)).toEqual(expectedIds);
});
