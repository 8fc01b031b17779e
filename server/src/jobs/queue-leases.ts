import { sql } from 'kysely';
import type { ServerServices } from '../services';

/** Selects and locks the rows that are due at `now` and not leased, urgent ones first. */
export function selectLeasableIds(
  { database, realClock }: ServerServices,
  table: 'queuedMails' | 'queuedPushes',
  now: number,
) {
  return database
    .selectFrom(table)
    .select('id')
    .where('dueAt', '<=', now)
    .where('leaseExpiresAt', '<=', realClock.now())
    .orderBy('isUrgent', 'desc')
    .orderBy('dueAt')
    .forUpdate()
    .skipLocked();
}

/** The update that leases a row. Its new `attemptCount` identifies the lease. */
export function getLeaseUpdate({ realClock }: ServerServices, leaseMs: number) {
  return {
    leaseExpiresAt: realClock.now() + leaseMs,
    attemptCount: sql<number>`attempt_count + 1`,
  };
}

export function getRetryDelayMs(
  { firstDelayMs, maxDelayMs }: { firstDelayMs: number; maxDelayMs: number },
  attemptCount: number,
): number {
  return Math.min(firstDelayMs * 2 ** (attemptCount - 1), maxDelayMs);
}
