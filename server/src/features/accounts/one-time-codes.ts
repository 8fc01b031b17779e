import { createHmac, randomInt } from 'node:crypto';
import { normalizeCode } from '@boat-logging/core/accounts/credentials';
import { ONE_TIME_CODE_LENGTH } from '@boat-logging/core/accounts/user';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { createFieldError, RequestError } from '../../http/request-error';
import { RecipientRefusedError, type Mail } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import { countAttempt, limitFailures } from '../rate-limits/rate-limits';
import { getCodeGuessLimits, getCodeMailLimits } from './account-limits';
import { buildCodeMail } from './code-mail';
import type { OneTimeCodeRow } from './tables';

/** A code proves control of the address it was mailed to, so it is keyed by address, not user. */
export type CodeTarget = Pick<OneTimeCodeRow, 'email' | 'purpose'>;
export type AccountCodeTarget = CodeTarget & {
  purpose: 'signIn' | 'confirmEmail' | 'deleteAccount';
};

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPTS_PER_CODE = 5;

export function createInvalidCodeError(): RequestError {
  const message = 'That code is wrong or has expired';
  return createFieldError('code', message, { statusCode: 400, code: 'invalid_code' });
}

/** Keyed, because an unkeyed hash of six digits is reversed by trying them all. */
function hashCode({ settings }: ServerServices, target: CodeTarget, code: string): Buffer {
  return createHmac('sha256', settings.authSecret)
    .update(`${target.purpose}:${target.email}:${code}`)
    .digest();
}

/** Bypasses the mail queue, which would store the code in plain text. */
export async function sendCodeMail({ mailer, logger }: ServerServices, mail: Mail): Promise<void> {
  try {
    await mailer.sendMail(mail);
  } catch (err) {
    if (err instanceof RecipientRefusedError) {
      throw createFieldError('email', "Email can't be delivered to this address");
    }
    logger.error({ err }, 'Sending a one-time code failed');
    const message = "Can't send the email right now, try again";
    throw new RequestError({ statusCode: 503, code: 'mail_unavailable', message });
  }
}

export function generateCode(): string {
  return String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
}

/** Replaces any earlier code for `target`. */
export async function storeCode(
  services: ServerServices,
  target: CodeTarget,
  code: string,
  lifetimeMs: number,
): Promise<void> {
  const values = {
    codeHash: hashCode(services, target, code),
    attemptCount: 0,
    expiresAt: services.realClock.now() + lifetimeMs,
  };
  await services.database
    .insertInto('oneTimeCodes')
    .values({ ...target, ...values })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(values))
    .execute();
}

/** Stores a new code and mails it. */
export async function issueCode(
  services: ServerServices,
  target: AccountCodeTarget,
  ipAddress: string,
): Promise<void> {
  await countAttempt(services, getCodeMailLimits(target, ipAddress));
  const code = generateCode();
  await storeCode(services, target, code, CODE_LIFETIME_MINUTES * MINUTE_MS);
  await sendCodeMail(services, buildCodeMail(target, code, CODE_LIFETIME_MINUTES));
}

/** Consumes the code or throws. Each statement is atomic, so the limits hold under concurrency. */
export async function redeemCode(
  services: ServerServices,
  target: CodeTarget,
  code: string,
): Promise<void> {
  await limitFailures(services, getCodeGuessLimits(target), async () => {
    const { numUpdatedRows } = await services.database
      .updateTable('oneTimeCodes')
      .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
      .where((eb) => eb.and(target))
      .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
      .where('expiresAt', '>', services.realClock.now())
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw createInvalidCodeError();

    const { numDeletedRows } = await services.database
      .deleteFrom('oneTimeCodes')
      .where((eb) => eb.and(target))
      .where('codeHash', '=', hashCode(services, target, normalizeCode(code)))
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw createInvalidCodeError();
  });
}
