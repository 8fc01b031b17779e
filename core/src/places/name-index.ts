import { memoize } from 'es-toolkit/function';
import { findFirstIndex, findNearbyIndex } from './binary-search';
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
    const partialStart = findNearbyIndex(start, recordCount, (index) => getKey(index) !== key);
    const maxEnd = Math.min(recordCount, partialStart + maxPartialCount);
    const end = findNearbyIndex(partialStart, maxEnd, (index) => !getKey(index).startsWith(key));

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
