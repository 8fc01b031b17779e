import { expect, test } from 'vitest';
import {
  createCode,
  createFootnote,
  createFootnoteLink,
  createHeading,
  createImage,
  createParagraph,
} from './mail-blocks';
import { renderMail } from './mail-layout';
import { createBarChart, createDetails, createList, createReadouts } from './table-blocks';

/** A mail with `text` in every field of every block. */
function renderEveryBlock(text) {
  const row = { label: text, value: text };
  const blocks = [
    createHeading(text, text),
    createParagraph(text),
    createCode(text),
    createImage({ cid: 'chart', png: Buffer.alloc(0) }, text),
    createReadouts([[{ ...row, unit: text }]]),
    createDetails([row]),
    createList([row]),
    createBarChart([{ ...row, amount: 1 }]),
  ];
  const footer = [createFootnote(text), createFootnoteLink(text, `https://example.com/${text}`)];
  return renderMail(text, {
    title: text,
    subtitle: text,
    preheader: text,
    sections: [blocks],
    footer,
  });
}

test('markup in any field is escaped in the HTML part', () => {
  const { html } = renderEveryBlock('<img src=x onerror=alert(1)>');
  expect(html).toContain('&lt;img src=x onerror=alert(1)&gt;');
  expect(html).not.toContain('<img src=x');
});

test('a quote in any field cannot end an attribute', () => {
  expect(renderEveryBlock('" onload="alert(1)').html).not.toContain('" onload');
});

test('the text part is not escaped', () => {
  const { text } = renderEveryBlock('Salt & Pepper');
  expect(text).toContain('Salt & Pepper');
  expect(text).not.toContain('&amp;');
});

test('a subject is one line', () => {
  expect(renderEveryBlock('Tern\r\nBcc: a@example.com').subject).toBe('Tern Bcc: a@example.com');
});

test.each([0x00, 0x1b, 0x85, 0x202e])('control character %i is in no part', (codePoint) => {
  const character = String.fromCodePoint(codePoint);
  const { subject, text, html } = renderEveryBlock(`Sea${character}Tern`);
  expect(subject + text + html).not.toContain(character);
});

test('line breaks in a value are kept in both parts', () => {
  const { text, html } = renderMail('Log', {
    title: 'Log',
    sections: [[createDetails([{ label: 'Notes', value: 'Reefed\r\nDolphins' }])]],
  });
  expect(text).toContain('Notes: Reefed\n  Dolphins');
  expect(html).toContain('Reefed<br />Dolphins');
});

test('bars are scaled to the largest amount', () => {
  const { html } = createBarChart([8, 2].map((amount) => ({ label: '', value: '', amount })));
  expect(String(html)).toContain('width="25%"');
});
