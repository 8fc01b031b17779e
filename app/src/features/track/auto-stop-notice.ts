import type { FinishEffect } from '@boat-logging/core/track/recorder';
import { map, of, switchMap, type Observable } from 'rxjs';
import { defineLocalValue } from '../../store/local-value';
import { observeRecord } from '../../store/records';
import type { Store } from '../../store/store';

export interface AutoStopNotice {
  tripId: string;
  cause: FinishEffect['cause'];
}

/** Also announced in the app, because the system notification may be disallowed or missed. */
export const autoStopNotice = defineLocalValue<AutoStopNotice | null>('autoStopNotice', null);

/** Null once the notice's trip has been deleted, or merged into another. */
export function observeAutoStopNotice(store: Store): Observable<AutoStopNotice | null> {
  return autoStopNotice.observeValue(store).pipe(
    switchMap((notice) => {
      if (!notice) return of(null);
      return observeRecord(store, 'trip', notice.tripId).pipe(map((trip) => trip && notice));
    }),
  );
}
