/** Digits are the printable ASCII characters from "#" to "~", one byte each in JSON and Hermes. */
const FIRST_DIGIT_CODE = 35;
const RADIX = 92;

export interface RecordFormat<Field extends string> {
  encodeRecord: (values: Record<Field, number>) => string;
  countRecords: (table: string) => number;
  readField: (table: string, recordIndex: number, field: Field) => number;
}

function encodeField(field: string, value: number, digitCount: number): string {
  if (!Number.isInteger(value) || value < 0 || value >= RADIX ** digitCount) {
    throw new RangeError(
      `${field} must be an integer in [0, ${RADIX ** digitCount}), got ${value}`,
    );
  }
  let digits = '';
  for (let exponent = digitCount - 1; exponent >= 0; exponent--) {
    digits += String.fromCharCode(
      FIRST_DIGIT_CODE + (Math.floor(value / RADIX ** exponent) % RADIX),
    );
  }
  return digits;
}

/** Fixed-width text records of unsigned integers. A table is their concatenation. */
export function createRecordFormat<Field extends string>(
  digitCounts: Record<Field, number>,
): RecordFormat<Field> {
  const fields = Object.keys(digitCounts) as Field[];
  const offsets = { ...digitCounts };
  let recordLength = 0;
  for (const field of fields) {
    offsets[field] = recordLength;
    recordLength += digitCounts[field];
  }

  return {
    encodeRecord: (values) =>
      fields.map((field) => encodeField(field, values[field], digitCounts[field])).join(''),
    countRecords: (table) => table.length / recordLength,
    readField: (table, recordIndex, field) => {
      const start = recordIndex * recordLength + offsets[field];
      const end = start + digitCounts[field];
      let value = 0;
      for (let index = start; index < end; index++) {
        value = value * RADIX + table.charCodeAt(index) - FIRST_DIGIT_CODE;
      }
      return value;
    },
  };
}
