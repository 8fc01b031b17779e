import { NoResultError } from 'kysely';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** True for the errors of a query that needs a row which another request has just deleted. */
export function isConcurrentDeletion(error: unknown): boolean {
  if (error instanceof DatabaseError) return error.code === FOREIGN_KEY_VIOLATION;
  return error instanceof NoResultError;
}
