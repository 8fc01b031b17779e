import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connect';
import { createForbiddenError } from '../../http/request-error';
import type { PhotoRow } from './tables';

/** The first user to upload or refer to an id owns it for good. Throws a 403 for any other. */
export async function claimPhoto(
  database: Database,
  claim: Pick<PhotoRow, 'id' | 'userId' | 'expiresAt'>,
): Promise<PhotoRow> {
  await database
    .insertInto('photos')
    .values({ ...claim, status: 'pending', referenceCount: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const photo = await findPhoto(database, claim.id);
  if (photo?.userId !== claim.userId) throw createForbiddenError();
  return photo;
}

export function findPhoto(database: Database, id: string): Promise<PhotoRow | undefined> {
  return database.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
}

export function lockPhoto(transaction: DatabaseTransaction, id: string): Promise<PhotoRow> {
  return transaction
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

export async function setPhotoStatus(
  transaction: DatabaseTransaction,
  id: string,
  status: PhotoRow['status'],
): Promise<void> {
  await transaction.updateTable('photos').set({ status }).where('id', '=', id).execute();
}

/** Adds a reference from a record of `userId`. The photo may be uploaded before or after. */
export async function retainPhoto(
  transaction: DatabaseTransaction,
  userId: string,
  id: string,
): Promise<void> {
  // Already expired, so that the photo is purged as soon as its last reference is released.
  const expiresAt = 0;
  await claimPhoto(transaction, { id, userId, expiresAt });
  await transaction
    .updateTable('photos')
    .set((eb) => ({
      expiresAt,
      referenceCount: eb('referenceCount', '+', 1),
      status: sql`case status when 'deleted' then 'pending' else status end`,
    }))
    .where('id', '=', id)
    .execute();
}

/** Touches no file, because `transaction` can still roll back: `purgePhotos` deletes them. */
export async function releasePhoto(transaction: DatabaseTransaction, id: string): Promise<void> {
  await transaction
    .updateTable('photos')
    .set((eb) => ({ referenceCount: eb('referenceCount', '-', 1) }))
    .where('id', '=', id)
    .execute();
}
