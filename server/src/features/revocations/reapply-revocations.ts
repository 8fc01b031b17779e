import { dropWhile } from 'es-toolkit/array';
import type { ServerServices } from '../../services';
import { accountHandlers } from './account-handlers';
import { boatHandlers } from './boat-handlers';
import { communityHandlers } from './community-handlers';
import {
  MICROSECONDS_PER_MS,
  type Revocation,
  type RevocationHandlers,
  type RevocationKind,
} from './revocation';
import { readRevocations } from './revocation-files';

type RestoreServices = Pick<ServerServices, 'database' | 'clock' | 'fileStorage'>;

const handlers: RevocationHandlers = { ...accountHandlers, ...boatHandlers, ...communityHandlers };

function applyRevocation<Kind extends RevocationKind>(
  services: RestoreServices,
  { kind, target, createdAtUs }: Revocation<Kind>,
): Promise<void> {
  return handlers[kind](services, target, Math.floor(createdAtUs / MICROSECONDS_PER_MS));
}

/**
 * Applies the stored revocations in order, from the first that the restored database has no row
 * for, and returns their count. Running it again completes an interrupted run.
 */
export async function reapplyRevocations(services: RestoreServices): Promise<number> {
  const { database, fileStorage } = services;
  const rows = await database.selectFrom('revocations').select('id').execute();
  const appliedIds = new Set(rows.map(({ id }) => id));
  const revocations = dropWhile(await readRevocations(fileStorage), ({ id }) => appliedIds.has(id));
  for (const revocation of revocations) {
    await applyRevocation(services, revocation);
    await database
      .insertInto('revocations')
      .values({ ...revocation, target: null })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return revocations.length;
}
