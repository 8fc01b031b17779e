import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

/** Papa Parse's own pattern misses a formula that has a line break or leading whitespace. */
const FORMULA_PATTERN = /^([\t\r]|\s*[=+\-@])/;

export interface CsvColumn<Row> {
  header: string;
  /** Return quantities as numbers: a string such as "-5" is escaped as a formula. */
  getValue: (row: Row) => string | number | null;
}

/** RFC 4180 text. Without the byte order mark, Excel does not read it as UTF-8. */
export function formatCsv<Row>(columns: readonly CsvColumn<Row>[], rows: readonly Row[]): string {
  const headers = columns.map((column) => column.header);
  const records = rows.map((row) => columns.map((column) => column.getValue(row)));
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([headers, ...records], { escapeFormulae: FORMULA_PATTERN })
  );
}
