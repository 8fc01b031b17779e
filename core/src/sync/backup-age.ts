import { DAY_MS } from '../time/durations';

/** The age of the oldest backup after whose restore every write and revocation is replayed. */
export const MAX_BACKUP_AGE_MS = 35 * DAY_MS;
