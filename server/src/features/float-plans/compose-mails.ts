import { normalizeEmail } from '@boat-logging/core/accounts/credentials';
import { getWatchUrl } from '@boat-logging/core/sharing/link-status';
import type { MailContent } from '../../mail/mail-layout';
import type { Mail } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import type { FloatPlanMailKind, QueuedMail } from '../mail-queue/queued-mail';
import { getLinkDetails, type LinkDetails } from '../sharing/queries';
import { getFloatPlan } from './float-plan';
import {
  renderAllClearMail,
  renderCancellationMail,
  renderDepartureMail,
  renderExtensionMail,
  renderOverdueMail,
} from './mail/plan-mails';
import { selectPendingAlerts } from './schedule';

type ComposeMail = (
  services: ServerServices,
  queuedMail: QueuedMail<FloatPlanMailKind>,
) => Promise<Mail | null>;

function addressToContact(link: LinkDetails, content: MailContent): Mail {
  return { ...content, to: normalizeEmail(getFloatPlan(link).contactEmail) };
}

/** Defers a mail that would overtake the alert it answers, by failing this attempt. */
async function assertNoAlertInFlight(
  { database, realClock }: ServerServices,
  link: LinkDetails,
): Promise<void> {
  const alert = await selectPendingAlerts(database, link)
    .where('leaseExpiresAt', '>', realClock.now())
    .executeTakeFirst();
  if (alert) throw new Error(`Overdue mail ${alert.id} is still being sent`);
}

export const composeDepartureMail: ComposeMail = async ({ database, settings }, { payload }) => {
  const link = await getLinkDetails(database, payload.linkId);
  if (link.endedAt !== null) return null;
  const watchUrl = getWatchUrl(settings.publicUrl, link.token);
  return addressToContact(link, renderDepartureMail(link, watchUrl));
};

export const composeOverdueMail: ComposeMail = async ({ database, settings }, { payload }) => {
  // Recorded before the send: an attempt that seems to fail may still have reached the contact.
  const { numUpdatedRows } = await database
    .updateTable('shareLinks')
    .set({ alertedDueAt: payload.dueAt })
    .where((eb) => eb.and({ id: payload.linkId, dueAt: payload.dueAt }))
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return null;
  const link = await getLinkDetails(database, payload.linkId);
  const watchUrl = getWatchUrl(settings.publicUrl, link.token);
  return addressToContact(
    link,
    await renderOverdueMail({ ...link, dueAt: payload.dueAt }, watchUrl),
  );
};

export const composeExtensionMail: ComposeMail = async (services, { payload }) => {
  const link = await getLinkDetails(services.database, payload.linkId);
  if (link.endedAt !== null) return null;
  await assertNoAlertInFlight(services, link);
  const watchUrl = getWatchUrl(services.settings.publicUrl, link.token);
  return addressToContact(link, renderExtensionMail(link, watchUrl));
};

export const composeAllClearMail: ComposeMail = async (services, { payload }) => {
  const link = await getLinkDetails(services.database, payload.linkId);
  if (link.endedAt === null) return null;
  await assertNoAlertInFlight(services, link);
  return addressToContact(link, renderAllClearMail(link, link.endedAt));
};

export async function composeCancellationMail(
  { database }: ServerServices,
  { payload: { linkId, recipient } }: QueuedMail<'floatPlanCancellation'>,
): Promise<Mail> {
  const link = await getLinkDetails(database, linkId);
  const content = renderCancellationMail(link, recipient);
  return recipient === 'contact'
    ? addressToContact(link, content)
    : { ...content, to: link.skipperEmail };
}
