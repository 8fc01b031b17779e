import { MINUTE_MS } from '../time/durations';

/** A vessel leaves Nearby when its latest fix is older than this. */
export const NEARBY_MAX_AGE_MS = 15 * MINUTE_MS;
export const NEARBY_MAX_VESSEL_COUNT = 200;
