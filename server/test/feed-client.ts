import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { signUpBoater } from './boater';
import { uploadPhoto } from './photo-client';

/** A boater, public by default, who can post, follow and report. */
export async function signUpAuthor(server, visibility = 'public') {
  const boater = await signUpBoater(server, { visibility });
  const { request } = boater;
  const savePost = (id, fields = {}) =>
    request(`/posts/${id}`, { body: 'Anchored', photos: [], groupId: null, ...fields }, 'PUT');

  return {
    ...boater,
    savePost,
    /** Returns the post's id. */
    async createPost(fields = {}) {
      const id = randomUUID();
      expect(await savePost(id, fields)).toMatchObject({ status: 200 });
      return id;
    },
    async createPhoto() {
      const id = randomUUID();
      await uploadPhoto(server, boater, id);
      return { id, width: 64, height: 48 };
    },
    async sendDirectMessage({ userId }, body = 'Cheap antifouling') {
      const { threadId } = (await request(`/users/${userId}/thread`, {}, 'PUT')).body;
      const message = { id: randomUUID(), kind: 'text', body, position: null };
      return (await request(`/threads/${threadId}/messages`, message)).body;
    },
    deletePost: (id) => request(`/posts/${id}`, {}, 'DELETE'),
    getFeedIds: async () => (await request('/feed')).body.posts.map((post) => post.id),
    getProfile: ({ userId }) => request(`/profiles/${userId}`),
    followUser: ({ userId }) => request(`/follows/${userId}`, {}, 'PUT'),
    unfollowUser: ({ userId }) => request(`/follows/${userId}`, {}, 'DELETE'),
    sendReport: (kind, id) => request('/abuse-reports', { target: { kind, id }, reason: 'spam' }),
  };
}

/** `reader` follows `author`. */
export async function signUpFollowPair(server) {
  const [author, reader] = await Promise.all([signUpAuthor(server), signUpAuthor(server)]);
  await reader.followUser(author);
  return { author, reader };
}

export async function createGroupOf(owner, ...members) {
  const group = await owner.createGroup();
  for (const member of members) await member.joinGroup(group.inviteCode);
  return group;
}
