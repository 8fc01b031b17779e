import type { Revocation } from './revocation';

export interface RevocationTables {
  /** `target` is null once the revocation is in the file storage. */
  revocations: Omit<Revocation, 'target'> & { target: Revocation['target'] | null };
}
