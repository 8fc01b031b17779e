export interface Mail {
  /** Exactly one address: SMTP reports a partial refusal of several as a success. */
  to: string;
  subject: string;
  text: string;
  html: string;
  /** `html` refers to each as `src="cid:…"`. */
  inlineImages?: { cid: string; png: Buffer }[];
  /** The same on every attempt, so that a mailbox can discard a duplicate. */
  messageId?: string;
  /** Accepts the one-click POST of RFC 8058. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendMail: (mail: Mail) => Promise<void>;
}

/** The mail server was reached, and refused this message or its recipient. */
export class MailRejectedError extends Error {
  override name = 'MailRejectedError';
}

/** The mail server permanently refused the address in `to`, so a retry cannot succeed. */
export class RecipientRefusedError extends MailRejectedError {
  override name = 'RecipientRefusedError';
}
