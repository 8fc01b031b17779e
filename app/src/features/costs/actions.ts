import type { CostDetails, Weights } from '@boat-logging/core/costs/cost';
import { findCostError } from '@boat-logging/core/costs/cost-rules';
import { formatLedgerCsv } from '@boat-logging/core/costs/ledger-csv';
import { CSV_MIME_TYPE } from '@boat-logging/core/csv/csv';
import { Q } from '@nozbe/watermelondb';
import { firstValueFrom } from 'rxjs';
import { UserFacingError } from '../../api/errors';
import type { Account } from '../../runtime/account';
import { deleteRecord, updateRecord } from '../../store/edit-record';
import { queueMutations } from '../../store/outbox';
import { getRecord, observeRecords } from '../../store/records';
import { observeMembers } from '../members/queries';
import { matchCostMonth } from './queries';
import { getToday } from './today';

function assertValidCost(details: CostDetails) {
  const error = findCostError(details);
  if (error) throw new UserFacingError(error.message);
}

/** Returns the new cost's id. */
export async function createCost(
  { store, services, userId }: Account,
  boatId: string,
  details: CostDetails,
): Promise<string> {
  assertValidCost(details);
  const id = services.generateUuid();
  const createdAt = Math.floor(services.clock.now());
  const fields = { ...details, boatId, authorId: userId, createdAt };
  await store.runTransaction((transaction) =>
    queueMutations(transaction, services, [
      { name: 'cost.create', scopeId: boatId, entityId: id, fields },
    ]),
  );
  return id;
}

/** Sends every field: merging two phones' edits could pair one's amount with the other's currency. */
export async function updateCost(
  { store, services }: Account,
  id: string,
  details: CostDetails,
): Promise<void> {
  assertValidCost(details);
  await store.runTransaction(async (transaction) => {
    const cost = await getRecord(transaction, 'cost', id);
    if (!cost) throw new UserFacingError('This cost has been deleted');
    await queueMutations(transaction, services, [
      { name: 'cost.update', scopeId: cost.boatId, entityId: id, fields: details },
    ]);
  });
}

export function deleteCost({ store, services }: Account, id: string): Promise<void> {
  return store.runTransaction((transaction) =>
    deleteRecord(transaction, services, { name: 'cost.delete', entityId: id }),
  );
}

/** Null makes the shares equal. */
export function setShares(
  { store, services }: Account,
  boatId: string,
  shares: Weights | null,
): Promise<void> {
  return store.runTransaction((transaction) =>
    updateRecord(transaction, services, {
      name: 'boat.update',
      entityId: boatId,
      fields: { shares },
    }),
  );
}

/** Exports the whole ledger, unless `month` is given. */
export async function exportLedgerCsv(
  account: Account,
  boatId: string,
  month?: string,
): Promise<void> {
  const { store, services } = account;
  const clauses = [Q.where('scope_id', boatId), ...(month ? [matchCostMonth(month)] : [])];
  const costs = await firstValueFrom(observeRecords(store, 'cost', ...clauses));
  const members = await firstValueFrom(observeMembers(account, boatId));
  await services.shareSheet.shareFile({
    name: `boat-costs-${month ?? getToday(services.clock)}.csv`,
    mimeType: CSV_MIME_TYPE,
    content: formatLedgerCsv(costs, members),
  });
}
