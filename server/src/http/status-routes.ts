import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerServices } from '../services';
import { RequestError } from './request-error';

/** Probes arrive every few seconds, so only their failures are logged. */
const PROBE_OPTIONS = { logLevel: 'warn' } as const;

export function registerStatusRoutes(server: FastifyInstance, { database }: ServerServices): void {
  server.get('/health', PROBE_OPTIONS, async (request) => {
    try {
      await sql`select 1`.execute(database);
    } catch (err) {
      request.log.error({ err }, 'Health check failed');
      const message = 'The database is not answering';
      throw new RequestError({ statusCode: 503, code: 'database_unavailable', message });
    }
    return { status: 'ok' };
  });

  // The phone's reachability probe. A captive portal answers 200, never 204. Fastify adds HEAD.
  server.get('/ping', PROBE_OPTIONS, (_request, reply) =>
    reply.status(204).header('cache-control', 'no-store').send(),
  );
}
