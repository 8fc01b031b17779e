import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { createTestClock } from '../../../test/test-server';
import { createLogger } from '../../logger';
import { createOpenMeteoSource } from './open-meteo-source';

const { REAL_DATA_DIR } = process.env;

// Written from the provider's documentation, not recorded.
const SYNTHETIC_FORECAST = {
  current: {
    temperature_2m: 17.5,
    wind_speed_10m: 12.1,
    wind_gusts_10m: 18.3,
    wind_direction_10m: 225,
    pressure_msl: 1015.2,
    weather_code: 2,
  },
};
const SYNTHETIC_MARINE = { current: { wave_height: 0.8 } };

/** Serves `replies.forecast` and `replies.marine` on loopback. A null reply never responds. */
async function startProvider(replyOverrides = {}, sourceOptions = {}) {
  const replies = {
    forecast: { body: SYNTHETIC_FORECAST },
    marine: { body: SYNTHETIC_MARINE },
    ...replyOverrides,
  };
  const queries = { forecast: [], marine: [] };
  const httpServer = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const endpoint = pathname.replace('/v1/', '');
    queries[endpoint].push(Object.fromEntries(searchParams));
    if (replies[endpoint] === null) return;
    const { status = 200, headers, body } = replies[endpoint];
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());

  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const realClock = createTestClock();
  const logLines = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const source = createOpenMeteoSource({
    forecastUrl: url,
    marineUrl: url,
    realClock,
    logger,
    ...sourceOptions,
  });
  const getWeather = (lat = 50.7628, lon = -1.2977, t = 1000) => source.getWeather(lat, lon, t);
  return { getWeather, replies, queries, realClock, logLines };
}

test('the forecast and the waves make one observation', async () => {
  const { getWeather } = await startProvider();
  expect(await getWeather()).toEqual({
    t: 1000,
    tempC: 17.5,
    windKn: 12.1,
    windDirDeg: 225,
    gustKn: 18.3,
    pressureHpa: 1015.2,
    waveHeightM: 0.8,
    summary: 'Partly cloudy',
    source: 'open-meteo',
  });
});

test('the request asks for knots at a sea cell, and omits the exact position', async () => {
  const { getWeather, queries } = await startProvider();
  await getWeather();
  const current = Object.keys(SYNTHETIC_FORECAST.current).join(',');
  expect(queries.forecast).toEqual([
    { latitude: '50.8', longitude: '-1.3', wind_speed_unit: 'kn', cell_selection: 'sea', current },
  ]);
});

test('a null value stays null, and a zero stays zero', async () => {
  const current = { temperature_2m: null, wind_speed_10m: 0, weather_code: null };
  const { getWeather } = await startProvider({
    forecast: { body: { current } },
    marine: { body: { current: { wave_height: null } } },
  });
  expect(await getWeather()).toMatchObject({
    tempC: null,
    windKn: 0,
    waveHeightM: null,
    summary: '',
  });
});

describe('the cache', () => {
  test('concurrent requests in one cell share a fetch, and keep their own times', async () => {
    const { getWeather, queries } = await startProvider();
    const results = await Promise.all([getWeather(50.76, -1.29, 1), getWeather(50.84, -1.34, 2)]);
    expect(results.map(({ t }) => t)).toEqual([1, 2]);
    expect(queries.forecast).toHaveLength(1);
  });

  test('the next cell is fetched separately', async () => {
    const { getWeather, queries } = await startProvider();
    await getWeather(50.84, -1.3);
    await getWeather(50.86, -1.3);
    expect(queries.forecast).toHaveLength(2);
  });

  test('a cell expires after 15 min', async () => {
    const { getWeather, queries, realClock } = await startProvider();
    await getWeather();
    realClock.advance(14 * MINUTE_MS);
    await getWeather();
    expect(queries.forecast).toHaveLength(1);
    realClock.advance(2 * MINUTE_MS);
    await getWeather();
    expect(queries.forecast).toHaveLength(2);
  });
});

describe('failures', () => {
  test.each([
    ['status 500', { status: 500 }],
    ['no "current" object', { body: {} }],
    ['JSON', {}],
    ['Wind must be at least 0', { body: { current: { wind_speed_10m: -999 } } }],
  ])('a forecast that fails with "%s" is not cached', async (message, forecast) => {
    const { getWeather, replies } = await startProvider({ forecast });
    await expect(getWeather()).rejects.toThrow(message);
    replies.forecast = { body: SYNTHETIC_FORECAST };
    expect(await getWeather()).toMatchObject({ windKn: 12.1 });
  });

  test('a provider that never responds times out', async () => {
    const { getWeather } = await startProvider({ forecast: null }, { timeoutMs: 50 });
    await expect(getWeather()).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test.each([400, 429, 500])('marine status %d loses only the wave height', async (status) => {
    const { getWeather } = await startProvider({ marine: { status } });
    expect(await getWeather()).toMatchObject({ windKn: 12.1, waveHeightM: null });
  });

  test.each([
    { headers: {}, expectedMinutes: [0, 1, 3, 7] },
    { headers: { 'retry-after': '300' }, expectedMinutes: [0, 5] },
  ])('status 429 with $headers delays the next requests', async ({ headers, expectedMinutes }) => {
    const { getWeather, queries, realClock } = await startProvider({
      forecast: { status: 429, headers },
    });
    const requestMinutes = [];
    for (let minute = 0; minute < 10; minute++) {
      await expect(getWeather()).rejects.toThrow('429');
      if (queries.forecast.length > requestMinutes.length) requestMinutes.push(minute);
      realClock.advance(MINUTE_MS);
    }
    expect(requestMinutes).toEqual(expectedMinutes);
  });

  test('the key is sent, and never logged', async () => {
    const { getWeather, queries, logLines } = await startProvider(
      { marine: { status: 400, body: { error: true, reason: 'Invalid key secret-key' } } },
      { apiKey: 'secret-key' },
    );
    await getWeather();
    expect(queries.marine).toMatchObject([{ apikey: 'secret-key' }]);
    expect(logLines).toEqual([expect.not.stringContaining('secret-key')]);
  });
});

describe.skipIf(!REAL_DATA_DIR)('recorded replies', () => {
  async function readReply(name) {
    return {
      body: JSON.parse(await readFile(join(REAL_DATA_DIR, 'weather-samples', name), 'utf8')),
    };
  }

  test.each([
    ['open-meteo-marine-current.json', 0.76],
    ['open-meteo-marine-inland-null.json', null],
  ])('%s gives a wave height of %s', async (marineFile, waveHeightM) => {
    const { getWeather } = await startProvider({
      forecast: await readReply('open-meteo-forecast.json'),
      marine: await readReply(marineFile),
    });
    expect(await getWeather()).toMatchObject({ summary: 'Overcast', windKn: null, waveHeightM });
  });
});
