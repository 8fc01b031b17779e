import { accountRoutes } from '@boat-logging/core/accounts/routes';
import { Mutex } from 'async-mutex';
import { without } from 'es-toolkit/array';
import { BehaviorSubject, switchMap } from 'rxjs';
import { sendRequest } from '../api/send-request';
import type { Services } from '../services/services';
import { runWhenOnline } from './run-when-online';

const STORAGE_KEY = 'pendingRevocations';
/** Keeps the item below the secure store's 2 KB. */
const MAX_TOKEN_COUNT = 30;

/**
 * The server pushes to a phone until its session is revoked. So the refresh token of an ended
 * session is kept, across launches too, until the server confirms the revocation.
 */
export function startSessionRevocations(services: Services) {
  const { secureStore, network } = services;
  const mutex = new Mutex();
  const queueChanged$ = new BehaviorSubject(null);

  async function loadTokens(): Promise<string[]> {
    return JSON.parse((await secureStore.getItem(STORAGE_KEY)) ?? '[]') as string[];
  }

  function updateTokens(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
    return mutex.runExclusive(async () => {
      await secureStore.setItem(STORAGE_KEY, JSON.stringify(getNextTokens(await loadTokens())));
    });
  }

  async function revokeSessions(): Promise<void> {
    for (const refreshToken of await loadTokens()) {
      await sendRequest(network, accountRoutes.signOut, { body: { refreshToken } });
      await updateTokens((tokens) => without(tokens, refreshToken));
    }
  }

  queueChanged$
    .pipe(switchMap(() => runWhenOnline(services, 'revokeSessions', revokeSessions)))
    .subscribe();

  return {
    /** Resolves once the token is stored, without waiting for the server. */
    async queueRevocation(refreshToken: string): Promise<void> {
      await updateTokens((tokens) => [...tokens, refreshToken].slice(-MAX_TOKEN_COUNT));
      queueChanged$.next(null);
    },
  };
}
