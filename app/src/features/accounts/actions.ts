import { normalizeCode, normalizeEmail } from '@boat-logging/core/accounts/credentials';
import { accountRoutes } from '@boat-logging/core/accounts/routes';
import type { User, UserSettings } from '@boat-logging/core/accounts/user';
import type { Account } from '../../runtime/account';
import { updateRecord } from '../../store/edit-record';
import { parseServerRecord } from '../../store/entity-row';
import { saveServerRecords } from '../../store/replica';

export function updateSettings(
  { store, services, userId }: Account,
  fields: Partial<UserSettings>,
): Promise<void> {
  return store.runTransaction((transaction) =>
    updateRecord(transaction, services, { name: 'user.update', entityId: userId, fields }),
  );
}

/** Needs a connection. A different `email` replaces the unconfirmed address. */
export async function requestEmailConfirmation(account: Account, email: string): Promise<void> {
  const body = { email: normalizeEmail(email) };
  const user = await account.api.sendRequest(accountRoutes.requestEmailConfirmation, { body });
  await saveEmail(account, user);
}

/** Needs a connection. */
export async function confirmEmail(account: Account, code: string): Promise<void> {
  const body = { code: normalizeCode(code) };
  await saveEmail(account, await account.api.sendRequest(accountRoutes.confirmEmail, { body }));
}

/** The other fields are left to the pull, because a concurrent one may have saved newer values. */
async function saveEmail({ store, sync }: Account, { id, email, isEmailConfirmed }: User) {
  await store.runTransaction(async (transaction) => {
    const rows = await transaction.getRowsBy('user', 'id', [id]);
    const records = rows
      .map(parseServerRecord)
      .map((record) => ({ ...record, value: { ...record.value, email, isEmailConfirmed } }));
    await saveServerRecords(transaction, 'user', records);
  });
  void sync.requestSync();
}
