import { isLinkActive } from '@boat-logging/core/sharing/link-status';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { isEqual } from 'es-toolkit/predicate';
import { combineLatest, distinctUntilChanged, map, startWith, timer, type Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { observeInForeground } from '../../runtime/observe-in-foreground';
import { observeRecords, type Synced } from '../../store/records';

/** The links that are active or whose ending the server has not confirmed. Newest first. */
export function observeShareLinks({
  store,
  services,
}: AccountContext): Observable<Synced<ShareLink>[]> {
  // A timed link expires without any write.
  const tick$ = observeInForeground(services, timer(0, SECOND_MS)).pipe(startWith(0));
  return combineLatest([observeRecords(store, 'shareLink'), tick$]).pipe(
    map(([links]) =>
      links
        .filter((link) => isLinkListed(link, services.clock.now()))
        .sort((first, second) => second.createdAt - first.createdAt),
    ),
    distinctUntilChanged<Synced<ShareLink>[]>(isEqual),
  );
}

function isLinkListed(link: Synced<ShareLink>, now: number): boolean {
  const isUnconfirmed = link.syncState === 'pending' || link.syncState === 'failed';
  return isLinkActive(isUnconfirmed ? { ...link, endedAt: null } : link, now);
}
