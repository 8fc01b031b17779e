import { html, type SafeHtml } from '@remix-run/html-template';
import { renderLines, type MailBlock } from './mail-blocks';
import { COLORS, getTextStyle, HAIRLINE, LABEL_STYLE } from './mail-theme';

interface LabelledValue {
  label: string;
  value: string;
}

interface Readout extends LabelledValue {
  unit?: string;
}

interface Bar extends LabelledValue {
  /** Positive, in any unit: bars are scaled to the largest. */
  amount: number;
}

/** The fixed layout makes a long word wrap instead of widening the mail. */
export function renderTable(rows: SafeHtml | SafeHtml[]): SafeHtml {
  return html`<table
    role="presentation"
    width="100%"
    cellpadding="0"
    cellspacing="0"
    style="table-layout:fixed;word-wrap:break-word"
  >
    ${rows}
  </table>`;
}

function createTableBlock(rows: SafeHtml[], values: Readout[]): MailBlock {
  const formatLine = ({ label, value, unit = '' }: Readout) =>
    `${label}: ${value.replace(/\r\n?|\n/g, '\n  ')} ${unit}`.trimEnd();
  return {
    html: html`<tr>
      <td>${renderTable(rows)}</td>
    </tr>`,
    text: values.map(formatLine).join('\n'),
  };
}

function renderReadout({ label, value, unit }: Readout, columnIndex: number): SafeHtml {
  const style = `padding:12px 0 12px 16px;border-bottom:${HAIRLINE};border-left:${columnIndex > 0 ? HAIRLINE : 0}`;
  return html`<td valign="top" style="${style}">
    <div class="muted" style="${getTextStyle(12, 'muted', 600)};${LABEL_STYLE}">${label}</div>
    <span class="text" style="${getTextStyle(26, 'text', 600)}">${value}</span>
    <span class="muted" style="${getTextStyle(15, 'muted')}">${unit}</span>
  </td>`;
}

/** A grid of large figures. Two fit in a row on a phone. */
export function createReadouts(rows: Readout[][]): MailBlock {
  const renderRow = (readouts: Readout[]) =>
    html`<tr>
      ${readouts.map(renderReadout)}
    </tr>`;
  return createTableBlock(rows.map(renderRow), rows.flat());
}

const ROW_LABEL_STYLE = `padding:10px 0 10px 16px;border-bottom:${HAIRLINE};${getTextStyle(15, 'muted')}`;
const ROW_VALUE_STYLE = `padding:10px 16px 10px 0;border-bottom:${HAIRLINE};${getTextStyle(15, 'text')}`;

export function createDetails(details: LabelledValue[]): MailBlock {
  const renderRow = ({ label, value }: LabelledValue) =>
    html`<tr valign="top">
      <td class="muted" width="88" style="${ROW_LABEL_STYLE}">${label}</td>
      <td class="text" style="${ROW_VALUE_STYLE}">${renderLines(value)}</td>
    </tr>`;
  return createTableBlock(details.map(renderRow), details);
}

/** Each label is above its value, so it may be long. */
export function createList(items: LabelledValue[]): MailBlock {
  const renderRow = ({ label, value }: LabelledValue) =>
    html`<tr>
      <td class="muted" style="${ROW_LABEL_STYLE};padding-right:16px">
        <div class="text" style="${getTextStyle(17, 'text', 600)}">${label}</div>
        ${renderLines(value)}
      </td>
    </tr>`;
  return createTableBlock(items.map(renderRow), items);
}

/** Built from table cells, so it is displayed when images are blocked and follows dark mode. */
export function createBarChart(bars: Bar[]): MailBlock {
  const maxAmount = Math.max(...bars.map(({ amount }) => amount));
  const getWidthPercent = (amount: number) => Math.ceil((amount / maxAmount) * 100);
  const renderRow = ({ label, value, amount }: Bar) =>
    html`<tr>
      <td class="muted" width="80" style="${ROW_LABEL_STYLE}">${label}</td>
      <td style="border-bottom:${HAIRLINE}">
        <table role="presentation" width="${getWidthPercent(amount)}%" cellspacing="0">
          <tr>
            <td class="accent" height="12" bgcolor="${COLORS.accent}"></td>
          </tr>
        </table>
      </td>
      <td class="text" width="108" align="right" style="${ROW_VALUE_STYLE}">${value}</td>
    </tr>`;
  return createTableBlock(bars.map(renderRow), bars);
}
