import type { Invitation } from '@boat-logging/core/members/member';
import { assignMemberNames, type NamedMember } from '@boat-logging/core/members/member-names';
import { Q } from '@nozbe/watermelondb';
import { isEqual } from 'es-toolkit/predicate';
import { combineLatest, distinctUntilChanged, map, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeRecords } from '../../store/records';
import { observeUser } from '../accounts/queries';
import { observeBoat } from '../boats/queries';

export interface BoatMember extends NamedMember {
  /** False for a former member. */
  isActive: boolean;
  isOwner: boolean;
  isSelf: boolean;
}

/** Present and former members in joining order. Empty if the boat is not on this phone. */
export function observeMembers(account: Account, boatId: string): Observable<BoatMember[]> {
  return combineLatest([
    observeBoat(account, boatId),
    observeUser(account),
    observeRecords(account.store, 'member', Q.where('scope_id', boatId)),
  ]).pipe(
    map(([boat, user, records]) => {
      if (!boat) return [];
      // The user has no member record until the boat has synced, and may have an unsynced name.
      const joinedAt = records.find(({ userId }) => userId === user.id)?.joinedAt ?? boat.createdAt;
      const self = { userId: user.id, displayName: user.displayName, joinedAt, leftAt: null };
      const others = records.filter(({ userId }) => userId !== user.id);
      return assignMemberNames([self, ...others]).map(({ userId, name, leftAt }) => ({
        userId,
        name,
        isActive: leftAt === null,
        isOwner: userId === boat.ownerId,
        isSelf: userId === user.id,
      }));
    }),
    distinctUntilChanged<BoatMember[]>(isEqual),
  );
}

/** The boat's unanswered invitations, oldest first. */
export function observeInvitations({ store }: Account, boatId: string): Observable<Invitation[]> {
  return observeRecords(store, 'invitation', Q.where('scope_id', boatId)).pipe(
    map((invitations) => invitations.sort((first, second) => first.createdAt - second.createdAt)),
  );
}
