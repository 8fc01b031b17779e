import { METRES_PER_NM } from '@boat-logging/core/geo/coordinates';
import type { Fix } from '@boat-logging/core/track/types';
import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';

const KNOTS_PER_METRE_PER_SECOND = 3600 / METRES_PER_NM;

/** iOS marks invalid coordinates with a negative accuracy. */
export function hasValidPosition({ coords }: LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy >= 0;
}

/**
 * iOS reports an unknown value as -1 and Android as 0. A speed of 0 is kept, because it is also
 * what a moored boat reports; the recorder checks it against displacement.
 */
export function convertToFix({ coords, timestamp }: LocationObject): Fix {
  const { latitude, longitude, speed, heading, accuracy } = coords;
  return {
    t: Math.round(timestamp),
    lat: latitude,
    lon: longitude,
    sogKn: speed !== null && speed >= 0 ? speed * KNOTS_PER_METRE_PER_SECOND : null,
    cogDeg: heading !== null && isKnownHeading(heading) ? heading : null,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
  };
}

function isKnownHeading(headingDeg: number): boolean {
  return Platform.OS === 'android' ? headingDeg > 0 : headingDeg >= 0;
}
