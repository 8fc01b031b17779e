import { MAX_MEMBER_COUNT } from '@boat-logging/core/costs/cost';
import { DAY_MS, HOUR_MS } from '@boat-logging/core/time/durations';
import type { RateLimit } from '../rate-limits/rate-limits';

export function getInvitationMailLimits(
  inviterId: string,
  email: string,
  ipAddress: string,
): RateLimit[] {
  return [
    { key: ['invitationByUser', inviterId], maxAttempts: MAX_MEMBER_COUNT, windowMs: DAY_MS },
    // Below the limit per address, so that one inviter cannot block the others.
    { key: ['invitationByUserAndEmail', inviterId, email], maxAttempts: 5, windowMs: DAY_MS },
    { key: ['invitationByEmail', email], maxAttempts: 20, windowMs: DAY_MS },
    { key: ['invitationByIpAddress', ipAddress], maxAttempts: 300, windowMs: HOUR_MS },
  ];
}

/** Spans boats, so inviting an address to more of them grants no further guesses. */
export function getInvitationGuessLimits(email: string): RateLimit[] {
  return [{ key: ['invitationGuess', email], maxAttempts: 15, windowMs: DAY_MS }];
}
