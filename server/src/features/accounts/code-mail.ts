import type { Mail } from '../../mail/mailer';
import type { CodeTarget } from './one-time-codes';

const WORDING = {
  signIn: { codeName: 'sign-in code', action: 'sign in' },
  confirmEmail: { codeName: 'confirmation code', action: 'confirm your email address' },
};

/** Contains no user input, so it needs no escaping and cannot carry a message to a third party. */
export function buildCodeMail(
  { email, purpose }: CodeTarget,
  code: string,
  lifetimeMinutes: number,
): Mail {
  const { codeName, action } = WORDING[purpose];
  const instruction = `Type this code in Boat Logging to ${action}:`;
  const footer =
    `It works once, within ${lifetimeMinutes} minutes. ` +
    "If you didn't ask for it, you can ignore this email.";
  return {
    to: email,
    subject: `${code} is your Boat Logging ${codeName}`,
    text: [instruction, code, footer].join('\n\n'),
    html: `<div style="font: 16px/1.5 system-ui, sans-serif">
  <p>${instruction}</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">${code}</p>
  <p>${footer}</p>
</div>`,
  };
}
