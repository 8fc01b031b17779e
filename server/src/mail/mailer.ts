export interface Mail {
  /** Exactly one address: SMTP reports a partial refusal of several as a success. */
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendMail: (mail: Mail) => Promise<void>;
}

/** The mail server permanently refused the address in `to`, so a retry cannot succeed. */
export class RecipientRefusedError extends Error {
  override name = 'RecipientRefusedError';
}
