import { SECOND_MS } from '@boat-logging/core/time/durations';

/** A shorter lag is attributed to the network, not to the phone's clock. */
const MIN_CLOCK_LAG_MS = 30 * SECOND_MS;

/** How far the phone's clock, which gave `sentAt`, is behind the server's. */
export function getClockLagMs(sentAt: number | undefined, receivedAt: number): number {
  const lagMs = receivedAt - (sentAt ?? receivedAt);
  return lagMs >= MIN_CLOCK_LAG_MS ? lagMs : 0;
}
