import { Type } from 'typebox';
import { DEFAULT_FLAGS, NEARBY_RADIUS_NM, type Flags } from '@boat-logging/core/flags/flags';

/** The schemas of the environment variables that override flags.json. */
export const FLAG_VARIABLES = {
  NEARBY_RADIUS_NM: Type.Number({
    minimum: NEARBY_RADIUS_NM.min,
    maximum: NEARBY_RADIUS_NM.max,
    default: DEFAULT_FLAGS.nearbyRadiusNm,
  }),
  FEED_ENABLED: Type.Boolean({ default: DEFAULT_FLAGS.feedEnabled }),
};

export function getFlags(variables: { NEARBY_RADIUS_NM: number; FEED_ENABLED: boolean }): Flags {
  return { nearbyRadiusNm: variables.NEARBY_RADIUS_NM, feedEnabled: variables.FEED_ENABLED };
}
