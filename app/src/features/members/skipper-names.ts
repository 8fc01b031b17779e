import { getMemberLabel } from '@boat-logging/core/members/member-names';
import type { Trip } from '@boat-logging/core/trips/trip';
import { combineLatest, defaultIfEmpty, switchMap, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeBoats } from '../boats/queries';
import { observeMembers, type BoatMember } from './queries';

/** One subscription for a whole list of trips. */
export function observeMembersByBoatId(account: Account): Observable<Record<string, BoatMember[]>> {
  return observeBoats(account).pipe(
    switchMap((boats) => {
      const sources = Object.fromEntries(boats.map(({ id }) => [id, observeMembers(account, id)]));
      return combineLatest(sources).pipe(defaultIfEmpty({}));
    }),
  );
}

/** Undefined if the boat has never had another member. */
export function getSkipperName(trip: Trip, members: BoatMember[] = []): string | undefined {
  return members.length > 1 ? getMemberLabel(members, trip.userId) : undefined;
}
