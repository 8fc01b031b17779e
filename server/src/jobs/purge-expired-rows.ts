import type { ServerServices } from '../services';

const EXPIRING_TABLES = [
  'sessions',
  'oneTimeCodes',
  'rateLimitCounters',
  'queuedPushes',
  'pushTickets',
] as const;

/** Only reclaims space: every query on these tables checks `expiresAt` itself. */
export async function purgeExpiredRows({ database, realClock }: ServerServices): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', realClock.now()).execute();
  }
}
