import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { formatDuration } from '@boat-logging/core/format/time';
import { MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { RequestError } from '../../http/request-error';
import type { ServerServices } from '../../services';

/** A fixed window that starts with the first attempt. */
export interface RateLimit {
  /** The limit's name, then what it applies to, such as an email address. */
  key: string[];
  maxAttempts: number;
  windowMs: number;
}

/** Hashed so that the table holds no email or IP addresses. */
function hashKey({ key }: RateLimit): Buffer {
  return createHash('sha256').update(JSON.stringify(key)).digest();
}

export function createRateLimitError(remainingMs: number): RequestError {
  const duration = formatDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);
  return new RequestError(
    { statusCode: 429, code: 'rate_limited', message: `Too many tries, try again in ${duration}` },
    { 'retry-after': String(Math.ceil(remainingMs / SECOND_MS)) },
  );
}

/** Counts an attempt against every limit. If one is exceeded, throws a 429 and counts nothing. */
export async function countAttempt(
  { database, realClock }: ServerServices,
  limits: RateLimit[],
): Promise<void> {
  const now = realClock.now();
  await database.transaction().execute(async (transaction) => {
    for (const limit of limits) {
      const isExpired = sql`rate_limit_counters.expires_at <= ${now}`;
      const counter = await transaction
        .insertInto('rateLimitCounters')
        .values({ keyHash: hashKey(limit), attemptCount: 1, expiresAt: now + limit.windowMs })
        .onConflict((conflict) =>
          conflict.column('keyHash').doUpdateSet({
            attemptCount: sql`case when ${isExpired} then 1
              else rate_limit_counters.attempt_count + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at
              else rate_limit_counters.expires_at end`,
          }),
        )
        .returning(['attemptCount', 'expiresAt'])
        .executeTakeFirstOrThrow();
      if (counter.attemptCount > limit.maxAttempts) {
        throw createRateLimitError(counter.expiresAt - now);
      }
    }
  });
}

/**
 * Runs `attempt`, which counts against `limits` only if it throws. It is counted first and refunded
 * on success, because concurrent attempts would all pass a check made before any had failed.
 */
export async function limitFailures<Result>(
  services: ServerServices,
  limits: RateLimit[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(services, limits);
  const result = await attempt();
  for (const limit of limits) {
    await services.database
      .updateTable('rateLimitCounters')
      .set((eb) => ({ attemptCount: eb('attemptCount', '-', 1) }))
      .where('keyHash', '=', hashKey(limit))
      .execute();
  }
  return result;
}
