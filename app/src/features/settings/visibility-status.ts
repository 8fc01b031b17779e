import type { UserSettings } from '@boat-logging/core/accounts/user';
import type { Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { getRecord } from '../../store/records';

/** 'hiding' lasts from the user's switch to hidden until the server confirms it. */
type VisibilityStatus = 'public' | 'hiding' | 'hidden';

async function getVisibilityStatus({ store, userId }: AccountContext): Promise<VisibilityStatus> {
  const user = await getRecord(store, 'user', userId);
  if (user?.visibility === 'public') return 'public';
  const entries = await store.getRowsBy('outbox', 'entity_id', [userId]);
  const isUnconfirmed = entries.some(
    ({ status, fields }) =>
      status !== 'applied' && 'visibility' in (JSON.parse(fields) as Partial<UserSettings>),
  );
  return isUnconfirmed ? 'hiding' : 'hidden';
}

export function observeVisibilityStatus(context: AccountContext): Observable<VisibilityStatus> {
  return context.store.observeTables(['user', 'outbox'], () => getVisibilityStatus(context));
}
