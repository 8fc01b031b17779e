import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { sendRequest } from '../../../test/api-client';
import { getShare, POSITION, signUpSharer, TIMED_OPTIONS } from '../../../test/sharing-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const { clock, weather } = server.services;
let skipper;

beforeEach(async () => {
  skipper = await signUpSharer(server);
});

async function sharePosition(position = {}, options = {}) {
  const link = await skipper.createLink({ ...TIMED_OPTIONS, ...options });
  await skipper.publishPosition(position);
  return link;
}

const getView = async (link) => (await getShare(server, link)).body;

function replaceWeatherSource(getWeather) {
  const spy = vi.spyOn(weather, 'getWeather').mockImplementation(getWeather);
  onTestFinished(() => spy.mockRestore());
}

test('a watcher without an account sees the boat, its position and the weather', async () => {
  const view = await getView(await sharePosition());
  expect(view).toMatchObject({ ...POSITION, status: 'moving', weather: weather.conditions });
  expect(view.boat).toEqual({ name: 'Curlew', type: 'sail', lengthM: 9.75 });
  expect(view.nearestPlace.name).toContain('Cowes');
});

test('a link without a fix is waiting', async () => {
  const view = await getView(await skipper.createLink());
  expect(view.status).toBe('waiting');
  expect(view).not.toHaveProperty('lat');
});

test('a boat without speed is stopped', async () => {
  expect((await getView(await sharePosition({ sogKn: 0 }))).status).toBe('stopped');
});

test('a boat of unknown speed is moving if its position changes', async () => {
  const link = await sharePosition({ sogKn: null });
  clock.advance(MINUTE_MS);
  await skipper.publishPosition({ sogKn: null, lat: 50.777 });
  expect((await getView(link)).status).toBe('moving');
});

test('a silent boat keeps its position and loses its speed and course', async () => {
  const link = await sharePosition();
  clock.advance(4 * MINUTE_MS);
  const view = await getView(link);
  expect(view).toMatchObject({ status: 'noSignal', lat: POSITION.lat });
  expect(view).not.toHaveProperty('sogKn');
  expect(view).not.toHaveProperty('cogDeg');
});

test.each([
  ['showSpeed', 'sogKn'],
  ['showSpeed', 'trail'],
  ['showWeather', 'weather'],
])('with %s off, the reply has no %s', async (option, property) => {
  const view = await getView(await sharePosition({}, { [option]: false }));
  expect(view.lat).toBe(POSITION.lat);
  expect(view).not.toHaveProperty(property);
});

test('the point farthest from land has a nearest place', async () => {
  const view = await getView(await sharePosition({ lat: -48.877, lon: -123.393 }));
  expect(view.nearestPlace.distanceNm).toBeGreaterThan(1400);
});

test.each([
  ['never answers', () => new Promise(() => undefined)],
  ['fails', () => Promise.reject(new Error('Unavailable'))],
])('the position is served if the weather source %s', async (_description, getWeather) => {
  replaceWeatherSource(getWeather);
  const view = await getView(await sharePosition());
  expect(view.lat).toBe(POSITION.lat);
  expect(view).not.toHaveProperty('weather');
});

test('the previous weather is shown while it is refreshed', async () => {
  const link = await sharePosition();
  await getView(link);
  clock.advance(2 * MINUTE_MS);
  replaceWeatherSource(() => new Promise(() => undefined));
  expect((await getView(link)).weather).toMatchObject(weather.conditions);
});

test('a revoked link answers 410 at once', async () => {
  const link = await sharePosition();
  await getView(link);
  await skipper.endLink(link);
  expect((await getShare(server, link)).status).toBe(410);
});

test('a one-hour link ends after an hour', async () => {
  const link = await sharePosition();
  clock.advance(HOUR_MS - MINUTE_MS);
  expect((await getShare(server, link)).status).toBe(200);
  clock.advance(MINUTE_MS);
  expect((await getShare(server, link)).status).toBe(410);
});

test('a link to a finished trip never shows the live position', async () => {
  const trip = await skipper.createTrip(skipper.boat);
  const link = await skipper.createLink({
    kind: 'trip',
    tripId: trip.entityId,
    isWholeTrack: true,
  });
  await sharePosition();
  expect((await getShare(server, link)).status).toBe(410);
});

test.each([
  ['unknown', 'a'.repeat(32)],
  ['truncated', 'abc'],
  ['too long', 'a'.repeat(500)],
  ['badly encoded', '%zz'],
  ['not storable', '%00'],
])('a token that is %s answers 410', async (_description, token) => {
  expect((await sendRequest(server, `/share/${token}`)).status).toBe(410);
});

test('neither a view nor a 410 may be cached or indexed', async () => {
  const responses = [
    await getShare(server, await sharePosition()),
    await sendRequest(server, '/share/x'),
  ];
  for (const { headers } of responses) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
    });
  }
});

test('the log holds no token and no position', async () => {
  const link = await sharePosition({ lat: 50.7712345 });
  await getView(link);
  const log = server.logLines.join('');
  expect(log).toContain('/share/:token');
  expect(log).not.toContain(link.fields.token);
  expect(log).not.toContain('50.7712345');
});
