import { sql } from 'kysely';
import type { Database } from '../../database/connect';
import { RequestError } from '../../http/request-error';
import { createParagraph } from '../../mail/mail-blocks';
import { renderMail } from '../../mail/mail-layout';
import { RecipientRefusedError, type Mail } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import { getFloatPlan } from '../float-plans/float-plan';
import type { ShareLinkRow } from '../sharing/tables';

function getWording({ endedAt, boatSnapshot: { name } }: ShareLinkRow) {
  if (endedAt !== null) {
    return {
      title: `All clear: ${name} has checked in`,
      text: `The skipper of ${name} has checked in, and then deleted their Boat Logging account. The float plan’s link no longer works.`,
    };
  }
  return {
    title: `The float plan of ${name} has ended without a check-in`,
    text: `The skipper of ${name} has deleted their Boat Logging account. You will get no alert if they are overdue, and the link no longer works. This does not mean that they are ashore: contact them yourself.`,
  };
}

/** One mail for each plan that is open, or whose all-clear would be deleted from the queue. */
export async function composeFloatPlanNotices(database: Database, userId: string): Promise<Mail[]> {
  const pendingAllClearLinkIds = database
    .selectFrom('queuedMails')
    .select(sql<string>`(payload->>'linkId')::uuid`.as('linkId'))
    .where((eb) => eb.and({ userId, kind: 'floatPlanAllClear', status: 'pending' }));
  const links = await database
    .selectFrom('shareLinks')
    .selectAll()
    .where('userId', '=', userId)
    .where(sql`options->>'kind'`, '=', 'floatPlan')
    .where((eb) => eb('endedAt', 'is', null).or('id', 'in', pendingAllClearLinkIds))
    .execute();
  return links.map((link) => {
    const { title, text } = getWording(link);
    const content = renderMail(title, { title, sections: [[createParagraph(text)]] });
    return { to: getFloatPlan(link).contactEmail, ...content };
  });
}

/** Bypasses the mail queue, whose rows belong to a user. Throws a 503 if a retry could succeed. */
export async function sendFloatPlanNotice({ mailer, logger }: ServerServices, mail: Mail) {
  try {
    await mailer.sendMail(mail);
  } catch (err) {
    if (err instanceof RecipientRefusedError) return;
    logger.error({ err }, 'Sending a float plan notice failed');
    const message = "Can't tell your shore contact right now, so nothing was deleted. Try again";
    throw new RequestError({ statusCode: 503, code: 'mail_unavailable', message });
  }
}
