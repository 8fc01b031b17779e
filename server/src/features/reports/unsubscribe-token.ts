import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ServerServices } from '../../services';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

/** Never expires, because the link in an old email must still work. */
function createToken({ settings }: ServerServices, userId: string): string {
  const hmac = createHmac('sha256', settings.authSecret).update(`unsubscribe:${userId}`);
  return `${userId}.${hmac.digest('base64url')}`;
}

export function getUnsubscribeUrl(services: ServerServices, userId: string): string {
  return `${services.settings.publicUrl}${UNSUBSCRIBE_PATH}/${createToken(services, userId)}`;
}

/** Returns the user's id, or null if `token` is malformed or forged. */
export function verifyUnsubscribeToken(services: ServerServices, token: string): string | null {
  const [userId = ''] = token.split('.');
  const actual = Buffer.from(token);
  const expected = Buffer.from(createToken(services, userId));
  return actual.length === expected.length && timingSafeEqual(actual, expected) ? userId : null;
}
