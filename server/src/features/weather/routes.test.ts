import { expect, onTestFinished, test } from 'vitest';
import { countStatuses, runConcurrently, signUp } from '../../../test/api-client';
import { useTestServer } from '../../../test/use-test-server';
import { WEATHER_REQUESTS_PER_HOUR } from './routes';

const server = await useTestServer();
const { weather } = server.services;
const POSITION = { lat: 50.76, lon: -1.3 };

test('a user gets the weather at a position', async () => {
  const { body } = await (await signUp(server)).request('/weather', POSITION);
  expect(body).toMatchObject(weather.conditions);
  expect(weather.requests.at(-1)).toMatchObject(POSITION);
});

test('an unavailable source gives a 503', async () => {
  weather.isAvailable = false;
  onTestFinished(() => {
    weather.isAvailable = true;
  });
  const { body } = await (await signUp(server)).request('/weather', POSITION);
  expect(body).toMatchObject({ statusCode: 503, code: 'weather_unavailable' });
});

test('the rate limit applies to each user separately', async () => {
  const user = await signUp(server);
  const responses = await runConcurrently(WEATHER_REQUESTS_PER_HOUR + 1, () =>
    user.request('/weather', POSITION),
  );
  expect(countStatuses(responses)).toEqual({ 200: WEATHER_REQUESTS_PER_HOUR, 429: 1 });
  expect((await (await signUp(server)).request('/weather', POSITION)).status).toBe(200);
});
