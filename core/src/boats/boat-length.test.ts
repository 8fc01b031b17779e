import { expect, test } from 'vitest';
import { parseBoatLengthM } from './boat-length';

test.each(['9.5', '9,5', ' 9.50 ', '9.5m', '9,5 M', '9.5 metres'])('"%s" is 9.5 m', (text) => {
  expect(parseBoatLengthM(text)).toBe(9.5);
});

test.each(['32 ft', '32ft.', "32'", '32’', '32 feet'])('"%s" is converted to 9.75 m', (text) => {
  expect(parseBoatLengthM(text)).toBe(9.75);
});

test.each(['', 'long', '-3', '1,000', '9.5.1', '1e1', '9 yards'])(
  '"%s" is not a length',
  (text) => {
    expect(parseBoatLengthM(text)).toBeNaN();
  },
);
