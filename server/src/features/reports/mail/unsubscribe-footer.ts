import { createFootnote, createFootnoteLink, type MailBlock } from '../../../mail/mail-blocks';

export function createUnsubscribeFooter(unsubscribeUrl: string): MailBlock[] {
  return [
    createFootnote('You get this because Nightly email is on in your Boat Logging settings.'),
    createFootnoteLink('Unsubscribe', unsubscribeUrl),
  ];
}
