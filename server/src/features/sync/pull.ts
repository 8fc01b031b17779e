import { difference, differenceBy } from 'es-toolkit/array';
import type { RouteResponse } from '@boat-logging/core/api/route';
import type { Change, syncRoutes } from '@boat-logging/core/sync/routes';
import { getReadableScopes, getRemovedScopeIds } from '../../access/scope-access';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import type { RouteRequest } from '../../http/register-route';
import { selectMemberBoatIds } from '../boats/queries';
import { entityLoaders } from './entity-loaders';
import { getEpoch } from './epoch';
import type { ChangeRow } from './tables';

type PullRequest = RouteRequest<typeof syncRoutes.pull>;
type PullResponse = RouteResponse<typeof syncRoutes.pull>;
type ScopePage = PullResponse['scopes'][number];

/** The most changes in one response, over all scopes. */
export const PULL_PAGE_SIZE = 500;

/**
 * Omits the tombstones of records that moved to another of the user's boats. If one arrived a page
 * before the record, the phone would free photos that it has not uploaded.
 */
async function omitMovedRecords(
  snapshot: Database,
  userId: string,
  rows: ChangeRow[],
): Promise<ChangeRow[]> {
  const deletedIds = rows.filter((row) => row.isDeleted).map((row) => row.entityId);
  if (deletedIds.length === 0) return rows;
  const movedRecords = await snapshot
    .selectFrom('changes')
    .select(['entity', 'entityId'])
    .where('scopeId', 'in', selectMemberBoatIds(snapshot, userId))
    .where('entity', 'in', ['trip', 'logEntry'])
    .where('entityId', '=', matchAnyId(deletedIds))
    .where('isDeleted', '=', false)
    .execute();
  return differenceBy(rows, movedRecords, ({ entity, entityId }) => `${entity}:${entityId}`);
}

async function loadChanges(
  snapshot: Database,
  userId: string,
  rows: ChangeRow[],
): Promise<Change[]> {
  const liveRows = rows.filter((row) => !row.isDeleted);
  const records = new Map<string, Change['data']>();
  for (const entity of new Set(liveRows.map((row) => row.entity))) {
    const ids = liveRows.filter((row) => row.entity === entity).map((row) => row.entityId);
    for (const record of await entityLoaders[entity](snapshot, ids, userId)) {
      records.set(`${entity}:${record.id}`, { ...record });
    }
  }
  return rows.map(({ entity, entityId }) => ({
    entity,
    id: entityId,
    data: records.get(`${entity}:${entityId}`) ?? null,
  }));
}

async function readScopePage(
  snapshot: Database,
  userId: string,
  scope: { id: string; version: number },
  { cursor, limit }: { cursor: number; limit: number },
): Promise<ScopePage> {
  if (cursor === scope.version || limit === 0) return { scopeId: scope.id, cursor, changes: [] };
  const rows = await snapshot
    .selectFrom('changes')
    .selectAll()
    .where('scopeId', '=', scope.id)
    .where('version', '>', cursor)
    .orderBy('version')
    .limit(limit)
    .execute();
  return {
    scopeId: scope.id,
    cursor: rows.at(-1)?.version ?? scope.version,
    changes: await loadChanges(snapshot, userId, await omitMovedRecords(snapshot, userId, rows)),
  };
}

async function omitExistingBoats(snapshot: Database, scopeIds: string[]): Promise<string[]> {
  const boats = await snapshot
    .selectFrom('boats')
    .select('id')
    .where('id', '=', matchAnyId(scopeIds))
    .execute();
  const boatIds = boats.map(({ id }) => id);
  return difference(scopeIds, boatIds);
}

async function readPage(snapshot: Database, { userId, body }: PullRequest): Promise<PullResponse> {
  const epoch = await getEpoch(snapshot);
  const isSameEpoch = body.epoch === epoch;
  const cursors = new Map(body.cursors.map(({ scopeId, cursor }) => [scopeId, cursor]));

  const scopes: ScopePage[] = [];
  let remainingCount = PULL_PAGE_SIZE;
  let hasMore = false;
  for (const scope of await getReadableScopes(snapshot, userId)) {
    const cursor = cursors.get(scope.id) ?? 0;
    // A cursor from another epoch, or past the counter, predates the restore of a backup.
    const isCursorValid = isSameEpoch && cursor <= scope.version;
    const page = await readScopePage(snapshot, userId, scope, {
      cursor: isCursorValid ? cursor : 0,
      limit: remainingCount,
    });
    scopes.push(page);
    remainingCount -= page.changes.length;
    hasMore ||= page.cursor < scope.version;
  }

  // Removals wait for the last page, so that a purge spares the records that had moved out.
  if (hasMore && isSameEpoch) return { epoch, scopes, removedScopeIds: [], hasMore };

  const readableScopeIds = new Set(scopes.map(({ scopeId }) => scopeId));
  const otherScopeIds = [...cursors.keys()].filter((scopeId) => !readableScopeIds.has(scopeId));
  const removedScopeIds = await getRemovedScopeIds(snapshot, userId, otherScopeIds);
  if (isSameEpoch) return { epoch, scopes, removedScopeIds, hasMore };
  // The backup can predate the user's return to a boat, whose purge would delete their records.
  return {
    epoch,
    scopes,
    removedScopeIds: await omitExistingBoats(snapshot, removedScopeIds),
    hasMore,
  };
}

/** Reads memberships, counters and records from one snapshot, so that they agree. */
export function pullChanges(database: Database, request: PullRequest): Promise<PullResponse> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPage(snapshot, request));
}
