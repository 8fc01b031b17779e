import { sortBy } from 'es-toolkit/array';
import { MAX_BACKUP_AGE_MS } from '@boat-logging/core/sync/backup-age';
import type { ServerServices } from '../../services';
import type { FileStorage } from '../../storage/file-storage';
import { MICROSECONDS_PER_MS, type Revocation } from './revocation';

const DIRECTORY_KEY = 'revocations';

function getFileKey(revocationId: string): string {
  return `${DIRECTORY_KEY}/${revocationId}.json`;
}

function exportRevocation({ database, fileStorage }: ServerServices, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const revocation = await transaction
      .selectFrom('revocations')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    // A concurrent call has exported it, or is doing so.
    if (!revocation?.target) return;
    await fileStorage.writeFile(getFileKey(id), Buffer.from(JSON.stringify(revocation)));
    await transaction
      .updateTable('revocations')
      .set({ target: null })
      .where('id', '=', id)
      .execute();
  });
}

/** Moves the revocations that the triggers have inserted to the file storage. */
export async function exportRevocations(services: ServerServices): Promise<void> {
  const revocations = await services.database
    .selectFrom('revocations')
    .select('id')
    .where('target', 'is not', null)
    .execute();
  for (const { id } of revocations) await exportRevocation(services, id);
}

/** Oldest first. */
export async function readRevocations(fileStorage: FileStorage): Promise<Revocation[]> {
  const revocations: Revocation[] = [];
  for (const key of await fileStorage.listFiles(DIRECTORY_KEY)) {
    try {
      revocations.push(JSON.parse(String(await fileStorage.readFile(key))) as Revocation);
    } catch (error) {
      throw new Error(`Cannot read ${key} in STORAGE_DIR`, { cause: error });
    }
  }
  return sortBy(revocations, ['createdAtUs']);
}

/** The row goes last, because a restore applies a file that has no row. */
export async function purgeRevocations({
  database,
  fileStorage,
  realClock,
}: ServerServices): Promise<void> {
  const revocations = await database
    .selectFrom('revocations')
    .select('id')
    .where('createdAtUs', '<', (realClock.now() - MAX_BACKUP_AGE_MS) * MICROSECONDS_PER_MS)
    .execute();
  for (const { id } of revocations) {
    await fileStorage.deleteFile(getFileKey(id));
    await database.deleteFrom('revocations').where('id', '=', id).execute();
  }
}
