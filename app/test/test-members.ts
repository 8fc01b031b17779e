import { memberRoutes } from '@boat-logging/core/members/routes';
import { firstValueFrom } from 'rxjs';
import { createBoat } from '../src/features/boats/actions';
import { acceptInvitation, inviteMember } from '../src/features/members/actions';
import { observeMembers } from '../src/features/members/queries';
import { BOAT_DETAILS, setUpTestPhones, type TestPhone } from './test-phone';

export function getMembers(phone: TestPhone, boatId: string) {
  return firstValueFrom(observeMembers(phone.account, boatId));
}

export async function getReceivedInvitations({ account }: TestPhone) {
  return (await account.api.sendRequest(memberRoutes.getReceivedInvitations, {})).invitations;
}

/** Like `setUpTestPhones`, with functions that share a boat. */
export async function setUpSharedBoats() {
  const phones = await setUpTestPhones();

  async function addCoOwner(owner: TestPhone, boatId: string, coOwner: TestPhone) {
    const { email } = await coOwner.getUser();
    await inviteMember(owner.account, boatId, email);
    const [invitation] = await getReceivedInvitations(coOwner);
    await acceptInvitation(coOwner.account, invitation.id, phones.server.getLatestCode(email));
    await owner.runSync();
  }

  /** Ada owns the boat. Ben has an account, and has not been invited. */
  async function signUpOwnerAndInvitee() {
    const { phone: ada } = await phones.signUp('Ada');
    const { phone: ben, email: benEmail } = await phones.signUp('Ben');
    const boatId = await createBoat(ada.account, BOAT_DETAILS);
    await ada.runSync();
    return { ada, ben, benEmail, boatId };
  }

  async function createSharedBoat() {
    const { ada, ben, boatId } = await signUpOwnerAndInvitee();
    await addCoOwner(ada, boatId, ben);
    return { ada, ben, boatId };
  }

  return { ...phones, addCoOwner, signUpOwnerAndInvitee, createSharedBoat };
}
