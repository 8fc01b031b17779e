import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import { generateEmail, PASSWORD, requestSignInCode, sendRequest } from './api-client';
import { buildEntry, buildLogEntryCreate, buildRecording, buildUserUpdate } from './entries';
import { createGroupOf, signUpAuthor } from './feed-client';
import { LIVE_OPTIONS } from './sharing-client';
import { waitUntil } from './socket-client';
import {
  createSyndicate,
  joinBoat,
  removeMember,
  sendInvitation,
  transferOwnership,
} from './syndicate';

export const CONTACT_EMAIL = 'shore-contact@example.com';
export const PRIVATE_TEXT = 'Private text';
const DISPLAY_NAME = 'Zenobia Quill';
/** The day of the test trips, so that they are scheduled for the nightly email. */
const NOW = Date.UTC(2026, 5, 1, 12);
const POSITION = { lat: 51.234567, lon: -2.345678 };

export function deleteAccount(server, { userId, email }, proof = { password: PASSWORD }) {
  return sendRequest(server, '/account/deletion', { userId, email, ...proof });
}

export function armFloatPlan(server, sharer) {
  const options = {
    kind: 'floatPlan',
    graceMinutes: 60,
    contactEmail: CONTACT_EMAIL,
    peopleAboard: 2,
    plan: PRIVATE_TEXT,
    ...LIVE_OPTIONS,
  };
  return sharer.createLink(options, { dueAt: server.services.clock.now() + HOUR_MS });
}

/** A trip with a note, a photo and a weather observation. Returns the recording's id. */
async function logTrip(user, boat) {
  const recording = buildRecording(user.userId);
  const trip = await user.createTrip(boat, recording);
  const contents = [
    { kind: 'note', text: PRIVATE_TEXT },
    { kind: 'photo', photo: await user.createPhoto() },
    { kind: 'weather', weather: null, barometerHpa: 1009.5 },
  ];
  const entryFields = { userId: user.userId, boatId: boat.entityId, recordingId: recording.id };
  await user.applyEntries(
    buildEntry('trip.update', trip, { notes: PRIVATE_TEXT }),
    ...contents.map((content) => buildLogEntryCreate({ ...entryFields, content })),
  );
  return recording.id;
}

/** Makes `user` the owner of a boat with co-owners, shares, costs and an open invitation. */
async function shareBoat(server, user) {
  const { ada, cy, boat, buildCost } = await createSyndicate(server);
  await joinBoat(server, ada, boat, user);
  await transferOwnership(ada, boat, user);
  await removeMember(user, boat, cy);
  await sendInvitation(user, boat, generateEmail());
  const weights = [user, ada].map(({ userId }) => ({ userId, weight: '50' }));
  await user.applyEntries(
    buildEntry('boat.update', boat, { shares: weights }),
    buildCost(user, { split: 'share', weights }),
  );
  await ada.applyEntries(buildCost(ada, { split: 'share', weights }));
  return boat;
}

/** Returns the id of the user's post. */
async function useCommunity(user, peer) {
  await user.followUser(peer);
  await peer.followUser(user);
  await user.createGroup({ name: PRIVATE_TEXT });
  const group = await createGroupOf(user, peer);
  const position = { ...POSITION, sogKn: 0, cogDeg: null, updatedAt: NOW };
  const message = { id: randomUUID(), kind: 'assist', body: PRIVATE_TEXT, position };
  expect(await user.request(`/threads/${group.id}/messages`, message)).toMatchObject({
    status: 200,
  });
  await user.sendDirectMessage(peer, PRIVATE_TEXT);
  await peer.sendDirectMessage(user, 'Reply of the peer');
  const postId = await user.createPost({ body: PRIVATE_TEXT, photos: [await user.createPhoto()] });
  await peer.sendReport('post', postId);
  await user.sendReport('user', peer.userId);
  return postId;
}

const getPushToken = ({ userId }) => `ExponentPushToken[${userId}]`;

/** Leaves a ticket for a push to `user`, and a push from `user` that awaits a retry. */
async function fillPushTables({ services: { database } }, user, peer) {
  const countRows = async (table) =>
    (await database.selectFrom(table).select('id').execute()).length;
  await waitUntil(
    async () => (await countRows('queuedPushes')) === 0 && (await countRows('pushTickets')) > 0,
  );
  const dueAt = Date.now() + HOUR_MS;
  const content = { title: DISPLAY_NAME, body: PRIVATE_TEXT, path: '/', isUrgent: false };
  await database
    .insertInto('queuedPushes')
    .values({
      ...content,
      token: getPushToken(peer),
      senderId: user.userId,
      dueAt,
      expiresAt: dueAt,
    })
    .execute();
}

/** A user with rows in every table. `markers` are the strings that identify their data. */
export async function createFullAccount(server) {
  server.services.clock.setTime(NOW);
  const [user, peer, stranger] = await Promise.all([1, 2, 3].map(() => signUpAuthor(server)));
  await user.applyEntries(
    buildUserUpdate(user.userId, { displayName: DISPLAY_NAME, nightlyEmail: true }),
    buildEntry('boat.update', user.boat, { name: PRIVATE_TEXT }),
  );
  for (const client of [user, peer]) {
    await client.request('/push-token', { token: getPushToken(client) }, 'PUT');
  }
  await joinBoat(server, peer, peer.boat, user);
  const recordingIds = [];
  for (const boat of [user.boat, peer.boat, await shareBoat(server, user)]) {
    recordingIds.push(await logTrip(user, boat));
  }
  await removeMember(user, peer.boat, user);
  await sendInvitation(stranger, stranger.boat, user.email);
  await armFloatPlan(server, user);
  await user.publishPosition(POSITION);
  await user.createPhoto();
  const postId = await useCommunity(user, peer);
  await user.blockUser(stranger);
  await requestSignInCode(server, user.email);
  await fillPushTables(server, user, peer);

  const texts = [user.email, DISPLAY_NAME, PRIVATE_TEXT, CONTACT_EMAIL];
  const coordinates = Object.values(POSITION).map(String);
  return { user, markers: [user.userId, postId, ...recordingIds, ...texts, ...coordinates] };
}
