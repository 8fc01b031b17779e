import { DAY_MS } from '@boat-logging/core/time/durations';
import type { ServerServices } from '../../services';

/** Must exceed the day over which float plan notices are counted. */
const RETENTION_MS = 30 * DAY_MS;

/** Keeps the rows of reports, which prevent a trip or a month from being mailed twice. */
export async function purgeMails({ database, clock }: ServerServices): Promise<void> {
  await database
    .deleteFrom('queuedMails')
    .where('status', '!=', 'pending')
    .where('kind', 'not in', ['nightlyReport', 'monthlyReport'])
    .where('dueAt', '<', clock.now() - RETENTION_MS)
    .execute();
}
