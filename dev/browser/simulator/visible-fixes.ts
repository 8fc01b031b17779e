import type { Fix } from '@boat-logging/core/track/types';
import { hasLocationPermission, type PhoneState } from './phone-state';

// Android snaps an approximate position to a grid of about 2 km.
const APPROXIMATE_GRID_DEG = 0.02;
const APPROXIMATE_ACCURACY_M = 2000;

const snapToGrid = (angleDeg: number) =>
  Math.round(angleDeg / APPROXIMATE_GRID_DEG) * APPROXIMATE_GRID_DEG;

function approximateFix({ t, lat, lon }: Fix): Fix {
  const position = { lat: snapToGrid(lat), lon: snapToGrid(lon) };
  return { t, ...position, sogKn: null, cogDeg: null, accuracyM: APPROXIMATE_ACCURACY_M };
}

/** What the operating system lets the app see of the boat's `fixes`. */
export function getVisibleFixes(fixes: Fix[], state: PhoneState): Fix[] {
  if (!state.hasGpsSignal || !state.isLocationEnabled || !hasLocationPermission(state)) return [];
  return state.isLocationPrecise ? fixes : fixes.map(approximateFix);
}
