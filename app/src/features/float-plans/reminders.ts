import { formatDuration } from '@boat-logging/core/format/time';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import {
  combineLatest,
  concatMap,
  distinctUntilChanged,
  map,
  startWith,
  switchMap,
  type Observable,
  type Subscription,
} from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import type { ScheduledNotification } from '../../services/notifications';
import { observeRecords, type Synced } from '../../store/records';

/** Keeps a notification scheduled for the due time of each open float plan. */
export function startFloatPlanReminders(
  { store, services }: AccountContext,
  fixesReceived$: Observable<void>,
): Subscription {
  /** Emits again once a reminder is due, because Android can delay its alarm by up to an hour. */
  const repeatWhenDue = (reminders: ScheduledNotification[]) =>
    fixesReceived$.pipe(
      startWith(undefined),
      map(() => reminders.filter(({ showAt }) => showAt <= services.clock.now()).length),
      distinctUntilChanged(),
      map(() => reminders),
    );

  // The user may have allowed notifications while the app was in the background.
  return combineLatest([observeRecords(store, 'shareLink'), services.isForeground$])
    .pipe(
      map(([links]) => links.flatMap((link) => createReminder(link) ?? [])),
      switchMap(repeatWhenDue),
      concatMap((reminders) =>
        services.notifications
          .setScheduledNotifications(reminders)
          .catch(logFailure('setScheduledNotifications')),
      ),
    )
    .subscribe({ error: logFailure('startFloatPlanReminders') });
}

function createReminder({
  id,
  dueAt,
  endedAt,
  options,
  syncState,
}: Synced<ShareLink>): ScheduledNotification | null {
  if (options.kind !== 'floatPlan' || dueAt === null || endedAt !== null) return null;
  if (syncState === 'rejected') return null;
  const grace = formatDuration(options.graceMinutes * MINUTE_MS);
  return {
    id: `float-plan-${id}-${dueAt}`,
    showAt: dueAt,
    title: 'Time to check in',
    body: `Check in or extend your float plan. Your contact is alerted once you are ${grace} late.`,
    path: `/float-plans/${id}`,
  };
}
