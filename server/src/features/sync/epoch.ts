import type { Database } from '../../database/connect';
import { RequestError } from '../../http/request-error';

export async function getEpoch(database: Database): Promise<string> {
  const { epoch } = await database
    .selectFrom('syncState')
    .select('epoch')
    .executeTakeFirstOrThrow();
  return epoch;
}

/** After a restore, a phone's entries can depend on records that the backup lacks. */
export async function validateEpoch(database: Database, phoneEpoch: string): Promise<void> {
  if (phoneEpoch === (await getEpoch(database))) return;
  const message = 'The server was restored from a backup, sync again';
  throw new RequestError({ statusCode: 409, code: 'epoch_changed', message });
}
