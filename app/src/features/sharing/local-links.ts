import { isLinkActive } from '@boat-logging/core/sharing/link-status';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import type { AccountContext } from '../../runtime/account-context';
import type { Services } from '../../services/services';
import { updateRecord } from '../../store/edit-record';
import { parseFields, parseServerRecord, parseValue } from '../../store/entity-row';
import { defineLocalValue } from '../../store/local-value';
import { putEntries } from '../../store/outbox';
import { getRecord } from '../../store/records';
import type { RowReader, Transaction } from '../../store/transaction';
import type { Audience } from '../positions/publisher-state';

/** The live links made on this phone. The user's other phones may be ashore, and must not publish. */
const localLinkIds = defineLocalValue<string[]>('localLinkIds', []);

async function getActiveLocalLinks(reader: RowReader, now: number) {
  const rows = await reader.getRowsBy('shareLink', 'id', await localLinkIds.getValue(reader));
  return rows
    .filter((row) => row.sync_state !== 'rejected')
    .map((row) => ({
      ...(parseValue(row) as ShareLink),
      isConfirmed: row.sync_state === 'synced' || parseServerRecord(row).value !== null,
    }))
    .filter((link) => isLinkActive(link, now));
}

export async function getLinkAudiences({ store, services }: AccountContext): Promise<Audience[]> {
  return getActiveLocalLinks(store, services.clock.now());
}

export async function addLocalLink(transaction: Transaction, { id, createdAt }: ShareLink) {
  const activeLinks = await getActiveLocalLinks(transaction, createdAt);
  localLinkIds.setValue(transaction, [...activeLinks.map((link) => link.id), id]);
}

/** Does nothing if the link has been ended or removed. */
export async function endLink(transaction: Transaction, services: Services, id: string) {
  const link = await getRecord(transaction, 'shareLink', id);
  if (link?.endedAt !== null) return;
  const fields = { endedAt: Math.floor(services.clock.now()) };
  await updateRecord(transaction, services, { name: 'shareLink.update', entityId: id, fields });
  await addEndingToUnsentEntries(transaction, id, fields.endedAt);
  // Publishing must not resume if a restored server reports the link as active.
  const ids = await localLinkIds.getValue(transaction);
  localLinkIds.setValue(
    transaction,
    ids.filter((localId) => localId !== id),
  );
}

/** An earlier entry that reached the server without the ending would arm a closed float plan. */
async function addEndingToUnsentEntries(transaction: Transaction, id: string, endedAt: number) {
  const entries = await transaction.getRowsBy('outbox', 'entity_id', [id]);
  const endingEntries = entries
    .filter((entry) => entry.status !== 'applied')
    .map((entry) => ({ ...entry, fields: JSON.stringify({ ...parseFields(entry), endedAt }) }));
  await putEntries(transaction, endingEntries);
}

export async function endLinksOfTrip(transaction: Transaction, services: Services, tripId: string) {
  for (const { id, options } of await getActiveLocalLinks(transaction, services.clock.now())) {
    if (options.kind === 'untilTripEnd' && options.tripId === tripId) {
      await endLink(transaction, services, id);
    }
  }
}

/** A float plan stays armed, because only the skipper's check-in may close it. */
export function endLinksForSignOut({ store, services }: AccountContext): Promise<void> {
  return store.runTransaction(async (transaction) => {
    for (const { id, options } of await getActiveLocalLinks(transaction, services.clock.now())) {
      if (options.kind !== 'floatPlan') await endLink(transaction, services, id);
    }
  });
}
