import { expect, test } from 'vitest';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { signUp } from '../../../test/api-client';
import { createBackup } from '../../../test/backup';
import { buildEntry } from '../../../test/entries';
import { pullRecords } from '../../../test/syndicate';
import { useTestServer } from '../../../test/use-test-server';
import { runPeriodicTasks } from '../../jobs/periodic-tasks';
import { getAppliedEntryIds } from './receipts';

const server = await useTestServer();
const { database, clock } = server.services;

function purgeAfterDays(dayCount) {
  clock.advance(dayCount * DAY_MS);
  return runPeriodicTasks(server.services);
}

/** Applies `entry`, removes its effect with a restore, and returns its replay. */
async function createReplay(client, entry) {
  const restoreBackup = await createBackup(database);
  const [receipt] = (await client.request('/sync/push', { entries: [entry] })).body.receipts;
  await restoreBackup();
  return { ...entry, receipt };
}

test.each([
  [34, 3],
  [36, 0],
])('after %i days, a boat, a chunk and a trip have %i receipts', async (dayCount, expected) => {
  const client = await signUp(server);
  await client.createTrip(await client.createBoat());
  await purgeAfterDays(dayCount);
  expect(await getAppliedEntryIds(database, client.userId)).toHaveLength(expected);
});

test('an entry that is resent two years later is not applied again', async () => {
  const client = await signUp(server);
  const [firstBoat, secondBoat] = [await client.createBoat(), await client.createBoat()];
  const { entityId } = await client.createTrip(firstBoat);
  const buildMove = ({ scopeId }, boat) =>
    buildEntry('trip.move', { scopeId, entityId }, { boatId: boat.entityId });
  const firstMove = buildMove(firstBoat, secondBoat);
  await client.applyEntries(firstMove, buildMove(secondBoat, firstBoat));
  await purgeAfterDays(730);

  await client.applyEntries(firstMove);

  expect(await pullRecords(client, 'trip')).toMatchObject([{ boatId: firstBoat.entityId }]);
});

test('a late replay is applied although the receipt of its previous entry is purged', async () => {
  const client = await signUp(server);
  const boat = await client.createBoat();
  const replay = await createReplay(client, buildEntry('boat.update', boat, { name: 'Tern' }));
  await purgeAfterDays(180);

  await client.applyEntries(replay);

  expect(await client.pullRecord(boat.entityId)).toMatchObject({ name: 'Tern' });
});

test('a late replay does not overwrite a later edit', async () => {
  const client = await signUp(server);
  const boat = await client.createBoat();
  const replay = await createReplay(client, buildEntry('boat.update', boat, { name: 'Earlier' }));
  await client.applyEntries(buildEntry('boat.update', boat, { name: 'Later' }));
  await purgeAfterDays(180);

  await client.applyEntries(replay);

  expect(await client.pullRecord(boat.entityId)).toMatchObject({ name: 'Later' });
});
