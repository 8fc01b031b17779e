import { afterEach, expect, test, vi } from 'vitest';
import createProductionConfig from './app.config';

function getBuildSettings(environment) {
  vi.stubEnv('SERVER_URL', environment.SERVER_URL);
  vi.stubEnv('GOOGLE_MAPS_API_KEY', environment.GOOGLE_MAPS_API_KEY);
  return createProductionConfig().extra;
}

afterEach(() => vi.unstubAllEnvs());

test.each([undefined, '', ' '])('a SERVER_URL of %j is reported as not set', (SERVER_URL) => {
  expect(() => getBuildSettings({ SERVER_URL })).toThrow('SERVER_URL is not set');
});

test.each(['server.test', 'server.test:3000', 'http://server.test'])(
  'a SERVER_URL of %j is refused as not HTTPS',
  (SERVER_URL) => {
    expect(() => getBuildSettings({ SERVER_URL })).toThrow(`https: but is "${SERVER_URL}"`);
  },
);

test.each([
  [' https://server.test/ ', 'https://server.test'],
  ['https://server.test:8443/api/', 'https://server.test:8443/api'],
])('a SERVER_URL of %j is normalised to %j', (SERVER_URL, expected) => {
  expect(getBuildSettings({ SERVER_URL }).serverUrl).toBe(expected);
});

test.each([
  [' ', undefined],
  ['project', 'project'],
])('an EAS_PROJECT_ID of %j sets easProjectId to %j', (value, expected) => {
  vi.stubEnv('EAS_PROJECT_ID', value);

  expect(getBuildSettings({ SERVER_URL: 'https://server.test' }).easProjectId).toBe(expected);
});

test.each([
  [undefined, false],
  [' ', false],
  ['key', true],
])('a GOOGLE_MAPS_API_KEY of %j sets hasGoogleMapsKey to %j', (GOOGLE_MAPS_API_KEY, expected) => {
  const settings = getBuildSettings({ SERVER_URL: 'https://server.test', GOOGLE_MAPS_API_KEY });

  expect(settings.hasGoogleMapsKey).toBe(expected);
});
