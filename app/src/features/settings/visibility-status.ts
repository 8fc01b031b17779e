import type { Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { getRecord } from '../../store/records';
import { isVisibilityConfirmed } from '../nearby/queries';

/** 'hiding' lasts from the user's switch to hidden until the server confirms it. */
type VisibilityStatus = 'public' | 'hiding' | 'hidden';

async function getVisibilityStatus(context: AccountContext): Promise<VisibilityStatus> {
  const user = await getRecord(context.store, 'user', context.userId);
  if (user?.visibility === 'public') return 'public';
  return (await isVisibilityConfirmed(context)) ? 'hidden' : 'hiding';
}

export function observeVisibilityStatus(context: AccountContext): Observable<VisibilityStatus> {
  return context.store.observeTables(['user', 'outbox'], () => getVisibilityStatus(context));
}
