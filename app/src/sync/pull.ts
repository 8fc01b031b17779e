import type { RouteResponse } from '@boat-logging/core/api/route';
import type { EntityName } from '@boat-logging/core/sync/entities';
import { syncRoutes } from '@boat-logging/core/sync/routes';
import { difference } from 'es-toolkit/array';
import { DOWNLOAD_TIMEOUT_MS } from '../api/send-request';
import type { AccountContext } from '../runtime/account-context';
import { ENTITY_NAMES } from '../store/entity-definitions';
import { isDeletion, parseServerRecord, type ServerRecord } from '../store/entity-row';
import { defineLocalValue } from '../store/local-value';
import { deleteEntries, finalizeDeletions, type UuidSource } from '../store/outbox';
import { saveServerRecords } from '../store/replica';
import { schema } from '../store/schema';
import type { Transaction } from '../store/transaction';
import { hasQueuedReplays, queueDeferredReplays, queueLostReplays } from './journal';
import { deleteKeptRecords, requeueUnblockedLogEntries, resendMissingRecords } from './recovery';
import { queueRejectedPartTexts } from './rejected-parts';
import { detachTripsWithAdditions, resolveForbiddenAdditions } from './unsent-additions';

type Page = RouteResponse<typeof syncRoutes.pull>;

interface PullState {
  epoch: string | null;
  cursors: { scopeId: string; cursor: number }[];
  /** Cursors of an older schema have passed the changes of entities that it had no table for. */
  schemaVersion: number;
  /** True from an epoch change until everything has been pulled again. */
  isRecovering: boolean;
}

export const pullState = defineLocalValue<PullState>('pullState', {
  epoch: null,
  cursors: [],
  schemaVersion: schema.version,
  isRecovering: false,
});

export const hasPulled = defineLocalValue('hasPulled', false);

/** Downloads the next page, and saves it together with its cursors. */
export async function pullPage(context: AccountContext) {
  const { store, api, services } = context;
  const state = await pullState.getValue(store);
  // The scope ids are kept, because the server reports removals only among them.
  const cursors =
    state.schemaVersion === schema.version
      ? state.cursors
      : state.cursors.map(({ scopeId }) => ({ scopeId, cursor: 0 }));
  const page = await api.sendRequest(
    syncRoutes.pull,
    { body: { epoch: state.epoch, cursors } },
    { timeoutMs: DOWNLOAD_TIMEOUT_MS },
  );
  const hasEpochChanged = state.epoch !== null && state.epoch !== page.epoch;
  const nextState = {
    epoch: page.epoch,
    cursors: advanceCursors(hasEpochChanged ? [] : cursors, page),
    schemaVersion: schema.version,
    isRecovering: state.isRecovering || hasEpochChanged,
  };

  await store.runTransaction(async (transaction) => {
    if (hasEpochChanged) await queueLostReplays(transaction, page.appliedEntryIds ?? []);
    if (page.scopes.some(({ changes }) => changes.length > 0)) {
      await queueDeferredReplays(transaction);
    }
    await queueRejectedPartTexts(transaction, services, page.removedScopeIds);
    await detachTripsWithAdditions(transaction, services, page.removedScopeIds);
    await savePage(transaction, page);
    pullState.setValue(transaction, nextState);
  });
  if (page.hasMore || (await hasQueuedReplays(store))) return { hasMore: true };

  await store.runTransaction(async (transaction) => {
    if (nextState.isRecovering) {
      await resendMissingRecords(context, transaction, page.epoch);
      pullState.setValue(transaction, { ...nextState, isRecovering: false });
    }
    await requeueUnblockedLogEntries(transaction);
    await deleteAppliedEntries(transaction, services);
    await resolveForbiddenAdditions(transaction, services);
    await queueRejectedPartTexts(transaction, services);
    hasPulled.setValue(transaction, true);
  });
  return { hasMore: false };
}

async function savePage(transaction: Transaction, page: Page) {
  const uploads = await transaction.getRowsBy('photo_upload', 'status', ['queued']);
  for (const entity of ENTITY_NAMES) await saveChanges(transaction, entity, page);
  // A purge must not cancel uploads: the remaining members still have the photos' log entries.
  if (page.removedScopeIds.length > 0) transaction.putRows('photo_upload', uploads);
}

async function saveChanges(transaction: Transaction, entity: EntityName, page: Page) {
  const { epoch } = page;
  const changed = page.scopes.flatMap(({ scopeId, changes }) =>
    changes
      .filter((change) => change.entity === entity)
      .map(({ id, data }): ServerRecord => ({ id, scopeId, value: data, epoch })),
  );
  // Only the server's values are purged, so a record whose creation is unsent remains.
  const purgedRows = await transaction.getRowsBy(entity, 'server_scope_id', page.removedScopeIds);
  const purged = purgedRows.map((row) => ({ ...parseServerRecord(row), value: null, epoch }));
  await saveServerRecords(transaction, entity, [...changed, ...purged]);
  await deleteKeptRecords(
    transaction,
    changed.filter(({ value }) => value === null),
  );
}

function advanceCursors(cursors: PullState['cursors'], page: Page): PullState['cursors'] {
  const cursorsByScopeId = new Map(
    [...cursors, ...page.scopes].map(({ scopeId, cursor }) => [scopeId, { scopeId, cursor }]),
  );
  for (const scopeId of page.removedScopeIds) cursorsByScopeId.delete(scopeId);
  return [...cursorsByScopeId.values()];
}

/** Push and pull never overlap, so a completed pull includes the result of every applied entry. */
async function deleteAppliedEntries(transaction: Transaction, uuids: UuidSource) {
  const entries = await transaction.getRowsBy('outbox', 'status', ['applied']);
  // After a lost response, a trip's outcome can arrive later than the removal of its boat.
  const boatIds = entries.filter(({ name }) => name === 'trip.create').map((row) => row.scope_id);
  const storedBoatIds = (await transaction.getRowsBy('boat', 'id', boatIds)).map(({ id }) => id);
  await detachTripsWithAdditions(transaction, uuids, difference(boatIds, storedBoatIds));
  await deleteEntries(transaction, entries);
  await finalizeDeletions(transaction, entries.filter(isDeletion));
}
