import { retry } from 'es-toolkit';
import type { CaughtMail } from '../server/mail-catcher';

const POLLING_OPTIONS = { delay: 100, retries: 300 };

/** The one-time code in the latest mail to `email`. `mails` is a mail catcher's growing list. */
export function waitForMailedCode(mails: readonly CaughtMail[], email: string): Promise<string> {
  return retry(() => {
    const code = mails.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0];
    if (code === undefined) throw new Error(`No one-time code was mailed to ${email}`);
    return Promise.resolve(code);
  }, POLLING_OPTIONS);
}
