import { createHash, createHmac, randomBytes } from 'node:crypto';
import { memoize } from 'es-toolkit/function';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import type { ServerServices } from '../../services';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const JWT_ALGORITHM = 'HS256';
const MAX_VERIFIED_TOKEN_COUNT = 20_000;

interface AccessTokenClaims {
  /** The user's id. */
  sub: string;
  /** The session's id. */
  sid: string;
}

interface VerifiedClaims extends AccessTokenClaims {
  /** The expiry, in epoch seconds. */
  exp: number;
}

export function signAccessToken(
  { settings, realClock }: ServerServices,
  claims: AccessTokenClaims,
): Promise<string> {
  const now = realClock.now();
  return new SignJWT({ ...claims })
    .setProtectedHeader({ alg: JWT_ALGORITHM })
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(now + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(settings.authSecret));
}

/** One cache per secret. It saves the signature check only: the caller still reads the session. */
const getVerifiedTokens = memoize<(secret: string) => LRUCache<string, VerifiedClaims>>(
  () => new LRUCache({ max: MAX_VERIFIED_TOKEN_COUNT }),
);

/** Returns null if `accessToken` is malformed, forged or expired. */
export async function verifyAccessToken(
  { settings: { authSecret }, realClock }: ServerServices,
  accessToken: string,
): Promise<AccessTokenClaims | null> {
  const now = realClock.now();
  const verifiedTokens = getVerifiedTokens(authSecret);
  const cachedClaims = verifiedTokens.get(accessToken);
  if (cachedClaims && now < cachedClaims.exp * SECOND_MS) return cachedClaims;

  const key = Buffer.from(authSecret);
  const options = { algorithms: [JWT_ALGORITHM], currentDate: new Date(now) };
  try {
    const { payload } = await jwtVerify<VerifiedClaims>(accessToken, key, options);
    verifiedTokens.set(accessToken, payload);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

export function createRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Derived instead of random, so that a repeated refresh request returns the same token. */
export function deriveNextRefreshToken({ settings }: ServerServices, refreshToken: string): string {
  // The prefix cannot start a JWT, so the result is never a valid access token signature.
  return createHmac('sha256', settings.authSecret)
    .update(`refreshToken:${refreshToken}`)
    .digest('base64url');
}

export function hashRefreshToken(refreshToken: string): Buffer {
  return createHash('sha256').update(refreshToken).digest();
}
