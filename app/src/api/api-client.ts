import { accountRoutes } from '@boat-logging/core/accounts/routes';
import type { Route, RouteInput, RouteResponse } from '@boat-logging/core/api/route';
import { BehaviorSubject, filter } from 'rxjs';
import type { NetworkService } from '../services/services';
import { ApiError, hasStatusCode } from './errors';
import { sendRequest, type RequestOptions } from './send-request';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface ApiClient {
  /** Sends a request as the signed-in user, refreshing the access token if necessary. */
  sendRequest: <R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: Pick<RequestOptions, 'timeoutMs'>,
  ) => Promise<RouteResponse<R>>;
  /** Throws a 401 `ApiError` if the session has expired. */
  getAccessToken: () => string;
  /** Does nothing if a refresh or a sign-in has already replaced `refusedToken`. */
  refreshAccessToken: (refusedToken: string) => Promise<void>;
  /** Aborts the requests in flight and refuses later ones. */
  closeClient: () => void;
}

/** Publishes refreshed tokens to `tokens$`, and null when the server refuses the refresh token. */
export function createApiClient(
  network: NetworkService,
  tokens$: BehaviorSubject<Tokens | null>,
): ApiClient {
  const isClosed$ = new BehaviorSubject(false);
  const abort$ = isClosed$.pipe(filter(Boolean));
  let pendingRefresh: Promise<void> | null = null;

  function getAccessToken(): string {
    if (tokens$.value && !isClosed$.value) return tokens$.value.accessToken;
    throw new ApiError({ statusCode: 401, code: 'session_expired', message: 'Sign in again' });
  }

  async function fetchTokens({ refreshToken }: Tokens): Promise<Tokens | null> {
    try {
      const input = { body: { refreshToken } };
      const session = await sendRequest(network, accountRoutes.refreshSession, input, { abort$ });
      return { accessToken: session.accessToken, refreshToken: session.refreshToken };
    } catch (error) {
      if (hasStatusCode(error, 401)) return null;
      throw error;
    }
  }

  async function refreshTokens(staleTokens: Tokens) {
    const tokens = await fetchTokens(staleTokens);
    if (tokens$.value === staleTokens) tokens$.next(tokens);
  }

  async function refreshAccessToken(refusedToken: string) {
    const tokens = tokens$.value;
    if (tokens?.accessToken !== refusedToken) return;
    pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = null));
    await pendingRefresh;
  }

  return {
    async sendRequest(route, input, options) {
      const sendWithToken = (accessToken: string) =>
        sendRequest(network, route, input, { ...options, accessToken, abort$ });

      const accessToken = getAccessToken();
      try {
        return await sendWithToken(accessToken);
      } catch (error) {
        if (!hasStatusCode(error, 401)) throw error;
        await refreshAccessToken(accessToken);
        return sendWithToken(getAccessToken());
      }
    },
    getAccessToken,
    refreshAccessToken,
    closeClient: () => isClosed$.next(true),
  };
}
