import { expect, test } from 'vitest';
import { createRecordFormat } from './record-format';

const format = createRecordFormat({ small: 1, large: 3 });

test('fields are read back from any record of a table', () => {
  const records = [
    { small: 0, large: 92 ** 3 - 1 },
    { small: 91, large: 0 },
    { small: 57, large: 123_456 },
  ];
  const table = records.map(format.encodeRecord).join('');
  const decoded = Array.from({ length: format.countRecords(table) }, (_, index) => ({
    small: format.readField(table, index, 'small'),
    large: format.readField(table, index, 'large'),
  }));
  expect(decoded).toEqual(records);
});

test.each([-1, 1.5, 92, NaN])('%d is refused with the name of its field', (small) => {
  expect(() => format.encodeRecord({ small, large: 0 })).toThrow('small must be an integer');
});
