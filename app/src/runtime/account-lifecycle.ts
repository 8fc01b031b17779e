import type { Session } from '@boat-logging/core/accounts/routes';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { Mutex } from 'async-mutex';
import { BehaviorSubject, skip } from 'rxjs';
import type { Tokens } from '../api/api-client';
import { eraseLocalData } from '../features/account-deletion/erase-local-data';
import { endLinksForSignOut } from '../features/sharing/local-links';
import { loadRecording } from '../features/track/active-recording';
import type { Services } from '../services/services';
import { getRecord } from '../store/records';
import { saveServerRecords } from '../store/replica';
import { openStore, type Store } from '../store/store';
import { hasPulled } from '../sync/pull';
import { openAccount, type Account } from './account';
import { logFailure } from './log-failure';
import { deleteSession, loadSession, saveSession, type StoredSession } from './session-storage';

const SIGN_OUT_SYNC_TIMEOUT_MS = 3 * SECOND_MS;

export type AccountState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; account: Account }
  | { status: 'error'; retry: () => void };

/** Opens and closes the phone's one account, in step with the session in the secure store. */
export function createAccountLifecycle(services: Services) {
  const { secureStore } = services;
  const state$ = new BehaviorSubject<AccountState>({ status: 'loading' });
  const mutex = new Mutex();
  // WatermelonDB cannot close a database, so a user who signs in again reuses the connection.
  const storesByUserId = new Map<string, Store>();
  let current: { account: Account; tokens$: BehaviorSubject<Tokens | null> } | null = null;

  const getStore = (userId: string) => storesByUserId.get(userId) ?? openStore(services, userId);

  async function saveCurrentTokens() {
    // A refresh that completed during a sign-out must not store the session again.
    if (!current) return;
    const { account, tokens$ } = current;
    await saveSession(secureStore, { userId: account.userId, tokens: tokens$.value });
  }

  async function setSignedIn({ userId, tokens }: StoredSession, store: Store) {
    const recording = await loadRecording(store);
    const tokens$ = new BehaviorSubject(tokens);
    tokens$.pipe(skip(1)).subscribe(() => {
      mutex.runExclusive(saveCurrentTokens).catch(logFailure('saveCurrentTokens'));
    });
    storesByUserId.set(userId, store);
    current = { account: openAccount({ userId, services, store, tokens$, recording }), tokens$ };
    state$.next({ status: 'signedIn', account: current.account });
  }

  async function setSignedOut(account: Account) {
    await deleteSession(secureStore);
    await account.locationUpdates.disableUpdates();
    account.closeAccount();
    current = null;
    state$.next({ status: 'signedOut' });
  }

  async function openStoredSession() {
    const session = await loadSession(secureStore);
    if (session) {
      const store = getStore(session.userId);
      if (await getRecord(store, 'user', session.userId)) {
        await setSignedIn(session, store);
        return;
      }
      // The iOS keychain survives a reinstall, and the database does not.
      await deleteSession(secureStore);
    }
    state$.next({ status: 'signedOut' });
  }

  /** Does nothing once it has succeeded. Never rejects: a failure becomes the `error` state. */
  function restoreSession(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (current || state$.value.status === 'signedOut') return;
      await openStoredSession().catch((error: unknown) => {
        logFailure('restoreSession')(error);
        state$.next({ status: 'error', retry: () => void restoreSession() });
      });
    });
  }

  async function beginSession({ user, accessToken, refreshToken }: Session, isNewUser: boolean) {
    const session = { userId: user.id, tokens: { accessToken, refreshToken } };
    if (current?.account.userId === user.id) {
      current.tokens$.next(session.tokens);
      void current.account.sync.requestSync();
      return;
    }
    await endSession();
    const store = getStore(user.id);
    await store.runTransaction(async (transaction) => {
      const record = { id: user.id, scopeId: user.id, value: user, epoch: null };
      if (!(await getRecord(transaction, 'user', user.id))) {
        await saveServerRecords(transaction, 'user', [record]);
      }
      if (isNewUser) hasPulled.setValue(transaction, true);
    });
    await saveSession(secureStore, session);
    await setSignedIn(session, store);
  }

  /** Returns the tokens to revoke. The database, and so the outbox, stays on the phone. */
  async function endSession(): Promise<Tokens | null> {
    if (!current) return null;
    const { account, tokens$ } = current;
    await account.recorder.stopTrip();
    await endLinksForSignOut(account);
    await account.sync.requestSyncWithin(SIGN_OUT_SYNC_TIMEOUT_MS);
    await setSignedOut(account);
    return tokens$.value;
  }

  async function eraseAccount(userId: string) {
    // Another user may have signed in while the request was in flight.
    if (current?.account.userId !== userId) return;
    const { account } = current;
    await account.recorder.stopTrip();
    await setSignedOut(account);
    await eraseLocalData(account);
  }

  return {
    state$,
    restoreSession,
    beginSession: (session: Session, { isNewUser = false } = {}) =>
      mutex.runExclusive(() => beginSession(session, isNewUser)),
    endSession: () => mutex.runExclusive(endSession),
    eraseAccount: (userId: string) => mutex.runExclusive(() => eraseAccount(userId)),
  };
}

export type AccountLifecycle = ReturnType<typeof createAccountLifecycle>;
