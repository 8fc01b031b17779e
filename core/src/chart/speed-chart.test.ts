import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/durations';
import { layoutSpeedChart } from './speed-chart';

const FRIDAY_NOON = Date.parse('2027-01-08T12:00Z');

function layoutChart({ hours = 2, units = 'nautical' } = {}) {
  const trip = { startedAt: FRIDAY_NOON, endedAt: FRIDAY_NOON + hours * HOUR_MS, timezone: 'UTC' };
  const profile = { speedsKn: [3, 7.6], speedBands: [0, 3] };
  return layoutSpeedChart({ trip, profile, width: 328, height: 80, units });
}

const getLabelTexts = (options) => layoutChart(options).labels.map(({ text }) => text);

test.each([
  ['nautical', ['2', '4', '6']],
  ['metric', ['5', '10']],
])('the %s axis shows only round speeds that a bar reaches', (units, expected) => {
  expect(getLabelTexts({ units })).toEqual(expected);
});

test('each midnight of a passage is named by its weekday', () => {
  expect(getLabelTexts({ hours: 72 })).toEqual(['2', '4', '6', 'Sat', 'Sun', 'Mon']);
});

test('the days of an ocean crossing are too narrow to name', () => {
  expect(getLabelTexts({ hours: 21 * 24 })).toEqual(['2', '4', '6']);
});

test('a bar is drawn in the path of its band', () => {
  expect(layoutChart().barPaths.map((path) => path !== '')).toEqual([true, false, false, true]);
});

test('a drag beyond the chart stops at the ends of the trip', () => {
  expect([-50, 500].map(layoutChart().getTime)).toEqual([FRIDAY_NOON, FRIDAY_NOON + 2 * HOUR_MS]);
});
