import { randomInt } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@boat-logging/core/groups/invite-code';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import type { DatabaseTransaction } from '../../database/connect';
import { createFieldError } from '../../http/request-error';
import type { RateLimit } from '../rate-limits/rate-limits';

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

export async function replaceInviteCode(transaction: DatabaseTransaction, groupId: string) {
  await transaction
    .updateTable('groups')
    .set({ inviteCode: generateInviteCode() })
    .where('id', '=', groupId)
    .execute();
}

export function lockGroupByCode(transaction: DatabaseTransaction, code: string) {
  return transaction
    .selectFrom('groups')
    .select('id')
    .where('inviteCode', '=', normalizeInviteCode(code))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() =>
      createFieldError('code', 'No group has this code. Check it, or ask for a new one'),
    );
}

export function getInviteCodeGuessLimits(userId: string, ipAddress: string): RateLimit[] {
  return [
    { key: ['groupCodeByUser', userId], maxAttempts: 10, windowMs: HOUR_MS },
    // A whole flotilla can share one marina's address.
    { key: ['groupCodeByIpAddress', ipAddress], maxAttempts: 200, windowMs: HOUR_MS },
  ];
}
