import { deburr } from 'es-toolkit/string';

// The name index is sorted by these rules: run `npm run build:places` after changing them.

const CANONICAL_WORDS = new Map([
  ['st', 'saint'],
  ['ste', 'saint'],
  ['sainte', 'saint'],
  ['sankt', 'saint'],
  ['sint', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['harbor', 'harbour'],
]);

/** Lower-case ASCII words. "aa" and "ae" become "a", as they also spell å, ä and æ. */
export function splitWords(text: string): string[] {
  const foldedText = deburr(text)
    .toLowerCase()
    .replace(/a[ae]+|[əǝ]/g, 'a');
  return foldedText.match(/[a-z0-9]+/g) ?? [];
}

export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}

/** Has no separators, so that spaces, hyphens and apostrophes make no difference to a match. */
export function getSearchKey(words: string[]): string {
  return words.map(getCanonicalWord).join('');
}
