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

  function getTokens(): Tokens {
    if (tokens$.value && !isClosed$.value) return tokens$.value;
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

  return {
    async sendRequest(route, input, options) {
      const sendWithTokens = ({ accessToken }: Tokens) =>
        sendRequest(network, route, input, { ...options, accessToken, abort$ });

      const tokens = getTokens();
      try {
        return await sendWithTokens(tokens);
      } catch (error) {
        if (!hasStatusCode(error, 401)) throw error;
        // A refresh or a sign-in may have replaced the tokens while the request was in flight.
        if (tokens$.value === tokens) {
          pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = null));
          await pendingRefresh;
        }
        return sendWithTokens(getTokens());
      }
    },
    closeClient: () => isClosed$.next(true),
  };
}
