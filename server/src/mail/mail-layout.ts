import { html, type SafeHtml } from '@remix-run/html-template';
import type { MailBlock } from './mail-blocks';
import { COLORS, DARK_MODE_CSS, getTextStyle, LABEL_STYLE, MAIL_WIDTH } from './mail-theme';
import type { Mail } from './mailer';
import { renderTable } from './table-blocks';

const PRODUCT_NAME = 'Boat Logging';
/** Invisible characters that keep the body's first words out of the inbox preview. */
const PREHEADER_PADDING = '\u200C\u00A0'.repeat(80);
// Outlook for Windows ignores max-width.
const OUTLOOK_TABLE_START = html.raw`<!--[if mso]><table role="presentation" align="center" width="${MAIL_WIDTH}"><tr><td><![endif]-->`;
const OUTLOOK_TABLE_END = html.raw`<!--[if mso]></td></tr></table><![endif]-->`;
// It also falls back to Times New Roman when the first font of a list is not installed.
const OUTLOOK_FONT = html.raw`<!--[if mso]><style>* { font-family: Arial, sans-serif !important }</style><![endif]-->`;

export type MailContent = Pick<Mail, 'subject' | 'text' | 'html' | 'inlineImages'>;

interface MailDocument {
  title: string;
  subtitle?: string;
  /** The preview that an inbox displays after the subject. */
  preheader?: string;
  sections: MailBlock[][];
  footer?: MailBlock[];
}

/** Keeps newlines. Bidirectional overrides would reverse the text that follows a user's. */
function replaceControlCharacters(text: string): string {
  return text.replace(/(?!\n)[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu, ' ');
}

function renderHeader({ title, subtitle }: MailDocument): SafeHtml {
  return html`<tr>
    <td class="panel" bgcolor="${COLORS.panel}" style="padding:24px 16px 16px">
      <div style="${getTextStyle(13, 'onPanelMuted', 600)};${LABEL_STYLE}">${PRODUCT_NAME}</div>
      <h1 style="margin:0;${getTextStyle(28, 'onPanel', 600)}">${title}</h1>
      <div style="${getTextStyle(17, 'onPanelMuted')}">${subtitle}</div>
    </td>
  </tr>`;
}

function renderSection(blocks: MailBlock[]): SafeHtml {
  const table = renderTable(blocks.map((block) => block.html));
  return html`<tr>
      <td class="surface" bgcolor="${COLORS.surface}">${table}</td>
    </tr>
    <tr>
      <td height="16"></td>
    </tr>`;
}

export function renderHtmlDocument(document: MailDocument): string {
  const { title, preheader, sections, footer = [] } = document;
  const rows = [
    renderHeader(document),
    ...sections.map(renderSection),
    ...footer.map((block) => block.html),
  ];
  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no, date=no, address=no" />
        <title>${title} · ${PRODUCT_NAME}</title>
        <style>
          ${DARK_MODE_CSS}
        </style>
        ${OUTLOOK_FONT}
      </head>
      <body class="page" style="margin:0;background:${COLORS.page}">
        <div style="display:none;mso-hide:all">${preheader}${PREHEADER_PADDING}</div>
        <div style="max-width:${MAIL_WIDTH}px;margin:0 auto;padding-bottom:24px">
          ${OUTLOOK_TABLE_START}${renderTable(rows)}${OUTLOOK_TABLE_END}
        </div>
      </body>
    </html>`;
  // Indentation counts towards the 102 kB at which Gmail clips a mail.
  return replaceControlCharacters(String(markup)).replace(/^ +/gm, '');
}

function renderTextDocument({ title, subtitle = '', sections, footer = [] }: MailDocument): string {
  const joinBlocks = (blocks: MailBlock[]) =>
    blocks
      .map(({ text }) => text)
      .filter(Boolean)
      .join('\n\n');
  const header = `${PRODUCT_NAME}: ${title}\n${subtitle}`.trimEnd();
  const parts = [header, ...sections.map(joinBlocks), joinBlocks(footer)];
  return replaceControlCharacters(parts.join('\n\n\n').trimEnd());
}

export function renderMail(subject: string, document: MailDocument): MailContent {
  return {
    subject: replaceControlCharacters(subject).replace(/\s+/g, ' ').trim(),
    text: renderTextDocument(document),
    html: renderHtmlDocument(document),
    inlineImages: document.sections.flat().flatMap((block) => block.inlineImage ?? []),
  };
}
