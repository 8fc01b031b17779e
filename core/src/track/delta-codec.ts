import { fromByteArray, toByteArray } from 'base64-js';
import { PbfReader, PbfWriter } from 'pbf';

/** A numeric field, stored as the integer `round(value * scale)`. Both bounds are inclusive. */
interface Column<Name extends string> {
  name: Name;
  scale: number;
  min: number;
  max: number;
}

/**
 * Base64 of a version byte, a varint row count, and then each row's values as zigzag varint
 * differences from the previous row.
 */
export interface DeltaFormat<Name extends string> {
  version: number;
  maxRowCount: number;
  columns: readonly Column<Name>[];
}

export type Row<Name extends string> = Record<Name, number>;

const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;
/** The length of the largest safe integer as a varint. */
const MAX_VARINT_BYTES = 8;

/** Throws `RangeError` if the row count or a value is outside the format's bounds. */
export function encodeRows<Name extends string>(
  format: DeltaFormat<Name>,
  rows: readonly Row<Name>[],
): string {
  assertInRange('row count', rows.length, 1, format.maxRowCount);
  const writer = new PbfWriter();
  writer.writeVarint(format.version);
  writer.writeVarint(rows.length);

  let previousRow: Row<Name> | undefined;
  for (const row of rows) {
    for (const { name, scale, min, max } of format.columns) {
      assertInRange(name, row[name], min, max);
      const previousValue = previousRow?.[name] ?? 0;
      writer.writeSVarint(Math.round(row[name] * scale) - Math.round(previousValue * scale));
    }
    previousRow = row;
  }
  return fromByteArray(writer.finish());
}

/**
 * `readRow` must call `readValue` once for each column, in order. Throws if `data` is malformed,
 * oversized or holds a value outside the format's bounds.
 */
export function decodeRows<DecodedRow>(
  format: DeltaFormat<string>,
  data: string,
  readRow: (readValue: () => number) => DecodedRow,
): DecodedRow[] {
  const maxByteCount = (2 + format.maxRowCount * format.columns.length) * MAX_VARINT_BYTES;
  assertInRange('data length', data.length, 4, Math.ceil(maxByteCount / 3) * 4);
  if (data.length % 4 !== 0 || !BASE64_PATTERN.test(data)) throw new Error('data is not base64');

  const reader = new PbfReader(toByteArray(data));
  const version = reader.readVarint();
  if (version !== format.version) throw new Error(`format version ${version} is not supported`);
  const rowCount = reader.readVarint();
  assertInRange('row count', rowCount, 1, format.maxRowCount);

  const readValue = createValueReader(reader, format);
  const rows: DecodedRow[] = [];
  while (rows.length < rowCount) rows.push(readRow(readValue));
  if (reader.pos < reader.length) throw new Error(`data continues after row ${rowCount}`);
  return rows;
}

/** Each call of the result reads the next column, and the first again after the last. */
function createValueReader(reader: PbfReader, format: DeltaFormat<string>): () => number {
  const columnStates = format.columns.map((column) => ({ column, scaledValue: 0 }));
  let valueCount = 0;
  return () => {
    const state = columnStates[valueCount++ % columnStates.length];
    if (!state) throw new Error('format has no columns');
    if (reader.pos >= reader.length) throw new Error('data is truncated');
    state.scaledValue += reader.readSVarint();
    const { name, scale, min, max } = state.column;
    const value = state.scaledValue / scale;
    assertInRange(name, value, min, max);
    return value;
  };
}

function assertInRange(name: string, value: number, min: number, max: number): void {
  // The comparison is negated so that NaN fails it.
  if (!(value >= min && value <= max)) {
    throw new RangeError(`${name} ${value} is outside [${min}, ${max}]`);
  }
}
