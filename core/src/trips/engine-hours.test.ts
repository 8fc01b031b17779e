import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../time/durations';
import { formatEngineHours, parseEngineMs } from './engine-hours';

test.each(['1.5', '1,5', ' 1.50 h', '1:30', '1h30', '1 h 30 min'])('"%s" is 90 minutes', (text) => {
  expect(parseEngineMs(text)).toBe(90 * MINUTE_MS);
});

test.each(['soon', '-1', '1:75', '1,500', '1.5.1'])('"%s" is not a duration', (text) => {
  expect(parseEngineMs(text)).toBeNaN();
});

test('blank text selects the estimate', () => {
  expect(parseEngineMs(' ')).toBeNull();
});

test('a displayed value parses back to the stored one', () => {
  const durations = range(180).map((minutes) => minutes * MINUTE_MS);

  expect(durations.map(formatEngineHours).map(parseEngineMs)).toEqual(durations);
});
