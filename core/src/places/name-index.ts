import type { PlaceTable } from './place-table';
import { NAME_INDEX_RECORD } from './places-file';
import { getSearchKey, splitWords } from './search-words';

/** Bounds the cost of a short prefix. Exact matches sort first, so they are the last to be cut. */
const MAX_MATCH_COUNT = 400;

export interface NameMatch {
  row: number;
  isAtStart: boolean;
  isAtEnd: boolean;
}

/** The first index in [start, end) where the monotonic `predicate` is true, or `end`. */
function findFirstIndex(start: number, end: number, predicate: (index: number) => boolean): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Finds the names whose search key contains `key` from the start of a word. */
export function findNameMatches(table: PlaceTable, nameIndex: string, key: string): NameMatch[] {
  const getRow = (index: number) => NAME_INDEX_RECORD.readField(nameIndex, index, 'row');
  const getWordIndex = (index: number) =>
    NAME_INDEX_RECORD.readField(nameIndex, index, 'wordIndex');
  const getKey = (index: number) =>
    getSearchKey(splitWords(table.getName(getRow(index))).slice(getWordIndex(index)));

  const recordCount = NAME_INDEX_RECORD.countRecords(nameIndex);
  const start = findFirstIndex(0, recordCount, (index) => getKey(index) >= key);
  const maxEnd = Math.min(recordCount, start + MAX_MATCH_COUNT);
  const end = findFirstIndex(start, maxEnd, (index) => !getKey(index).startsWith(key));
  const exactEnd = findFirstIndex(start, end, (index) => getKey(index) !== key);

  const matches: NameMatch[] = [];
  for (let index = start; index < end; index++) {
    matches.push({
      row: getRow(index),
      isAtStart: getWordIndex(index) === 0,
      isAtEnd: index < exactEnd,
    });
  }
  return matches;
}
