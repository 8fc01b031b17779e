import { Q, type Database, type Model } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import type { Rows, TableName } from './schema';

export interface RowReader {
  /** The rows whose `column` equals one of `values`, in no particular order. */
  getRowsBy: <Table extends TableName>(
    table: Table,
    column: keyof Rows[Table] & string,
    values: string[],
  ) => Promise<Rows[Table][]>;
}

/** Buffers writes for one atomic batch. Its reads include the buffered writes. */
export interface Transaction extends RowReader {
  /** Inserts or replaces by `id`. */
  putRows: <Table extends TableName>(table: Table, rows: Rows[Table][]) => void;
  deleteRows: (table: TableName, rows: { id: string }[]) => void;
}

/** Buffered rows by id. Null is a deletion. */
type TableWrites<Table extends TableName> = Map<string, Rows[Table] | null>;

/** Must be called inside `database.write`. */
export async function runTransaction<Result>(
  database: Database,
  committed: RowReader,
  work: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  const writesByTable = new Map<TableName, TableWrites<TableName>>();

  function getWrites<Table extends TableName>(table: Table) {
    if (!writesByTable.has(table)) writesByTable.set(table, new Map());
    return writesByTable.get(table) as TableWrites<Table>;
  }

  const result = await work({
    async getRowsBy(table, column, values) {
      const committedRows = await committed.getRowsBy(table, column, values);
      const writes = getWrites(table);
      const valueSet = new Set<unknown>(values);
      return [
        ...committedRows.filter((row) => !writes.has(row.id)),
        ...[...writes.values()].flatMap((row) => (row && valueSet.has(row[column]) ? [row] : [])),
      ];
    },
    putRows(table, rows) {
      for (const row of rows) getWrites(table).set(row.id, row);
    },
    deleteRows(table, rows) {
      for (const row of rows) getWrites(table).set(row.id, null);
    },
  });
  await commitWrites(database, writesByTable);
  return result;
}

async function commitWrites(
  database: Database,
  writesByTable: Map<TableName, TableWrites<TableName>>,
) {
  const changedTables = await Promise.all(
    [...writesByTable]
      .filter(([, writes]) => writes.size > 0)
      .map(async ([table, writes]) => {
        const collection = database.get(table);
        const models = await collection.query(Q.where('id', Q.oneOf([...writes.keys()]))).fetch();
        return {
          collection,
          writes,
          modelsById: new Map(models.map((model) => [model.id, model])),
        };
      }),
  );

  // WatermelonDB requires that nothing is awaited between preparing a model and its batch.
  const prepared: Model[] = [];
  for (const { collection, writes, modelsById } of changedTables) {
    for (const [id, row] of writes) {
      const model = modelsById.get(id);
      if (model && row) {
        // A failed batch leaves its changes in the cached model, so every column is replaced.
        prepared.push(
          model.prepareUpdate(() => {
            model._raw = sanitizedRaw(row, collection.schema);
          }),
        );
      } else if (row) {
        prepared.push(collection.prepareCreateFromDirtyRaw(row));
      } else if (model) {
        prepared.push(model.prepareDestroyPermanently());
      }
    }
  }
  if (prepared.length > 0) await database.batch(prepared);
}
