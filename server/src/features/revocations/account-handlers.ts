import { randomUUID } from 'node:crypto';
import type { Mutation } from '@boat-logging/core/sync/mutations';
import type { Database } from '../../database/connect';
import { eraseUser } from '../account-deletion/delete-user';
import { findUserRowById } from '../accounts/users';
import { suspendUser } from '../moderation/operator-actions';
import { applyMutation } from '../sync/mutation-handlers';
import { saveReceipt } from '../sync/receipts';
import type { RevocationHandlers } from './revocation';

/** Leaves a receipt, so that a phone's replay of an earlier value does not overwrite `fields`. */
async function updateSettings(
  database: Database,
  userId: string,
  fields: Mutation<'user.update'>['fields'],
  revokedAt: number,
): Promise<void> {
  if (!(await findUserRowById(database, userId))) return;
  const mutation = { name: 'user.update', scopeId: userId, entityId: userId, fields } as const;
  const entryId = randomUUID();
  await database.transaction().execute(async (transaction) => {
    const context = { transaction, userId, now: revokedAt, isNewScope: false };
    await applyMutation(context, mutation);
    await transaction.insertInto('pushOutcomes').values({ userId, entryId, error: null }).execute();
    await saveReceipt(context, entryId, mutation);
  });
}

export const accountHandlers = {
  async accountDeleted({ database }, { id }, revokedAt) {
    const user = await findUserRowById(database, id);
    if (!user) return;
    const isEmailOwner = user.emailConfirmedAt !== null;
    // The shore contacts got their notices at the original deletion.
    await database
      .transaction()
      .execute((transaction) => eraseUser(transaction, { ...user, isEmailOwner }, revokedAt));
  },

  async accountSuspended(services, { id }) {
    if (await findUserRowById(services.database, id)) await suspendUser(services, id);
  },

  // The new password is lost, so the user signs in with a code.
  async passwordReplaced({ database }, { id }) {
    await database.updateTable('users').set({ passwordHash: null }).where('id', '=', id).execute();
  },

  profileHidden: ({ database }, { id }, revokedAt) =>
    updateSettings(database, id, { visibility: 'hidden' }, revokedAt),

  reportsDisabled: ({ database }, { id }, revokedAt) =>
    updateSettings(database, id, { nightlyEmail: false }, revokedAt),

  async sessionEnded({ database }, { id }) {
    await database.deleteFrom('sessions').where('id', '=', id).execute();
  },
} satisfies Partial<RevocationHandlers>;
