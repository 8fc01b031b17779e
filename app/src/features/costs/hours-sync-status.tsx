import { switchMap, type Observable } from 'rxjs';
import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';
import { Banner } from '../../ui/banner';
import { FieldMessage } from '../../ui/form/field';
import { FormRows } from '../../ui/form/form-layout';

/** Syncs on subscription and on each change of connectivity, and emits whether it succeeded. */
function observeSyncResult({ services, sync }: Account): Observable<boolean> {
  return services.network.isOnline$.pipe(switchMap(() => sync.requestSync()));
}

/** A cost keeps the hours that it is saved with, so the co-owners' latest trips are pulled first. */
export function HoursSyncStatus() {
  const isSynced = useQuery(observeSyncResult);
  if (isSynced === undefined) return <FieldMessage hint="Checking for new trips…" />;
  if (isSynced) return <FieldMessage hint="Each pays for the hours they logged." />;
  return (
    <FormRows>
      <Banner
        isAlert
        icon="cloud-off-outline"
        title="These hours may be incomplete"
        message="This phone couldn't check for your co-owners' latest trips. If you save now, the cost keeps the hours shown."
      />
    </FormRows>
  );
}
