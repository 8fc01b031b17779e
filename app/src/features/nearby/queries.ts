import { distinctUntilChanged, type Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { parseFields } from '../../store/entity-row';

/** False while a change of the user's visibility has not been applied by the server. */
export async function isVisibilityConfirmed({ store, userId }: AccountContext): Promise<boolean> {
  const entries = await store.getRowsBy('outbox', 'entity_id', [userId]);
  return entries.every(
    (entry) => entry.status === 'applied' || !('visibility' in parseFields(entry)),
  );
}

export function observeIsVisibilityConfirmed(context: AccountContext): Observable<boolean> {
  return context.store
    .observeTables(['outbox'], () => isVisibilityConfirmed(context))
    .pipe(distinctUntilChanged());
}
