import { router } from 'expo-router';
import { NetworkError, UserFacingError } from '../../api/errors';

export function rethrowSignInError(error: unknown): never {
  throw error instanceof NetworkError
    ? new UserFacingError("Can't reach sign-in, try again")
    : error;
}

/** Removes the sign-in screens from the history once `request` has created a session. */
export async function completeSignIn(request: Promise<unknown>): Promise<void> {
  await request.catch(rethrowSignInError);
  if (router.canDismiss()) router.dismissAll();
  router.replace('/signed-in');
}
