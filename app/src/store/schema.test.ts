import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import { expect, test } from 'vitest';
import { getEntries } from '../../test/test-log';
import { setUpTestPhones } from '../../test/test-phone';
import { getTripPoints } from '../features/trips/queries';

const DUMP = readFileSync(join(import.meta.dirname, '../../test/database-version-1.sql'), 'utf8');
const USER_ID = 'bcad58ce-4bab-42b2-97e1-fc24f535fb4b';
const DUMPED_AT = Date.UTC(2026, 5, 1, 10, 5);

const { createPhone } = await setUpTestPhones();

async function openVersion1Database() {
  const emptyPhone = createPhone();
  await emptyPhone.waitUntilLoaded();
  new SqliteDatabase(join(emptyPhone.directory, `account-${USER_ID}.db`)).exec(DUMP).close();
  const session = JSON.stringify({ userId: USER_ID, tokens: null });
  await emptyPhone.device.services.secureStore.setItem('session', session);

  const phone = emptyPhone.relaunchApp((device) => {
    device.now = DUMPED_AT;
    device.isOnline$.next(false);
  });
  await phone.waitUntilLoaded();
  return phone;
}

test('a database of version 1 keeps its trip, track and note', async () => {
  const phone = await openVersion1Database();

  const [trip] = await phone.getTrips();

  expect(trip).toMatchObject({ title: 'Evening sail', syncState: 'pending' });
  expect(await getTripPoints(phone.account, trip)).toHaveLength(25);
  expect(await getEntries(phone, trip.id, 'note')).toMatchObject([
    { content: { text: 'Cast off' } },
  ]);
});

test('a database of version 1 keeps its unsent changes', async () => {
  const phone = await openVersion1Database();

  const entries = await phone.account.store.getRowsBy('outbox', 'status', ['queued']);

  expect(entries.map(({ name }) => name)).toEqual(['trip.update', 'cost.create']);
});

test('a database of version 1 resumes its running trip', async () => {
  const phone = await openVersion1Database();

  const trip = await phone.account.recorder.stopTrip();

  expect(trip.distanceNm).toBeCloseTo(0.3, 1);
});
