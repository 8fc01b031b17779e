import { html, type SafeHtml } from '@remix-run/html-template';
import {
  DELETION_EFFECTS,
  FLOAT_PLAN_EFFECT,
} from '@boat-logging/core/account-deletion/deletion-effects';
import { BUTTON_STYLE } from '../../http/form-page';
import { createParagraph, type MailBlock } from '../../mail/mail-blocks';
import { renderHtmlDocument } from '../../mail/mail-layout';
import { COLORS, getTextStyle } from '../../mail/mail-theme';

const TITLE = 'Delete your account';
const STRONG_STYLE = getTextStyle(17, 'text', 600);
const INPUT_STYLE = `box-sizing:border-box;width:100%;min-height:48px;margin-top:4px;padding:0 12px;border:1px solid ${COLORS.muted};border-radius:6px;background:${COLORS.surface};${getTextStyle(17, 'text')}`;

function createForm(fields: SafeHtml, submitLabel: string, errorMessage: string): MailBlock {
  const row = html`<tr>
    <td style="padding:0 16px 16px">
      <form method="post">
        ${fields}
        <p role="alert" class="text" style="margin:8px 0 16px;${STRONG_STYLE}">${errorMessage}</p>
        <button class="accent" style="${BUTTON_STYLE}">${submitLabel}</button>
      </form>
    </td>
  </tr>`;
  return { html: row, text: '' };
}

export function renderEmailPage(email: string, errorMessage = ''): string {
  const fields = html`<label class="text" style="${STRONG_STYLE}">
    Email
    <input
      name="email"
      type="email"
      autocomplete="email"
      required
      value="${email}"
      class="surface text"
      style="${INPUT_STYLE}"
    />
  </label>`;
  return renderHtmlDocument({
    title: TITLE,
    sections: [
      ...DELETION_EFFECTS.map(({ title, text }) => [createParagraph(`${title}:\n${text}`)]),
      [createParagraph(FLOAT_PLAN_EFFECT)],
      [
        createParagraph('To keep a copy, first use Export my data in the app’s Settings.'),
        createForm(fields, 'Email me a code', errorMessage),
      ],
    ],
  });
}

export function renderCodePage(email: string, errorMessage = ''): string {
  const fields = html`<input name="email" type="hidden" value="${email}" />
    <label class="text" style="${STRONG_STYLE}">
      Code
      <input
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        class="surface text"
        style="${INPUT_STYLE}"
      />
    </label>`;
  const instruction = `Type the code that we sent to ${email}, or go back for a new one. Deleting your account can’t be undone.`;
  return renderHtmlDocument({
    title: TITLE,
    sections: [
      [createParagraph(instruction), createForm(fields, 'Delete my account', errorMessage)],
    ],
  });
}

export function renderDeletedPage(): string {
  const text = 'To remove the copy of your logbook from a phone, uninstall the app there.';
  return renderHtmlDocument({
    title: 'Your account is deleted',
    sections: [[createParagraph(text)]],
  });
}
