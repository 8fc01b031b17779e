import { sql } from 'kysely';
import type { RouteResponse } from '@boat-logging/core/api/route';
import type { chatRoutes } from '@boat-logging/core/chat/routes';
import { requireThreadAccess } from '../../access/chat-access';
import { matchBlockBetween } from '../../access/community-access';
import type { Database } from '../../database/connect';
import type { RouteRequest } from '../../http/register-route';
import { attachSenders } from './queries';

const PAGE_SIZE = 40;

export async function getMessagePage(
  database: Database,
  { userId, params, query }: RouteRequest<typeof chatRoutes.getMessages>,
): Promise<RouteResponse<typeof chatRoutes.getMessages>> {
  await requireThreadAccess(database, userId, params.id);
  const rows = await database
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', params.id)
    .where('sequence', '<=', query.cursor ?? Number.MAX_SAFE_INTEGER)
    .where((eb) => eb.not(matchBlockBetween(userId, sql.ref('messages.senderId'))))
    .orderBy('sequence', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    items: await attachSenders(database, rows.slice(0, PAGE_SIZE)),
    nextCursor: rows[PAGE_SIZE]?.sequence ?? null,
  };
}
