import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { formatSpeed, joinMeasurement } from '@boat-logging/core/format/units';
import { PUBLISH_INTERVAL_MS, type Position } from '@boat-logging/core/positions/position';
import { getProfileName, type Profile } from '@boat-logging/core/profiles/profile';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { formatLongDuration } from '../sharing/share-labels';

/** An older speed would be mistaken for the current one. */
const MAX_SPEED_AGE_MS = 3 * PUBLISH_INTERVAL_MS;

export function getVesselName(profile: Profile): string {
  return profile.boat?.name ?? getProfileName(profile);
}

export function describeLastSeen(
  position: Position | null,
  now: number,
  units: UnitSystem,
): string {
  if (!position) return 'No position';
  const { updatedAt, sogKn } = position;
  const ageMs = now - updatedAt;
  const lastSeen =
    ageMs < MINUTE_MS
      ? 'Seen just now'
      : `Seen ${formatLongDuration(ageMs - (ageMs % MINUTE_MS))} ago`;
  if (sogKn === null || ageMs > MAX_SPEED_AGE_MS) return lastSeen;
  return `${lastSeen} · ${sogKn === 0 ? 'stopped' : joinMeasurement(formatSpeed(sogKn, units))}`;
}
