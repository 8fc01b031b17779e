import {
  createCode,
  createFootnote,
  createParagraph,
  createSteps,
} from '../../../mail/mail-blocks';
import { renderMail, type MailContent } from '../../../mail/mail-layout';

interface InvitationMailOptions {
  /** Empty if the inviter has set no name. */
  inviterName: string;
  boatName: string;
  code: string;
  lifetimeDays: number;
}

export function renderInvitationMail(options: InvitationMailOptions): MailContent {
  const { inviterName, boatName, code, lifetimeDays } = options;
  const summary = `${inviterName || 'The owner'} has invited you to be a co-owner of ${boatName}.`;
  const blocks = [
    createParagraph(
      `${summary} Boat Logging is a phone app in which co-owners keep one logbook and split the boat’s costs.`,
    ),
    createSteps([
      'Get the Boat Logging app on your phone.',
      'Create an account, or sign in, with the address that this email came to.',
      'Tap Accept on the invitation. If the app asks for a code, type this one:',
    ]),
    createCode(code),
    createParagraph(
      `The code works for ${lifetimeDays} days. After that, confirm your address in Settings and accept without it.`,
    ),
  ];
  return renderMail(`You’re invited to share ${boatName} on Boat Logging`, {
    title: `Join ${boatName}`,
    preheader: summary,
    sections: [blocks],
    footer: [
      createFootnote(
        'If you don’t know this boat, you can ignore this email. Don’t pass the code on.',
      ),
    ],
  });
}
