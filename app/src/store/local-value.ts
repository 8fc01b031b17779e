import { map, type Observable } from 'rxjs';
import type { Store } from './store';
import type { RowReader, Transaction } from './transaction';

/** A JSON value that never syncs. Unlike `database.localStorage`, it joins a transaction. */
interface LocalValue<Value> {
  getValue: (reader: RowReader) => Promise<Value>;
  observeValue: (store: Store) => Observable<Value>;
  setValue: (transaction: Transaction, value: Value) => void;
}

export function defineLocalValue<Value>(key: string, defaultValue: Value): LocalValue<Value> {
  const parseRow = (row?: { value: string }) =>
    row ? (JSON.parse(row.value) as Value) : defaultValue;

  return {
    getValue: async (reader) => parseRow((await reader.getRowsBy('local_value', 'id', [key]))[0]),
    observeValue: (store) => store.observeRow('local_value', key).pipe(map(parseRow)),
    setValue: (transaction, value) =>
      transaction.putRows('local_value', [{ id: key, value: JSON.stringify(value) }]),
  };
}
