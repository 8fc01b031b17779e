import { describe, expect, test } from 'vitest';
import { buildMonthReport } from '@boat-logging/core/reports/month-report';
import { DAY_MS } from '@boat-logging/core/time/durations';
import {
  createMovingLeg,
  getTimeAt,
  recordTrip,
  simulateFixes,
} from '../../../../../core/test/voyages';
import { renderMonthlyMail } from './monthly-mail';
import { renderNightlyMail } from './nightly-mail';
import { renderConfirmationPage, renderUnsubscribedPage } from './unsubscribe-page';

const unsubscribeUrl = 'https://boats.example.com/unsubscribe/token';
const { trip: recordedTrip } = recordTrip(simulateFixes([createMovingLeg(60, 6)]));
const TRIP = { ...recordedTrip, startPlace: 'Cowes', endPlace: 'Ryde' };
const BOAT = { id: TRIP.boatId, name: 'Tern', type: 'sail' };
const WEATHER = {
  tempC: 14,
  windKn: 12,
  windDirDeg: 225,
  gustKn: null,
  pressureHpa: null,
  waveHeightM: null,
  summary: '',
};

describe('the nightly mail', () => {
  function renderTrips({ trips = [TRIP], contents = [], units = 'nautical' } = {}) {
    const entries = contents.map((content) => ({ t: getTimeAt(20), content }));
    const logs = trips.map((trip) => ({ trip, boat: BOAT, entries }));
    return renderNightlyMail({ date: '2026-06-01', units, trips: logs, unsubscribeUrl });
  }
  const renderWeather = (weather) =>
    renderTrips({ contents: [{ kind: 'weather', weather, barometerHpa: null }] });

  test('has the date, distance and boat in its subject', async () => {
    expect((await renderTrips()).subject).toBe('Your log for Mon 1 Jun 2026: 6.0 nm on Tern');
  });

  test('gives figures in the user’s units', async () => {
    const { text } = await renderTrips({ units: 'metric' });
    expect(text).toContain('Distance: 11.1 km\nDuration: 1 h\nAverage speed: 11.1 km/h');
  });

  test('gives times in the trip’s time zone', async () => {
    const { text } = await renderTrips({ trips: [{ ...TRIP, timezone: 'Asia/Kathmandu' }] });
    expect(text).toContain('Departed: 14:45 UTC+5:45 · Cowes');
  });

  test('dates a time that is on another day', async () => {
    const { text } = await renderTrips({ trips: [{ ...TRIP, timezone: 'Pacific/Honolulu' }] });
    expect(text).toContain('Departed: 23:00 HST, Sun 31 May 2026 · Cowes');
  });

  test('attaches the chart that each trip references', async () => {
    const { html, inlineImages } = await renderTrips({ trips: [TRIP, { ...TRIP, id: 'second' }] });
    const referencedCids = html.match(/(?<=src="cid:)[^"]+/g);
    expect(new Set(referencedCids).size).toBe(2);
    expect(inlineImages.map(({ cid }) => cid)).toEqual(referencedCids);
  });

  test('still reports a trip whose outline is malformed', async () => {
    const { text } = await renderTrips({ trips: [{ ...TRIP, outline: '!' }] });
    expect(text).toContain('Cowes to Ryde');
  });

  test('credits Open-Meteo with a link', async () => {
    const { text, html } = await renderWeather({ ...WEATHER, source: 'open-meteo' });
    expect(text).toContain('Weather data by Open-Meteo.com: https://open-meteo.com/');
    expect(html).toContain('href="https://open-meteo.com/"');
  });

  test('shows an estimate as one, without a credit', async () => {
    const { text } = await renderWeather({ ...WEATHER, source: 'estimate' });
    expect(text).toContain('Weather: Estimated\n  SW 12 kn\n  14 °C');
    expect(text).not.toContain('Open-Meteo');
  });

  test('says when the weather is missing', async () => {
    expect((await renderWeather(null)).text).toContain('No weather recorded');
  });

  test('lists a note with its time', async () => {
    const { text } = await renderTrips({ contents: [{ kind: 'note', text: 'Reefed' }] });
    expect(text).toContain('Notes: 10:20 · Reefed');
  });

  test('dates a note on a trip of several days', async () => {
    const trips = [{ ...TRIP, endedAt: TRIP.endedAt + DAY_MS }];
    const { text } = await renderTrips({ trips, contents: [{ kind: 'note', text: 'Reefed' }] });
    expect(text).toMatch(/Notes: Mon.* 10:20 · Reefed/);
  });

  test('counts photos', async () => {
    const { text } = await renderTrips({ contents: [{ kind: 'photo' }, { kind: 'photo' }] });
    expect(text).toContain('2 photos');
  });

  test('has an unsubscribe link', async () => {
    expect((await renderTrips()).html).toContain(`href="${unsubscribeUrl}"`);
  });
});

describe('the monthly mail', () => {
  function renderMonth(trips = [TRIP]) {
    const report = buildMonthReport({
      readerId: TRIP.userId,
      month: '2026-06',
      timeZone: 'UTC',
      trips,
      costs: [],
      boats: [BOAT],
    });
    return renderMonthlyMail({ report, membersByBoatId: {}, units: 'nautical', unsubscribeUrl });
  }

  test('has the totals in its subject', async () => {
    expect((await renderMonth()).subject).toBe('Your log for June 2026: 1 trip, 6.0 nm');
  });

  test('lists each boat with its engine estimate', async () => {
    expect((await renderMonth()).text).toContain(
      'Tern: 1 trip · 1.0 h · 6.0 nm\n  Engine estimate 0.5 h',
    );
  });

  test('does not call a typed engine time an estimate', async () => {
    const { text } = await renderMonth([{ ...TRIP, engineMs: 720_000 }]);
    expect(text).toContain('Engine: 0.2 h');
  });

  test('lists only the days with trips', async () => {
    const { text } = await renderMonth();
    expect(text.match(/^\w{3} \d+: .*$/gm)).toEqual(['Mon 1: 1 h']);
  });

  test('has an unsubscribe link', async () => {
    expect((await renderMonth()).html).toContain(`href="${unsubscribeUrl}"`);
  });
});

test('the unsubscribe page has a POST form until it is done', () => {
  expect(renderConfirmationPage()).toContain('<form method="post">');
  expect(renderUnsubscribedPage()).not.toContain('<form');
});
