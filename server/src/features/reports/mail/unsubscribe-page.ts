import { html } from '@remix-run/html-template';
import { BUTTON_STYLE } from '../../../http/form-page';
import { createParagraph, type MailBlock } from '../../../mail/mail-blocks';
import { renderHtmlDocument } from '../../../mail/mail-layout';

/** Mail scanners follow links, so only a POST unsubscribes. Without `action` it keeps the URL. */
const UNSUBSCRIBE_FORM: MailBlock = {
  html: html`<tr>
    <td style="padding:0 16px 16px">
      <form method="post"><button class="accent" style="${BUTTON_STYLE}">Unsubscribe</button></form>
    </td>
  </tr>`,
  text: '',
};

const CONFIRMATION_PAGE = {
  title: 'Stop these emails?',
  sections: [
    [
      createParagraph(
        'You will no longer get the nightly log or the monthly report. Your trips stay in your logbook.',
      ),
      UNSUBSCRIBE_FORM,
    ],
  ],
};

const DONE_PAGE = {
  title: 'You are unsubscribed',
  sections: [
    [
      createParagraph(
        'The nightly log and the monthly report have stopped. To get them again, turn on Nightly email in the app’s Settings.',
      ),
    ],
  ],
};

export function renderUnsubscribePage({ isDone }: { isDone: boolean }): string {
  return renderHtmlDocument(isDone ? DONE_PAGE : CONFIRMATION_PAGE);
}
