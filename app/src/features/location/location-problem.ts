import type { LocationAccess } from '../../services/location';

export interface LocationProblem {
  title: string;
  message: string;
}

/** Why `access` cannot record a trip, or null if it can. */
export function getLocationProblem({
  permission,
  isEnabled,
  isPrecise,
}: LocationAccess): LocationProblem | null {
  if (!isEnabled) {
    return {
      title: 'Location is switched off',
      message: "Boat Logging needs your position. Switch location on in your phone's settings.",
    };
  }
  if (permission === 'denied' || permission === 'undetermined') {
    return {
      title: 'Location is not allowed',
      message:
        "Boat Logging needs your position. Allow it to use location in your phone's settings.",
    };
  }
  if (!isPrecise) {
    return {
      title: 'Precise location is off',
      message:
        "An approximate position can be a mile out, too rough for a log. Turn on precise location in your phone's settings.",
    };
  }
  return null;
}
