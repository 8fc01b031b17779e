import { expect, test } from 'vitest';
import {
  createNote,
  createObservation,
  createTripLog,
  WEATHER,
} from '../../test/ships-log-fixtures';
import { createMovingLeg } from '../../test/voyages';
import { renderShipsLog } from './log-page';

const LEGS = [createMovingLeg(180, 6)];
const CLOCK_CHANGE = {
  overrides: { timezone: 'Europe/London' },
  voyage: { startedAt: Date.parse('2026-10-24T22:30Z') },
};

function renderPage(options, units = 'nautical') {
  return renderShipsLog('Log', [createTripLog(LEGS, options)], units);
}

test("users' text is escaped", () => {
  const text = '<i>Tern</i>';
  const overrides = { title: text, notes: text, startPlace: text, endPlace: text };
  const entries = [createNote(5, text), createObservation(0, { ...WEATHER, summary: text })];
  const tripLog = { ...createTripLog(LEGS, { overrides, entries }), boatName: text };

  const page = renderShipsLog(`${text} 2026`, [tripLog], 'nautical');

  expect(page).toContain('&lt;i&gt;Tern');
  expect(page).not.toContain('<i>');
});

test('each local day has a table', () => {
  expect(renderPage(CLOCK_CHANGE).match(/\w+ \d+ Oct 2026/g)).toEqual([
    'Sat 24 Oct 2026',
    'Sun 25 Oct 2026',
  ]);
});

test('a repeated hour is labelled with its zone', () => {
  expect(renderPage(CLOCK_CHANGE).match(/01:00 \w+/g)).toEqual(['01:00 BST', '01:00 GMT']);
});

test("figures are in the user's units", () => {
  expect(renderPage({}, 'metric')).toMatch(/<small>km\/h<.*>11\.1</s);
});

test('weather is credited to its source', () => {
  expect(renderPage({ entries: [createObservation(60)] })).toMatch(
    /SW 12 kn.*Weather data by Open-Meteo\.com/s,
  );
});

test('an observation without weather shows the barometer', () => {
  expect(renderPage({ entries: [createObservation(60, null)] })).toContain('Barometer 1009.5 hPa');
});

test('a trip without times shows no date, time or duration', () => {
  expect(renderPage({ overrides: { hasTimes: false } })).not.toMatch(/2026|\d\d:\d\d|Duration/);
});
