import defaultFlags from './flags.json' with { type: 'json' };

export interface Flags {
  nearbyRadiusNm: number;
  feedEnabled: boolean;
}

export const DEFAULT_FLAGS: Readonly<Flags> = defaultFlags;

export const NEARBY_RADIUS_NM = { min: 1, max: 200 };

function isNearbyRadius(value: unknown): value is number {
  return (
    typeof value === 'number' && value >= NEARBY_RADIUS_NM.min && value <= NEARBY_RADIUS_NM.max
  );
}

/** Ignores each override that is missing, invalid or unknown. */
export function overrideFlags(
  flags: Flags,
  overrides: Partial<Record<keyof Flags, unknown>>,
): Flags {
  const { nearbyRadiusNm, feedEnabled } = overrides;
  return {
    nearbyRadiusNm: isNearbyRadius(nearbyRadiusNm) ? nearbyRadiusNm : flags.nearbyRadiusNm,
    feedEnabled: typeof feedEnabled === 'boolean' ? feedEnabled : flags.feedEnabled,
  };
}
