import type { Fix } from '@boat-logging/core/track/types';
import Papa from 'papaparse';

const REQUIRED_COLUMNS = ['t', 'lat', 'lon'];
/** A time without an offset would depend on the time zone of the machine that reads it. */
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

export class FixLogError extends Error {
  override name = 'FixLogError';
}

/** The cells of one line by column name. */
interface LogLine {
  lineNumber: number;
  cells: Map<string, string>;
}

/**
 * Parses CSV with the header `t,lat,lon,sogKn,cogDeg,accuracyM`, keeping the order of its lines.
 * The last three columns may be empty or absent. Throws `FixLogError`, naming line and column.
 */
export function parseFixLog(text: string): Fix[] {
  const { data } = Papa.parse<string[]>(text, { delimiter: ',', transform: (cell) => cell.trim() });
  const [header, ...rows] = data
    .map((values, index) => ({ values, lineNumber: index + 1 }))
    .filter(({ values }) => values.some((value) => value !== ''));

  const columns = header?.values ?? [];
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new FixLogError(`The header lacks these columns: ${missingColumns.join(', ')}`);
  }
  if (rows.length === 0) throw new FixLogError('The log has a header but no fixes');

  return rows.map(({ values, lineNumber }) => {
    if (values.length !== columns.length) {
      throw new FixLogError(
        `Line ${lineNumber}: expected ${columns.length} values, got ${values.length}`,
      );
    }
    const cells = new Map(columns.map((column, index) => [column, values[index] ?? '']));
    return parseFix({ lineNumber, cells });
  });
}

function parseFix(line: LogLine): Fix {
  return {
    t: parseTime(line),
    lat: parseCoordinate(line, 'lat', 90),
    lon: parseCoordinate(line, 'lon', 180),
    sogKn: parseOptionalNumber(line, 'sogKn'),
    cogDeg: parseOptionalNumber(line, 'cogDeg'),
    accuracyM: parseOptionalNumber(line, 'accuracyM'),
  };
}

function parseTime(line: LogLine): number {
  const cell = line.cells.get('t') ?? '';
  const time = ISO_TIME_PATTERN.test(cell) ? Date.parse(cell) : NaN;
  if (Number.isNaN(time)) throw createCellError(line, 't', 'an ISO 8601 time with Z or an offset');
  return time;
}

function parseCoordinate(line: LogLine, column: 'lat' | 'lon', limitDeg: number): number {
  const value = parseOptionalNumber(line, column);
  if (value === null || Math.abs(value) > limitDeg) {
    throw createCellError(line, column, `a number from -${limitDeg} to ${limitDeg}`);
  }
  return value;
}

function parseOptionalNumber(line: LogLine, column: keyof Fix): number | null {
  const cell = line.cells.get(column) ?? '';
  if (cell === '') return null;
  const value = Number(cell);
  if (!Number.isFinite(value)) throw createCellError(line, column, 'a number');
  return value;
}

function createCellError(line: LogLine, column: keyof Fix, expected: string): FixLogError {
  const cell = JSON.stringify(line.cells.get(column)?.slice(0, 40));
  return new FixLogError(`Line ${line.lineNumber}: ${column} must be ${expected}, got ${cell}`);
}
