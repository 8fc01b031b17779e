import type { Outing } from '@boat-logging/core/track/outing';
import type { Trip } from '@boat-logging/core/trips/trip';
import { Q } from '@nozbe/watermelondb';
import { isEqual } from 'es-toolkit/predicate';
import { distinctUntilChanged, map, type Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { defineLocalValue } from '../../store/local-value';
import { observeRecords } from '../../store/records';
import type { RowReader } from '../../store/transaction';
import { activeRecording, type Recording } from '../track/active-recording';

export interface Leg {
  tripId: string;
  boatId: string;
  startedAt: number;
  outing: Outing;
  /** Null while the leg is running. */
  trip: Trip | null;
}

/** Oldest first. Their chunks are stored, but neither those nor the trips are in the outbox. */
export const finishedLegs = defineLocalValue<(Leg & { trip: Trip })[]>('finishedLegs', []);

export function toLeg(recording: Pick<Recording, 'tripId' | 'boatId' | 'outing' | 'state'>): Leg {
  const { tripId, boatId, outing, state } = recording;
  return { tripId, boatId, outing, startedAt: state.startedAt, trip: null };
}

/** Oldest first, so a running leg is last. */
export function observeUnansweredLegs({ store }: AccountContext): Observable<Leg[]> {
  return store
    .observeTables(['local_value'], () => getUnansweredLegs(store))
    .pipe(distinctUntilChanged<Leg[]>(isEqual));
}

/** The trip that `leg` can be added to: the latest of its outing, however that has been edited. */
export function observePreviousTrip(
  { store, userId }: AccountContext,
  { boatId, outing, startedAt }: Leg,
): Observable<Trip | null> {
  return observeRecords(
    store,
    'trip',
    Q.where('scope_id', boatId),
    Q.where('ended_at', Q.between(outing.startedAt, startedAt)),
    Q.sortBy('ended_at', Q.desc),
  ).pipe(
    map((trips) => trips.find((trip) => trip.userId === userId && trip.hasTimes !== false) ?? null),
  );
}

async function getUnansweredLegs(reader: RowReader): Promise<Leg[]> {
  const legs = await finishedLegs.getValue(reader);
  const recording = await activeRecording.getValue(reader);
  return recording?.isUnansweredLeg ? [...legs, toLeg(recording)] : legs;
}
