import { firstValueFrom } from 'rxjs';
import { describe, expect, test } from 'vitest';
import { generateEmail } from '../../../../server/test/api-client';
import { getMembers, getReceivedInvitations, setUpSharedBoats } from '../../../test/test-members';
import { BOAT_DETAILS } from '../../../test/test-phone';
import { confirmEmail, requestEmailConfirmation } from '../accounts/actions';
import { createBoat } from '../boats/actions';
import { acceptInvitation, deleteInvitation, inviteMember, inviteMembers } from './actions';
import { observeInvitations } from './queries';
import { observeUnsentInvitations } from './unsent-invitations';

const { server, signUp, signUpOwnerAndInvitee } = await setUpSharedBoats();

const getInvitations = (phone, boatId) => firstValueFrom(observeInvitations(phone.account, boatId));
const getUnsentInvitations = (phone, boatId) =>
  firstValueFrom(observeUnsentInvitations(phone.account, boatId));

async function createBoatOffline() {
  const { phone, email } = await signUp('Ada');
  phone.setOnline(false);
  return { phone, ownEmail: email, boatId: await createBoat(phone.account, BOAT_DETAILS) };
}

async function inviteBen() {
  const { ada, ben, benEmail, boatId } = await signUpOwnerAndInvitee();
  await inviteMember(ada.account, boatId, benEmail);
  const [{ id: invitationId }] = await getReceivedInvitations(ben);
  return { ada, ben, benEmail, boatId, invitationId };
}

describe('a boat that has not synced', () => {
  test('has its owner as its only member', async () => {
    const { phone, boatId } = await createBoatOffline();

    expect(await getMembers(phone, boatId)).toEqual([
      { userId: phone.account.userId, name: 'Ada', isActive: true, isOwner: true, isSelf: true },
    ]);
  });

  test('is pushed before its invitations', async () => {
    const { phone, boatId } = await createBoatOffline();
    const email = generateEmail();
    phone.setOnline(true);

    await inviteMembers(phone.account, boatId, [email]);

    expect(await getInvitations(phone, boatId)).toMatchObject([{ email }]);
  });
});

describe('inviting', () => {
  test('mails an address once, whatever its case and spaces', async () => {
    const { ada, benEmail, boatId } = await signUpOwnerAndInvitee();

    await inviteMembers(ada.account, boatId, [benEmail, ` ${benEmail.toUpperCase()} `]);

    expect(server.mailCatcher.messages.filter(({ to }) => to === benEmail)).toHaveLength(1);
  });

  test('offline keeps the addresses across a relaunch', async () => {
    const { phone, boatId } = await createBoatOffline();
    const emails = [generateEmail(), generateEmail()];

    await inviteMembers(phone.account, boatId, emails);
    const relaunchedPhone = phone.relaunchApp();
    await relaunchedPhone.waitUntilLoaded();

    expect(await getUnsentInvitations(relaunchedPhone, boatId)).toEqual(
      emails.map((email) => ({ email, error: "Can't reach the server, try again" })),
    );
  });

  test('a kept address again removes it from the unsent ones', async () => {
    const { phone, boatId } = await createBoatOffline();
    const email = generateEmail();
    await inviteMembers(phone.account, boatId, [email]);
    phone.setOnline(true);

    await inviteMember(phone.account, boatId, email);

    expect(await getUnsentInvitations(phone, boatId)).toEqual([]);
  });

  test('goes on after an address that the server refuses', async () => {
    const { phone, ownEmail, boatId } = await createBoatOffline();
    const email = generateEmail();
    phone.setOnline(true);

    await inviteMembers(phone.account, boatId, [ownEmail, email]);

    expect(await getInvitations(phone, boatId)).toMatchObject([{ email }]);
    expect(await getUnsentInvitations(phone, boatId)).toMatchObject([{ email: ownEmail }]);
  });
});

describe('an invitation', () => {
  test('is accepted without a code from a confirmed address', async () => {
    const { ben, benEmail, boatId, invitationId } = await inviteBen();
    await requestEmailConfirmation(ben.account, benEmail);
    await confirmEmail(ben.account, server.getLatestCode(benEmail));

    await acceptInvitation(ben.account, invitationId);

    expect(await ben.getBoats()).toMatchObject([{ id: boatId }]);
  });

  test('confirms the address when it is accepted with its code', async () => {
    const { ben, benEmail, invitationId } = await inviteBen();

    await acceptInvitation(ben.account, invitationId, server.getLatestCode(benEmail));

    expect(await ben.getUser()).toMatchObject({ isEmailConfirmed: true });
  });

  test("stays in the owner's list when an unconfirmed address declines it", async () => {
    const { ada, ben, boatId, invitationId } = await inviteBen();

    await deleteInvitation(ben.account, invitationId);
    await ada.runSync();

    expect(await getReceivedInvitations(ben)).toEqual([]);
    expect(await getInvitations(ada, boatId)).toMatchObject([{ id: invitationId }]);
  });

  test('leaves both lists when it is withdrawn', async () => {
    const { ada, ben, boatId, invitationId } = await inviteBen();

    await deleteInvitation(ada.account, invitationId);

    expect(await getInvitations(ada, boatId)).toEqual([]);
    expect(await getReceivedInvitations(ben)).toEqual([]);
  });
});
