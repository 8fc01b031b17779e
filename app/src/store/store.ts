import { Database, Model, Q } from '@nozbe/watermelondb';
import type { Clause } from '@nozbe/watermelondb/QueryDescription';
import { filter, switchMap, type Observable } from 'rxjs';
import type { Services } from '../services/services';
import { migrations, schema, type Rows, type TableName } from './schema';
import { runTransaction, type RowReader, type Transaction } from './transaction';

/** One account's database, read and written as plain rows. */
export interface Store extends RowReader {
  getRows: <Table extends TableName>(table: Table, ...clauses: Clause[]) => Promise<Rows[Table][]>;
  countRows: (table: TableName, ...clauses: Clause[]) => Promise<number>;
  /** Emits the result of `read` on subscription and after each commit to one of `tables`. */
  observeTables: <Result>(tables: TableName[], read: () => Promise<Result>) => Observable<Result>;
  observeRow: <Table extends TableName>(
    table: Table,
    id: string,
  ) => Observable<Rows[Table] | undefined>;
  /** Transactions run one at a time, so `work` must not start another or use the network. */
  runTransaction: <Result>(
    work: (transaction: Transaction) => Result | Promise<Result>,
  ) => Promise<Result>;
  /** Deletes every row. Reads that start meanwhile throw. */
  eraseDatabase: () => Promise<void>;
}

const modelClasses = Object.keys(schema.tables).map(
  (tableName) =>
    class extends Model {
      static override table = tableName;
    },
);

export function openStore(
  services: Pick<Services, 'createDatabaseAdapter'>,
  userId: string,
): Store {
  const adapter = services.createDatabaseAdapter({ name: `account-${userId}`, schema, migrations });
  const database = new Database({ adapter, modelClasses });

  const store: Store = {
    // Raw rows bypass the model cache, which is never evicted, is searched linearly on Android,
    // and is not rolled back when a batch fails.
    getRows: (table, ...clauses) => database.get(table).query(clauses).unsafeFetchRaw(),

    getRowsBy: async (table, column, values) =>
      values.length === 0 ? [] : store.getRows(table, Q.where(column, Q.oneOf([...values]))),

    countRows: (table, ...clauses) => database.get(table).query(clauses).fetchCount(),

    observeTables: (tables, read) => database.withChangesForTables(tables).pipe(switchMap(read)),

    observeRow: (table, id) =>
      database.withChangesForTables([table]).pipe(
        filter((changes: { record: Model }[] | null) =>
          changes ? changes.some(({ record }) => record.id === id) : true,
        ),
        switchMap(async () => (await store.getRowsBy(table, 'id', [id]))[0]),
      ),

    runTransaction: (work) => database.write(() => runTransaction(database, store, work)),
    eraseDatabase: () => database.write(() => database.unsafeResetDatabase()),
  };
  return store;
}
