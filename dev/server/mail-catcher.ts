import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

const HOST = '127.0.0.1';

/** Plain JSON, so that the dev server can return it as it is. */
export interface CaughtMail {
  messageId: string;
  from: string;
  /** The envelope recipients, comma-separated. */
  to: string;
  subject: string;
  text: string;
  /** Inline images are embedded as data URLs. Empty if the message has no HTML part. */
  html: string;
  /** The raw value of each header, by its lower-case name. */
  headers: Record<string, string>;
}

interface MailCatcher {
  /** An `smtp://` URL for `createSmtpMailer`. */
  url: string;
  /** Oldest first. A message is added before its sender is told that it was accepted. */
  messages: CaughtMail[];
  close: () => Promise<void>;
}

async function parseMail(
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<CaughtMail> {
  const mail = await simpleParser(stream);
  return {
    messageId: mail.messageId ?? '',
    from: mail.from?.text ?? '',
    to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    headers: Object.fromEntries(
      mail.headerLines.map(({ key, line }) => [key, line.slice(`${key}:`.length).trim()]),
    ),
  };
}

/**
 * Starts an SMTP server on a free loopback port that keeps messages in memory. Like a real one, it
 * refuses recipients in the reserved `.invalid` domain with a 550. Its reply to a message waits for
 * `onMail`, and is a rejection if that throws.
 */
export async function startMailCatcher(
  onMail?: (mail: CaughtMail) => unknown,
): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error('No such domain') : null);
    },
    onData(stream, session, callback) {
      parseMail(stream, session)
        .then(async (mail) => {
          await onMail?.(mail);
          messages.push(mail);
        })
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const listener = smtpServer.listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://${HOST}:${port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
