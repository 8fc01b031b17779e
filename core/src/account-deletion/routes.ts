import { Type, type Static } from 'typebox';
import { accountRoutes } from '../accounts/routes';
import { EmptyObject, StrictObject, Uuid } from '../api/primitives';
import type { Route } from '../api/route';

const { email, password } = accountRoutes.signIn.body.properties;
const { code } = accountRoutes.signInWithCode.body.properties;

/** `code` is checked if it is present, else `password`. */
export const DeletionCredentials = StrictObject({
  email,
  password: Type.Optional(password),
  code: Type.Optional(code),
});
export type DeletionCredentials = Static<typeof DeletionCredentials>;

/** Public, because a retry after a lost reply has no session left. The credentials authenticate. */
export const accountDeletionRoutes = {
  requestDeletionCode: {
    method: 'POST',
    url: '/account/deletion/code',
    summary: 'Email a one-time code for deleting an account',
    isPublic: true,
    body: StrictObject({ email }),
    response: EmptyObject,
  },
  deleteAccount: {
    method: 'POST',
    url: '/account/deletion',
    summary: 'Delete an account with its password or a code. Succeeds if `userId` has no account',
    isPublic: true,
    body: StrictObject({ userId: Uuid, ...DeletionCredentials.properties }),
    response: EmptyObject,
  },
} as const satisfies Record<string, Route>;
