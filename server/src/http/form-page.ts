import { html, type SafeHtml } from '@remix-run/html-template';
import type { MailBlock } from '../mail/mail-blocks';
import { COLORS, getTextStyle } from '../mail/mail-theme';

/** For a page that has a form and no script. */
export const FORM_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
};

const STRONG_STYLE = getTextStyle(17, 'text', 600);
const CONTROL_STYLE = 'box-sizing:border-box;width:100%;min-height:48px;border-radius:6px';
const BUTTON_STYLE = `${CONTROL_STYLE};border:0;cursor:pointer;background:${COLORS.accent};${getTextStyle(17, 'surface', 600)}`;
const INPUT_STYLE = `${CONTROL_STYLE};margin-top:4px;padding:0 12px;border:1px solid #71879A;background:${COLORS.surface};${getTextStyle(17, 'text')}`;
const ERROR_STYLE = `margin:8px 0 0;padding-left:8px;border-left:4px solid #FF7033;${STRONG_STYLE}`;

/** A required input. `attributes` are its name, type and value. */
export function renderField(label: string, attributes: SafeHtml, errorMessage?: string): SafeHtml {
  const error =
    errorMessage && html`<p role="alert" class="text" style="${ERROR_STYLE}">${errorMessage}</p>`;
  return html`<div style="margin-bottom:16px">
    <label class="text" style="${STRONG_STYLE}">
      ${label}
      <input ${attributes} required class="surface text" style="${INPUT_STYLE}" />
    </label>
    ${error}
  </div>`;
}

/** A form that posts to its page's own URL. */
export function createForm(submitLabel: string, fields: SafeHtml[] = []): MailBlock {
  const row = html`<tr>
    <td style="padding:0 16px 16px">
      <form method="post">
        ${fields}
        <button class="accent" style="${BUTTON_STYLE}">${submitLabel}</button>
      </form>
    </td>
  </tr>`;
  return { html: row, text: '' };
}
