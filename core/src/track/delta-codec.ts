import { fromByteArray } from 'base64-js';
import { PbfWriter } from 'pbf';
import { decodeVarints, MAX_VARINT_BYTES } from './varints';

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

/** The version and the row count. */
const HEADER_LENGTH = 2;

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
  const maxByteCount =
    (HEADER_LENGTH + format.maxRowCount * format.columns.length) * MAX_VARINT_BYTES;
  assertInRange('data length', data.length, 4, Math.ceil(maxByteCount / 3) * 4);

  const values = decodeVarints(data);
  const [version, rowCount = 0] = values;
  if (version !== format.version) throw new Error(`format version ${version} is not supported`);
  assertInRange('row count', rowCount, 1, format.maxRowCount);
  const expectedLength = HEADER_LENGTH + rowCount * format.columns.length;
  if (values.length < expectedLength) throw new Error('data is truncated');
  if (values.length > expectedLength) throw new Error(`data continues after row ${rowCount}`);
  accumulateDeltas(values, format);

  let index = HEADER_LENGTH;
  const readValue = () => values[index++] ?? NaN;
  const rows: DecodedRow[] = [];
  while (rows.length < rowCount) rows.push(readRow(readValue));
  return rows;
}

/** Replaces each zigzag difference after the header with its column's value. */
function accumulateDeltas(values: number[], { columns }: DeltaFormat<string>): void {
  const columnCount = columns.length;
  columns.forEach(({ name, scale, min, max }, columnIndex) => {
    let scaledValue = 0;
    for (let index = HEADER_LENGTH + columnIndex; index < values.length; index += columnCount) {
      const zigzag = values[index] ?? NaN;
      scaledValue += zigzag & 1 ? (zigzag + 1) / -2 : zigzag / 2;
      const value = scaledValue / scale;
      assertInRange(name, value, min, max);
      values[index] = value;
    }
  });
}

function assertInRange(name: string, value: number, min: number, max: number): void {
  // The comparison is negated so that NaN fails it.
  if (!(value >= min && value <= max)) {
    throw new RangeError(`${name} ${value} is outside [${min}, ${max}]`);
  }
}
