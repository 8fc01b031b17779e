import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { sendQueuedMails } from '../src/features/mail-queue/send-queued-mails';
import { createClient, generateEmail, requestSignInCode, sendRequest, signUp } from './api-client';
import { buildEntry, buildUserUpdate } from './entries';

export async function signUpConfirmed(server, email = generateEmail()) {
  const code = await requestSignInCode(server, email);
  return createClient(
    server,
    (await sendRequest(server, '/auth/otp/verify', { email, code })).body,
  );
}

export function sendInvitation(owner, boat, email) {
  return owner.request(`/boats/${boat.entityId}/invitations`, { email });
}

export async function getInvitations(user) {
  return (await user.request('/invitations')).body.invitations;
}

export async function acceptInvitation(user, code?) {
  const [{ id }] = await getInvitations(user);
  return user.request(`/invitations/${id}/accept`, { code });
}

export async function joinBoat(server, owner, boat, user) {
  expect((await sendInvitation(owner, boat, user.email)).status).toBe(200);
  expect((await acceptInvitation(user, server.getLatestCode(user.email))).status).toBe(200);
}

export function removeMember(sender, boat, { userId }) {
  return sender.request(`/boats/${boat.entityId}/members/${userId}`, {}, 'DELETE');
}

export function transferOwnership(sender, boat, { userId }) {
  return sender.request(`/boats/${boat.entityId}/owner`, { userId }, 'PUT');
}

/** The records of `entity` that changed after `previousPage`, without tombstones. */
export async function pullRecords(user, entity, previousPage?) {
  const { changes } = await user.pullPage(previousPage);
  return changes.filter((change) => change.entity === entity).flatMap(({ data }) => data ?? []);
}

export async function getLatestMail(server, { email }) {
  await sendQueuedMails(server.services);
  return server.mailCatcher.messages.findLast(({ to }) => to === email);
}

/** By default 100.00 EUR, paid by `author` and split equally among `members`. */
export function buildCostCreate(boat, author, members, fields = {}) {
  return buildEntry(
    'cost.create',
    { scopeId: boat.entityId, entityId: randomUUID() },
    {
      boatId: boat.entityId,
      authorId: author.userId,
      createdAt: Date.UTC(2026, 7, 10),
      payerId: author.userId,
      amount: '100.00',
      currency: 'EUR',
      category: 'fuel',
      date: '2026-08-10',
      note: '',
      split: 'equal',
      period: null,
      weights: members.map(({ userId }) => ({ userId, weight: '1' })),
      ...fields,
    },
  );
}

/** The boat Curlew, with Ada as its owner and Ben and Cy as co-owners. */
export async function createSyndicate(server) {
  const members = await Promise.all(
    ['Ada', 'Ben', 'Cy'].map(async (displayName) => {
      const user = await signUp(server);
      await user.applyEntries(buildUserUpdate(user.userId, { displayName }));
      return user;
    }),
  );
  const [ada, ben, cy] = members;
  const boat = await ada.createBoat();
  await Promise.all([ben, cy].map((user) => joinBoat(server, ada, boat, user)));

  const buildCost = (author, fields = {}) => buildCostCreate(boat, author, members, fields);
  return { ada, ben, cy, boat, buildCost };
}
