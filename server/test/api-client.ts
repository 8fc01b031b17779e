import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { addMember } from '../src/features/members/member-rows';
import { buildBoatCreate, buildRecording, buildTripCreate } from './entries';

export const PASSWORD = 'correct horse battery';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** By default a POST if there is a `body`, else a GET. A string `body` is sent as it is. */
export async function sendRequest(
  server,
  path,
  body?,
  headers = {},
  method = body === undefined ? 'GET' : 'POST',
) {
  const response = await fetch(server.url + path, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** Calls the API as the user of `session`. */
export function createClient(server, session) {
  const userId = session.user.id;
  const request = (path, body?, method?) =>
    sendRequest(server, path, body, { authorization: `Bearer ${session.accessToken}` }, method);

  async function pushEntries(...entries) {
    return (await request('/sync/push', { entries })).body.outcomes;
  }

  /** Pushes `entries` and asserts that all were applied. */
  async function applyEntries(...entries) {
    const expected = entries.map(({ id }) => ({ id, status: 'applied' }));
    expect(await pushEntries(...entries)).toEqual(expected);
  }

  /** Pulls the page after `previousPage`. `changes` lists those of all its scopes. */
  async function pullPage(previousPage = { epoch: null, scopes: [] }) {
    const cursors = previousPage.scopes.map(({ scopeId, cursor }) => ({ scopeId, cursor }));
    const { body } = await request('/sync/pull', { epoch: previousPage.epoch, cursors });
    return { ...body, changes: body.scopes.flatMap((scope) => scope.changes) };
  }

  return {
    ...session,
    userId,
    email: session.user.email,
    request,
    pushEntries,
    applyEntries,
    pullPage,
    /** Null for a tombstone, and undefined if the user cannot see the record. */
    async pullRecord(id) {
      return (await pullPage()).changes.find((change) => change.id === id)?.data;
    },
    async isAuthenticated() {
      return (await request('/sync/push', { entries: [] })).status !== 401;
    },
    /** Returns the applied entry. */
    async createBoat() {
      const entry = buildBoatCreate(userId);
      await applyEntries(entry);
      return entry;
    },
    /** Uploads `recording`, and returns the applied entry of a trip over `ranges`. */
    async createTrip(boat, recording = buildRecording(userId), ranges = [recording.range]) {
      const entry = buildTripCreate({ userId, boatId: boat.entityId, ranges });
      await applyEntries(...recording.entries, entry);
      return entry;
    },
  };
}

export async function signUp(server, email = generateEmail()) {
  const response = await sendRequest(server, '/auth/signup', { email, password: PASSWORD });
  expect(response.status).toBe(200);
  return createClient(server, response.body);
}

/** Writes the membership without an invitation, so the co-owner stays unconfirmed and has no mail. */
export async function signUpCoowner(server, boat) {
  const coowner = await signUp(server);
  const { database, clock } = server.services;
  const member = {
    boatId: boat.entityId,
    userId: coowner.userId,
    role: 'coowner',
    invitationId: null,
    joinedAt: clock.now(),
  };
  await database.transaction().execute((transaction) => addMember(transaction, member));
  return coowner;
}

export async function requestSignInCode(server, email) {
  expect((await sendRequest(server, '/auth/otp', { email })).status).toBe(200);
  return server.getLatestCode(email);
}

export function runConcurrently(count, runTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}

/** Counts responses by HTTP status. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
