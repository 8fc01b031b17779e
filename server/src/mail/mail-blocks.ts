import { html, type SafeHtml } from '@remix-run/html-template';
import { COLORS, getTextStyle, HAIRLINE, MAIL_WIDTH } from './mail-theme';

/** A full-width part of a mail, in both of its formats. */
export interface MailBlock {
  /** Rows of a table with one column. */
  html: SafeHtml;
  text: string;
  inlineImage?: { cid: string; png: Buffer };
}

/** Outlook ignores `white-space: pre-line`. */
export function renderLines(text: string): SafeHtml[] {
  return text.split(/\r\n?|\n/).map((line, index) => html`${index > 0 ? html`<br />` : ''}${line}`);
}

function renderTextRow(content: string | SafeHtml | SafeHtml[], className: string, style: string) {
  return html`<tr>
    <td class="${className}" style="${style}">${content}</td>
  </tr>`;
}

export function createHeading(title: string, caption?: string): MailBlock {
  const titleStyle = `margin:0;${getTextStyle(21, 'text', 600)}`;
  const content = html`<h2 class="text" style="${titleStyle}">${title}</h2>
    ${caption}`;
  return {
    html: renderTextRow(
      content,
      'muted',
      `padding:16px;border-bottom:${HAIRLINE};${getTextStyle(15, 'muted')}`,
    ),
    text: [title, '-'.repeat(Math.min(title.length, 32)), caption].filter(Boolean).join('\n'),
  };
}

export function createParagraph(text: string): MailBlock {
  const style = `padding:16px;${getTextStyle(17, 'text')}`;
  return { html: renderTextRow(renderLines(text), 'text', style), text };
}

export function createSteps(steps: string[]): MailBlock {
  const list = html`<ol style="margin:0;padding-left:24px">
    ${steps.map((step) => html`<li style="padding-bottom:8px">${step}</li>`)}
  </ol>`;
  return {
    html: renderTextRow(list, 'text', `padding:0 16px 8px;${getTextStyle(17, 'text')}`),
    text: steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
  };
}

/** The mail's main action. */
export function createLink(label: string, url: string): MailBlock {
  const style = `display:block;padding:12px;border-radius:6px;text-align:center;text-decoration:none;background:${COLORS.accent};${getTextStyle(17, 'surface', 600)}`;
  const link = html`<a class="accent" href="${url}" style="${style}">${label}</a>`;
  return { html: renderTextRow(link, 'text', 'padding:16px'), text: `${label}: ${url}` };
}

/** A code that the recipient types into the app. */
export function createCode(code: string): MailBlock {
  const borders = `border-top:${HAIRLINE};border-bottom:${HAIRLINE}`;
  const style = `padding:16px;${borders};letter-spacing:6px;${getTextStyle(40, 'text', 600)}`;
  return { html: renderTextRow(code, 'text', style), text: code };
}

/** Absent from the text part, so it must not be the only source of a fact. */
export function createImage(inlineImage: { cid: string; png: Buffer }, altText: string): MailBlock {
  const style = `display:block;width:100%;height:auto;${getTextStyle(15, 'muted')}`;
  return {
    html: html`<tr>
      <td style="background:${COLORS.water};border-bottom:${HAIRLINE}">
        <img src="cid:${inlineImage.cid}" alt="${altText}" width="${MAIL_WIDTH}" style="${style}" />
      </td>
    </tr>`,
    text: '',
    inlineImage,
  };
}

const FOOTNOTE_STYLE = `padding:8px 16px;${getTextStyle(14, 'muted')}`;

export function createFootnote(text: string): MailBlock {
  return { html: renderTextRow(text, 'muted', FOOTNOTE_STYLE), text };
}

export function createFootnoteLink(label: string, url: string): MailBlock {
  const link = html`<a class="link" href="${url}" style="color:${COLORS.accent}">${label}</a>`;
  return { html: renderTextRow(link, 'muted', FOOTNOTE_STYLE), text: `${label}: ${url}` };
}
