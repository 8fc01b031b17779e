import { memoize } from 'es-toolkit/function';
import type { PlaceTable } from './place-table';
import { NAME_INDEX_RECORD } from './places-file';
import { getSearchKey, splitWords } from './search-words';

export interface NameMatch {
  row: number;
  isAtStart: boolean;
  isAtEnd: boolean;
}

export interface NameIndex {
  /**
   * Finds the names that contain `key` from the start of a word: all that end with it, and the
   * alphabetically first `maxPartialCount` that continue after it.
   */
  findMatches: (key: string, maxPartialCount: number) => NameMatch[];
}

/** The first index in [start, end) where the monotonic `predicate` is true, or `end`. */
function findFirstIndex(start: number, end: number, predicate: (index: number) => boolean): number {
  // Most ranges of matches are empty, and then one comparison is enough.
  if (start === end || predicate(start)) return start;
  let low = start + 1;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Binary search over `records`. Only the names that it visits are normalised. */
export function createNameIndex(table: PlaceTable, records: string): NameIndex {
  const recordCount = NAME_INDEX_RECORD.countRecords(records);
  const getRow = (index: number) => NAME_INDEX_RECORD.readField(records, index, 'row');
  const getWordIndex = (index: number) => NAME_INDEX_RECORD.readField(records, index, 'wordIndex');
  const getKey = memoize((index: number) =>
    getSearchKey(splitWords(table.getName(getRow(index))).slice(getWordIndex(index))),
  );

  function findMatches(key: string, maxPartialCount: number): NameMatch[] {
    const start = findFirstIndex(0, recordCount, (index) => getKey(index) >= key);
    let partialStart = start;
    while (partialStart < recordCount && getKey(partialStart) === key) partialStart++;
    const maxEnd = Math.min(recordCount, partialStart + maxPartialCount);
    const end = findFirstIndex(partialStart, maxEnd, (index) => !getKey(index).startsWith(key));

    const matches: NameMatch[] = [];
    for (let index = start; index < end; index++) {
      matches.push({
        row: getRow(index),
        isAtStart: getWordIndex(index) === 0,
        isAtEnd: index < partialStart,
      });
    }
    return matches;
  }

  return { findMatches };
}
