import { Type } from 'typebox';
import { describe, expect, test } from 'vitest';
import { generateEmail, PASSWORD, signUp } from '../../test/api-client';
import {
  buildBoatCreate,
  buildEntry,
  buildRecording,
  buildTripCreate,
  buildUserUpdate,
} from '../../test/entries';
import { useTestServer } from '../../test/use-test-server';
import { compileJsonValidator, compileUrlValidator } from './validation';

const client = await signUp(await useTestServer());

test.each([
  [{ email: undefined }, 'Email is required'],
  [{ email: 42 }, 'Email must be text'],
  [{ email: 'skipper' }, 'Email must be an address such as name@example.com'],
  [{ email: 'a@example.com,b@example.com' }, 'Email must be an address such as name@example.com'],
  [{ email: 'a@example.com\r\nBcc: b' }, 'Email must be an address such as name@example.com'],
  [{ password: 'short' }, 'Password must be at least 8 characters'],
  [{ password: 'x'.repeat(201) }, 'Password must be at most 200 characters'],
  [{ password: 12345678 }, 'Password must be text'],
  [{ displayName: null }, 'Display name must be text'],
  [{ displayName: 'a\0' }, "Display name has a character that can't be saved"],
  [{ displayName: 'a\udc00' }, "Display name has a character that can't be saved"],
  [{ timezone: 'Mars/Olympus' }, 'Timezone must be a time zone such as Europe/London'],
  [{ visibility: 'public' }, 'Visibility is not a known field'],
])('a sign-up with %j gets "%s"', async (fields, message) => {
  const [field] = Object.keys(fields);
  const { body } = await client.request('/auth/signup', {
    email: generateEmail(),
    password: PASSWORD,
    ...fields,
  });
  expect(body).toEqual({
    statusCode: 400,
    code: 'invalid_field',
    message,
    fields: { [field]: message },
  });
});

test('an invalid path parameter is named', async () => {
  expect((await client.request('/trips/%00/track')).body.fields).toHaveProperty('id');
});

test('a numeric string is coerced in a URL, but not in JSON', () => {
  const schema = Type.Object({ limit: Type.Integer() });
  const query = { limit: '5' };
  expect(compileJsonValidator(schema)(query).message).toBe('Limit must be a whole number');
  expect(compileUrlValidator(schema)(query)).toBeNull();
  expect(query).toEqual({ limit: 5 });
});

describe('no value of any field causes an internal error', async () => {
  // JSON text, because 1e999 has no JavaScript value that serialises to it.
  const EDGE_VALUES = [
    ...['null', 'true', '[]', '[null]', '{}', '{"\\u0000\\ud800":1}'],
    ...['-0', '-1', '0.5', '5e-324', '2147483648', '9007199254740991', '1e21', '1e999'],
    ...['""', '"\\u0000"', '"\\ud800"', '"\\uffff"', `"${'x'.repeat(70_000)}"`],
  ];
  const PLACEHOLDER = 'EDGE_VALUE';
  const boat = await client.createBoat();
  const trip = await client.createTrip(boat);

  function serializeBody(body, edgeValue) {
    return JSON.stringify(body).replace(`"${PLACEHOLDER}"`, edgeValue);
  }

  test.each([
    [
      '/auth/signup',
      () => ({ email: generateEmail(), password: PASSWORD, displayName: '', timezone: 'UTC' }),
    ],
    ['/auth/login', () => ({ email: client.email, password: PASSWORD })],
    ['/auth/otp', () => ({ email: client.email })],
    ['/auth/otp/verify', () => ({ email: client.email, code: '1', newPassword: PASSWORD })],
    ['/auth/refresh', () => ({ refreshToken: '' })],
    ['/auth/logout', () => ({ refreshToken: '' })],
    ['/account/email', () => ({ email: client.email })],
    ['/account/email/confirm', () => ({ code: '1' })],
    ['/sync/push', () => ({ entries: [] })],
    ['/sync/pull', () => ({ epoch: null, cursors: [] })],
  ])('%s', async (path, buildBody) => {
    for (const field of Object.keys(buildBody())) {
      for (const edgeValue of EDGE_VALUES) {
        const body = serializeBody({ ...buildBody(), [field]: PLACEHOLDER }, edgeValue);
        expect((await client.request(path, body)).status, body).toBeLessThan(500);
      }
    }
  });

  test.each([
    [
      'user.update',
      () =>
        buildUserUpdate(client.userId, {
          displayName: '',
          nightlyEmail: true,
          autoStopMinutes: 5,
          timezone: 'UTC',
        }),
    ],
    ['boat.create', () => buildBoatCreate(client.userId)],
    [
      'boat.update',
      () => buildEntry('boat.update', boat, { name: 'A', lengthM: 1, homePort: null }),
    ],
    ['recording.appendChunk', () => buildRecording(client.userId).entries[0]],
    ['trip.create', () => buildTripCreate(trip.fields)],
    ['trip.update', () => buildEntry('trip.update', trip, { title: '', notes: '' })],
  ])('%s', async (_name, buildValidEntry) => {
    for (const field of Object.keys(buildValidEntry().fields)) {
      for (const edgeValue of EDGE_VALUES) {
        const entry = buildValidEntry();
        entry.fields[field] = PLACEHOLDER;
        const body = serializeBody({ entries: [entry] }, edgeValue);
        const [outcome] = (await client.request('/sync/push', body)).body.outcomes;
        expect(outcome.status, body).not.toBe('failed');
      }
    }
  });
});
