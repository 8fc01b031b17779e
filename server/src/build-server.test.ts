import { describe, expect, test } from 'vitest';
import { accountRoutes } from '@boat-logging/core/accounts/routes';
import { photoRoutes } from '@boat-logging/core/photos/routes';
import { PUSH_MAX_BYTES, syncRoutes } from '@boat-logging/core/sync/routes';
import { tripRoutes } from '@boat-logging/core/trips/routes';
import { weatherRoutes } from '@boat-logging/core/weather/routes';
import { sendRequest } from '../test/api-client';
import { useTestServer } from '../test/use-test-server';

const server = await useTestServer();
const routes = [accountRoutes, photoRoutes, syncRoutes, tripRoutes, weatherRoutes].flatMap(
  Object.values,
);

test.each(routes)('/openapi.json describes $url', async (route) => {
  const { body } = await sendRequest(server, '/openapi.json');
  expect(body.paths[route.url.replace(':id', '{id}')][route.method.toLowerCase()]).toMatchObject({
    summary: route.summary,
    security: route.isPublic ? [] : [{ accessToken: [] }],
  });
});

describe('a malformed request gets an error body', () => {
  test.each([
    { description: 'an unknown route', path: '/unknown', statusCode: 404 },
    { description: 'an unsupported method', statusCode: 404 },
    { description: 'invalid percent-encoding', path: '/trips/%zz/track', statusCode: 400 },
    {
      description: 'an overlong path parameter',
      path: `/trips/${'a'.repeat(500)}/track`,
      statusCode: 414,
    },
    { description: 'truncated JSON', body: '{"email":', statusCode: 400 },
    { description: 'an empty body', body: '', statusCode: 400 },
    { description: 'a null body', body: 'null', statusCode: 400 },
    { description: 'a __proto__ key', body: '{"__proto__":{}}', statusCode: 400 },
    {
      description: 'deep nesting',
      body: '['.repeat(200_000) + ']'.repeat(200_000),
      statusCode: 400,
    },
    { description: 'an oversized body', body: ' '.repeat(PUSH_MAX_BYTES + 1), statusCode: 413 },
    { description: 'XML', body: '<a/>', headers: { 'content-type': 'text/xml' }, statusCode: 415 },
  ])('$description', async ({ path = '/auth/login', body, headers, statusCode }) => {
    expect(await sendRequest(server, path, body, headers)).toMatchObject({
      status: statusCode,
      body: { statusCode, code: expect.any(String), message: expect.any(String) },
    });
  });
});
