import type { DatabaseTransaction } from '../../database/connect';

function findTripMail(transaction: DatabaseTransaction, tripId: string) {
  return transaction
    .selectFrom('tripMails')
    .selectAll()
    .where('tripId', '=', tripId)
    .forUpdate()
    .executeTakeFirst();
}

/** Puts a part in the same mail, sent or not, as the trip that it was split from. */
export async function copyTripMail(
  transaction: DatabaseTransaction,
  sourceId: string,
  partId: string,
): Promise<void> {
  const row = await findTripMail(transaction, sourceId);
  if (!row) return;
  await transaction
    .insertInto('tripMails')
    .values({ ...row, tripId: partId })
    .execute();
}

/** If the trip that a merge removes has not been mailed, the merged trip is mailed instead. */
export async function transferUnsentTripMail(
  transaction: DatabaseTransaction,
  removedId: string,
  mergedId: string,
): Promise<void> {
  const row = await findTripMail(transaction, removedId);
  if (!row || (await isMailFinished(transaction, row.mailId))) return;
  const values = { ...row, tripId: mergedId };
  await transaction
    .insertInto('tripMails')
    .values(values)
    .onConflict((conflict) => conflict.column('tripId').doUpdateSet(values))
    .execute();
}

async function isMailFinished(transaction: DatabaseTransaction, mailId: string | null) {
  if (mailId === null) return false;
  const { status } = await transaction
    .selectFrom('queuedMails')
    .select('status')
    .where('id', '=', mailId)
    .executeTakeFirstOrThrow();
  return status !== 'pending';
}
