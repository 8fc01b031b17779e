import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createGroupOf, signUpAuthor, signUpFollowPair } from '../../../test/feed-client';
import { countPhotoFiles } from '../../../test/photo-client';
import { useTestServer } from '../../../test/use-test-server';
import { purgePhotos } from '../photos/photo-files';

const server = await useTestServer();
const { author, reader } = await signUpFollowPair(server);

function createPhotoReferences(length) {
  return Array.from({ length }, () => ({ id: randomUUID(), width: 64, height: 48 }));
}

async function getPost(id) {
  return (await reader.request(`/posts/${id}`)).body;
}

test('a post holds 1,000 characters and 6 photos in order', async () => {
  const content = { body: 'é'.repeat(1000), photos: createPhotoReferences(6) };

  expect(await getPost(await author.createPost(content))).toMatchObject(content);
});

test.each([
  ['1,001 characters', 'body', { body: 'a'.repeat(1001) }],
  ['only white space', 'body', { body: ' \n' }],
  ['7 photos', 'photos', { photos: createPhotoReferences(7) }],
  ['one photo twice', 'photos', { photos: Array(2).fill(createPhotoReferences(1)[0]) }],
  ['a group that the author is not in', 'groupId', { groupId: randomUUID() }],
])('a post with %s is refused', async (_name, expectedField, fields) => {
  const { body } = await author.savePost(randomUUID(), fields);

  expect(Object.keys(body.fields)).toEqual([expectedField]);
});

test('concurrent resends make one post, which is not marked as edited', async () => {
  const id = randomUUID();

  const responses = await Promise.all([author.savePost(id), author.savePost(id)]);

  expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect(await getPost(id)).toMatchObject({ id, editedAt: null });
});

test('an edit replaces the text and is marked', async () => {
  const id = await author.createPost();

  await author.savePost(id, { body: ' Moored ' });

  expect(await getPost(id)).toMatchObject({ body: 'Moored', editedAt: expect.any(Number) });
});

test('a late resend does not restore a deleted post', async () => {
  const id = await author.createPost();
  await author.deletePost(id);

  await author.savePost(id);

  expect(await author.getFeedIds()).not.toContain(id);
});

test("a post cannot hold another user's photo", async () => {
  const photos = [await reader.createPhoto()];

  expect((await author.savePost(randomUUID(), { photos })).status).toBe(403);
});

test('a photo that is taken out of a post loses its files', async () => {
  const [keptPhoto, removedPhoto] = [await author.createPhoto(), await author.createPhoto()];
  const id = await author.createPost({ photos: [removedPhoto, keptPhoto] });

  await author.savePost(id, { photos: [keptPhoto] });
  await purgePhotos(server.services);

  expect(await countPhotoFiles(server, removedPhoto.id)).toBe(0);
  expect(await countPhotoFiles(server, keptPhoto.id)).toBe(2);
});

test('a group post is pushed once, and not to its author or to a blocker', async () => {
  const blocker = await signUpAuthor(server);
  const group = await createGroupOf(author, reader, blocker);
  await blocker.blockUser(author);
  for (const [name, user] of Object.entries({ author, reader, blocker })) {
    await user.request('/push-token', { token: `ExpoPushToken[${name}]` }, 'PUT');
  }

  const id = await author.createPost({ groupId: group.id });
  await author.savePost(id, { groupId: group.id });
  await author.savePost(id, { groupId: group.id, body: 'Edited' });
  await author.createPost({ groupId: group.id, body: 'Last' });

  const { pushes } = server.pushService;
  await vi.waitUntil(() => pushes.some((push) => push.body === 'Last'), 10_000);
  expect(pushes).toMatchObject([
    { to: 'ExpoPushToken[reader]', body: 'Anchored', data: { path: `/posts/${id}` } },
    { to: 'ExpoPushToken[reader]', body: 'Last' },
  ]);
});
