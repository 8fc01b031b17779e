import { memoize } from 'es-toolkit/function';
import { getDistanceNm, type Coordinates } from '../geo/coordinates';
import { findNameMatches, type NameMatch } from './name-index';
import type { PlaceTable } from './place-table';
import { getCanonicalWord, getSearchKey, splitWords } from './search-words';

/** Longer than any name with its region and country. */
const QUERY_MAX_LENGTH = 200;

// Scores are in units of prominence: 10 equals a tenfold population.
const WHOLE_NAME_SCORE = 25;
const NAME_START_SCORE = 8;
const NAME_END_SCORE = 6;
const TENFOLD_DISTANCE_PENALTY = 15;
/** Places within about this distance count as equally near. */
const LOCAL_DISTANCE_NM = 20;

export interface SearchOptions {
  limit: number;
  near?: Coordinates | null;
}

/** The last word may be incomplete ("St" of Stockholm), and "oe" or "ue" may spell ø, ö or ü. */
function getQueryKeys(words: string[]): string[] {
  const key = getSearchKey(words);
  const incompleteKey = getSearchKey(words.slice(0, -1)) + (words.at(-1) ?? '');
  return [...new Set([key, incompleteKey, key.replace(/([ou])e(?=.)/g, '$1')])];
}

function getMatchScore({ isAtStart, isAtEnd }: NameMatch): number {
  if (isAtStart) return isAtEnd ? WHOLE_NAME_SCORE : NAME_START_SCORE;
  return isAtEnd ? NAME_END_SCORE : 0;
}

/** Returns a function from a query to the matching rows, best first. */
export function createPlaceSearch(table: PlaceTable, nameIndexes: string[]) {
  const splitAreaWords = memoize(splitWords);

  function matchesQualifiers(row: number, qualifiers: string[]): boolean {
    const words = [...splitWords(table.getName(row)), ...splitAreaWords(table.getArea(row))];
    return qualifiers.every((qualifier) =>
      words.some(
        (word) =>
          word.startsWith(qualifier) || getCanonicalWord(word) === getCanonicalWord(qualifier),
      ),
    );
  }

  /** Reads as many leading words as possible as the name, and the remainder as qualifiers. */
  function findMatches(text: string): NameMatch[] {
    const words = splitWords(text);
    for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount--) {
      const qualifiers = words.slice(nameWordCount);
      const matches = getQueryKeys(words.slice(0, nameWordCount))
        .flatMap((key) => nameIndexes.flatMap((index) => findNameMatches(table, index, key)))
        .filter(({ row }) => qualifiers.length === 0 || matchesQualifiers(row, qualifiers));
      if (matches.length > 0) return matches;
    }
    return [];
  }

  function getScore(match: NameMatch, near: SearchOptions['near']): number {
    const distanceNm = near ? getDistanceNm(near, table.getCoordinates(match.row)) : 0;
    const penalty = TENFOLD_DISTANCE_PENALTY * Math.log10(1 + distanceNm / LOCAL_DISTANCE_NM);
    return getMatchScore(match) + table.getProminence(match.row) - penalty;
  }

  return function searchRows(query: string, { limit, near }: SearchOptions): number[] {
    if (query.length > QUERY_MAX_LENGTH) return [];
    const [name = '', ...areaNames] = query.split(',');
    const qualifiers = areaNames.flatMap(splitWords);
    const matches = findMatches(name);
    const qualifiedMatches =
      qualifiers.length > 0 ? matches.filter(({ row }) => matchesQualifiers(row, qualifiers)) : [];

    // An area that the gazetteer does not know ("Sóller, Mallorca") is ignored.
    const rows = (qualifiedMatches.length > 0 ? qualifiedMatches : matches)
      .map((match) => ({ row: match.row, score: getScore(match, near) }))
      .sort((first, second) => second.score - first.score)
      .map(({ row }) => row);
    return [...new Set(rows)].slice(0, limit);
  };
}
