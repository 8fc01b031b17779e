import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { PUSH_MAX_ENTRIES } from '@boat-logging/core/sync/routes';
import { runConcurrently, signUp } from '../../../test/api-client';
import { buildBoatCreate, buildEntry, buildUserUpdate, copyEntry } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const { database } = server.services;

function getStatuses(outcomes) {
  return outcomes.map(({ status }) => status);
}

test('entries are applied in order', async () => {
  const client = await signUp(server);
  const boat = buildBoatCreate(client.userId);
  await client.applyEntries(
    boat,
    buildEntry('boat.update', boat, { name: 'First' }),
    buildEntry('boat.update', boat, { name: 'Second' }),
  );
  expect((await client.pullRecord(boat.entityId)).name).toBe('Second');
});

test('an update without fields is applied and changes nothing', async () => {
  const client = await signUp(server);
  const page = await client.pullPage();
  await client.applyEntries(buildUserUpdate(client.userId, {}));
  expect((await client.pullPage(page)).changes).toEqual([]);
});

test('a request with too many entries is refused whole', async () => {
  const client = await signUp(server);
  const entries = Array.from({ length: PUSH_MAX_ENTRIES + 1 }, () =>
    buildBoatCreate(client.userId),
  );
  expect((await client.request('/sync/push', { entries })).body.fields).toEqual({
    entries: 'Entries must have at most 200 items',
  });
});

describe('a repeated entry', () => {
  test('does not overwrite a later change', async () => {
    const client = await signUp(server);
    const entry = buildUserUpdate(client.userId, { displayName: 'First' });
    await client.applyEntries(entry, buildUserUpdate(client.userId, { displayName: 'Second' }));
    await client.applyEntries(entry);
    expect((await client.pullRecord(client.userId)).displayName).toBe('Second');
  });

  test('is applied once when the repeats are concurrent', async () => {
    const client = await signUp(server);
    const page = await client.pullPage();
    const entry = buildUserUpdate(client.userId, { units: 'metric' });
    await runConcurrently(16, () => client.applyEntries(entry));
    expect((await client.pullPage(page)).scopes[0].cursor).toBe(page.scopes[0].cursor + 1);
  });

  test('gets its stored rejection although it would now succeed', async () => {
    const client = await signUp(server);
    const boat = buildBoatCreate(client.userId);
    const update = buildEntry('boat.update', boat, { name: 'Too early' });
    const [rejection] = await client.pushEntries(update, boat);
    expect(rejection.status).toBe('rejected');
    expect(await client.pushEntries(update)).toEqual([rejection]);
  });

  test('is a new entry if another user sent the id first', async () => {
    const [first, second] = await runConcurrently(2, () => signUp(server));
    const { id } = await first.createBoat();
    const boat = copyEntry(buildBoatCreate(second.userId), { id });
    await second.applyEntries(boat);
    expect(await second.pullRecord(boat.entityId)).toMatchObject(boat.fields);
  });
});

describe('a rejected entry', () => {
  test('does not stop the entries after it', async () => {
    const client = await signUp(server);
    const outcomes = await client.pushEntries(
      buildBoatCreate(client.userId, { name: '' }),
      buildBoatCreate(client.userId),
    );
    expect(getStatuses(outcomes)).toEqual(['rejected', 'applied']);
  });

  test('has its partial work rolled back', async () => {
    const client = await signUp(server);
    const boat = buildBoatCreate(client.userId, { name: '' });
    await client.pushEntries(boat);
    expect(
      await database.selectFrom('scopes').select('id').where('id', '=', boat.scopeId).execute(),
    ).toEqual([]);
  });

  test.each([
    [{ name: '  ' }, { name: "Name can't be blank" }],
    [{ name: 'x'.repeat(41) }, { name: 'Name must be at most 40 characters' }],
    [{ name: 'a\0b' }, { name: "Name has a character that can't be saved" }],
    [
      { type: 'raft' },
      { type: 'Type must be one of sail, power, speedboat, kayak, jetski, other' },
    ],
    [{ lengthM: 0.5 }, { lengthM: 'Length must be at least 1' }],
    [{ lengthM: '9' }, { lengthM: 'Length must be a number' }],
    [{ createdAt: null }, { createdAt: 'Created at must be a whole number' }],
    [
      { homePort: { name: 'Cowes', lat: null, lon: 0 } },
      { 'homePort.lat': 'Home port lat must be a number' },
    ],
    [
      { homePort: { name: '\ud83d', lat: 0, lon: 0 } },
      { 'homePort.name': "Home port name has a character that can't be saved" },
    ],
    [{ 'a\0': 1 }, { 'a\0': 'A\0 is not a known field' }],
  ])('names the invalid field of %j', async (fields, expected) => {
    const client = await signUp(server);
    const [outcome] = await client.pushEntries(buildBoatCreate(client.userId, fields));
    expect(outcome).toMatchObject({
      status: 'rejected',
      error: { statusCode: 400, fields: expected },
    });
  });

  test.each(['boat.rename', 'constructor'])('names the unknown mutation %s', async (name) => {
    const client = await signUp(server);
    const [outcome] = await client.pushEntries(copyEntry(buildBoatCreate(client.userId), { name }));
    expect(outcome.error.message).toBe(`Name "${name}" is not a known change`);
  });
});

describe('an entry that hits a database error', () => {
  /** Runs `push` while PostgreSQL refuses boat members, which are inserted after their boat. */
  async function runWithDatabaseError(push) {
    await sql`alter table boat_members add constraint fault check (false) not valid`.execute(
      database,
    );
    try {
      return await push();
    } finally {
      await sql`alter table boat_members drop constraint fault`.execute(database);
    }
  }

  test('fails, and stops the entries after it', async () => {
    const client = await signUp(server);
    const entries = [
      buildUserUpdate(client.userId, { displayName: 'Before' }),
      buildBoatCreate(client.userId),
      buildUserUpdate(client.userId, { displayName: 'After' }),
    ];
    const outcomes = await runWithDatabaseError(() => client.pushEntries(...entries));
    expect(getStatuses(outcomes)).toEqual(['applied', 'failed']);
    expect((await client.pullRecord(client.userId)).displayName).toBe('Before');
  });

  test('is applied on a retry', async () => {
    const client = await signUp(server);
    const boat = buildBoatCreate(client.userId);
    await runWithDatabaseError(() => client.pushEntries(boat));
    await client.applyEntries(boat);
    expect(await client.pullRecord(boat.entityId)).toMatchObject(boat.fields);
  });
});
