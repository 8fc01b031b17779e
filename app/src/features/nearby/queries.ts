import { distinctUntilChanged, type Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { parseFields } from '../../store/entity-row';

/** False while a change of the user's visibility has not been applied by the server. */
export function observeIsVisibilityConfirmed({
  store,
  userId,
}: AccountContext): Observable<boolean> {
  return store
    .observeTables(['outbox'], async () => {
      const entries = await store.getRowsBy('outbox', 'entity_id', [userId]);
      return entries.every(
        (entry) => entry.status === 'applied' || !('visibility' in parseFields(entry)),
      );
    })
    .pipe(distinctUntilChanged());
}
