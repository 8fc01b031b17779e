import { createRecordFormat } from './record-format';

/**
 * The format of places.json. Tables are strings of fixed-width records, so the file is a few
 * thousand literals in the phone bundle and a query decodes only the rows that it reads.
 */
export interface PlacesFile {
  /** Region, country and abbreviations: "Rhode Island|United States|RI US". */
  areas: string[];
  bands: LatitudeBand[];
  /** Names in row order, `NAMES_PER_PAGE` to a string. */
  namePages: string[];
  /** `PLACE_RECORD`s in row order. */
  records: string;
  /** `NAME_INDEX_RECORD`s sorted by search key: one table for prominent places, one for the rest. */
  nameIndexes: string[];
}

/** Consecutive rows, in order of longitude. */
export interface LatitudeBand {
  firstRow: number;
  rowCount: number;
  south: number;
  north: number;
  /** An index into `DETAIL_LEVELS`. */
  detailLevel: number;
}

/**
 * Each level holds the most prominent remaining place in each cell of its grid, and is read by charts
 * spanning at most `maxSpanDeg`. This bounds the rows that a chart reads at any scale.
 */
export const DETAIL_LEVELS = [
  { cellSizeDeg: 3, maxSpanDeg: Infinity },
  { cellSizeDeg: 0.5, maxSpanDeg: 16 },
  { cellSizeDeg: 0.125, maxSpanDeg: 4 },
  { cellSizeDeg: null, maxSpanDeg: 1 },
] as const;

export const TEXT_SEPARATOR = '|';
export const NAMES_PER_PAGE = 128;
/** Positions are stored to the nearest 55 m, as offsets from 90°S and 180°W. */
export const STEPS_PER_DEGREE = 2000;

export const PLACE_RECORD = createRecordFormat({
  latSteps: 3,
  lonSteps: 3,
  areaIndex: 2,
  kindIndex: 1,
  prominence: 1,
});

/** The search key is that of the row's name from word `wordIndex` onwards. */
export const NAME_INDEX_RECORD = createRecordFormat({ row: 3, wordIndex: 1 });
