import { expect, test } from 'vitest';
import { encodeOutline } from '@boat-logging/core/track/outline';
import { signUp } from '../../../test/api-client';
import { createBackup } from '../../../test/backup';
import { buildRecording, buildTripCreate } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const client = await signUp(server);

/** Uploads the same points at every call. Returns the entry of their trip, which is not pushed. */
async function uploadTrack(boat, fields = {}) {
  const { userId } = client;
  const { entries, range, points } = buildRecording(userId);
  await client.applyEntries(...entries);
  const outline = encodeOutline(points);
  return buildTripCreate({ userId, boatId: boat.entityId, ranges: [range], outline, ...fields });
}

test('an import of a trip that the boat has recorded is rejected', async () => {
  const boat = await client.createBoat();
  await client.applyEntries(await uploadTrack(boat));
  const outcomes = await client.pushEntries(await uploadTrack(boat, { origin: 'imported' }));
  expect(outcomes).toMatchObject([{ error: { code: 'duplicate_trip' } }]);
});

test('an accepted import survives a restore in which a matching trip returns first', async () => {
  const boat = await client.createBoat();
  const importedTrip = await uploadTrack(boat, { origin: 'imported' });
  const restoreBackup = await createBackup(server.services.database);
  const [receipt] = (await client.request('/sync/push', { entries: [importedTrip] })).body.receipts;
  await restoreBackup();
  await client.applyEntries(await uploadTrack(boat));

  const outcomes = await client.pushEntries({ ...importedTrip, receipt });

  expect(outcomes).toMatchObject([{ status: 'applied' }]);
});
