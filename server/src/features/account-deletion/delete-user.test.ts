import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { Value } from 'typebox/value';
import { describe, expect, test, vi } from 'vitest';
import { Uuid } from '@boat-logging/core/api/primitives';
import { getBalances } from '@boat-logging/core/costs/balances';
import {
  armFloatPlan,
  CONTACT_EMAIL,
  createFullAccount,
  deleteAccount,
} from '../../../test/full-account';
import { generateEmail, signUp } from '../../../test/api-client';
import { setUpDirectChat, setUpGroupChat } from '../../../test/chat-client';
import { buildLogEntryCreate, buildUserUpdate } from '../../../test/entries';
import { signUpSharer } from '../../../test/sharing-client';
import { connectSocket } from '../../../test/socket-client';
import {
  createSyndicate,
  getLatestMail,
  pullRecords,
  removeMember,
  sendInvitation,
  transferOwnership,
} from '../../../test/syndicate';
import { countBlockedQueries, lockTable } from '../../../test/table-lock';
import { useTestServer } from '../../../test/use-test-server';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { sendQueuedMails } from '../mail-queue/send-queued-mails';
import { purgePhotos } from '../photos/photo-files';
import { purgeRevocations, readRevocations } from '../revocations/revocation-files';

const server = await useTestServer();
const { database } = server.services;

/** Tables that hold only hashes or server state. Any other must be filled by `createFullAccount`. */
const IMPERSONAL_TABLES = [
  'kysely_migration',
  'kysely_migration_lock',
  'rate_limit_counters',
  'sync_state',
];

/** For each table of the catalogue, the `markers` that occur in its rows. */
async function searchTables(markers) {
  const { rows: tables } = await sql`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1
  `.execute(database);
  return Promise.all(
    tables.map(async ({ name }) => {
      const { rows } = await sql`select record::text from ${sql.raw(name)} record`.execute(
        database,
      );
      const text = rows.map(({ record }) => record).join('\n');
      return { name, matches: markers.filter((marker) => text.includes(marker)) };
    }),
  );
}

async function listStoredFiles() {
  const entries = await readdir(server.storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

test('no table and no file keeps anything of a user who used every feature', async () => {
  const { user, markers } = await createFullAccount(server);
  const unfilledTables = (await searchTables(markers)).filter(
    ({ matches }) => matches.length === 0,
  );
  expect(unfilledTables.map(({ name }) => name)).toEqual(IMPERSONAL_TABLES);
  expect(await listStoredFiles()).not.toEqual([]);

  expect((await deleteAccount(server, user)).status).toBe(200);
  await purgePhotos(server.services);

  expect((await searchTables(markers)).filter(({ matches }) => matches.length > 0)).toEqual([]);
  // Only ids remain, for as long as a backup may be restored.
  const revocations = await readRevocations(server.services.fileStorage);
  const targetValues = revocations.flatMap(({ target }) => Object.values(target));
  expect(targetValues.filter((value) => !Value.Check(Uuid, value))).toEqual([]);
  const realClock = { now: () => Date.now() + 36 * DAY_MS };
  await purgeRevocations({ ...server.services, realClock });
  expect(await listStoredFiles()).toEqual([]);
});

test("the user's sockets close", async () => {
  const user = await signUp(server);
  const socket = await connectSocket(server, user);
  await deleteAccount(server, user);
  expect(await socket.waitForClose()).toBeGreaterThanOrEqual(4000);
});

describe('a shared boat', () => {
  test('passes to the co-owner who joined first, who is told', async () => {
    const { ada, ben, cy, boat } = await createSyndicate(server);
    await database
      .updateTable('boatMembers')
      .set({ joinedAt: 1 })
      .where('userId', '=', cy.userId)
      .execute();
    await deleteAccount(server, ada);
    expect(await ben.pullRecord(boat.entityId)).toMatchObject({ ownerId: cy.userId });
    expect((await getLatestMail(server, cy)).subject).toContain('now the owner of Curlew');
  });

  test('keeps the balance of the deleted user under "Former member"', async () => {
    const { ada, ben, buildCost } = await createSyndicate(server);
    await ada.applyEntries(buildCost(ada));
    const page = await ben.pullPage();
    await deleteAccount(server, ada);

    const [member] = await pullRecords(ben, 'member', page);
    expect(member).toMatchObject({ displayName: 'Former member', leftAt: expect.any(Number) });
    expect(getBalances(await pullRecords(ben, 'cost', page))).toContainEqual({
      userId: member.userId,
      amount: '66.66',
      currency: 'EUR',
    });
  });

  test("sends tombstones for the deleted user's log only", async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    await ada.createTrip(boat);
    const trip = await ben.createTrip(boat);
    const { recordingId } = trip.fields.ranges[0];
    const note = buildLogEntryCreate({ userId: ben.userId, boatId: boat.entityId, recordingId });
    await ben.applyEntries(note);
    const page = await ada.pullPage();
    await deleteAccount(server, ben);

    const tombstones = (await ada.pullPage(page)).changes.filter(({ data }) => data === null);
    expect(tombstones.map(({ id }) => id)).toEqual([note.entityId, trip.entityId]);
  });

  test('keeps its invitation to an address that the deleted user never confirmed', async () => {
    const owner = await signUpSharer(server);
    const email = generateEmail();
    await sendInvitation(owner, owner.boat, email);
    await deleteAccount(server, await signUp(server, email));
    expect(await pullRecords(owner, 'invitation')).toMatchObject([{ email }]);
  });
});

describe('an unsent member notice', () => {
  async function deleteNamesake(displayName) {
    const user = await signUp(server);
    await user.applyEntries(buildUserUpdate(user.userId, { displayName }));
    await deleteAccount(server, user);
  }

  test('loses the name under which the deleted user left', async () => {
    const { ben, cy, boat } = await createSyndicate(server);
    await removeMember(ben, boat, ben);
    await ben.applyEntries(buildUserUpdate(ben.userId, { displayName: 'Benjamin' }));
    await deleteAccount(server, ben);
    expect((await getLatestMail(server, cy)).subject).toBe('Former member has left Curlew');
  });

  test('keeps the name of a namesake who left', async () => {
    const { ben, cy, boat } = await createSyndicate(server);
    await removeMember(ben, boat, ben);
    await deleteNamesake('Ben');
    expect((await getLatestMail(server, cy)).subject).toBe('Ben has left Curlew');
  });

  test('keeps the name of a namesake who was the owner', async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    await transferOwnership(ada, boat, ben);
    await deleteNamesake('Ada');
    expect((await getLatestMail(server, ben)).text).toContain('Ada has handed Curlew over');
  });

  test("without an actorId loses the deleted owner's name", async () => {
    const { ada, ben, boat } = await createSyndicate(server);
    await transferOwnership(ada, boat, ben);
    await sql`update queued_mails set payload = payload - 'actorId'`.execute(database);
    await deleteAccount(server, ada);
    expect((await getLatestMail(server, ben)).text).toContain('The owner has handed Curlew over');
  });
});

describe('the community', () => {
  test('a group passes to the member who joined first', async () => {
    const { ada, ben } = await setUpGroupChat(server);
    await deleteAccount(server, ada);
    expect((await ben.request('/groups')).body.groups).toMatchObject([{ ownerId: ben.userId }]);
  });

  test('an open group chat receives a tombstone for each message', async () => {
    const { ada, ben, threadId } = await setUpGroupChat(server);
    const { body: message } = await ada.sendMessage(threadId, 'Anchored in the bay');
    const socket = await connectSocket(server, ben);
    await socket.subscribe(`thread:${threadId}`);
    await deleteAccount(server, ada);

    expect(await socket.waitForEvent(`thread:${threadId}`, 'messageChanged')).toMatchObject({
      message: { id: message.id, isDeleted: true, body: '', version: message.version + 1 },
    });
  });

  test("a deletion does not deadlock with another member's message", async () => {
    const { ada, ben, threadId } = await setUpGroupChat(server);
    await ada.sendMessage(threadId, 'Anchored in the bay');
    const lock = await lockTable(server.services.settings.databaseUrl, 'messages');
    const messageResponse = ben.sendMessage(threadId, 'On our way');
    await lock.waitForWriter();
    const deletionResponse = deleteAccount(server, ada);
    await expect.poll(() => countBlockedQueries(database), { timeout: 15_000 }).toBe(2);
    await lock.release();

    const responses = await Promise.all([messageResponse, deletionResponse]);
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  test("a direct chat leaves the other user's inbox", async () => {
    const { ada, ben, threadId } = await setUpDirectChat(server);
    await ada.sendMessage(threadId, 'Ahoy');
    await deleteAccount(server, ada);
    expect(await ben.getInbox()).toEqual([]);
  });
});

describe('a float plan', () => {
  const getContactMail = () =>
    server.mailCatcher.messages.findLast(({ to }) => to === CONTACT_EMAIL);

  test('the contact of an open plan is told that no alert will come', async () => {
    const user = await signUpSharer(server);
    await armFloatPlan(server, user);
    await deleteAccount(server, user);
    expect(getContactMail().subject).toBe('The float plan of Curlew has ended without a check-in');
  });

  test('the account stays if the contact cannot be told', async () => {
    const user = await signUpSharer(server);
    await armFloatPlan(server, user);
    vi.spyOn(server.services.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP is down'));
    expect((await deleteAccount(server, user)).status).toBe(503);
    expect(await user.pullRecord(user.boat.entityId)).toMatchObject({ name: 'Curlew' });
  });

  test('an all-clear that was still queued is sent', async () => {
    const user = await signUpSharer(server);
    const link = await armFloatPlan(server, user);
    server.services.clock.advance(DAY_MS);
    await sendQueuedMails(server.services);
    await user.endLink(link);
    await deleteAccount(server, user);
    expect(getContactMail().subject).toBe('All clear: Curlew has checked in');
  });
});
