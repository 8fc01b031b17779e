import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import { differenceBy } from 'es-toolkit/array';
import { concatMap, filter, pairwise, type Subscription } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import type { LocalNotification } from '../../services/notifications';
import { observeRecords, type Synced } from '../../store/records';

const WARNING: LocalNotification = {
  title: 'Your float plan has stopped',
  body: "After a fault on our side, your shore contact won't be alerted. Make a new float plan and tell them.",
  path: '/',
};

function isArmedPlan({ options, endedAt, syncState }: Synced<ShareLink>): boolean {
  return (
    options.kind === 'floatPlan' &&
    endedAt === null &&
    syncState !== 'rejected' &&
    syncState !== 'failed'
  );
}

/** Warns when sync removes an armed plan: a restored server lacks it, and so cannot mail anyone. */
export function startLostPlanWarnings({ store, services }: AccountContext): Subscription {
  function showWarning() {
    services.showToast({ kind: 'error', message: `${WARNING.title}. ${WARNING.body}` });
    return services.notifications.showNotification(WARNING).catch(logFailure('showNotification'));
  }

  return observeRecords(store, 'shareLink')
    .pipe(
      pairwise(),
      filter(([previousLinks, links]) =>
        differenceBy(previousLinks, links, (link) => link.id).some(isArmedPlan),
      ),
      concatMap(showWarning),
    )
    .subscribe({ error: logFailure('startLostPlanWarnings') });
}
