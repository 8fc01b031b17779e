import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { logger } from '@nozbe/watermelondb/utils/common';
import { expect, test, vi } from 'vitest';
import { saveServerRecords } from './replica';
import { openStore } from './store';

logger.silence();

const ROW = { id: 'key', value: 'first' };

async function openStoreWithRow() {
  let adapter;
  const createDatabaseAdapter = ({ schema, migrations }) =>
    (adapter = new SQLiteAdapter({ dbName: ':memory:', schema, migrations }));
  const store = openStore({ createDatabaseAdapter }, 'user');
  await store.runTransaction((transaction) => transaction.putRows('local_value', [ROW]));
  return { store, adapter };
}

test('a transaction reads its own writes', async () => {
  const { store } = await openStoreWithRow();

  const rows = await store.runTransaction((transaction) => {
    transaction.deleteRows('local_value', [ROW]);
    transaction.putRows('local_value', [{ ...ROW, id: 'other' }]);
    return transaction.getRowsBy('local_value', 'value', [ROW.value]);
  });

  expect(rows).toEqual([{ ...ROW, id: 'other' }]);
});

test('a transaction that throws writes nothing', async () => {
  const { store } = await openStoreWithRow();

  const result = store.runTransaction((transaction) => {
    transaction.deleteRows('local_value', [ROW]);
    throw new Error('Refused');
  });

  await expect(result).rejects.toThrow('Refused');
  expect(await store.getRows('local_value')).toMatchObject([ROW]);
});

test('a row whose deletion failed can still be updated', async () => {
  const { store, adapter } = await openStoreWithRow();
  const error = new Error('disk is full');
  vi.spyOn(adapter, 'batch').mockImplementationOnce((_, callback) => callback({ error }));
  const deletion = store.runTransaction((transaction) =>
    transaction.deleteRows('local_value', [ROW]),
  );
  await expect(deletion).rejects.toBe(error);

  const updatedRow = { ...ROW, value: 'second' };
  await store.runTransaction((transaction) => transaction.putRows('local_value', [updatedRow]));

  expect(await store.getRows('local_value')).toMatchObject([updatedRow]);
});

test("a tombstone from a trip's former boat does not delete it", async () => {
  const { store } = await openStoreWithRow();
  const value = { id: 'trip', boatId: 'new', startedAt: 0, endedAt: 1, distanceNm: 1, ranges: [] };

  await store.runTransaction((transaction) =>
    saveServerRecords(transaction, 'trip', [
      { id: 'trip', scopeId: 'new', value, epoch: null },
      { id: 'trip', scopeId: 'former', value: null, epoch: null },
    ]),
  );

  expect(await store.getRows('trip')).toMatchObject([{ scope_id: 'new' }]);
});
