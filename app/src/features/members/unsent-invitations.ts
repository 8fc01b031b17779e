import type { Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { defineLocalValue } from '../../store/local-value';

/** An address from the boat form that the server has not accepted. It stays on this phone. */
export interface UnsentInvitation {
  email: string;
  /** Why the last attempt failed. Null until one has. */
  error: string | null;
}

const defineInvitations = (boatId: string) =>
  defineLocalValue<UnsentInvitation[]>(`unsentInvitations.${boatId}`, []);

export function observeUnsentInvitations(
  { store }: Account,
  boatId: string,
): Observable<UnsentInvitation[]> {
  return defineInvitations(boatId).observeValue(store);
}

export function updateUnsentInvitations(
  { store }: Account,
  boatId: string,
  getNextValue: (invitations: UnsentInvitation[]) => UnsentInvitation[],
): Promise<void> {
  const invitations = defineInvitations(boatId);
  return store.runTransaction(async (transaction) =>
    invitations.setValue(transaction, getNextValue(await invitations.getValue(transaction))),
  );
}

export function deleteUnsentInvitation(account: Account, boatId: string, email: string) {
  return updateUnsentInvitations(account, boatId, (invitations) =>
    invitations.filter((invitation) => invitation.email !== email),
  );
}
