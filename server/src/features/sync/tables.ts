import type { ErrorBody } from '@boat-logging/core/api/route';
import type { EntityName } from '@boat-logging/core/sync/entities';
import type { Receipt } from '@boat-logging/core/sync/routes';

/** The latest change of one record in one scope. */
export interface ChangeRow {
  scopeId: string;
  entity: EntityName;
  entityId: string;
  version: number;
  isDeleted: boolean;
}

interface PushOutcomeRow {
  userId: string;
  entryId: string;
  /** Null if the entry was applied. */
  error: ErrorBody | null;
}

interface ReceiptRow extends Receipt {
  userId: string;
  name: string;
  scopeId: string;
  entityId: string;
  /** The fields that the entry set, and that a replay of an earlier one must not overwrite. */
  fieldNames: string[];
}

export interface SyncTables {
  syncState: { epoch: string; restoredAt: number | null };
  scopes: { id: string; version: number };
  changes: ChangeRow;
  scopeRemovals: { userId: string; scopeId: string };
  pushOutcomes: PushOutcomeRow;
  receipts: ReceiptRow;
}
