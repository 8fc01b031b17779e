import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import type { RateLimit } from '../rate-limits/rate-limits';
import type { CodeTarget } from './one-time-codes';

/** Per address. It bounds the time spent on password hashes, and admits a rally of 2,000 boats. */
export const SIGN_INS_PER_MINUTE = 3000;

export function getSignUpLimits(ipAddress: string): RateLimit[] {
  // A rally of 2,000 boats can sign up from one network.
  return [{ key: ['signUpByIpAddress', ipAddress], maxAttempts: 5000, windowMs: HOUR_MS }];
}

/** No key is the IP address alone, so one person's failures cannot lock out a marina's network. */
export function getPasswordLimits(email: string, ipAddress: string): RateLimit[] {
  return [
    { key: ['passwordByClient', email, ipAddress], maxAttempts: 10, windowMs: 15 * MINUTE_MS },
    { key: ['passwordByEmail', email], maxAttempts: 100, windowMs: HOUR_MS },
  ];
}

/** Spans codes, so requesting a new code grants no further guesses. */
export function getCodeGuessLimits({ email, purpose }: CodeTarget): RateLimit[] {
  return [{ key: ['codeGuess', purpose, email], maxAttempts: 15, windowMs: DAY_MS }];
}

export function getCodeMailLimits({ email, purpose }: CodeTarget, ipAddress: string): RateLimit[] {
  return [
    { key: ['codeMailBurst', purpose, email], maxAttempts: 5, windowMs: 15 * MINUTE_MS },
    { key: ['codeMailDaily', purpose, email], maxAttempts: 20, windowMs: DAY_MS },
    // Far above a marina's needs. It stops one client from mailing a list of addresses.
    { key: ['codeMailByIpAddress', ipAddress], maxAttempts: 300, windowMs: HOUR_MS },
  ];
}

export function getConfirmationLimits(userId: string): RateLimit[] {
  return [{ key: ['confirmationByUser', userId], maxAttempts: 20, windowMs: DAY_MS }];
}
