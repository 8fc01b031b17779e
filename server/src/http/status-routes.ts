import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerServices } from '../services';
import { DATABASE_UNAVAILABLE_BODY, RequestError } from './request-error';

/** Probes arrive every few seconds, so only their failures are logged. */
const PROBE_OPTIONS = { logLevel: 'warn' } as const;

export function registerStatusRoutes(server: FastifyInstance, { database }: ServerServices): void {
  server.get('/health', PROBE_OPTIONS, async (request) => {
    try {
      await sql`select 1`.execute(database);
    } catch (err) {
      request.log.error({ err }, 'Health check failed');
      throw new RequestError(DATABASE_UNAVAILABLE_BODY);
    }
    return { status: 'ok' };
  });

  // The phone's reachability probe. A captive portal answers 200, never 204. Fastify adds HEAD.
  server.get('/ping', PROBE_OPTIONS, (_request, reply) =>
    reply.status(204).header('cache-control', 'no-store').send(),
  );
}
