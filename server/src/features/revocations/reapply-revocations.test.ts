import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { accountRoutes } from '@boat-logging/core/accounts/routes';
import {
  createClient,
  PASSWORD,
  requestSignInCode,
  sendRequest,
  signUp,
} from '../../../test/api-client';
import { createBackup } from '../../../test/backup';
import { setUpDirectChat } from '../../../test/chat-client';
import { buildUserUpdate } from '../../../test/entries';
import { createGroupOf, signUpAuthor, signUpFollowPair } from '../../../test/feed-client';
import {
  armFloatPlan,
  CONTACT_EMAIL,
  createFullAccount,
  deleteAccount,
} from '../../../test/full-account';
import {
  acceptInvitation,
  createSyndicate,
  getInvitations,
  joinBoat,
  removeMember,
  sendInvitation,
  signUpConfirmed,
  transferOwnership,
} from '../../../test/syndicate';
import { useTestServer } from '../../../test/use-test-server';
import { runPeriodicTasks } from '../../jobs/periodic-tasks';
import { runOperatorCommand } from '../../operator-command';
import { accountHandlers } from './account-handlers';
import { boatHandlers } from './boat-handlers';
import { communityHandlers } from './community-handlers';
import { reapplyRevocations } from './reapply-revocations';

const server = await useTestServer();
const { services } = server;

const backUpDatabase = () => createBackup(services.database, services.fileStorage);
const signIn = ({ email }) => sendRequest(server, '/auth/login', { email, password: PASSWORD });

/** Backs the database up, runs `makeChanges`, and restores the backup. */
async function restoreAfter(makeChanges) {
  const restoreBackup = await backUpDatabase();
  await makeChanges();
  await restoreBackup();
}

describe('accounts', () => {
  test('a deleted account stays deleted', async () => {
    const { user } = await createFullAccount(server);
    services.clock.setTime(Date.now());
    await restoreAfter(() => deleteAccount(server, user));
    expect((await signIn(user)).status).toBe(401);
  });

  test("a deleted account's shore contact is not mailed a second time", async () => {
    const user = await signUpAuthor(server);
    await armFloatPlan(server, user);
    server.mailCatcher.messages.length = 0;
    await restoreAfter(() => deleteAccount(server, user));
    await runPeriodicTasks(services);
    expect(server.mailCatcher.messages.filter(({ to }) => to === CONTACT_EMAIL)).toHaveLength(1);
  });

  test('a suspension stays in force', async () => {
    const user = await signUp(server);
    await restoreAfter(async () => {
      await runOperatorCommand(services, ['suspend', user.userId]);
      await runPeriodicTasks(services);
    });
    expect((await signIn(user)).body.code).toBe('account_suspended');
  });

  test('a replaced password stays invalid', async () => {
    const { email } = await signUp(server);
    const body = {
      email,
      code: await requestSignInCode(server, email),
      newPassword: 'a new secret',
    };
    await restoreAfter(() => sendRequest(server, '/auth/otp/verify', body));
    expect((await signIn({ email })).status).toBe(401);
  });

  test('of two sessions, only the one that was ended stays ended', async () => {
    const phone = await signUp(server);
    const tablet = createClient(server, (await signIn(phone)).body);
    const { refreshToken } = phone;
    await restoreAfter(() => sendRequest(server, accountRoutes.signOut.url, { refreshToken }));
    expect([await phone.isAuthenticated(), await tablet.isAuthenticated()]).toEqual([false, true]);
  });

  test('a hidden profile stays hidden', async () => {
    const user = await signUpAuthor(server, 'public');
    await restoreAfter(user.hideProfile);
    expect(await user.pullRecord(user.userId)).toMatchObject({ visibility: 'hidden' });
  });

  test("another phone's replay of an earlier setting does not make a profile public", async () => {
    const user = await signUpAuthor(server, 'hidden');
    const restoreBackup = await backUpDatabase();
    const entry = buildUserUpdate(user.userId, { visibility: 'public' });
    const [receipt] = (await user.request('/sync/push', { entries: [entry] })).body.receipts;
    await user.hideProfile();
    await restoreBackup();

    await user.applyEntries({ ...entry, receipt });

    expect(await user.pullRecord(user.userId)).toMatchObject({ visibility: 'hidden' });
  });

  test('the nightly email stays off', async () => {
    const user = await signUpConfirmed(server);
    const entry = buildUserUpdate(user.userId, { nightlyEmail: false });
    await restoreAfter(() => user.applyEntries(entry));
    expect(await user.pullRecord(user.userId)).toMatchObject({ nightlyEmail: false });
  });
});

describe('boats', () => {
  test('a removed co-owner stays removed', async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    await restoreAfter(() => removeMember(ada, boat, ben));
    expect(await ben.pullRecord(boat.entityId)).toBeUndefined();
  });

  test('a co-owner who was removed and rejoined before the backup stays a member', async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    await removeMember(ada, boat, ben);
    await joinBoat(server, ada, boat, ben);
    await restoreAfter(() => {});
    expect(await ben.pullRecord(boat.entityId)).toMatchObject({ name: 'Curlew' });
  });

  test('the invitation of a co-owner who joined and was removed does not reopen', async () => {
    const { ada, boat } = await createSyndicate(server);
    const dee = await signUpConfirmed(server);
    await sendInvitation(ada, boat, dee.email);
    await restoreAfter(async () => {
      await acceptInvitation(dee);
      await removeMember(ada, boat, dee);
    });
    expect(await getInvitations(dee)).toEqual([]);
  });

  test('the last of several handovers decides the owner', async () => {
    const { ada, ben, cy, boat } = await createSyndicate(server);
    await restoreAfter(async () => {
      await transferOwnership(ada, boat, ben);
      await transferOwnership(ben, boat, ada);
      await transferOwnership(ada, boat, cy);
    });
    expect(await ada.pullRecord(boat.entityId)).toMatchObject({ ownerId: cy.userId });
  });

  test('a boat that a deleted owner left to a later co-owner is not deleted', async () => {
    const [owner, heir] = await Promise.all([signUp(server), signUp(server)]);
    const boat = await owner.createBoat();
    await restoreAfter(async () => {
      await joinBoat(server, owner, boat, heir);
      await deleteAccount(server, owner);
    });
    expect(await heir.pullRecord(boat.entityId)).toMatchObject({ ownerId: heir.userId });
  });

  test('a former owner stays removed although the backup lacks the new owner', async () => {
    const { ada, boat } = await createSyndicate(server);
    await restoreAfter(async () => {
      const buyer = await signUp(server);
      await joinBoat(server, ada, boat, buyer);
      await transferOwnership(ada, boat, buyer);
      await removeMember(buyer, boat, ada);
    });
    expect(await ada.pullRecord(boat.entityId)).toBeUndefined();
  });
});

describe('groups', () => {
  async function setUpGroup() {
    const [owner, member] = await Promise.all([signUpAuthor(server), signUpAuthor(server)]);
    return { owner, member, group: await createGroupOf(owner, member) };
  }

  test('a removed member stays removed', async () => {
    const { owner, member, group } = await setUpGroup();
    await restoreAfter(() => owner.removeMember(group, member));
    expect(await member.getGroups()).toEqual([]);
  });

  test('a group whose owner left stays with the next member', async () => {
    const { owner, member, group } = await setUpGroup();
    await restoreAfter(() => owner.removeMember(group, owner));
    expect(await member.getGroups()).toMatchObject([{ ownerId: member.userId }]);
  });

  test('a replaced code stays invalid', async () => {
    const { owner, member, group } = await setUpGroup();
    await restoreAfter(() => owner.renewCode(group));
    expect((await member.joinGroup(group.inviteCode)).body.fields).toHaveProperty('code');
  });

  test.each([{ isPositionShared: false }, { boatId: null }])(
    'a membership keeps %o',
    async (fields) => {
      const { member, group } = await setUpGroup();
      await restoreAfter(() => member.updateMembership(group, fields));
      expect(await member.getGroups()).toMatchObject([fields]);
    },
  );
});

describe('messages and posts', () => {
  test('a blocked user still cannot send a message', async () => {
    const { ada, ben, threadId } = await setUpDirectChat(server);
    await restoreAfter(() => ada.blockUser(ben));
    expect((await ben.sendMessage(threadId, 'Ahoy')).status).toBe(403);
  });

  test('a deleted message stays deleted', async () => {
    const { ada, ben, threadId } = await setUpDirectChat(server);
    const { body: message } = await ada.sendMessage(threadId, 'The key is in the locker');
    await restoreAfter(() => ada.deleteMessage(message.id));
    expect(await ben.getBodies(threadId)).toEqual(['']);
  });

  test('a deleted post stays deleted', async () => {
    const { author, reader } = await signUpFollowPair(server);
    const postId = await author.createPost();
    await restoreAfter(() => author.deletePost(postId));
    expect(await reader.getFeedIds()).toEqual([]);
  });

  test('a post that was restricted to a group stays hidden from followers', async () => {
    const { author, reader } = await signUpFollowPair(server);
    const postId = await author.createPost();
    const group = await author.createGroup();
    await restoreAfter(() => author.savePost(postId, { groupId: group.id }));
    expect(await reader.getFeedIds()).toEqual([]);
  });
});

test('a second run of the recovery applies nothing', async () => {
  const { ada, ben, boat } = await createSyndicate(server);
  await restoreAfter(() => removeMember(ada, boat, ben));
  expect(await reapplyRevocations(services)).toBe(0);
});

test('a revocation outlasts a second restore of the same backup', async () => {
  const { ada, ben, boat } = await createSyndicate(server);
  const restoreBackup = await backUpDatabase();
  await removeMember(ada, boat, ben);
  await restoreBackup();
  await restoreBackup();
  expect(await ben.pullRecord(boat.entityId)).toBeUndefined();
});

test.each(Object.entries({ ...accountHandlers, ...boatHandlers, ...communityHandlers }))(
  '%s tolerates a target that the backup lacks',
  async (_kind, applyRevocation) => {
    const keys = ['id', 'userId', 'boatId', 'groupId', 'blockerId', 'blockedId'];
    const target = Object.fromEntries(keys.map((key) => [key, randomUUID()]));
    await expect(applyRevocation(services, target, Date.now())).resolves.toBeUndefined();
  },
);
