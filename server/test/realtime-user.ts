import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { signUpBoater } from './boater';
import { buildUserUpdate } from './entries';

/** A boater whose every change goes through a route, and so publishes its events. */
export async function signUpRealtimeUser(server, visibility = 'public') {
  const boater = await signUpBoater(server, { visibility });

  async function requestBody(method, path, body = {}) {
    const response = await boater.request(path, body, method);
    expect(response).toMatchObject({ status: 200 });
    return response.body;
  }

  return {
    ...boater,
    setVisibility: (value) =>
      boater.applyEntries(buildUserUpdate(boater.userId, { visibility: value })),
    blockUser: ({ userId }) => requestBody('PUT', `/blocks/${userId}`),
    unblockUser: ({ userId }) => requestBody('DELETE', `/blocks/${userId}`),
    openThread: async ({ userId }) => ({
      id: (await requestBody('PUT', `/users/${userId}/thread`)).threadId,
    }),
    sendText: (thread, body) =>
      requestBody('POST', `/threads/${thread.id}/messages`, {
        id: randomUUID(),
        kind: 'text',
        body,
        position: null,
      }),
  };
}
