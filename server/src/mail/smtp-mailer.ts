import { createTransport } from 'nodemailer';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { RecipientRefusedError, type Mailer } from './mailer';

// Nodemailer's defaults are minutes long, and a request for a code waits for the send.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

interface SmtpOptions {
  /** `smtp://` or `smtps://`, with credentials if the server needs them. */
  url: string;
  from: string;
}

function isRecipientRefusal(error: unknown): error is Error {
  return (
    error instanceof Error &&
    'command' in error &&
    error.command === 'RCPT TO' &&
    'responseCode' in error &&
    Number(error.responseCode) >= 500
  );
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
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        throw isRecipientRefusal(error) ? new RecipientRefusedError(error.message) : error;
      }
    },
  };
}
