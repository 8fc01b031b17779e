import { normalizeEmail } from '@boat-logging/core/accounts/credentials';
import { memberRoutes } from '@boat-logging/core/members/routes';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { Q } from '@nozbe/watermelondb';
import type { Clause } from '@nozbe/watermelondb/QueryDescription';
import { unionBy, uniq } from 'es-toolkit/array';
import { ApiError, NetworkError, UserFacingError } from '../../api/errors';
import { describeError } from '../../hooks/error-message';
import type { Account } from '../../runtime/account';
import { activeRecording } from '../track/active-recording';
import { deleteUnsentInvitation, updateUnsentInvitations } from './unsent-invitations';

/** A long history goes on downloading after this. */
const REFRESH_TIMEOUT_MS = 5 * SECOND_MS;
const PUSH_TIMEOUT_MS = 20 * SECOND_MS;

/** Fetches the result of a membership change, which only the server writes. */
async function refreshMemberships({ sync, queryClient }: Account) {
  await Promise.all([sync.requestSyncWithin(REFRESH_TIMEOUT_MS), queryClient.invalidateQueries()]);
}

/** Resolves to whether the server has received every outbox entry that matches `clauses`. */
async function pushEntries({ store, sync }: Account, ...clauses: Clause[]): Promise<boolean> {
  const countUnsentEntries = () =>
    store.countRows('outbox', Q.where('status', Q.oneOf(['queued', 'failed'])), ...clauses);
  if ((await countUnsentEntries()) === 0) return true;
  await sync.requestSyncWithin(PUSH_TIMEOUT_MS);
  return (await countUnsentEntries()) === 0;
}

async function sendInvitation(account: Account, boatId: string, email: string) {
  if (!(await pushEntries(account, Q.where('entity_id', boatId)))) {
    throw new NetworkError(`Boat ${boatId} has unsent outbox entries`);
  }
  const input = { params: { id: boatId }, body: { email } };
  await account.api.sendRequest(memberRoutes.inviteMember, input);
  await deleteUnsentInvitation(account, boatId, email);
}

/** Repeating it mails a new code. */
export async function inviteMember(account: Account, boatId: string, email: string) {
  await sendInvitation(account, boatId, normalizeEmail(email));
  await refreshMemberships(account);
}

/** Each address that fails is kept as an unsent invitation, with the reason. */
export async function inviteMembers(account: Account, boatId: string, typedEmails: string[]) {
  const emails = uniq(typedEmails.map(normalizeEmail));
  if (emails.length === 0) return { sentCount: 0 };
  const drafts = emails.map((email) => ({ email, error: null }));
  await updateUnsentInvitations(account, boatId, (invitations) =>
    unionBy(invitations, drafts, ({ email }) => email),
  );

  let sentCount = 0;
  for (const [index, email] of emails.entries()) {
    try {
      await sendInvitation(account, boatId, email);
      sentCount++;
    } catch (error) {
      // Without a response, each remaining request would only wait for its own timeout.
      const hasResponse = error instanceof ApiError;
      await saveFailure(account, boatId, hasResponse ? [email] : emails.slice(index), error);
      if (!hasResponse) break;
    }
  }
  if (sentCount > 0) await refreshMemberships(account);
  return { sentCount };
}

function saveFailure(account: Account, boatId: string, emails: string[], cause: unknown) {
  const error = describeError(cause);
  return updateUnsentInvitations(account, boatId, (invitations) =>
    invitations.map((invitation) =>
      emails.includes(invitation.email) ? { ...invitation, error } : invitation,
    ),
  );
}

/** `code` is required unless the user's address is confirmed. */
export async function acceptInvitation(account: Account, id: string, code?: string) {
  const input = { params: { id }, body: { code } };
  await account.api.sendRequest(memberRoutes.acceptInvitation, input);
  await refreshMemberships(account);
}

/** Declines a received invitation, or withdraws a sent one. */
export async function deleteInvitation(account: Account, id: string) {
  await account.api.sendRequest(memberRoutes.deleteInvitation, { params: { id } });
  await refreshMemberships(account);
}

export async function removeMember(account: Account, boatId: string, userId: string) {
  await account.api.sendRequest(memberRoutes.removeMember, { params: { id: boatId, userId } });
  await refreshMemberships(account);
}

export async function transferOwnership(account: Account, boatId: string, userId: string) {
  const input = { params: { id: boatId }, body: { userId } };
  await account.api.sendRequest(memberRoutes.transferOwnership, input);
  await refreshMemberships(account);
}

/** Pushes the user's changes to the boat first, because the server would refuse them afterwards. */
export async function leaveBoat(account: Account, boatId: string) {
  if ((await activeRecording.getValue(account.store))?.boatId === boatId) {
    throw new UserFacingError('Stop your trip before leaving this boat');
  }
  if (!(await pushEntries(account, Q.where('scope_id', boatId)))) {
    throw new UserFacingError('Your changes must sync before you leave');
  }
  await removeMember(account, boatId, account.userId);
}
