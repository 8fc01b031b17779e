import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { MAX_MEMBER_COUNT } from '@boat-logging/core/costs/cost';
import {
  countStatuses,
  generateEmail,
  runConcurrently,
  signUp,
  signUpCoowner,
} from '../../../test/api-client';
import { buildEntry } from '../../../test/entries';
import { createUnreachableMailer } from '../../../test/smtp-faults';
import {
  acceptInvitation,
  getInvitations,
  joinBoat,
  pullRecords,
  sendInvitation,
  signUpConfirmed,
} from '../../../test/syndicate';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

async function createOwner() {
  const owner = await signUp(server);
  return { owner, boat: await owner.createBoat() };
}

/** The invitee signs up after the invitation, so their address is unconfirmed. */
async function createInvitation() {
  const { owner, boat } = await createOwner();
  const email = generateEmail();
  await sendInvitation(owner, boat, email);
  const invitee = await signUp(server, email);
  const [{ id }] = await getInvitations(invitee);
  return { owner, boat, invitee, path: `/invitations/${id}`, code: server.getLatestCode(email) };
}

describe('inviting', () => {
  test("an invitation waits for a new account, and omits an unnamed inviter's address", async () => {
    const { owner, invitee } = await createInvitation();
    expect(await getInvitations(invitee)).toEqual([
      { id: expect.any(String), boatName: 'Curlew', boatType: 'sail', inviterName: '' },
    ]);
    expect(server.mailCatcher.messages.at(-1).text).not.toContain(owner.email);
  });

  test('the same address in another case keeps one invitation', async () => {
    const { owner, boat, invitee } = await createInvitation();
    await sendInvitation(owner, boat, ` ${invitee.email.toUpperCase()} `);
    expect(await pullRecords(owner, 'invitation')).toEqual([
      {
        id: expect.any(String),
        boatId: boat.entityId,
        email: invitee.email,
        createdAt: expect.any(Number),
      },
    ]);
  });

  test('a co-owner cannot invite', async () => {
    const { boat } = await createOwner();
    const coowner = await signUpCoowner(server, boat);
    expect((await sendInvitation(coowner, boat, generateEmail())).status).toBe(403);
  });

  test('a member cannot be invited', async () => {
    const { owner, boat } = await createOwner();
    const { body } = await sendInvitation(owner, boat, owner.email);
    expect(body.fields.email).toContain('already a member');
  });

  test('a mail that fails leaves no invitation', async () => {
    const { owner, boat } = await createOwner();
    const { sendMail } = await createUnreachableMailer();
    vi.spyOn(server.services.mailer, 'sendMail').mockImplementationOnce(sendMail);
    expect((await sendInvitation(owner, boat, generateEmail())).status).toBe(503);
    expect(await pullRecords(owner, 'invitation')).toEqual([]);
  });

  test('one user can mail an address five times a day', async () => {
    const { owner, boat } = await createOwner();
    const email = generateEmail();
    const responses = await runConcurrently(6, () => sendInvitation(owner, boat, email));
    expect(countStatuses(responses)).toEqual({ 200: 5, 429: 1 });
  });

  test('concurrent invitations cannot exceed the member limit', async () => {
    const { owner, boat } = await createOwner();
    const rows = Array.from({ length: MAX_MEMBER_COUNT - 2 }, () => ({
      id: randomUUID(),
      boatId: boat.entityId,
      inviterId: owner.userId,
      email: generateEmail(),
      createdAt: 0,
    }));
    await server.services.database.insertInto('invitations').values(rows).execute();
    const responses = await runConcurrently(3, () => sendInvitation(owner, boat, generateEmail()));
    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 2 });
  });
});

describe('accepting', () => {
  test('a confirmed address needs no code', async () => {
    const { owner, boat } = await createOwner();
    const invitee = await signUpConfirmed(server);
    await sendInvitation(owner, boat, invitee.email);
    expect((await acceptInvitation(invitee)).body).toEqual({ boatId: boat.entityId });
  });

  test('the mailed code confirms the address', async () => {
    const { invitee, code } = await createInvitation();
    await acceptInvitation(invitee, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(await invitee.pullRecord(invitee.userId)).toMatchObject({ isEmailConfirmed: true });
  });

  test.each([undefined, '', 'wrong'])(
    'an unconfirmed address is refused the code %j',
    async (code) => {
      const { boat, invitee } = await createInvitation();
      expect((await acceptInvitation(invitee, code)).body.fields).toHaveProperty('code');
      expect(await invitee.pullRecord(boat.entityId)).toBeUndefined();
    },
  );

  test('five wrong tries invalidate the code', async () => {
    const { invitee, code } = await createInvitation();
    await runConcurrently(5, () => acceptInvitation(invitee, 'wrong'));
    expect((await acceptInvitation(invitee, code)).body.code).toBe('invalid_code');
  });

  test('another address cannot accept, even with the code', async () => {
    const { path, code } = await createInvitation();
    const stranger = await signUpConfirmed(server);
    expect((await stranger.request(`${path}/accept`, { code })).status).toBe(404);
  });

  test('a retry after a lost reply succeeds', async () => {
    const { boat, invitee, path, code } = await createInvitation();
    await acceptInvitation(invitee, code);
    expect((await invitee.request(`${path}/accept`, { code })).body).toEqual({
      boatId: boat.entityId,
    });
  });

  test("a new co-owner pulls the boat's earlier trips with their skipper", async () => {
    const { owner, boat } = await createOwner();
    const trip = await owner.createTrip(boat);
    const invitee = await signUp(server);
    const page = await invitee.pullPage();
    await joinBoat(server, owner, boat, invitee);
    expect(await pullRecords(invitee, 'trip', page)).toMatchObject([
      { id: trip.entityId, userId: owner.userId },
    ]);
  });
});

describe('deleting', () => {
  test('declining with a confirmed address deletes the invitation', async () => {
    const { owner, boat } = await createOwner();
    const invitee = await signUpConfirmed(server);
    await sendInvitation(owner, boat, invitee.email);
    const [{ id }] = await getInvitations(invitee);
    await invitee.request(`/invitations/${id}`, {}, 'DELETE');
    expect(await pullRecords(owner, 'invitation')).toEqual([]);
  });

  test('declining with an unconfirmed address only hides the invitation', async () => {
    const { owner, invitee, path } = await createInvitation();
    await invitee.request(path, {}, 'DELETE');
    expect(await getInvitations(invitee)).toEqual([]);
    expect(await pullRecords(owner, 'invitation')).toHaveLength(1);
  });

  test('resending shows a hidden invitation again', async () => {
    const { owner, boat, invitee, path } = await createInvitation();
    await invitee.request(path, {}, 'DELETE');
    await sendInvitation(owner, boat, invitee.email);
    expect(await getInvitations(invitee)).toHaveLength(1);
  });

  test('the owner can withdraw the invitation', async () => {
    const { owner, invitee, path, code } = await createInvitation();
    await owner.request(path, {}, 'DELETE');
    expect(await pullRecords(owner, 'invitation')).toEqual([]);
    expect((await invitee.request(`${path}/accept`, { code })).status).toBe(404);
  });

  test('a co-owner cannot withdraw the invitation', async () => {
    const { boat, path } = await createInvitation();
    const coowner = await signUpCoowner(server, boat);
    expect((await coowner.request(path, {}, 'DELETE')).status).toBe(403);
  });

  test('an invitation is deleted with its boat', async () => {
    const { owner, boat, invitee } = await createInvitation();
    await owner.applyEntries(buildEntry('boat.delete', boat));
    expect(await getInvitations(invitee)).toEqual([]);
  });
});
