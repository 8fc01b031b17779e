import type { User } from '@boat-logging/core/accounts/user';
import { filter, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeRecord } from '../../store/records';

export function observeUser({ store, userId }: Account): Observable<User> {
  return observeRecord(store, 'user', userId).pipe(filter((user) => user !== null));
}
