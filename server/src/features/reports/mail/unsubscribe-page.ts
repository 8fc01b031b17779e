import { createForm } from '../../../http/form-page';
import { createParagraph } from '../../../mail/mail-blocks';
import { renderHtmlDocument } from '../../../mail/mail-layout';

export function renderConfirmationPage(): string {
  const text =
    'You will no longer get the nightly log or the monthly report. Your trips stay in your logbook.';
  return renderHtmlDocument({
    title: 'Stop these emails?',
    sections: [[createParagraph(text), createForm('Unsubscribe')]],
  });
}

export function renderUnsubscribedPage(): string {
  const text =
    'The nightly log and the monthly report have stopped. To get them again, turn on Nightly email in the app’s Settings.';
  return renderHtmlDocument({ title: 'You are unsubscribed', sections: [[createParagraph(text)]] });
}

export function renderInvalidLinkPage(): string {
  const text = 'To stop the emails, turn off Nightly email in the app’s Settings.';
  return renderHtmlDocument({
    title: 'This link doesn’t work',
    sections: [[createParagraph(text)]],
  });
}
