// With the `u` flag, the surrogate range matches only code units that are not part of a pair.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** PostgreSQL cannot store NUL, and a lone surrogate has no UTF-8 encoding. */
export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}
