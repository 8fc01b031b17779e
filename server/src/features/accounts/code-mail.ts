import { createCode, createParagraph } from '../../mail/mail-blocks';
import { renderMail } from '../../mail/mail-layout';
import type { Mail } from '../../mail/mailer';
import type { AccountCodeTarget } from './one-time-codes';

const WORDING = {
  signIn: { codeName: 'sign-in code', action: 'sign in' },
  confirmEmail: { codeName: 'confirmation code', action: 'confirm your email address' },
  deleteAccount: { codeName: 'account deletion code', action: 'delete your account for good' },
};

/** Contains no user input, so it cannot carry a message to a third party. */
export function buildCodeMail(
  { email, purpose }: AccountCodeTarget,
  code: string,
  lifetimeMinutes: number,
): Mail {
  const { codeName, action } = WORDING[purpose];
  const validity = `It works once, within ${lifetimeMinutes} minutes.`;
  const blocks = [
    createParagraph(`Type this code in Boat Logging to ${action}:`),
    createCode(code),
    createParagraph(`${validity} If you didn't ask for it, you can ignore this email.`),
  ];
  const content = renderMail(`${code} is your Boat Logging ${codeName}`, {
    title: `Your ${codeName}`,
    preheader: validity,
    sections: [blocks],
  });
  return { to: email, ...content };
}
