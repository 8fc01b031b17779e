import type { UserSettings } from '@boat-logging/core/accounts/user';

export interface UserRow extends Omit<UserSettings, 'nightlyEmail'> {
  id: string;
  email: string;
  emailConfirmedAt: number | null;
  /** Null if the account can sign in only with a one-time code. */
  passwordHash: string | null;
  suspendedAt: number | null;
  /** Null until the user chooses. */
  nightlyEmail: boolean | null;
  /** When the nightly and monthly emails were last turned on. Null while they are off. */
  reportsEnabledAt: number | null;
  createdAt: number;
}

interface SessionRow {
  id: string;
  userId: string;
  tokenHash: Buffer;
  previousTokenHash: Buffer | null;
  expiresAt: number;
}

export interface OneTimeCodeRow {
  email: string;
  /** An invitation's purpose ends with the id of its boat. */
  purpose: 'signIn' | 'confirmEmail' | 'deleteAccount' | `invitation:${string}`;
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: number;
}

export interface AccountTables {
  users: UserRow;
  sessions: SessionRow;
  oneTimeCodes: OneTimeCodeRow;
}
