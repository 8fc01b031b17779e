import { html } from '@remix-run/html-template';

/** Rules and no fills, because printers omit backgrounds by default. */
export const LOG_STYLE = html`<style>
  @page {
    margin: 13mm 13mm 15mm;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 7.5pt sans-serif;
    }
  }
  @media screen {
    html {
      max-width: 184mm;
      margin: 13mm auto;
    }
  }
  body {
    margin: 0;
    color: #000;
    background: #fff;
    font:
      8.5pt/1.15 'Helvetica Neue',
      Roboto,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  p,
  dl,
  dd {
    margin: 0;
  }
  header {
    padding-bottom: 6pt;
    border-bottom: 3pt double;
    font-size: 11pt;
  }
  h1 {
    margin: 2pt 0;
    font-size: 22pt;
  }
  h2 {
    margin-bottom: 5pt;
    font-size: 14pt;
  }
  .overline,
  dt,
  th {
    font-size: 6.5pt;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  .overline {
    font-size: 9pt;
    letter-spacing: 0.25em;
  }
  section {
    margin: 10pt 0 20pt;
  }
  dl {
    display: flex;
    gap: 28pt;
  }
  dd {
    font-size: 12pt;
    font-weight: bold;
  }
  table {
    width: 100%;
    margin-top: 8pt;
    border-spacing: 0;
    table-layout: fixed;
  }
  /* Whole days keep their headers in WebKit, which may not repeat them. */
  section + section .first-day,
  section > table,
  thead,
  tfoot,
  tr {
    break-inside: avoid;
  }
  .time {
    width: 8.5%;
  }
  .position {
    width: 12.5%;
  }
  .figure {
    width: 8%;
  }
  .weather {
    width: 33%;
  }
  th,
  td {
    padding: 2pt 4pt;
    text-align: left;
  }
  th {
    border-top: 1.5pt solid;
    border-bottom: 0.75pt solid;
    vertical-align: top;
    white-space: nowrap;
  }
  th small {
    display: block;
    font-size: 7pt;
    font-weight: normal;
    letter-spacing: 0;
    text-transform: none;
  }
  tbody td {
    height: 20pt;
    border-bottom: 0.5pt solid #888;
  }
  tbody td + td {
    border-left: 0.5pt solid #ccc;
  }
  tfoot td {
    padding: 3pt 0 0;
    font-size: 7pt;
    text-align: right;
  }
  .labels td {
    padding: 0 0 3pt;
    font-size: 9pt;
    vertical-align: bottom;
  }
  .labels td + td,
  .number {
    text-align: right;
  }
  .number {
    white-space: nowrap;
  }
  .conditions {
    font-size: 7.5pt;
  }
  .conditions span {
    display: inline-block;
  }
  .conditions span:not(:last-child)::after {
    content: ';';
  }
  .remark,
  .notes {
    white-space: pre-line;
  }
  .departure .remark,
  .arrival .remark {
    font-weight: bold;
  }
  .note .remark,
  .notes {
    font:
      italic 10pt/1.25 Georgia,
      serif;
  }
  .arrival td {
    border-bottom: 1.5pt solid #000;
  }
  .notes {
    margin-top: 4pt;
  }
</style>`;
