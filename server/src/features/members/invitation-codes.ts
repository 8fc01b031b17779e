import type { Invitation } from '@boat-logging/core/members/member';
import { DAY_MS } from '@boat-logging/core/time/durations';
import type { ServerServices } from '../../services';
import {
  generateCode,
  redeemCode,
  sendCodeMail,
  storeCode,
  type CodeTarget,
} from '../accounts/one-time-codes';
import { getUserRow } from '../accounts/users';
import { getBoatName } from '../boats/queries';
import { limitFailures } from '../rate-limits/rate-limits';
import { getInvitationGuessLimits } from './invitation-limits';
import { renderInvitationMail } from './mail/invitation-mail';

export type InvitationKey = Pick<Invitation, 'boatId' | 'email'>;

const CODE_LIFETIME_DAYS = 30;

function getCodeTarget({ boatId, email }: InvitationKey): CodeTarget {
  return { email, purpose: `invitation:${boatId}` };
}

/** Mails a new code. The previous one stays valid if the mail fails. */
export async function issueInvitationCode(
  services: ServerServices,
  inviterId: string,
  key: InvitationKey,
): Promise<void> {
  const { displayName: inviterName } = await getUserRow(services.database, inviterId);
  const boatName = await getBoatName(services.database, key.boatId);
  const code = generateCode();
  const content = renderInvitationMail({
    inviterName,
    boatName,
    code,
    lifetimeDays: CODE_LIFETIME_DAYS,
  });
  await sendCodeMail(services, { ...content, to: key.email });
  await storeCode(services, getCodeTarget(key), code, CODE_LIFETIME_DAYS * DAY_MS);
}

export function redeemInvitationCode(
  services: ServerServices,
  key: InvitationKey,
  code: string,
): Promise<void> {
  return limitFailures(services, getInvitationGuessLimits(key.email), () =>
    redeemCode(services, getCodeTarget(key), code),
  );
}
