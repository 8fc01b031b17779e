import { createHash, createHmac, randomBytes, subtle } from 'node:crypto';
import { memoize } from 'es-toolkit/function';
import { errors, jwtVerify, SignJWT } from 'jose';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import type { ServerServices } from '../../services';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const JWT_ALGORITHM = 'HS256';

interface AccessTokenClaims {
  /** The user's id. */
  sub: string;
  /** The session's id. */
  sid: string;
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

/** Given raw bytes, jose would import the key again for every request. */
const importVerificationKey = memoize((secret: string) =>
  subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'verify',
  ]),
);

/** Returns null if `accessToken` is malformed, forged or expired. */
export async function verifyAccessToken(
  { settings, realClock }: ServerServices,
  accessToken: string,
): Promise<AccessTokenClaims | null> {
  const key = await importVerificationKey(settings.authSecret);
  const options = { algorithms: [JWT_ALGORITHM], currentDate: new Date(realClock.now()) };
  try {
    return (await jwtVerify<AccessTokenClaims>(accessToken, key, options)).payload;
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
