import { accountRoutes, type Session } from '@boat-logging/core/accounts/routes';
import { callRoute, type Caller } from './call-route';

interface Credentials {
  email: string;
  password: string;
}

/** A signed-in user whom the demo, a benchmark or a browser test drives through the API. */
export interface ApiUser extends Required<Caller>, Credentials {
  userId: string;
  refreshToken: string;
}

function createApiUser(url: string, password: string, session: Session): ApiUser {
  const { user, accessToken, refreshToken } = session;
  return { url, userId: user.id, email: user.email, password, accessToken, refreshToken };
}

export async function signUpUser(
  url: string,
  body: Credentials & { displayName: string; timezone?: string },
): Promise<ApiUser> {
  const session = await callRoute({ url }, accountRoutes.signUp, { body });
  return createApiUser(url, body.password, session);
}

export async function signInUser(url: string, body: Credentials): Promise<ApiUser> {
  const session = await callRoute({ url }, accountRoutes.signIn, { body });
  return createApiUser(url, body.password, session);
}

export async function refreshSession({ url, password, refreshToken }: ApiUser): Promise<ApiUser> {
  const body = { refreshToken };
  const session = await callRoute({ url }, accountRoutes.refreshSession, { body });
  return createApiUser(url, password, session);
}
