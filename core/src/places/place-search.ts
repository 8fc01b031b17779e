import { memoize } from 'es-toolkit/function';
import { getDistanceNm, type Coordinates } from '../geo/coordinates';
import type { NameIndex, NameMatch } from './name-index';
import type { Place } from './place';
import type { PlaceTable } from './place-table';
import { getCanonicalWord, getSearchKey, splitWords } from './search-words';

/** Longer than any name with its region and country. */
const QUERY_MAX_LENGTH = 200;
/** Bounds the cost of a short prefix, per name index. */
const MAX_PARTIAL_MATCH_COUNT = 100;

// Scores are in units of prominence: 10 equals a tenfold population.
const WHOLE_NAME_SCORE = 35;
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

const isWholeName = (match: NameMatch) => match.isAtStart && match.isAtEnd;

function getMatchScore({ isAtStart, isAtEnd }: NameMatch): number {
  if (isAtStart) return isAtEnd ? WHOLE_NAME_SCORE : NAME_START_SCORE;
  return isAtEnd ? NAME_END_SCORE : 0;
}

/** Returns a function from a query to the matching places, best first. */
export function createPlaceSearch(table: PlaceTable, nameIndexes: NameIndex[]) {
  // Each keystroke of a qualifier filters the same candidates again.
  const getQualifierText = memoize((text: string) => {
    const words = splitWords(text);
    return ` ${words.join(' ')} ${words.map(getCanonicalWord).join(' ')}`;
  });

  /** True if every qualifier starts a word of the row's name, region or country. */
  function matchesQualifiers(row: number, qualifiers: string[]): boolean {
    if (qualifiers.length === 0) return true;
    const text = getQualifierText(table.getName(row)) + getQualifierText(table.getArea(row));
    return qualifiers.every(
      (qualifier) =>
        text.includes(` ${qualifier}`) || text.includes(` ${getCanonicalWord(qualifier)}`),
    );
  }

  /** With a `maxPartialCount` of 0, only whole names match. */
  function findNameMatches(nameWords: string[], maxPartialCount: number): NameMatch[] {
    let matches: NameMatch[] = [];
    for (const key of getQueryKeys(nameWords)) {
      for (const index of nameIndexes) {
        matches = matches.concat(index.findMatches(key, maxPartialCount));
      }
    }
    return maxPartialCount > 0 ? matches : matches.filter(isWholeName);
  }

  /** Tries each division of `query` into a name, which ends by the first comma, and qualifiers. */
  function findMatches(query: string): NameMatch[] {
    const words = splitWords(query);
    const maxNameWordCount = splitWords(query.split(',')[0] ?? '').length;
    let matches: NameMatch[] = [];
    let unqualifiedMatches: NameMatch[] = [];

    for (let nameWordCount = maxNameWordCount; nameWordCount > 0; nameWordCount--) {
      const qualifiers = words.slice(nameWordCount);
      // Once a longer name has matched, a shorter one competes only if it is complete ("Newport RI").
      const maxPartialCount = matches.length > 0 ? 0 : MAX_PARTIAL_MATCH_COUNT;
      const nameMatches = findNameMatches(words.slice(0, nameWordCount), maxPartialCount);
      matches = matches.concat(nameMatches.filter(({ row }) => matchesQualifiers(row, qualifiers)));
      if (unqualifiedMatches.length === 0) unqualifiedMatches = nameMatches.filter(isWholeName);
    }
    // Qualifiers that match nothing are ignored: "Sóller, Mallorca", "Cowes marina".
    return matches.length > 0 ? matches : unqualifiedMatches;
  }

  function getScore(match: NameMatch, near: SearchOptions['near']): number {
    const distanceNm = near ? getDistanceNm(near, table.getCoordinates(match.row)) : 0;
    const penalty = TENFOLD_DISTANCE_PENALTY * Math.log10(1 + distanceNm / LOCAL_DISTANCE_NM);
    return getMatchScore(match) + table.getProminence(match.row) - penalty;
  }

  return function searchPlaces(query: string, { limit, near }: SearchOptions): Place[] {
    if (query.length > QUERY_MAX_LENGTH) return [];
    const rows = findMatches(query)
      .map((match) => ({ row: match.row, score: getScore(match, near) }))
      .sort((first, second) => second.score - first.score)
      .map(({ row }) => row);
    return [...new Set(rows)].slice(0, limit).map(table.getPlace);
  };
}
