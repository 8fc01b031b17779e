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
      message: "A trip is logged from your position. Switch location on in your phone's settings.",
    };
  }
  if (permission === 'denied' || permission === 'undetermined') {
    return {
      title: 'Location is not allowed',
      message:
        "A trip is logged from your position. Allow Boat Logging to use location in your phone's settings.",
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
