import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { formatCsv } from './csv';

const COLUMNS = [{ header: 'Value', getValue: (value) => value }];

function roundTripCell(value) {
  return Papa.parse(formatCsv(COLUMNS, [value]), { delimiter: ',', newline: '\r\n' }).data[1][0];
}

test('the file has a byte order mark, a header and CRLF line ends', () => {
  expect(formatCsv(COLUMNS, ['Île de Bréhat', 2.5])).toBe('\uFEFFValue\r\nÎle de Bréhat\r\n2.5');
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1+1', ' =1+1', '=1+1\nsecond line'])(
  '%j stays text',
  (text) => {
    expect(roundTripCell(text)).toBe(`'${text}`);
  },
);

test('a negative number stays a number', () => {
  expect(roundTripCell(-12.5)).toBe('-12.5');
});

test('commas, quotes and line breaks stay in their cell', () => {
  const text = 'Reefed, then "flew"\nhome';
  expect(roundTripCell(text)).toBe(text);
});
