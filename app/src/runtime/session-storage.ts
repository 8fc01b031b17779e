import type { Tokens } from '../api/api-client';
import type { SecureStore } from '../services/services';

const SESSION_KEY = 'session';

/** The user's record is in the database, which keeps this far below the secure store's 2 KB. */
export interface StoredSession {
  userId: string;
  /** Null once the session has expired. The account stays open. */
  tokens: Tokens | null;
}

export async function loadSession(secureStore: SecureStore): Promise<StoredSession | null> {
  const json = await secureStore.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export function saveSession(secureStore: SecureStore, session: StoredSession): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}
