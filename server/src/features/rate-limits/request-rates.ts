import { fastifyRateLimit } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { getIdentity, getIpAddress } from '../../http/request-client';
import { createRateLimitError } from './rate-limits';

/** A phone that downloads years of trips sends a few requests a second. */
const USER_REQUESTS_PER_MINUTE = 6000;
/** 2,000 watchers behind one address send a tenth of this. */
const ADDRESS_REQUESTS_PER_MINUTE = 60_000;
const MAX_COUNTER_COUNT = 50_000;

/**
 * Limits the routes that are registered after this call. The counters are in this process's memory,
 * so they cost no query. They are checked after authentication and before the body is read.
 */
export async function registerRequestRates(server: FastifyInstance): Promise<void> {
  await server.register(fastifyRateLimit, {
    timeWindow: MINUTE_MS,
    cache: MAX_COUNTER_COUNT,
    keyGenerator: (request) => getIdentity(request)?.userId ?? getIpAddress(request),
    max: (request) =>
      getIdentity(request) ? USER_REQUESTS_PER_MINUTE : ADDRESS_REQUESTS_PER_MINUTE,
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
}
