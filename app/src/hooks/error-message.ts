import { UserFacingError } from '../api/errors';

/** Returns the text to show for `error`. An unexpected error is logged and described generically. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  console.error(error);
  return 'Something went wrong, try again';
}
