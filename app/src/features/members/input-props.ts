import { EMAIL_INPUT_PROPS } from '../accounts/input-props';

/** Autofill would offer the user's own address. */
export const INVITEE_INPUT_PROPS = { ...EMAIL_INPUT_PROPS, autoComplete: 'off' } as const;

export const INVITATION_HINT =
  "We'll email an invitation. Co-owners see all of this boat's trips, photos and costs.";
