import { createTransport } from 'nodemailer';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { MailRejectedError, RecipientRefusedError, type Mailer } from './mailer';

// Nodemailer's defaults are minutes long, and a request for a code waits for the send.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;
/** A server that is shutting down or overloaded gives this reply to any command. */
const SERVICE_UNAVAILABLE_CODE = 421;

interface SmtpOptions {
  /** `smtp://` or `smtps://`, with credentials if the server needs them. */
  url: string;
  from: string;
}

/** Returns null for a failure that is not about the message: connection, login or sender. */
function toRejection(error: unknown): MailRejectedError | null {
  if (!(error instanceof Error && 'command' in error && 'responseCode' in error)) return null;
  const { command, responseCode, message } = error;
  if (responseCode === SERVICE_UNAVAILABLE_CODE) return null;
  if (command === 'RCPT TO' && Number(responseCode) >= 500) {
    return new RecipientRefusedError(message);
  }
  return command === 'RCPT TO' || command === 'DATA' ? new MailRejectedError(message) : null;
}

function getUnsubscribeHeaders(url: string) {
  return {
    // `prepared` keeps the URL on the header's first line, where some providers require it.
    'List-Unsubscribe': { prepared: true, value: `<${url}>` },
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

export function createSmtpMailer({ url, from }: SmtpOptions): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ inlineImages = [], unsubscribeUrl, ...mail }) {
      try {
        await transport.sendMail({
          ...mail,
          from,
          headers: unsubscribeUrl ? getUnsubscribeHeaders(unsubscribeUrl) : {},
          attachments: inlineImages.map(({ cid, png }, index) => ({
            cid,
            content: png,
            filename: `image-${index + 1}.png`,
          })),
        });
      } catch (error) {
        throw toRejection(error) ?? error;
      }
    },
  };
}
