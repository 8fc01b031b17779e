import { sql } from 'kysely';

/** One array parameter: `ids` can be empty, or longer than a statement's parameter limit. */
export function matchAnyId(ids: readonly string[]) {
  return sql<string>`any(${ids})`;
}
