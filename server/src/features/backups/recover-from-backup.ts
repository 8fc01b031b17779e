import { randomUUID } from 'node:crypto';
import type { Database, DatabaseTransaction } from '../../database/connect';
import { cancelFloatPlan } from '../float-plans/schedule';

/** The original server may have sent these, or the check-in that cancelled an alert may be lost. */
async function skipStaleMails(transaction: DatabaseTransaction): Promise<void> {
  await transaction
    .updateTable('queuedMails')
    .set({ status: 'skipped' })
    .where('status', '=', 'pending')
    // Queued weeks ahead. Its composer drops one that was due before the restore.
    .where('kind', '!=', 'monthlyReport')
    // A contact must learn that a plan is over. A repeat has the same Message-ID.
    .where('kind', 'not in', ['floatPlanAllClear', 'floatPlanCancellation'])
    .execute();
}

/**
 * Prepares a restored database for use, before any server process starts on it. Whatever happened
 * after the backup is unknown, so any link may have been revoked and any code or mail used.
 */
export function recoverFromBackup(
  database: Database,
  now: number,
): Promise<{ linkCount: number; floatPlanCount: number }> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('syncState')
      .set({ epoch: randomUUID(), restoredAt: now })
      .execute();
    await transaction.deleteFrom('oneTimeCodes').execute();
    await transaction.deleteFrom('queuedPushes').execute();
    await skipStaleMails(transaction);

    // No change is recorded, because the new epoch makes every phone pull everything.
    const links = await transaction
      .updateTable('shareLinks')
      .set({ endedAt: now })
      .where('endedAt', 'is', null)
      .returningAll()
      .execute();
    const floatPlans = links.filter(({ options }) => options.kind === 'floatPlan');
    for (const link of floatPlans) await cancelFloatPlan(transaction, link, now);
    return { linkCount: links.length, floatPlanCount: floatPlans.length };
  });
}
