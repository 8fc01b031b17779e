import { onTestFinished } from 'vitest';
import { startMailCatcher } from '../../dev/server/mail-catcher';
import { createSmtpMailer } from '../src/mail/smtp-mailer';

const FROM = 'log@example.com';

/** Its SMTP server replies to a message once `onMail` settles, and rejects it if that throws. */
export async function createInterceptedMailer(onMail) {
  const { url, close } = await startMailCatcher(onMail);
  onTestFinished(close);
  return createSmtpMailer({ url, from: FROM });
}

export async function createRejectingMailer(responseCode) {
  const rejectedMails = [];
  const mailer = await createInterceptedMailer((mail) => {
    rejectedMails.push(mail);
    throw Object.assign(new Error('Rejected'), { responseCode });
  });
  return { mailer, rejectedMails };
}

export async function createUnreachableMailer() {
  const { url, close } = await startMailCatcher();
  await close();
  return createSmtpMailer({ url, from: FROM });
}
