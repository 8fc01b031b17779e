import { useMemo, useState } from 'react';
import { BehaviorSubject, switchMap, type Observable } from 'rxjs';
import type { Account } from '../runtime/account';
import { useAccount } from './use-account';
import { useObservable } from './use-observable';

/** A local query whose limit grows by `pageSize`. `observe` is compared by identity. */
export function useGrowingQuery<Item>(
  observe: (account: Account, limit: number) => Observable<Item[]>,
  pageSize: number,
) {
  const account = useAccount();
  const [limit$] = useState(() => new BehaviorSubject(pageSize));
  // One subscription across limits keeps the loaded items on screen while the next page loads.
  const items$ = useMemo(
    () => limit$.pipe(switchMap((limit) => observe(account, limit))),
    [limit$, observe, account],
  );
  const items = useObservable(items$);

  function loadNextPage() {
    if (items?.length === limit$.value) limit$.next(limit$.value + pageSize);
  }

  return { items, loadNextPage };
}
